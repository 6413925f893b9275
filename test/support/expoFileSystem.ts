// Stands in for expo-file-system 57. Where iOS and Android differ, it takes the harsher behaviour.
// Use: jest.mock('expo-file-system', () => jest.requireActual('../support/expoFileSystem'));
import { posix } from 'node:path';

const DOCUMENTS = '/app/Documents';
const CACHE = '/app/Caches';

const files = new Map();
const folders = new Set();

/** Makes things go wrong. */
export const disk = {
  /** Writes stop half way and throw. */
  isFull: false,
  /** URIs of files that the app may not read. They are listed, but claim not to exist. */
  refused: new Set(),
  /** Back to a fresh install. */
  reset() {
    files.clear();
    folders.clear();
    folders.add(DOCUMENTS).add(CACHE);
    disk.isFull = false;
    disk.refused.clear();
  },
};
disk.reset();

function requireFolder(path) {
  if (!folders.has(path)) throw new Error(`No such folder: ${path}`);
}

function contentOf(file) {
  if (!file.exists) throw new Error(`Cannot open ${file.uri}`);
  return files.get(file.path);
}

class Entry {
  constructor(...parts) {
    this.path = posix.join(...parts.map((part) => part.path ?? part.replace(/^file:\/\/|\/$/g, '')));
  }

  get name() {
    return posix.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(posix.dirname(this.path));
  }
}

export class Directory extends Entry {
  get uri() {
    return `file://${this.path}/`;
  }

  get exists() {
    return folders.has(this.path);
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`Already exists: ${this.uri}`);
    const parent = this.parentDirectory;
    if (intermediates && !parent.exists) parent.create({ intermediates });
    requireFolder(parent.path);
    folders.add(this.path);
  }

  list() {
    requireFolder(this.path);
    const inside = (paths) => [...paths].filter((path) => posix.dirname(path) === this.path);
    return [
      ...inside(folders).map((path) => new Directory(path)),
      ...inside(files.keys()).map((path) => new File(path)),
    ];
  }

  delete() {
    for (const entry of this.list()) entry.delete();
    folders.delete(this.path);
  }
}

export class File extends Entry {
  get uri() {
    return `file://${this.path}`;
  }

  get exists() {
    return files.has(this.path) && !disk.refused.has(this.uri);
  }

  get size() {
    return this.exists ? contentOf(this).length : null;
  }

  create({ overwrite = false, intermediates = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`Already exists: ${this.uri}`);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    this.write('');
  }

  /** Synchronous, and in place. */
  write(content) {
    requireFolder(this.parentDirectory.path);
    const bytes = Buffer.from(content);
    files.set(this.path, disk.isFull ? bytes.subarray(0, bytes.length / 2) : bytes);
    if (disk.isFull) throw new Error('No space left on device');
  }

  /** Assumes UTF-8, and keeps a byte-order mark. */
  async text() {
    return contentOf(this).toString();
  }

  async bytes() {
    return new Uint8Array(contentOf(this));
  }

  delete() {
    if (!files.delete(this.path)) throw new Error(`No such file: ${this.uri}`);
  }

  /** Deletes the destination first, even when the source is missing, and repoints this object. */
  async move(destination, { overwrite = false } = {}) {
    await Promise.resolve();
    if (destination.exists && !overwrite) throw new Error(`Already exists: ${destination.uri}`);
    requireFolder(destination.parentDirectory.path);
    files.delete(destination.path);
    files.set(destination.path, contentOf(this));
    files.delete(this.path);
    this.path = destination.path;
  }
}

export const Paths = {
  get document() {
    return new Directory(DOCUMENTS);
  },
  get cache() {
    return new Directory(CACHE);
  },
};
