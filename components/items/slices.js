import { weakMapMemoize } from "@reduxjs/toolkit";
import { keyedBy } from "../../rules/collections";
import { ancestorsIn, sectionsOf } from "../../rules/sections";

// Sections with keys that outlast a change to their items.
export const keyedSections = (ordered, prefix = "") =>
  [...keyedBy("label", sectionsOf(ordered))].map(([key, section]) => ({
    ...section,
    key: `${prefix} ${key}`,
  }));

// The same object for the same row, so that a list redraws only the rows that changed.
const sliceOf = weakMapMemoize((item, depth, opens, closes, parentHidden) => ({
  key: item.id,
  item,
  depth,
  opens,
  closes,
  parentHidden,
}));

// The place in its section's card of each item that is shown. A row whose parent is hidden moves
// out, or it would seem to belong to the row above it.
export const slicesOf = ({ label, items }, isShown = () => true) =>
  items.filter(isShown).map((item, at, shown) => {
    const ancestors = item.indent > 0 ? ancestorsIn(items).get(item.id) : [];
    const depth = ancestors.filter(isShown).length;
    return sliceOf(
      item,
      depth,
      !label && at === 0,
      at === shown.length - 1,
      depth < ancestors.length,
    );
  });
