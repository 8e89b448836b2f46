import { changesBetween } from "../changes";
import { concernsAt, needsReasonAt } from "../concerns";
import { requireAnswer } from "../inputs";
import { Refusal } from "../refusals";
import { deployObstacle, isDeciding, nextStep } from "../stages";
import { close } from "./endings";

// `accepted` is { issues, reason }: the concerns that the step went past, and why.
const stageMove = ({ release }, patch, accepted) => ({
  release: patch,
  detail: { kind: "stageMoved", changes: changesBetween(release, patch, ["stage"]), ...accepted },
});

const startDeciding = (record) => stageMove(record, { stage: "decision" });

const startDeploy = (record, action, { now }) => {
  const obstacle = deployObstacle(record);
  if (obstacle) throw new Refusal(obstacle);
  const concerns = concernsAt("startDeploy", record, { now });
  if (concerns.length > 0) requireAnswer(action, "startDeploy", { concerns });
  return stageMove(record, { stage: "deploy", deployStartedAt: now }, { issues: concerns });
};

const markDeployed = (record, action, { now }) => {
  const concerns = concernsAt("markDeployed", record, { now });
  const needsReason = needsReasonAt("markDeployed", concerns);
  const reason = requireAnswer(action, "markDeployed", { concerns, needsReason });
  const patch = { stage: "monitoring", deployedAt: now, deployedVersion: record.release.version };
  return stageMove(record, patch, { issues: concerns, reason });
};

const STEPS = { startDeciding, startDeploy, markDeployed, close };

// `from` is the stage that the user saw, so a repeated tap cannot take a second step.
export const advance = (record, action, context) =>
  action.from === record.release.stage ? STEPS[nextStep(record)](record, action, context) : null;

export const backToPrep = (record) => {
  if (!isDeciding(record)) throw new Refusal("wrongStage");
  return {
    ...stageMove(record, { stage: "prep" }),
    outdatedBy: [{ kind: "backToPrep", subject: null }],
  };
};
