// Writes to the database file that it is given until it is killed, and prints each finished write.
import { writeSync } from "node:fs";
import { openSqliteStore } from "../../data/sqliteStore";
import { createDriver, itemOf } from "./driver";
import { openTestDatabase } from "./sqlite";

const write = async (file) => {
  const app = createDriver(await openSqliteStore(openTestDatabase(file)));
  const titles = Array.from({ length: 30 }, (_, index) => `Item ${index}`);
  for (;;) {
    const id = await app.create(
      {},
      titles.map((title) => itemOf(title)),
    );
    for (const [index, title] of titles.entries()) {
      await app.tick(id, title);
      writeSync(1, `${id} ${index + 1}\n`);
    }
  }
};

write(process.argv[2]);
