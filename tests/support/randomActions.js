// Random steps that cover every user action. A step names its target by a number and its times
// by minutes from now, so that it makes sense in whatever state the earlier steps left.
import * as fc from "fast-check";
import {
  CHECKPOINT_STATUSES,
  DIRECTIONS,
  LEVELS,
  RISKS,
  STAGES,
  VERDICTS,
} from "../../rules/values";
import { goStands, isBlocker } from "./gateModel";

export const FIRST_FIELDS = {
  title: "Spring release",
  serviceName: "checkout",
  scheduledAt: "2027-01-15T12:00:00.000Z",
  risk: "medium",
  rollbackCriteria: "Errors above 1%",
  version: "v1",
  changeSummary: "Retries",
  notes: "Ask first",
  impactScope: null,
  rollbackPlan: null,
  approver: null,
  expectedDurationMin: null,
  links: null,
  customFields: [],
};

const any = (values) => fc.constantFrom(...values);
const WORDS = ["Backup", "本番 ✅", 'a"b\\c', "- [x] <b>", "two\nlines", "'; DROP TABLE releases"];
const words = any(WORDS);
const wordsOrNone = any([...WORDS, null]);
const reason = any([...WORDS, ...WORDS, "", "\u3000"]);
const some = (fields) => fc.record(fields, { requiredKeys: [] });
const oneOf = (fields) =>
  fc.oneof(...Object.entries(fields).map(([key, value]) => fc.record({ [key]: value })));

const ofSelection = {
  phase: any(["pre", "pre", "post"]),
  level: any(LEVELS),
  blocking: fc.boolean(),
  section: any([null, null, "Database", "Web"]),
};
// The model keeps no order, so nesting has a property of its own.
const traits = { ...ofSelection, title: words, description: wordsOrNone, indent: fc.constant(0) };
const item = fc.record(traits);
const details = {
  serviceName: words,
  scheduledAt: any(["2026-06-01T00:00:00.000Z", "2027-01-16T00:00:00.000Z"]),
  risk: any(RISKS),
  impactScope: wordsOrNone,
  changeSummary: wordsOrNone,
  rollbackCriteria: any(["Errors above 5%", null]),
  rollbackPlan: wordsOrNone,
  approver: words,
  expectedDurationMin: fc.nat(600),
  links: fc.string({ unit: "grapheme", maxLength: 6 }).map((text) => `<${text}>`),
  customFields: fc.array(fc.record({ label: words, value: wordsOrNone }), { maxLength: 3 }),
  notes: wordsOrNone,
};
const metric = fc.record({
  name: words,
  unit: any(["%", null]),
  threshold: any([-1, 0, 1]),
  direction: any(DIRECTIONS),
});
const value = any([-1e21, -2.5, -1, 0, 5e-7, 1, 2.5, 40]);

const step = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    target: fc.nat(255),
    confirmed: any([true, true, true, true, true, true, true, false]),
    reason,
    ...fields,
  }),
});
const decision = (verdict) => ({
  verdict: fc.constant(verdict),
  fields: fc.record({ reason, decider: wordsOrNone }),
});
const inBulk = { bulk: fc.constant(true) };
const rollBack = step(2, "rollBack", { fields: fc.record({ reason }) });
const editVersion = step(2, "editDetails", {
  fields: fc.record({ version: any(["v1", "v2", null]) }),
});
// Steps that chance alone would too seldom put in a row.
const inARow = (weight, ...steps) => ({
  weight,
  arbitrary: fc.tuple(...steps.map(({ arbitrary }) => arbitrary)),
});

const anyStep = fc.oneof(
  step(20, "onward"),
  step(5, "advance"),
  step(1, "advance", { from: any(STAGES) }),
  step(4, "decide", decision("go")),
  step(2, "decide", decision("nogo")),
  inARow(2, step(1, "onward"), step(1, "decide", decision("nogo")), rollBack),
  inARow(1, step(1, "decide", decision("nogo")), step(1, "close")),
  inARow(
    1,
    step(1, "decide", decision("go")),
    step(1, "moveClock", { minutes: any([1440, 4000]) }),
  ),
  step(2, "backToPrep"),
  step(1, "close"),
  rollBack,
  inARow(1, rollBack, step(1, "decide", { ...decision("go"), verdict: any(VERDICTS) })),
  step(6, "cycleItem"),
  step(1, "markNotApplicable"),
  step(1, "moveItem", { index: fc.nat(4) }),
  step(2, "addItem", { fields: item }),
  step(4, "typeAgain", {
    bulk: any([false, false, true]),
    fields: any([{}, {}, {}, { blocking: false }, { section: null }]),
  }),
  step(1, "pasteItems", { items: fc.array(item, { minLength: 1, maxLength: 3 }) }),
  step(3, "editItems", { fields: some(traits) }),
  step(2, "editItems", { fields: fc.record({ note: wordsOrNone }) }),
  step(5, "editItems", { ...inBulk, fields: oneOf({ ...ofSelection, status: any(["done"]) }) }),
  step(2, "editItems", { ...inBulk, fields: any([{ blocking: true }, { phase: "pre" }]) }),
  step(3, "deleteItems"),
  step(2, "deleteItems", inBulk),
  step(2, "editDetails", { fields: fc.oneof(oneOf(details), oneOf(details), some(details)) }),
  editVersion,
  inARow(3, step(1, "onward"), editVersion, step(1, "onward")),
  step(2, "correctDeployTime", { minutes: any([-600, -1, 0, 0.25, 5]) }),
  step(2, "saveCheckpoint", {
    edit: fc.boolean(),
    fields: fc.record({
      label: words,
      dueOffsetMin: any([0, 5, 10_080]),
      status: any(CHECKPOINT_STATUSES),
      note: wordsOrNone,
    }),
  }),
  step(2, "deleteCheckpoint"),
  step(1, "saveMetric", { edit: fc.boolean(), fields: metric }),
  step(1, "deleteMetric"),
  step(8, "addReading", { metric, value, minutes: any([0, 0, 0, -0.5, -5, -900, 0.25, 720]) }),
  step(4, "storePostdated", { metric, value, minutes: any([2, 720]) }),
  inARow(
    1,
    step(1, "storePostdated", { metric, value, minutes: any([720]) }),
    step(1, "moveClock", { minutes: any([1440]) }),
  ),
  step(1, "deleteReading"),
  step(3, "moveClock", { minutes: any([-60, -3, 5, 1440]) }),
  step(1, "reimport"),
  step(1, "duplicate"),
);

export const story = fc.record({
  template: fc.array(item, { maxLength: 3 }),
  items: fc.array(item, { maxLength: 4 }),
  headStart: any(["prep", "prep", "decision", "deploy", "monitoring"]),
  steps: fc.noBias(fc.array(anyStep, { maxLength: 50, size: "max" })),
});

export const minutesFrom = (time, minutes) =>
  new Date(Date.parse(time) + Math.round(minutes * 60_000)).toISOString();

// The next thing that somebody who wants to ship would do, so that stories get far.
const onward = (model, target) => {
  if (model.closedAs) return { type: "duplicate", declines: target };
  const advance = { type: "advance", from: model.stage };
  if (model.stage !== "decision" || model.rolledBack || goStands(model)) return advance;
  const unmet = model.items.find((one) => isBlocker(one) && one.status !== "done");
  if (unmet) return { type: "cycleItem", itemId: unmet.id };
  return { type: "decide", verdict: "go", fields: { reason: "Checked", decider: "Lead" } };
};

const LIST_OF = { Checkpoint: "checkpoints", Metric: "metrics", Reading: "readings" };

// Resolves a step against the model. Returns null when there is nothing to aim at.
export const actionOf = ({ target, edit, bulk, ...action }, model, now) => {
  const { type } = action;
  const aim = (rows, at) =>
    rows.length > 0 ? { ...action, ...at(rows[target % rows.length]) } : null;
  const time = () => minutesFrom(now, action.minutes);
  switch (type) {
    case "onward":
      return { ...action, ...onward(model, target) };
    case "advance":
      return { from: model.stage, ...action };
    case "duplicate":
      return { ...action, declines: target };
    case "correctDeployTime":
      return { ...action, fields: { deployedAt: time() } };
    case "cycleItem":
    case "markNotApplicable":
    case "moveItem":
      return aim(model.items, ({ id }) => ({ itemId: id }));
    case "editItems":
    case "deleteItems":
      return aim(model.items, (first) => ({
        itemIds: model.items
          .filter((one, index) => one === first || (bulk && (target >> index) & 1))
          .map(({ id }) => id),
      }));
    case "typeAgain":
      return aim(model.removals, (removal) => {
        const typed = Object.fromEntries(Object.keys(traits).map((key) => [key, removal[key]]));
        const fields = { ...typed, blocking: true, ...action.fields };
        return bulk ? { type: "pasteItems", items: [fields, fields] } : { type: "addItem", fields };
      });
    case "addReading":
    case "storePostdated": {
      if (model.metrics.length === 0) return { type: "saveMetric", fields: action.metric };
      const fields = { value: action.value, recordedAt: type === "addReading" ? time() : now };
      return aim(model.metrics, ({ id }) => ({ metricId: id, fields, aheadAt: time() }));
    }
    default: {
      const list = LIST_OF[type.replace(/^(save|delete)/, "")];
      return list && (edit || type.startsWith("delete"))
        ? aim(model[list], ({ id }) => ({ id }))
        : action;
    }
  }
};
