import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import { timeOrderedId } from "../util/ids";
import { exportFile } from "./exportFile";
import { pickFile } from "./pickFile";
import { openScratch } from "./scratch";

const openDatabase = async () => {
  // Android can keep a process past its runtime, and would then hand out that one's dead connection.
  const useNewConnection = Platform.OS === "android";
  const db = await openDatabaseAsync("release-checklist.db", { useNewConnection });
  // A browser has no shared memory for SQLite, which then uses its log only under this lock.
  if (Platform.OS === "web") await db.execAsync("PRAGMA locking_mode = EXCLUSIVE");
  return db;
};

// In a browser, a refusal resolves to false.
const copyText = async (text) => {
  if (!(await setStringAsync(text))) throw new Error("The clipboard refused the text");
};

// All that the app asks of the phone.
export const device = {
  appVersion: Constants.expoConfig?.version,
  now: () => new Date().toISOString(),
  newId: () => timeOrderedId(Date.now(), randomUUID()),
  preferredLanguages: () => getLocales().map(({ languageCode }) => languageCode),
  // Null when a browser does not say.
  uses24HourClock: () => getCalendars()[0]?.uses24hourClock ?? null,

  copyText,
  openDatabase,
  exportFile,
  pickFile,
  openScratch,
};
