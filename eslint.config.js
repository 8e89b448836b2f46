const expo = require("eslint-config-expo/flat");
const reactNative = require("eslint-plugin-react-native");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const forbid = (files, ...patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns }] },
});
const folders = (...names) => names.flatMap((name) => [`../**/${name}`, `../**/${name}/*`]);
const OUTSIDE = folders("data", "device");
const VIEWS = ["react", "react-*", "expo*", ...folders("components", "hooks")];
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
  // Imports run one way: app, components, hooks, store, util, rules.
  forbid(["components/**"], ...OUTSIDE),
  forbid(["hooks/**"], ...OUTSIDE, ...folders("components")),
  forbid(["store/**"], ...OUTSIDE, ...VIEWS),
  forbid(["util/**"], ...OUTSIDE, ...VIEWS, ...folders("store")),
  forbid(["rules/**"], ...OUTSIDE, ...VIEWS, ...folders("store", "util")),
  {
    files: ["*.js", "scripts/**", "plugins/**", "bench/**", "tests/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
