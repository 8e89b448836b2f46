import { createI18n } from "../../locales";
import { wordFor } from "../../util/wording/values";

test.each([
  ["en", "title", "Title"],
  ["ja", "title", "タイトル"],
  ["en", "region", "region"],
  ["ja", "region", "region"],
  ["en", "constructor", "constructor"],
  ["en", "phone:clock", "phone:clock"],
])("in %s, an imported event's field %s reads as %s", (language, field, shown) => {
  expect(wordFor(createI18n(language).t, "field", field)).toBe(shown);
});
