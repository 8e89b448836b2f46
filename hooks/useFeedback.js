import { useMemo } from "react";
import Toast from "react-native-toast-message";
import { faultText } from "../util/faultText";
import { logUnexpected } from "../util/log";
import { useWords } from "./useWords";

// An error shows at the top, where no keyboard can cover it.
const MANNER = {
  success: { position: "bottom", visibilityTime: 2500 },
  error: { position: "top", visibilityTime: 10_000 },
};

let showing = false;

const show = (type, text1) => {
  showing = true;
  Toast.show({ type, text1, ...MANNER[type] });
};

export const dismissToast = () => {
  if (showing) Toast.hide();
  showing = false;
};

const attempt = async (t, work) => {
  // An old message would read as the result of this attempt, and cover what it brings up.
  dismissToast();
  try {
    await work();
    return true;
  } catch (error) {
    logUnexpected(error);
    show("error", faultText(t, error));
    return false;
  }
};

// The one place that shows toasts.
// `report` runs some work, tells the user if it fails, and resolves to whether it succeeded.
export const useFeedback = () => {
  const t = useWords();
  return useMemo(
    () => ({
      announce: (key, values) => show("success", t(key, values)),
      report: (work) => attempt(t, work),
    }),
    [t],
  );
};
