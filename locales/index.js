import { createInstance } from "i18next";
import en from "./en";
import ja from "./ja";

// Each language under its own name, so that it can be found from the other.
export const LANGUAGES = { en: "English", ja: "日本語" };

export const firstLanguage = (preferred) => preferred.find((code) => code in LANGUAGES) ?? "en";

export const createI18n = (language) => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // Nothing is rendered as HTML, and users' text must stay as typed.
    interpolation: { escapeValue: false },
  });
  return i18n;
};
