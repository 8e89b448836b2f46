import { useEffect, useState } from "react";
import { createI18n, firstLanguage } from "../locales";
import { createAppStore } from "../store";
import { readSettings } from "../store/settings";

const start = async (device, openStore) => {
  try {
    const releaseStore = await openStore(await device.openDatabase());
    const { language, ...settings } = await readSettings(releaseStore, device);
    const i18n = createI18n(language);
    return { i18n, store: createAppStore({ releaseStore, device, i18n }, settings) };
  } catch (error) {
    return { i18n: createI18n(firstLanguage(device.preferredLanguages())), error };
  }
};

// Null while the database opens, then { i18n, store } or { i18n, error }.
export const useStartup = (device, openStore) => {
  const [startup, setStartup] = useState(null);
  useEffect(() => {
    start(device, openStore).then(setStartup);
  }, [device, openStore]);
  return startup;
};
