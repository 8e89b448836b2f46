// An import checks each row once. The clean rows wait in a scratch space until the user agrees,
// so that the backup is never held whole.
import { readBackup } from "./reader";

// Resolves to { exportedAt, counts, batches }, or rejects with the file's first BackupFault.
export const checkBackup = async (file, scratch, onProgress) => {
  const batches = [];
  const onRows = async (table, rows) =>
    batches.push({ table, read: await scratch.keep(JSON.stringify(rows)) });
  return { ...(await readBackup(file, { onRows, onProgress })), batches };
};

// Replaces all data with what checkBackup found, or changes nothing.
export const restoreBackup = (releaseStore, { batches }, onProgress) =>
  releaseStore.replaceAll(async (insert) => {
    // SQLite has a thread of its own, so it stores one batch while the next is being read.
    let storing;
    try {
      for (const [index, { table, read }] of batches.entries()) {
        const rows = JSON.parse(await read());
        await storing;
        storing = Promise.resolve(insert(table, rows));
        // Its failure is raised by the next wait for it, not as an unhandled one before that.
        storing.catch(() => {});
        onProgress?.((index + 1) / batches.length);
      }
    } finally {
      await storing;
    }
  });
