import { copyFileSync, mkdtempSync, readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { makeBackup } from "../../bench/makeData";
import { openSqliteStore } from "../../data/sqliteStore";
import { createDriver, itemOf } from "../support/driver";
import { isWrite, openTestDatabase } from "../support/sqlite";

const fixture = (name) => path.resolve("tests/fixtures", name);
const copyOfFixture = (name) => {
  const copy = path.join(mkdtempSync(path.join(tmpdir(), "release-db-")), name);
  copyFileSync(fixture(name), copy);
  return copy;
};

describe("with 1,000 releases", () => {
  const db = openTestDatabase();
  let app;
  beforeAll(async () => {
    app = createDriver(await openSqliteStore(db));
    await app.importText(await makeBackup(1000, 1));
  });

  const statementsOf = async (work) => {
    const statements = [];
    db.beforeStatement = (sql, params) => statements.push({ sql, params });
    await work();
    db.beforeStatement = null;
    return statements;
  };

  test("a tick writes 3 rows in 3 statements, beside a timeline of 2,000 events", async () => {
    const id = await app.create({}, [itemOf("A"), itemOf("B")]);
    for (let count = 0; count < 2000; count += 1) await app.tick(id, "A");
    const changes = () => db.engine.get("SELECT total_changes() AS n").n;
    const before = changes();
    const statements = await statementsOf(() => app.tick(id, "B"));
    expect(statements.filter(({ sql }) => isWrite(sql))).toHaveLength(3);
    expect(changes() - before).toBe(3);
  });

  test("the list reads one page in one statement", async () => {
    let page;
    const statements = await statementsOf(async () => {
      page = await app.releaseStore.list("releases", { limit: 15 });
    });
    expect([statements.length, page.length]).toEqual([1, 15]);
  });

  test("no everyday read walks a table", async () => {
    const { list, get } = app.releaseStore;
    const statements = await statementsOf(async () => {
      const [{ release }] = await list("active");
      await list("releases", { limit: 15, search: "api" });
      await list("releases", { limit: 15, stage: "deploy" });
      await list("events", { releaseId: release.id, limit: 50 });
      await get("release", release.id);
    });
    const plans = statements.flatMap(({ sql, params }) =>
      db.engine.all(`EXPLAIN QUERY PLAN ${sql}`, params),
    );
    const scans = plans.map(({ detail }) => detail).filter((step) => /^SCAN [a-z]/.test(step));
    expect(scans).toEqual(["SCAN releases USING COVERING INDEX releasesBySchedule"]);
  });
});

test("a database from a newer version is refused, byte for byte untouched", async () => {
  const file = copyOfFixture("version-1.db");
  const newer = openTestDatabase(file);
  newer.engine.exec("PRAGMA user_version = 99");
  newer.engine.close();
  const bytes = readFileSync(file);

  const db = openTestDatabase(file);
  await expect(openSqliteStore(db)).rejects.toMatchObject({ code: "newerDatabase" });
  db.engine.close();
  expect(readFileSync(file).equals(bytes)).toBe(true);
});

// These two files stand for what users have stored. They are never regenerated.
describe("version 1", () => {
  const backup = readFileSync(fixture("version-1.json"), "utf8");
  const { exportedAt, formatVersion, ...tables } = JSON.parse(backup);
  const expectWhole = async (app) => {
    expect(JSON.parse(await app.exportText())).toMatchObject(tables);
    for (const { id } of tables.releases) await app.bringTo(id, "complete");
    expect(await app.releaseStore.list("active")).toEqual([]);
  };

  test("its database opens whole, and its releases can be worked on", async () => {
    const store = await openSqliteStore(openTestDatabase(copyOfFixture("version-1.db")));
    expect((await store.get("setting", "language")).setting.value).toBe("ja");
    await expectWhole(createDriver(store));
  });

  test("its backup imports whole, and its releases can be worked on", async () => {
    const app = createDriver(await openSqliteStore(openTestDatabase()));
    await app.importText(backup);
    await expectWhole(app);
  });
});
