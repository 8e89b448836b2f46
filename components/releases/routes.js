import { router } from "expo-router";

export const releasePath = (id, page) => `/release/${id}${page ? `/${page}` : ""}`;
export const openReleasePage = (id, page) => router.push(releasePath(id, page));

// The props of every button that opens New release.
export const newReleaseAction = (t) => ({
  label: t("release.new"),
  onPress: () => router.push("/release-form"),
});
