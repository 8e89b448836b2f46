import { Stack } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import OverlayHost from "../UI/overlay/OverlayHost";

// The screens, which draw their own headers, under the overlays.
const AppStack = () => {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    // The page's language picks the voice of a screen reader and the shapes of kanji.
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);
  return (
    <OverlayHost>
      <Stack screenOptions={{ headerShown: false }} />
    </OverlayHost>
  );
};

export default AppStack;
