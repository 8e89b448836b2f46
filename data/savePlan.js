import * as v from "valibot";
import { TABLES } from "../rules/records";

// The table behind each part of a record, parents first.
export const PARTS = {
  release: {
    release: "releases",
    items: "releaseItems",
    decisions: "decisions",
    checkpoints: "checkpoints",
    metrics: "metrics",
    readings: "readings",
    events: "events",
  },
  template: { template: "templates", items: "templateItems" },
  setting: { setting: "settings" },
};

const checked = (table, row) => (TABLES[table] ? v.parse(TABLES[table].schema, row) : row);

// Finds the rows that a change put or removed. Rules keep the identity of rows that they leave
// alone, so nothing is compared in depth. `record` is what a later read will return.
export const planSave = (kind, before, after) => {
  const steps = [];
  const record = {};
  for (const [part, table] of Object.entries(PARTS[kind])) {
    record[part] = after[part];
    if (after[part] === before?.[part]) continue;

    const old = new Map([].concat(before?.[part] ?? []).map((row) => [row.id, row]));
    const put = [];
    const rows = [].concat(after[part]).map((row) => {
      const previous = old.get(row.id);
      old.delete(row.id);
      if (previous === row) return row;
      if (previous && TABLES[table]?.appendOnly) throw new Error(`${table} cannot be changed`);
      put.push(checked(table, row));
      return put[put.length - 1];
    });
    if (old.size > 0 && TABLES[table].appendOnly) throw new Error(`${table} cannot be removed`);
    steps.push({ table, put, remove: [...old.keys()] });
    record[part] = part === kind ? rows[0] : rows;
  }
  // Events are read a page at a time, never with their record.
  delete record.events;
  return { record, steps };
};
