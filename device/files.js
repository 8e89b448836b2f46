import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";

// File calls are synchronous, so the screen needs a turn between them to draw its progress.
const nextTurn = () => new Promise((resolve) => setTimeout(resolve, 0));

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
  const directory = new Directory(Paths.cache, "exports", folder);
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, "unfinished");
  file.create({ overwrite: true });
  try {
    await writeThrough(file, fill);
  } catch (error) {
    file.delete();
    throw error;
  }
  // The previous export goes only now that this one is whole.
  for (const old of directory.list()) if (old.name !== file.name) old.delete();
  file.rename(name);

  const offer = async () => {
    if (!(await isAvailableAsync())) return false;
    await shareAsync(file.uri, { mimeType });
    return true;
  };
  return { size: file.size, offer };
};

// Resolves to null when the pick is cancelled.
export const pickFile = async () => {
  // Older Android versions grey out JSON files under any narrower type.
  const { canceled, assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  if (canceled) return null;
  const copy = new File(assets[0].uri);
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
  return { size: copy.size, read, discard: () => copy.exists && copy.delete() };
};
