import { changesBetween, pick } from "../changes";
import {
  allowsNotApplicable,
  isBlocker,
  isDone,
  itemsOfPhase,
  movedTo,
  nextPosition,
  nextStatus,
  renumbered,
} from "../checklist";
import { hasStandingGo } from "../gate";
import { itemInput, readInput, requireAnswer } from "../inputs";
import { newItems } from "../newItems";
import { Refusal } from "../refusals";
import { rowById, withoutRow, withRow } from "../rows";
import { LIMITS } from "../values";

const TRAITS = ["phase", "level", "blocking"];

const appended = ({ release, items }, inputs, context) => {
  const sources = inputs.map((input) => readInput(itemInput, input));
  const added = newItems(release.id, items, sources, context);
  const outdatedBy = added
    .filter(isBlocker)
    .map(({ title }) => ({ kind: "added", subject: title }));
  return [added, { items: [...items, ...added], outdatedBy }];
};

// No blocker leaves silently: it is listed on the release, with a reason once deciding has begun.
const blockerRemoval = ({ release }, item, how, changes, action, now) => {
  const reason = release.reachedDecision
    ? requireAnswer(action, "removeBlocker", { subject: item.title, needsReason: true })
    : null;
  const traits = pick(item, ["title", "description", "level", "status"]);
  const entry = { itemId: item.id, ...traits, how, reason, at: now };
  return {
    release: { removedBlockers: [...release.removedBlockers, entry] },
    detail: { kind: "blockerRemoved", subject: item.title, changes, reason },
  };
};

export const addItem = (record, { fields }, context) => {
  const [[item], result] = appended(record, [fields], context);
  const changes = changesBetween(null, item, TRAITS);
  return { ...result, detail: { kind: "itemAdded", subject: item.title, changes } };
};

export const pasteItems = (record, { items }, context) => {
  if (items.length === 0) throw new Refusal("nothingToPaste");
  if (items.length > LIMITS.pastedItems) {
    throw new Refusal("tooManyItems", { max: LIMITS.pastedItems });
  }
  const [added, result] = appended(record, items, context);
  return { ...result, detail: { kind: "itemsPasted", titles: added.map(({ title }) => title) } };
};

export const cycleItem = (record, action, { now }) => {
  const item = rowById(record.items, action.itemId);
  const reopensBlocker = isBlocker(item) && isDone(item);
  if (reopensBlocker && hasStandingGo(record)) {
    requireAnswer(action, "reopenBlocker", { subject: item.title });
  }
  const status = nextStatus(item);
  const next = { ...item, status, doneAt: status === "done" ? now : null };
  const changes = changesBetween(item, next, ["status"]);
  return {
    items: withRow(record.items, next),
    outdatedBy: reopensBlocker ? [{ kind: "reopened", subject: item.title }] : [],
    detail: { kind: "itemMarked", subject: item.title, changes },
  };
};

export const editItem = (record, action, { now }) => {
  const item = rowById(record.items, action.itemId);
  const next = { ...item, ...readInput(itemInput, { ...item, ...action.fields }) };
  if (next.status === "na" && !allowsNotApplicable(next)) next.status = "open";
  if (next.phase !== item.phase) next.position = nextPosition(record.items, next.phase);
  const changes = changesBetween(item, next, ["title", "description", ...TRAITS, "status"]);
  if (changes.length === 0) return null;

  const items = withRow(record.items, next);
  if (isBlocker(item) && !isBlocker(next)) {
    const how = next.blocking ? "movedToPost" : "unflagged";
    return { items, ...blockerRemoval(record, item, how, changes, action, now) };
  }
  const cause = { kind: item.blocking ? "movedToPre" : "flagged", subject: next.title };
  return {
    items,
    outdatedBy: isBlocker(next) && !isBlocker(item) ? [cause] : [],
    detail: { kind: "itemEdited", subject: next.title, changes },
  };
};

export const deleteItem = (record, action, { now }) => {
  const item = rowById(record.items, action.itemId);
  const items = withoutRow(record.items, item.id);
  const needsReason = isBlocker(item) && record.release.reachedDecision;
  if (!needsReason) requireAnswer(action, "deleteItem", { subject: item.title });
  const changes = changesBetween(item, null, [...TRAITS, "status"]);
  if (!isBlocker(item)) {
    return { items, detail: { kind: "itemDeleted", subject: item.title, changes } };
  }
  const gone = [{ field: "item", from: item.title, to: null }, ...changes];
  return { items, ...blockerRemoval(record, item, "deleted", gone, action, now) };
};

export const moveItem = ({ items }, { itemId, index }) => {
  const item = rowById(items, itemId);
  const before = itemsOfPhase(items, item.phase);
  const after = movedTo(before, itemId, index);
  const [from, to] = [before, after].map((order) => order.indexOf(item) + 1);
  if (from === to) return null;
  const placed = new Map(renumbered(after).map((row) => [row.id, row]));
  return {
    items: items.map((row) => placed.get(row.id) ?? row),
    detail: { kind: "itemMoved", subject: item.title, changes: [{ field: "position", from, to }] },
  };
};
