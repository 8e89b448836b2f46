// Gives each line its `parent`, which it is indented under, and its `heading`.

// A heading within a list also holds the boxes that stand level with it.
const holds = (outer, line) =>
  outer.indent < line.indent ||
  (outer.indent === line.indent && !!outer.rank && line.kind === "box");

export const withParents = (lines) => {
  const open = [];
  let heading = null;
  return lines.map((line, index) => {
    // A table's sections end with it.
    while (heading?.table && heading.table !== line.table) heading = heading.heading;
    // Code and asides hold nothing, and end no list.
    if (line.kind === "code" || line.kind === "aside") {
      return { ...line, heading, isInList: !!open[0]?.bullet && holds(open[0], line) };
    }
    const previous = lines[index - 1];
    // A list that is set off from a paragraph is no part of it.
    if (previous?.kind === "text" && line.kind !== "text" && line.gap) open.pop();
    while (open.length > 0 && !holds(open.at(-1), line)) open.pop();
    const parent = line.ofColumn ? undefined : open.at(-1);

    if (line.kind === "heading" && !parent) {
      while (heading?.rank >= line.rank) heading = heading.heading;
      heading = { ...line, heading };
      open.length = 0;
      return heading;
    }
    open.push({ ...line, kind: line.kind === "heading" ? "text" : line.kind, parent, heading });
    return open.at(-1);
  });
};
