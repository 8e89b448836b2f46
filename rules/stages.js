// What a release can do at its stage. Views and actions both ask here.
import { refusalAt } from "./concerns";
import { hasStandingGo, isOutdated, isRolledBack, latestVerdict } from "./gate";
import { STAGES } from "./values";

export const isComplete = ({ release }) => release.stage === "complete";
export const isBeforeDeploy = ({ release }) => ["prep", "decision"].includes(release.stage);
export const isMonitored = ({ release }) => release.stage === "monitoring";
export const isDeploying = (record) => record.release.stage === "deploy" && !isRolledBack(record);
export const hasEnded = (record) => isComplete(record) || isRolledBack(record);

// An imported release has neither of these marks until its first change. Being complete proves
// nothing, since a release can be closed from preparation.
export const hasReachedDecision = ({ release, decisions }) =>
  release.reachedDecision ||
  !["prep", "complete"].includes(release.stage) ||
  decisions.some(({ verdict }) => verdict === "go");
export const hasEnteredDeploy = ({ release }) =>
  release.enteredDeploy || ["deploy", "monitoring"].includes(release.stage);

export const phaseOfNewItems = (record) => (isBeforeDeploy(record) ? "pre" : "post");

export const canEverGoAgain = (record) => !hasEnded(record) && !isMonitored(record);

// Why a Go cannot be recorded now, or null if it can.
export const goObstacle = (record) => {
  if (isComplete(record)) return "readOnly";
  if (isRolledBack(record)) return "rolledBack";
  if (isMonitored(record)) return "alreadyDeployed";
  return refusalAt("go", record) ?? (record.release.stage === "prep" ? "notInDecision" : null);
};

const STEP_FROM = {
  prep: "startDeciding",
  decision: "startDeploy",
  deploy: "markDeployed",
  monitoring: "close",
};

// What Next stage does on a release that is not complete.
export const nextStep = (record) =>
  isRolledBack(record) ? "close" : STEP_FROM[record.release.stage];

export const deployObstacle = (record) =>
  refusalAt("startDeploy", record) ?? (latestVerdict(record) ? null : "needsGo");

export const isDeciding = (record) => nextStep(record) === "startDeploy";
export const isDecisionDue = (record) => isDeciding(record) && !hasStandingGo(record);

export const canRollBack = (record) => hasEnteredDeploy(record) && !hasEnded(record);

export const canCloseUndeployed = (record) =>
  isBeforeDeploy(record) && latestVerdict(record) === "nogo" && !isRolledBack(record);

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

// How far a release got with a stage: "passed", "current", "stopped" in it, or "unseen".
export const stageProgress = (release, stage) => {
  const place = STAGES.indexOf(stage);
  const current = STAGES.indexOf(release.stage);
  if (release.stage !== "complete") {
    if (place === current) return release.outcome === "rolledBack" ? "stopped" : "current";
    if (place < current) return "passed";
    return stage === "deploy" && release.enteredDeploy ? "stopped" : "unseen";
  }
  if (place === current) return "current";
  if (release.outcome === "succeeded") return "passed";
  const reached = [true, release.reachedDecision, release.enteredDeploy, !!release.deployedAt];
  const last = reached.lastIndexOf(true);
  if (place === last) return "stopped";
  return place < last ? "passed" : "unseen";
};
