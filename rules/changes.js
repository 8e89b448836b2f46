import { keyedBy } from "./collections";

// Either side may be null, for something added or deleted.
export const changesBetween = (before, after, fields) =>
  fields
    .map((field) => ({ field, from: before?.[field] ?? null, to: after?.[field] ?? null }))
    .filter(({ from, to }) => from !== to);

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
