// The events that a phone's keyboard sends to the real keyboard-aware components.
// A test file imports this before the app.
import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions, Platform, ScrollView } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

const mockHandlers = new Set();

jest.unmock("react-native-keyboard-controller");
// Its bindings for the web do nothing, and so stand in for the native ones.
jest.mock("react-native-keyboard-controller/lib/commonjs/bindings", () => ({
  ...jest.requireActual("react-native-keyboard-controller/lib/commonjs/bindings.js"),
  KeyboardEvents: require("react-native").DeviceEventEmitter,
}));
jest.mock("react-native-keyboard-controller/lib/commonjs/internal", () => ({
  ...jest.requireActual("react-native-keyboard-controller/lib/commonjs/internal"),
  useEventHandlerRegistration: () => (handler) => {
    mockHandlers.add(handler);
    return () => mockHandlers.delete(handler);
  },
}));

// Before Android 11, the library makes up its own events.
if (Platform.OS === "android") jest.spyOn(Platform, "Version", "get").mockReturnValue(34);

export const KEYBOARD_HEIGHT = 300;
const INPUT = 1;

const send = async (name, nativeEvent) => {
  const { props } = screen.UNSAFE_root.find((view) => view.props.onKeyboardMoveReanimated);
  const ofProvider = [props.onKeyboardMoveReanimated, props.onFocusedInputLayoutChangedReanimated];
  await act(async () => {
    for (const { workletEventHandler } of [...ofProvider, ...mockHandlers]) {
      workletEventHandler.listeners[name]?.({ nativeEvent });
    }
    await jest.advanceTimersByTimeAsync(200);
  });
};

const moveKeyboard = async (progress) => {
  const event = { height: progress * KEYBOARD_HEIGHT, progress, duration: 250, target: INPUT };
  await act(async () =>
    DeviceEventEmitter.emit(progress ? "keyboardWillShow" : "keyboardDidHide", event),
  );
  for (const part of ["Start", "", "End"]) await send(`onKeyboardMove${part}`, event);
};

// As for a field at the foot of the screen.
export const showKeyboard = async () => {
  await send("onFocusedInputLayoutChanged", {
    target: INPUT,
    parentScrollViewTarget: null,
    layout: { absoluteY: Dimensions.get("window").height - 100, height: 48 },
  });
  await moveKeyboard(1);
};
export const hideKeyboard = () => moveKeyboard(0);

export const layOutDialog = () => {
  const { KeyboardAvoidingView } = require("react-native-keyboard-controller");
  const view = screen.UNSAFE_getByType(KeyboardAvoidingView).find(({ props }) => props.onLayout);
  const layout = { x: 0, y: 0, ...Dimensions.get("window") };
  return act(async () => view.props.onLayout({ nativeEvent: { layout } }));
};

const ancestorsOf = (element) => (element ? [element, ...ancestorsOf(element.parent)] : []);
const animatedStyles = (elements) =>
  elements
    .filter(({ type, props }) => typeof type === "string" && props.jestAnimatedStyle)
    .map(getAnimatedStyle);

export const scrollerOf = (element) => ancestorsOf(element).find(({ type }) => type === ScrollView);
export const stylesAround = (element) => animatedStyles(ancestorsOf(element));
export const stylesInside = (element) => animatedStyles(element.findAll(() => true));
