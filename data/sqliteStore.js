import pLimit from "p-limit";
import { TABLE_NAMES } from "../rules/records";
import { logUnexpected } from "../util/log";
import { prepareConnection } from "./connection";
import { inTransaction } from "./database";
import { draftPrefix, PARTS, planSave } from "./savePlan";
import { forEachPage, GETS, LISTS, readJson } from "./sqlReads";
import { putRows, removeRows, replaceAllRows } from "./sqlWrites";

// The releaseStore on one SQLite connection. docs/architecture.md describes its six methods.
// `onProgress(fraction)` follows a migration of stored data.
export const openSqliteStore = async (db, onProgress) => {
  await prepareConnection(db, onProgress);
  // Reads queue too, or they would see a transaction that may yet be rolled back.
  const queue = pLimit(1);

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

  const remove = (kind, id) =>
    inTransaction(db, async () => {
      await removeRows(db, PARTS[kind][kind], [id]);
      await db.runAsync("DELETE FROM drafts WHERE instr(id, ?) = 1", [draftPrefix(kind, id)]);
    });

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
        await inTransaction(db, async () => {
          for (const { table, put, remove: ids } of steps) {
            if (ids.length > 0) await removeRows(db, table, ids);
            if (put.length > 0) await putRows(db, table, put);
          }
        });
        return keep(kind, record);
      }),

    delete: (kind, id) =>
      queue(() => (kind === "draft" ? remove(kind, id) : erasing(() => remove(kind, id)))),

    exportAll: (onPage) =>
      queue(async () => {
        for (const table of TABLE_NAMES) await forEachPage(db, table, onPage);
      }),

    replaceAll: (fill) =>
      queue(() =>
        erasing(() =>
          replaceAllRows(db, async (...writers) => {
            await db.execAsync("DELETE FROM drafts");
            await fill(...writers);
          }),
        ),
      ),
  };
};
