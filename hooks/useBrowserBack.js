import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

// While `active`, takes a browser's back button, which goes round the router's own guard.
export const useBrowserBack = (active, onBack) => {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "web" || !active) return undefined;
    const intercept = (event) => {
      if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      handleBack();
    };
    window.navigation?.addEventListener("navigate", intercept);
    return () => window.navigation?.removeEventListener("navigate", intercept);
  }, [active]);
};
