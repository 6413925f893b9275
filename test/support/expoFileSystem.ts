// Stands in for expo-file-system 57. Where iOS and Android differ, it follows `disk.system`, or else the harsher.
// Use: jest.mock('expo-file-system', () => jest.requireActual('../support/expoFileSystem'));
import { isUtf8 } from 'node:buffer';
import { posix } from 'node:path';

const DOCUMENTS = '/app/Documents';
const CACHE = '/app/Caches';

const files = new Map();
const folders = new Set();

/** Makes things go wrong. */
export const disk = {
  system: 'android',
  /** How many bytes all files together can take. */
  capacity: Infinity,
  /** Runs at each point where a native call can fail, and may throw. It can return the bytes that a write takes. */
  onCall: (_call, _name) => {},
  /** URIs of files that the app may not read. They are listed, but claim not to exist. */
  refused: new Set(),
  used: () => [...files.values()].reduce((total, { length }) => total + length, 0),
  /** Back to a fresh install. */
  reset() {
    files.clear();
    folders.clear();
    folders.add(DOCUMENTS).add(CACHE);
    Object.assign(disk, { system: 'android', capacity: Infinity, onCall() {} });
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
    disk.onCall('create', this.name);
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`Already exists: ${this.uri}`);
    const parent = this.parentDirectory;
    if (intermediates && !parent.exists) parent.create({ intermediates });
    requireFolder(parent.path);
    folders.add(this.path);
  }

  list() {
    disk.onCall('list', this.name);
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
    try {
      disk.onCall('size', this.name);
      return contentOf(this).length;
    } catch {
      return null;
    }
  }

  create({ overwrite = false, intermediates = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`Already exists: ${this.uri}`);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    this.write('');
  }

  /** Synchronous, and in place. When only some bytes fit, iOS throws and Android does not. */
  write(content) {
    requireFolder(this.parentDirectory.path);
    const bytes = Buffer.from(content);
    const taken = disk.onCall('write', this.name);
    files.delete(this.path);
    const written = bytes.subarray(0, taken ?? Paths.availableDiskSpace);
    files.set(this.path, written);
    const silent = disk.system === 'android' && written.length > 0;
    if (written.length < bytes.length && !silent) throw new Error('The file couldn’t be saved');
  }

  /** Of bytes that are not UTF-8, Android makes U+FFFD and iOS an error. */
  async text() {
    disk.onCall('text', this.name);
    const content = contentOf(this);
    if (disk.system === 'ios' && !isUtf8(content)) throw new Error('The text encoding can’t be determined');
    return content.toString();
  }

  async bytes() {
    disk.onCall('bytes', this.name);
    return new Uint8Array(contentOf(this));
  }

  delete() {
    disk.onCall('delete', this.name);
    if (!files.delete(this.path)) throw new Error(`No such file: ${this.uri}`);
  }

  /** Deletes the destination first, even when the source is missing, and repoints this object. */
  async move(destination, { overwrite = false } = {}) {
    await Promise.resolve();
    disk.onCall('move', this.name);
    if (destination.exists && !overwrite) throw new Error(`Already exists: ${destination.uri}`);
    requireFolder(destination.parentDirectory.path);
    files.delete(destination.path);
    disk.onCall('destination deleted', this.name);
    files.set(destination.path, contentOf(this));
    files.delete(this.path);
    this.path = destination.path;
  }
}

export const Paths = {
  get availableDiskSpace() {
    return Math.max(disk.capacity - disk.used(), 0);
  },
  get document() {
    return new Directory(DOCUMENTS);
  },
  get cache() {
    return new Directory(CACHE);
  },
};
