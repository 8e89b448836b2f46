import { Database } from "node-sqlite3-wasm";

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
  const db = { engine, execAsync: call("exec"), runAsync: call("run"), getFirstAsync: call("get") };
  return db;
};

export const isWrite = (sql) => /\b(INSERT|UPDATE|DELETE)\b/.test(sql);
