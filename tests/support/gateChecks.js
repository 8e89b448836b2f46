// Holds what the app did against the model. A `view` is { record, outline, decisions, events }.
import assert from "node:assert/strict";
import en from "../../locales/en";
import { cardOf } from "../../rules/cards";
import { concernsOf } from "../../rules/concerns";
import { outdatedCauses } from "../../rules/gate";
import { canRollBack, shownOutcome, stageProgress } from "../../rules/stages";
import { gateState } from "../../rules/status";
import { columnAt, concernsIn, mayRollBack, outcomeIn } from "./gateModel";

export const TRAITS = ["title", "description", "phase", "level", "section", "indent"];
const STATE = ["title", "phase", "level", "section", "blocking", "status", "doneAt", "note"];
const ITEM = ["id", "sourceTemplateId", ...new Set([...STATE, ...TRAITS])];
const REMOVAL = ["itemId", "title", "phase", "section", "status", "how", "reason", "at"];

// As text, which is many times faster than a deep comparison.
export const same = (actual, expected, what) => {
  if (actual === expected) return;
  const found = JSON.stringify(actual);
  const wanted = JSON.stringify(expected);
  if (found !== wanted) assert.fail(`${what}:\n  app   ${found}\n  model ${wanted}`);
};

// The same rows by `keys`, in any order. Returns where each expected row was found.
export const sameRows = (actual, expected, keys, what) => {
  const places = [];
  for (const row of expected) {
    const fits = (one, place) =>
      keys.every((key) => one[key] === row[key]) && !places.includes(place);
    places.push(actual.findIndex(fits));
  }
  if (actual.length === expected.length && !places.includes(-1)) return places;
  const shown = (rows) => JSON.stringify(rows, keys);
  return assert.fail(`${what}:\n  app   ${shown(actual)}\n  model ${shown(expected)}`);
};

// The app adds the section or parent in brackets to tell twins apart.
const titleIn = (name) => name.split(" (")[0];

const aboutOf = ({ subject, change }) => {
  if (!change) return titleIn(subject ?? "");
  const name = /Added|Deleted/.test(change.field) ? change.to : change.label;
  return name ? `${titleIn(name)} ${change.field}` : change.field;
};

const sameConcerns = (actual, expected, what) =>
  same(
    actual.map((concern) => `${concern.kind},${aboutOf(concern)}`).sort(),
    expected.map(({ kind, about }) => `${kind},${about}`).sort(),
    what,
  );

const countOf = (concerns, wanted) => concerns.filter(({ kind }) => kind === wanted).length;

export const checkQuestion = (model, expected, { code, detail }) => {
  same(!!detail.needsReason, !!expected.needsReason, "whether it asks for a reason");
  sameConcerns(detail.concerns ?? [], expected.concerns ?? [], "the concerns that it names");
  same(detail.outcome, expected.outcome, "the outcome that it announces");
  const undeployed = ["closedUndeployed", "stoppedDuringDeploy"].includes(expected.outcome);
  same(code === "closeUndeployed", undeployed, "whether it speaks of closing without deploying");
  same(detail.offersRollback, expected.offersRollback, "whether it offers a rollback");
  if (expected.removes && expected.needsReason) same(detail.count, expected.removes, "its count");
  if (!expected.outdates) return;
  same(
    detail.remedy !== "none",
    model.stage !== "monitoring" && !model.rolledBack,
    "a promised new Go",
  );
};

const checkDecision = (model, { record, decisions }, now) => {
  const { snapshot } = decisions.at(-1);
  sameRows(snapshot.items, model.items, ["id", ...STATE], "the snapshot's items");
  sameRows(snapshot.removedBlockers, model.removals, REMOVAL, "the snapshot's removals");
  const { version, counts, openRequiredCount } = record.decisions.at(-1);
  const concerns = concernsIn(model, now);
  for (const kind of ["unmetBlocker", "waivedBlocker", "waivedPost", "openRequired"]) {
    same(counts[kind] ?? 0, countOf(concerns, kind), `the decision's count of ${kind}`);
  }
  const required = model.items.filter(
    ({ phase, level, blocking, status }) =>
      phase === "pre" && level === "required" && !blocking && status !== "done",
  );
  same(openRequiredCount, required.length, "the decision's stored count");
  same(version, model.fields.version, "the decision's version");
};

export const checkHistory = (before, after, added) => {
  for (const list of ["decisions", "events"]) {
    same(after[list].length - before[list].length, added[list], `the number of new ${list}`);
    before[list].forEach((row, index) => {
      if (after[list][index] !== row) same(after[list][index], row, `past ${list}`);
    });
  }
};

// What an accepted action leaves behind. The model has already taken it.
export const checkTrace = (model, { action, expected, reason, now }, view) => {
  const { detail, at } = view.events.at(-1);
  same([at, detail.reason], [now, reason ?? action.fields?.reason ?? null], "the event's reason");
  same(detail.outdatesGo, !!expected.outdates, "whether the event outdated the Go");
  sameConcerns(
    detail.issues,
    expected.kept?.() ?? expected.concerns ?? [],
    "the concerns on record",
  );
  if (expected.decides) checkDecision(model, view, now);
  if (expected.step === "close") {
    const { closing } = view.record.release;
    sameConcerns(closing.issues, expected.concerns, "the closing issues");
    same(closing.reason, reason, "the closing reason");
  }
  if (!expected.titles) return;

  const names = detail.titles.length > 0 ? detail.titles : [detail.subject];
  same(names.map(titleIn).sort(), [...expected.titles].sort(), "the items that the event names");
  const removals = detail.changes.filter(({ field }) => field === "blockerRemoved");
  same(
    detail.kind === "blockerRemoved" ? 1 : removals.length,
    expected.removesBlocking,
    "logged removals",
  );
  if (/^item(Marked|Moved)$/.test(detail.kind)) {
    same(detail.notable, expected.touchesBlocker, "whether it is a key event");
  }
  if (action.type === "editItems" && "note" in action.fields) {
    const logged = detail.changes.filter(({ field }) => field === "note").map(({ to }) => to);
    same(logged, [action.fields.note], "the logged note");
  }
};

export const LASTING = ["deployedBeforeGo", "waivedBlocker", "waivedPost"];
export const ALARMS = ["breach", "failedCheckpoint", "otherVersion", ...LASTING];
const WATCHED = ["unmetBlocker", "standingNoGo", "outdatedGo", "openBlocking"];
const AWAITED = ["awaitsDecision", "awaitsNewDecision", "awaitsDeploy"];
const among = (kinds, wanted) => kinds.filter((kind) => wanted.includes(kind)).sort();

const checkCard = (model, card, kinds) => {
  same(card.outcome, outcomeIn(model), "the card's outcome");
  const counted = ["unmetBlocker", !["prep", "decision"].includes(model.stage) && "openBlocking"];
  same(card.blockingCount, among(kinds, counted).length, "the card's open blocking items");
  if (model.closedAs) return;
  same([...card.alarms].sort(), among(kinds, ALARMS), "the card's alarms");
  if (model.stage === "monitoring") {
    same(among(card.reasons, WATCHED), among(kinds, WATCHED), "the Dashboard's reasons");
  }
  if (model.stage === "decision" && !model.rolledBack) {
    const awaited = AWAITED[Number(!!model.decision) + Number(outcomeIn(model) === "go")];
    same(among(card.reasons, AWAITED), [awaited], "what the card waits for");
  }
};

export const checkState = (model, { record, outline }, now) => {
  const { release } = record;
  const concerns = concernsIn(model, now);
  sameConcerns(concernsOf(record, { now }), concerns, "the concerns");
  sameRows(record.items, model.items, ITEM, "the items");
  sameRows(release.removedBlockers, model.removals, REMOVAL, "the removed blockers").forEach(
    (place, index) => (model.removals[index].place = place),
  );
  sameRows(record.readings, model.readings, ["id", "value", "recordedAt"], "the readings");
  same([release.stage, release.deployedAt], [model.stage, model.deployedAt], "the stage");
  same(canRollBack(record), mayRollBack(model), "whether a rollback is on offer");

  same(shownOutcome(record), outcomeIn(model), "the header's outcome");
  const kinds = concerns.map(({ kind }) => kind);
  checkCard(model, cardOf(outline, now), kinds);
  if (gateState(record, now) === "goStands") {
    const asked = columnAt("startDeploy", model, now).concerns;
    same([], [...among(kinds, ALARMS), ...asked], "beside a green Go");
  }
  assert.ok(
    outdatedCauses(record).every(({ kind }) => kind !== "unmet"),
    "the Go is outdated with no cause on record",
  );
  for (const stage of ["decision", "deploy", "monitoring"]) {
    if (!model.visited.has(stage)) same(stageProgress(release, stage), "unseen", stage);
  }
};

// The file gives the outcome at its top and, once closed, in the Timeline's closing event.
export const checkMarkdown = (model, text) => {
  const label = en.outcome[outcomeIn(model)];
  const expected = model.closedAs ? [label, label] : [label];
  same(text.match(/(?<=- Outcome: ).*/g), expected, "the outcome in Markdown and the Timeline");
};
