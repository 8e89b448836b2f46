// Picks the lines that become items.
import { groupedBy } from "../../rules/collections";
import { isCommand } from "./lines/commands";
import { endsInColon, isListed, isNumbered } from "./lines/split";
import { namesBackground, namesOnlyATime, startsWithNumber, topicOf } from "./meaning";

// ❌ or [必], where the lines beside it have a box.
const MARK = /^(?:[❌❎]|[[［][^\]\d][\]］](?![(:]))/u;

export const isRemark = ({ text, parent }) =>
  /^[※→✅✔✓]/.test(text) || (!!parent && /^[a-z$./]/.test(text));

// A ✅ also decorates lists that are no checklists, so it does not push the other lists out.
const isSquare = ({ kind, isTick }) => kind === "box" && !isTick;

const isStep = (line) => line.kind === "entry" && (line.table ? !line.isLookUp : isNumbered(line));

const isOwnCommand = ({ kind, text, parent, isInList }) =>
  kind === "code" ? !isInList : kind === "text" && !parent && isCommand(text);

const isBackground = (heading) => !!heading && !heading.table && namesBackground(heading.text);

// A runbook's numbered headings that have a command and no steps under them. Beside those, a
// numbered heading with only text under it is a step too.
const stepHeadingsOf = (lines, parts) => {
  const numbered = lines.filter(
    ({ kind, table, text }) => kind === "heading" && !table && startsWithNumber(text),
  );
  const steps = lines.filter((line) => line.kind === "box" || isStep(line)).concat(numbered);
  const overSteps = new Set();
  for (const step of steps) {
    for (let { heading } = step; heading; { heading } = heading) overSteps.add(heading);
  }
  const candidates = numbered.filter((line) => !overSteps.has(line) && !isBackground(line));
  const hasCommand = (line) => parts.get(line)?.some(isOwnCommand);
  const runbooks = new Set(candidates.filter(hasCommand).map(({ heading }) => heading));
  const isTextStep = (line) => runbooks.has(line.heading) && !parts.get(line)?.some(isListed);
  return new Set(candidates.filter((line) => hasCommand(line) || isTextStep(line)));
};

// The kind of line that makes the items: boxes, or else entries, or else text, or else headings.
const itemKindOf = (lines, stepHeadings) => {
  if (lines.some(isSquare)) return "box";
  const outermost = lines.filter(({ parent }) => !parent);
  if (stepHeadings.size > 0 || outermost.some(isListed)) return "entry";
  const plain = outermost.filter(({ kind }) => kind === "text");
  if (plain.length === 0) return "heading";
  // Bullets under plain lines describe them, unless most of those lines only introduce bullets.
  const parents = new Set(lines.filter(isListed).map(({ parent }) => parent));
  const labels = plain.filter((line) => parents.has(line) && endsInColon(line));
  return labels.length * 2 > plain.length ? "entry" : "text";
};

// Such a line names a section. In the midst of plain lines, "Rollback" is one more thing to check.
const introduces = (line, next) => {
  if (next?.kind !== line.kind) return false;
  if (line.kind === "entry") return next.parent === line && namesOnlyATime(line.text);
  const isTime = namesOnlyATime(line.text) && (line.gap || topicOf(line.text) !== "failure");
  return !isRemark(next) && (isTime || endsInColon(line));
};

const tasksIn = (part, itemKind) => {
  const hasBoxes = part.some(({ kind }) => kind === "box");
  const hasSquares = part.some(isSquare);
  return part.filter((line, index) => {
    if (line.kind === "box") return true;
    if (line.kind !== "entry" && line.kind !== "text") return line.kind === itemKind;
    if (hasBoxes && MARK.test(line.text)) return true;
    const isTask =
      line.kind === "entry"
        ? itemKind === "entry" || (itemKind === "box" && !hasSquares && isStep(line))
        : itemKind === "text" && !isRemark(line) && line.parent?.kind !== "entry";
    return isTask && !introduces(line, part[index + 1]);
  });
};

// Lists under a heading such as Contents, and look-up tables, count only if there is nothing else.
const guessedTasksOf = (parts, stepHeadings, itemKind) => {
  const [tasks, background] = [new Set(stepHeadings), new Set()];
  for (const [heading, part] of parts) {
    if (stepHeadings.has(heading)) continue;
    const isForReading = isBackground(heading);
    for (const line of tasksIn(part, itemKind)) {
      (line.kind === "entry" && (isForReading || line.isLookUp) ? background : tasks).add(line);
    }
  }
  return tasks.size > 0 ? tasks : background;
};

export const pickItemLines = (lines, marks) => {
  // A part is what stands directly under one heading.
  const parts = groupedBy(lines, ({ heading }) => heading);
  const stepHeadings = stepHeadingsOf(lines, parts);
  const itemKind = itemKindOf(lines, stepHeadings);
  const tasks = guessedTasksOf(parts, stepHeadings, itemKind);

  const [items, underItems] = [new Set(), new Set()];
  for (const line of lines) {
    if (items.has(line.parent) || underItems.has(line.parent)) underItems.add(line);
    const describesItem = underItems.has(line) && line.kind !== "box" && itemKind !== "text";
    // A line that the user made blocking stays an item, whatever is guessed of it later.
    const isChosen = !line.ofColumn && (marks[line.at]?.taken ?? marks[line.at]?.blocking);
    if (isChosen || (tasks.has(line) && !describesItem)) items.add(line);
  }
  return items;
};
