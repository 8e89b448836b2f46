// The shape of every stored row. Forms, writes and import all use these.
import * as v from "valibot";
import { CONCERN_KINDS } from "./concernTable";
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
  DIRECTIONS,
  EVENT_TYPES,
  isKnownEventKind,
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
// An item's name away from its list can hold its section and its parent too.
const subject = note;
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

// What a template's item and a release's item share, and a copy takes along.
export const itemFields = {
  title: name,
  description: longText,
  level: oneOf(LEVELS),
  blocking: flag,
  section: optionalName,
  indent: v.nullish(wholeNumber(0, LIMITS.indent), 0),
};

export const releaseItemFields = { phase: oneOf(PHASES), ...itemFields, note };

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

const status = oneOf(ITEM_STATUSES);
const phaseOrPre = v.nullish(oneOf(PHASES), "pre");
const without = (key, { [key]: dropped, ...fields }) => fields;

export const removedItemFields = {
  phase: phaseOrPre,
  ...itemFields,
  blocking: v.nullish(flag, true),
  status,
  sourceTemplateId: orNull(id),
};

export const snapshotItemFields = {
  id,
  ...without("description", releaseItemFields),
  phase: phaseOrPre,
  status,
  doneAt: orNull(time),
};

const removedBlocker = group({
  itemId: id,
  name: subject,
  ...removedItemFields,
  how: oneOf(REMOVALS),
  reason: longText,
  at: time,
  unmet: orNull(flag),
});

const changedValue = orNull(v.union([anyText, number, flag], "unknownValue"));
const change = group({ field: name, label: subject, from: changedValue, to: changedValue });

// A breaching reading, with the limit as it was then.
const breach = group({ ...without("note", readingFields), ...without("name", metricFields) });

const keptConcerns = listOf(
  group({
    kind: oneOf(CONCERN_KINDS),
    subject,
    change: orNull(change),
    reason: longText,
    reading: orNull(breach),
  }),
);

const snapshot = group({
  release: group({ ...releaseFields, stage: oneOf(STAGES) }),
  items: listOf(group(snapshotItemFields)),
  removedBlockers: listOf(removedBlocker),
  bothPhases: orFalse,
  issues: keptConcerns,
});

const knownDetail = group({
  kind: anyText,
  subject,
  changes: listOf(change),
  titles: listOf(requiredText(LIMITS.note)),
  issues: keptConcerns,
  reason: longText,
  decisionId: orNull(id),
  outdatesGo: orFalse,
  notable: orFalse,
});

// A later version may know more kinds. Their detail is kept as it came, and never read.
const foreignDetail = v.unknown();
const eventDetail = v.lazy(({ kind }) =>
  typeof kind === "string" && !isKnownEventKind(kind) ? foreignDetail : knownDetail,
);

// In the order of a backup's arrays. `parent` names the key and the table that a row hangs from.
const ofRelease = { key: "releaseId", table: "releases" };
export const TABLES = {
  releases: {
    schema: group({
      id,
      ...releaseFields,
      stage: oneOf(STAGES),
      outcome: oneOf(OUTCOMES),
      deployStartedAt: orNull(time),
      deployedAt: orNull(time),
      deployedVersion: optionalName,
      deployedBeforeGo: orFalse,
      completedAt: orNull(time),
      createdAt: time,
      updatedAt: time,
      templateIds: listOf(id),
      reachedDecision: orFalse,
      enteredDeploy: orFalse,
      goOutdatedBy: listOf(group({ kind: oneOf(OUTDATED_CAUSES), subject })),
      removedBlockers: listOf(removedBlocker),
      rollback: orNull(
        group({
          reason,
          criteria: longText,
          at: time,
          decider: note,
          version: optionalName,
          issues: keptConcerns,
        }),
      ),
      closing: orNull(group({ reason: longText, issues: keptConcerns })),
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
      ...releaseItemFields,
      status,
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
    schema: group({ id, metricId: id, ...readingFields, postdated: orFalse }),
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
