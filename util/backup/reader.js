import { JSONParser, TokenType } from "@streamparser/json";
import { TABLE_NAMES } from "../../rules/records";
import { LIMITS } from "../../rules/values";
import { BackupFault, createBackupCheck } from "./check";

const CHUNK_BYTES = 256 * 1024;
// A backup nests 6 deep, and the parser's work on each value grows with the depth.
const MAX_DEPTH = 32;
const PATHS = ["$.formatVersion", "$.exportedAt", ...TABLE_NAMES.map((table) => `$.${table}.*`)];

export const exceedsBackupLimit = (bytes) => bytes > LIMITS.backupMegabytes * 1024 * 1024;

// The parser emits rows, not the arrays around them, so the top-level keys are read from tokens.
const watchOutline = (check) => {
  let depth = 0;
  let key;
  let afterColon = false;
  return ({ token, value }) => {
    if (depth === 0 && token !== TokenType.LEFT_BRACE) throw new BackupFault("notBackup");
    if (depth === 1) {
      if (afterColon) check.beginKey(key, token === TokenType.LEFT_BRACKET);
      else if (token === TokenType.STRING) key = value;
      afterColon = token === TokenType.COLON;
    }
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > MAX_DEPTH) throw new BackupFault("notBackup");
  };
};

const failingAs = (code, work) => {
  try {
    return work();
  } catch (error) {
    throw error instanceof BackupFault ? error : new BackupFault(code);
  }
};

// Streams `file` ({ size, read(offset, length) }) through the checks and stops at the first fault.
// Clean rows go to `onRows(table, rows)`. Resolves to { exportedAt, counts }.
export const readBackup = async (file, { onRows, onProgress } = {}) => {
  if (exceedsBackupLimit(file.size)) {
    throw new BackupFault("tooLarge", { max: LIMITS.backupMegabytes });
  }
  const check = createBackupCheck();
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parser = new JSONParser({ paths: PATHS, keepStack: false });
  const batches = new Map();
  let blank = true;
  parser.onToken = watchOutline(check);
  parser.onValue = ({ key, value, stack }) => {
    if (stack.length === 1) return check.header(key, value);
    const table = stack[1].key;
    if (!batches.has(table)) batches.set(table, []);
    batches.get(table).push(check.row(table, key, value));
  };

  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    const bytes = await file.read(offset, CHUNK_BYTES);
    const text = failingAs("notUtf8", () => decoder.decode(bytes, { stream: true }));
    blank &&= !text.trim();
    failingAs("notJson", () => parser.write(text));
    for (const [table, rows] of batches) await onRows?.(table, rows);
    batches.clear();
    onProgress?.((offset + bytes.length) / file.size);
  }
  if (!parser.isEnded) throw new BackupFault(blank ? "empty" : "cutShort");
  return check.finish();
};
