import dayjs from "dayjs";

export const dueAt = (checkpoint, { deployedAt }) =>
  deployedAt ? dayjs(deployedAt).add(checkpoint.dueOffsetMin, "minute") : null;

export const isCheckpointOverdue = (checkpoint, release, now) =>
  checkpoint.status === "pending" && !!dueAt(checkpoint, release)?.isBefore(now);

export const breaches = ({ threshold, direction }, { value }) =>
  threshold !== null &&
  ((direction === "below" && value > threshold) || (direction === "above" && value < threshold));

// Newest first by the time of measurement. Of two at one time, the later entry comes first.
export const readingsOf = (readings, metric) =>
  readings
    .filter((reading) => reading.metricId === metric.id)
    .sort((a, b) => Date.parse(a.recordedAt) - Date.parse(b.recordedAt))
    .reverse();

export const breachedMetrics = ({ metrics, readings }) =>
  metrics.filter((metric) => {
    const [latest] = readingsOf(readings, metric);
    return !!latest && breaches(metric, latest);
  });

export const checkpointsWith = ({ checkpoints }, status) =>
  checkpoints.filter((checkpoint) => checkpoint.status === status);

export const byDueTime = (checkpoints) =>
  [...checkpoints].sort((a, b) => a.dueOffsetMin - b.dueOffsetMin);
