import { changesBetween } from "../changes";
import { concernsAt, needsReasonAt } from "../concerns";
import { isRolledBack } from "../gate";
import { readInput, reasonInput, requireAnswer } from "../inputs";
import { Refusal } from "../refusals";
import {
  canCloseUndeployed,
  canRollBack,
  deployObstacle,
  isDeciding,
  nextStep,
  shownOutcome,
} from "../stages";

const CALL_FOR_A_ROLLBACK = ["standingNoGo", "breach"];

// `accepted` is { issues, reason }: the concerns that the step went past, and why.
const moved = ({ release }, patch, accepted) => ({
  release: patch,
  detail: { kind: "stageMoved", changes: changesBetween(release, patch, ["stage"]), ...accepted },
});

const startDeciding = (record) => moved(record, { stage: "decision" });

const startDeploy = (record, action, { now }) => {
  const obstacle = deployObstacle(record);
  if (obstacle) throw new Refusal(obstacle);
  const concerns = concernsAt("startDeploy", record, { now });
  if (concerns.length > 0) requireAnswer(action, "startDeploy", { concerns });
  return moved(record, { stage: "deploy", deployStartedAt: now }, { issues: concerns });
};

const markDeployed = (record, action, { now }) => {
  const concerns = concernsAt("markDeployed", record, { now });
  const needsReason = needsReasonAt("markDeployed", concerns);
  const reason = requireAnswer(action, "markDeployed", { concerns, needsReason });
  return moved(record, { stage: "monitoring", deployedAt: now }, { issues: concerns, reason });
};

export const close = (record, action, { now }) => {
  const { release } = record;
  const undeployed = canCloseUndeployed(record);
  if (!undeployed && nextStep(record) !== "close") throw new Refusal("wrongStage");
  const issues = concernsAt("close", record, { now });
  const ordinaryOutcome = undeployed ? "nogo" : "succeeded";
  const patch = {
    stage: "complete",
    outcome: isRolledBack(record) ? release.outcome : ordinaryOutcome,
    completedAt: now,
  };
  const reason = requireAnswer(action, undeployed ? "closeUndeployed" : "close", {
    concerns: issues,
    // A rollback's own reason serves.
    needsReason: !isRolledBack(record) && needsReasonAt("close", issues),
    outcome: shownOutcome({ ...record, release: { ...release, ...patch, closing: { issues } } }),
    offersRollback:
      canRollBack(record) && issues.some(({ kind }) => CALL_FOR_A_ROLLBACK.includes(kind)),
  });
  const changes = [
    ...changesBetween(release, patch, ["stage"]),
    ...changesBetween(null, patch, ["outcome"]),
  ];
  return {
    release: { ...patch, closing: { reason, issues } },
    detail: { kind: "closed", reason, issues, changes },
  };
};

const STEPS = { startDeciding, startDeploy, markDeployed, close };

// `from` is the stage that the user saw, so a repeated tap cannot take a second step.
export const advance = (record, action, context) =>
  action.from === record.release.stage ? STEPS[nextStep(record)](record, action, context) : null;

export const backToPrep = (record) => {
  if (!isDeciding(record)) throw new Refusal("wrongStage");
  return {
    ...moved(record, { stage: "prep" }),
    outdatedBy: [{ kind: "backToPrep", subject: null }],
  };
};

export const rollBack = (record, action, { now }) => {
  if (!canRollBack(record)) throw new Refusal("wrongStage");
  const { reason } = readInput(reasonInput, action.fields);
  const { release } = record;
  return {
    release: {
      outcome: "rolledBack",
      rollback: { reason, criteria: release.rollbackCriteria, at: now },
    },
    detail: {
      kind: "rolledBack",
      reason,
      changes: changesBetween(null, release, ["rollbackCriteria"]),
    },
  };
};
