// Writes to the database file that it is given until it is killed, and prints each finished write.
// It leaves out Redux and the locales, which would take longer to load than it lives.
import { randomUUID } from "node:crypto";
import { writeSync } from "node:fs";
import { openSqliteStore } from "../../data/sqliteStore";
import { applyAction } from "../../rules/actions";
import { createRelease } from "../../rules/actions/create";
import { openTestDatabase } from "./sqlite";

const write = async (file, { fields, items }) => {
  const store = await openSqliteStore(openTestDatabase(file));
  const context = {
    now: new Date().toISOString(),
    newId: randomUUID,
    summarize: ({ kind }) => kind,
  };
  for (;;) {
    const id = randomUUID();
    const act = (action) => store.save("release", id, (old) => applyAction(old, action, context));
    await store.save("release", id, () => createRelease({ id, fields }, context));
    const record = await act({ type: "pasteItems", items });
    for (const [index, item] of record.items.entries()) {
      await act({ type: "cycleItem", itemId: item.id });
      writeSync(1, `${id} ${index + 1}\n`);
    }
  }
};

write(process.argv[2], JSON.parse(process.argv[3]));
