// Version 1.0.0 of the app wrote the fixture, and showed the labels below. It is never made again.
import { createMemoryStore } from "../../data/memoryStore";
import { openSqliteStore } from "../../data/sqliteStore";
import { createI18n } from "../../locales";
import { cardOf } from "../../rules/cards";
import { concernsAt } from "../../rules/concerns";
import { changesSinceGo } from "../../rules/sinceGo";
import { shownOutcome } from "../../rules/stages";
import { createDriver } from "../support/driver";
import { fixtureText, scratchFile } from "../support/fixtures";
import { openTestDatabase } from "../support/sqlite";
import { writeVersion1Database } from "../support/version1";

const FIXTURE = "closed-under-version-1.json";
const NOW = "2027-02-01T00:00:00.000Z";
const i18n = createI18n("en");

const migrated = async () => {
  const file = scratchFile();
  writeVersion1Database(file, JSON.parse(fixtureText(FIXTURE)));
  return createDriver(await openSqliteStore(openTestDatabase(file)), { now: () => NOW });
};

const imported = async () => {
  const app = createDriver(createMemoryStore(), { now: () => NOW });
  await app.importText(fixtureText(FIXTURE));
  return app;
};

describe.each([
  ["migrated", migrated],
  ["imported", imported],
])("a release closed under version 1, and %s", (name, open) => {
  let app;
  beforeAll(async () => {
    app = await open();
  });
  const outlineOf = async (search) =>
    (await app.releaseStore.list("releases", { search, limit: 1 }))[0];

  // In the header, on the card, at the top of the file and in its Timeline.
  const labelsOf = async (title, language) => {
    const t = i18n.getFixedT(language);
    const outline = await outlineOf(title);
    const { id } = outline.release;
    const inFile = new RegExp(`(?<=- ${t("field.outcome")}${t("common.colon")}).*`, "g");
    return [
      t(`outcome.${shownOutcome(await app.get(id))}`),
      t(`outcome.${cardOf(outline, NOW).outcome}`),
      ...(await app.markdown(id, language)).match(inFile),
    ];
  };

  test.each([
    ["Other version", "Succeeded", "成功", ["otherVersion"]],
    ["Open post item", "Succeeded", "成功", ["openRequiredPost"]],
    ["Hidden breach", "Succeeded", "成功", ["breach"]],
    ["Waived blocker", "Succeeded", "成功", []],
    [
      "Reopened blocker",
      "Succeeded, with open issues",
      "成功（未解決あり）",
      ["unmetBlocker", "outdatedGo"],
    ],
    ["Never deployed", "Closed without deploying", "デプロイせず終了", ["standingNoGo"]],
    ["Stopped", "Stopped during deploy", "デプロイ中に中止", ["standingNoGo"]],
    ["Deployed after its rollback", "Rolled back", "切り戻し済み", []],
  ])("“%s” still reads “%s”, whatever today's rules find", async (title, en, ja, concerns) => {
    const { id } = (await outlineOf(title)).release;
    const today = concernsAt("close", await app.get(id), { now: NOW });
    expect(today.map(({ kind }) => kind)).toEqual(concerns);
    expect(await labelsOf(title, "en")).toEqual([en, en, en, en]);
    await app.act(id, "editDetails", { fields: { notes: "Added later" } });
    expect(await labelsOf(title, "ja")).toEqual([ja, ja, ja, ja]);
  });

  test("does not call its post-release items new, although its Go kept none of them", async () => {
    const { id } = (await outlineOf("Open post item")).release;
    expect(changesSinceGo(await app.get(id))).toEqual([]);
  });
});
