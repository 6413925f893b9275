import type { Bytes } from './bytes';

/** What a write rejects with when the device has no room for it. */
export class OutOfSpace extends Error {}

export interface ListedFile {
  readonly name: string;
  /** In bytes. */
  readonly size: number;
}

interface Folder {
  /** Resolves once no other copy of the app can write here; calls `onWait` if one still can. */
  claim?(onWait: () => void): Promise<void>;
  list(): Promise<ListedFile[]>;
  /** Null only when there is no such file. Bytes that are not UTF-8 become U+FFFD, or make it reject. */
  read(name: string): Promise<string | null>;
  readBytes(name: string): Promise<Bytes>;
  /** Deletes `to`, then renames, and can be interrupted in between. */
  rename(from: string, to: string): Promise<void>;
  remove(name: string): Promise<void>;
}

interface WritesInPlace {
  /** Resolves only once every byte is in the file. A failure can leave some of them. */
  write(name: string, utf8: Bytes): Promise<void>;
}

interface ReplacesWhole {
  /** Writes, and keeps the old file, in one step that cannot half happen. */
  replace(name: string, utf8: Bytes, keepOldAs: string): Promise<void>;
}

/** The app's own data folder. Every call rejects when it fails. */
export type DataFiles = Folder & (WritesInPlace | ReplacesWhole);

/** For small records. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
