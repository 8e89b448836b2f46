import pLimit from "p-limit";
import { TABLE_NAMES } from "../rules/records";
import { inTransaction, prepareDatabase } from "./database";
import { PARTS, planSave } from "./savePlan";
import { exportPageSql, GETS, LISTS } from "./sqlReads";
import { putRows, removeRows, replaceAllRows } from "./sqlWrites";

const EXPORT_PAGE_ROWS = 250;

// The releaseStore on one SQLite connection. docs/architecture.md describes its six methods.
export const openSqliteStore = async (db) => {
  await prepareDatabase(db);
  // Reads queue too, or they would see a transaction that may yet be rolled back.
  const queue = pLimit(1);

  const read = async ([expression, ...params]) => {
    const { json } = await db.getFirstAsync(`SELECT ${expression} AS json`, params);
    return JSON.parse(json);
  };

  return {
    list: (view, query = {}) => queue(() => read(LISTS[view](query))),

    get: (kind, id) => queue(() => read(GETS[kind](id))),

    save: (kind, id, change) =>
      queue(async () => {
        const before = await read(GETS[kind](id));
        const after = change(before);
        if (after === before) return before;
        const { record, steps } = planSave(kind, before, after);
        await inTransaction(db, async () => {
          for (const { table, put, remove } of steps) {
            if (remove.length > 0) await removeRows(db, table, remove);
            if (put.length > 0) await putRows(db, table, put);
          }
        });
        return record;
      }),

    delete: (kind, id) =>
      queue(() => inTransaction(db, () => removeRows(db, PARTS[kind][kind], [id]))),

    exportAll: (onPage) =>
      queue(async () => {
        for (const table of TABLE_NAMES) {
          let page = { last: 0 };
          do {
            page = await db.getFirstAsync(exportPageSql(table), [page.last, EXPORT_PAGE_ROWS]);
            await onPage({ table, json: page.json ?? "", count: page.count });
          } while (page.count === EXPORT_PAGE_ROWS);
        }
      }),

    replaceAll: (fill) => queue(() => replaceAllRows(db, fill)),
  };
};
