// Each read is one statement that returns one JSON text, because every call and every row
// crosses a thread boundary.
import { TABLE_NAMES } from "../rules/records";
import { foldForSearch } from "../rules/text";
import { STAGES } from "../rules/values";

const array = (value, source, order) =>
  `(SELECT '[' || coalesce(group_concat(${value} ORDER BY ${order}), '') || ']' FROM ${source})`;

const object = (parts) => {
  const members = Object.entries(parts).map(([key, value]) => `"${key}":' || ${value} || '`);
  return `'{${members.join(",")}}'`;
};

const children = (table, filter = "") =>
  array("body", `${table} WHERE releaseId = r.id ${filter}`, "seq");

const MONITORING = {
  checkpoints: children("checkpoints"),
  metrics: children("metrics"),
  readings: array(
    "d.body",
    "metrics m JOIN readings d ON d.metricId = m.id WHERE m.releaseId = r.id",
    "d.seq",
  ),
};

// What a card needs: the items that are not done, and the latest verdict.
const CARD = {
  release: "r.body",
  items: children("releaseItems", "AND status IN ('open', 'na')"),
  decisions: `coalesce((SELECT json_array(json_object('verdict', verdict)) FROM decisions
    WHERE releaseId = r.id ORDER BY seq DESC LIMIT 1), '[]')`,
};

const RELEASE = object({
  release: "r.body",
  items: children("releaseItems"),
  decisions: children("decisions"),
  ...MONITORING,
});

const TEMPLATE = object({
  template: "t.body",
  items: array("body", "templateItems WHERE templateId = t.id", "seq"),
});

const ACTIVE_STAGES = STAGES.filter((stage) => stage !== "complete").map((stage) => `'${stage}'`);

const usedValues = (column) =>
  array(
    "json_quote(value)",
    `(SELECT ${column} AS value, max(seq) AS last FROM releases
      WHERE ${column} IS NOT NULL GROUP BY ${column})`,
    "last DESC",
  );

// Each entry returns an SQL expression, followed by its parameters.
export const GETS = {
  release: (id) => [`(SELECT ${RELEASE} FROM releases r WHERE id = ?)`, id],
  template: (id) => [`(SELECT ${TEMPLATE} FROM templates t WHERE id = ?)`, id],
  setting: (id) => [`(SELECT ${object({ setting: "body" })} FROM settings WHERE id = ?)`, id],
};

export const LISTS = {
  releases: ({ stage = null, search = "", offset = 0, limit }) => [
    array(
      object(CARD),
      `releases r WHERE seq IN (SELECT seq FROM releases
        WHERE ${stage ? "stage = ?" : "? IS NULL"} AND instr(searchText, ?) > 0
        ORDER BY scheduledAt DESC, seq DESC LIMIT ? OFFSET ?)`,
      "r.scheduledAt DESC, r.seq DESC",
    ),
    stage,
    foldForSearch(search),
    limit,
    offset,
  ],
  active: () => [
    array(
      object({ ...CARD, ...MONITORING }),
      `releases r WHERE stage IN (${ACTIVE_STAGES})`,
      "r.scheduledAt, r.seq",
    ),
  ],
  events: ({ releaseId, oldestFirst = false, offset = 0, limit = -1 }) => {
    const order = oldestFirst ? "seq" : "seq DESC";
    const page = `(SELECT seq, body FROM events WHERE releaseId = ? ORDER BY ${order} LIMIT ? OFFSET ?)`;
    return [array("body", page, order), releaseId, limit, offset];
  },
  templates: () => [array(TEMPLATE, "templates t", "t.seq")],
  suggestions: () => [
    object({ serviceName: usedValues("serviceName"), owner: usedValues("owner") }),
  ],
  counts: () => [
    object(Object.fromEntries(TABLE_NAMES.map((name) => [name, `(SELECT count(*) FROM ${name})`]))),
  ],
};

export const exportPageSql = (table) =>
  `SELECT group_concat(body, ',' || char(10) ORDER BY seq) AS json, count(*) AS count,
    max(seq) AS last FROM (SELECT seq, body FROM ${table} WHERE seq > ? ORDER BY seq LIMIT ?)`;
