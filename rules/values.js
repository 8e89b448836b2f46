export const STAGES = ["prep", "decision", "deploy", "monitoring", "complete"];
export const OUTCOMES = ["none", "go", "nogo", "rolledBack", "succeeded"];
export const RISKS = ["low", "medium", "high"];
export const PHASES = ["pre", "post"];
export const LEVELS = ["required", "recommended", "optional"];
export const ITEM_STATUSES = ["open", "done", "na"];
export const VERDICTS = ["go", "nogo"];
export const CHECKPOINT_STATUSES = ["pending", "ok", "failed"];
export const DIRECTIONS = ["below", "above"];
export const REMOVALS = [
  "deleted",
  "unflagged",
  "movedToPost",
  "leftOut",
  "downgraded",
  "movedToPre",
];
export const OUTDATED_CAUSES = [
  "reopened",
  "added",
  "flagged",
  "movedToPre",
  "unmet",
  "backToPrep",
];

// Each kind of structured event, and the timeline type that it is filed under.
export const EVENT_TYPE_OF_KIND = {
  created: "created",
  duplicated: "created",
  edited: "edited",
  stageMoved: "stageChanged",
  itemAdded: "itemChanged",
  itemsPasted: "itemChanged",
  itemMarked: "itemChanged",
  itemEdited: "itemChanged",
  itemNoted: "itemChanged",
  itemMoved: "itemChanged",
  sectionMoved: "itemChanged",
  itemsEdited: "itemChanged",
  itemsDeleted: "itemChanged",
  itemDeleted: "itemChanged",
  blockerRemoved: "itemChanged",
  go: "decision",
  nogo: "decision",
  checkpointAdded: "checkpoint",
  checkpointEdited: "checkpoint",
  checkpointDeleted: "checkpoint",
  metricAdded: "reading",
  metricEdited: "reading",
  metricDeleted: "reading",
  readingAdded: "reading",
  readingDeleted: "reading",
  rolledBack: "rollback",
  closed: "completed",
};
export const isKnownEventKind = (kind) => Object.hasOwn(EVENT_TYPE_OF_KIND, kind);
export const EVENT_TYPES = [...new Set(Object.values(EVENT_TYPE_OF_KIND))];

// Text limits are in code points.
export const LIMITS = {
  title: 120,
  serviceName: 80,
  name: 200,
  note: 2000,
  longText: 10_000,
  indent: 3,
  dueOffsetMin: 10_080,
  durationMin: 43_200,
  pastedItems: 500,
  pastedText: 200_000,
  backupMegabytes: 200,
  backupRowValues: 200_000,
  backupRowText: 20_000_000,
};
