import { weakMapMemoize } from "@reduxjs/toolkit";
import { createInstance } from "i18next";
import en from "./en";
import ja from "./ja";

export const LANGUAGES = { en, ja };

export const firstLanguage = (preferred) => preferred.find((code) => code in LANGUAGES) ?? "en";

// Gives each language the phone's clock, or its own where `uses24Hours` is null.
export const setClock = (i18n, uses24Hours) => {
  for (const [language, { formats }] of Object.entries(LANGUAGES)) {
    const clock = { true: "clock24", false: "clock12" }[uses24Hours] ?? formats.usualClock;
    i18n.addResource(language, "phone", "clock", formats[clock]);
  }
};

export const createI18n = (language, uses24Hours = null) => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: "en",
    resources: Object.fromEntries(
      Object.entries(LANGUAGES).map(([code, translation]) => [code, { translation }]),
    ),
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
