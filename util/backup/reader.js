import { LIMITS } from "../../rules/values";
import { BackupFault, createBackupCheck } from "./check";
import { createBackupParser } from "./parser";

const CHUNK_BYTES = 256 * 1024;

export const exceedsBackupLimit = (bytes) => bytes > LIMITS.backupMegabytes * 1024 * 1024;

const decoded = (decoder, bytes) => {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new BackupFault("notUtf8");
  }
};

// Streams `file` ({ size, read(offset, length) }) through the checks and stops at the first fault.
// Clean rows go to `onRows(table, rows)`. Resolves to { exportedAt, counts }.
export const readBackup = async (file, { onRows, onProgress }) => {
  if (exceedsBackupLimit(file.size)) {
    throw new BackupFault("tooLarge", { max: LIMITS.backupMegabytes });
  }
  const batches = new Map();
  const check = createBackupCheck((table, row) => {
    if (!batches.has(table)) batches.set(table, []);
    batches.get(table).push(row);
  });
  const handOver = async () => {
    for (const [table, rows] of batches) await onRows(table, rows);
    batches.clear();
  };
  const parser = createBackupParser(check);
  const decoder = new TextDecoder("utf-8", { fatal: true });
  let blank = true;

  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    const bytes = await file.read(offset, CHUNK_BYTES);
    const text = decoded(decoder, bytes);
    blank &&= !text.trim();
    parser.write(text);
    await handOver();
    onProgress?.((offset + bytes.length) / file.size);
  }
  if (!parser.end()) throw new BackupFault(blank ? "empty" : "cutShort");
  await handOver();
  return check.finish();
};
