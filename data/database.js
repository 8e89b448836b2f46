import { MIGRATIONS } from "./migrations";

// The last three are for imports: no temporary files, a cache that holds the indexes, and a log
// that shrinks back afterwards.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
  PRAGMA journal_size_limit = 4000000`;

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

// Brings a connection to the current schema. A newer database is refused before any write.
export const prepareDatabase = async (db) => {
  const { user_version: version } = await db.getFirstAsync("PRAGMA user_version");
  if (version > MIGRATIONS.length) {
    throw Object.assign(new Error(`Schema version ${version} is newer than this app`), {
      code: "newerDatabase",
    });
  }
  await db.execAsync(CONNECTION_SETTINGS);
  if (version === MIGRATIONS.length) return;
  await inTransaction(db, () =>
    db.execAsync(
      `${MIGRATIONS.slice(version).join("")} PRAGMA user_version = ${MIGRATIONS.length}`,
    ),
  );
};
