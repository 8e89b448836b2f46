import * as v from "valibot";
import { TABLE_NAMES, TABLES } from "../../rules/records";
import { inTransaction } from "../database";
import { forEachPage, LISTS, readJson } from "../sqlReads";
import { putRows } from "../sqlWrites";
import { version1 } from "./version1";
import { version2 } from "./version2";

// It only added optional keys, and changed what the search and the briefs hold.
const version3 = () => {};

// MIGRATIONS[n] takes a database from version n to n + 1. Never edit one that was released.
export const MIGRATIONS = [version1, version2, version3];

// Passes every row through today's schemas and columns, as an import does.
const renewRows = async (db, onProgress) => {
  const counts = await readJson(db, LISTS.counts());
  const total = Object.values(counts).reduce((sum, count) => sum + count);
  let done = 0;
  for (const table of TABLE_NAMES.filter((name) => counts[name] > 0)) {
    await forEachPage(db, table, async ({ json, count }) => {
      const rows = JSON.parse(`[${json}]`).map((row) => v.parse(TABLES[table].schema, row));
      await putRows(db, table, rows, { insertOnly: false });
      done += count;
      onProgress?.(done / total);
    });
  }
};

// Runs `migrations` from `version` on, all or nothing.
export const migrate = async (db, version, onProgress, migrations = MIGRATIONS) => {
  // With foreign keys on, rebuilding a table deletes its children. Inside a transaction this
  // setting would do nothing.
  await db.execAsync("PRAGMA foreign_keys = OFF");
  if (version > 0) onProgress?.(0);
  await inTransaction(db, async () => {
    for (const migration of migrations.slice(version)) await migration(db);
    await renewRows(db, onProgress);
    const orphan = await db.getFirstAsync("PRAGMA foreign_key_check");
    if (orphan) throw new Error(`A migration left a row of ${orphan.table} without its parent`);
    await db.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
};
