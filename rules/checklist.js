import { weakMapMemoize } from "@reduxjs/toolkit";
import { groupedBy } from "./collections";
import { withRows } from "./rows";

export const isDone = (item) => item.status === "done";
export const isBlocker = (item) => item.blocking && item.phase === "pre";
export const mustBeDone = (item) => item.blocking || item.level === "required";

// Imported data can hold n/a where it is not allowed, and there it settles nothing.
export const isOutstanding = (item) =>
  item.status === "open" || (item.status === "na" && mustBeDone(item));

export const isNeededBeforeClosing = (item) =>
  item.phase === "post" && mustBeDone(item) && !isDone(item);

export const nextStatus = (item) => {
  if (item.status === "open") return "done";
  return isDone(item) && !mustBeDone(item) ? "na" : "open";
};

export const ITEM_FILTERS = {
  all: () => true,
  open: isOutstanding,
  blockers: (item) => item.blocking,
};

export const byPosition = (items) => [...items].sort((a, b) => a.position - b.position);

const byPhase = weakMapMemoize((items) => groupedBy(byPosition(items), (item) => item.phase));
export const itemsOfPhase = (items, phase) => byPhase(items).get(phase) ?? [];
export const inListOrder = weakMapMemoize((items) =>
  itemsOfPhase(items, "pre").concat(itemsOfPhase(items, "post")),
);

export const progressOf = (items) => ({
  settled: items.length - items.filter(isOutstanding).length,
  total: items.length,
});

// Rows that keep their position keep their identity, so that they are not written again.
const renumbered = (ofPhase) =>
  ofPhase.every((item, at) => at === 0 || item.position > ofPhase[at - 1].position)
    ? ofPhase
    : ofPhase.map((item, position) => (item.position === position ? item : { ...item, position }));

// A release's `items` as they are in `ordered`, with positions that keep that order.
export const withOrder = (items, ordered) =>
  withRows(items, [...groupedBy(ordered, ({ phase }) => phase).values()].flatMap(renumbered));
