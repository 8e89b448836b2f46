// What lives as long as one JavaScript runtime: the `device` object, and the open database.
export const runtime = {};

export const startRuntime = (logError) => {
  runtime.device = { ...jest.requireActual("../../device").device, logError };
  runtime.databaseOpens = 0;
};

// On Android, all handles to one file share a native connection, which closes when the first of
// them is collected. That can be at any time after a second open, so here it is at once.
export const openSharedDatabase = (db) => {
  runtime.databaseOpens += 1;
  const guarded =
    (method) =>
    async (...args) => {
      if (runtime.databaseOpens > 1) throw new Error("A second open closed the shared connection");
      return db[method](...args);
    };
  const methods = Object.keys(db).filter((name) => name.endsWith("Async"));
  return Object.fromEntries(methods.map((name) => [name, guarded(name)]));
};
