import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { openDatabaseAsync } from "expo-sqlite";
import { exportFile, pickFile } from "./files";

// All that the app asks of the phone.
export const device = {
  appVersion: Constants.expoConfig?.version,
  now: () => new Date().toISOString(),
  newId: randomUUID,
  preferredLanguages: () => getLocales().map(({ languageCode }) => languageCode),
  openDatabase: () => openDatabaseAsync("release-checklist.db"),
  exportFile,
  pickFile,
};
