// Reads a pasted text, step by step, into sections of rows and the lines that are left out.
import { unfenced, withBlocks } from "./blocks";
import { withHeadings } from "./headings";
import { notesByOwner, rowsOf } from "./items";
import { leftOutOf } from "./leftOut";
import { linesOf, tidied } from "./lines";
import { outlined } from "./outline";
import { sectionsOf } from "./sections";
import { findSheet } from "./sheet";
import { withTables } from "./tables";
import { withWrappedJoined } from "./wrapping";

const readLines = (text, env) => {
  const sheet = findSheet(text);
  if (!sheet) return withBlocks(linesOf(text, 0), env);
  const around = (from, to) =>
    withBlocks(linesOf(text.split("\n").slice(from, to).join("\n"), from), env);
  return [...around(0, sheet.from), ...sheet.lines, ...around(sheet.to)];
};

// Of the `marks`, only lines that were `taken` in and a table's title `column` count here.
export const previewOfPaste = (text, marks = {}) => {
  // Holds the link definitions that markdown-it finds.
  const env = {};
  const { lines, tables } = withTables(readLines(unfenced(tidied(text)), env), marks, env);
  const outline = outlined(withWrappedJoined(withHeadings(lines)), marks);
  const notes = notesByOwner(outline);
  const sections = sectionsOf(outline, env).map(({ lines: own, ...section }) => ({
    ...section,
    rows: rowsOf(own, notes, env),
  }));
  return { sections, tables, leftOut: leftOutOf(outline) };
};
