// The new columns start empty, and are filled when the rows are renewed.
const STATEMENTS = [
  "CREATE TABLE drafts (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT",

  "DROP INDEX releaseItemsByRelease",
  "ALTER TABLE releaseItems DROP COLUMN status",
  "ALTER TABLE releaseItems ADD COLUMN onCard INTEGER NOT NULL DEFAULT 0",
  "CREATE INDEX releaseItemsByRelease ON releaseItems (releaseId, onCard)",

  // The index holds each brief, so that reading them touches no snapshot.
  "DROP INDEX decisionsByRelease",
  "ALTER TABLE decisions RENAME COLUMN verdict TO brief",
  "CREATE INDEX decisionsByRelease ON decisions (releaseId, seq, brief)",
];

export const version2 = async (db) => {
  for (const statement of STATEMENTS) await db.execAsync(statement);
};
