// expo-sqlite's own helpers either interleave or open a second connection without foreign keys.
// Callers run this inside the store's queue, so that no other statement can join the transaction.
export const inTransaction = async (db, work) => {
  try {
    await db.execAsync("BEGIN IMMEDIATE");
    await work();
    await db.execAsync("COMMIT");
  } catch (error) {
    // After some errors, a full disk among them, SQLite has already rolled back.
    await db.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
};
