import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

export const openDatabase = async () => {
  // Android can keep a process past its runtime, and would then hand out that one's dead connection.
  const useNewConnection = Platform.OS === "android";
  const db = await openDatabaseAsync("release-checklist.db", { useNewConnection });
  // A browser has no shared memory for SQLite, which then uses its log only under this lock.
  if (Platform.OS === "web") await db.execAsync("PRAGMA locking_mode = EXCLUSIVE");
  return db;
};
