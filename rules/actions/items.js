// Adding, ticking and moving items.
import { changesBetween } from "../changes";
import {
  inListOrder,
  isBlocker,
  isDone,
  itemsOfPhase,
  mustBeDone,
  nextStatus,
  withOrder,
} from "../checklist";
import { itemInput, readInput } from "../inputs";
import { movedOver } from "../nesting";
import { newItems } from "../newItems";
import { withAdded, withSectionMoved } from "../placing";
import { Refusal } from "../refusals";
import { takeOverRemovals } from "../removals";
import { rowById, withRow } from "../rows";
import { itemName } from "../sections";
import { LIMITS } from "../values";

// `detailOf(added)` gives the event, from the new items as they are stored, each with its `name`.
const addItems = (record, inputs, context, detailOf) => {
  const sources = inputs.map((input) => readInput(itemInput, input));
  const typed = newItems(record.release.id, record.items, sources, context);
  const { added, removedBlockers } = takeOverRemovals(record, typed);
  const items = withOrder([...record.items, ...added], withAdded(inListOrder(record.items), added));
  const named = items
    .slice(record.items.length)
    .map((item) => ({ ...item, name: itemName(items, item) }));
  return {
    items,
    release: { removedBlockers },
    outdatedBy: named.filter(isBlocker).map(({ name }) => ({ kind: "added", subject: name })),
    detail: detailOf(named),
  };
};

export const addItem = (record, { fields }, context) =>
  addItems(record, [fields], context, ([item]) => ({
    kind: "itemAdded",
    subject: item.name,
    changes: changesBetween(null, item, ["phase", "section", "level", "blocking", "note"]),
  }));

export const pasteItems = (record, action, context) => {
  if (action.items.length === 0) throw new Refusal("nothingToPaste");
  if (action.items.length > LIMITS.pastedItems) {
    throw new Refusal("tooManyItems", { max: LIMITS.pastedItems });
  }
  return addItems(record, action.items, context, (added) => ({
    kind: "itemsPasted",
    titles: added.map(({ name }) => name),
    changes: added
      .filter((item) => item.blocking)
      .map(({ name }) => ({ field: "blockerAdded", to: name })),
  }));
};

const setStatus = ({ items }, item, status, now) => {
  const next = { ...item, status, doneAt: status === "done" ? now : null };
  const subject = itemName(items, item);
  const changes = changesBetween(item, next, ["status"]);
  return {
    items: withRow(items, next),
    outdatedBy: isBlocker(item) && isDone(item) ? [{ kind: "reopened", subject }] : [],
    detail: { kind: "itemMarked", subject, changes, notable: item.blocking },
  };
};

export const cycleItem = (record, { itemId }, { now }) => {
  const item = rowById(record.items, itemId);
  return setStatus(record, item, nextStatus(item), now);
};

export const markNotApplicable = (record, { itemId }, { now }) => {
  const item = rowById(record.items, itemId);
  if (mustBeDone(item)) throw new Refusal("mustBeDone");
  return item.status === "na" ? null : setStatus(record, item, "na", now);
};

// `reorder` takes the items of the phase that `item` is in.
const move = (items, item, reorder, detail) => {
  const before = itemsOfPhase(items, item.phase);
  const after = reorder(before);
  const [from, to] = [before, after].map(
    (order) => order.findIndex(({ id }) => id === item.id) + 1,
  );
  if (from === to) return null;
  return {
    items: withOrder(items, after),
    detail: { ...detail, changes: [{ field: "position", from, to }] },
  };
};

// `index` counts within the item's section.
export const moveItem = ({ items }, { itemId, index }) => {
  const item = rowById(items, itemId);
  const detail = { kind: "itemMoved", subject: itemName(items, item), notable: item.blocking };
  return move(items, item, (ofPhase) => movedOver(ofPhase, itemId, index), detail);
};

export const moveSection = ({ items }, { itemId, step }) => {
  const item = rowById(items, itemId);
  const detail = { kind: "sectionMoved", subject: item.section ?? item.title };
  return move(items, item, (ofPhase) => withSectionMoved(ofPhase, itemId, step), detail);
};
