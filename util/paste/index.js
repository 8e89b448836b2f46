// A paste as its form holds it, { text, phase, marks }, and the items that it comes to.
import { lruMemoize } from "@reduxjs/toolkit";
import { Refusal } from "../../rules/refusals";
import { fitsIn } from "../../rules/text";
import { LIMITS } from "../../rules/values";
import { levelTagOf } from "./meaning";
import { previewOfPaste } from "./preview";

const NO_MARKS = {};

// `phase` is for the sections whose heading names none.
export const emptyPaste = (phase = "pre") => ({ text: "", phase, marks: NO_MARKS });

export const lengthRefusalOf = (text) =>
  fitsIn(text, LIMITS.pastedText) ? null : new Refusal("pasteTooLong", { max: LIMITS.pastedText });

const refusalOf = (items) => {
  if (items.length === 0) return new Refusal("nothingToPaste");
  if (items.length > LIMITS.pastedItems) {
    return new Refusal("tooManyItems", { max: LIMITS.pastedItems });
  }
  const place = 1 + items.findIndex((item) => !fitsIn(item.description ?? "", LIMITS.longText));
  return place ? new Refusal("entryTooLong", { place, max: LIMITS.longText }) : null;
};

// Most marks do not change how the text is read, so they must not cost another reading.
const read = lruMemoize((text, shaping) => previewOfPaste(text, JSON.parse(shaping)));
const shapingOf = (marks) =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(marks)
        .filter(([, { taken, column }]) => taken || column !== undefined)
        .map(([at, { taken, column }]) => [at, { taken, column }]),
    ),
  );

const itemsOf = (section, marks) => {
  const { name, phase, skipped, rows } = section;
  // The children of a dropped row move out, or they would seem to belong to the row above it.
  let keptParents = [];
  return (skipped ? [] : rows).flatMap(({ at, title, description, indent: depth }) => {
    const { dropped, blocking = false } = marks[at] ?? {};
    keptParents = keptParents.filter((parent) => parent < depth);
    if (dropped) return [];
    const indent = keptParents.push(depth) - 1;
    const level = marks[section.at]?.level ?? levelTagOf(title) ?? section.level;
    return { title, description, section: name, indent, level, blocking, phase };
  });
};

const resolve = lruMemoize((text, phase, marks) => {
  const tooLong = lengthRefusalOf(text);
  const { tables, leftOut, ...found } = read(tooLong ? "" : text, shapingOf(marks));
  const sections = found.sections.map((section) => {
    const mark = marks[section.at];
    const chosen = {
      ...section,
      phase: mark?.phase ?? section.guess.phase ?? phase,
      level: mark?.level ?? section.guess.level,
      skipped: !!mark?.skipped,
    };
    return { ...chosen, items: itemsOf(chosen, marks) };
  });
  const items = sections.flatMap((section) => section.items);
  const leftOutCount = leftOut.reduce((sum, { lines }) => sum + lines.length, 0);
  return { sections, tables, leftOut, leftOutCount, items, refusal: tooLong ?? refusalOf(items) };
});

// The preview with the user's choices applied. The editor, its summary and the save share one.
export const resultOfPaste = ({ text, phase, marks }) => resolve(text, phase, marks);

export const itemsOfPaste = (values) => {
  const { items, refusal } = resultOfPaste(values);
  if (refusal) throw refusal;
  return items;
};
