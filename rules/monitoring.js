import { weakMapMemoize } from "@reduxjs/toolkit";
import dayjs from "dayjs";
import { groupedBy } from "./collections";

export const dueAt = (checkpoint, { deployedAt }) =>
  deployedAt ? dayjs(deployedAt).add(checkpoint.dueOffsetMin, "minute") : null;

// Its status, or "overdue" for a pending one that is past its time.
export const checkpointState = (checkpoint, release, now) => {
  const isLate = release.stage !== "complete" && dueAt(checkpoint, release)?.isBefore(now);
  return checkpoint.status === "pending" && isLate ? "overdue" : checkpoint.status;
};

export const byDueTime = (checkpoints) =>
  [...checkpoints].sort((a, b) => a.dueOffsetMin - b.dueOffsetMin);

export const breaches = ({ threshold, direction }, { value }) =>
  threshold !== null &&
  ((direction === "below" && value > threshold) || (direction === "above" && value < threshold));

// A picked time has no seconds, so times are compared by their minute.
const minuteOf = (time) => time.slice(0, 16);
export const isLaterMinute = (time, other) => time > other && minuteOf(time) !== minuteOf(other);

// Only stored data holds such a reading. The mark outlasts the moment that the clock catches up.
export const isPostdated = (reading, now) =>
  reading.postdated || isLaterMinute(reading.recordedAt, now);

// No reading was entered after its release's last write, however much time has passed since.
export const lastEntryTime = ({ updatedAt }, now) => (updatedAt < now ? updatedAt : now);

const NONE = [];
const byMetric = weakMapMemoize((readings) => groupedBy(readings, ({ metricId }) => metricId));

const newestFirst = weakMapMemoize((entered) => {
  const byMinute = groupedBy(entered, ({ recordedAt }) => minuteOf(recordedAt));
  return [...byMinute.keys()]
    .sort()
    .flatMap((minute) => byMinute.get(minute))
    .reverse();
});

// Newest first by the time of measurement. Within one minute, the later entry comes first.
export const readingsOf = (readings, metric) =>
  newestFirst(byMetric(readings).get(metric.id) ?? NONE);

// The reading that a metric stands on. A postdated one can show a breach, but never ends one.
export const latestReading = ({ release, readings }, metric, now) => {
  const all = readingsOf(readings, metric);
  const limit = lastEntryTime(release, now);
  return all.find((one) => !isPostdated(one, limit) || breaches(metric, one)) ?? all[0];
};

export const lastBreach = ({ readings }, metric) =>
  readingsOf(readings, metric).find((reading) => breaches(metric, reading));
