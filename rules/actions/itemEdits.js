// Editing and deleting items. One item is a selection of one, so both follow the same rules.
import { changesBetween } from "../changes";
import { inListOrder, isBlocker, isDone, mustBeDone, withOrder } from "../checklist";
import { hasDecidingBegun } from "../gate";
import { itemInput, readInput, requireAnswer } from "../inputs";
import { keeping } from "../nesting";
import { withEdited } from "../placing";
import { releaseItemFields } from "../records";
import { Refusal } from "../refusals";
import { removalEntry, removalOf } from "../removals";
import { withRows } from "../rows";
import { itemName } from "../sections";
import { outdatingOf } from "../stages";

const FIELDS = [...Object.keys(releaseItemFields), "status"];

const selection = ({ items }, { itemIds }) => {
  const ids = new Set(itemIds);
  const selected = inListOrder(items).filter(({ id }) => ids.has(id));
  if (selected.length === 0 || selected.length < ids.size) throw new Refusal("gone");
  return selected;
};

const CALLED_WAIVING = ["unflagged", "downgraded", "movedToPre"];

const questionAbout = (entries, edits) => {
  if (edits[0].next) return "removeBlockers";
  if (edits.length > 1) return "deleteWithBlockers";
  return entries[0].blocking ? "removeBlockers" : "deleteNeeded";
};

// Lists the removals among `edits` ({ item, next }). Once deciding has begun, they need a reason,
// and that one question also tells of any `outdating`. `names` are those of the blocking items.
const removalsIn = (record, edits, action, { now, outdating }) => {
  const { release, items } = record;
  const entries = edits.flatMap(({ item, next }) => {
    const how = removalOf(record, item, next);
    return how ? removalEntry(items, item, { how, at: now }) : [];
  });
  const namesOf = (some) => some.map(({ name }) => name);
  const question = {
    names: namesOf(entries),
    count: entries.length,
    total: edits.length,
    waives: entries.some((entry) => CALLED_WAIVING.includes(entry.how) && !isDone(entry)),
    needsReason: true,
    ...outdating,
  };
  const asks = entries.length > 0 && hasDecidingBegun(record);
  const reason = asks ? requireAnswer(action, questionAbout(entries, edits), question) : null;
  const listed = entries.map((entry) => ({ ...entry, reason }));
  return {
    names: namesOf(entries.filter(({ blocking }) => blocking)),
    reason,
    release: { removedBlockers: [...release.removedBlockers, ...listed] },
  };
};

const eventOf = (verb, edits, { names, reason }) => {
  if (edits.length === 1) {
    const [{ name, changes }] = edits;
    const kind = names.length > 0 ? "blockerRemoved" : `item${verb}`;
    return { kind, subject: name, changes, reason };
  }
  const changes = [
    ...names.map((name) => ({ field: "blockerRemoved", to: name })),
    ...edits.flatMap((edit) => edit.changes.map((change) => ({ ...change, label: edit.name }))),
  ];
  return { kind: `items${verb}`, titles: edits.map(({ name }) => name), changes, reason };
};

const withFields = (item, fields) => {
  const next = { ...item, ...readInput(itemInput, { ...item, ...fields }) };
  return next.status === "na" && mustBeDone(next) ? { ...next, status: "open" } : next;
};

export const editItems = (record, action, { now }) => {
  const before = inListOrder(record.items);
  const edited = selection(record, action).map((item) => withFields(item, action.fields));
  const after = withEdited(before, edited);
  // An item that goes along with its parent is edited too, and is asked about like any other.
  const chosen = new Set(action.itemIds);
  const edits = withRows(before, after).flatMap((next, at) => {
    const changes = changesBetween(
      before[at],
      next,
      chosen.has(next.id) ? FIELDS : ["phase", "section"],
    );
    return changes.length > 0 ? { item: before[at], next, changes } : [];
  });
  if (edits.length === 0) return null;

  const items = withOrder(record.items, after);
  const named = edits.map((edit) => ({ ...edit, name: itemName(items, edit.next) }));
  const outdatedBy = named
    .filter(({ item, next }) => isBlocker(next) && !isBlocker(item))
    .map(({ item, name }) => ({ kind: item.blocking ? "movedToPre" : "flagged", subject: name }));
  const outdating = outdatingOf(record, outdatedBy);
  const removals = removalsIn(record, edits, action, { now, outdating });
  const onlyNote = edits.length === 1 && edits[0].changes.every(({ field }) => field === "note");
  return {
    items,
    release: removals.release,
    outdatedBy,
    detail: eventOf(onlyNote ? "Noted" : "Edited", named, removals),
  };
};

const LAST_STATE = ["phase", "section", "level", "blocking", "status", "note"];

export const deleteItems = (record, action, { now }) => {
  const selected = new Set(selection(record, action));
  const edits = [...selected].map((item) => ({
    item,
    next: null,
    name: itemName(record.items, item),
    changes: changesBetween(item, null, selected.size === 1 ? LAST_STATE : ["status", "note"]),
  }));
  const removals = removalsIn(record, edits, action, { now });
  const names = edits.map(({ name }) => name);
  requireAnswer(action, "deleteItems", { names, count: names.length });
  if (selected.size === 1 && removals.names.length > 0) {
    edits[0].changes.unshift({ field: "blockerDeleted", to: names[0] });
  }
  const stays = (item) => !selected.has(item);
  return {
    items: withRows(record.items.filter(stays), keeping(inListOrder(record.items), stays)),
    release: removals.release,
    detail: eventOf("Deleted", edits, removals),
  };
};
