import pLimit from "p-limit";
import { TABLE_NAMES } from "../rules/records";
import { logUnexpected } from "../util/log";
import { prepareConnection } from "./connection";
import { planSave } from "./savePlan";
import { forEachPage, GETS, LISTS, readJson } from "./sqlReads";
import { removeRecord, replaceAllRows, takeSteps } from "./sqlWrites";

// The releaseStore on one SQLite connection. docs/architecture.md describes its six methods.
// `onProgress(fraction)` follows a migration of stored data.
export const openSqliteStore = async (db, onProgress) => {
  await prepareConnection(db, onProgress);
  // Reads queue too, or they would see a transaction that may yet be rolled back.
  const queue = pLimit(1);
  // Has the statement compiled before the first tick needs it.
  await takeSteps(db, []).catch(logUnexpected);

  // This is the only writer, so the release in hand need not be read again for each tick.
  let inHand = null;
  const keep = (kind, record) => {
    if (kind === "release") inHand = record;
    return record;
  };
  const get = async (kind, id) => keep(kind, await readJson(db, GETS[kind](id)));

  // The log still holds the pages as they were. The data is gone even if it cannot be emptied.
  const erasing = async (work) => {
    inHand = null;
    await work();
    await db.execAsync("PRAGMA wal_checkpoint(TRUNCATE)").catch(logUnexpected);
  };

  return {
    list: (view, query = {}) => queue(() => readJson(db, LISTS[view](query))),

    get: (kind, id) => queue(() => get(kind, id)),

    save: (kind, id, change) =>
      queue(async () => {
        const before = inHand?.[kind]?.id === id ? inHand : await get(kind, id);
        const after = change(before);
        if (after === before) return before;
        const { record, steps } = planSave(kind, before, after);
        keep(kind, null);
        await takeSteps(db, steps);
        return keep(kind, record);
      }),

    delete: (kind, id) => {
      const remove = () => removeRecord(db, kind, id);
      return queue(kind === "draft" ? remove : () => erasing(remove));
    },

    exportAll: (onPage) =>
      queue(async () => {
        for (const table of TABLE_NAMES) await forEachPage(db, table, onPage);
      }),

    replaceAll: (fill) => queue(() => erasing(() => replaceAllRows(db, fill))),
  };
};
