import { router } from "expo-router";

// The props of every button that opens New release.
export const newReleaseAction = (t) => ({
  label: t("release.new"),
  onPress: () => router.push("/release-form"),
});
