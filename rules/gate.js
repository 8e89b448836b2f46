// The Go/No-Go gate: what is still open, what was decided, and whether that still holds.
import { weakMapMemoize } from "@reduxjs/toolkit";
import { inListOrder, isOutstanding, mustBeDone } from "./checklist";
import { itemName } from "./sections";

const stillToDo = weakMapMemoize((items) =>
  inListOrder(items).filter((item) => mustBeDone(item) && isOutstanding(item)),
);

export const openBlocking = ({ items }, phase) =>
  stillToDo(items).filter((item) => item.phase === phase && item.blocking);
export const openRequired = ({ items }, phase) =>
  stillToDo(items).filter((item) => item.phase === phase && !item.blocking);
export const unmetBlockers = (record) => openBlocking(record, "pre");

export const latestDecision = ({ decisions }) => decisions.at(-1);
export const latestVerdict = (record) => latestDecision(record)?.verdict;
export const isRolledBack = ({ release }) => release.outcome === "rolledBack";

export const hasDecidingBegun = ({ release, decisions }) =>
  release.reachedDecision || decisions.length > 0;

// Empty while the latest Go holds, and when the latest decision is not a Go.
export const outdatedCauses = (record) => {
  const { goOutdatedBy, stage } = record.release;
  if (latestVerdict(record) !== "go") return [];
  if (goOutdatedBy.length > 0) return goOutdatedBy;
  // Only imported data has a Go that lost its ground with no cause on record.
  if (stage === "prep") return [{ kind: "backToPrep", subject: null }];
  return unmetBlockers(record).map((item) => ({
    kind: "unmet",
    subject: itemName(record.items, item),
  }));
};

export const isOutdated = (record) => outdatedCauses(record).length > 0;
export const hasStandingGo = (record) => latestVerdict(record) === "go" && !isOutdated(record);
