// An import reads its file twice, to check it and then to store it, so that it is never held whole.
import { BackupFault } from "./check";
import { readBackup } from "./reader";

export { exceedsBackupLimit } from "./reader";

// Resolves to { exportedAt, counts }, or rejects with the file's first BackupFault.
export const checkBackup = (file, onProgress) => readBackup(file, { onProgress });

// Replaces all data with the file's, or changes nothing. `checked` is what checkBackup gave.
// Every row is checked again on its way in, since the file may have changed in the meantime.
export const restoreBackup = (releaseStore, file, checked, onProgress) =>
  releaseStore.replaceAll(async (insert) => {
    // SQLite has a thread of its own, so it stores one batch while the next is being read.
    let storing;
    const onRows = async (table, rows) => {
      await storing;
      storing = Promise.resolve(insert(table, rows));
      // Its failure is raised by the next wait for it, not as an unhandled one before that.
      storing.catch(() => {});
    };
    const found = await readBackup(file, { onRows, onProgress }).finally(() => storing);
    if (JSON.stringify(found) !== JSON.stringify(checked)) throw new BackupFault("changed");
  });
