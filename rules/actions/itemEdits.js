// Editing and deleting items. One item is a selection of one, so both follow the same rules.
import { changesBetween } from "../changes";
import { inListOrder, isBlocker, isDone, mustBeDone, renumbered } from "../checklist";
import { hasDecidingBegun } from "../gate";
import { itemInput, readInput, requireAnswer } from "../inputs";
import { releaseItemFields } from "../records";
import { Refusal } from "../refusals";
import { removalEntry, removalOf } from "../removals";
import { withRows } from "../rows";
import { gatheredInSections, itemName } from "../sections";
import { outdatingOf } from "../stages";
import { PHASES } from "../values";

const FIELDS = [...Object.keys(releaseItemFields), "status"];

const selection = ({ items }, { itemIds }) => {
  const ids = new Set(itemIds);
  const selected = inListOrder(items).filter(({ id }) => ids.has(id));
  if (selected.length === 0 || selected.length < ids.size) throw new Refusal("gone");
  return selected;
};

const questionAbout = (entries, edits) => {
  if (edits[0].next) {
    const waives = entries.some((entry) => entry.how !== "movedToPost" && !isDone(entry));
    return waives ? "waive" : "removeBlockers";
  }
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

// An item that changes phase goes to the end of it, and any item to the end of its new section.
const placed = (items, edits) => {
  const idsChanging = (...fields) =>
    new Set(
      edits.flatMap(({ item, next }) => (fields.some((f) => item[f] !== next[f]) ? item.id : [])),
    );
  const [crossing, moving] = [idsChanging("phase"), idsChanging("phase", "section")];
  const edited = edits.map(({ next }) => next);
  if (moving.size === 0) return withRows(items, edited);

  const all = withRows(inListOrder(items), edited);
  const ordered = [false, true].flatMap((last) =>
    all.filter(({ id }) => crossing.has(id) === last),
  );
  const arrange = (phase) => {
    const own = ordered.filter((item) => item.phase === phase);
    return own.some(({ id }) => moving.has(id)) ? renumbered(gatheredInSections(own, moving)) : own;
  };
  return withRows(items, PHASES.flatMap(arrange));
};

export const editItems = (record, action, { now }) => {
  const edits = selection(record, action).flatMap((item) => {
    const next = { ...item, ...readInput(itemInput, { ...item, ...action.fields }) };
    if (next.status === "na" && mustBeDone(next)) next.status = "open";
    const changes = changesBetween(item, next, FIELDS);
    return changes.length > 0 ? { item, next, changes } : [];
  });
  if (edits.length === 0) return null;

  const items = placed(record.items, edits);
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
  return {
    items: record.items.filter((item) => !selected.has(item)),
    release: removals.release,
    detail: eventOf("Deleted", edits, removals),
  };
};
