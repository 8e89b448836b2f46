import { createI18n, firstLanguage } from "../locales";
import { logUnexpected } from "../util/log";
import { createObservable } from "../util/observable";
import { createAppStore } from ".";
import { readDrafts } from "./draftKeeper";

// Its state is { i18n } while the database opens, with `percent` while it migrates, and then
// with `store` or `error`.
const start = (device, openStore) => {
  // Until a language is chosen, the app follows the phone.
  const i18n = createI18n(firstLanguage(device.preferredLanguages()), device.uses24HourClock());
  const state = createObservable({ i18n });
  const become = (next) => state.set({ i18n, ...next });

  const open = async () => {
    const releaseStore = await openStore(await device.openDatabase(), (fraction) => {
      const percent = Math.floor(fraction * 100);
      if (percent !== state.get().percent) become({ percent });
    });
    const language = await releaseStore.get("setting", "language");
    if (language) await i18n.changeLanguage(language.setting.value);
    become({
      store: createAppStore({ releaseStore, device, i18n }, await readDrafts(releaseStore)),
    });
  };
  open().catch((error) => {
    logUnexpected(error);
    become({ error });
  });

  return state;
};

const startups = new WeakMap();

// Android mounts the root again when it recreates the Activity. A second open would share the
// first one's native connection, which closes when the first is collected.
export const startOnce = (device, openStore) => {
  if (!startups.has(device)) startups.set(device, start(device, openStore));
  return startups.get(device);
};
