import { itemName } from "./sections";
import { isKnownEventKind } from "./values";

// Null for an event that can only show its summary.
export const detailOf = ({ detail }) => (isKnownEventKind(detail?.kind) ? detail : null);

// Key events hides these kinds, unless the event is marked `notable` or names a blocker.
export const ROUTINE_EVENTS = ["itemMarked", "itemMoved", "readingAdded"];

// For the events of an item that was flagged later, and for those stored without the mark.
export const blockerNames = ({ release, items }) => [
  ...new Set([
    ...items.flatMap((item) => (item.blocking ? [item.title, itemName(items, item)] : [])),
    ...release.removedBlockers.map(({ title }) => title),
  ]),
];
