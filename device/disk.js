import { Paths } from "expo-file-system";

// Writes fail before the free space reads zero, because the system keeps some back for itself.
const RESERVED_BYTES = 256 * 1024 * 1024;

// File calls are synchronous, so the screen needs a turn between them to draw its progress.
export const nextTurn = () => new Promise((resolve) => setTimeout(resolve, 0));

export const remove = (entry) => {
  if (entry.exists) entry.delete();
};

// Runs `work`, which writes `entry`, and leaves nothing of it behind on failure.
// File errors have no code, and iOS translates them, so a full disk is told by its free space.
export const writeOrRemove = async (entry, work) => {
  try {
    await work();
  } catch (cause) {
    const full = (Paths.availableDiskSpace ?? Infinity) < RESERVED_BYTES;
    remove(entry);
    if (!full) throw cause;
    throw Object.assign(new Error("The disk has no room left", { cause }), { code: "diskFull" });
  }
};
