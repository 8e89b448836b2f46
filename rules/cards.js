// A list reads only an outline of each release:
// { release, cardItems, lastDecision, checkpoints, metrics, readings }.
// No rule but cardOf takes one, and cardOf asks only what an outline can answer.
import { isDone, mustBeDone } from "./checklist";
import { concernsOf } from "./concerns";
import { hasStandingGo, latestVerdict, openRequired, unmetBlockers } from "./gate";
import { overdueCheckpoints } from "./monitoring";
import { isBeforeDeploy, isDeciding, isDeploying, isMonitored, shownOutcome } from "./stages";
import { alarmsOf } from "./status";

export const isCardItem = (item) => item.blocking || (mustBeDone(item) && !isDone(item));

const WATCHED_IN_MONITORING = ["unmetBlocker", "standingNoGo", "outdatedGo", "openBlocking"];

const awaited = (record) => {
  if (hasStandingGo(record)) return "awaitsDeploy";
  return latestVerdict(record) ? "awaitsNewDecision" : "awaitsDecision";
};

const monitoringReasons = (record, now) => {
  const kindsOf = (kinds) => concernsOf(record, { now }, kinds).map(({ kind }) => kind);
  const late = overdueCheckpoints(record, now).map(() => "overdueCheckpoint");
  const onTime = kindsOf(["pendingCheckpoint"]).slice(late.length);
  return [...kindsOf(WATCHED_IN_MONITORING), ...late, ...onTime];
};

// `alarms` and `reasons` are kinds, each as many times as it occurs.
export const cardOf = ({ cardItems, lastDecision, ...parts }, now) => {
  const record = { ...parts, items: cardItems, decisions: lastDecision ? [lastDecision] : [] };
  const { release } = record;
  const alarms = alarmsOf(record, now).map(({ kind }) => kind);
  return {
    release,
    outcome: shownOutcome(record),
    blockingCount: unmetBlockers(record).length,
    requiredCount: openRequired(record, "pre").length,
    alarms,
    reasons: [
      release.outcome === "rolledBack" && "rolledBack",
      ...alarms,
      ...(isMonitored(record) ? monitoringReasons(record, now) : []),
      isBeforeDeploy(record) && release.scheduledAt < now && "overdue",
      isDeploying(record) && "deploying",
      isDeciding(record) && awaited(record),
    ].filter(Boolean),
  };
};
