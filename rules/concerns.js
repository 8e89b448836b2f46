// The one list of what is irregular about a release. The steps, screens and Markdown all read it.
// A concern is { kind }, with a `subject`, a `change`, a `reading` or a `reason` where it has one.
import { groupedBy, pick } from "./collections";
import { CONCERN_KINDS, CONCERN_TABLE, REASON, REFUSES, WAIVER_KINDS } from "./concernTable";
import {
  isDeployedBeforeGo,
  isOutdated,
  isRolledBack,
  latestDecision,
  latestVerdict,
  openBlocking,
  openRequired,
} from "./gate";
import { breaches, checkpointState, lastBreach, latestReading } from "./monitoring";
import { waiversOf } from "./removals";
import { itemName } from "./sections";
import { changesSinceGo, otherVersions } from "./sinceGo";

const DAY_MS = 24 * 60 * 60 * 1000;

const when = (holds) => (holds ? [{}] : []);
const items = (find, phase) => (record) =>
  find(record, phase).map((item) => ({ subject: itemName(record.items, item) }));
const waivers = (phase) => (record) =>
  waiversOf(record)
    .filter((entry) => entry.phase === phase)
    .map(({ name, reason }) => ({ subject: name, reason }));
const checkpoints =
  (state) =>
  (record, { now }) =>
    record.checkpoints
      .filter((checkpoint) => checkpointState(checkpoint, record.release, now) === state)
      .map(({ label }) => ({ subject: label }));

const breachesOf = (record, { now, recoveredToo }) =>
  record.metrics.flatMap((metric) => {
    const found = recoveredToo ? lastBreach(record, metric) : latestReading(record, metric, now);
    if (!found || !breaches(metric, found)) return [];
    const limit = pick(metric, ["unit", "threshold", "direction"]);
    return { subject: metric.name, reading: { ...pick(found, ["value", "recordedAt"]), ...limit } };
  });

const isStale = (record, now) =>
  record.release.stage === "decision" &&
  latestVerdict(record) === "go" &&
  [latestDecision(record).decidedAt, record.release.scheduledAt].every(
    (time) => Date.parse(now) - Date.parse(time) > DAY_MS,
  );

// The open required pre-release items. One that is a waived blocker is named as that, and only once.
export const warnedOf = (record) => {
  const waived = new Set(waiversOf(record).map(({ itemId, unmet }) => unmet && itemId));
  return openRequired(record, "pre").filter(({ id }) => !waived.has(id));
};

const FINDERS = {
  unmetBlocker: items(openBlocking, "pre"),
  standingNoGo: (record) => when(latestVerdict(record) === "nogo"),
  outdatedGo: (record) => when(isOutdated(record)),
  breach: breachesOf,
  failedCheckpoint: checkpoints("failed"),
  otherVersion: otherVersions,
  deployedBeforeGo: (record) => when(isDeployedBeforeGo(record)),
  waivedBlocker: waivers("pre"),
  waivedPost: waivers("post"),
  openBlocking: items(openBlocking, "post"),
  changedSinceGo: (record) => changesSinceGo(record),
  staleGo: (record, { now }) => when(isStale(record, now)),
  openRequiredPost: items(openRequired, "post"),
  overdueCheckpoint: checkpoints("overdue"),
  pendingCheckpoint: checkpoints("pending"),
  openRequired: items(warnedOf),
  noRollbackCriteria: ({ release }) => when(!release.rollbackCriteria),
  noDecider: (record, { decider }) => when(decider === null),
};

// The work that follows a deploy is no concern of a release that does not ship.
const AFTER_SHIPPING = [
  "openBlocking",
  "openRequiredPost",
  "overdueCheckpoint",
  "pendingCheckpoint",
];

// `moment` is { now }, with what the step that asks adds: a decision's `decider`, a rollback's
// `recoveredToo`, or that the release is being closed `undeployed`.
export const concernsOf = (record, moment, kinds = CONCERN_KINDS) => {
  const ships = !isRolledBack(record) && !moment.undeployed;
  return kinds
    .filter((kind) => ships || !AFTER_SHIPPING.includes(kind))
    .flatMap((kind) => FINDERS[kind](record, moment).map((found) => ({ kind, ...found })))
    .filter(({ isWaiver }) => !isWaiver || !kinds.includes("waivedBlocker"));
};

const identityOf = ({ kind, subject, change }) =>
  JSON.stringify([kind, subject, change?.field, change?.label, change?.to]);

// Those of `concerns` that `named` does not have already.
export const beyond = (named, concerns) => {
  const known = new Set(named.map(identityOf));
  return concerns.filter((concern) => !known.has(identityOf(concern)));
};

export const kindsAt = (step) => CONCERN_KINDS.filter((kind) => CONCERN_TABLE[kind][step]);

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

export const withoutWaivers = (concerns) =>
  concerns.filter(({ kind }) => !WAIVER_KINDS.includes(kind));
