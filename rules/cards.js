// A list reads only an outline of each release:
// { release, cardItems, lastDecision, lastGo, checkpoints, metrics, readings }.
// No rule but cardOf takes one, and cardOf asks only what an outline can answer.
import { isDone, mustBeDone } from "./checklist";
import { concernsOf } from "./concerns";
import { isRolledBack, latestDecision, openBlocking, openRequired } from "./gate";
import {
  isBeforeDeploy,
  isDeciding,
  isDeploying,
  isMonitored,
  shownOutcome,
  shownVerdict,
} from "./stages";
import { alarmsOf } from "./status";
import { PHASES } from "./values";

export const isCardItem = (item) => item.blocking || (mustBeDone(item) && !isDone(item));

const WATCHED_IN_MONITORING = [
  "unmetBlocker",
  "standingNoGo",
  "outdatedGo",
  "openBlocking",
  "overdueCheckpoint",
  "pendingCheckpoint",
];

const awaited = (record) => {
  const decision = latestDecision(record);
  if (!decision) return "awaitsDecision";
  return shownVerdict(record, decision) === "go" ? "awaitsDeploy" : "awaitsNewDecision";
};

const kindsOf = (concerns) => concerns.map(({ kind }) => kind);

// `alarms` and `reasons` are kinds, each as many times as it occurs.
export const cardOf = ({ cardItems, lastDecision, lastGo, ...parts }, now) => {
  const record = { ...parts, items: cardItems, decisions: [lastGo, lastDecision].filter(Boolean) };
  const { release } = record;
  const alarms = kindsOf(alarmsOf(record, now));
  const phases = isBeforeDeploy(record) || isRolledBack(record) ? ["pre"] : PHASES;
  const countOf = (find) => phases.flatMap((phase) => find(record, phase)).length;
  return {
    release,
    outcome: shownOutcome(record),
    blockingCount: countOf(openBlocking),
    requiredCount: countOf(openRequired),
    alarms,
    reasons: [
      isRolledBack(record) && "rolledBack",
      ...alarms,
      ...kindsOf(isMonitored(record) ? concernsOf(record, { now }, WATCHED_IN_MONITORING) : []),
      isBeforeDeploy(record) && release.scheduledAt < now && "overdue",
      isDeploying(record) && "deploying",
      isDeciding(record) && awaited(record),
    ].filter(Boolean),
  };
};
