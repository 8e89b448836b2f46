import assert from "node:assert/strict";
import * as fc from "fast-check";
import { createMemoryStore } from "../../data/memoryStore";
import { openSqliteStore } from "../../data/sqliteStore";
import { createDriver } from "../support/driver";
import { createGateModel } from "../support/gateModel";
import { playStory } from "../support/playStory";
import { story } from "../support/randomActions";
import { openTestDatabase } from "../support/sqlite";

const openSqlite = () => openSqliteStore(openTestDatabase());

const checkGate = async (openStore, numRuns) => {
  const seen = {};
  const property = fc.asyncProperty(story, async (steps) => {
    const app = createDriver(await openStore());
    const id = await playStory(app, steps, createGateModel(seen));
    const rolledBack = (await app.get(id)).release.outcome === "rolledBack";
    // From wherever the story stopped, the release can still be completed.
    await app.bringTo(id, "complete");
    assert.equal((await app.get(id)).release.outcome === "rolledBack", rolledBack);
  });
  await fc.assert(property, { seed: 20270106, numRuns });
  return seen;
};

test("the gate holds through 2,000 random stories", async () => {
  const seen = await checkGate(createMemoryStore, 2000);
  const deepStates = [
    "decision/outdated",
    "deploy/outdated",
    "monitoring/nogo",
    "monitoring/rolledBack",
    "complete/nogo",
    "complete/succeeded",
    "complete/rolledBack",
    "deleteReading",
    "correctDeployTime",
    "reimport",
  ];
  expect(deepStates.filter((state) => !(seen[state] >= 20))).toEqual([]);
}, 600_000);

test("the gate holds through 200 random stories on SQLite", async () => {
  expect((await checkGate(openSqlite, 200))["deploy/go"]).toBeGreaterThan(20);
});

test("export, import, export gives the same file after any story", async () => {
  const property = fc.asyncProperty(story, async (steps) => {
    const [first, second] = [createDriver(await openSqlite()), createDriver(await openSqlite())];
    const id = await playStory(first, steps);
    const exported = await first.exportText();
    await second.importText(exported);
    expect(await second.exportText()).toBe(exported);
    expect(await second.get(id)).toEqual(await first.get(id));
  });
  await fc.assert(property, { seed: 7, numRuns: 150 });
});
