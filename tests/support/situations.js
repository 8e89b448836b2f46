// The situations that random stories must reach for the model's checks to mean anything.
import { inBreach, isAhead, isOver, latestOf, outcomeIn } from "./gateModel";

// How a breached metric's other readings could hide the breach.
const trapOf = (model, metric, now) => {
  const own = model.readings.filter(({ metricId }) => metricId === metric.id);
  if (own.length < 2 || !inBreach(model, metric, now)) return null;
  const latest = latestOf(own);
  if (!isOver(metric, latest)) {
    return `breach behind a postdated reading${latest.recordedAt < now ? ", now past" : ""}`;
  }
  if (isOver(metric, own.at(-1))) return null;
  return `${isAhead(latest, now) ? "postdated " : ""}breach before a backdated reading`;
};

export const situationsOfState = (model, now) => [
  `${model.stage}/${outcomeIn(model)}`,
  ...model.metrics.map((metric) => trapOf(model, metric, now)),
];

// `model` is as it was before the action, which was accepted.
export const situationsOfAction = (model, action, expected) => {
  const { step, concerns = [], outcome, titles = [], removes, outdates } = expected;
  const typedAgain = model.items.some(
    (item) => item.typedAgain && action.itemIds?.includes(item.id),
  );
  return [
    action.type,
    ...new Set(concerns.map(({ kind }) => `${step} over ${kind}`)),
    outcome && `closed as ${outcome}`,
    outcome && model.isCopy && "a copy closed",
    outcome && expected.decides && "called off with one reason",
    removes > expected.removesBlocking && "a required post-release item removed",
    action.type === "rollBack" && `rollback in ${model.stage}`,
    action.type === "advance" &&
      model.rolledBack &&
      `next stage after a rollback in ${model.stage}`,
    action.itemIds && "note" in (action.fields ?? {}) && expected.touchesBlocker && "blocker noted",
    action.itemIds && titles.length > 1 && removes > 0 && "a selection removes blockers",
    action.itemIds && titles.length > 1 && outdates && "a selection outdates the Go",
    typedAgain && removes > 0 && "removed, typed again and removed again",
  ];
};

export const situationsOfCopy = (source, { taken, declined }) => [
  taken.length > 0 && "a copy takes a blocker back",
  declined.some(({ status }) => status === "done") && "a copy leaves a done blocker out",
  source.removals.some(({ how }) => how === "leftOut") && "a copy of a copy that left one out",
  source.items.some(({ note }) => note) && "a copy of noted items",
];

const each = (prefix, words) => words.split(" ").map((word) => prefix + word);

export const SITUATIONS = [
  ...each("", "addItem pasteItems cycleItem markNotApplicable editItems deleteItems moveItem"),
  ...each("", "editDetails correctDeployTime deleteCheckpoint deleteMetric deleteReading"),
  ...each("", "backToPrep close moveClock reimport storePostdated"),
  ...each("refused ", "decide advance close rollBack backToPrep addReading correctDeployTime"),
  ...each("", "prep/goOutdated decision/goOutdated deploy/goOutdated monitoring/goOutdated"),
  ...each("monitoring/", "nogo rolledBack goForOtherVersion"),
  ...each("go over ", "waivedBlocker openRequired noRollbackCriteria noDecider"),
  ...each("startDeploy over ", "waivedBlocker waivedPost changedSinceGo otherVersion staleGo"),
  ...each("markDeployed over ", "unmetBlocker outdatedGo changedSinceGo otherVersion"),
  ...each("close over ", "unmetBlocker outdatedGo standingNoGo otherVersion openBlocking"),
  ...each(
    "close over ",
    "openRequiredPost failedCheckpoint pendingCheckpoint overdueCheckpoint breach",
  ),
  ...each("closed as ", "succeeded succeededWithIssues rolledBack"),
  ...each("closed as ", "closedUndeployed stoppedDuringDeploy"),
  ...each("rollback in ", "decision deploy monitoring"),
  ...each("next stage after a rollback in ", "decision deploy monitoring"),
  "breach behind a postdated reading",
  "breach behind a postdated reading, now past",
  "breach before a backdated reading",
  "postdated breach before a backdated reading",
  "a step that must clear nothing",
  "a required post-release item removed",
  "called off with one reason",
  "blocker noted",
  "a selection removes blockers",
  "a selection outdates the Go",
  "removed, typed again and removed again",
  "a copy takes a blocker back",
  "a copy leaves a done blocker out",
  "a copy of a copy that left one out",
  "a copy of noted items",
  "a copy closed",
];
