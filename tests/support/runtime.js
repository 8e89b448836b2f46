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
    (call) =>
    async (...args) => {
      if (inherited || runtime.databaseOpens > 1)
        throw new Error("The shared connection is closed");
      return call(...args);
    };
  return {
    execAsync: guarded(db.execAsync),
    getFirstAsync: guarded(db.getFirstAsync),
    runAsync: guarded(db.runAsync),
  };
};
