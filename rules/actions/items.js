// Adding, ticking and moving items.
import { changesBetween } from "../changes";
import { isBlocker, isDone, itemsOfPhase, mustBeDone, nextStatus, renumbered } from "../checklist";
import { itemInput, readInput } from "../inputs";
import { newItems } from "../newItems";
import { Refusal } from "../refusals";
import { takeOverRemovals } from "../removals";
import { rowById, withRow, withRows } from "../rows";
import { gatheredInSections, movedInSection, itemName } from "../sections";
import { LIMITS } from "../values";

const made = (record, inputs, context) => {
  const sources = inputs.map((input) => readInput(itemInput, input));
  return takeOverRemovals(record, newItems(record.release.id, record.items, sources, context));
};

const addition = ({ added, removedBlockers }, items) => ({
  items,
  release: { removedBlockers },
  outdatedBy: added
    .filter(isBlocker)
    .map((item) => ({ kind: "added", subject: itemName(items, item) })),
});

export const addItem = (record, { fields }, context) => {
  const typed = made(record, [fields], context);
  const [item] = typed.added;
  const ordered = [...itemsOfPhase(record.items, item.phase), item];
  const placed = item.section ? renumbered(gatheredInSections(ordered, new Set([item.id]))) : [];
  const items = withRows([...record.items, item], placed);
  const changes = changesBetween(null, item, ["phase", "section", "level", "blocking", "note"]);
  return {
    ...addition(typed, items),
    detail: { kind: "itemAdded", subject: itemName(items, item), changes },
  };
};

export const pasteItems = (record, action, context) => {
  if (action.items.length === 0) throw new Refusal("nothingToPaste");
  if (action.items.length > LIMITS.pastedItems) {
    throw new Refusal("tooManyItems", { max: LIMITS.pastedItems });
  }
  const typed = made(record, action.items, context);
  const { added } = typed;
  const items = [...record.items, ...added];
  const titles = added.map((item) => itemName(items, item));
  const changes = added
    .filter((item) => item.blocking)
    .map((item) => ({ field: "blockerAdded", to: itemName(items, item) }));
  return { ...addition(typed, items), detail: { kind: "itemsPasted", titles, changes } };
};

const marked = ({ items }, item, status, now) => {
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
  return marked(record, item, nextStatus(item), now);
};

export const markNotApplicable = (record, { itemId }, { now }) => {
  const item = rowById(record.items, itemId);
  if (mustBeDone(item)) throw new Refusal("mustBeDone");
  return item.status === "na" ? null : marked(record, item, "na", now);
};

// `index` counts within the item's section.
export const moveItem = ({ items }, { itemId, index }) => {
  const item = rowById(items, itemId);
  const before = itemsOfPhase(items, item.phase);
  const after = movedInSection(before, itemId, index);
  const [from, to] = [before, after].map((order) => order.indexOf(item) + 1);
  if (from === to) return null;
  const changes = [{ field: "position", from, to }];
  return {
    items: withRows(items, renumbered(after)),
    detail: { kind: "itemMoved", subject: itemName(items, item), changes, notable: item.blocking },
  };
};
