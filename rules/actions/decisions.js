import { changesBetween } from "../changes";
import { concernsAt } from "../concerns";
import { isRolledBack, openRequired } from "../gate";
import { decisionInput, readInput, requireAnswer } from "../inputs";
import { Refusal } from "../refusals";
import { briefOf, snapshotOf } from "../snapshots";
import { goObstacle, isDeploying } from "../stages";

export const decide = (record, action, { now, newId }) => {
  const { release } = record;
  const { verdict } = action;
  const obstacle = verdict === "go" && goObstacle(record);
  if (obstacle) throw new Refusal(obstacle);
  const fields = readInput(decisionInput, action.fields);
  const issues = verdict === "go" ? concernsAt("go", record, { now, ...fields }) : [];
  if (issues.length > 0) requireAnswer(action, "go", { concerns: issues });

  const decision = {
    id: newId(),
    releaseId: release.id,
    verdict,
    ...fields,
    openRequiredCount: openRequired(record, "pre").length,
    decidedAt: now,
    snapshot: snapshotOf(record),
  };
  const patch = {
    stage: verdict === "nogo" && isDeploying(record) ? "decision" : release.stage,
    outcome: isRolledBack(record) ? release.outcome : verdict,
    goOutdatedBy: [],
  };
  const changes = [
    ...changesBetween(null, { ...release, ...fields }, ["decider", "version"]),
    ...changesBetween(release, patch, ["stage"]),
  ];
  return {
    release: patch,
    newDecisions: [decision],
    decisions: [...record.decisions, briefOf(decision)],
    lastSnapshot: decision.snapshot,
    detail: { kind: verdict, reason: fields.reason, decisionId: decision.id, changes, issues },
  };
};
