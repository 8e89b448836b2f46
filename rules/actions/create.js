import { changesBetween } from "../changes";
import { byPosition, inListOrder } from "../checklist";
import { offeredBlockers } from "../copies";
import { readInput, releaseInput } from "../inputs";
import { newItems } from "../newItems";
import { gatheredInSections } from "../sections";
import { PHASES } from "../values";
import { commit } from "./commit";

const blankRecord = (id, fields, now) => ({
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

// The source's items in order, with the `restored` removals blocking again in their old phase.
const itemsToCopy = (source, restored) => {
  const items = new Map(inListOrder(source.items).map((item) => [item.id, item]));
  const returning = new Set();
  for (const { itemId: id, ...entry } of restored) {
    const item = items.get(id);
    if (item?.phase !== entry.phase) returning.add(id);
    items.set(id, { ...(item ?? entry), id, phase: entry.phase, blocking: true });
  }
  const all = [...items.values()].map((item) => ({ ...item, note: null }));
  const ofPhase = (phase) => all.filter((item) => item.phase === phase);
  return PHASES.flatMap((phase) => gatheredInSections(ofPhase(phase), returning));
};

// The offered blockers come back unless their item ids are in `declined`.
export const duplicateRelease = ({ id, fields, source, declined = [] }, context) => {
  const { now, newId } = context;
  const record = blankRecord(id, fields, now);
  const offered = offeredBlockers(source);
  const isDeclined = ({ itemId }) => declined.includes(itemId);
  const restored = offered.filter((entry) => !isDeclined(entry));
  const sources = itemsToCopy(source, restored);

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
