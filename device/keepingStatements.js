// The library's own runAsync prepares, runs and finalizes, and each step waits for another thread.
// The store has a few fixed writes, and runs them one at a time.
export const keepingStatements = (db) => {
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
