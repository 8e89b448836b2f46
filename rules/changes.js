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

// Either side may be null, for something added or deleted.
export const changesBetween = (before, after, fields) =>
  fields
    .map((field) => ({ field, from: before?.[field] ?? null, to: after?.[field] ?? null }))
    .filter(({ from, to }) => from !== to);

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

// A row without a value reads as "", which tells it from no row at all.
const valueOf = (row) => (row ? (row.value ?? "") : null);

export const customFieldChanges = (before, after) => {
  const [old, current] = [before, after].map((rows) => keyedBy("label", rows));
  return [...new Map([...old, ...current])]
    .map(([key, { label }]) => ({
      field: "customFields",
      label,
      from: valueOf(old.get(key)),
      to: valueOf(current.get(key)),
    }))
    .filter(({ from, to }) => from !== to);
};
