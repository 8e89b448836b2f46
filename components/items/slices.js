import { weakMapMemoize } from "@reduxjs/toolkit";
import { keyedBy } from "../../rules/collections";
import { depthsOf, sectionsOf } from "../../rules/sections";

// Sections with keys that outlast a change to their items.
export const keyedSections = (ordered, prefix = "") =>
  [...keyedBy("label", sectionsOf(ordered))].map(([key, section]) => ({
    ...section,
    key: `${prefix} ${key}`,
  }));

// The same object for the same row, so that a list redraws only the rows that changed.
const sliceOf = weakMapMemoize((item, depth, opens, closes) => ({ item, depth, opens, closes }));

// The place in its section's card of each item that is shown.
export const slicesOf = ({ label, items }, isShown = () => true) => {
  const depths = depthsOf(items);
  const [first, last] = [items.find(isShown), items.findLast(isShown)];
  return items
    .map(
      (item, at) =>
        isShown(item) && sliceOf(item, depths[at], !label && item === first, item === last),
    )
    .filter(Boolean);
};

export const slicesById = (sections) =>
  new Map(sections.flatMap((section) => slicesOf(section)).map((slice) => [slice.item.id, slice]));
