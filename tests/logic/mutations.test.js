import { readFileSync } from "node:fs";
import { randomFrom } from "../../bench/makeData";
import { openSqliteStore } from "../../data/sqliteStore";
import { createI18n } from "../../locales";
import { attentionOf } from "../../rules/attention";
import { cardOf } from "../../rules/cards";
import { TABLE_NAMES, TABLES } from "../../rules/records";
import { BackupFault } from "../../util/backup/check";
import { faultText } from "../../util/faultText";
import { createDriver } from "../support/driver";
import { openTestDatabase } from "../support/sqlite";

const { t } = createI18n("en");
const NOW = "2027-01-15T10:00:00.000Z";
const SPLINTERS = [
  "",
  "\0",
  '"',
  "\\",
  "{",
  "[",
  "]",
  "}",
  ",",
  "\n",
  "\uD83D",
  "<!--",
  "```",
  "- [ ] ",
  "*",
  "\t",
  "&#0;",
  "](",
  "1e999",
];
const ODD_VALUES = [
  null,
  undefined,
  "",
  " ",
  0,
  -1,
  1.5,
  true,
  [],
  {},
  [[]],
  "done",
  "go",
  "complete",
  "__proto__",
  "$t(app.name)",
  "2027-02-30T00:00:00Z",
  "x".repeat(300),
];

const mutateText = ({ below, any }, text) => {
  const [at, length] = [below(text.length), below(12)];
  const inserted = any([
    any(SPLINTERS),
    any(SPLINTERS).repeat(below(200)),
    text.slice(at - 40, at),
  ]);
  return text.slice(0, at) + inserted + (below(20) === 0 ? "" : text.slice(at + length));
};

const mutateValue = ({ below, any }, text) => {
  const data = JSON.parse(text);
  let [holder, key] = [data, any(Object.keys(data))];
  while (
    holder[key] &&
    typeof holder[key] === "object" &&
    Object.keys(holder[key]).length > 0 &&
    below(12) > 0
  ) {
    [holder, key] = [holder[key], any(Object.keys(holder[key]))];
  }
  holder[key] = any(ODD_VALUES);
  return JSON.stringify(data);
};

const mutateByte = ({ below }, text) => {
  const bytes = Buffer.from(text);
  bytes[below(bytes.length)] = below(256);
  return bytes;
};

const rowsOfRelease = (backup, id) => {
  const ids = new Set([id]);
  return TABLE_NAMES.flatMap((table) => {
    const own = backup[table].filter((row) => ids.has(row[TABLES[table].parent?.key ?? "id"]));
    own.forEach((row) => ids.add(row.id));
    return own;
  });
};

test("2,000 damaged backups are each refused with a cause, or imported whole", async () => {
  const clean = readFileSync("tests/fixtures/version-1.json", "utf8");
  const random = randomFrom(11);
  const db = openTestDatabase();
  const app = createDriver(await openSqliteStore(db), { now: () => NOW });
  const rowsWritten = () => db.engine.get("SELECT total_changes() AS count").count;
  const shared = new Set();
  let refusals = 0;

  for (let round = 0; round < 2000; round += 1) {
    const damaged = random.any([mutateText, mutateValue, mutateByte])(random, clean);
    const before = rowsWritten();
    const error = await app.importText(damaged).catch((thrown) => thrown);
    if (error) {
      refusals += 1;
      expect(error).toBeInstanceOf(BackupFault);
      expect(faultText(t, error)).not.toMatch(/backupFault|undefined/);
      expect(rowsWritten()).toBe(before);
      continue;
    }
    const incoming = JSON.parse(Buffer.from(damaged).toString());
    for (const [table, count] of Object.entries(await app.releaseStore.list("counts"))) {
      expect(incoming[table]).toHaveLength(count);
    }
    const outlines = await app.releaseStore.list("active");
    const { groups, otherCount } = attentionOf(outlines.map((outline) => cardOf(outline, NOW)));
    expect(groups.flatMap(({ cards }) => cards)).toHaveLength(outlines.length - otherCount);
    for (const { id } of incoming.releases) {
      // Most releases of a damaged file are intact, and need not be shared yet again.
      const rows = JSON.stringify(rowsOfRelease(incoming, id));
      if (shared.has(rows)) continue;
      shared.add(rows);
      expect(await app.markdown(id)).not.toMatch(/Invalid Date|\[object/);
    }
  }
  expect(refusals).toBeGreaterThan(1000);
  expect(refusals).toBeLessThan(1950);
});
