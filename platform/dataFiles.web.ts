import { OutOfSpace, type DataFiles } from '@/storage';
import { createStore, del, entries, get, promisifyRequest } from 'idb-keyval';
import dataFolder from './dataFolder.json';

// After a reload, the page that is going away can hold the lock a moment longer.
const RELOAD_GRACE_MS = 1000;

const folder = createStore(dataFolder.name, 'files');

/** Spares `replace` a read. The lock keeps anyone else from changing the files. */
const lastSeen = new Map<string, Blob | undefined>();

let lock: Promise<void> | undefined;

const lockUntilPageCloses = () =>
  new Promise<void>((granted, refused) => {
    navigator.locks
      .request(dataFolder.name, () => {
        granted();
        return new Promise<never>(() => {});
      })
      .catch(refused);
  });

async function change(work: (files: IDBObjectStore) => Promise<void>): Promise<void> {
  try {
    await folder('readwrite', work);
  } catch (error) {
    throw error instanceof DOMException && error.name === 'QuotaExceededError' ? new OutOfSpace() : error;
  }
}

export const dataFiles: DataFiles = {
  async claim(onWait) {
    // Browsers offer locks only over HTTPS and on loopback.
    if (!navigator.locks) return;
    // Asked for once, or a second claim would wait behind this page's first.
    lock ??= lockUntilPageCloses();
    const grace = setTimeout(onWait, RELOAD_GRACE_MS);
    await lock.finally(() => clearTimeout(grace));
  },

  list: async () => (await entries<string, Blob>(folder)).map(([name, { size }]) => ({ name, size })),

  async read(name) {
    const blob = await get<Blob>(name, folder);
    lastSeen.set(name, blob);
    return blob ? blob.text() : null;
  },

  async readBytes(name) {
    const blob = await get<Blob>(name, folder);
    if (!blob) throw new Error(`No file named ${name}`);
    return new Uint8Array(await blob.arrayBuffer());
  },

  async remove(name) {
    await del(name, folder);
    lastSeen.delete(name);
  },

  replace: (name, utf8, keepOldAs) =>
    change(async (files) => {
      const blob = new Blob([utf8]);
      const old = lastSeen.has(name) ? lastSeen.get(name) : await promisifyRequest(files.get(name));
      if (old) files.put(old, keepOldAs);
      files.put(blob, name);
      // Committed without waiting for an answer, so that it completes even if the page is closing.
      files.transaction.commit();
      await promisifyRequest(files.transaction);
      lastSeen.set(name, blob);
    }),

  // IndexedDB hands a Blob over by reference, so renaming never brings its text into the page.
  rename: (from, to) =>
    change(async (files) => {
      const blob = await promisifyRequest<Blob | undefined>(files.get(from));
      if (!blob) throw new Error(`No file named ${from}`);
      files.delete(from);
      files.put(blob, to);
      await promisifyRequest(files.transaction);
      lastSeen.set(to, blob).delete(from);
    }),
};
