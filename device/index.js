import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { timeOrderedId } from "../util/ids";
import { exportFile } from "./exportFile";
import { openDatabase } from "./openDatabase";
import { pickFile } from "./pickFile";
import { openScratch } from "./scratch";
import { followTimeZone } from "./timeZone";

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

  followTimeZone,
  copyText,
  openDatabase,
  exportFile,
  pickFile,
  openScratch,
};
