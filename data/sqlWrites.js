// Rows travel as one JSON parameter, so that any number of them costs one statement.
import { TABLE_NAMES, TABLES } from "../rules/records";
import { cellOf, columnsOf } from "./columns";
import { inTransaction } from "./database";
import { draftPrefix, PARTS } from "./savePlan";

const keyColumnsOf = (table) => ["id"].concat(TABLES[table]?.parent?.key ?? [], columnsOf(table));

const cellsOf = (table, rows) => {
  const columns = keyColumnsOf(table);
  return rows.map((row) => [...columns.map((column) => cellOf(row, column)), row]);
};

// An upsert keeps `seq` and the row's children; INSERT OR REPLACE would delete them.
const putSql = (table, source, insertOnly) => {
  const columns = keyColumnsOf(table);
  const cells = columns.map((_, index) => `value ->> ${index}`);
  const updates = [...columnsOf(table), "body"].map((column) => `${column} = excluded.${column}`);
  return `INSERT INTO ${table} (${columns}, body)
    SELECT ${cells}, value -> ${columns.length} FROM json_each(${source}) WHERE true
    ${insertOnly ? "" : `ON CONFLICT (id) DO UPDATE SET ${updates}`}`;
};

export const putRows = (db, table, rows, { insertOnly }) =>
  db.runAsync(putSql(table, "?", insertOnly), [JSON.stringify(cellsOf(table, rows))]);

const stepTrigger = (table) => `
  CREATE TEMP TRIGGER IF NOT EXISTS ${table}Step
  INSTEAD OF INSERT ON steps WHEN new.name = '${table}' BEGIN
    DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(new.remove));
    ${putSql(table, "new.put", TABLES[table]?.appendOnly)};
  END;`;

// Every statement waits for another thread. Through this view, which lasts as long as the
// connection, all the steps of a save are one statement, and so one transaction.
export const STEPS_VIEW = `
  CREATE TEMP VIEW IF NOT EXISTS steps (name, remove, put) AS SELECT NULL, NULL, NULL;
  ${Object.values(PARTS).flatMap(Object.values).map(stepTrigger).join("")}`;

export const takeSteps = (db, steps) =>
  db.runAsync("INSERT INTO steps SELECT value ->> 0, value -> 1, value -> 2 FROM json_each(?)", [
    JSON.stringify(steps.map(({ table, remove, put }) => [table, remove, cellsOf(table, put)])),
  ]);

export const removeRecord = (db, kind, id) =>
  inTransaction(db, async () => {
    await db.runAsync(`DELETE FROM ${PARTS[kind][kind]} WHERE id = ?`, [id]);
    await db.runAsync("DELETE FROM drafts WHERE instr(id, ?) = 1", [draftPrefix(kind, id)]);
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
