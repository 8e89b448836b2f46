// The shape of every stored row. Forms, writes and import all use these.
import * as v from "valibot";
import {
  anyText,
  flag,
  group,
  id,
  listOf,
  number,
  oneOf,
  optionalText,
  orFalse,
  orNull,
  requiredText,
  text,
  time,
  wholeNumber,
} from "./fields";
import {
  CHECKPOINT_STATUSES,
  CLOSING_ISSUES,
  DIRECTIONS,
  EVENT_TYPE_OF_KIND,
  EVENT_TYPES,
  ITEM_STATUSES,
  LEVELS,
  LIMITS,
  OUTCOMES,
  OUTDATED_CAUSES,
  PHASES,
  REMOVALS,
  RISKS,
  STAGES,
  VERDICTS,
} from "./values";

const name = requiredText(LIMITS.name);
const optionalName = optionalText(LIMITS.name);
const note = optionalText(LIMITS.note);
const longText = optionalText(LIMITS.longText);
const reason = requiredText(LIMITS.longText);
const count = wholeNumber(0, Number.MAX_SAFE_INTEGER);
const position = wholeNumber(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);

export const releaseFields = {
  title: requiredText(LIMITS.title),
  serviceName: requiredText(LIMITS.serviceName),
  scheduledAt: time,
  risk: oneOf(RISKS),
  version: optionalName,
  owner: note,
  approver: optionalName,
  onCall: optionalName,
  expectedDurationMin: orNull(wholeNumber(0, LIMITS.durationMin)),
  changeSummary: longText,
  impactScope: note,
  rollbackCriteria: longText,
  rollbackPlan: longText,
  links: longText,
  notes: note,
  customFields: listOf(group({ label: name, value: note })),
};

export const itemFields = {
  title: name,
  description: longText,
  level: oneOf(LEVELS),
  blocking: flag,
  section: optionalName,
  indent: v.nullish(wholeNumber(0, LIMITS.indent), 0),
};

export const templateFields = { name, phase: oneOf(PHASES) };
export const decisionFields = { reason, decider: note };

export const checkpointFields = {
  label: name,
  dueOffsetMin: wholeNumber(0, LIMITS.dueOffsetMin),
  status: oneOf(CHECKPOINT_STATUSES),
  note: longText,
};

export const metricFields = {
  name,
  unit: optionalName,
  threshold: orNull(number),
  direction: orNull(oneOf(DIRECTIONS)),
};

export const readingFields = { value: number, recordedAt: time, note: longText };

const removedBlocker = group({
  itemId: id,
  title: name,
  description: longText,
  level: oneOf(LEVELS),
  status: oneOf(ITEM_STATUSES),
  how: oneOf(REMOVALS),
  reason: longText,
  at: time,
});

const closingIssues = listOf(group({ kind: oneOf(CLOSING_ISSUES), subject: optionalName }));

const snapshot = group({
  release: group({ ...releaseFields, stage: oneOf(STAGES) }),
  items: listOf(
    group({ id, title: name, level: oneOf(LEVELS), blocking: flag, status: oneOf(ITEM_STATUSES) }),
  ),
  removedBlockers: listOf(removedBlocker),
});

const changedValue = orNull(v.union([anyText, number, flag], "unknownValue"));

const eventDetail = group({
  kind: oneOf(Object.keys(EVENT_TYPE_OF_KIND)),
  subject: optionalName,
  changes: listOf(
    group({ field: name, label: optionalName, from: changedValue, to: changedValue }),
  ),
  titles: listOf(name),
  issues: closingIssues,
  reason: longText,
  decisionId: orNull(id),
  outdatesGo: orFalse,
});

// In the order of a backup's arrays. `parent` names the key and the table that a row hangs from.
const ofRelease = { key: "releaseId", table: "releases" };
export const TABLES = {
  releases: {
    schema: group({
      id,
      ...releaseFields,
      stage: oneOf(STAGES),
      outcome: oneOf(OUTCOMES),
      deployedAt: orNull(time),
      completedAt: orNull(time),
      createdAt: time,
      updatedAt: time,
      reachedDecision: orFalse,
      enteredDeploy: orFalse,
      goOutdatedBy: listOf(group({ kind: oneOf(OUTDATED_CAUSES), subject: optionalName })),
      removedBlockers: listOf(removedBlocker),
      rollback: orNull(group({ reason, criteria: longText, at: time })),
      closing: orNull(group({ reason: longText, issues: closingIssues })),
    }),
  },
  templates: { schema: group({ id, ...templateFields, createdAt: time, updatedAt: time }) },
  templateItems: {
    parent: { key: "templateId", table: "templates" },
    schema: group({ id, templateId: id, ...itemFields, position }),
  },
  releaseItems: {
    parent: ofRelease,
    schema: group({
      id,
      releaseId: id,
      phase: oneOf(PHASES),
      ...itemFields,
      status: oneOf(ITEM_STATUSES),
      position,
      sourceTemplateId: orNull(id),
      doneAt: orNull(time),
    }),
  },
  decisions: {
    parent: ofRelease,
    appendOnly: true,
    schema: group({
      id,
      releaseId: id,
      verdict: oneOf(VERDICTS),
      ...decisionFields,
      openRequiredCount: count,
      decidedAt: time,
      snapshot: orNull(snapshot),
    }),
  },
  checkpoints: {
    parent: ofRelease,
    schema: group({ id, releaseId: id, ...checkpointFields, updatedAt: time }),
  },
  metrics: { parent: ofRelease, schema: group({ id, releaseId: id, ...metricFields }) },
  readings: {
    parent: { key: "metricId", table: "metrics" },
    schema: group({ id, metricId: id, ...readingFields }),
  },
  events: {
    parent: ofRelease,
    appendOnly: true,
    schema: group({
      id,
      releaseId: id,
      type: oneOf(EVENT_TYPES),
      summary: text(LIMITS.longText),
      at: time,
      detail: orNull(eventDetail),
    }),
  },
};

export const TABLE_NAMES = Object.keys(TABLES);
