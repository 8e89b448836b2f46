import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

// Takes Android's back button for as long as the view is shown and `active`.
export const useBackButton = (onBack, active = true) => {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "android" || !active) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
};
