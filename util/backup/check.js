import * as v from "valibot";
import { faultOf, number, time } from "../../rules/fields";
import { TABLE_NAMES, TABLES } from "../../rules/records";
import { shorten } from "../../rules/text";
import { FORMAT_VERSION } from "./writer";

// Why a backup cannot be read. `detail.place` names the spot, such as releaseItems[12].releaseId.
export class BackupFault extends Error {
  constructor(code, detail = {}) {
    super(`${code} ${detail.place ?? ""}`);
    this.code = code;
    this.detail = detail;
  }
}

const KEYS = ["formatVersion", "exportedAt", ...TABLE_NAMES];

const placeOf = (key, ...steps) =>
  steps
    .filter((step) => step !== undefined)
    .reduce((place, step) => place + (Number.isInteger(step) ? `[${step}]` : `.${step}`), key);

const quoted = (value) => shorten(JSON.stringify(value) ?? "", 40);

const FIRST_FAULT_ONLY = { abortEarly: true };

// `key` and `index` are where the value stands in the file.
const parsed = (schema, value, key, index) => {
  const { output, issues } = v.safeParse(schema, value, FIRST_FAULT_ONLY);
  if (!issues) return output;
  const path = issues[0].path ?? [];
  const { code, ...limits } = faultOf(issues[0]);
  throw new BackupFault(code, {
    ...limits,
    place: placeOf(key, index, ...path.map((step) => step.key)),
    value: quoted(path.length > 0 ? path[path.length - 1].value : value),
  });
};

const byTable = (make) => Object.fromEntries(TABLE_NAMES.map((table) => [table, make(table)]));

// Checks a backup piece by piece, in the file's own order, holding nothing but ids.
// Each row that passes goes to `onCleanRow(table, row)` as it is to be stored.
export const createBackupCheck = (onCleanRow) => {
  const ids = byTable(() => new Set());
  // References to tables that come later in the file: parent id to the first place that names it.
  const awaited = byTable(() => new Map());
  const keys = new Set();
  let exportedAt;
  let firstFault;

  // Other JSON can have "events" too, so a fault waits until the file is known to be a backup.
  const onceKnown = (step) => (key, value) => {
    if (firstFault) return;
    try {
      step(key, value);
    } catch (fault) {
      if (keys.has("formatVersion")) throw fault;
      firstFault = fault;
    }
  };

  const checkKey = onceKnown((key, isArray) => {
    if (keys.has(key)) throw new BackupFault("repeatedKey", { place: shorten(key, 40) });
    if (TABLE_NAMES.includes(key) && !isArray) throw new BackupFault("notList", { place: key });
  });

  const checkExportTime = onceKnown((key, value) => {
    exportedAt = parsed(time, value, key);
  });

  const checkVersion = (key, value) => {
    if (parsed(number, value, key) !== FORMAT_VERSION) {
      throw new BackupFault("unknownVersion", { value: quoted(value) });
    }
    if (firstFault) throw firstFault;
  };

  return {
    onKey(key, isArray) {
      checkKey(key, isArray);
      keys.add(key);
    },

    onHeader: (key, value) =>
      key === "exportedAt" ? checkExportTime(key, value) : checkVersion(key, value),

    onRow: onceKnown((table, value) => {
      const { schema, parent } = TABLES[table];
      const index = ids[table].size;
      const row = parsed(schema, value, table, index);
      if (ids[table].has(row.id)) {
        throw new BackupFault("repeatedId", { place: placeOf(table, index, "id") });
      }
      ids[table].add(row.id);
      if (parent && !ids[parent.table].has(row[parent.key])) {
        const place = placeOf(table, index, parent.key);
        if (keys.has(parent.table)) throw new BackupFault("brokenReference", { place });
        const waiting = awaited[parent.table];
        if (!waiting.has(row[parent.key])) waiting.set(row[parent.key], place);
      }
      onCleanRow(table, row);
    }),

    finish() {
      const missing = KEYS.filter((key) => !keys.has(key));
      if (!keys.has("formatVersion") && missing.length > KEYS.length / 2) {
        throw new BackupFault("notBackup");
      }
      if (firstFault) throw firstFault;
      if (missing.length > 0) throw new BackupFault("required", { place: missing[0] });
      for (const table of TABLE_NAMES) {
        for (const [id, place] of awaited[table]) {
          if (!ids[table].has(id)) throw new BackupFault("brokenReference", { place });
        }
      }
      return { exportedAt, counts: byTable((table) => ids[table].size) };
    },
  };
};
