import type { DataFiles } from '@/storage';
import { Directory, File, Paths } from 'expo-file-system';
import dataFolder from './dataFolder.json';
import { writeWhole } from './writeWhole';

// A folder of its own, because iOS's backup exclusion would not outlive a file that each save replaces.
const folder = () => new Directory(Paths.document, dataFolder.name);

// Moving repoints a File, so none is kept between calls.
const fileNamed = (name: string) => new File(folder(), name);

const entries = () => (folder().exists ? folder().list() : []);

export const dataFiles: DataFiles = {
  list: async () => entries().map(({ name, size }) => ({ name, size: size ?? 0 })),

  async read(name) {
    const file = fileNamed(name);
    if (file.exists) return file.text();
    // `exists` is also false when access is refused, which must not pass for a fresh install.
    if (entries().some((entry) => entry.name === name)) throw new Error(`Cannot read ${name}`);
    return null;
  },

  readBytes: async (name) => fileNamed(name).bytes(),

  write: async (name, utf8) => writeWhole(fileNamed(name), utf8),

  async rename(from, to) {
    const source = fileNamed(from);
    // iOS deletes the destination before it looks for the source.
    if (!source.exists) throw new Error(`No file named ${from}`);
    await source.move(fileNamed(to), { overwrite: true });
  },

  remove: async (name) => fileNamed(name).delete(),
};
