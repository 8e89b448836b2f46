import pLimit from "p-limit";
import { isDone } from "../rules/checklist";
import { TABLE_NAMES, TABLES } from "../rules/records";
import { foldForSearch, searchTextOf } from "../rules/text";
import { PARTS, planSave } from "./savePlan";

const emptyTables = () => Object.fromEntries(TABLE_NAMES.map((table) => [table, new Map()]));
const copyOf = (value) => JSON.parse(JSON.stringify(value));
const page = (rows, { offset = 0, limit = Infinity }) => rows.slice(offset, offset + limit);

const orphansOf = (tables, table) => {
  const { parent } = TABLES[table];
  return [...tables[table].values()].filter(
    (row) => parent && !tables[parent.table].has(row[parent.key]),
  );
};

// The twin of the SQLite store for tests: the same records and the same all-or-nothing writes.
export const createMemoryStore = () => {
  let tables = { ...emptyTables(), settings: new Map() };
  const queue = pLimit(1);

  const all = (table) => [...tables[table].values()];
  const under = (table, ...ids) =>
    all(table).filter((row) => ids.includes(row[TABLES[table].parent.key]));

  const transact = async (work) => {
    const draft = Object.fromEntries(Object.entries(tables).map(([k, rows]) => [k, new Map(rows)]));
    await work(draft);
    const broken = TABLE_NAMES.find((table) => orphansOf(draft, table).length > 0);
    if (broken) throw new Error(`A row of ${broken} has no parent`);
    tables = draft;
  };

  const monitoringOf = ({ id }) => {
    const metrics = under("metrics", id);
    const readings = under("readings", ...metrics.map((metric) => metric.id));
    return { checkpoints: under("checkpoints", id), metrics, readings };
  };

  const cardOf = (release) => ({
    release,
    items: under("releaseItems", release.id).filter((item) => !isDone(item)),
    decisions: under("decisions", release.id)
      .slice(-1)
      .map(({ verdict }) => ({ verdict })),
  });

  const recordOf = {
    release: (release) => ({
      release,
      items: under("releaseItems", release.id),
      decisions: under("decisions", release.id),
      ...monitoringOf(release),
    }),
    template: (template) => ({ template, items: under("templateItems", template.id) }),
    setting: (setting) => ({ setting }),
  };

  const bySchedule = () =>
    all("releases").sort((a, b) => Date.parse(a.scheduledAt) - Date.parse(b.scheduledAt));
  const usedValues = (field) => [
    ...new Set(
      all("releases")
        .reverse()
        .flatMap((release) => release[field] ?? []),
    ),
  ];

  const lists = {
    releases: ({ stage, search = "", ...range }) => {
      const matches = bySchedule()
        .reverse()
        .filter((release) => !stage || release.stage === stage)
        .filter((release) => searchTextOf(release).includes(foldForSearch(search)));
      return page(matches, range).map(cardOf);
    },
    active: () =>
      bySchedule()
        .filter(({ stage }) => stage !== "complete")
        .map((release) => ({ ...cardOf(release), ...monitoringOf(release) })),
    events: ({ releaseId, oldestFirst, ...range }) => {
      const events = under("events", releaseId);
      return page(oldestFirst ? events : events.reverse(), range);
    },
    templates: () => all("templates").map(recordOf.template),
    suggestions: () => ({ serviceName: usedValues("serviceName"), owner: usedValues("owner") }),
    counts: () => Object.fromEntries(TABLE_NAMES.map((table) => [table, tables[table].size])),
  };

  const read = (kind, id) => {
    const row = tables[PARTS[kind][kind]].get(id);
    return row ? copyOf(recordOf[kind](row)) : null;
  };

  return {
    list: (view, query = {}) => queue(() => copyOf(lists[view](query))),

    get: (kind, id) => queue(() => read(kind, id)),

    save: (kind, id, change) =>
      queue(async () => {
        const before = read(kind, id);
        const after = change(before);
        if (after === before) return before;
        const { record, steps } = planSave(kind, before, after);
        await transact((draft) => {
          for (const { table, put, remove } of steps) {
            remove.forEach((rowId) => draft[table].delete(rowId));
            put.forEach((row) => draft[table].set(row.id, copyOf(row)));
          }
        });
        return record;
      }),

    delete: (kind, id) =>
      queue(() =>
        transact((draft) => {
          draft[PARTS[kind][kind]].delete(id);
          for (const table of TABLE_NAMES) {
            orphansOf(draft, table).forEach((row) => draft[table].delete(row.id));
          }
        }),
      ),

    exportAll: (onPage) =>
      queue(async () => {
        for (const table of TABLE_NAMES) {
          const rows = all(table).map((row) => JSON.stringify(row));
          await onPage({ table, json: rows.join(",\n"), count: rows.length });
        }
      }),

    replaceAll: (fill) =>
      queue(() =>
        transact((draft) => {
          Object.assign(draft, emptyTables());
          return fill((table, rows) => {
            for (const row of rows) {
              if (draft[table].has(row.id)) throw new Error(`A row of ${table} is repeated`);
              draft[table].set(row.id, copyOf(row));
            }
          });
        }),
      ),
  };
};
