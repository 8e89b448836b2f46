// The one list of what is irregular about a release. The steps, screens and Markdown all read it.
// A concern is { kind }, with a `subject`, a `change` or a `reason` where it has one.
import { groupedBy } from "./collections";
import { CONCERN_KINDS, CONCERN_TABLE, REASON, REFUSES } from "./concernTable";
import { isOutdated, latestVerdict, openBlocking, openRequired } from "./gate";
import { breachedMetrics, checkpointsWith } from "./monitoring";
import { waivedBlockers } from "./removals";
import { itemName } from "./sections";
import { changesSinceGo, versionSinceGo } from "./sinceGo";

const when = (holds) => (holds ? [{}] : []);
const items = (find, phase) => (record) =>
  find(record, phase).map((item) => ({ subject: itemName(record.items, item) }));
const checkpoints = (status) => (record) =>
  checkpointsWith(record, status).map(({ label }) => ({ subject: label }));

const FINDERS = {
  unmetBlocker: items(openBlocking, "pre"),
  standingNoGo: (record) => when(latestVerdict(record) === "nogo"),
  outdatedGo: (record) => when(isOutdated(record)),
  breach: (record, { now }) => breachedMetrics(record, now).map(({ name }) => ({ subject: name })),
  failedCheckpoint: checkpoints("failed"),
  otherVersion: versionSinceGo,
  waivedBlocker: (record) =>
    waivedBlockers(record).map(({ name, reason }) => ({ subject: name, reason })),
  openBlocking: items(openBlocking, "post"),
  changedSinceGo: changesSinceGo,
  openRequiredPost: items(openRequired, "post"),
  pendingCheckpoint: checkpoints("pending"),
  openRequired: items(openRequired, "pre"),
  noRollbackCriteria: ({ release }) => when(!release.rollbackCriteria),
  noDecider: (record, { decider }) => when(decider === null),
};

// `moment` is { now }, with the `decider` when a decision is being judged.
export const concernsOf = (record, moment, kinds = CONCERN_KINDS) =>
  kinds.flatMap((kind) => FINDERS[kind](record, moment).map((found) => ({ kind, ...found })));

const kindsAt = (step) => CONCERN_KINDS.filter((kind) => CONCERN_TABLE[kind][step]);

export const concernsAt = (step, record, moment) => concernsOf(record, moment, kindsAt(step));

// The gravest kind that refuses the step, or null.
export const refusalAt = (step, record) =>
  kindsAt(step).find(
    (kind) => CONCERN_TABLE[kind][step] === REFUSES && FINDERS[kind](record).length > 0,
  ) ?? null;

export const needsReasonAt = (step, concerns) =>
  concerns.some(({ kind }) => CONCERN_TABLE[kind][step] === REASON);

export const groupedByKind = (concerns) => {
  const groups = groupedBy(concerns, ({ kind }) => kind);
  return CONCERN_KINDS.filter((kind) => groups.has(kind)).map((kind) => ({
    kind,
    concerns: groups.get(kind),
  }));
};
