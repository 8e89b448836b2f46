import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import { timeOrderedId } from "../util/ids";
import { exportFile, pickFile } from "./files";

const openDatabase = async () => {
  const db = await openDatabaseAsync("release-checklist.db");
  // A browser has no shared memory for SQLite, which then uses its log only under this lock.
  if (Platform.OS === "web") await db.execAsync("PRAGMA locking_mode = EXCLUSIVE");
  return db;
};

// All that the app asks of the phone.
export const device = {
  appVersion: Constants.expoConfig?.version,
  now: () => new Date().toISOString(),
  newId: () => timeOrderedId(Date.now(), randomUUID()),
  preferredLanguages: () => getLocales().map(({ languageCode }) => languageCode),
  openDatabase,
  exportFile,
  pickFile,
};
