// Turns a paste, { text, phase, marks }, into its preview and its items. Read from here down: each
// stage is a file, and none changes what it is given.
import { lruMemoize } from "@reduxjs/toolkit";
import { withChoices } from "./choices";
import { withGuesses } from "./guesses";
import { pickItemLines } from "./itemLines";
import { leftOutOf } from "./leftOut";
import { itemsRefusalOf, lengthRefusalOf } from "./limits";
import { readLines } from "./lines";
import { outlineOf } from "./outline";
import { rowsOf } from "./rows";
import { groupInSections } from "./sections";

const NO_MARKS = {};
const NO_PREVIEW = { sections: [], tables: [], leftOut: [], leftOutCount: 0, items: [] };

// `phase` is for the sections whose heading names none, and `marks` are the user's choices.
export const emptyPaste = (phase = "pre") => ({ text: "", phase, marks: NO_MARKS });

const resolve = lruMemoize((text, marks, phase, fixedPhase) => {
  const tooLong = lengthRefusalOf(text);
  if (tooLong) return { ...NO_PREVIEW, refusal: tooLong };

  // 1. The text becomes lines, each with its kind and with the line and heading that hold it.
  const { lines, tables, links } = readLines(text, marks);
  // 2. Of the lines, a set is picked to be the items.
  const itemLines = pickItemLines(lines, marks);
  // 3. Those become an outline: each with the lines that describe it and the headings over it.
  const outline = outlineOf(lines, itemLines, marks, links);
  // 4. The outline is worded as rows, each with a title and a description.
  const rows = rowsOf(outline, links);
  if (rows.length < outline.length) return { ...NO_PREVIEW, refusal: itemsRefusalOf(rows) };
  // 5. Each row gets a guess at its phase and level, from its headings.
  const guessedRows = withGuesses(rows);
  // 6. Neighbouring rows with the same heading and guess become a section.
  const guessedSections = groupInSections(guessedRows, marks);
  // 7. The user's choices go over the guesses, which gives each section its items.
  const sections = withChoices(guessedSections, { marks, phase, fixedPhase });
  // 8. The lines that no section shows are gathered in groups, as Left out.
  const leftOut = leftOutOf(lines, sections);

  const items = sections.flatMap((section) => section.items);
  const leftOutCount = leftOut.reduce((sum, group) => sum + group.lines.length, 0);
  return { sections, tables, leftOut, leftOutCount, items, refusal: itemsRefusalOf(items) };
});

// The editor, its summary and the save share one result. A template has a `fixedPhase`.
export const resultOfPaste = ({ text, marks, phase, fixedPhase = false }) =>
  resolve(text, marks, phase, fixedPhase);

export const itemsOfPaste = (paste) => {
  const { items, refusal } = resultOfPaste(paste);
  if (refusal) throw refusal;
  return items;
};
