// The part of expo-file-system that the app uses, in memory, with the errors that it documents.
export const disk = { files: new Map(), full: false, largestPiece: 0 };

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join("/");
const noted = (bytes) => {
  disk.largestPiece = Math.max(disk.largestPiece, bytes.length);
  return bytes;
};

export const Paths = { cache: { uri: "file:///cache" } };
export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

export class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get name() {
    return this.uri.split("/").pop();
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  create({ overwrite }) {
    if (this.exists && !overwrite) throw new Error("File already exists");
    disk.files.set(this.uri, Buffer.alloc(0));
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error("Path does not exist");
  }
  rename(name) {
    const target = this.uri.replace(/[^/]+$/, "") + name;
    if (disk.files.has(target)) throw new Error("Destination already exists");
    disk.files.set(target, disk.files.get(this.uri));
    this.delete();
    this.uri = target;
  }
  open(mode) {
    const { uri } = this;
    const bytes = disk.files.get(uri);
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(noted(bytes.subarray(this.offset, this.offset + length)));
      },
      writeBytes(added) {
        if (mode !== FileMode.WriteOnly) throw new Error("File opened read-only");
        if (disk.full) throw new Error("ENOSPC (No space left on device)");
        disk.files.set(uri, Buffer.concat([disk.files.get(uri), noted(added)]));
      },
      close() {},
    };
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  create() {}
  list() {
    return [...disk.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}
