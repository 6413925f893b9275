import type { DataFiles } from '@/storage';
import { Directory, File, Paths } from 'expo-file-system';
import dataFolder from './dataFolder.json';

// A folder of its own, because iOS's backup exclusion would not outlive a file that each save replaces.
const folder = () => new Directory(Paths.document, dataFolder.name);

// Moving repoints a File, so none is kept between calls.
const fileNamed = (name: string) => new File(folder(), name);

export const dataFiles: DataFiles = {
  async read(name) {
    const file = fileNamed(name);
    if (file.exists) return file.text();
    // `exists` is also false when access is refused, which must not pass for a fresh install.
    const isThere =
      folder().exists &&
      folder()
        .list()
        .some((entry) => entry.name === name);
    if (isThere) throw new Error(`Cannot read ${name}`);
    return null;
  },

  async write(name, utf8) {
    folder().create({ intermediates: true, idempotent: true });
    // Synchronous in Expo 57, a promise from 58.
    await fileNamed(name).write(utf8);
  },

  async rename(from, to) {
    const source = fileNamed(from);
    // iOS deletes the destination before it looks for the source.
    if (!source.exists) throw new Error(`No file named ${from}`);
    await source.move(fileNamed(to), { overwrite: true });
  },
};
