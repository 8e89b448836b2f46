// Gives each item its `line`, its `indent`, the `notes` that describe it and its nearest `heading`.
import { cleanText } from "../../rules/text";
import { LIMITS } from "../../rules/values";
import { isRemark } from "./itemLines";
import { RANK } from "./lines/headings";
import { endsInColon, isListed, isNumbered, listStyleOf } from "./lines/split";
import { joinWrapped } from "./lines/wrapping";
import { plainOf } from "./markdown";
import { isSectionMark } from "./marks";
import { namesOnlyATime } from "./meaning";

const LABEL_LENGTH = 40;

// A line that introduces the item after it, though nothing marks it as a heading.
const isLabel = (previous = {}, line, next, itemLines, mark) => {
  if (!itemLines.has(next) || next.kind === "heading" || next.parent) return false;
  if (line.parent || line.table) return false;
  if (isSectionMark(mark) && mark.taken === undefined) return true;
  if (line.text.length > LABEL_LENGTH || isRemark(line)) return false;
  const isName = !/[.。!]$|[:：]|^</.test(line.text);
  const saysSo = endsInColon(line) || namesOnlyATime(line.text);
  // In one numbered list, a step without a box is no title of the next step.
  if (line.kind === "entry" && isNumbered(line)) {
    return !isNumbered(previous) && !isNumbered(next) && (isName || saysSo);
  }
  if (line.kind !== "text") return line.kind === "entry" && saysSo;
  if (line.gap) return saysSo || (isName && previous.kind !== "heading");
  const endsParagraph = previous.kind === "text" && previous.text.length > LABEL_LENGTH;
  return saysSo && (!endsParagraph || itemLines.has(previous));
};

// The lines that name sections, each with its rank. An item's unboxed parents have none.
const sectionLinesOf = (lines, itemLines, marks) => {
  const ranks = new Map();
  lines.forEach((line, index) => {
    if (line.kind === "heading") {
      // A heading that the user made an item stays a section too, to have its own phase and level.
      if (!itemLines.has(line) || marks[line.at]?.taken) ranks.set(line, line.rank);
    } else if (itemLines.has(line)) {
      const isUnseen = (parent) => parent && !itemLines.has(parent) && !ranks.has(parent);
      for (let { parent } = line; isUnseen(parent); { parent } = parent) ranks.set(parent, null);
    } else if (isLabel(lines[index - 1], line, lines[index + 1], itemLines, marks[line.at])) {
      ranks.set(line, RANK.label);
    }
  });
  return ranks;
};

// A name is not the whole of its line if that has a link or further cells.
const readHeading = (line, links) => {
  const { text, extras } = plainOf(line.text, links);
  const name = cleanText(joinWrapped(text.split("\n")).replace(/[:：]$/, ""));
  return { name, isWhole: extras.length === 0 && !line.details?.length };
};

// The document's title stands over every item. A lone `##` over a list is a section's heading.
const titleOf = (itemLines) => {
  const outermost = (line) => (line.heading ? outermost(line.heading) : line);
  const items = [...itemLines];
  const top = items[0]?.heading && outermost(items[0]);
  if (!top || top.rank >= RANK.label || items.some((line) => outermost(line) !== top)) return null;
  return top.rank === 1 || items.some(({ heading }) => heading !== top) ? top : null;
};

// A heading ends at one of its own rank or above, and with its table. A label such as "Rollback:"
// in the midst of a list ends where that list `resumes`.
const endsAt = (heading, line, rank, resumes) =>
  (!!rank && heading.rank >= rank) ||
  (!!heading.line.table && heading.line.table !== line.table) ||
  (heading.interrupts === resumes && heading.rank >= RANK.bold && endsInColon(heading.line));

// The nearest heading of each line. A heading leads to its `outer` one.
const headingsByLine = (lines, sectionLines, title, links) => {
  const headings = new Map();
  let [current, list] = [null, null];
  for (const line of lines) {
    const rank = line.kind === "heading" ? line.rank : sectionLines.get(line);
    const style = isListed(line) && !line.parent && !rank ? line.kind + listStyleOf(line) : list;
    while (current && endsAt(current, line, rank, style !== list && style)) current = current.outer;
    list = style;
    const outer = line.parent ? headings.get(line.parent) : current;
    const own = sectionLines.has(line) && readHeading(line, links);
    const isTitle = line === title;
    headings.set(line, own ? { ...own, line, rank, outer, isTitle, interrupts: list } : outer);
    if (rank) current = headings.get(line);
  }
  return headings;
};

export const outlineOf = (lines, itemLines, marks, links) => {
  const sectionLines = sectionLinesOf(lines, itemLines, marks);
  const headings = headingsByLine(lines, sectionLines, titleOf(itemLines), links);
  const outline = [];
  // For each line, the item that it is or stands under.
  const holders = new Map();
  let latest = null;
  for (const line of lines) {
    const above = line.kind === "heading" ? null : holders.get(line.parent ?? line.heading);
    holders.set(line, above);
    if (itemLines.has(line)) {
      const heading = headings.get(line);
      const indent = above?.heading === heading ? Math.min(above.indent + 1, LIMITS.indent) : 0;
      latest = { line, heading, indent, notes: [] };
      outline.push(latest);
      holders.set(line, latest);
    } else if (sectionLines.has(line)) {
      latest = null;
    } else if (line.kind !== "aside") {
      // What stands under an item describes it, and so does code or text that follows straight on.
      const followsOn = line.kind === "text" && (!line.gap || isRemark(line));
      latest = line.kind === "code" ? (latest ?? above) : (above ?? (followsOn ? latest : null));
      latest?.notes.push(line);
    }
  }
  return outline;
};
