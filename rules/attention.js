import dayjs from "dayjs";
import { isRolledBack } from "./gate";
import { breachedMetrics, checkpointsWith, isCheckpointOverdue } from "./monitoring";
import { isBeforeDeploy, isComplete } from "./stages";

// Most urgent first.
const GROUPS = ["rolledBack", "monitoring", "overdue", "deploying", "waiting"];

// In the order of GROUPS, so that the first reason decides the group.
const attentionReasons = (record, now) => {
  const { release } = record;
  const watched = (status) =>
    release.stage === "monitoring" ? checkpointsWith(record, status) : [];
  const pending = watched("pending");
  const late = pending.filter((checkpoint) => isCheckpointOverdue(checkpoint, release, now));
  return [
    ["rolledBack", "rolledBack", isRolledBack(record)],
    ["monitoring", "breach", breachedMetrics(record).length],
    ["monitoring", "failedCheckpoints", watched("failed").length],
    ["monitoring", "overdueCheckpoints", late.length],
    ["monitoring", "pendingCheckpoints", pending.length - late.length],
    ["overdue", "overdue", isBeforeDeploy(record) && dayjs(release.scheduledAt).isBefore(now)],
    ["deploying", "deploying", release.stage === "deploy" && !isRolledBack(record)],
    ["waiting", "waiting", release.stage === "decision"],
  ]
    .map(([group, kind, count]) => ({ group, kind, count: Number(count) }))
    .filter(({ count }) => count > 0);
};

export const attentionGroups = (records, now) => {
  const entries = records
    .filter((record) => !isComplete(record))
    .map((record) => ({ record, reasons: attentionReasons(record, now) }));
  return GROUPS.map((group) => ({
    group,
    entries: entries.filter(({ reasons }) => reasons[0]?.group === group),
  })).filter((section) => section.entries.length > 0);
};
