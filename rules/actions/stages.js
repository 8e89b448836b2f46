import { changesBetween } from "../changes";
import { changesSinceGo, hasStandingGo, isRolledBack } from "../gate";
import { readInput, reasonInput, requireAnswer } from "../inputs";
import { Refusal } from "../refusals";
import {
  advanceObstacle,
  canCloseRolledBack,
  canCloseUndeployed,
  canRollBack,
  closingIssues,
  stageAfter,
} from "../stages";

const moved = ({ release }, patch) => ({
  release: patch,
  detail: { kind: "stageMoved", changes: changesBetween(release, patch, ["stage"]) },
});

export const close = (record, action, { now }) => {
  const { release } = record;
  const undeployed = canCloseUndeployed(record);
  if (!undeployed && !canCloseRolledBack(record) && release.stage !== "monitoring") {
    throw new Refusal("wrongStage");
  }
  const issues = closingIssues(record);
  const question = undeployed ? "closeUndeployed" : "closeRelease";
  const reason = requireAnswer(action, question, { issues, needsReason: issues.length > 0 });
  const ordinaryOutcome = undeployed ? "nogo" : "succeeded";
  const patch = {
    stage: "complete",
    outcome: isRolledBack(record) ? release.outcome : ordinaryOutcome,
    completedAt: now,
    closing: { reason, issues },
  };
  const changes = [
    ...changesBetween(release, patch, ["stage"]),
    ...changesBetween(null, patch, ["outcome"]),
  ];
  return { release: patch, detail: { kind: "closed", reason, issues, changes } };
};

// `from` is the stage that the user saw, so a repeated tap cannot take a second step.
export const advance = (record, action, context) => {
  if (action.from !== record.release.stage) return null;
  const obstacle = advanceObstacle(record);
  if (obstacle) throw new Refusal(obstacle);

  const stage = stageAfter(action.from);
  if (stage === "complete") return close(record, action, context);
  if (stage === "monitoring") return moved(record, { stage, deployedAt: context.now });
  const changes = stage === "deploy" ? changesSinceGo(record) : [];
  if (changes.length > 0) requireAnswer(action, "deployWithChanges", { changes });
  return moved(record, { stage });
};

export const backToPrep = (record, action) => {
  if (record.release.stage !== "decision") throw new Refusal("wrongStage");
  if (hasStandingGo(record)) requireAnswer(action, "backToPrep", {});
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
