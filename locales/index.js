import { weakMapMemoize } from "@reduxjs/toolkit";
import { createInstance } from "i18next";
import en from "./en";
import ja from "./ja";

// Each language under its own name, so that it can be found from the other.
export const LANGUAGES = { en: "English", ja: "日本語" };

export const firstLanguage = (preferred) => preferred.find((code) => code in LANGUAGES) ?? "en";

const RESOURCES = { en, ja };

// Gives each language the phone's clock, or its own where `uses24Hours` is null.
// Returns whether that changed anything.
export const setClock = (i18n, uses24Hours) =>
  Object.entries(RESOURCES)
    .map(([language, { formats }]) => {
      const clock =
        formats[{ true: "clock24", false: "clock12" }[uses24Hours] ?? formats.usualClock];
      const changed = i18n.getResource(language, "phone", "clock") !== clock;
      i18n.addResource(language, "phone", "clock", clock);
      return changed;
    })
    .includes(true);

export const createI18n = (language, uses24Hours = null) => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // Nothing is rendered as HTML, and users' text must stay as typed.
    interpolation: { escapeValue: false },
  });
  setClock(i18n, uses24Hours);
  return i18n;
};

// A `t` that looks up each string without values once. It holds until the language or clock changes.
export const keepingPlainStrings = (t) => {
  const plain = weakMapMemoize(t);
  return (key, values) => (values ? t(key, values) : plain(key));
};
