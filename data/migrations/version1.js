// A row's record is its JSON `body`, in the form that a backup holds. The other columns repeat
// only what queries join, filter or sort on. `seq` is the order of insertion.
const SCHEMA = `
  CREATE TABLE settings (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;

  CREATE TABLE releases (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    stage TEXT NOT NULL,
    scheduledAt TEXT NOT NULL,
    serviceName TEXT NOT NULL,
    owner TEXT,
    searchText TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX releasesBySchedule ON releases (scheduledAt, seq, searchText);
  CREATE INDEX releasesByStage ON releases (stage, scheduledAt, seq, searchText);
  CREATE INDEX releasesByService ON releases (serviceName);
  CREATE INDEX releasesByOwner ON releases (owner);

  CREATE TABLE templates (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    body TEXT NOT NULL
  ) STRICT;

  CREATE TABLE templateItems (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    templateId TEXT NOT NULL REFERENCES templates (id) ON DELETE CASCADE,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX templateItemsByTemplate ON templateItems (templateId);

  CREATE TABLE releaseItems (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    releaseId TEXT NOT NULL REFERENCES releases (id) ON DELETE CASCADE,
    status TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX releaseItemsByRelease ON releaseItems (releaseId, status);

  CREATE TABLE decisions (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    releaseId TEXT NOT NULL REFERENCES releases (id) ON DELETE CASCADE,
    verdict TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX decisionsByRelease ON decisions (releaseId);

  CREATE TABLE checkpoints (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    releaseId TEXT NOT NULL REFERENCES releases (id) ON DELETE CASCADE,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX checkpointsByRelease ON checkpoints (releaseId);

  CREATE TABLE metrics (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    releaseId TEXT NOT NULL REFERENCES releases (id) ON DELETE CASCADE,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX metricsByRelease ON metrics (releaseId);

  CREATE TABLE readings (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    metricId TEXT NOT NULL REFERENCES metrics (id) ON DELETE CASCADE,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX readingsByMetric ON readings (metricId);

  CREATE TABLE events (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    releaseId TEXT NOT NULL REFERENCES releases (id) ON DELETE CASCADE,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX eventsByRelease ON events (releaseId);
  `;

export const version1 = (db) => db.execAsync(SCHEMA);
