import { copyFileSync, readFileSync } from "node:fs";
import { TABLE_NAMES } from "../../rules/records";
import { openTestDatabase } from "./sqlite";

const FIXTURE = "tests/fixtures/version-1";

// Parses a backup of today without the keys that version 1 did not have.
export const asVersion1 = (text) => {
  const knownKeys = new Set();
  JSON.parse(readFileSync(`${FIXTURE}.json`, "utf8"), (key) => knownKeys.add(key));
  return JSON.parse(text, (key, value) => (knownKeys.has(key) || key >= 0 ? value : undefined));
};

// Writes a backup's rows into a database as version 1 of the app held them.
export const writeVersion1Database = (file, backup) => {
  copyFileSync(`${FIXTURE}.db`, file);
  const { engine, close } = openTestDatabase(file);
  engine.exec("BEGIN");
  for (const table of TABLE_NAMES) {
    engine.exec(`DELETE FROM ${table}`);
    const columns = engine.all(`PRAGMA table_info(${table})`).map(({ name }) => name);
    const insert = engine.prepare(`INSERT INTO ${table} VALUES (${columns.map(() => "?")})`);
    for (const row of backup[table]) {
      const cells = { ...row, searchText: row.title, body: JSON.stringify(row) };
      insert.run(columns.map((column) => cells[column] ?? null));
    }
    insert.finalize();
  }
  engine.exec("COMMIT");
  close();
};
