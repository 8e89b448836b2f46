// Finds the rows of Markdown tables. markdown-it would drop the cells that a header has no place
// for, and fill every short row up to the header's width.
const DASHES = /^(?=.*\|)(?=.*-)[|:\s-]+$/;

// A bar between backticks is part of a command.
const cellsOf = ({ typed }) =>
  typed
    .replace(/`[^`]+`/g, (code) => code.replace(/\\?\|/g, "\\|"))
    .replace(/^\||\|$/g, "")
    .split(/(?<!\\)\|/)
    .map((cell) => cell.replace(/\\\|/g, "|").trim());

export const withBarRows = (lines) => {
  let table = null;
  return lines.flatMap((line, index) => {
    const isUnderHeader = table?.at === line.at - 1;
    if (isUnderHeader) return [];
    if (line.gap || line.kind !== "text") table = null;
    if (line.kind === "code" || line.kind === "aside" || !line.typed.includes("|")) return line;
    if (table) return { ...line, kind: "row", table, cells: cellsOf(line) };
    const next = lines[index + 1];
    if (next?.at !== line.at + 1 || !DASHES.test(next.typed)) return line;
    table = { at: line.at, header: cellsOf(line) };
    return { ...line, kind: "aside", table, cells: table.header };
  });
};
