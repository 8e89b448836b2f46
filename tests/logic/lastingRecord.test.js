// What happened stays on the record, whatever is true later.
import { outcomeTone } from "../../components/releases/outcomeTone";
import { createMemoryStore } from "../../data/memoryStore";
import { createI18n } from "../../locales";
import { cardOf } from "../../rules/cards";
import { concernsOf } from "../../rules/concerns";
import { offeredBlockers } from "../../rules/copies";
import { waiversOf } from "../../rules/removals";
import { decisionSummary, rollbackSummary } from "../../util/summaries";
import { createDriver, itemOf, SURE } from "../support/driver";
import "../support/timeZone";

const { t } = createI18n("en");
const ERRORS = { name: "errors", unit: "%", threshold: 1, direction: "below" };
const blocker = (title) => itemOf(title, { blocking: true });
const followUp = (title, traits) => itemOf(title, { phase: "post", ...traits });
const kindsOf = (concerns) => concerns.map(({ kind }) => kind);

let app, id, now;
beforeEach(() => {
  now = "2027-01-10T09:00:00.000Z";
  app = createDriver(createMemoryStore(), { now: () => now });
});
const start = async (stage, items, fields) =>
  (id = await app.createAt(stage, { version: "1.0", scheduledAt: now, ...fields }, items));
const edit = (fields) => app.act(id, "editDetails", { fields });
const editItems = (titles, fields, answer = SURE) =>
  app.onItem(id, "editItems", titles, { fields, ...answer });
const rollBack = (fields) => app.act(id, "rollBack", { fields: { reason: "Errors", ...fields } });
const close = () => app.act(id, "close", SURE);
const questionOf = (attempt) =>
  attempt.then(
    () => null,
    (question) => question,
  );
const card = async () => cardOf((await app.releaseStore.list("releases"))[0], now);
const head = async () => (await app.markdown(id)).split("\n## ")[0];
const summaryOf = async (place) =>
  decisionSummary(t, await app.get(id), (await app.decisions(id)).at(place), now);
const ending = async () => {
  const { outcome, alarms } = await card();
  return [outcome, outcomeTone(outcome, alarms.length), ...alarms];
};

describe("once a release has entered deploy", () => {
  test("a No-Go clears neither an outdated Go nor another version", async () => {
    await start("monitoring", [blocker("A")]);
    await app.tick(id, "A", SURE);
    await app.tick(id, "A");
    await edit({ version: "1.1" });
    await app.decide(id, "nogo");
    const { issues } = (await close()).release.closing;
    expect(kindsOf(issues)).toEqual(["standingNoGo", "outdatedGo", "otherVersion"]);
  });

  test("a No-Go keeps a breach and an open blocking item", async () => {
    await start("monitoring");
    await app.act(id, "addItem", { fields: followUp("Smoke test", { blocking: true }) });
    await app.addMetric(id, ERRORS, 3.4);
    await app.decide(id, "nogo");
    expect(await head()).not.toContain("No blocking items defined");
    await app.tick(id, "Smoke test");
    expect(await summaryOf(-1)).toMatch(
      /errors: 3.4 % · Must stay at or below 1 %.*\n.*closing: Smoke test/,
    );
  });

  test("a renewed Go does not carry the concerns of the Go that it replaces", async () => {
    await start("deploy");
    await edit({ version: "1.1", risk: "high" });
    await app.decide(id, "go");
    expect(await summaryOf(-1)).toMatch(/^Go: .*1\.1[^]*Reason: Checked$/);
    expect(await summaryOf(0)).toMatch(/^Go \(replaced by a later decision\): .*1\.0/);
  });

  test("the version that was deployed counts, although the field is typed back", async () => {
    await start("deploy");
    await edit({ version: "1.1" });
    await app.advance(id, SURE);
    await edit({ version: "1.0" });
    await close();
    expect(await ending()).toEqual(["succeededWithIssues", "orange"]);
    expect(await app.markdown(id)).toContain("Version deployed: 1.1");
  });

  test("a version that is filled in after the Go is only a change", async () => {
    await start("monitoring", [], { version: null });
    expect(kindsOf(concernsOf(await edit({ version: "1.0" }), { now }))).toEqual([
      "changedSinceGo",
    ]);
    await close();
    expect(await ending()).toEqual(["succeeded", "green"]);
  });

  test("a card counts the open items of both phases", async () => {
    await start("monitoring", [followUp("Announce")]);
    await app.act(id, "addItem", { fields: followUp("Smoke test", { blocking: true }) });
    expect(await card()).toMatchObject({
      blockingCount: 1,
      requiredCount: 1,
      reasons: ["openBlocking"],
    });
  });
});

describe("a Go's summary", () => {
  test("says what each time is, and what has changed since", async () => {
    await start("deploy");
    await edit({ risk: "high" });
    expect((await summaryOf(0)).split("\n")).toEqual([
      "Go: Spring release (checkout · 1.0)",
      "Decided by: No name given",
      "Decided at: Jan 10, 2027, 9:00 AM UTC+00:00",
      "Scheduled time: Jan 10, 2027, 9:00 AM UTC+00:00",
      "Reason: Checked",
      "Also true now:",
      "1 change since Go: Risk: Medium → High",
    ]);
  });

  test.each([
    ["outdated", () => app.tick(id, "A", SURE)],
    ["for another version", () => edit({ version: "1.1" })],
    ["replaced by a later decision", () => app.decide(id, "nogo")],
    ["rolled back", () => rollBack()],
  ])("starts with “%s” once it is", async (words, act) => {
    await start("deploy", [blocker("A")]);
    await act();
    expect(await summaryOf(0)).toContain(`Go (${words}): Spring release`);
  });
});

describe("a rollback", () => {
  test("keeps the breach that caused it, recovered or not, and its version", async () => {
    await start("monitoring");
    await app.addMetric(id, ERRORS, 3.4, 0.2);
    await rollBack({ decider: "Duty manager", rolledBackAt: "2027-01-10T08:30:00Z" });
    await edit({ version: "0.9" });
    const summary = rollbackSummary(t, await close(), now);
    expect(summary).toMatch(/^Rolled back: Spring release \(checkout · 1.0\)/);
    for (const text of [summary, await head()]) {
      expect(text).toContain("errors: 3.4 % · Must stay at or below 1 %");
      expect(text).toMatch(/Decided by: Duty manager\n.*Rolled back at: Jan 10, 2027, 8:30 AM/);
    }
    expect(await app.markdown(id)).toMatch(/errors: 0.2 %.*\n {2}- Earlier breach: 3.4 %/);
    const keyEvents = await app.releaseStore.list("events", { releaseId: id, keySubjects: [] });
    expect(keyEvents.filter(({ detail }) => detail.kind === "readingAdded")).toMatchObject([
      { summary: "Reading added: errors (breach)" },
    ]);
  });

  test("cannot be dated in the future", async () => {
    await start("deploy");
    await expect(rollBack({ rolledBackAt: "2027-01-10T09:05:00Z" })).rejects.toMatchObject({
      errors: { rolledBackAt: { code: "inFuture" } },
    });
  });
});

test.each([
  ["rolled back", "monitoring", () => rollBack()],
  ["closed without deploying", "prep", () => {}],
])("the work after a deploy is no concern of a release that is %s", async (name, stage, act) => {
  await start(stage, [followUp("Announce")]);
  await app.addCheckpoint(id, "Logs", 5);
  await act();
  expect((await close()).release.closing.issues).toEqual([]);
});

describe("a waiver", () => {
  test("is any way round an open follow-up after a Go, and leaves Succeeded grey", async () => {
    await start(
      "monitoring",
      ["A", "B", "C"].map((title) => followUp(title)),
    );
    await app.act(id, "addItem", { fields: followUp("D", { blocking: true }) });
    for (const remove of [
      (answer) => app.onItem(id, "deleteItems", "A", answer),
      (answer) => editItems("B", { level: "optional" }, answer),
      (answer) => editItems("C", { phase: "pre" }, answer),
      (answer) => app.onItem(id, "deleteItems", "D", answer),
    ]) {
      expect((await questionOf(remove({}))).detail.needsReason).toBe(true);
      await remove(SURE);
    }
    expect(offeredBlockers(await close(), [])).toMatchObject([{ title: "D" }]);
    expect(await ending()).toEqual(["succeeded", "grey", ...Array(4).fill("waivedPost")]);
  });

  test.each([
    ["done", () => app.tick(id, "A")],
    ["required again", () => editItems("A", { level: "required" })],
    [
      "done and then deleted",
      () => app.tick(id, "A").then(() => app.onItem(id, "deleteItems", "A", SURE)),
    ],
  ])("of a follow-up ends once that is %s", async (name, act) => {
    await start("monitoring", [followUp("A")]);
    expect(waiversOf(await editItems("A", { level: "optional" }))).toHaveLength(1);
    expect(waiversOf(await act())).toEqual([]);
  });

  test("arises when an unflagged blocker is reopened, but not in an earlier decision", async () => {
    await start("decision", [blocker("A")]);
    await app.tick(id, "A");
    await editItems("A", { blocking: false });
    await app.decide(id, "nogo");
    expect(waiversOf(await app.tick(id, "A"))).toHaveLength(1);
    await app.importText(await app.exportText());
    expect((await app.get(id)).decisions[0].counts.waivedBlocker).toBeUndefined();
  });

  test("is named once where Start deploy asks", async () => {
    await start("decision", [followUp("A")]);
    await app.decide(id, "go");
    await editItems("A", { level: "optional" });
    expect(kindsOf((await questionOf(app.advance(id))).detail.concerns)).toEqual(["waivedPost"]);
  });

  test("whose action also outdates the Go says both in its one question", async () => {
    await start("decision", [followUp("A"), followUp("B", { blocking: true })]);
    await app.decide(id, "go");
    expect((await questionOf(editItems(["A", "B"], { phase: "pre" }, {}))).detail).toMatchObject({
      names: ["A"],
      causes: [{ subject: "B" }],
    });
  });
});

test("a deploy time before the Go is said, with no false start, and leaves Succeeded grey", async () => {
  await start("monitoring");
  await app.act(id, "correctDeployTime", { fields: { deployedAt: "2027-01-09T22:00Z" }, ...SURE });
  await close();
  expect(await ending()).toEqual(["succeeded", "grey", "deployedBeforeGo"]);
  expect(await head()).toContain("Deployed before the Go was recorded");
  expect(await app.markdown(id)).not.toContain("Deploy started");
});

test("a release that was closed before these facts were kept stays green", async () => {
  await start("monitoring", [blocker("A")]);
  await app.act(id, "addItem", { fields: followUp("B", { blocking: true }) });
  await editItems(["A", "B"], { blocking: false, level: "optional" });
  await app.tick(id, "A");
  await app.act(id, "correctDeployTime", { fields: { deployedAt: "2027-01-09T22:00Z" }, ...SURE });
  await close();
  await app.importText((await app.exportText()).replace(/,"(unmet|deployedBeforeGo)":\w+/g, ""));
  await edit({ notes: "Added later" });
  expect(await ending()).toEqual(["succeeded", "green"]);
});

test.each([
  ["2027-01-21T09:00:00.000Z", "2027-01-10T09:00Z", ["staleGo"]],
  ["2027-01-11T09:00:00.000Z", "2027-01-10T09:00Z", []],
  ["2027-01-21T09:00:00.000Z", "2027-01-21T08:00Z", []],
])("Start deploy at %s, scheduled for %s, asks about %j", async (time, scheduledAt, kinds) => {
  await start("decision", [], { scheduledAt });
  await app.decide(id, "go");
  now = time;
  expect(kindsOf((await questionOf(app.advance(id)))?.detail.concerns ?? [])).toEqual(kinds);
});

test("overdue and pending checkpoints have the same counts on the card, in the file and at closing", async () => {
  await start("monitoring");
  await app.addCheckpoint(id, "Logs", 5);
  await app.addCheckpoint(id, "Orders", 600);
  now = "2027-01-10T10:00:00.000Z";
  const kinds = ["overdueCheckpoint", "pendingCheckpoint"];
  expect((await card()).reasons).toEqual(kinds);
  expect(await app.markdown(id)).toContain(
    "- 1 checkpoint overdue\n  - Logs\n- 1 checkpoint pending",
  );
  expect(kindsOf((await close()).release.closing.issues)).toEqual(kinds);
});

test("a No-Go's event names the open blockers", async () => {
  await start("decision", [blocker("A"), blocker("B")]);
  await app.decide(id, "nogo");
  expect((await app.events(id)).at(-1).detail.issues).toMatchObject([
    { subject: "A" },
    { subject: "B" },
  ]);
});

test.each(["\u200B", "\u2060 \u200D", "\u3164"])(
  "the unseen reason %j is refused, but opens where it is stored",
  async (reason) => {
    await start("deploy");
    await expect(app.decide(id, "nogo", reason)).rejects.toMatchObject({
      errors: { reason: { code: "required" } },
    });
    await app.importText((await app.exportText()).replaceAll("Checked", reason));
    expect((await app.get(id)).decisions).toMatchObject([{ reason }]);
  },
);

test("an unseen title, or label of an own field, is refused too", async () => {
  await expect(
    app.create({ title: "\u200B", customFields: [{ label: "\u200B" }] }),
  ).rejects.toMatchObject({
    errors: { title: { code: "required" }, "customFields.0.label": { code: "required" } },
  });
});
