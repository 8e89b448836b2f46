// Finds cells that were copied from a spreadsheet: with tabs, or as CSV under a header.
import Papa from "papaparse";
import { isColumnName, isFiller } from "./columns";
import { readMarkers } from "./split";

// A cell whose quotes do not pair up is quoted whole, or it would swallow the rows after it.
const withQuotesMended = (text, delimiter) => {
  const wellQuoted = `("[^"]*(?:""[^"]*)*") *(?=${delimiter}|$)`;
  const cell = new RegExp(`(?<=^|${delimiter})(?:${wellQuoted}|"[^${delimiter}\\n]*)`, "gm");
  return text.replace(cell, (typed, sound) => sound ?? `"${typed.replace(/"/g, '""')}"`);
};

const parseRows = (text, delimiter) => {
  const { data } = Papa.parse(withQuotesMended(text, delimiter), { delimiter, newline: "\n" });
  let next = 0;
  const rows = data.map((typed) => {
    const at = next;
    next += typed.join("").split("\n").length;
    const cells = typed.map((cell) => cell.trim());
    return { at, end: next, typed, cells, filled: cells.filter(Boolean) };
  });
  return rows.filter(({ filled }) => filled.length > 0);
};

// A word processor puts a tab after each bullet, and that makes no table.
const isWide = ({ filled }) =>
  filled.length > 2 || (filled.length === 2 && readMarkers(`${filled[0]} `).text !== "");

const hasOnlyNames = ({ filled }) => filled.every((cell) => cell.length <= 40 && !isFiller(cell));

const isHeader = (row, next) =>
  hasOnlyNames(row) &&
  (row.filled.some(isColumnName) ||
    !!next?.cells.some((cell, i) => row.cells[i] && isFiller(cell)));

// Sentences have commas too, but with a space after them, and not as many in every line.
const isCsv = (head, rows) =>
  hasOnlyNames(head) &&
  !/\d,\d{3}/.test(head.typed.join()) &&
  readMarkers(head.filled[0]).kind === "text" &&
  (head.typed.some((cell) => cell.startsWith(" "))
    ? head.filled.filter(isColumnName).length > 1 && isColumnName(head.filled[0])
    : head.filled.some(isColumnName) ||
      (rows.length > 2 && rows.every(({ cells }) => cells.length === head.cells.length)));

const sheetWith = (text, delimiter) => {
  const all = parseRows(text, delimiter);
  const wide = all.filter(isWide);
  if (wide.length < 2) return null;
  // A title, a date and the like may stand above the header.
  const named = wide.slice(0, 6).find(({ filled }) => filled.filter(isColumnName).length > 1);
  const head = named && hasOnlyNames(named) ? named : wide[0];
  const fits = (row) => isWide(row) || row.cells.length === head.cells.length;
  const rows = all.slice(all.indexOf(head), all.findLastIndex(fits) + 1);
  if (rows.length < 2 || rows.filter(named ? fits : isWide).length * 2 <= rows.length) return null;
  if (delimiter !== "\t" && !isCsv(head, all)) return null;
  const headed = delimiter !== "\t" || isHeader(head, rows.slice(1).find(isWide));
  return { rows, table: { at: head.at, header: headed ? head.cells : null } };
};

// The sheet's lines, and the numbers of the lines `from` and `to` which it stands. Or null.
export const findSheet = (text) => {
  // Tabs and commas beside a code block are most likely part of it.
  if (/^[ \t]*```/m.test(text)) return null;
  for (const delimiter of ["\t", ",", ";"]) {
    const { rows, table } = (text.includes(delimiter) && sheetWith(text, delimiter)) || {};
    if (!rows) continue;
    const header = table.header?.join();
    const lines = rows.map(({ at, cells }) => {
      const kind = cells.join() === header ? "aside" : "row";
      return { at, kind, table, cells, indent: 0, gap: false };
    });
    return { lines, from: table.at, to: rows[rows.length - 1].end };
  }
  return null;
};
