import type { ListDraft, Records, Tree } from '@/tree';
import { openDocumentFile } from './documentFile';
import { encodeDocument } from './format';
import type { DataFiles } from './interfaces';
import { mendLinks } from './mend';

/** Why the tasks cannot be opened. */
export type Halt = 'damaged' | 'newer';

export interface LoadedDocument {
  readonly records: Records;
  /** These are exactly the records of the last good save: not an older copy, and not mended. */
  readonly intact: boolean;
}

interface Options {
  readonly files: DataFiles;
  readonly now: () => Date;
  /** Takes in tasks whose list has gone missing from the file. */
  readonly recoveredList: ListDraft;
  readonly report: (notice: 'restoredCopy' | 'mendedLinks') => void;
}

export type StoredDocument = ReturnType<typeof openStoredDocument>;

/** The lists and tasks on disk. The store loads and saves them; the rest is for recovery. */
export function openStoredDocument({ files, now, recoveredList, report }: Options) {
  const file = openDocumentFile(files, now);
  return {
    setAside: file.setAside,
    readRemains: file.readRemains,

    async load(): Promise<LoadedDocument | Halt> {
      const loaded = await file.load();
      if (typeof loaded === 'string') return loaded;
      const records = mendLinks(loaded.records, recoveredList);
      if (records !== loaded.records) report('mendedLinks');
      if (loaded.fromCopy) report('restoredCopy');
      return { records, intact: records === loaded.records && !loaded.fromCopy };
    },

    /** Reads the tree before it first waits, since the tree changes in place. */
    save: async (tree: Tree): Promise<void> => file.save(encodeDocument(tree)),
  };
}
