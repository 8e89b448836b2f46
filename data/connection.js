import { logUnexpected } from "../util/log";
import { migrate, MIGRATIONS } from "./migrations";

// The last three are for imports: no temporary files, a cache that holds the indexes, and a log
// that shrinks back afterwards.
const SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
  PRAGMA journal_size_limit = 4000000`;

// The log holds pages as they were before a delete. The data is gone even if it cannot be emptied.
export const emptyLog = (db) =>
  db.execAsync("PRAGMA wal_checkpoint(TRUNCATE)").catch(logUnexpected);

// Brings a connection to the current schema. A newer database is refused before any write.
export const prepareConnection = async (db, onProgress) => {
  const { user_version: version } = await db.getFirstAsync("PRAGMA user_version");
  if (version > MIGRATIONS.length) {
    throw Object.assign(new Error(`Schema version ${version} is newer than this app`), {
      code: "newerDatabase",
    });
  }
  await db.execAsync(SETTINGS);
  if (version < MIGRATIONS.length) await migrate(db, version, onProgress);
  await db.execAsync("PRAGMA foreign_keys = ON");
  // Version 1 left deleted text in the file's free space. This needs room for a copy of the data,
  // so it comes after the upgrade, which it must never hold up.
  if (version === 1) await db.execAsync("VACUUM").catch(logUnexpected);
  // The app may have been ended right after a delete.
  await emptyLog(db);
};
