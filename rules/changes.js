export const pick = (source, keys) => Object.fromEntries(keys.map((key) => [key, source[key]]));

// Either side may be null, for something added or deleted.
export const changesBetween = (before, after, fields) =>
  fields
    .map((field) => ({ field, from: before?.[field] ?? null, to: after?.[field] ?? null }))
    .filter(({ from, to }) => from !== to);

// Labels may repeat, so a row is known by its label and by how many came before it.
const keyedByLabel = (rows) => {
  const seen = new Map();
  return new Map(
    rows.map((row) => {
      seen.set(row.label, (seen.get(row.label) ?? 0) + 1);
      return [`${seen.get(row.label)} ${row.label}`, row];
    }),
  );
};

// A row without a value reads as "", which tells it from no row at all.
const valueOf = (row) => (row ? (row.value ?? "") : null);

export const customFieldChanges = (before, after) => {
  const [old, current] = [before, after].map(keyedByLabel);
  return [...new Map([...old, ...current])]
    .map(([key, { label }]) => ({
      field: "customFields",
      label,
      from: valueOf(old.get(key)),
      to: valueOf(current.get(key)),
    }))
    .filter(({ from, to }) => from !== to);
};
