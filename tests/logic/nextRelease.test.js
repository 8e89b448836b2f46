import { createMemoryStore } from "../../data/memoryStore";
import { createI18n } from "../../locales";
import { inListOrder } from "../../rules/checklist";
import { offeredBlockers, templateIdsOf } from "../../rules/copies";
import { fitsIn } from "../../rules/text";
import { saveTemplate } from "../../store/templates";
import { weeksAfter } from "../../util/time";
import { retrySummary } from "../../util/wording/retry";
import { createDriver, itemOf, SURE } from "../support/driver";
import { setTimeZone } from "../support/timeZone";

const { t } = createI18n("en");
const blocker = (title, traits) => itemOf(title, { blocking: true, ...traits });

let app;
beforeEach(() => {
  app = createDriver(createMemoryStore());
});

describe("the copy of a release whose template has changed", () => {
  let template, sourceId;
  const startFrom = async (...items) => {
    template = await app.addTemplate("Standard", "pre", items);
    sourceId = await app.create({}, [], { templates: [template] });
  };
  const changeTemplate = async (...items) => {
    const withIds = items.map((item, at) => ({ ...item, id: `new${at}` }));
    template = await app.dispatch(
      saveTemplate(template.template.id, { ...template.template, items: withIds }),
    );
  };
  const offers = async () => offeredBlockers(await app.get(sourceId), [template]);
  // The copy becomes the next source. Resolves to its titles, with a mark on each blocker.
  const copy = async (declined = []) => {
    const source = await app.get(sourceId);
    sourceId = await app.create({}, [], {
      source,
      templateIds: templateIdsOf(source),
      declined: declined.map(({ itemId }) => itemId),
    });
    return inListOrder((await app.get(sourceId)).items).map(
      ({ title, blocking }) => title + (blocking ? "!" : ""),
    );
  };

  test("gets a new blocker at the end of its section, and no other new item", async () => {
    await startFrom(blocker("A", { section: "DB" }), itemOf("B", { section: "App" }));
    await changeTemplate(
      blocker("A", { section: "DB" }),
      blocker("New", { section: "DB" }),
      itemOf("Other"),
    );
    expect(await copy()).toEqual(["A!", "New!", "B"]);
    expect(await offers()).toEqual([]);
  });

  test("flags an item of that title, and does not add it again", async () => {
    await startFrom(itemOf("A"), itemOf("B"));
    await changeTemplate(blocker("A"), itemOf("B"));
    expect(await copy()).toEqual(["A!", "B"]);
  });

  test("gets a second blocker of one title", async () => {
    await startFrom(blocker("Backup", { section: "US" }));
    await changeTemplate(
      blocker("Backup", { section: "EU" }),
      blocker("Backup", { section: "US" }),
    );
    expect(await offers()).toMatchObject([{ name: "Backup (EU)" }]);
  });

  test("knows a template that gave it no items", async () => {
    await startFrom();
    await copy();
    await changeTemplate(blocker("New"));
    expect(await copy()).toEqual(["New!"]);
  });

  test("lists a declined blocker, and is offered it again only while the template asks for it", async () => {
    await startFrom(itemOf("A"));
    await changeTemplate(blocker("New"));
    expect(await copy(await offers())).toEqual(["A"]);
    expect((await app.get(sourceId)).release.removedBlockers).toMatchObject([
      { title: "New", how: "leftOut" },
    ]);
    expect(await offers()).toMatchObject([{ title: "New" }]);
    await changeTemplate(itemOf("New"));
    expect(await offers()).toEqual([]);
  });
});

describe("a copy's change summary", () => {
  const after = async (stage, type, changeSummary = "Payment retries") => {
    const id = await app.createAt(stage, { version: "4.12", changeSummary });
    return retrySummary(
      t,
      await app.act(id, type, { ...SURE, fields: { reason: "Errors\nat 4%" } }),
    );
  };
  test.each([
    ["deploy", "rollBack", "Retry of 4.12 · Rolled back · Errors at 4%\nPayment retries"],
    ["prep", "close", "Retry of 4.12 · Closed without deploying · Agreed\nPayment retries"],
    ["monitoring", "close", null],
  ])("after %s and %s is %j", async (stage, type, summary) => {
    expect(await after(stage, type)).toBe(summary);
  });

  test("fits its limit", async () => {
    expect(fitsIn(await after("deploy", "rollBack", "あ".repeat(10_000)), 10_000)).toBe(true);
  });
});

test.each([
  ["2027-02-20T00:00:00Z", "2027-03-09T15:00:00.000Z"],
  ["2027-03-09T15:00:00Z", "2027-03-16T14:00:00.000Z"],
  ["2027-03-25T00:00:00Z", "2027-03-30T14:00:00.000Z"],
])("One week later, on %s, is the next such hour in the future", (now, expected) => {
  setTimeZone("America/New_York");
  expect(weeksAfter("2027-03-02T15:00:00Z", now)).toBe(expected);
});

test.each([
  ["Team’s “big” fix", `team's "big"`],
  ["Team's fix", "team’s"],
  ["決済　リトライ の改善", "決済リトライの改善"],
  ["決済リトライ", "決済 リトライ"],
])("%s is found by %s", async (title, search) => {
  await app.create({ title });
  expect(await app.releaseStore.list("releases", { search })).toHaveLength(1);
});
