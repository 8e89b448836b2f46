// The fixtures stand for what users have stored. They are never made again.
import { copyFileSync, existsSync, readFileSync } from "node:fs";
import { migrate, MIGRATIONS } from "../../data/migrations";
import { openSqliteStore } from "../../data/sqliteStore";
import { TABLE_NAMES } from "../../rules/records";
import { createDriver } from "../support/driver";
import { copyOfFixture, fixtureText, scratchFile } from "../support/fixtures";
import { openTestDatabase } from "../support/sqlite";

const openApp = async (file) => {
  const db = openTestDatabase(file);
  return { db, app: createDriver(await openSqliteStore(db)) };
};

// Every cell of every row in order, the schema and the version.
const contentOf = ({ engine }) => ({
  ...engine.get("PRAGMA user_version"),
  schema: engine.all("SELECT sql FROM sqlite_schema ORDER BY name"),
  rows: TABLE_NAMES.map((table) =>
    engine.all(`SELECT * FROM ${table} ORDER BY seq`).map(({ seq, ...cells }) => cells),
  ),
});

describe.each(MIGRATIONS.map((migration, index) => index + 1))("version %i", (version) => {
  const backup = fixtureText(`version-${version}.json`);
  const { exportedAt, formatVersion, ...tables } = JSON.parse(backup);
  const opened = () => openApp(copyOfFixture(`version-${version}.db`));
  const imported = async () => {
    const fresh = await openApp();
    await fresh.app.importText(backup);
    return fresh;
  };

  test.each([
    ["database opens", opened],
    ["backup imports", imported],
  ])("its %s whole, and its releases can be worked on", async (name, open) => {
    const { app } = await open();
    expect(JSON.parse(await app.exportText())).toMatchObject(tables);
    for (const { id } of tables.releases) await app.bringTo(id, "complete");
    expect(await app.releaseStore.list("active")).toEqual([]);
  });

  test("its database keeps its language, and has cell for cell what an import gives", async () => {
    const { db, app } = await opened();
    expect(contentOf(db)).toEqual(contentOf((await imported()).db));
    expect((await app.releaseStore.get("setting", "language")).setting.value).toBe("ja");
    expect(db.engine.get("PRAGMA foreign_keys")).toEqual({ foreign_keys: 1 });
  });
});

describe("migrating version 1", () => {
  const original = contentOf(openTestDatabase(copyOfFixture("version-1.db")));
  const migrated = async () => contentOf((await openApp(copyOfFixture("version-1.db"))).db);

  test("loses nothing when each of its statements fails in turn", async () => {
    const db = openTestDatabase(copyOfFixture("version-1.db"));
    let failures = 0;
    for (; ; failures += 1) {
      let count = 0;
      db.beforeStatement = (sql) => {
        if (count++ === failures) throw new Error("disk I/O error");
        if (sql === "COMMIT") db.beforeStatement = null;
      };
      const result = await openSqliteStore(db).catch((error) => error.message);
      if (result !== "disk I/O error") break;
      expect(contentOf(db)).toEqual(original);
    }
    expect(failures).toBeGreaterThan(30);
    expect(contentOf(db)).toEqual(await migrated());
  });

  test("leaves the old version or the new one whole wherever the app is killed", async () => {
    const file = copyOfFixture("version-1.db");
    const db = openTestDatabase(file);
    const leftBehind = [];
    let commit;
    db.beforeStatement = (sql) => {
      if (sql === "COMMIT") commit = leftBehind.length;
      // So small a cache sends unfinished work to the log, as a large database would.
      db.engine.exec("PRAGMA cache_size = 2");
      leftBehind.push(scratchFile());
      for (const end of ["", "-wal"].filter((one) => existsSync(file + one))) {
        copyFileSync(file + end, leftBehind.at(-1) + end);
      }
    };
    await openSqliteStore(db);

    const whole = await migrated();
    expect(commit).toBeLessThan(leftBehind.length - 1);
    for (const [index, copy] of leftBehind.entries()) {
      const found = openTestDatabase(copy);
      expect(contentOf(found)).toEqual(index > commit ? whole : original);
      await openSqliteStore(found);
      expect(contentOf(found)).toEqual(whole);
      found.close();
    }
  });

  test("reports its progress, which a new or a current database does not", async () => {
    const progressOf = async (db) => {
      const seen = [];
      await openSqliteStore(db, (fraction) => seen.push(fraction));
      return seen;
    };
    const db = openTestDatabase(copyOfFixture("version-1.db"));
    const seen = await progressOf(db);
    expect([seen[0], seen.at(-1)]).toEqual([0, 1]);
    expect(seen).toEqual([...seen].sort((a, b) => a - b));
    expect([await progressOf(db), await progressOf(openTestDatabase())]).toEqual([[], []]);
  });

  test("goes through although the file cannot be compacted", async () => {
    const db = openTestDatabase(copyOfFixture("version-1.db"));
    const logged = jest.spyOn(console, "error").mockImplementation(() => {});
    db.beforeStatement = (sql) => {
      if (sql === "VACUUM") throw new Error("out of memory");
    };
    await openSqliteStore(db);
    expect(logged).toHaveBeenCalledTimes(1);
    logged.mockRestore();
    expect(contentOf(db)).toEqual(await migrated());
  });

  test("erases what was deleted under version 1", async () => {
    const file = copyOfFixture("version-1.db");
    const old = openTestDatabase(file);
    old.engine.run("INSERT INTO templates (id, body) VALUES ('x', ?)", ["secret ".repeat(90_000)]);
    old.engine.exec("DELETE FROM templates WHERE id = 'x'");
    old.close();
    expect(readFileSync(file).includes("secret")).toBe(true);
    (await openApp(file)).db.close();
    expect(readFileSync(file).includes("secret")).toBe(false);
  });
});

describe("a further migration", () => {
  const run = (db, sql) =>
    migrate(db, MIGRATIONS.length, null, [...MIGRATIONS, () => db.execAsync(sql)]);

  test("can rebuild a parent table, and end in a comment", async () => {
    const db = openTestDatabase(copyOfFixture(`version-${MIGRATIONS.length}.db`));
    const { rows } = contentOf(db);
    const { sql } = db.engine.get("SELECT sql FROM sqlite_schema WHERE name = 'releases'");
    await run(
      db,
      `${sql.replace("releases", "rebuilt")}; INSERT INTO rebuilt SELECT * FROM releases;
       DROP TABLE releases; ALTER TABLE rebuilt RENAME TO releases -- done`,
    );
    expect(contentOf(db)).toMatchObject({ rows, user_version: MIGRATIONS.length + 1 });
  });

  test("is undone if it leaves a row without its parent", async () => {
    const db = openTestDatabase(copyOfFixture(`version-${MIGRATIONS.length}.db`));
    const before = contentOf(db);
    await expect(run(db, "DELETE FROM metrics")).rejects.toThrow("readings without its parent");
    expect(contentOf(db)).toEqual(before);
  });
});

test("a database from a newer version is refused, byte for byte untouched", async () => {
  const file = copyOfFixture("version-1.db");
  const newer = openTestDatabase(file);
  newer.engine.exec("PRAGMA user_version = 99");
  newer.close();
  const bytes = readFileSync(file);

  const db = openTestDatabase(file);
  await expect(openSqliteStore(db)).rejects.toMatchObject({ code: "newerDatabase" });
  db.close();
  expect(readFileSync(file).equals(bytes)).toBe(true);
});
