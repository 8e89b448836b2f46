// Rows travel as one JSON parameter, so that any number of them costs one statement.
import { TABLE_NAMES, TABLES } from "../rules/records";
import { draftKey } from "../util/draftKeys";
import { cellOf, columnsOf } from "./columns";
import { inTransaction } from "./database";
import { PARTS } from "./savePlan";

// An upsert keeps `seq` and the row's children; INSERT OR REPLACE would delete them.
export const putRows = (db, table, rows, { insertOnly }) => {
  const columns = ["id"].concat(TABLES[table]?.parent?.key ?? [], columnsOf(table));
  const cells = columns.map((_, index) => `value ->> ${index}`);
  const updates = [...columnsOf(table), "body"].map((column) => `${column} = excluded.${column}`);
  return db.runAsync(
    `INSERT INTO ${table} (${columns}, body)
      SELECT ${cells}, value -> ${columns.length} FROM json_each(?) WHERE true
      ${insertOnly ? "" : `ON CONFLICT (id) DO UPDATE SET ${updates}`}`,
    [JSON.stringify(rows.map((row) => [...columns.map((column) => cellOf(row, column)), row]))],
  );
};

const removeRows = (db, table, ids) =>
  db.runAsync(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);

// `writes` come from planSave. They count only once the transaction has committed.
export const commitWrites = (db, writes) =>
  inTransaction(db, async () => {
    for (const { table, put, remove } of writes) {
      if (remove.length > 0) await removeRows(db, table, remove);
      if (put.length > 0) await putRows(db, table, put, { insertOnly: TABLES[table]?.appendOnly });
    }
  });

export const removeRecord = (db, kind, id) =>
  inTransaction(db, async () => {
    await removeRows(db, PARTS[kind][kind], [id]);
    await db.runAsync("DELETE FROM drafts WHERE instr(id, ?) = 1", [draftKey(kind, id)]);
  });

const CLEAR_BATCH_ROWS = 2000;

// In batches, because SQLite keeps in memory all that a single statement could have to undo.
const clearTable = async (db, table) => {
  const sql = `DELETE FROM ${table} WHERE seq IN (SELECT seq FROM ${table} ORDER BY seq LIMIT ?)`;
  let result;
  do result = await db.runAsync(sql, [CLEAR_BATCH_ROWS]);
  while (result.changes === CLEAR_BATCH_ROWS);
};

// Replaces all data with what `fill(insert)` inserts, or changes nothing.
export const replaceAllRows = (db, fill) =>
  inTransaction(db, async () => {
    for (const table of [...TABLE_NAMES].reverse()) await clearTable(db, table);
    await db.execAsync("DELETE FROM drafts");
    // A backup may list children before their parents.
    await db.execAsync("PRAGMA defer_foreign_keys = ON");
    await fill((table, rows) => putRows(db, table, rows, { insertOnly: true }));
  });
