// The user's choices in the preview, by the number of the line that each is about:
// `dropped`, `blocking` and `taken` for a row, `phase`, `level` and `skipped` for a section's
// heading, and `column` for a table's first line. On a heading that is an item, the section's
// choices reach the next such headings only if they are marked `onward`.
import { groupedBy } from "../../rules/collections";
import { readMarkers, tidied } from "./lines/split";

// A corrected line is looked for within this many lines of where it was.
const NEAR = 50;

export const withMark = (marks, lineNumbers, change) => ({
  ...marks,
  ...Object.fromEntries(lineNumbers.map((at) => [at, { ...marks[at], ...change }])),
});

export const isSectionMark = ({ phase, level, skipped } = {}) =>
  !!phase || !!level || skipped !== undefined;

// Sets the section or the runbook's step that is `at` a line, and every later section.
export const withPostFrom = (marks, sections, at) => {
  const later = sections.filter(({ rows }) => at === "top" || rows[0].line.at >= at);
  const places = [at, ...later.map((section) => section.at)];
  return withMark(marks, places, { phase: "post", onward: true });
};

// How much of two lists or strings is the same at the start, and then at the end.
const sharedEnds = (a, b) => {
  const shortest = Math.min(a.length, b.length);
  let [start, end] = [0, 0];
  while (start < shortest && a[start] === b[start]) start += 1;
  while (start + end < shortest && a[a.length - 1 - end] === b[b.length - 1 - end]) end += 1;
  return { start, end, shortest };
};

// 0 for two lines that have too little in common for one to be the other, corrected.
const likeness = (old, current) => {
  const { start, end, shortest } = sharedEnds(old, current);
  return (start + end) * 2 > shortest ? start + end : 0;
};

const withoutMarkers = (line) => readMarkers(line.trim()).text;

// Moves each mark to where its line stands after an edit. The mark of a line that has gone waits
// under its words, in case they were cut to be pasted elsewhere.
export const marksAfterEdit = (marks, oldText, newText) => {
  if (Object.keys(marks).length === 0) return marks;
  if (!newText) return {};
  const [old, current] = [oldText, newText].map((text) => tidied(text).split("\n"));
  const { start, end } = sharedEnds(old, current);
  const [removed, added] = [old, current].map((all) =>
    all.slice(start, all.length - end).map(withoutMarkers),
  );
  const isOneOfMany = removed.length === 1 && added.length === 1 && old.filter(Boolean).length > 1;
  const known = new Set(removed);
  const places = [...added.keys()];
  const placesOfWords = groupedBy(places, (index) => added[index]);
  const moved = {};

  const placeAmongAdded = (words, offset) => {
    const isFree = (index) => !moved[start + index];
    if (added[offset] === words && isFree(offset)) return offset;
    const same = placesOfWords.get(words)?.find(isFree);
    if (same >= 0 || removed[offset] === undefined) return same;
    if (isOneOfMany && added[0]) return 0;
    const near = places.slice(Math.max(0, offset - NEAR), offset + NEAR);
    const scores = near.map((i) =>
      isFree(i) && !known.has(added[i]) ? likeness(words, added[i]) : 0,
    );
    return near[scores.indexOf(Math.max(1, ...scores))];
  };
  const keyAfterEdit = (key) => {
    const at = Number(key);
    if (key === "top" || at < start) return key;
    if (at >= old.length - end) return at + current.length - old.length;
    const words = removed[at - start] ?? key.slice("gone ".length);
    const place = placeAmongAdded(words, at - start);
    return place >= 0 ? start + place : `gone ${words}`;
  };
  for (const [key, mark] of Object.entries(marks)) moved[keyAfterEdit(key)] = mark;
  return moved;
};
