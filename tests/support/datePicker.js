// The native side of the date pickers. The library's JavaScript is real.
import DateTimePicker from "@react-native-community/datetimepicker";
import dateDialog from "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker";
import timeDialog from "@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { fire, tap } from "./app";

export const androidDialogs = { date: dateDialog.open, time: timeDialog.open };

export const iosPicker = () =>
  screen.UNSAFE_getByType(DateTimePicker).find(({ type }) => typeof type === "string");

// `answers` is { date, time }, and a dialog that has no answer is dismissed.
export const answerAndroidDialogs = async (label, answers) => {
  for (const [mode, open] of Object.entries(androidDialogs)) {
    const action = answers[mode] ? `${mode}SetAction` : "dismissedAction";
    open.mockReset().mockResolvedValue({ action, timestamp: answers[mode]?.getTime() });
  }
  await tap(new RegExp(`^${label}`));
};

// Picks the local Date `when` in the field with that label.
export const pickDateTime = (label, when) => {
  if (Platform.OS === "ios") {
    return fire(iosPicker(), "change", { nativeEvent: { timestamp: when.getTime() } });
  }
  // Each dialog answers for its own half only.
  return answerAndroidDialogs(label, {
    date: new Date(when.getFullYear(), when.getMonth(), when.getDate(), 9),
    time: new Date(2000, 0, 1, when.getHours(), when.getMinutes()),
  });
};
