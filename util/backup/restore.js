// An import reads its file twice, to check it and then to store it, so that it is never held whole.
import { readBackup } from "./reader";

export { exceedsBackupLimit } from "./reader";

// Resolves to { exportedAt, counts }, or rejects with the file's first BackupFault.
export const checkBackup = (file, onProgress) => readBackup(file, { onProgress });

// Replaces all data with the file's, or changes nothing. `checked` is what checkBackup gave.
export const restoreBackup = (releaseStore, file, checked, onProgress) =>
  releaseStore.replaceAll((onRows) => readBackup(file, { onRows, onProgress }));
