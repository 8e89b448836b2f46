const expoPreset = require("jest-expo/jest-preset");
const { expo } = require("./app.json");

const ES_MODULES = ["react-redux", "@reduxjs", "immer", "@streamparser", "entities", "marked"];
const [skipped, ...alsoSkipped] = expoPreset.transformIgnorePatterns;
const transformIgnorePatterns = [
  skipped.replace("(?!(", `(?!(${ES_MODULES.join("|")}|`),
  ...alsoSkipped,
];

const ESBUILD = "<rootDir>/tests/support/esbuildTransformer.js";
const SOURCES = "\\.[jt]sx?$";
const WITHOUT_BABEL = [
  ...ES_MODULES,
  "expo(-asset|-modules-core|-router)?",
  "@expo/ui",
  "react-native-(paper|reanimated|screens|svg|toast-message)",
];

const transformFor = (platform) => {
  const [babel, options] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCES];
  // As Metro does, so that the tests run the compiled components that ship.
  const caller = { ...options.caller, supportsReactCompiler: expo.experiments.reactCompiler };
  return {
    [`^(?!.*node_modules).*${SOURCES}`]: [babel, { ...options, caller }],
    [`node_modules/(${WITHOUT_BABEL.join("|")})/.*${SOURCES}`]: [
      ESBUILD,
      { define: { "process.env.EXPO_OS": `"${platform}"` } },
    ],
  };
};

// In Jest's sandbox, each use of a global is a slow look-up.
const sandboxInjectedGlobals = ["Array", "Error", "JSON", "Map", "Math", "Object", "Set"];

const screens = (platform, folder) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/${folder}/**/*.test.js`],
  transform: transformFor(platform),
  transformIgnorePatterns,
  sandboxInjectedGlobals,
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: [
    "<rootDir>/tests/support/withoutModernBuiltIns.js",
    "<rootDir>/tests/support/hermesDate.js",
    "<rootDir>/tests/support/nativeModules.js",
  ],
  moduleNameMapper: {
    // As Metro does: the worklets in it need the project's Babel.
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
});

module.exports = {
  testTimeout: 240_000,
  maxWorkers: "100%",
  projects: [
    {
      displayName: "logic",
      testMatch: ["<rootDir>/tests/logic/*.test.js"],
      transform: { [SOURCES]: [ESBUILD, { sourcemap: "inline" }] },
      transformIgnorePatterns: ["/node_modules/(?!(entities|marked)/)"],
      sandboxInjectedGlobals,
    },
    screens("android", "tests/screens"),
    // Only these tests reach code that differs between the phones, so only they run twice.
    screens("ios", "tests/screens/phones"),
  ],
};
