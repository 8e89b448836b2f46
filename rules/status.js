// How a release stands, in the few words of a chip, a mark or the status card.
import { isBlocker } from "./checklist";
import { concernsAt, concernsOf } from "./concerns";
import { hasStandingGo, latestVerdict } from "./gate";
import { overdueCheckpoints } from "./monitoring";
import { goObstacle, hasEnded, isComplete } from "./stages";

export const MONITORING_ALARMS = ["breach", "failedCheckpoint"];
const GATE_ALARMS = ["otherVersion", "waivedBlocker"];

// The concerns beside which nothing is shown in green. Once a release is complete, its outcome
// speaks for all of them but a waiver.
export const alarmsOf = (record, now) =>
  concernsOf(
    record,
    { now },
    isComplete(record) ? ["waivedBlocker"] : [...MONITORING_ALARMS, ...GATE_ALARMS],
  );

export const troubleOf = (record, now) => {
  const has = (kinds) => !isComplete(record) && concernsOf(record, { now }, kinds).length > 0;
  return {
    decision: has(["standingNoGo", "outdatedGo", ...GATE_ALARMS]),
    monitoring: has(MONITORING_ALARMS) || overdueCheckpoints(record, now).length > 0,
  };
};

// The one-line answer to "can we go?". A release that has ended has no such question.
export const gateState = (record, now) => {
  if (hasEnded(record)) return null;
  const obstacle = goObstacle(record);
  if (obstacle !== "unmetBlocker" && latestVerdict(record) === "nogo") return "noGoStands";
  if (obstacle) return obstacle;
  const standing = hasStandingGo(record);
  const concerns = (standing ? ["go", "startDeploy"] : ["go"]).flatMap((step) =>
    concernsAt(step, record, { now }),
  );
  const clean = concerns.length + alarmsOf(record, now).length === 0;
  if (standing) return clean ? "goStands" : "goStandsWithConcerns";
  if (!clean) return "readyWithWarnings";
  return record.items.some(isBlocker) ? "ready" : "readyWithoutBlockers";
};
