import pLimit from "p-limit";
import { isCardItem } from "../rules/cards";
import { isGo } from "../rules/gate";
import { TABLE_NAMES, TABLES } from "../rules/records";
import { searchTextOf, searchWords } from "../rules/search";
import { briefOf } from "../rules/snapshots";
import { ROUTINE_EVENTS } from "../rules/timeline";
import { draftKey } from "../util/draftKeys";
import { PARTS, planSave } from "./savePlan";

const emptyTables = () =>
  Object.fromEntries([...TABLE_NAMES, "drafts"].map((table) => [table, new Map()]));
const copyOf = (value) => JSON.parse(JSON.stringify(value));
const page = (rows, { offset = 0, limit = Infinity }) => rows.slice(offset, offset + limit);

const isRoutine = ({ detail }, keySubjects) =>
  ROUTINE_EVENTS.includes(detail?.kind) &&
  !(detail.notable || detail.outdatesGo || keySubjects.includes(detail.subject));

const insert = (rows, row, table) => {
  if (rows.has(row.id)) throw new Error(`A row of ${table} is repeated`);
  rows.set(row.id, copyOf(row));
};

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
    const next = Object.fromEntries(Object.entries(tables).map(([k, rows]) => [k, new Map(rows)]));
    await work(next);
    const broken = TABLE_NAMES.find((table) => orphansOf(next, table).length > 0);
    if (broken) throw new Error(`A row of ${broken} has no parent`);
    tables = next;
  };

  const monitoringOf = (id) => {
    const metrics = under("metrics", id);
    const readings = under("readings", ...metrics.map((metric) => metric.id));
    return { checkpoints: under("checkpoints", id), metrics, readings };
  };

  const briefsOf = ({ id }) => under("decisions", id).map(briefOf);

  const outlineOf = (release) => ({
    release,
    cardItems: under("releaseItems", release.id).filter(isCardItem),
    lastDecision: briefsOf(release).at(-1) ?? null,
    lastGo: briefsOf(release).findLast(isGo) ?? null,
    ...monitoringOf(release.stage === "complete" ? null : release.id),
  });

  const recordOf = {
    release: (release) => ({
      release,
      items: under("releaseItems", release.id),
      decisions: briefsOf(release),
      goSnapshot: under("decisions", release.id).findLast(isGo)?.snapshot ?? null,
      ...monitoringOf(release.id),
    }),
    template: (template) => ({ template, items: under("templateItems", template.id) }),
    decision: (decision) => decision,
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
        .filter((release) =>
          searchWords(search).every((word) => searchTextOf(release).includes(word)),
        );
      return page(matches, range).map(outlineOf);
    },
    active: () =>
      bySchedule()
        .filter(({ stage }) => stage !== "complete")
        .map(outlineOf),
    events: ({ releaseId, oldestFirst, keySubjects, ...range }) => {
      const events = under("events", releaseId).filter(
        (event) => !keySubjects || !isRoutine(event, keySubjects),
      );
      return page(oldestFirst ? events : events.reverse(), range);
    },
    decisions: ({ releaseId }) => under("decisions", releaseId),
    templates: () =>
      all("templates").map((row) => ({ ...row, itemCount: under("templateItems", row.id).length })),
    suggestions: () => ({ serviceName: usedValues("serviceName"), owner: usedValues("owner") }),
    counts: () => Object.fromEntries(TABLE_NAMES.map((table) => [table, tables[table].size])),
  };

  const read = (kind, id) => {
    if (kind === "drafts") return copyOf({ drafts: all("drafts") });
    const row = tables[`${kind}s`].get(id);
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
        const { record, writes } = planSave(kind, before, after);
        await transact((next) => {
          for (const { table, put, remove } of writes) {
            remove.forEach((rowId) => next[table].delete(rowId));
            for (const row of put) {
              if (TABLES[table]?.appendOnly) insert(next[table], row, table);
              else next[table].set(row.id, copyOf(row));
            }
          }
        });
        return record;
      }),

    delete: (kind, id) =>
      queue(() =>
        transact((next) => {
          next[PARTS[kind][kind]].delete(id);
          for (const key of next.drafts.keys()) {
            if (key.startsWith(draftKey(kind, id))) next.drafts.delete(key);
          }
          for (const table of TABLE_NAMES) {
            orphansOf(next, table).forEach((row) => next[table].delete(row.id));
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
        transact((next) => {
          Object.assign(next, emptyTables());
          return fill((table, rows) => rows.forEach((row) => insert(next[table], row, table)));
        }),
      ),
  };
};
