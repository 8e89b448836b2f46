import { diffArrays } from "diff/lib/diff/array.js";
import { dotted, valueText, withColon, wordFor } from "./values";

// These name a thing that came or went, so they have no old value to show.
const ONE_SIDED = /^(item|blocker)(Added|Deleted|Removed)$/;

// A change as { label, from, to }. An old value that did not exist is null, unless `showNone`.
export const describeChange = (t, { field, label, from, to }, { showNone, timePattern } = {}) => {
  const side = (value) =>
    value === null ? t("common.none") : valueText(t, field, value, timePattern);
  const hasOld = from !== null || (showNone && !ONE_SIDED.test(field));
  return {
    label: dotted(label, field !== "customFields" && wordFor(t, "field", field)),
    from: hasOld ? side(from) : null,
    to: side(to),
  };
};

export const changeText = (t, { label, from, to }) =>
  withColon(t, label, from === null ? to : `${from} → ${to}`);

// Past this many changed lines the text counts as rewritten, and the search stops.
const MOST_CHANGED_LINES = 200;

// Narrows a change of a text of several lines to the lines that differ.
export const changedLinesOf = (change) => {
  const { from, to } = change;
  if (typeof from !== "string" || typeof to !== "string") return change;
  const parts = diffArrays(from.split("\n"), to.split("\n"), { maxEditLength: MOST_CHANGED_LINES });
  if (!parts?.some(({ added, removed }) => !added && !removed)) return change;
  const side = (kind) => {
    const lines = parts.filter((part) => part[kind]).map(({ value }) => value.join("\n"));
    return lines.length > 0 ? `… ${lines.join("\n… ")}` : "…";
  };
  return { ...change, from: side("removed"), to: side("added") };
};
