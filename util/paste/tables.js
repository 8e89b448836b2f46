// Turns the rows of tables into list entries: one column is the text, and the rest are `details`.
import { groupedBy } from "../../rules/collections";
import { isBox, isFiller, sectionColumnOf, titleColumnOf } from "./columns";
import { RANK } from "./headings";
import { readMarkers } from "./lines";
import { plainOf } from "./markdown";

const planOf = ({ at, header }, rows, marks, env) => {
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const names = Array.from({ length: width }, (_, i) => plainOf(header?.[i] ?? "", env).text);
  const samples = [];
  for (const { cells } of rows) {
    cells.forEach((cell, index) => (samples[index] ||= isBox(cell) ? "" : cell));
  }
  const chosen = marks[at]?.column;
  const column = samples[chosen] ? chosen : titleColumnOf(names, rows);
  return {
    at,
    names,
    column,
    sectionColumn: sectionColumnOf(names),
    boxed: rows.some(({ cells }) => cells.some((cell) => readMarkers(cell).kind === "box")),
    columns: new Map(
      names.flatMap((name, index) => (samples[index] ? [[index, name || samples[index]]] : [])),
    ),
  };
};

const wholeRow = (row) => {
  const typed = row.cells.filter(Boolean).join(" · ");
  return { ...row, typed, text: typed };
};

const entryOf = (row, { names, column, boxed }) => {
  const { text } = readMarkers(row.cells[column] ?? "");
  const details = row.cells.flatMap((cell, index) => {
    if (index === column || !cell || isBox(cell)) return [];
    return names[index] ? `${names[index]}: ${cell}` : cell;
  });
  if (text) return { ...wholeRow(row), kind: boxed ? "box" : "entry", text, details };
  // A lone cell outside the title column names the rows under it.
  const [first, ...others] = row.cells.filter(Boolean);
  const isHeading = first && others.length === 0 && !isFiller(first);
  return { ...wholeRow(row), kind: isHeading ? "heading" : "aside", rank: RANK.row };
};

// Also returns each table's title `column`, and the `columns` that could be.
export const withTables = (lines, marks, env) => {
  const bodies = groupedBy(
    lines.filter(({ kind }) => kind === "row"),
    ({ table }) => table,
  );
  const plans = new Map([...bodies].map(([key, rows]) => [key, planOf(key, rows, marks, env)]));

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
