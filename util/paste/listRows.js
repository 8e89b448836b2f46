// Lays a paste's result out as one flat list. The rows hold plain values, so that a mark redraws
// only its own. `last` closes a card.
import { stepsOf } from "./leftOut";

const sectionRows = ({ sections, tables }, marks) => {
  const unasked = new Map(tables.map((table) => [table.at, table]));
  return sections.flatMap(({ guess, rows, items, ...section }) => {
    const head = {
      type: "section",
      key: `section ${rows[0].at}`,
      ...section,
      forFailure: guess.forFailure,
      kept: items.length,
      total: rows.length,
      last: section.skipped,
    };
    if (section.skipped) return head;
    const body = rows.flatMap(({ tableAt, ...row }, index) => {
      const { dropped = false, blocking = false } = marks[row.at] ?? {};
      const last = index === rows.length - 1;
      const item = { type: "item", key: `item ${row.at}`, ...row, dropped, blocking, last };
      const { column, columns } = unasked.get(tableAt) ?? {};
      unasked.delete(tableAt);
      if (!columns || columns.size < 2) return item;
      return [{ type: "columns", key: `columns ${tableAt}`, at: tableAt, column, columns }, item];
    });
    return [head, ...body];
  });
};

const leftOutRows = ({ leftOut, leftOutCount }) => {
  if (leftOutCount === 0) return [];
  const rows = leftOut.flatMap(({ at, heading, lines, starts }) => {
    const grouped = !!heading || lines.length > 1;
    const head = { type: "group", key: `group ${at}`, heading, count: lines.length, starts };
    const body = lines.map((line) => ({ type: "line", key: `line ${line.at}`, ...line, grouped }));
    return grouped ? [head, ...body] : body;
  });
  rows[rows.length - 1].last = true;
  return [
    { type: "leftOut", key: "leftOut", count: leftOutCount, steps: stepsOf(leftOut) },
    ...rows,
  ];
};

export const listRowsOf = (result, marks, leftOutFirst) => {
  const [kept, leftOut] = [sectionRows(result, marks), leftOutRows(result)];
  return leftOutFirst ? leftOut.concat(kept) : kept.concat(leftOut);
};
