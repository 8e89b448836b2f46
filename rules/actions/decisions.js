import { changesBetween } from "../changes";
import { goObstacle, isRolledBack, openRequired, snapshotOf, warningsOf } from "../gate";
import { decisionInput, readInput, requireAnswer } from "../inputs";
import { Refusal } from "../refusals";

export const decide = (record, action, { now, newId }) => {
  const { release } = record;
  const { verdict } = action;
  const obstacle = verdict === "go" && goObstacle(record);
  if (obstacle) throw new Refusal(obstacle);
  const fields = readInput(decisionInput, action.fields);
  const warnings = warningsOf(record);
  if (verdict === "go" && warnings.length > 0)
    requireAnswer(action, "goWithWarnings", { warnings });

  const decision = {
    id: newId(),
    releaseId: release.id,
    verdict,
    ...fields,
    openRequiredCount: openRequired(record).length,
    decidedAt: now,
    snapshot: snapshotOf(record),
  };
  const stopsDeploy = verdict === "nogo" && release.stage === "deploy" && !isRolledBack(record);
  const patch = {
    stage: stopsDeploy ? "decision" : release.stage,
    outcome: isRolledBack(record) ? release.outcome : verdict,
    goOutdatedBy: [],
  };
  const changes = [
    ...changesBetween(null, { ...release, ...fields }, ["decider", "version"]),
    ...changesBetween(release, patch, ["stage"]),
  ];
  return {
    release: patch,
    decisions: [...record.decisions, decision],
    detail: { kind: verdict, reason: fields.reason, decisionId: decision.id, changes },
  };
};
