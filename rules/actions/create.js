import { changesBetween } from "../changes";
import { itemsWithOffers, offeredBlockers } from "../copies";
import { readInput, releaseInput } from "../inputs";
import { newItems } from "../newItems";
import { itemsFromTemplate } from "../templates";
import { commit } from "./commit";

const blankRecord = (id, fields, templates, now) => ({
  release: {
    id,
    ...readInput(releaseInput, fields),
    stage: "prep",
    outcome: "none",
    deployStartedAt: null,
    deployedAt: null,
    deployedVersion: null,
    completedAt: null,
    createdAt: now,
    updatedAt: now,
    templateIds: templates.map(({ template }) => template.id),
    reachedDecision: false,
    enteredDeploy: false,
    goOutdatedBy: [],
    removedBlockers: [],
    rollback: null,
    closing: null,
  },
  items: [],
  decisions: [],
  goSnapshot: null,
  checkpoints: [],
  metrics: [],
  readings: [],
});

const openingFacts = ({ release }) =>
  changesBetween(null, release, ["serviceName", "version", "scheduledAt"]);

export const createRelease = ({ id, fields, templates = [] }, context) => {
  const record = blankRecord(id, fields, templates, context.now);
  const sources = templates.flatMap(itemsFromTemplate);
  const changes = [
    ...openingFacts(record),
    ...templates.map(({ template }) => ({ field: "template", from: null, to: template.name })),
  ];
  const detail = { kind: "created", subject: record.release.title, changes };
  return commit(record, { items: newItems(id, [], sources, context), detail }, context);
};

// `templates` are the source's. The offered blockers come back unless their item ids are in `declined`.
export const duplicateRelease = (
  { id, fields, source, templates = [], declined = [] },
  context,
) => {
  const { now, newId } = context;
  const record = blankRecord(id, fields, templates, now);
  const offered = offeredBlockers(source, templates);
  const isDeclined = ({ itemId }) => declined.includes(itemId);
  const restored = offered.filter((entry) => !isDeclined(entry));
  const sources = itemsWithOffers(source, restored).map((item) => ({ ...item, note: null }));

  const items = newItems(id, [], sources, context);
  const copyIds = new Map(sources.map((item, index) => [item.id, items[index].id]));
  const leftOut = { how: "leftOut", status: "open", unmet: true, reason: null, at: now };
  const removedBlockers = offered
    .filter(isDeclined)
    .map((entry) => ({ ...entry, ...leftOut, itemId: copyIds.get(entry.itemId) ?? newId() }));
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
