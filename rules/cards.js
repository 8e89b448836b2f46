// A list reads only an outline of each release:
// { release, cardItems, lastDecision, lastGo, checkpoints, metrics, readings }.
// No rule but cardOf takes one, and cardOf asks only what an outline can answer.
import { isDone, mustBeDone } from "./checklist";
import { concernsOf } from "./concerns";
import { isRolledBack, latestDecision } from "./gate";
import {
  isBeforeDeploy,
  isDeciding,
  isDeploying,
  isMonitored,
  shownOutcome,
  shownVerdict,
} from "./stages";
import { alarmsOf } from "./status";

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
  const countOf = (pre, post) =>
    concernsOf(record, { now }, isBeforeDeploy(record) ? [pre] : [pre, post]).length;
  return {
    release,
    outcome: shownOutcome(record),
    blockingCount: countOf("unmetBlocker", "openBlocking"),
    requiredCount: countOf("openRequired", "openRequiredPost"),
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
