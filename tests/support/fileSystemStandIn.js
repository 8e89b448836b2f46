// The part of expo-file-system that the app uses, in memory, with the refusals of its native code.
import { Platform } from "react-native";

// `piped` holds the addresses that a cloud drive serves through a pipe.
export const disk = {};
export const resetDisk = () =>
  Object.assign(disk, {
    files: new Map(),
    folders: new Set([Paths.cache.uri]),
    piped: new Set(),
    full: false,
    largestPiece: 0,
  });

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };
export const Paths = {
  cache: { uri: "file:///cache" },
  // A full disk still counts what the system keeps back.
  get availableDiskSpace() {
    return disk.full ? 128e6 : 20e9;
  },
};

const noted = (bytes) => {
  disk.largestPiece = Math.max(disk.largestPiece, bytes.length);
  return bytes;
};

const bytesOf = (uri) => {
  if (!disk.files.has(uri)) throw new Error("Path does not exist");
  return disk.files.get(uri);
};

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));

// iOS words its file errors in the phone's language.
const NO_SPACE = { ios: "十分な空き領域がありません。", android: "No space left on device" };

const store = (uri, bytes) => {
  if (!disk.files.has(uri) && !disk.folders.has(parentOf(uri))) throw new Error("No such folder");
  if (disk.full && bytes.length > 0) {
    if (!disk.files.has(uri)) disk.files.set(uri, Buffer.alloc(0));
    throw new Error(NO_SPACE[Platform.OS]);
  }
  disk.files.set(uri, bytes);
};

const makeFolders = (uri) => {
  if (disk.folders.has(uri)) return;
  makeFolders(parentOf(uri));
  disk.folders.add(uri);
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get name() {
    return this.uri.split("/").pop();
  }
  // As on Android, nothing stops this from deleting a file that the user picked.
  delete() {
    if (!this.exists) throw new Error("Path does not exist");
    for (const entries of [disk.files, disk.folders]) {
      for (const uri of entries.keys())
        if (`${uri}/`.startsWith(`${this.uri}/`)) entries.delete(uri);
    }
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  create({ intermediates, overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error("File already exists");
    if (intermediates) makeFolders(parentOf(this.uri));
    store(this.uri, Buffer.alloc(0));
  }
  async copy(target, { overwrite } = {}) {
    await Promise.resolve();
    if (target.exists && !overwrite) throw new Error("Destination already exists");
    // The native code copies as many bytes as the source says it has, and a pipe says none.
    store(target.uri, disk.piped.has(this.uri) ? Buffer.alloc(0) : bytesOf(this.uri));
  }
  write(text) {
    store(this.uri, noted(Buffer.from(text)));
  }
  async text() {
    return bytesOf(this.uri).toString();
  }
  open(mode) {
    const { uri } = this;
    const bytes = bytesOf(uri);
    if (disk.piped.has(uri)) throw new Error("Illegal seek");
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(noted(bytes.subarray(this.offset, this.offset + length)));
      },
      writeBytes(added) {
        if (mode !== FileMode.WriteOnly) throw new Error("File opened read-only");
        store(uri, Buffer.concat([bytesOf(uri), noted(added)]));
      },
      close() {},
    };
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.folders.has(this.uri);
  }
  list() {
    if (!this.exists) throw new Error("Path does not exist");
    const inside = (entries) => [...entries.keys()].filter((uri) => parentOf(uri) === this.uri);
    return [
      ...inside(disk.folders).map((uri) => new Directory(uri)),
      ...inside(disk.files).map((uri) => new File(uri)),
    ];
  }
}

// From expo-file-system/legacy.
export const copyAsync = async ({ from, to }) => store(to, bytesOf(from));
