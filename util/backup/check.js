import * as v from "valibot";
import { faultOf, time } from "../../rules/fields";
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

const quoted = (value) => shorten(JSON.stringify(value) ?? "", 40);

const parsed = (schema, value, place) => {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const path = (issue.path ?? []).map(({ key }) =>
    Number.isInteger(key) ? `[${key}]` : `.${key}`,
  );
  const { code, ...limits } = faultOf(issue);
  const found = issue.path ? issue.path[issue.path.length - 1].value : value;
  throw new BackupFault(code, { ...limits, place: place + path.join(""), value: quoted(found) });
};

// Checks a backup piece by piece, in the file's own order, holding nothing but ids.
export const createBackupCheck = () => {
  const ids = Object.fromEntries(TABLE_NAMES.map((table) => [table, new Set()]));
  // References to tables that come later in the file: parent id to the first place that names it.
  const awaited = Object.fromEntries(TABLE_NAMES.map((table) => [table, new Map()]));
  const keys = new Set();
  let exportedAt;

  return {
    beginKey(key, isArray) {
      if (keys.has(key)) throw new BackupFault("repeatedKey", { place: shorten(key, 40) });
      if (TABLE_NAMES.includes(key) && !isArray) throw new BackupFault("notList", { place: key });
      keys.add(key);
    },

    header(key, value) {
      if (key === "exportedAt") exportedAt = parsed(time, value, key);
      else if (value !== FORMAT_VERSION) {
        throw new BackupFault("unknownVersion", { value: quoted(value) });
      }
    },

    row(table, index, value) {
      const { schema, parent } = TABLES[table];
      const row = parsed(schema, value, `${table}[${index}]`);
      if (ids[table].has(row.id)) {
        throw new BackupFault("repeatedId", { place: `${table}[${index}].id` });
      }
      ids[table].add(row.id);
      if (parent && !ids[parent.table].has(row[parent.key])) {
        const place = `${table}[${index}].${parent.key}`;
        if (keys.has(parent.table)) throw new BackupFault("brokenReference", { place });
        const waiting = awaited[parent.table];
        if (!waiting.has(row[parent.key])) waiting.set(row[parent.key], place);
      }
      return row;
    },

    finish() {
      const missing = ["formatVersion", "exportedAt", ...TABLE_NAMES].find((key) => !keys.has(key));
      if (missing) throw new BackupFault("required", { place: missing });
      for (const table of TABLE_NAMES) {
        for (const [id, place] of awaited[table]) {
          if (!ids[table].has(id)) throw new BackupFault("brokenReference", { place });
        }
      }
      const counts = Object.fromEntries(TABLE_NAMES.map((table) => [table, ids[table].size]));
      return { exportedAt, counts };
    },
  };
};
