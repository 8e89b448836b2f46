import * as v from "valibot";
import { TABLES } from "../rules/records";

// The table behind each part of a record, parents first.
export const PARTS = {
  release: {
    release: "releases",
    items: "releaseItems",
    newDecisions: "decisions",
    checkpoints: "checkpoints",
    metrics: "metrics",
    readings: "readings",
    events: "events",
  },
  template: { template: "templates", items: "templateItems" },
  setting: { setting: "settings" },
  drafts: { drafts: "drafts" },
};

const checked = (table, row) => (TABLES[table] ? v.parse(TABLES[table].schema, row) : row);

// Finds the rows that a change put or removed. Rules keep the identity of rows that they leave
// alone, so nothing is compared in depth. `record` is what a later read will return.
// Any change can name the `spentDrafts` that go in the same transaction.
export const planSave = (kind, before, { spentDrafts = [], ...after }) => {
  const writes = [{ table: "drafts", put: [], remove: spentDrafts }];
  const record = { ...after };
  for (const [part, table] of Object.entries(PARTS[kind])) {
    if (after[part] === before?.[part]) continue;

    const old = new Map([].concat(before?.[part] ?? []).map((row) => [row.id, row]));
    const put = [];
    const rows = [].concat(after[part]).map((row) => {
      const previous = old.get(row.id);
      old.delete(row.id);
      if (previous === row) return row;

      put.push(checked(table, row));
      return put[put.length - 1];
    });

    writes.push({ table, put, remove: [...old.keys()] });
    // Events and whole decisions are only ever added, and are read apart from their record.
    if (TABLES[table]?.appendOnly) delete record[part];
    else record[part] = Array.isArray(after[part]) ? rows : rows[0];
  }
  return { record, writes };
};
