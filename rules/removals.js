// No blocking item leaves silently: each removal stays listed on its release.
import { pick } from "./collections";
import { isBlocker, isDone } from "./checklist";
import { removedItemFields } from "./records";
import { itemName } from "./sections";

// How `item` stops blocking by becoming `next`, which is null for a deletion. Null if it does not.
export const removalOf = (item, next) => {
  if (!item.blocking) return null;
  if (!next) return "deleted";
  if (!next.blocking) return "unflagged";
  return isBlocker(item) && !isBlocker(next) ? "movedToPost" : null;
};

export const removalEntry = (items, item, circumstances) => ({
  itemId: item.id,
  name: itemName(items, item),
  ...pick(item, Object.keys(removedItemFields)),
  ...circumstances,
});

export const blocksAgain = (entry, item) =>
  !!item && (entry.phase === "pre" ? isBlocker(item) : item.blocking);

export const removedBlockersOf = ({ release, items }) => {
  if (release.removedBlockers.length === 0) return [];
  const blocking = new Map(items.filter((item) => item.blocking).map((item) => [item.id, item]));
  return release.removedBlockers.map((entry) => ({
    ...entry,
    name: entry.name ?? entry.title,
    restored: blocksAgain(entry, blocking.get(entry.itemId)),
  }));
};

// A removal has a reason exactly when deciding had begun. Any other was only drafting the list,
// unless a template had asked for the item.
export const isStillMissed = (entry) =>
  !entry.restored && !!(entry.reason || entry.sourceTemplateId);

export const lastOfEachItem = (entries) => [
  ...new Map(entries.map((entry) => [entry.itemId, entry])).values(),
];

export const waivedBlockers = (record) =>
  lastOfEachItem(removedBlockersOf(record).filter(({ phase }) => phase === "pre")).filter(
    (entry) => isStillMissed(entry) && !isDone(entry),
  );

// A deleted blocker that is typed in again is the same check: the new item takes over its entries
// and its template. An item that was there all along, or is renamed, never stands in for it.
export const takeOverRemovals = ({ release, items }, typed) => {
  const present = new Set(items.map(({ id }) => id));
  const deleted = lastOfEachItem(release.removedBlockers).filter(
    ({ itemId }) => !present.has(itemId),
  );
  const successors = new Map();
  const added = typed.map((item) => {
    const alike = deleted.filter(
      ({ itemId, title, section }) =>
        title === item.title && section === item.section && !successors.has(itemId),
    );
    const entry = alike.findLast(({ phase }) => phase === item.phase) ?? alike.at(-1);
    if (!entry) return item;
    successors.set(entry.itemId, item.id);
    return { ...item, sourceTemplateId: entry.sourceTemplateId };
  });
  const removedBlockers = release.removedBlockers.map((entry) => ({
    ...entry,
    itemId: successors.get(entry.itemId) ?? entry.itemId,
  }));
  return { added, removedBlockers };
};
