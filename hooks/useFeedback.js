import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import Toast from "react-native-toast-message";
import { faultText } from "../util/faultText";

// An error shows at the top, where no keyboard can cover it.
const MANNER = {
  success: { position: "bottom", visibilityTime: 2500 },
  error: { position: "top", visibilityTime: 10_000 },
};

const show = (type, text1) => Toast.show({ type, text1, ...MANNER[type] });

// The one place that shows toasts.
// `report` runs some work, tells the user if it fails, and resolves to whether it succeeded.
export const useFeedback = () => {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      announce: (key) => show("success", t(key)),
      report: async (work) => {
        try {
          await work();
          return true;
        } catch (error) {
          show("error", faultText(t, error));
          return false;
        }
      },
    }),
    [t],
  );
};
