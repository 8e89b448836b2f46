import { createMemoryStore } from "../../data/memoryStore";
import { attentionOf } from "../../rules/attention";
import { cardOf } from "../../rules/cards";
import { concernsAt } from "../../rules/concerns";
import { outdatedCauses, unmetBlockers } from "../../rules/gate";
import { removalsOf, waiversOf } from "../../rules/removals";
import { changesSinceGo, otherVersions } from "../../rules/sinceGo";
import { shownOutcome, stageProgress } from "../../rules/stages";
import { STAGES } from "../../rules/values";
import { createDriver, itemOf, SURE } from "../support/driver";
import { specOnlyBackup } from "../support/specOnlyBackup";

const ITEMS = [
  itemOf("Blocker", { blocking: true }),
  itemOf("Required"),
  itemOf("Optional", { level: "optional" }),
  itemOf("After", { blocking: true, phase: "post" }),
];
const NEW_BLOCKER = itemOf("New", { blocking: true });
let app;
let id;
beforeEach(async () => {
  app = createDriver(createMemoryStore());
  id = await app.create({}, ITEMS);
});

const edit = (title, fields, answer) => app.onItem(id, "editItems", title, { fields, ...answer });
const giveGo = async () => {
  await app.tick(id, "Blocker");
  await app.advance(id);
  return app.decide(id, "go");
};

test("a tap skips n/a for required and blocking items, and reopening clears doneAt", async () => {
  const cycle = async (title) => {
    const { status, doneAt } = (await app.tick(id, title)).items.find(
      (item) => item.title === title,
    );
    return [status, !!doneAt];
  };
  for (const title of ["Blocker", "Required"]) {
    expect([await cycle(title), await cycle(title)]).toEqual([
      ["done", true],
      ["open", false],
    ]);
  }
  await cycle("Optional");
  expect(await cycle("Optional")).toEqual(["na", false]);
  expect((await edit("Optional", { level: "required" })).items[2].status).toBe("open");
});

test("only open required pre items count as warnings, and a post blocker never stops Go", async () => {
  expect((await app.decide(id, "nogo")).decisions[0].openRequiredCount).toBe(1);
  expect((await giveGo()).decisions[1]).toMatchObject({ verdict: "go", openRequiredCount: 1 });
});

test.each([
  ["reopened", (answer) => app.tick(id, "Blocker", answer)],
  ["added", (answer) => app.act(id, "addItem", { fields: NEW_BLOCKER, ...answer })],
  ["added", (answer) => app.act(id, "pasteItems", { items: [NEW_BLOCKER], ...answer })],
  ["flagged", (answer) => edit("Optional", { blocking: true }, answer)],
  ["movedToPre", (answer) => edit("After", { phase: "pre" }, answer)],
  ["backToPrep", (answer) => app.act(id, "backToPrep", answer).then(() => app.advance(id))],
])("a Go is outdated, after a question, by: %s", async (kind, change) => {
  await app.tick(id, "Optional");
  await giveGo();
  await expect(change()).rejects.toThrow("outdateGo");
  const record = await change(SURE);
  expect(outdatedCauses(record)).toMatchObject([{ kind }]);
  expect(shownOutcome(record)).toBe("goOutdated");
  for (const { title } of unmetBlockers(record)) await app.tick(id, title);
  await expect(app.advance(id, SURE)).rejects.toThrow("outdatedGo");
});

test("a deploy that is refused names the open blocker before the Go that it outdated", async () => {
  await giveGo();
  await app.tick(id, "Blocker", SURE);
  await expect(app.advance(id, SURE)).rejects.toThrow("unmetBlocker");
});

test("other changes after a Go are listed, and need a confirmation to deploy", async () => {
  await giveGo();
  await app.act(id, "editDetails", { fields: { risk: "high", owner: "Ops" } });
  await app.tick(id, "Optional");
  await edit("Blocker", { title: "Renamed" });
  const record = await app.onItem(id, "deleteItems", "Required", SURE);
  expect(changesSinceGo(record).map(({ change }) => change)).toEqual([
    { field: "risk", from: "medium", to: "high" },
    { field: "title", label: "Renamed", from: "Blocker", to: "Renamed" },
    { field: "itemDeleted", from: null, to: "Required" },
  ]);
  await expect(app.advance(id)).rejects.toThrow("startDeploy");
});

test("a done blocker that is deleted after the Go is listed as a blocker, with the reason", async () => {
  await giveGo();
  expect(changesSinceGo(await app.onItem(id, "deleteItems", "Blocker", SURE))).toMatchObject([
    { change: { field: "blockerDeleted", from: null, to: "Blocker" }, reason: "Agreed" },
  ]);
});

test("removing a blocker needs a reason from the first time that decision is reached", async () => {
  await edit("Blocker", { blocking: false });
  await edit("Blocker", { blocking: true });
  await app.advance(id);
  await app.act(id, "backToPrep");
  await expect(edit("Blocker", { phase: "post" }, { confirmed: true })).rejects.toThrow("required");
  expect(removalsOf(await edit("Blocker", { phase: "post" }, SURE))).toMatchObject([
    { how: "unflagged", reason: null },
    { how: "movedToPost", reason: "Agreed", restored: false },
  ]);
});

test("No-Go in deploy returns to decision, and closing then reads as stopped", async () => {
  await app.bringTo(id, "deploy");
  expect((await app.decide(id, "nogo")).release.stage).toBe("decision");
  const closed = await app.act(id, "close", SURE);
  expect([closed.release.outcome, shownOutcome(closed)]).toEqual(["nogo", "stoppedDuringDeploy"]);
});

test("a release closed from preparation never claims to have reached decision", async () => {
  await app.decide(id, "nogo");
  const { release } = await app.act(id, "close", SURE);
  const progress = STAGES.map((stage) => stageProgress(release, stage));
  expect(progress).toEqual(["stopped", "unseen", "unseen", "unseen", "current"]);
});

describe("a deleted blocker that is typed in again", () => {
  const backup = (traits) => itemOf("Backup", { blocking: true, section: "Database", ...traits });
  const add = (traits) => app.act(id, "addItem", { fields: backup(traits) });
  const remove = () => app.onItem(id, "deleteItems", "Backup", SURE);

  test("is still its template's, so deleting it once more waives it", async () => {
    id = await app.create({}, [], { templates: [await app.addTemplate("T", "pre", [backup()])] });
    expect(waiversOf(await remove())).toHaveLength(1);
    expect(waiversOf(await add())).toHaveLength(0);
    expect(waiversOf(await remove())).toHaveLength(1);
  });

  test("ends its waiver only in its own section", async () => {
    id = await app.createAt("decision", {}, [backup()]);
    await remove();
    expect(waiversOf(await add({ section: "Files" }))).toHaveLength(1);
    expect(waiversOf(await add({ section: null }))).toHaveLength(1);
    expect(waiversOf(await add())).toHaveLength(0);
  });

  test("stands for the twin that was deleted last in its phase", async () => {
    id = await app.create({}, [backup(), backup(), backup({ phase: "post" })]);
    await remove();
    await app.advance(id);
    await remove();
    expect(waiversOf(await remove())).toMatchObject([{ phase: "post" }, { phase: "pre" }]);
    expect(waiversOf(await add())).toMatchObject([{ phase: "post" }]);
  });
});

describe("a breach stays a concern", () => {
  const at = (hour) => `2027-01-15T${hour}:00:00.000Z`;
  const ERRORS = { name: "errors", threshold: 1, direction: "below" };
  let now;
  const concerns = async () => concernsAt("close", await app.get(id), { now });
  beforeEach(async () => {
    now = at(10);
    app = createDriver(createMemoryStore(), { now: () => now });
    id = await app.createAt("monitoring");
  });

  test("when the clock passes a stored postdated reading with no write in between", async () => {
    await app.addMetric(id, ERRORS, 0.2, 40);
    const stored = JSON.parse(await app.exportText());
    stored.readings[0].recordedAt = at(22);
    await app.importText(JSON.stringify(stored));
    now = at(23);
    expect(await concerns()).toMatchObject([
      { kind: "breach", subject: "errors", reading: { value: 40 } },
    ]);
    expect(shownOutcome(await app.advance(id, SURE))).toBe("succeededWithIssues");
  });

  test("when the clock is set back to between it and a backdated reading", async () => {
    now = at(13);
    const metric = await app.addMetric(id, ERRORS, 40);
    const fields = { value: 0.2, recordedAt: at(11) };
    await app.act(id, "addReading", { metricId: metric.id, fields });
    now = at(12);
    expect(await concerns()).toMatchObject([
      { kind: "breach", subject: "errors", reading: { value: 40 } },
    ]);
  });
});

test("a rollback keeps the criteria as they read then, and allows no Go", async () => {
  await app.bringTo(id, "deploy");
  await app.act(id, "rollBack", { fields: { reason: "Errors" } });
  await app.act(id, "editDetails", { fields: { rollbackCriteria: "Never" } });
  await expect(app.decide(id, "go")).rejects.toThrow("rolledBack");
  expect((await app.decide(id, "nogo")).release).toMatchObject({
    stage: "deploy",
    outcome: "rolledBack",
    rollback: { reason: "Errors", criteria: "Errors above 1%" },
  });
});

test("a release rolled back after a No-Go in deploy can only be closed", async () => {
  await app.bringTo(id, "deploy");
  await app.decide(id, "nogo");
  await app.act(id, "rollBack", { fields: { reason: "Errors" } });
  await expect(app.act(id, "backToPrep", SURE)).rejects.toThrow("wrongStage");
  const { release } = await app.advance(id, { confirmed: true });
  expect(release).toMatchObject({ stage: "complete", outcome: "rolledBack" });
});

test("a selection with an item that has gone is refused whole", async () => {
  const itemIds = (await app.get(id)).items.map((item) => item.id);
  await app.onItem(id, "deleteItems", "Optional", SURE);
  await expect(app.act(id, "deleteItems", { itemIds, ...SURE })).rejects.toThrow("gone");
});

test("a save that changes nothing logs nothing", async () => {
  const before = await app.exportText();
  await app.act(id, "editDetails", { fields: { title: " Spring release ", owner: "" } });
  await edit("Required", { description: "" });
  await app.onItem(id, "moveItem", "Blocker", { index: 0 });
  expect(await app.exportText()).toBe(before);
});

test("an imported Go beside an unmet blocker stays outdated after the blocker is ticked", async () => {
  await app.importText(specOnlyBackup());
  await app.tick("decision", "Blocker of decision");
  await expect(app.advance("decision", SURE)).rejects.toThrow("outdatedGo");
  await app.decide("decision", "go");
  expect((await app.advance("decision")).release.stage).toBe("deploy");
});

test("an imported Go without a snapshot names no version to differ from", async () => {
  await app.importText(specOnlyBackup());
  const record = await app.act("deploy", "editDetails", { fields: { version: "v2" } });
  expect(otherVersions(record)).toEqual([]);
});

describe("the dashboard", () => {
  const groups = async () => {
    const outlines = await app.releaseStore.list("active");
    const all = outlines.map((outline) => cardOf(outline, "2027-01-01T00:00:00.000Z"));
    return attentionOf(all).groups.map(({ group, cards }) => [
      group,
      ...cards.map(({ reasons }) => reasons.join("+")),
    ]);
  };

  test("shows a release once, in its most urgent group, with all its reasons", async () => {
    const at = async (stage, fields) => app.createAt(stage, fields);
    await at("decision");
    await at("decision", { scheduledAt: "2026-01-01T00:00:00Z" });
    await at("deploy");
    await at("monitoring");
    await at("complete");
    await app.addCheckpoint(await at("monitoring"), "Logs", 5, "failed");
    await app.act(await at("deploy"), "rollBack", { fields: SURE });
    expect(await groups()).toEqual([
      ["rolledBack", "rolledBack"],
      ["monitoring", "failedCheckpoint"],
      ["overdue", "overdue+awaitsDecision"],
      ["deploying", "deploying"],
      ["waiting", "awaitsDecision"],
    ]);
  });

  test("follows a metric's latest reading, and takes the threshold itself as no breach", async () => {
    await app.bringTo(id, "monitoring");
    const metric = await app.addMetric(id, { name: "margin", threshold: 0, direction: "above" });
    const read = (value, hour) =>
      app.act(id, "addReading", {
        metricId: metric.id,
        fields: { value, recordedAt: `2026-01-01T${hour}:00:00Z` },
      });
    await read(-1, 11);
    await read(5, 10);
    expect(await groups()).toEqual([["monitoring", "breach"]]);
    await read(0, 11);
    expect(await groups()).toEqual([]);
  });
});
