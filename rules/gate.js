// The Go/No-Go gate: what is still open, what was decided, and whether that still holds.
import { weakMapMemoize } from "@reduxjs/toolkit";
import { inListOrder, isOutstanding, mustBeDone } from "./checklist";
import { isLaterMinute } from "./monitoring";
import { itemName } from "./sections";

const stillToDo = weakMapMemoize((items) =>
  inListOrder(items).filter((item) => mustBeDone(item) && isOutstanding(item)),
);

export const openBlocking = ({ items }, phase) =>
  stillToDo(items).filter((item) => item.phase === phase && item.blocking);
export const openRequired = ({ items }, phase) =>
  stillToDo(items).filter((item) => item.phase === phase && !item.blocking);
export const unmetBlockers = (record) => openBlocking(record, "pre");

export const isGo = ({ verdict }) => verdict === "go";
export const latestDecision = ({ decisions }) => decisions.at(-1);
export const latestVerdict = (record) => latestDecision(record)?.verdict;
export const isRolledBack = ({ release }) => release.outcome === "rolledBack";

// An imported release has neither of these marks until its first change. Being complete proves
// nothing, since a release can be closed from preparation.
export const hasReachedDecision = ({ release, decisions }) =>
  release.reachedDecision || !["prep", "complete"].includes(release.stage) || decisions.some(isGo);
export const hasEnteredDeploy = ({ release }) =>
  release.enteredDeploy || ["deploy", "monitoring"].includes(release.stage);
export const hasDecidingBegun = (record) =>
  hasReachedDecision(record) || record.decisions.length > 0;

// The Go that concerns are about. Once a deploy has rested on it, a No-Go no longer sets it aside.
export const governingGo = (record) =>
  hasEnteredDeploy(record) || latestVerdict(record) === "go"
    ? record.decisions.findLast(isGo)
    : undefined;

// Empty while the governing Go holds, and when there is none.
export const outdatedCauses = (record) => {
  const { goOutdatedBy, stage } = record.release;
  if (!governingGo(record)) return [];
  if (goOutdatedBy.length > 0) return goOutdatedBy;
  // Only imported or migrated data has a Go that lost its ground with no cause on record.
  if (stage === "prep") return [{ kind: "backToPrep", subject: null }];
  return unmetBlockers(record).map((item) => ({
    kind: "unmet",
    subject: itemName(record.items, item),
  }));
};

export const isOutdated = (record) => outdatedCauses(record).length > 0;
export const hasStandingGo = (record) => latestVerdict(record) === "go" && !isOutdated(record);

// A complete release keeps the answer that it was closed with.
export const isDeployedBeforeGo = (record) => {
  const { stage, deployedAt, deployedBeforeGo } = record.release;
  if (stage === "complete") return deployedBeforeGo;
  const go = governingGo(record);
  return !!go && !!deployedAt && isLaterMinute(go.decidedAt, deployedAt);
};
