import { changesBetween } from "../changes";
import {
  checkpointInput,
  metricInput,
  readingInput,
  readInput,
  requireAnswer,
  requirePast,
} from "../inputs";
import { breaches, readingsOf } from "../monitoring";
import { plainNumber } from "../numbers";
import { checkpointFields, metricFields, readingFields } from "../records";
import { rowById, withoutRow, withRow } from "../rows";

const CHECKPOINT_FIELDS = Object.keys(checkpointFields);
const METRIC_FIELDS = Object.keys(metricFields);
const READING_FIELDS = Object.keys(readingFields);

// Adds a row, or edits the one named by `action.id`.
const savedRow = (record, list, input, action, { newId }) => {
  const old = action.id ? rowById(record[list], action.id) : null;
  const fields = readInput(input, { ...old, ...action.fields });
  return {
    row: { id: old?.id ?? newId(), releaseId: record.release.id, ...fields },
    changes: changesBetween(old, fields, Object.keys(fields)),
  };
};

export const saveCheckpoint = (record, action, context) => {
  const { row, changes } = savedRow(record, "checkpoints", checkpointInput, action, context);
  if (changes.length === 0) return null;
  const kind = action.id ? "checkpointEdited" : "checkpointAdded";
  return {
    checkpoints: withRow(record.checkpoints, { ...row, updatedAt: context.now }),
    detail: { kind, subject: row.label, changes },
  };
};

export const deleteCheckpoint = ({ checkpoints }, action) => {
  const row = rowById(checkpoints, action.id);
  requireAnswer(action, "deleteCheckpoint", { subject: row.label });
  const changes = changesBetween(row, null, CHECKPOINT_FIELDS);
  return {
    checkpoints: withoutRow(checkpoints, row.id),
    detail: { kind: "checkpointDeleted", subject: row.label, changes },
  };
};

export const saveMetric = (record, action, context) => {
  const { row, changes } = savedRow(record, "metrics", metricInput, action, context);
  if (changes.length === 0) return null;
  const count = readingsOf(record.readings, row).length;
  const unit = changes.find(({ field }) => field === "unit");
  if (unit && count > 0) requireAnswer(action, "changeUnit", { count, changes: [unit] });
  return {
    metrics: withRow(record.metrics, row),
    detail: { kind: action.id ? "metricEdited" : "metricAdded", subject: row.name, changes },
  };
};

export const deleteMetric = ({ metrics, readings }, action) => {
  const row = rowById(metrics, action.id);
  requireAnswer(action, "deleteMetric", { subject: row.name });
  const changes = changesBetween(row, null, METRIC_FIELDS);
  return {
    metrics: withoutRow(metrics, row.id),
    readings: readings.filter(({ metricId }) => metricId !== row.id),
    detail: { kind: "metricDeleted", subject: row.name, changes },
  };
};

export const addReading = ({ metrics, readings }, action, { now, newId }) => {
  const metric = rowById(metrics, action.metricId);
  const row = { id: newId(), metricId: metric.id, ...readInput(readingInput, action.fields) };
  requirePast(row, "recordedAt", now);
  const notable = breaches(metric, row);
  const told = [...READING_FIELDS, "unit", ...(notable ? ["threshold"] : [])];
  const changes = changesBetween(null, { ...metric, ...row }, told);
  return {
    readings: [...readings, row],
    detail: { kind: "readingAdded", subject: metric.name, changes, notable },
  };
};

export const deleteReading = ({ metrics, readings }, action) => {
  const row = rowById(readings, action.id);
  const { name } = rowById(metrics, row.metricId);
  requireAnswer(action, "deleteReading", { subject: `${name} ${plainNumber(row.value)}` });
  const changes = changesBetween(row, null, READING_FIELDS);
  return {
    readings: withoutRow(readings, row.id),
    detail: { kind: "readingDeleted", subject: name, changes },
  };
};
