// Lays a paste's result out as one flat list. The rows hold plain values, so that a mark redraws
// only its own. `last` closes a card.

// `bullets` are those of the description, which could be items instead.
const itemRow = ({ line, notes, title, description, indent }, marks) => {
  const { at } = line;
  const { taken = false, dropped = false, blocking = false } = marks[at] ?? {};
  const own = notes.filter(({ kind, parent = line }) => kind === "entry" && parent === line);
  const bullets = own.length > 0 ? own.map((note) => note.at) : null;
  const words = { title, description, indent, bullets };
  return { type: "item", key: `item ${at}`, at, ...words, taken, dropped, blocking };
};

const sectionRows = ({ sections, tables }, marks) => {
  const unasked = new Map(tables.map((table) => [table.at, table]));
  return sections.flatMap(({ at, name, phase, level, skipped, guess, rows }, place) => {
    const forFailure = guess.forFailure && phase === "post" && level === "optional";
    const head = { type: "section", key: `section ${at}`, at, name, phase, level, skipped };
    if (skipped) return { ...head, last: true };
    const body = rows.flatMap((row, index) => {
      const offersPostFromHere = index > 0 && row.line.kind === "heading" && phase === "pre";
      const item = { ...itemRow(row, marks), phase, offersPostFromHere, last: row === rows.at(-1) };
      const table = unasked.get(row.line.table?.at);
      unasked.delete(table?.at);
      if (!table || table.choices.size < 2) return item;
      return [{ type: "columns", key: `columns ${table.at}`, table }, item];
    });
    const offersPostFromHere = phase === "pre" && place < sections.length - 1;
    return [{ ...head, forFailure, offersPostFromHere }, ...body];
  });
};

const leftOutRows = ({ leftOut, leftOutCount }) => {
  if (leftOutCount === 0) return [];
  const rows = leftOut.flatMap(({ heading, lines, starts }) => {
    const count = lines.length;
    const grouped = !!heading || count > 1;
    const head = { type: "group", key: `group ${lines[0].at}`, heading, count, starts };
    const body = lines.map((line) => ({ type: "line", key: `line ${line.at}`, ...line, grouped }));
    return grouped ? [head, ...body] : body;
  });
  rows.at(-1).last = true;
  const steps = leftOut.filter(({ isStep }) => isStep).flatMap(({ starts }) => starts);
  const allSteps = steps.length > 1 ? { type: "group", key: "steps", starts: steps } : [];
  return [{ type: "leftOut", key: "leftOut" }].concat(allSteps, rows);
};

export const listRowsOf = (result, marks, leftOutFirst) => {
  const [kept, leftOut] = [sectionRows(result, marks), leftOutRows(result)];
  return leftOutFirst ? leftOut.concat(kept) : kept.concat(leftOut);
};
