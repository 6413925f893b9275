import { NO_RECORDS, type Id, type Tree } from '@/tree';
import { FILE_NAMES, openDocumentFile } from './documentFile';
import { encodeDocument } from './format';
import type { DataFiles } from './interfaces';
import type { MendContext, Substitutes } from './mend';
import type { Notice } from './notices';
import { openRecords } from './openRecords';
import { openSetAsideFiles } from './setAside';
import { haltOf, surveyCopies, type Halt, type Survey } from './survey';
import { findWaysOut, type WaysOut } from './waysOut';

/** A passing error must not send the user back to an older copy. */
const TRIES_BEFORE_GIVING_UP = 3;

export interface LoadedDocument {
  readonly tree: Tree;
  /** These are exactly the records of the last good save: not an older copy, and not mended. */
  readonly intact: boolean;
}

interface Options {
  readonly files: DataFiles;
  readonly now: () => Date;
  readonly newId: () => Id;
  readonly substitutes: Substitutes;
  readonly report: (notices: readonly Notice[]) => void;
}

export type StoredDocument = ReturnType<typeof openStoredDocument>;

/** The tasks can be shown all the same. The next save tries again, and reports it if that fails too. */
const leaveToNextSave = () => {};

/** The lists and tasks on disk. The store loads and saves them; the rest is for recovery. */
export function openStoredDocument({ files, now, newId, substitutes, report }: Options) {
  const setAside = openSetAsideFiles(files, now);
  const file = openDocumentFile(files, setAside);
  const mendContext = (): MendContext => ({ now: now(), newId, substitutes });
  let halted: (Survey & { tries: number }) | null = null;

  async function whyNotLatest({ good, bad }: Survey): Promise<Notice[]> {
    if (bad.some(({ name }) => name === FILE_NAMES.main)) return [{ kind: 'wasDamaged' }];
    if (good) return good.name === FILE_NAMES.previous ? [{ kind: 'wasMissing' }] : [];
    // With tasks set aside, an empty app must not pass for a new one.
    const earlier = await setAside.list().catch(() => []);
    return earlier.some(({ name }) => !name.endsWith(FILE_NAMES.next)) ? [{ kind: 'startedAfresh' }] : [];
  }

  return {
    setAside,
    mendContext,

    /** Never rejects, and writes nothing when it halts. */
    async load(): Promise<LoadedDocument | Halt> {
      const found = await surveyCopies(files);
      const halt = haltOf(found);
      halted = halt && { ...found, tries: (halted?.tries ?? 0) + 1 };
      if (halt) return halt;

      const { tree, mends } = openRecords(found.good?.records ?? NO_RECORDS, mendContext());
      const notices = (await whyNotLatest(found)).concat(mends);
      if (notices.length > 0) report(notices);
      await file.continueFrom(found.good?.name ?? null, found.bad).catch(leaveToNextSave);
      if (mends.length > 0) await file.saveMended(encodeDocument(tree)).catch(leaveToNextSave);
      return { tree, intact: notices.length === 0 };
    },

    /** Reads the tree before it first waits, since the tree changes in place. */
    save: async (tree: Tree): Promise<void> => file.save(encodeDocument(tree)),

    /** Null while the only thing to do is to try again. */
    async waysOut(): Promise<WaysOut | null> {
      if (!halted || (haltOf(halted) === 'unreadable' && halted.tries < TRIES_BEFORE_GIVING_UP)) return null;
      return findWaysOut(halted, { files, file, context: mendContext(), report });
    },
  };
}
