import type { Bytes } from './bytes';
import type { DataFiles } from './interfaces';
import type { SetAsideFiles, SetAsideReason } from './setAside';

export const FILE_NAMES = { main: 'tasks.json', next: 'tasks.tmp.json', previous: 'tasks.bak.json' } as const;
const { main: MAIN, next: NEXT, previous: PREVIOUS } = FILE_NAMES;

/** A copy that no save may overwrite. */
export interface KeptCopy {
  readonly name: string;
  readonly reason: SetAsideReason;
}

export type DocumentFile = ReturnType<typeof openDocumentFile>;

/** The one document, saved so that an interruption at any point leaves the old one or the new one. */
export function openDocumentFile(files: DataFiles, { nameFor }: SetAsideFiles) {
  /** What the next save does with the main file: nothing if there is none, else it keeps it. */
  let main: KeptCopy | 'good' | null = null;
  /** What puts the folder back in order. Nothing is written until these are done. */
  let owed: (() => Promise<void>)[] = [];

  async function settle(): Promise<void> {
    for (let step = owed[0]; step; step = owed[0]) {
      await step();
      owed.shift();
    }
  }

  const setAside = async ({ name, reason }: KeptCopy) => files.rename(name, await nameFor(name, reason));

  /** Sets `kept` aside, and makes `good` the main file. If this fails, the next save takes it up. */
  async function continueFrom(good: string | null, kept: readonly KeptCopy[]): Promise<void> {
    owed = kept.map((copy) => () => setAside(copy));
    if (good && good !== MAIN) owed.push(() => files.rename(good, MAIN));
    main = good ? 'good' : null;
    await settle();
  }

  /** One at a time, and only once a copy has been chosen. A failure leaves the old document: load again. */
  async function save(document: Bytes): Promise<void> {
    await settle();
    const keepMainAs = main && main !== 'good' ? await nameFor(MAIN, main.reason) : PREVIOUS;
    if ('replace' in files) {
      await files.replace(MAIN, document, keepMainAs);
      return continueFrom(MAIN, []);
    }
    try {
      await files.write(NEXT, document);
      if (main) await files.rename(MAIN, keepMainAs);
    } catch (error) {
      // Half a file takes the last of the room, and a whole one could one day pass for the good copy.
      await files.remove(NEXT).catch(() => {});
      throw error;
    }
    // From here on a load finds the new text, so the save has succeeded even if the last rename fails.
    await continueFrom(NEXT, []).catch(() => {});
  }

  return {
    continueFrom,
    save,

    /** Keeps the file as it was, and the copy behind it, which may still hold what it lost. */
    saveMended(document: Bytes): Promise<void> {
      owed.push(async () => {
        const exists = (await files.list()).some(({ name }) => name === PREVIOUS);
        if (exists) await setAside({ name: PREVIOUS, reason: 'earlier' });
      });
      main = { name: MAIN, reason: 'damaged' };
      return save(document);
    },

    /** Saves what was made of the `kept` copies. The main one stays in place until that is written. */
    saveInPlaceOf(kept: readonly KeptCopy[], document: Bytes): Promise<void> {
      owed = kept.filter(({ name }) => name !== MAIN).map((copy) => () => setAside(copy));
      main = kept.find(({ name }) => name === MAIN) ?? null;
      return save(document);
    },
  };
}
