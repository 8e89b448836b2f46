// What lives as long as one JavaScript runtime: the `device` object, and the open database.
import { Platform } from "react-native";

export const runtime = {};

export const startRuntime = () => {
  runtime.device = { ...jest.requireActual("../../device").device };
  runtime.databaseOpens = 0;
};

const openedBefore = new WeakSet();

// On Android, handles to one file share a native connection, which closes when the first of them
// is collected. Here that happens at once: on a second open, and at the end of a runtime.
export const openSharedDatabase = (db, { useNewConnection } = {}) => {
  const inherited = Platform.OS === "android" && openedBefore.has(db) && !useNewConnection;
  openedBefore.add(db);
  runtime.databaseOpens += 1;
  const guarded =
    (method) =>
    async (...args) => {
      if (inherited || runtime.databaseOpens > 1)
        throw new Error("The shared connection is closed");
      return db[method](...args);
    };
  const prepareAsync = async (sql) => {
    let run = guarded("runAsync");
    return {
      executeAsync: (params) => run(sql, params),
      finalizeAsync: async () => {
        run = () => Promise.reject(new Error("The statement is finalized"));
      },
    };
  };
  return { execAsync: guarded("execAsync"), getFirstAsync: guarded("getFirstAsync"), prepareAsync };
};
