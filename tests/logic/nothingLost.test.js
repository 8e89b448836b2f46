import { spawn } from "node:child_process";
import { once } from "node:events";
import { rmSync } from "node:fs";
import path from "node:path";
import { buildSync } from "esbuild";
import { makeBackup } from "../../bench/makeData";
import { openSqliteStore } from "../../data/sqliteStore";
import { createI18n } from "../../locales";
import { faultText } from "../../util/faultText";
import { createDriver, itemOf, RELEASE } from "../support/driver";
import { everyWrite } from "../support/everyWrite";
import { scratchFile } from "../support/fixtures";
import { ALL_TABLES, openTestDatabase, watchRows } from "../support/sqlite";

const dumpOf = ({ engine }) =>
  JSON.stringify(ALL_TABLES.map((table) => engine.all(`SELECT * FROM ${table}`)));

const openApp = async (file) => {
  const db = openTestDatabase(file);
  return { db, app: createDriver(await openSqliteStore(db)) };
};

test("failing each statement and each row of each kind of write leaves the data as it was", async () => {
  const { db, app } = await openApp();
  watchRows(db);
  for (const [name, write] of everyWrite(app)) {
    const before = dumpOf(db);
    let failures = 0;
    // Each try fails one step later, until a try has none left to fail and goes through.
    for (let done = false; !done;) {
      let count = 0;
      db.afterRow = () => {
        if (count++ === failures) throw new Error("disk I/O error");
      };
      db.beforeStatement = (sql) => {
        db.afterRow();
        if (sql === "COMMIT") db.beforeStatement = null;
      };
      const error = await write().then(
        () => null,
        (thrown) => thrown,
      );
      done = !error;
      if (error) failures += 1;
      expect([name, error?.message, dumpOf(db) === before]).toEqual(
        done ? [name, undefined, false] : [name, expect.stringContaining("disk I/O error"), true],
      );
    }
    expect(failures).toBeGreaterThanOrEqual(2);
  }
});

test("a delete counts as done although the log cannot be emptied after it", async () => {
  const { db, app } = await openApp();
  const id = await app.create();
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  db.beforeStatement = (sql) => {
    if (sql.includes("wal_checkpoint")) throw new Error("disk I/O error");
  };
  await app.releaseStore.delete("release", id);
  expect(await app.get(id)).toBeNull();
  expect(logged).toHaveBeenCalledTimes(1);
  logged.mockRestore();
});

test("a migration that fails is tried again on the next start", async () => {
  const db = openTestDatabase();
  db.beforeStatement = (sql) => {
    if (sql === "COMMIT") throw new Error("disk I/O error");
  };
  await expect(openSqliteStore(db)).rejects.toThrow("disk I/O error");
  db.beforeStatement = null;
  expect(await (await openSqliteStore(db)).list("active")).toEqual([]);
});

test("200 overlapping writes all land around an import that fails halfway", async () => {
  const { db, app } = await openApp();
  const id = await app.create();
  const broken = (await makeBackup(30, 2)).replace(/\n\]\}\n$/, ",{}]}");
  db.beforeStatement = () => new Promise(setImmediate);

  const add = (index) => app.act(id, "addItem", { fields: itemOf(`Item ${index}`) });
  const writes = Array.from({ length: 100 }, (_, index) => add(index));
  const refused = app.importText(broken).catch((error) => error.code);
  await Promise.all(writes);
  for (let index = 100; index < 200; index += 1) {
    writes.push(add(index));
    await new Promise(setImmediate);
  }
  await Promise.all(writes);

  expect(await refused).toBe("required");
  expect(await app.releaseStore.list("counts")).toMatchObject({
    releases: 1,
    releaseItems: 200,
    events: 201,
  });
});

test("a full disk refuses the write with its cause, and writing works again once there is room", async () => {
  const { db, app } = await openApp();
  const id = await app.create();
  const before = dumpOf(db);
  const backup = await makeBackup(10, 3);
  const items = Array.from({ length: 200 }, (_, index) => itemOf(`Item ${index}`));
  db.engine.exec(`PRAGMA max_page_count = ${db.engine.get("PRAGMA page_count").page_count + 2}`);

  for (const write of [() => app.act(id, "pasteItems", { items }), () => app.importText(backup)]) {
    const message = await write().catch((error) => faultText(createI18n("en").t, error));
    expect(message).toBe("The device is out of space. Nothing was changed.");
    expect(dumpOf(db)).toBe(before);
  }
  db.engine.exec("PRAGMA max_page_count = 100000");
  expect((await app.act(id, "pasteItems", { items })).items).toHaveLength(200);
});

test("a database opens whole, each change with its event, after each of 50 kills of its writer", async () => {
  const writer = `${scratchFile()}.js`;
  buildSync({
    entryPoints: ["tests/support/endlessWriter.js"],
    outfile: writer,
    bundle: true,
    platform: "node",
    external: ["node-sqlite3-wasm"],
  });
  const items = Array.from({ length: 30 }, (_, index) => itemOf(`Item ${index}`));
  const release = JSON.stringify({ fields: RELEASE, items });
  const env = { NODE_PATH: path.resolve("node_modules") };

  // Resolves to the release and the tick that the writer last reported as stored.
  const killWriter = async (file, afterMs) => {
    const stdio = ["ignore", "pipe", "inherit"];
    // It does not live long enough to gain from an optimised SQLite.
    const child = spawn(process.execPath, ["--liftoff-only", writer, file, release], {
      env,
      stdio,
    });
    let printed = "";
    child.stdout.on("data", (data) => (printed += data));
    await once(child.stdout, "data");
    setTimeout(() => child.kill("SIGKILL"), afterMs);
    await once(child, "close");
    // This engine's lock is a folder, which the system does not release for a dead process.
    rmSync(`${file}.lock`, { recursive: true, force: true });
    return printed.trim().split("\n").at(-1).split(" ");
  };

  const expectWhole = async (file, [lastId, lastTick]) => {
    const { db, app } = await openApp(file);
    expect(db.engine.all("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
    expect(db.engine.all("PRAGMA foreign_key_check")).toEqual([]);
    const ticksOf = (record) => record.items.filter(({ status }) => status === "done").length;
    for (const { id } of db.engine.all("SELECT id FROM releases")) {
      const record = await app.get(id);
      expect([0, 30]).toContain(record.items.length);
      expect(await app.events(id)).toHaveLength(1 + record.items.length / 30 + ticksOf(record));
    }
    expect(ticksOf(await app.get(lastId))).toBeGreaterThanOrEqual(Number(lastTick));
    db.close();
  };

  // Five databases side by side, since most of a round is the wait for Node to start.
  const lanes = Array.from({ length: 5 }, async (_, lane) => {
    const file = scratchFile();
    for (let round = lane; round < 50; round += 5) {
      await expectWhole(file, await killWriter(file, (round * 7) % 40));
    }
  });
  await Promise.all(lanes);
});
