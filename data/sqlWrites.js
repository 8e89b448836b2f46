// Rows travel as one JSON parameter, so that any number of them costs one statement.
import { TABLES } from "../rules/records";
import { searchTextOf } from "../rules/text";

const QUERIED_COLUMNS = {
  releases: ["stage", "scheduledAt", "serviceName", "owner", "searchText"],
  releaseItems: ["status"],
  decisions: ["verdict"],
};

const cellOf = (row, column) => (column === "searchText" ? searchTextOf(row) : row[column]);

// An upsert keeps `seq` and the row's children; INSERT OR REPLACE would delete them.
export const putRows = (db, table, rows, { insertOnly = TABLES[table]?.appendOnly } = {}) => {
  const changeable = QUERIED_COLUMNS[table] ?? [];
  const columns = ["id"].concat(TABLES[table]?.parent?.key ?? [], changeable);
  const cells = columns.map((_, index) => `value ->> ${index}`);
  const updates = [...changeable, "body"].map((column) => `${column} = excluded.${column}`);
  return db.runAsync(
    `INSERT INTO ${table} (${columns}, body)
      SELECT ${cells}, value -> ${columns.length} FROM json_each(?) WHERE true
      ${insertOnly ? "" : `ON CONFLICT (id) DO UPDATE SET ${updates}`}`,
    [JSON.stringify(rows.map((row) => [...columns.map((column) => cellOf(row, column)), row]))],
  );
};

export const removeRows = (db, table, ids) =>
  db.runAsync(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);

const CLEAR_BATCH_ROWS = 2000;

// In batches, because SQLite keeps in memory all that a single statement could have to undo.
export const clearTable = async (db, table) => {
  const sql = `DELETE FROM ${table} WHERE seq IN (SELECT seq FROM ${table} ORDER BY seq LIMIT ?)`;
  let result;
  do result = await db.runAsync(sql, [CLEAR_BATCH_ROWS]);
  while (result.changes === CLEAR_BATCH_ROWS);
};
