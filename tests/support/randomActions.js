// Random steps that cover every user action. A step names its target by a number, so that it
// makes sense in whatever state the earlier steps left.
import * as fc from "fast-check";
import { CHECKPOINT_STATUSES, DIRECTIONS, LEVELS, RISKS } from "../../rules/values";

const any = (values) => fc.constantFrom(...values);
const often = any([true, true, true, true, false]);
const words = any([
  "Backup",
  "本番 ✅",
  'a"b\\c',
  "- [x] <b>",
  "two\nlines",
  "'; DROP TABLE releases",
]);
const reason = fc.oneof(
  { weight: 6, arbitrary: words },
  { weight: 1, arbitrary: any(["", "\u3000"]) },
);
const time = fc
  .date({ min: new Date("2026-01-01"), max: new Date("2026-12-31"), noInvalidDate: true })
  .map((date) => date.toISOString());
const some = (fields) => fc.record(fields, { requiredKeys: [] });

const traits = {
  title: words,
  phase: any(["pre", "pre", "post"]),
  level: any(LEVELS),
  blocking: fc.boolean(),
};
const item = fc.record({ ...traits, description: fc.option(words) });
const details = some({
  version: fc.option(words),
  risk: any(RISKS),
  scheduledAt: time,
  rollbackCriteria: fc.option(words),
  approver: words,
  expectedDurationMin: fc.nat(600),
  links: fc.string({ unit: "binary", maxLength: 12 }),
  customFields: fc.array(fc.record({ label: words, value: fc.option(words) }), { maxLength: 3 }),
});

const step = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    target: fc.nat(20),
    confirmed: often,
    reason,
    ...fields,
  }),
});
const decision = (verdict) => ({
  verdict: fc.constant(verdict),
  fields: fc.record({ reason, decider: fc.option(words) }),
});

const anyStep = fc.oneof(
  step(9, "advance"),
  step(8, "decide", decision("go")),
  step(2, "decide", decision("nogo")),
  step(6, "cycleItem"),
  step(4, "tickBlocker"),
  step(2, "addItem", { fields: item }),
  step(1, "pasteItems", { items: fc.array(item, { minLength: 1, maxLength: 3 }) }),
  step(4, "editItems", { fields: some(traits) }),
  step(2, "deleteItems"),
  step(1, "moveItem", { index: fc.nat(4) }),
  step(2, "editDetails", { fields: details }),
  step(1, "editDetails", { fields: fc.record({ notes: words }) }),
  step(1, "correctDeployTime", { fields: fc.record({ deployedAt: time }) }),
  step(1, "backToPrep"),
  step(1, "close"),
  step(2, "rollBack", { fields: fc.record({ reason }) }),
  step(2, "saveCheckpoint", {
    edit: fc.boolean(),
    fields: fc.record({
      label: words,
      dueOffsetMin: fc.nat(10_080),
      status: any(CHECKPOINT_STATUSES),
    }),
  }),
  step(1, "deleteCheckpoint"),
  step(2, "saveMetric", {
    edit: fc.boolean(),
    fields: fc.record({
      name: words,
      threshold: fc.integer({ min: -2, max: 2 }),
      direction: any(DIRECTIONS),
    }),
  }),
  step(1, "deleteMetric"),
  step(2, "addReading", {
    fields: fc.record({
      value: fc.double({ noNaN: true, noDefaultInfinity: true }),
      recordedAt: time,
    }),
  }),
  step(1, "deleteReading"),
  step(1, "reimport"),
  step(1, "duplicate"),
);

export const story = fc.record({
  items: fc.array(item, { maxLength: 4 }),
  steps: fc.array(anyStep, { minLength: 10, maxLength: 45, size: "max" }),
});

// Resolves a step's target against the record. Returns null when there is nothing to aim at.
export const actionOf = ({ target, edit, ...action }, record) => {
  const aim = (key, rows, rest) =>
    rows.length > 0 ? { ...action, [key]: rows[target % rows.length].id, ...rest } : null;
  const { type } = action;
  if (type === "advance") return { ...action, from: record.release.stage };
  if (type === "tickBlocker") {
    const open = record.items.filter(({ blocking, status }) => blocking && status === "open");
    return aim("itemId", open, { type: "cycleItem" });
  }
  if (/^(cycle|edit|delete|move)Item$/.test(type)) return aim("itemId", record.items);
  if (type === "addReading") return aim("metricId", record.metrics);
  const list = { Checkpoint: "checkpoints", Metric: "metrics", Reading: "readings" }[
    /[A-Z]\w+$/.exec(type)
  ];
  return list && (edit || type.startsWith("delete")) ? aim("id", record[list]) : action;
};
