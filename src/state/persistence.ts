import {
  encodeDocument,
  mendLinks,
  openDocumentFile,
  readRecord,
  writeRecord,
  type DataFiles,
  type KeyValueStore,
  type SmallRecord,
} from '@/storage';
import { buildTree, type Id, type ListDraft, type Tree } from '@/tree';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { COLLAPSED } from './folds';

export type StorageNotice = 'saveFailed' | 'settingFailed' | 'restoredCopy' | 'mendedLinks';

export interface PersistenceOptions {
  readonly files: DataFiles;
  readonly keyValues: KeyValueStore;
  readonly now: () => Date;
  /** Takes in tasks whose list has gone missing from the file. */
  readonly recoveredList: ListDraft;
  readonly report: (notice: StorageNotice) => void;
}

/** Reads and writes what the store holds, and reports whatever goes wrong on the way. */
export function createPersistence({ files, keyValues, now, recoveredList, report }: PersistenceOptions) {
  const document = openDocumentFile(files, now);
  const opened = new Map<object, unknown>();

  const read = <T>(record: SmallRecord<T>): Promise<T> =>
    readRecord(keyValues, record).catch(() => {
      report('settingFailed');
      return record.initial;
    });

  const write = <T>(record: SmallRecord<T>, value: T): Promise<void> =>
    writeRecord(keyValues, record, value).catch(() => report('settingFailed'));

  return {
    setAside: document.setAside,
    readRemains: document.readRemains,

    async load(): Promise<{ tree: Tree; collapsed: Set<Id> } | 'damaged' | 'newer'> {
      const [loaded, folded] = await Promise.all([document.load(), read(COLLAPSED)]);
      if (typeof loaded === 'string') return loaded;
      const records = mendLinks(loaded.records, recoveredList);
      if (records !== loaded.records) report('mendedLinks');
      if (loaded.fromCopy) report('restoredCopy');
      const tree = buildTree(records);
      // A deleted task's fold is kept for Undo, and dropped here.
      return { tree, collapsed: new Set(folded.filter((id) => tree.tasks.has(id))) };
    },

    saveTree: async (tree: Tree): Promise<void> => document.save(encodeDocument(tree)),

    saveFolds: (collapsed: ReadonlySet<Id>): Promise<void> => write(COLLAPSED, Array.from(collapsed)),

    /** Reads a record into a small store of its own, which then saves each change. */
    async openRecord(record: SmallRecord<object>): Promise<void> {
      const saved = await read(record);
      const store = createStore(() => saved);
      store.subscribe((value) => void write(record, value));
      opened.set(record, store);
    },

    record<T extends object>(record: SmallRecord<T>): StoreApi<T> {
      const store = opened.get(record);
      if (!store) throw new Error(`The "${record.key}" record was not opened at start.`);
      return store as StoreApi<T>;
    },
  };
}
