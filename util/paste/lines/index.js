// Reads a text into its lines that are not blank. A line has:
//   at       its number in the text, by which the user's marks are kept
//   kind     "box", "entry" (of a list or table), "text", "heading", "code" or "aside"
//   typed    all of it, and `text`, what follows its `bullet` and box
//   gap      whether a blank line stands before it
//   parent   the line that it is indented under, and `heading`, the nearest one over it
import { withBarRows } from "./barRows";
import { unfenced, withBlocks } from "./blocks";
import { withCommands } from "./commands";
import { withHeadings } from "./headings";
import { withParents } from "./parents";
import { findSheet } from "./sheet";
import { splitLines, tidied } from "./split";
import { withTableEntries } from "./tables";
import { withResultsUnboxed } from "./ticks";
import { withWrappedJoined } from "./wrapping";

// Each takes lines and gives lines.
const STEPS = [withHeadings, withCommands, withResultsUnboxed, withWrappedJoined, withParents];

const readMarkdownAndCells = (text, links) => {
  const sources = text.split("\n");
  const markdown = (from, to) =>
    withBarRows(withBlocks(splitLines(sources.slice(from, to), from), links));
  const sheet = findSheet(text);
  return sheet ? [...markdown(0, sheet.from), ...sheet.lines, ...markdown(sheet.to)] : markdown(0);
};

// Also gives the `tables`, with their title columns, and the `links` that the text defines.
export const readLines = (text, marks) => {
  const links = {};
  const found = readMarkdownAndCells(unfenced(tidied(text)), links);
  const { lines, tables } = withTableEntries(found, marks, links);
  return { lines: STEPS.reduce((soFar, step) => step(soFar), lines), tables, links };
};
