import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { Platform } from "react-native";
import { exceedsBackupLimit } from "../util/backup/reader";
import { nextTurn, remove, writeOrRemove } from "./disk";

// Only for a copy that the app owns, since `discard` deletes it.
const readerOf = (copy) => {
  const read = async (offset, length) => {
    await nextTurn();
    const handle = copy.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  };
  return { size: copy.size, read, discard: () => remove(copy) };
};

// The original may not allow seeking.
const copyToCache = async ({ uri, size }) => {
  const copy = new File(Paths.cache, "picked-file");
  await writeOrRemove(copy, async () => {
    await new File(uri).copy(copy, { overwrite: true });
    // File.copy takes a cloud drive's pipe for an empty file. The older call streams it.
    if (copy.size === 0 && size !== 0) await copyAsync({ from: uri, to: copy.uri });
  });
  return copy;
};

// Resolves to { size, read, discard }, or to null when the pick is cancelled.
export const pickFile = async () => {
  const { canceled, assets } = await getDocumentAsync({
    // Older Android versions grey out JSON files under any narrower type.
    type: "*/*",
    // The picker would copy a file of any size, on the main thread.
    copyToCacheDirectory: false,
  });
  if (canceled) return null;
  const [picked] = assets;
  // iOS hands over a copy. Android hands over the user's own file, which must never be deleted.
  if (Platform.OS === "ios") return readerOf(new File(picked.uri));
  // Such a file is refused by its size alone, and never read.
  if (exceedsBackupLimit(picked.size)) return { size: picked.size, discard: () => {} };
  return readerOf(await copyToCache(picked));
};
