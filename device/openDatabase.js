import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

// The library's own runAsync prepares, runs and finalizes, and each step waits for another thread.
// The store has a few fixed writes, and runs them one at a time.
const keepingStatements = (db) => {
  const prepared = new Map();
  return async (sql, params) => {
    if (!prepared.has(sql)) prepared.set(sql, await db.prepareAsync(sql));
    const statement = prepared.get(sql);
    try {
      return await statement.executeAsync(params);
    } catch (error) {
      // SQLite reports a failure once more, when the statement is next used or finalized.
      prepared.delete(sql);
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  };
};

export const openDatabase = async () => {
  // Android can keep a process past its runtime, and would then hand out that one's dead connection.
  const useNewConnection = Platform.OS === "android";
  const db = await openDatabaseAsync("release-checklist.db", { useNewConnection });
  // A browser has no shared memory for SQLite, which then uses its log only under this lock.
  if (Platform.OS === "web") await db.execAsync("PRAGMA locking_mode = EXCLUSIVE");
  return {
    execAsync: (sql) => db.execAsync(sql),
    getFirstAsync: (...query) => db.getFirstAsync(...query),
    runAsync: keepingStatements(db),
  };
};
