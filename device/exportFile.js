import { Directory, File, FileMode, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { nextTurn, remove, writeOrRemove } from "./disk";

// On Android a share resolves when the chooser closes, and the other app may read the file later.
const KEPT_MS = 24 * 60 * 60 * 1000;

// Each export has a folder of its own, whose name starts with the time it was made.
const clearOldExports = (all) => {
  const isRecent = ({ name }) => Math.abs(Date.now() - parseInt(name, 10)) < KEPT_MS;
  if (!all.exists) return;
  for (const entry of all.list()) if (!isRecent(entry)) remove(entry);
};

// By a handle, because on iOS appending with File.write raises no catchable error on a full disk.
const writeThrough = async (file, fill) => {
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  try {
    await fill(async (text) => {
      await handle.writeBytes(encoder.encode(text));
      await nextTurn();
    });
  } finally {
    handle.close();
  }
};

// Has `fill(write)` make a file in the cache. Resolves to its size and a way to offer it.
export const exportFile = async ({ folder, name, mimeType }, fill) => {
  const all = new Directory(Paths.cache, "exports");
  clearOldExports(all);
  const directory = new Directory(all, `${Date.now()}-${folder}`);
  const file = new File(directory, name);
  await writeOrRemove(directory, () => {
    file.create({ intermediates: true, overwrite: true });
    return writeThrough(file, fill);
  });

  const offer = async () => {
    if (!(await isAvailableAsync())) return false;
    await shareAsync(file.uri, { mimeType });
    return true;
  };
  return { size: file.size, offer };
};
