import { changesBetween } from "../changes";
import { byPosition } from "../checklist";
import { removedBlockersOf } from "../gate";
import { readInput, releaseInput } from "../inputs";
import { newItems } from "../newItems";
import { commit } from "./commit";

const blankRecord = (id, fields, now) => ({
  release: {
    id,
    ...readInput(releaseInput, fields),
    stage: "prep",
    outcome: "none",
    deployedAt: null,
    completedAt: null,
    createdAt: now,
    updatedAt: now,
    reachedDecision: false,
    enteredDeploy: false,
    goOutdatedBy: [],
    removedBlockers: [],
    rollback: null,
    closing: null,
  },
  items: [],
  decisions: [],
  checkpoints: [],
  metrics: [],
  readings: [],
});

const openingFacts = ({ release }) =>
  changesBetween(null, release, ["serviceName", "version", "scheduledAt"]);

export const createRelease = ({ id, fields, templates = [] }, context) => {
  const record = blankRecord(id, fields, context.now);
  const sources = templates.flatMap(({ template, items }) =>
    byPosition(items).map((item) => ({
      ...item,
      phase: template.phase,
      sourceTemplateId: template.id,
    })),
  );
  const changes = [
    ...openingFacts(record),
    ...templates.map(({ template }) => ({ field: "template", from: null, to: template.name })),
  ];
  const detail = { kind: "created", subject: record.release.title, changes };
  return commit(record, { items: newItems(id, [], sources, context), detail }, context);
};

// The blockers that a copy can take back: the last removal of each that is still out.
export const restorableBlockers = (source) => [
  ...new Map(
    removedBlockersOf(source)
      .filter(({ restored }) => !restored)
      .map((entry) => [entry.itemId, entry]),
  ).values(),
];

const AS_BLOCKER = { phase: "pre", blocking: true };

// Removed blockers come back unless their item ids are in `declined`.
export const duplicateRelease = ({ id, fields, source, declined = [] }, context) => {
  const { now, newId } = context;
  const record = blankRecord(id, fields, now);
  const offered = restorableBlockers(source);
  const restored = offered.filter(({ itemId }) => !declined.includes(itemId));
  const restoredIds = new Set(restored.map(({ itemId }) => itemId));
  const keptIds = new Set(source.items.map((item) => item.id));
  const sources = [
    ...byPosition(source.items),
    ...restored.filter(({ itemId }) => !keptIds.has(itemId)).map((e) => ({ ...e, id: e.itemId })),
  ].map((item) => (restoredIds.has(item.id) ? { ...item, ...AS_BLOCKER } : item));

  const items = newItems(id, [], sources, context);
  const copyIds = new Map(sources.map((item, index) => [item.id, items[index].id]));
  const removedBlockers = offered
    .filter(({ itemId }) => !restoredIds.has(itemId))
    .map((entry) => ({ ...entry, itemId: copyIds.get(entry.itemId) ?? newId() }));
  const copy = (row) => ({ ...row, id: newId(), releaseId: id });
  const unchecked = { status: "pending", note: null, updatedAt: now };
  const result = {
    release: { removedBlockers },
    items,
    checkpoints: source.checkpoints.map((row) => ({ ...copy(row), ...unchecked })),
    metrics: source.metrics.map(copy),
    detail: { kind: "duplicated", subject: source.release.title, changes: openingFacts(record) },
  };
  return commit(record, result, context);
};
