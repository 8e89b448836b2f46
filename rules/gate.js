// The Go/No-Go gate: what stops a Go, what it accepts, and whether it still holds.
import { changesBetween, pick } from "./changes";
import { isBlocker, isOutstanding, itemsOfPhase } from "./checklist";
import { releaseFields } from "./records";

const WATCHED_FIELDS = [
  "version",
  "serviceName",
  "scheduledAt",
  "risk",
  "impactScope",
  "rollbackCriteria",
  "rollbackPlan",
];
const SNAPSHOT_ITEM_FIELDS = ["title", "level", "blocking", "status"];

const isRequired = (item) => item.level === "required";
const matters = (item) => !!item && (item.blocking || isRequired(item));
const outstanding = ({ items }, phase) => itemsOfPhase(items.filter(isOutstanding), phase);

export const unmetBlockers = (record) => outstanding(record, "pre").filter(isBlocker);
export const neededBeforeClosing = (record) => outstanding(record, "post").filter(matters);
export const openRequired = (record) =>
  outstanding(record, "pre").filter((item) => isRequired(item) && !item.blocking);

export const warningsOf = (record) => [
  ...openRequired(record).map(({ id, title }) => ({ kind: "openRequired", id, subject: title })),
  ...(record.release.rollbackCriteria ? [] : [{ kind: "noRollbackCriteria" }]),
];

export const latestDecision = ({ decisions }) => decisions[decisions.length - 1];
export const latestVerdict = (record) => latestDecision(record)?.verdict;
export const isRolledBack = ({ release }) => release.outcome === "rolledBack";

// Empty while the latest Go holds, and when the latest decision is not a Go.
export const outdatedCauses = (record) => {
  const { goOutdatedBy, stage } = record.release;
  if (latestVerdict(record) !== "go") return [];
  if (goOutdatedBy.length > 0) return goOutdatedBy;
  // Only imported data has a Go that lost its ground with no cause on record.
  if (stage === "prep") return [{ kind: "backToPrep", subject: null }];
  return unmetBlockers(record).map(({ title }) => ({ kind: "unmet", subject: title }));
};

export const isOutdated = (record) => outdatedCauses(record).length > 0;
export const hasStandingGo = (record) => latestVerdict(record) === "go" && !isOutdated(record);

// Why a Go cannot be recorded now, or null if it can.
export const goObstacle = (record) => {
  const { stage } = record.release;
  if (stage === "complete") return "readOnly";
  if (isRolledBack(record)) return "rolledBack";
  if (stage === "monitoring") return "alreadyDeployed";
  if (unmetBlockers(record).length > 0) return "unmetBlockers";
  return stage === "prep" ? "notInDecision" : null;
};

// The one-line answer to "can we go?".
export const gateState = (record) => {
  const obstacle = goObstacle(record);
  if (["readOnly", "rolledBack", "unmetBlockers"].includes(obstacle)) return obstacle;
  if (latestVerdict(record) === "nogo") return "noGoStands";
  if (obstacle) return obstacle;
  if (hasStandingGo(record)) return "goStands";
  if (warningsOf(record).length > 0) return "readyWithWarnings";
  return record.items.some(isBlocker) ? "ready" : "readyWithoutBlockers";
};

export const snapshotOf = ({ release, items }) => ({
  release: pick(release, [...Object.keys(releaseFields), "stage"]),
  items: itemsOfPhase(items, "pre").map((item) => pick(item, ["id", ...SNAPSHOT_ITEM_FIELDS])),
  removedBlockers: release.removedBlockers,
});

// A snapshot read as a record, so that the gate's own rules can be asked about the past.
export const recordAsItStood = ({ release, items, removedBlockers }) => ({
  release: { ...release, removedBlockers },
  items: items.map((item, position) => ({ ...item, phase: "pre", position })),
});

// Every removal stays listed. One whose item is a blocker again is marked as restored.
export const removedBlockersOf = ({ release, items }) => {
  const blockerIds = new Set(items.filter(isBlocker).map((item) => item.id));
  return release.removedBlockers.map((entry) => ({
    ...entry,
    restored: blockerIds.has(entry.itemId),
  }));
};

const itemChanges = (then, now) => {
  if (!matters(then) && !matters(now)) return [];
  if (!then || !now) return [{ field: "item", from: then?.title ?? null, to: now?.title ?? null }];
  return changesBetween(then, now, [...SNAPSHOT_ITEM_FIELDS, "phase"]).map((change) => ({
    ...change,
    label: now.title,
  }));
};

export const changesSinceGo = (record) => {
  const { verdict, snapshot } = latestDecision(record) ?? {};
  if (verdict !== "go" || !snapshot) return [];
  const then = new Map(recordAsItStood(snapshot).items.map((item) => [item.id, item]));
  const now = new Map(record.items.map((item) => [item.id, item]));
  const ids = new Set([...then.keys(), ...itemsOfPhase(record.items, "pre").map(({ id }) => id)]);
  return [
    ...changesBetween(snapshot.release, record.release, WATCHED_FIELDS),
    ...[...ids].flatMap((id) => itemChanges(then.get(id), now.get(id))),
  ];
};
