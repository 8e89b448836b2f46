// Gathers the lines that no section shows, in groups that one tap can make into items.

// As in a runbook, whose steps are headings with commands under them.
const isStep = ({ heading, lines }) =>
  !!heading &&
  lines.some(({ kind }) => kind === "code") &&
  !lines.some(({ kind }) => kind === "entry");

// The lines of a group that become items. The rest of it then describes them.
const startsOf = (group) => {
  if (isStep(group)) return [group.heading];
  const members = new Set(group.lines);
  const outermost = (kind) =>
    group.lines.filter(
      (line) => line.kind === kind && !(members.has(line.parent) && line.parent.kind === kind),
    );
  const paragraphs = outermost("text").filter(({ gap }) => gap);
  const text = paragraphs.length > 1 ? paragraphs : outermost("text");
  const blocks = group.lines.filter(
    ({ kind }, i, all) => kind !== "code" || all[i - 1]?.kind !== "code",
  );
  return [outermost("entry"), text, blocks].find((found) => found.length > 0);
};

const linesShownBy = ({ namedBy, rows }) =>
  namedBy.concat(rows.flatMap(({ line, notes }) => [line, ...notes]));

export const leftOutOf = (lines, sections) => {
  const shown = new Set(sections.flatMap(linesShownBy));
  // A Phase column's heading only repeats a cell of its row.
  const isLeftOut = (line) => !!line && !shown.has(line) && !line.ofColumn;
  const isContent = (line) => isLeftOut(line) && line.kind !== "heading";
  const groups = [];
  lines.forEach((line, index) => {
    if (!isLeftOut(line)) return;
    const [previous, next] = [lines[index - 1], lines[index + 1]];
    // A heading names the group under it, and with nothing under it is itself a line.
    const isHeading = line.kind === "heading";
    if (isHeading && isContent(next)) groups.push({ heading: line, lines: [] });
    else if (!isLeftOut(previous) || (isHeading && isContent(previous)))
      groups.push({ lines: [line] });
    else groups.at(-1).lines.push(line);
  });
  return groups.map((group) => ({
    heading: group.heading?.text ?? null,
    lines: group.lines.map(({ at, typed }) => ({ at, text: typed })),
    starts: startsOf(group).map(({ at }) => at),
    isStep: isStep(group),
  }));
};
