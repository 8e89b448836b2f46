import pLimit from "p-limit";
import { TABLE_NAMES } from "../rules/records";
import { emptyLog, prepareConnection } from "./connection";
import { planSave } from "./savePlan";
import { forEachPage, GETS, LISTS, readJson } from "./sqlReads";
import { commitWrites, removeRecord, replaceAllRows } from "./sqlWrites";

// The releaseStore on one SQLite connection. docs/architecture.md describes its six methods.
// `onProgress(fraction)` follows a migration of stored data.
export const openSqliteStore = async (db, onProgress) => {
  await prepareConnection(db, onProgress);
  // Reads queue too, or they would see a transaction that may yet be rolled back.
  const queue = pLimit(1);

  // This is the only writer, so the release last read need not be read again for each tick.
  let heldRelease = null;
  const hold = (kind, record) => {
    if (kind === "release") heldRelease = record;
    return record;
  };
  const get = async (kind, id) => hold(kind, await readJson(db, GETS[kind](id)));

  const erasing = async (work) => {
    heldRelease = null;
    await work();
    await emptyLog(db);
  };

  return {
    list: (view, query = {}) => queue(() => readJson(db, LISTS[view](query))),

    get: (kind, id) => queue(() => get(kind, id)),

    save: (kind, id, change) =>
      queue(async () => {
        const isHeld = kind === "release" && heldRelease?.release.id === id;
        const before = isHeld ? heldRelease : await get(kind, id);
        const after = change(before);
        if (after === before) return before;
        const { record, writes } = planSave(kind, before, after);
        await commitWrites(db, writes);
        return hold(kind, record);
      }),

    delete: (kind, id) => queue(() => erasing(() => removeRecord(db, kind, id))),

    exportAll: (onPage) =>
      queue(async () => {
        for (const table of TABLE_NAMES) await forEachPage(db, table, onPage);
      }),

    replaceAll: (fill) => queue(() => erasing(() => replaceAllRows(db, fill))),
  };
};
