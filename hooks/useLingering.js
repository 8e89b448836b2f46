import { useState } from "react";

const NONE = new Set();

// The rows that match, and those that did since `round` last changed. So a row that is ticked
// stays where it is, and no other slides under the finger.
export const useLingering = (rows, matches, round) => {
  const idsOf = (some) => new Set(some.map(({ id }) => id));
  const [seen, setSeen] = useState(() => ({ round, ids: idsOf(rows.filter(matches)) }));
  const ids = seen.round === round ? seen.ids : NONE;
  const shown = rows.filter((row) => ids.has(row.id) || matches(row));
  if (ids === NONE || shown.some(({ id }) => !ids.has(id))) setSeen({ round, ids: idsOf(shown) });
  return shown;
};
