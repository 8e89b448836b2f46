// How a release stands, in the few words of a chip, a mark or the status card.
import { isBlocker } from "./checklist";
import { beyond, concernsAt, concernsOf } from "./concerns";
import { WAIVER_KINDS } from "./concernTable";
import { hasStandingGo, latestVerdict } from "./gate";
import { otherVersions } from "./sinceGo";
import { goObstacle, hasEnded, isBeforeDeploy, isComplete } from "./stages";

export const MONITORING_ALARMS = ["breach", "failedCheckpoint"];
const LASTING_ALARMS = ["deployedBeforeGo", ...WAIVER_KINDS];
export const GATE_ALARMS = ["otherVersion", ...LASTING_ALARMS];

// The concerns beside which nothing is shown in green. Once a release is complete, its outcome
// speaks for those that closing asked about.
export const alarmKindsOf = (record) =>
  isComplete(record) ? LASTING_ALARMS : [...MONITORING_ALARMS, ...GATE_ALARMS];
export const alarmsOf = (record, now) => concernsOf(record, { now }, alarmKindsOf(record));

// The concerns that put a mark on each segment's tab.
export const troubleOf = (record, now) => {
  const among = (kinds) => (isComplete(record) ? [] : concernsOf(record, { now }, kinds));
  return {
    decision: among(["standingNoGo", "outdatedGo", ...GATE_ALARMS]),
    monitoring: among([...MONITORING_ALARMS, "overdueCheckpoint"]),
  };
};

// What its rollback and its closing kept, each concern once.
export const endingConcerns = ({ release: { rollback, closing } }) => {
  const ofRollback = rollback?.issues ?? [];
  return [...ofRollback, ...beyond(ofRollback, closing?.issues ?? [])];
};

// From the deploy on, the blocking items that matter include the post-release ones.
export const lacksBlockingItems = (record) =>
  !record.items.some((item) => (isBeforeDeploy(record) ? isBlocker(item) : item.blocking));

// The one-line answer to "can we go?". A release that has ended has no such question.
export const gateState = (record, now) => {
  if (hasEnded(record)) return null;
  const obstacle = goObstacle(record);
  if (obstacle !== "unmetBlocker" && latestVerdict(record) === "nogo") return "noGoStands";
  if (obstacle) return obstacle;
  const standing = hasStandingGo(record);
  if (standing && otherVersions(record).length > 0) return "goForOtherVersion";
  const concerns = (standing ? ["go", "startDeploy"] : ["go"]).flatMap((step) =>
    concernsAt(step, record, { now }),
  );
  const clean = concerns.length + alarmsOf(record, now).length === 0;
  if (standing) return clean ? "goStands" : "goStandsWithConcerns";
  if (!clean) return "readyWithWarnings";
  return record.items.some(isBlocker) ? "ready" : "readyWithoutBlockers";
};
