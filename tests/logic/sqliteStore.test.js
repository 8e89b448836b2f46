import { copyFileSync, readFileSync } from "node:fs";
import { makeBackup, randomFrom } from "../../bench/makeData";
import { openSqliteStore } from "../../data/sqliteStore";
import { createDriver, itemOf } from "../support/driver";
import { scratchFile } from "../support/fixtures";
import { openTestDatabase } from "../support/sqlite";

// With no statistics to go on, SQLite plans a query the same way at any size.
describe("among other releases", () => {
  const db = openTestDatabase();
  let app;
  beforeAll(async () => {
    app = createDriver(await openSqliteStore(db));
    await app.importText(await makeBackup(30, 1));
  });

  const statementsOf = async (work) => {
    const statements = [];
    db.beforeStatement = (sql, params) => statements.push({ sql, params });
    await work();
    db.beforeStatement = null;
    return statements;
  };

  test("a tick writes 3 rows in one transaction, beside a timeline of 2,000 events", async () => {
    const [
      {
        release: { id },
      },
    ] = await app.releaseStore.list("releases", { limit: 1, search: "Large release" });
    const { id: itemId } = (await app.get(id)).items.at(-1);
    expect((await app.events(id)).length).toBeGreaterThan(1990);
    const changes = () => db.engine.get("SELECT total_changes() AS n").n;
    const before = changes();
    const statements = await statementsOf(() => app.act(id, "cycleItem", { itemId }));
    expect(statements.map(({ sql }) => sql.split(" ")[0]).join()).toBe(
      "BEGIN,INSERT,INSERT,INSERT,COMMIT",
    );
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
      await list("suggestions");
      await get("release", release.id);
    });
    const plans = statements.flatMap(({ sql, params }) =>
      db.engine.all(`EXPLAIN QUERY PLAN ${sql}`, params),
    );
    const scans = plans
      .map(({ detail }) => detail)
      .filter((step) => /^SCAN (?!json_each)[a-z]/.test(step));
    expect(scans).toEqual(["SCAN releases USING COVERING INDEX releasesBySchedule"]);
  });
});

test("a deleted release leaves no text in the database file or its log", async () => {
  const file = scratchFile();
  const db = openTestDatabase(file);
  db.engine.exec("PRAGMA synchronous = OFF");
  const app = createDriver(await openSqliteStore(db));
  const { below, words } = randomFrom(3);
  const ids = [];
  const secret = (index) => `secret${index}x ${words(below(12))}`.trim();
  for (let index = 0; index < 30; index += 1) {
    const items = Array.from({ length: 40 }, () => itemOf(secret(index)));
    ids.push(await app.create({ title: secret(index), owner: secret(index) }, items));
  }
  const records = await Promise.all(ids.map(app.get));
  for (let round = 0; round < 900; round += 1) {
    const index = below(30);
    const itemIds = [records[index].items[below(40)].id];
    await app.act(ids[index], "editItems", { itemIds, fields: { note: secret(index) } });
    if (round % 30 === 0) await app.decide(ids[index], "nogo", secret(index));
  }

  const holds = (index) =>
    [file, `${file}-wal`].some((one) => readFileSync(one).includes(`secret${index}x`));
  const left = [];
  for (const [index, id] of ids.entries()) {
    expect(holds(index)).toBe(true);
    await app.releaseStore.delete("release", id);
    if (holds(index)) left.push(index);
  }
  expect(left).toEqual([]);
});

test("a start empties the log of an app that was ended right after a delete", async () => {
  const [file, leftBehind] = [scratchFile(), scratchFile()];
  const db = openTestDatabase(file);
  const app = createDriver(await openSqliteStore(db));
  const id = await app.create({ title: "secret" });
  db.beforeStatement = (sql) => {
    if (!sql.includes("wal_checkpoint")) return;
    for (const end of ["", "-wal"]) copyFileSync(file + end, leftBehind + end);
  };
  await app.releaseStore.delete("release", id);

  const holdsText = () =>
    ["", "-wal"].some((end) => readFileSync(leftBehind + end).includes("secret"));
  expect(holdsText()).toBe(true);
  await openSqliteStore(openTestDatabase(leftBehind));
  expect(holdsText()).toBe(false);
});

describe("the release that the store holds", () => {
  let app, id;
  beforeEach(async () => {
    app = createDriver(await openSqliteStore(openTestDatabase()));
    id = await app.create({ version: "1.0" });
  });
  const edit = (fields) => app.act(id, "editDetails", { fields });

  test("is read again after an import", async () => {
    const backup = await app.exportText();
    await edit({ version: "2.0" });
    await app.importText(backup);
    expect((await edit({ notes: "Later" })).release.version).toBe("1.0");
  });

  test("does not come back after its delete", async () => {
    await app.releaseStore.delete("release", id);
    await expect(edit({ notes: "Later" })).rejects.toMatchObject({ code: "gone" });
  });
});
