const expoPreset = require("jest-expo/jest-preset");
const { expo } = require("./app.json");

const ES_MODULES = ["react-redux", "@reduxjs", "immer", "@streamparser", "entities", "marked"];
const [skipped, ...alsoSkipped] = expoPreset.transformIgnorePatterns;
const transformIgnorePatterns = [
  skipped.replace("(?!(", `(?!(${ES_MODULES.join("|")}|`),
  ...alsoSkipped,
];

// As Metro does, so that the tests run the compiled components that ship.
const withReactCompiler = (platform) => {
  const sources = "\\.[jt]sx?$";
  const [babel, options] = require(`jest-expo/${platform}/jest-preset`).transform[sources];
  const caller = { ...options.caller, supportsReactCompiler: expo.experiments.reactCompiler };
  return { [`^(?!.*node_modules).*${sources}`]: [babel, { ...options, caller }] };
};

const screens = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/screens/*.test.js"],
  transform: withReactCompiler(platform),
  transformIgnorePatterns,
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
  projects: [
    {
      displayName: "logic",
      testMatch: ["<rootDir>/tests/logic/*.test.js"],
      transformIgnorePatterns: ["/node_modules/(?!(entities|marked)/)"],
    },
    screens("ios"),
    screens("android"),
  ],
};
