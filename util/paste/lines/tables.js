// Turns the rows of tables into list entries: one column is the text, and the rest are `details`.
import { groupedBy } from "../../../rules/collections";
import { plainOf } from "../markdown";
import { isBox, isFiller, namesTasks, sectionColumnOf, titleColumnOf } from "./columns";
import { RANK } from "./headings";
import { readMarkers } from "./split";

// How a table is read: its title `column`, the `choices` for that, and what its rows are.
const planOf = ({ at, header }, rows, marks, links) => {
  const columns = [];
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      columns[index] ??= [];
      if (cell && !isBox(cell)) columns[index].push(cell);
    });
  }
  const names = columns.map((_, index) => plainOf(header?.[index] ?? "", links).text);
  const boxes = rows.flatMap(({ cells }) =>
    cells.map(readMarkers).filter(({ kind }) => kind === "box"),
  );
  const chosen = marks[at]?.column;
  return {
    at,
    names,
    column: columns[chosen]?.length ? chosen : titleColumnOf(names, columns),
    choices: new Map(
      columns.flatMap(([sample], index) => (sample ? [[index, names[index] || sample]] : [])),
    ),
    sectionColumn: sectionColumnOf(names),
    kind: boxes.length > 0 ? "box" : "entry",
    isTick: boxes.length > 0 && boxes.every(({ isTick }) => isTick),
    isLookUp: !!header && !names.some(namesTasks),
  };
};

const wholeRow = (row) => {
  const typed = row.cells.filter(Boolean).join(" · ");
  return { ...row, typed, text: typed };
};

const entryOf = (row, { names, column, kind, isTick, isLookUp }) => {
  const { text } = readMarkers(row.cells[column] ?? "");
  const details = row.cells.flatMap((cell, index) => {
    if (index === column || !cell || isBox(cell)) return [];
    return { name: names[index], cell };
  });
  if (text) return { ...wholeRow(row), kind, isTick, isLookUp, text, details };
  // A lone cell outside the title column names the rows under it.
  const [first, ...others] = row.cells.filter(Boolean);
  const isHeading = first && others.length === 0 && !isFiller(first);
  return { ...wholeRow(row), kind: isHeading ? "heading" : "aside", rank: RANK.row };
};

export const withTableEntries = (lines, marks, links) => {
  const bodies = groupedBy(
    lines.filter(({ kind }) => kind === "row"),
    ({ table }) => table,
  );
  const plans = new Map([...bodies].map(([key, rows]) => [key, planOf(key, rows, marks, links)]));

  let section = null;
  const read = lines.flatMap((line) => {
    if (line.kind !== "row") {
      section = null;
      return line.cells ? wholeRow(line) : line;
    }
    const plan = plans.get(line.table);
    const entry = entryOf(line, plan);
    // An empty cell is one that was merged with the cell above.
    const name = plan.sectionColumn !== plan.column && line.cells[plan.sectionColumn];
    if (!name || name === section || !entry.details) return entry;
    section = name;
    return [{ ...entry, kind: "heading", rank: RANK.column, text: name, ofColumn: true }, entry];
  });
  return { lines: read, tables: [...plans.values()] };
};
