import { readFileSync } from "node:fs";
import { makeBackup } from "../../bench/makeData";
import { openSqliteStore } from "../../data/sqliteStore";
import { createI18n } from "../../locales";
import { deleteRecord } from "../../store/records";
import { checkBackup, restoreBackup } from "../../util/backup/restore";
import { faultText } from "../../util/faultText";
import { createDriver, fileOf, itemOf, scratchInMemory } from "../support/driver";
import { sampleData } from "../support/sampleData";
import { openTestDatabase } from "../support/sqlite";

const { t } = createI18n("en");
let app;
let clean;
beforeAll(async () => {
  clean = (await sampleData("ja", await openSqliteStore(openTestDatabase()))).backup;
});
beforeEach(async () => {
  app = createDriver(await openSqliteStore(openTestDatabase()));
  await app.importText(clean);
});

const edited = (change) => () => {
  const data = JSON.parse(clean);
  change(data);
  return JSON.stringify(data);
};
const rewritten = (replacer) => () => JSON.stringify(JSON.parse(clean), replacer);
const isObject = (value) => value && typeof value === "object" && !Array.isArray(value);

test("an export with no data is a valid file of nine empty arrays", async () => {
  const empty = await createDriver(await openSqliteStore(openTestDatabase())).exportText();
  expect(JSON.parse(empty)).toEqual({
    formatVersion: 1,
    exportedAt: "2027-01-01T00:00:00.000Z",
    ...Object.fromEntries(
      "releases templates templateItems releaseItems decisions checkpoints metrics readings events"
        .split(" ")
        .map((table) => [table, []]),
    ),
  });
  await app.importText(empty);
  expect(await app.exportText()).toBe(empty);
});

test("a release whose template was deleted imports", async () => {
  const template = await app.addTemplate("Gone", "pre", [itemOf("A")]);
  const id = await app.create({}, [], { templates: [template] });
  await app.dispatch(deleteRecord("template", template.template.id));
  await app.importText(await app.exportText());
  expect((await app.get(id)).items[0].sourceTemplateId).toBe(template.template.id);
});

test("deleting everything and importing twice gives the same file", async () => {
  await app.releaseStore.replaceAll(() => {});
  await app.importText(clean);
  await app.importText(clean);
  expect(await app.exportText()).toBe(clean);
});

test.each([499, 500, 501])("%i rows export whole across the page boundary", async (count) => {
  const id = await app.create(
    {},
    Array.from({ length: count - 23 }, (_, index) => itemOf(`${index}`)),
  );
  const { releaseItems } = JSON.parse(await app.exportText());
  expect(releaseItems).toHaveLength(count);
  expect(releaseItems.at(-1).releaseId).toBe(id);
});

test.each([19, 20, 21])("so do %i decisions, whose pages are shorter", async (count) => {
  const id = await app.create();
  for (let made = JSON.parse(clean).decisions.length; made < count; made += 1) {
    await app.decide(id, "nogo", `Number ${made + 1}`);
  }
  const { decisions } = JSON.parse(await app.exportText());
  expect([decisions.length, decisions.at(-1).reason]).toEqual([count, `Number ${count}`]);
});

const inTokyo = (time) =>
  new Date(Date.parse(time) + 9 * 3_600_000).toISOString().replace("Z", "+09:00");

test.each([
  ["a byte-order mark", () => `\uFEFF${clean}`],
  [
    "CRLF and indentation",
    () => JSON.stringify(JSON.parse(clean), null, "\t").replace(/\n/g, "\r\n"),
  ],
  [
    "keys in another order",
    rewritten((key, value) =>
      isObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value,
    ),
  ],
  ["optional keys absent", rewritten((key, value) => value ?? undefined)],
  ["optional lists null", rewritten((key, value) => (value?.length === 0 ? null : value))],
  [
    "times with an offset",
    rewritten((key, value) => (/^(at|.+At)$/.test(key) && value ? inTokyo(value) : value)),
  ],
  [
    "times with a space and a compact offset",
    () => clean.replace(/(At":"[\d-]+)T([\d:.]+)Z/g, "$1 $2+0000"),
  ],
  [
    "escaped Japanese",
    () => clean.replace(/[^\0-~]/g, (c) => `\\u${c.charCodeAt(0).toString(16).padStart(4, "0")}`),
  ],
  ["keys of its own", edited((data) => Object.assign(data, { comment: { releases: [1] } }))],
])("a backup with %s gives the same data", async (name, resave) => {
  await app.importText(resave());
  expect(await app.exportText()).toBe(clean);
});

test.each([
  ["the file is empty.", () => ""],
  ["the file is empty.", () => "\uFEFF \r\n"],
  ["the JSON ends too soon, so the file may be cut short.", () => clean.slice(0, 5000)],
  ["the file is not UTF-8 text.", () => Buffer.from(`\uFEFF${clean}`, "utf16le")],
  ["the file is not UTF-8 text.", () => Buffer.from('{"note":"caf\xE9 au lait"}', "latin1")],
  ["the file is not valid JSON.", () => `${clean}{}`],
  ["the file is not valid JSON.", () => clean.replace("}\n]", "},\n]")],
  ["the file is not valid JSON.", () => clean.replace("},\n{", "}\n{")],
  ["the file is not a backup from this app.", () => "[]"],
  ["the file is not a backup from this app.", () => "{}"],
  ["the file is not a backup from this app.", () => readFileSync("package.json")],
  ["the file is not a backup from this app.", () => '{"releases":[{"tag":"v1"}],"events":{}}'],
  ["the file is not a backup from this app.", () => `{"a":${"[".repeat(100_000)}`],
  [
    "unknown formatVersion 2. This app reads version 1.",
    edited((data) => (data.formatVersion = 2)),
  ],
  ["unknown formatVersion 2. This app reads version 1.", () => '{"events":1,"formatVersion":2}'],
  ["events must be an array.", () => '{"events":1,"releases":[{}],"formatVersion":1}'],
  ["formatVersion must be a number.", edited((data) => (data.formatVersion = "1"))],
  ["formatVersion is missing or empty.", edited((data) => delete data.formatVersion)],
  ["metrics is missing or empty.", edited((data) => delete data.metrics)],
  ["events must be an array.", edited((data) => (data.events = {}))],
  ["events appears twice.", () => clean.replace('"metrics":', '"events":[],"metrics":')],
  ["releases[1].title is missing or empty.", edited((data) => delete data.releases[1].title)],
  [
    'releases[0].stage has the unknown value "live".',
    edited((data) => (data.releases[0].stage = "live")),
  ],
  [
    "releases[0].title is longer than 120 characters.",
    edited((data) => (data.releases[0].title = "あ".repeat(121))),
  ],
  [
    "events[3].id repeats an earlier id.",
    edited((data) => (data.events[3].id = data.events[0].id)),
  ],
  [
    "releaseItems[12].releaseId refers to a record that is not in the file.",
    edited((data) => (data.releaseItems[12].releaseId = "nobody")),
  ],
  [
    "readings[0].metricId refers to a record that is not in the file.",
    () => JSON.stringify({ readings: [], ...JSON.parse(clean), metrics: [] }),
  ],
  [
    "decisions[0].snapshot.items[1].blocking must be true or false.",
    edited((data) => (data.decisions[0].snapshot.items[1].blocking = "yes")),
  ],
  ...["2027-01-15T10:00:00", "2027-02-30T10:00:00Z"].map((time) => [
    `releases[0].scheduledAt must be an ISO time with its offset, not "${time}".`,
    edited((data) => (data.releases[0].scheduledAt = time)),
  ]),
])("refuses, because %s", async (reason, damage) => {
  const message = await app.importText(damage()).catch((error) => faultText(t, error));
  expect(message).toBe(`Backup could not be read: ${reason}`);
  expect(await app.exportText()).toBe(clean);
});

test("a file over 200 MB is refused unread, and a bad one after its first piece", async () => {
  const read = jest.fn(fileOf(`{"formatVersion":1,"releases":[${"{},".repeat(100_000)}`).read);
  await expect(checkBackup({ size: 200 * 2 ** 20 + 1, read })).rejects.toThrow("tooLarge");
  expect(read).not.toHaveBeenCalled();
  await expect(checkBackup({ size: 200 * 2 ** 20, read })).rejects.toThrow("releases[0].id");
  expect(read).toHaveBeenCalledTimes(1);
});

describe("a backup of many pieces", () => {
  let large;
  beforeAll(async () => {
    large = await makeBackup(3, 1);
  });

  test.each([
    ["as exported", (text) => text],
    ["on one line", (text) => JSON.stringify(JSON.parse(text))],
    ["indented", (text) => JSON.stringify(JSON.parse(text), null, 2)],
  ])("imports whole, %s", async (name, resave) => {
    await app.importText(resave(large));
    expect((await app.exportText()) === large).toBe(true);
  });

  test("is not rolled back until the batch on its way has been stored", async () => {
    const db = openTestDatabase();
    const store = await openSqliteStore(db);
    const checked = await checkBackup(fileOf(large), scratchInMemory);
    const verbs = [];
    db.beforeStatement = async (sql) => {
      if (sql.startsWith("INSERT")) await new Promise(setImmediate);
      verbs.push(sql.split(" ")[0]);
    };
    checked.batches[2].read = () => Promise.reject(new Error("The file is gone"));

    await expect(restoreBackup(store, checked)).rejects.toThrow("is gone");
    await new Promise(setImmediate);
    expect(verbs.lastIndexOf("INSERT")).toBe(verbs.indexOf("ROLLBACK") - 1);
    expect(await store.list("counts")).toMatchObject({ releases: 0, events: 0 });
  });
});
