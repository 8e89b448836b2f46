const expo = require("eslint-config-expo/flat");
const reactNative = require("eslint-plugin-react-native");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

// The folders that each folder may import. Only the root layout reaches `data` and `device`.
const PURE = ["util", "rules"];
const MAY_IMPORT = {
  app: ["components", "hooks", "store", "constants", ...PURE],
  components: ["hooks", "store", "constants", "locales", ...PURE],
  hooks: ["store", ...PURE],
  store: ["locales", ...PURE],
  data: PURE,
  device: PURE,
  util: ["rules"],
  rules: [],
  constants: [],
  locales: [],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), "tests", "bench", "plugins", "scripts"];
const WITHOUT_VIEWS = ["store", "data", "locales", ...PURE];

const importRule = (folder, also = []) => {
  const allowed = [folder, ...MAY_IMPORT[folder], ...also];
  const others = FOLDERS.filter((name) => !allowed.includes(name));
  const patterns = [
    { regex: `^(\\.\\./)+(${others.join("|")})(/|$)`, message: "See docs/architecture.md." },
    WITHOUT_VIEWS.includes(folder) && { regex: "^(react|expo)", message: "No views here." },
    folder !== "device" && {
      regex: "^expo-(clipboard|crypto|document-picker|file-system|localization|sharing|sqlite)",
      message: "Only device/ touches the phone.",
    },
  ];
  return { "no-restricted-imports": ["error", { patterns: patterns.filter(Boolean) }] };
};
const extensions = ["", ".ios", ".android", ".web"].flatMap((os) => [`${os}.js`, `${os}.jsx`]);

module.exports = defineConfig([
  { ignores: ["dist", "dist-native", "android", "ios", ".expo", "test-results"] },
  expo,
  {
    plugins: { "react-native": reactNative },
    settings: { "import/resolver": { node: { extensions } } },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "react-native/no-unused-styles": "error",
      "react-native/no-color-literals": "error",
      // The resolver does not follow the `exports` of these packages.
      "import/no-unresolved": ["error", { ignore: ["^lucide-react-native/icons/"] }],
    },
  },
  { files: ["constants/layout.js"], rules: { "react-native/no-unused-styles": "off" } },
  ...Object.keys(MAY_IMPORT).map((folder) => ({
    files: [`${folder}/**`],
    rules: importRule(folder),
  })),
  { files: ["app/_layout.jsx"], rules: importRule("app", ["data", "device"]) },
  {
    files: ["rules/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ...[
          "MemberExpression[object.name=Date][property.name=now]",
          ":matches(NewExpression, CallExpression)[callee.name=/^(Date|dayjs)$/][arguments.length=0]",
        ].map((selector) => ({ selector, message: "Rules are handed the time." })),
      ],
    },
  },
  {
    files: ["*.js", "scripts/**", "plugins/**", "bench/**", "tests/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
