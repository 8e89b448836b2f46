// Each read is one statement that returns one JSON text, because every call and every row
// crosses a thread boundary.
import { TABLE_NAMES } from "../rules/records";
import { searchWords } from "../rules/search";
import { ROUTINE_EVENTS } from "../rules/timeline";
import { STAGES } from "../rules/values";

const array = (value, source, order) =>
  `(SELECT '[' || coalesce(group_concat(${value} ORDER BY ${order}), '') || ']' FROM ${source})`;

const object = (parts) => {
  const members = Object.entries(parts).map(([key, value]) => `"${key}":' || ${value} || '`);
  return `'{${members.join(",")}}'`;
};

const children = (table, filter = "") =>
  array("body", `${table} WHERE releaseId = r.id ${filter}`, "seq");

const monitoring = (filter = "") => ({
  checkpoints: children("checkpoints", filter),
  metrics: children("metrics", filter),
  readings: array(
    "d.body",
    `metrics m JOIN readings d ON d.metricId = m.id WHERE m.releaseId = r.id ${filter}`,
    "d.seq",
  ),
});

const IS_GO = "AND brief ->> 'verdict' = 'go'";
const ofLastDecision = (value, filter = "") =>
  `coalesce((SELECT ${value} FROM decisions WHERE releaseId = r.id ${filter}
    ORDER BY seq DESC LIMIT 1), 'null')`;

// See rules/cards.js.
const OUTLINE = object({
  release: "r.body",
  cardItems: children("releaseItems", "AND onCard = 1"),
  lastDecision: ofLastDecision("brief"),
  lastGo: ofLastDecision("brief", IS_GO),
  ...monitoring("AND r.stage != 'complete'"),
});

const RELEASE = object({
  release: "r.body",
  items: children("releaseItems"),
  decisions: array("brief", "decisions WHERE releaseId = r.id", "seq"),
  goSnapshot: ofLastDecision("body -> '$.snapshot'", IS_GO),
  ...monitoring(),
});

const TEMPLATE_WITH_COUNT = `json_set(t.body, '$.itemCount',
  (SELECT count(*) FROM templateItems WHERE templateId = t.id))`;

const IS_ROUTINE = `body ->> '$.detail.kind' IN (${ROUTINE_EVENTS.map((kind) => `'${kind}'`)})
  AND NOT body ->> '$.detail.notable' AND NOT body ->> '$.detail.outdatesGo'
  AND body ->> '$.detail.subject' NOT IN (SELECT value FROM json_each(?))`;

const TEMPLATE = object({
  template: "t.body",
  items: array("body", "templateItems WHERE templateId = t.id", "seq"),
});

const ACTIVE_STAGES = STAGES.filter((stage) => stage !== "complete").map((stage) => `'${stage}'`);

const usedValues = (column) =>
  array(
    "json_quote(value)",
    `(SELECT ${column} AS value, max(seq) AS last FROM releases WHERE ${column} > '' GROUP BY 1)`,
    "last DESC",
  );

// Each entry returns an SQL expression, followed by its parameters.
export const GETS = {
  release: (id) => [`(SELECT ${RELEASE} FROM releases r WHERE id = ?)`, id],
  template: (id) => [`(SELECT ${TEMPLATE} FROM templates t WHERE id = ?)`, id],
  decision: (id) => ["(SELECT body FROM decisions WHERE id = ?)", id],
  drafts: () => [object({ drafts: array("body", "drafts", "id") })],
  setting: (id) => [`(SELECT ${object({ setting: "body" })} FROM settings WHERE id = ?)`, id],
};

export const LISTS = {
  releases: ({ stage = null, search = "", offset = 0, limit }) => [
    array(
      OUTLINE,
      `releases r WHERE seq IN (SELECT seq FROM releases
        WHERE ${stage ? "stage = ?" : "? IS NULL"} AND instr(searchText, ?) > 0
          AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(searchText, value) = 0)
        ORDER BY scheduledAt DESC, seq DESC LIMIT ? OFFSET ?)`,
      "r.scheduledAt DESC, r.seq DESC",
    ),
    stage,
    searchWords(search)[0],
    JSON.stringify(searchWords(search)),
    limit,
    offset,
  ],
  active: () => [
    array(OUTLINE, `releases r WHERE stage IN (${ACTIVE_STAGES})`, "r.scheduledAt, r.seq"),
  ],
  // `keySubjects` asks for the key events, which include every event about one of them.
  events: ({ releaseId, oldestFirst = false, keySubjects, offset = 0, limit = -1 }) => {
    const order = oldestFirst ? "seq" : "seq DESC";
    const page = `(SELECT seq, body FROM events WHERE releaseId = ?
      AND ${keySubjects ? `(${IS_ROUTINE}) IS NOT TRUE` : "? IS NULL"}
      ORDER BY ${order} LIMIT ? OFFSET ?)`;
    const subjects = keySubjects ? JSON.stringify(keySubjects) : null;
    return [array("body", page, order), releaseId, subjects, limit, offset];
  },
  decisions: ({ releaseId }) => [array("body", "decisions WHERE releaseId = ?", "seq"), releaseId],
  templates: () => [array(TEMPLATE_WITH_COUNT, "templates t", "t.seq")],
  suggestions: () => [
    object({ serviceName: usedValues("serviceName"), owner: usedValues("owner") }),
  ],
  counts: () => [
    object(Object.fromEntries(TABLE_NAMES.map((name) => [name, `(SELECT count(*) FROM ${name})`]))),
  ],
};

export const readJson = async (db, [expression, ...params]) => {
  const { json } = await db.getFirstAsync(`SELECT ${expression} AS json`, params);
  return JSON.parse(json);
};

// A decision holds a whole checklist, so a page takes few of them.
const pageRowsOf = (table) => (table === "decisions" ? 20 : 500);
const pageSql = (table) =>
  `SELECT group_concat(body, ',' || char(10) ORDER BY seq) AS json, count(*) AS count,
    max(seq) AS last FROM (SELECT seq, body FROM ${table} WHERE seq > ? ORDER BY seq LIMIT ?)`;

// Hands over a whole table in order, as pages of JSON rows joined by commas.
export const forEachPage = async (db, table, onPage) => {
  let page = { last: 0 };
  do {
    page = await db.getFirstAsync(pageSql(table), [page.last, pageRowsOf(table)]);
    await onPage({ table, json: page.json ?? "", count: page.count });
  } while (page.count === pageRowsOf(table));
};
