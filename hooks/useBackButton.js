import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

// Takes Android's back button for as long as the view is shown.
export const useBackButton = (onBack) => {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
};
