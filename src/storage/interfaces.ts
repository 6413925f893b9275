export type Bytes = Uint8Array<ArrayBuffer>;

interface Folder {
  /** Resolves once no other copy of the app can write here; calls `onWait` if one still can. */
  claim?(onWait: () => void): Promise<void>;
  /** Null only when there is no such file. */
  read(name: string): Promise<string | null>;
  /** Deletes `to`, then renames, and can be interrupted in between. */
  rename(from: string, to: string): Promise<void>;
}

interface WritesInPlace {
  /** An interruption can leave part of the text. */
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
