import { isOutstanding } from "./checklist";
import { isOutdated, isRolledBack, latestVerdict, unmetBlockers } from "./gate";
import { breachedMetrics, checkpointsWith } from "./monitoring";
import { STAGES } from "./values";

export const isComplete = ({ release }) => release.stage === "complete";
export const isBeforeDeploy = ({ release }) => ["prep", "decision"].includes(release.stage);
export const stageAfter = (stage) => STAGES[STAGES.indexOf(stage) + 1];

// Why the release cannot move to its next stage, or null if it can.
export const advanceObstacle = (record) => {
  if (isComplete(record)) return "readOnly";
  if (record.release.stage !== "decision") return null;
  if (isOutdated(record)) return "outdatedGo";
  if (unmetBlockers(record).length > 0) return "unmetBlockers";
  if (latestVerdict(record) === "nogo") return "standingNoGo";
  return latestVerdict(record) === "go" ? null : "needsGo";
};

export const canRollBack = (record) =>
  ["deploy", "monitoring"].includes(record.release.stage) && !isRolledBack(record);

export const canCloseUndeployed = (record) =>
  isBeforeDeploy(record) && latestVerdict(record) === "nogo";

export const canCloseRolledBack = (record) => isRolledBack(record) && !isComplete(record);

export const closingIssues = (record) => {
  const issues = (kind, subjects) => subjects.map((subject) => ({ kind, subject }));
  const labels = (status) => checkpointsWith(record, status).map(({ label }) => label);
  const openBlocking = record.items.filter((item) => item.blocking && isOutstanding(item));
  return [
    ...issues("standingNoGo", latestVerdict(record) === "nogo" ? [null] : []),
    ...issues("outdatedGo", isOutdated(record) ? [null] : []),
    ...issues(
      "openBlocking",
      openBlocking.map(({ title }) => title),
    ),
    ...issues("failedCheckpoint", labels("failed")),
    ...issues("pendingCheckpoint", labels("pending")),
    ...issues(
      "breach",
      breachedMetrics(record).map(({ name }) => name),
    ),
  ];
};

// The outcome as it is shown, which says more than the stored one.
export const shownOutcome = (record) => {
  const { outcome, closing, enteredDeploy } = record.release;
  if (outcome === "go" && isOutdated(record)) return "goOutdated";
  if (outcome === "succeeded" && (closing?.issues.length > 0 || isOutdated(record))) {
    return "succeededWithIssues";
  }
  if (outcome === "nogo" && isComplete(record)) {
    return enteredDeploy ? "stoppedDuringDeploy" : "closedUndeployed";
  }
  return outcome;
};

// A release that was closed early never saw some of the stages before complete.
export const hasPassed = (release, stage) => {
  if (STAGES.indexOf(stage) >= STAGES.indexOf(release.stage)) return false;
  if (release.stage !== "complete" || release.deployedAt || stage === "prep") return true;
  return { decision: release.reachedDecision, deploy: release.enteredDeploy }[stage] ?? false;
};
