import { NO_RECORDS, type Records } from '@/tree';
import { decodeDocument } from './format';
import type { Bytes, DataFiles } from './interfaces';

export const FILE_NAMES = { main: 'tasks.json', next: 'tasks.tmp.json', previous: 'tasks.bak.json' } as const;
const { main: MAIN, next: NEXT, previous: PREVIOUS } = FILE_NAMES;
const NEWEST_FIRST = [MAIN, NEXT, PREVIOUS];

// A passing error must not send the user back to an older copy.
const READ_ATTEMPTS = 3;

export type Loaded = { records: Records; fromCopy: boolean } | 'damaged' | 'newer';

/** The one document, saved so that an interruption at any point leaves the old one or the new one. */
export function openDocumentFile(files: DataFiles, now: () => Date) {
  let hasMain = false;
  let unreadable: string[] = [];
  /** What puts the folder back in order. Nothing is written until these are done. */
  let owedRenames: [from: string, to: string][] = [];

  /** Null when the file is missing, undefined when it cannot be read. */
  async function readText(name: string, attempts = READ_ATTEMPTS): Promise<string | null | undefined> {
    try {
      return await files.read(name);
    } catch {
      return attempts > 1 ? readText(name, attempts - 1) : undefined;
    }
  }

  async function settleRenames(): Promise<void> {
    for (let rename = owedRenames[0]; rename; rename = owedRenames[0]) {
      await files.rename(...rename);
      owedRenames.shift();
    }
  }

  async function continueFrom(good: string | null, bad = unreadable): Promise<void> {
    const stamp = now().getTime();
    owedRenames = bad.map((name) => [name, `unreadable-${stamp}-${name}`]);
    if (good && good !== MAIN) owedRenames.push([good, MAIN]);
    hasMain = good !== null;
    try {
      await settleRenames();
    } catch {
      // The tasks can still be shown. The next save tries again, and reports it if that fails too.
    }
  }

  return {
    async load(): Promise<Loaded> {
      unreadable = [];
      let mayHoldTasks = false;
      for (const name of NEWEST_FIRST) {
        const text = await readText(name);
        if (text === null) continue;
        const records = text === undefined ? 'damaged' : decodeDocument(text);
        if (records === 'newer') return records;
        if (records !== 'damaged') {
          await continueFrom(name);
          return { records, fromCopy: name !== MAIN };
        }
        unreadable.push(name);
        // Half a temporary file, alone, is just a first save that never finished.
        mayHoldTasks ||= name !== NEXT || text === undefined;
      }
      if (mayHoldTasks) return 'damaged';
      await continueFrom(null);
      return { records: NO_RECORDS, fromCopy: false };
    },

    /** One at a time, and only after a load that gave records. A failure leaves the old document: load again. */
    async save(document: Bytes): Promise<void> {
      await settleRenames();
      if ('replace' in files) return files.replace(MAIN, document, PREVIOUS);
      await files.write(NEXT, document);
      try {
        if (hasMain) await files.rename(MAIN, PREVIOUS);
      } catch (error) {
        // Left whole, a save that was reported as failed could one day pass for the last good copy.
        await files.write(NEXT, new Uint8Array());
        throw error;
      }
      // From here on a load finds the new text, so the save has succeeded even if the last rename fails.
      await continueFrom(NEXT, []);
    },

    /** Moves the files that the last load could not read out of the way, and keeps them. */
    setAside: (): Promise<void> => continueFrom(null),

    /** The most text that is left in any of those files. */
    async readRemains(): Promise<string> {
      const texts = await Promise.all(unreadable.map((name) => readText(name)));
      return texts.reduce<string>((most, text) => (text && text.length > most.length ? text : most), '');
    },
  };
}
