import * as fc from "fast-check";
import { createMemoryStore } from "../../data/memoryStore";
import { openSqliteStore } from "../../data/sqliteStore";
import { rulesDesk, storeDesk } from "../support/desks";
import { createDriver } from "../support/driver";
import { playStory, storyDevice } from "../support/playStory";
import { story } from "../support/randomActions";
import { SITUATIONS } from "../support/situations";
import { openTestDatabase } from "../support/sqlite";

// After a change to the rules, STORY_FACTOR=20 makes for a longer search.
const FACTOR = Number(process.env.STORY_FACTOR ?? 1);

const playStories = async (seed, count, play) => {
  const seen = {};
  const property = fc.asyncProperty(story, async (one) => {
    await play(storyDevice(), one, seen);
  });
  await fc.assert(property, { seed, numRuns: count * FACTOR });
  return seen;
};

test("the rules agree with the model through random stories that reach every situation", async () => {
  const seen = await playStories(20270106, 700, (device, one, counts) =>
    playStory(rulesDesk(device), device, one, counts),
  );
  expect(SITUATIONS.filter((situation) => !(seen[situation] >= 10))).toEqual([]);
});

test.each([
  ["SQLite", 25, () => openSqliteStore(openTestDatabase())],
  ["the memory store", 25, createMemoryStore],
])("so does the app on %s, whose backup then imports to the same", async (name, runs, open) => {
  const other = createDriver(await open());
  const seen = await playStories(7, runs, async (device, one, counts) => {
    const app = createDriver(await open(), device);
    const record = await playStory(storeDesk(app), device, one, counts);
    const exported = await app.exportText();
    await other.importText(exported);
    expect(await other.exportText()).toBe(exported);
    expect(await other.get(record.release.id)).toEqual(record);
  });
  expect(seen["deploy/go"]).toBeGreaterThan(20);
});
