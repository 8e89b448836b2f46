// Writes the database and the backup that stand for users' data under the newest migration.
import { existsSync, writeFileSync } from "node:fs";
import { MIGRATIONS } from "../data/migrations";
import { openSqliteStore } from "../data/sqliteStore";
import { chooseLanguage } from "../store/settings";
import { createDriver, SURE } from "../tests/support/driver";
import { sampleData } from "../tests/support/sampleData";
import { openTestDatabase } from "../tests/support/sqlite";
import { draftKey } from "../util/draftKeys";

const writeFixtures = async (name) => {
  const db = openTestDatabase(`${name}.db`);
  const releaseStore = await openSqliteStore(db);
  const app = createDriver(releaseStore);
  const { words } = await sampleData("ja", releaseStore);

  // What the sample releases do not store already.
  const [{ release }] = await releaseStore.list("releases", { search: words.watched, limit: 1 });
  const { id, createdAt } = release;
  await app.onItem(id, "editItems", words.smoke, { fields: { level: "optional" }, ...SURE });
  await app.act(id, "correctDeployTime", { fields: { deployedAt: createdAt }, ...SURE });
  await app.decide(id, "nogo", words.why, words.owner);
  const [template] = await releaseStore.list("templates");
  await app.create({}, [], { templates: [{ template }] });
  const draft = {
    id: draftKey("release", id, "decision"),
    start: { decider: words.owner },
    edits: { reason: "Half typed" },
  };
  await releaseStore.save("drafts", null, () => ({ drafts: [draft] }));
  await app.dispatch(chooseLanguage("ja"));

  writeFileSync(`${name}.json`, await app.exportText());
  db.close();
  console.log(`Wrote ${name}.db and ${name}.json`);
};

const name = `tests/fixtures/version-${MIGRATIONS.length}`;
if (existsSync(`${name}.db`)) {
  console.error(
    `${name}.db exists, and a released fixture is never made again. Add a migration first.`,
  );
  process.exitCode = 1;
} else writeFixtures(name);
