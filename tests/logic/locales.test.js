import { readdirSync, readFileSync } from "node:fs";
import dayjs from "dayjs";
import { expo } from "../../app.json";
import { toneOf } from "../../constants/tokens";
import { createI18n, firstLanguage, LANGUAGES } from "../../locales";
import en from "../../locales/en";
import ja from "../../locales/ja";
import { CONCERN_KINDS } from "../../rules/concernTable";
import { EVENT_TYPE_OF_KIND, OUTDATED_CAUSES, REMOVALS } from "../../rules/values";

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
// English may say "this item" where Japanese counts one.
const placeholdersOf = (tree) =>
  Object.fromEntries(
    flatten(tree).map(([key, text]) => [
      key,
      text.match(key.endsWith("_one") ? /{{(?!count)\w+}}/g : /{{\w+}}/g)?.sort(),
    ]),
  );

test.each(Object.keys(LANGUAGES).slice(1))("%s has English's strings and placeholders", (code) => {
  expect(placeholdersOf(LANGUAGES[code])).toStrictEqual(placeholdersOf(en));
  expect(dayjs().locale(LANGUAGES[code].formats.locale).locale()).toBe(code);
});

test("the phones are told of the same languages", () => {
  const [, { supportedLocales }] = expo.plugins.find(([name]) => name === "expo-localization");
  for (const codes of [supportedLocales, Object.keys(expo.locales)])
    expect(codes).toEqual(Object.keys(LANGUAGES));
});

test("Japanese has one width of colon", () => {
  const texts = flatten(ja).filter(([key]) => !key.startsWith("formats."));
  expect(texts.filter(([, text]) => text.includes(":"))).toEqual([]);
});

test("every key that the code names has a string", () => {
  const source = ["app", "components", "hooks", "store", "util", "rules", "data"]
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");
  const found = (pattern, key) => [...source.matchAll(pattern)].map(([, name]) => key(name));
  const keys = [
    ...found(/\b(?:t|announce)\("([\w.]+)"/g, (name) => name),
    ...found(/new Refusal\("(\w+)"/g, (name) => `refusal.${name}`),
    ...found(/new BackupFault\("(\w+)"/g, (name) => `backupFault.${name}`),
    ...found(/requireAnswer\(action, "(?!outdateGo)(\w+)"/g, (name) => `question.${name}.confirm`),
    ...found(/form\.field\("(\w+)"/g, (name) => `field.${name}`),
    ...Object.keys(EVENT_TYPE_OF_KIND).map((kind) => `event.${kind}`),
    ...CONCERN_KINDS.map((kind) => `concern.${kind}`),
    ...Object.keys(toneOf.attention).map((kind) => `attention.${kind}`),
    ...OUTDATED_CAUSES.filter((kind) => kind !== "unmet").map(
      (kind) => `question.outdateGo.${kind}.confirm`,
    ),
    ...OUTDATED_CAUSES.map((kind) => `cause.${kind}`),
    ...REMOVALS.map((kind) => `removal.${kind}`),
  ];
  const known = new Set(flatten(en).map(([key]) => key.replace(/_(one|other)$/, "")));
  expect(keys.length).toBeGreaterThan(200);
  expect(keys.filter((key) => !known.has(key))).toEqual([]);
});

test("every concern has a colour", () => {
  expect(Object.keys(toneOf.concern)).toEqual(CONCERN_KINDS);
});

test.each(["{{count}} $t(app.name)", "$& $1 $$ <b>&amp;", "{{subject}}"])(
  "users' text stays as typed: %s",
  (subject) => {
    const { t } = createI18n("en");
    expect(t("release.deleteText", { count: 2, subject })).toContain(
      `2 decisions will be deleted for good with “${subject}”`,
    );
  },
);

test("the first run takes the phone's first language that the app has", () => {
  expect([["xx", "ja", "en"], ["xx"], [null]].map(firstLanguage)).toEqual(["ja", "en", "en"]);
});
