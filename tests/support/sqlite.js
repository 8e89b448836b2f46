import { Database } from "node-sqlite3-wasm";
import { TABLE_NAMES } from "../../rules/records";

export const ALL_TABLES = [...TABLE_NAMES, "settings", "drafts"];

// The part of expo-sqlite's API that the app uses, on a real SQLite engine.
// `beforeStatement(sql, params)` lets a test count, delay or fail statements.
export const openTestDatabase = (file) => {
  const engine = new Database(file);
  // expo-sqlite starts with foreign keys off, and this engine needs the lock to use WAL.
  engine.exec("PRAGMA foreign_keys = OFF; PRAGMA locking_mode = EXCLUSIVE");
  const call = (method) => async (sql, params) => {
    await db.beforeStatement?.(sql, params);
    return engine[method](sql, params);
  };
  const db = {
    engine,
    execAsync: call("exec"),
    getFirstAsync: call("get"),
    runAsync: call("run"),
    close: () => engine.close(),
  };
  return db;
};

// From now on, `db.afterRow(table)` lets a test fail a statement partway through.
export const watchRows = (db) => {
  db.engine.function("afterRow", (table) => db.afterRow?.(table) ?? null);
  for (const table of ALL_TABLES) {
    for (const verb of ["INSERT", "UPDATE", "DELETE"]) {
      db.engine.exec(`CREATE TEMP TRIGGER ${table}${verb} AFTER ${verb} ON ${table}
        BEGIN SELECT afterRow('${table}'); END`);
    }
  }
};
