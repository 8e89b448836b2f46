import { createMemoryStore } from "../../data/memoryStore";
import { openSqliteStore } from "../../data/sqliteStore";
import { deleteRecord } from "../../store/records";
import { createDriver, itemOf } from "../support/driver";
import { openTestDatabase } from "../support/sqlite";

describe.each([
  ["SQLite", () => openSqliteStore(openTestDatabase())],
  ["memory", createMemoryStore],
])("releaseStore on %s", (name, openStore) => {
  let store;
  let app;
  beforeEach(async () => {
    store = await openStore();
    app = createDriver(store);
  });
  const titles = async (query) =>
    (await store.list("releases", { limit: 10, ...query })).map(({ release }) => release.title);
  const onDay = (day) => `2027-02-${day}T00:00:00.000Z`;

  test("has the six methods", () => {
    expect(Object.keys(store)).toEqual([
      "list",
      "get",
      "save",
      "delete",
      "exportAll",
      "replaceAll",
    ]);
  });

  test("gets what save returned, and null for an unknown id", async () => {
    const id = await app.create({ notes: "'); DROP TABLE releases; --\n😀" }, [itemOf("A")]);
    expect(await app.tick(id, "A")).toEqual(await store.get("release", id));
    expect((await app.get(id)).release.notes).toBe("'); DROP TABLE releases; --\n😀");
    expect(await store.get("release", "unknown")).toBeNull();
  });

  test("lists pages, newest scheduled first, narrowed by stage", async () => {
    for (const day of [12, 10, 13, 11])
      await app.create({ title: `D${day}`, scheduledAt: onDay(day) });
    await app.createAt("decision", { title: "D12b", scheduledAt: onDay(12) });
    expect(await titles({ limit: 3 })).toEqual(["D13", "D12b", "D12"]);
    expect(await titles({ limit: 3, offset: 3 })).toEqual(["D11", "D10"]);
    expect(await titles({ stage: "decision" })).toEqual(["D12b"]);
  });

  test.each([
    ["api", ["One"]],
    ["ｹﾞｰﾄ", ["One"]],
    [" élodie\u3000", ["100% two"]],
    ["elodie two", ["100% two"]],
    ["one two", []],
    ["4.12", ["One"]],
    ["lead retries ops", ["One"]],
    ["ケート", []],
    ["%", ["100% two"]],
    ["_", []],
    ["\\", []],
    ["'", []],
  ])(
    "searches for %j literally, whatever its case, width, accents and order",
    async (search, expected) => {
      await app.create({
        title: "One",
        serviceName: "ＡＰＩゲートウェイ",
        version: "4.12",
        approver: "Lead",
        changeSummary: "Retries",
        customFields: [{ label: "Team", value: "Ops" }],
      });
      await app.create({ title: "100% two", owner: "ÉLODIE" });
      expect(await titles({ search })).toEqual(expected);
    },
  );

  test("lists as active only releases that are not complete, with the items that a card counts", async () => {
    await app.createAt("complete");
    const id = await app.create({}, [
      itemOf("Done", { blocking: true }),
      itemOf("Open"),
      itemOf("Ticked"),
      itemOf("Extra", { level: "optional" }),
    ]);
    await app.tick(id, "Ticked");
    await app.bringTo(id, "monitoring");
    await app.addMetric(id, { name: "errors" }, 3);
    expect(await store.list("active")).toMatchObject([
      {
        release: { id },
        cardItems: [{ title: "Done" }, { title: "Open" }],
        lastDecision: { verdict: "go" },
        readings: [{ value: 3 }],
      },
    ]);
  });

  test("keeps events and decisions in the order of insertion when the clock runs backwards", async () => {
    let day = 28;
    app = createDriver(store, { now: () => onDay(day--) });
    const id = await app.createAt("decision");
    await app.decide(id, "go");
    await app.decide(id, "nogo");
    await app.importText(await app.exportText());
    expect((await app.get(id)).decisions.map(({ verdict }) => verdict)).toEqual(["go", "nogo"]);
    const page = await store.list("events", { releaseId: id, offset: 1, limit: 2 });
    expect(page.map(({ summary }) => summary)).toEqual(["Go recorded", "Stage changed"]);
  });

  test("a record holds only its last snapshot, and each decision is read whole by itself", async () => {
    const id = await app.create({ version: "v1" });
    await app.decide(id, "nogo");
    await app.act(id, "editDetails", { fields: { version: "v2" } });
    const saved = await app.decide(id, "nogo");
    expect(await app.get(id)).toEqual(saved);
    expect(saved.decisions.at(-1).version).toBe("v2");
    expect(saved.decisions[0]).not.toHaveProperty("snapshot");
    const first = await store.get("decision", saved.decisions[0].id);
    expect(first.snapshot.release.version).toBe("v1");
    expect((await app.decisions(id))[0]).toEqual(first);
  });

  test("key events leave out ordinary ticks, moves and readings, and nothing else", async () => {
    const id = await app.create({}, [itemOf("Gate", { blocking: true }), itemOf("A"), itemOf("B")]);
    for (const title of ["Gate", "A", "B"]) await app.tick(id, title);
    for (const title of ["A", "Gate"]) await app.onItem(id, "moveItem", title, { index: 2 });
    await app.addMetric(id, { name: "errors", threshold: 1, direction: "below" }, 0, 2);
    const backup = JSON.parse(await app.exportText());
    backup.events[0].detail = null;
    await app.importText(JSON.stringify(backup));
    const events = await store.list("events", {
      releaseId: id,
      oldestFirst: true,
      keySubjects: ["B"],
    });
    expect(events.map(({ summary }) => summary)).toEqual([
      "Release created: Spring release",
      "3 items pasted",
      "Item marked: Gate",
      "Item marked: B",
      "Item moved: Gate",
      "Metric added: errors",
      "Reading added: errors (breach)",
    ]);
  });

  test("drafts go with their record and on import, and are in no backup", async () => {
    const [gone, kept] = [await app.create(), await app.create()];
    const backup = await app.exportText();
    for (const id of [`release/${gone}/edit/`, `release/${kept}/edit/`]) {
      const draft = { id, edits: { title: "Typed" } };
      await store.save("drafts", null, ({ drafts }) => ({ drafts: [...drafts, draft] }));
    }
    expect(await app.exportText()).toBe(backup);
    await store.delete("release", gone);
    await expect(app.importText("{")).rejects.toThrow();
    expect((await store.get("drafts")).drafts).toMatchObject([{ id: `release/${kept}/edit/` }]);
    await app.importText(backup);
    expect((await store.get("drafts")).drafts).toEqual([]);
  });

  test("suggests each used service and owner once, the latest first", async () => {
    for (const serviceName of ["a", 'b "x"', "a"]) await app.create({ serviceName });
    await app.create({ serviceName: "c", owner: "Ops" });
    expect(await store.list("suggestions")).toEqual({
      serviceName: ["c", "a", 'b "x"'],
      owner: ["Ops"],
    });
  });

  test("deleting a release removes all of its rows and no others", async () => {
    const fill = async () => {
      const id = await app.createAt("monitoring", {}, [itemOf("A")]);
      await app.addMetric(id, { name: "errors" }, 1, 2);
      await app.addCheckpoint(id, "Logs", 5);
      return id;
    };
    await fill();
    const before = await app.exportText();
    await store.delete("release", await fill());
    expect(await app.exportText()).toBe(before);
  });

  test("deleting a template leaves the items that were copied from it", async () => {
    const template = await app.addTemplate("Standard", "post", [itemOf("A")]);
    const id = await app.create({}, [], { templates: [template] });
    await app.dispatch(deleteRecord("template", template.template.id));
    expect(await store.list("counts")).toMatchObject({ templates: 0, templateItems: 0 });
    expect((await app.get(id)).items).toMatchObject([{ title: "A", phase: "post" }]);
  });

  test.each([
    ["an invalid row", (record) => ({ ...record, release: { ...record.release, stage: "x" } })],
    [
      "an edited decision",
      (record) => ({ ...record, newDecisions: [{ ...record.decisions[0], reason: "Other" }] }),
    ],
    [
      "an orphan",
      (record) => ({
        ...record,
        release: { ...record.release, title: "New" },
        items: [{ ...record.items[0], id: "other", releaseId: "nobody" }],
      }),
    ],
  ])("refuses %s and changes nothing", async (kind, change) => {
    const id = await app.createAt("deploy", {}, [itemOf("A")]);
    const before = await app.exportText();
    await expect(store.save("release", id, change)).rejects.toThrow();
    expect(await app.exportText()).toBe(before);
  });

  test("replaceAll applies everything or nothing, and keeps the settings", async () => {
    await store.save("setting", "language", () => ({ setting: { id: "language", value: "ja" } }));
    const empty = await app.exportText();
    await app.create({}, [itemOf("A")]);
    const full = await app.exportText();

    await expect(app.importText(full.slice(0, -20))).rejects.toThrow("cutShort");
    const orphans = (insert) => insert("releaseItems", JSON.parse(full).releaseItems);
    await expect(store.replaceAll(orphans)).rejects.toThrow();
    expect(await app.exportText()).toBe(full);

    await app.importText(empty);
    expect(await app.exportText()).toBe(empty);
    expect((await store.get("setting", "language")).setting.value).toBe("ja");
  });

  test("runs overlapping writes one after another", async () => {
    const id = await app.create({}, [itemOf("A", { level: "optional" })]);
    const itemId = (await app.get(id)).items[0].id;
    const results = await Promise.all([1, 2, 3].map(() => app.act(id, "cycleItem", { itemId })));
    expect(results.map(({ items }) => items[0].status)).toEqual(["done", "na", "open"]);
  });
});
