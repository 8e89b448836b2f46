// Gives each line a `role`: "item", "section", "note" (of its `owner`), or none, to be left out.
import { backgroundOf } from "./background";
import { RANK } from "./headings";
import { isNumbered, looksLikeCommand } from "./lines";
import { namesOnlyATime } from "./meaning";

const LABEL_LENGTH = 40;
const endsInColon = ({ text }) => /[:：]\**$/.test(text.slice(-3));

// A heading within a list also holds the boxes that stand level with it.
const holds = (outer, line) =>
  outer.indent < line.indent ||
  (outer.indent === line.indent && !!outer.rank && line.kind === "box");

// A line's `parent` is the nearest line above that holds it.
const findParents = (lines) => {
  let open = [];
  lines.forEach((line, index) => {
    if (line.kind === "code" || line.kind === "aside") return;
    const previous = lines[index - 1];
    // A list that is set off from a paragraph is no part of it.
    if (previous?.kind === "text" && !previous.rank && line.kind !== "text" && line.gap) open.pop();
    while (open.length > 0 && !holds(open[open.length - 1], line)) open.pop();
    if (!line.ofColumn) line.parent = open[open.length - 1];
    // Under an entry, # starts the comment of a command.
    if (line.kind === "heading" && line.parent) line.kind = "text";
    if (line.kind === "heading") open = [];
    else open.push(line);
  });
};

// The kind of line that makes the items: boxes, or else entries, or else text, or else headings.
const itemKindOf = (lines) => {
  if (lines.some(({ kind }) => kind === "box")) return "box";
  const outermost = lines.filter(({ parent }) => !parent);
  if (outermost.some(({ kind }) => kind === "entry")) return "entry";
  const plain = outermost.filter(({ kind }) => kind === "text");
  if (plain.length === 0) return "heading";
  // Bullets under plain lines describe them, unless most of those lines only introduce bullets.
  const parents = new Set(lines.map(({ kind, parent }) => kind === "entry" && parent));
  const labels = plain.filter(
    (line) => parents.has(line) && (endsInColon(line) || namesOnlyATime(line.text)),
  );
  return labels.length * 2 > plain.length ? "entry" : "text";
};

const isRemark = (line) =>
  /^[※→]/.test(line.text) || (!!line.parent && looksLikeCommand(line.text));

const makesItem = (line, next, itemKind) => {
  if (line.kind !== itemKind) return false;
  if (itemKind === "entry") {
    return (
      !line.above && !(next?.parent === line && next.kind === "entry" && namesOnlyATime(line.text))
    );
  }
  if (itemKind !== "text") return true;
  if (isRemark(line) || line.parent?.kind === "entry") return false;
  const leadsLines = next?.kind === "text" && !isRemark(next);
  return !(leadsLines && (endsInColon(line) || namesOnlyATime(line.text)));
};

// `above` is the nearest item that a line is indented under.
const findItems = (lines, marks) => {
  const itemKind = itemKindOf(lines);
  const background = backgroundOf(lines, itemKind);
  lines.forEach((line, index) => {
    line.above = line.parent?.role === "item" ? line.parent : line.parent?.above;
    line.taken = marks[line.at]?.taken && !line.ofColumn;
    const isTask = !background.has(line) && makesItem(line, lines[index + 1], itemKind);
    if (line.taken || isTask) line.role = "item";
  });
};

// A line that introduces the items after it, though nothing marks it as a heading.
const isLabel = (line, previous) => {
  if (line.cells || (line.kind !== "text" && line.kind !== "entry")) return false;
  if (line.text.length <= 2 * LABEL_LENGTH && endsInColon(line)) return true;
  if (namesOnlyATime(line.text)) return true;
  const standsOut =
    line.kind === "text" ? line.gap && previous?.kind !== "heading" : isNumbered(line);
  return standsOut && line.text.length <= LABEL_LENGTH && !/[.。!]$|[:：]|^[<※]/.test(line.text);
};

const findSections = (lines) => {
  lines.forEach((line, index) => {
    if (line.kind === "heading") line.role ??= "section";
    if (line.role !== "item") return;
    for (let { parent } = line; parent && !parent.role; { parent } = parent)
      parent.role = "section";
    const previous = lines[index - 1];
    if (!previous || previous.role || previous.parent || line.parent) return;
    // In one numbered list, a step without a box is no title of the next step.
    if (isNumbered(previous) && (isNumbered(line) || isNumbered(lines[index - 2] ?? {}))) return;
    if (isLabel(previous, lines[index - 2]))
      Object.assign(previous, { role: "section", rank: RANK.label });
  });
};

// What is indented under an item describes it, and so does code or text that follows straight on.
const findNotes = (lines) => {
  let latest = null;
  for (const line of lines.filter(({ kind, role }) => kind !== "aside" || role)) {
    if (!line.role) {
      const followsOn =
        line.kind === "code" ||
        (line.kind === "text" && (!line.gap || isRemark(line) || latest?.kind === "heading"));
      line.owner = line.above ?? (followsOn ? latest : null);
      if (line.owner) line.role = "note";
    }
    latest = line.role === "item" ? line : line.owner;
  }
};

export const outlined = (lines, marks) => {
  findParents(lines);
  findItems(lines, marks);
  findSections(lines);
  findNotes(lines);
  return lines;
};
