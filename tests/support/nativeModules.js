// Stand-ins for the native side. SQLite is real; see sqlite.js.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-reanimated/lib/module/platformFunctions/scrollTo", () => ({
  scrollTo: (view, x, y) => view.current.scrollTo({ x, y }),
}));
// See keyboard.js for the tests that use the real one.
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("react-native-safe-area-context", () => {
  const insets = { top: 59, bottom: 34, left: 0, right: 0 };
  return {
    ...jest.requireActual("react-native-safe-area-context"),
    useSafeAreaInsets: () => insets,
  };
});
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-constants", () => ({
  __esModule: true,
  ...jest.requireActual("expo-constants"),
  default: { expoConfig: require("../../app.json").expo },
}));
jest.mock("expo-localization", () => ({ getLocales: jest.fn(), getCalendars: jest.fn(() => []) }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("../../device", () => ({
  get device() {
    return require("./runtime").runtime.device;
  },
}));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-file-system", () => require("./fileSystemStandIn"));
jest.mock("expo-file-system/legacy", () => require("./fileSystemStandIn"));
jest.mock("expo-sharing", () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({
  open: jest.fn(),
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({
  open: jest.fn(),
}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);
