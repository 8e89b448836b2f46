import { Refusal } from "./refusals";

export const rowById = (rows, id) => {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new Refusal("gone");
  return row;
};

export const withRow = (rows, row) =>
  rows.some(({ id }) => id === row.id)
    ? rows.map((old) => (old.id === row.id ? row : old))
    : [...rows, row];

export const withRows = (rows, replacements) => {
  const byId = new Map(replacements.map((row) => [row.id, row]));
  return rows.map((row) => byId.get(row.id) ?? row);
};

export const withoutRow = (rows, id) => rows.filter((row) => row.id !== id);
