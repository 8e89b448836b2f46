// What a release can do at its stage. Views and actions both ask here.
import { refusalAt } from "./concerns";
import {
  hasEnteredDeploy,
  hasStandingGo,
  isGo,
  isOutdated,
  isRolledBack,
  latestDecision,
  latestVerdict,
} from "./gate";
import { otherVersions } from "./sinceGo";
import { STAGES } from "./values";

export const isComplete = ({ release }) => release.stage === "complete";
export const isBeforeDeploy = ({ release }) => ["prep", "decision"].includes(release.stage);
export const isMonitored = ({ release }) => release.stage === "monitoring";
// From the start of the deploy until it is closed, a release's checklist is its runbook.
export const isUnderWay = ({ release }) => ["deploy", "monitoring"].includes(release.stage);
export const isDeploying = (record) => record.release.stage === "deploy" && !isRolledBack(record);
export const hasEnded = (record) => isComplete(record) || isRolledBack(record);

export const phaseOfNewItems = (record) => (isBeforeDeploy(record) ? "pre" : "post");

// What would clear an outdated Go.
export const remedyOf = (record) => {
  if (hasEnded(record) || isMonitored(record)) return "none";
  return hasEnteredDeploy(record) ? "newGo" : "newDecision";
};

// What to tell the user before `causes` outdate a standing Go. Null when they do not.
export const outdatingOf = (record, causes = []) =>
  causes.length > 0 && hasStandingGo(record) ? { causes, remedy: remedyOf(record) } : null;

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

export const canCloseUndeployed = (record) => isBeforeDeploy(record) && !isRolledBack(record);

const stateOfGo = (record) => {
  if (isOutdated(record)) return "goOutdated";
  return otherVersions(record).length > 0 ? "goForOtherVersion" : "go";
};

// A decision's verdict as it is shown. A Go that no longer stands says why.
export const shownVerdict = (record, decision) => {
  if (!isGo(decision)) return decision.verdict;
  const isLastGo = decision.id === record.decisions.findLast(isGo).id;
  if (isLastGo && isRolledBack(record)) return "goRolledBack";
  return decision.id === latestDecision(record).id ? stateOfGo(record) : "goReplaced";
};

// The outcome as it is shown, which says more than the stored one.
export const shownOutcome = (record) => {
  const { outcome, closing, enteredDeploy } = record.release;
  if (outcome === "go") return stateOfGo(record);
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
