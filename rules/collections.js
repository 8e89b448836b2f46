// Small helpers for objects and lists.
export const pick = (source, keys) => Object.fromEntries(keys.map((key) => [key, source[key]]));

// Hermes has no Map.groupBy.
export const groupedBy = (rows, keyOf) => {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return groups;
};

// Each distinct value with the number of times that it occurs.
export const tally = (values) =>
  [...groupedBy(values, (value) => value)].map(([value, all]) => [value, all.length]);

// Keys rows by a text that may repeat, and by how many rows had that text before them.
export const keyedBy = (field, rows) => {
  const seen = new Map();
  return new Map(
    rows.map((row) => {
      const text = row[field];
      seen.set(text, (seen.get(text) ?? 0) + 1);
      return [`${seen.get(text)} ${text}`, row];
    }),
  );
};

export const withInserted = (rows, place, added) => [
  ...rows.slice(0, place),
  ...added,
  ...rows.slice(place),
];
