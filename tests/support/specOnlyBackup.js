import { EVENT_TYPES, STAGES } from "../../rules/values";

const at = "2027-01-05T09:00:00Z";

// A backup with none of the optional keys: one release in each stage, its id being the stage.
// Each has a Go beside an open blocker, which the app itself would never have recorded.
export const specOnlyBackup = () => {
  const each = (prefix, row) => STAGES.map((stage) => ({ id: `${prefix}${stage}`, ...row(stage) }));
  const stamps = { createdAt: at, updatedAt: at };
  const item = { level: "required", blocking: true, position: 0 };
  return JSON.stringify({
    formatVersion: 1,
    exportedAt: at,
    releases: each("", (stage) => ({
      title: `In ${stage}`,
      serviceName: "api",
      scheduledAt: at,
      risk: "low",
      stage,
      outcome: stage === "complete" ? "rolledBack" : "go",
      ...stamps,
    })),
    templates: [{ id: "template", name: "Plain", phase: "pre", ...stamps }],
    templateItems: [{ id: "template-item", templateId: "template", title: "Plain item", ...item }],
    releaseItems: each("item-", (stage) => ({
      releaseId: stage,
      phase: "pre",
      title: `Blocker of ${stage}`,
      status: "open",
      ...item,
    })),
    decisions: each("go-", (releaseId) => ({
      releaseId,
      verdict: "go",
      reason: "Looked fine",
      openRequiredCount: 0,
      decidedAt: at,
    })),
    checkpoints: each("check-", (releaseId) => ({
      releaseId,
      label: "Logs",
      dueOffsetMin: 0,
      status: "pending",
      updatedAt: at,
    })),
    metrics: each("metric-", (releaseId) => ({ releaseId, name: "errors", direction: null })),
    readings: each("reading-", (stage) => ({
      metricId: `metric-${stage}`,
      value: 42,
      recordedAt: at,
    })),
    events: EVENT_TYPES.flatMap((type) =>
      each(`${type}-`, (releaseId) => ({ releaseId, type, summary: `Plain ${type}`, at })),
    ),
  });
};
