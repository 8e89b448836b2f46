// No blocking item leaves silently, nor, after a Go, an open required post-release one. Each removal
// stays listed on its release, in an entry whose `blocking` says which of the two it was.
import { weakMapMemoize } from "@reduxjs/toolkit";
import { isBlocker, isDone, isNeededBeforeClosing } from "./checklist";
import { pick } from "./collections";
import { hasDecidingBegun, isGo } from "./gate";
import { removedItemFields } from "./records";
import { itemName } from "./sections";

// How `item` is removed by becoming `next`, which is null for a deletion. Null if it is not.
export const removalOf = ({ decisions }, item, next) => {
  if (!item.blocking && !(isNeededBeforeClosing(item) && decisions.some(isGo))) return null;
  if (!next) return "deleted";
  if (next.blocking) return isBlocker(item) && !isBlocker(next) ? "movedToPost" : null;
  if (item.blocking) return "unflagged";
  if (next.phase === "pre") return "movedToPre";
  return next.level === "required" ? null : "downgraded";
};

export const removalEntry = (items, item, circumstances) => ({
  itemId: item.id,
  name: itemName(items, item),
  ...pick(item, Object.keys(removedItemFields)),
  ...circumstances,
});

// Whether `item` is again what the entry took away.
export const isRestoredBy = (entry, item) => {
  if (!item) return false;
  if (entry.phase === "pre") return isBlocker(item);
  return item.blocking || (!entry.blocking && item.phase === "post" && item.level === "required");
};

const byId = weakMapMemoize((items) => new Map(items.map((item) => [item.id, item])));

export const removalsOf = ({ release, items }) =>
  release.removedBlockers.map((entry) => ({
    ...entry,
    name: entry.name ?? entry.title,
    restored: isRestoredBy(entry, byId(items).get(entry.itemId)),
  }));

// An entry that was stored without the mark knows only of a blocker that was unmet when removed.
const isUnmet = (entry) => entry.unmet ?? (entry.phase === "pre" && !isDone(entry));

// Brings each entry's `unmet` up to date. A blocker's stays once it is set, since the Go may have
// been given without it. A post-release item can still be made up for.
export const withUnmetMarks = ({ release, items }) =>
  release.removedBlockers.map((entry) => {
    const item = byId(items).get(entry.itemId);
    const isOpen = item ? !isDone(item) : (entry.unmet ?? !isDone(entry));
    return { ...entry, unmet: isOpen || (entry.phase === "pre" && isUnmet(entry)) };
  });

// A removal has a reason exactly when it needed one. Any other was only drafting the list, unless
// a template had asked for the item.
export const isStillMissed = (entry) =>
  !entry.restored && !!(entry.reason || entry.sourceTemplateId);

export const lastOfEachItem = (entries) => [
  ...new Map(entries.map((entry) => [entry.itemId, entry])).values(),
];

// One entry for each waived item. One that left both phases counts as a waived blocker.
export const waiversOf = weakMapMemoize((record) => {
  const entries = removalsOf(record);
  const ofPost = entries.filter(({ phase, reason }) => phase === "post" && reason);
  const ofPre = lastOfEachItem(entries.filter(({ phase }) => phase === "pre"));
  return lastOfEachItem([...ofPost, ...ofPre].filter((one) => isStillMissed(one) && isUnmet(one)));
});

export const wouldUnflaggingWaive = (record, item) =>
  item.blocking &&
  !isDone(item) &&
  (hasDecidingBegun(record) || (isBlocker(item) && !!item.sourceTemplateId));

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
