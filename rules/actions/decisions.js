import { changesBetween } from "../changes";
import { concernsAt, concernsOf, kindsAt } from "../concerns";
import { hasEnteredDeploy, isRolledBack, openRequired } from "../gate";
import { decisionInput, readInput, requireAnswer } from "../inputs";
import { Refusal } from "../refusals";
import { briefOf, concernsThen, snapshotOf } from "../snapshots";
import { goObstacle, isDeploying } from "../stages";

// A decision does not keep the concerns that it settles, nor those that its snapshot tells anyway.
const NOT_KEPT = {
  nogo: [...kindsAt("go"), "standingNoGo", "staleGo"],
  go: [...kindsAt("go"), ...kindsAt("startDeploy")],
};

const keptConcerns = (record, verdict, now) =>
  hasEnteredDeploy(record)
    ? concernsOf(record, { now }).filter(({ kind }) => !NOT_KEPT[verdict].includes(kind))
    : [];

export const decide = (record, action, { now, newId }) => {
  const { release } = record;
  const { verdict } = action;
  const isGo = verdict === "go";
  const obstacle = isGo && goObstacle(record);
  if (obstacle) throw new Refusal(obstacle);
  const fields = readInput(decisionInput, action.fields);
  const asked = isGo ? concernsAt("go", record, { now, ...fields }) : [];
  if (asked.length > 0) requireAnswer(action, "go", { concerns: asked });

  const snapshot = snapshotOf(record, keptConcerns(record, verdict, now));
  const decision = {
    id: newId(),
    releaseId: release.id,
    verdict,
    ...fields,
    openRequiredCount: openRequired(record, "pre").length,
    decidedAt: now,
    snapshot,
  };
  const patch = {
    stage: !isGo && isDeploying(record) ? "decision" : release.stage,
    outcome: isRolledBack(record) ? release.outcome : verdict,
    goOutdatedBy: isGo ? [] : release.goOutdatedBy,
  };
  const changes = [
    ...changesBetween(null, { ...release, ...fields }, ["decider", "version"]),
    ...changesBetween(release, patch, ["stage"]),
  ];
  const issues = isGo ? [...asked, ...snapshot.issues] : concernsThen(decision);
  return {
    release: patch,
    newDecisions: [decision],
    decisions: [...record.decisions, briefOf(decision)],
    goSnapshot: isGo ? snapshot : record.goSnapshot,
    detail: { kind: verdict, reason: fields.reason, decisionId: decision.id, changes, issues },
  };
};
