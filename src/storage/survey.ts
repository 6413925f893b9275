import type { Records } from '@/tree';
import { decodeText, LOST_CHARACTER, type Bytes } from './bytes';
import { FILE_NAMES } from './documentFile';
import { decodeDocument } from './format';
import type { DataFiles } from './interfaces';

/** Why the tasks cannot be opened. An `unreadable` file may be in perfect health. */
export type Halt = 'unreadable' | 'damaged' | 'newer';

/** The newest copy that can be used, and the newer ones that cannot. */
export interface Survey {
  readonly good: { readonly name: string; readonly records: Records } | null;
  readonly bad: readonly { readonly name: string; readonly reason: Halt }[];
}

function isText(bytes: Bytes): boolean {
  try {
    decodeText(bytes, { fatal: true });
    return true;
  } catch (error) {
    if ((error as Error).name === 'TypeError') return false;
    throw error;
  }
}

/** What one copy of the document holds. Null when there is no such file. */
async function readCopy(files: DataFiles, name: string): Promise<Records | Halt | null> {
  const text = await files.read(name).catch(() => undefined);
  if (text === null) return null;
  // Only the bytes tell damage from a read that failed, or from a U+FFFD that the user pasted.
  if (text === undefined || text.includes(LOST_CHARACTER)) {
    const decodes = await files
      .readBytes(name)
      .then(isText)
      .catch(() => undefined);
    if (decodes === false) return 'damaged';
    if (!decodes || text === undefined) return 'unreadable';
  }
  return decodeDocument(text);
}

export async function surveyCopies(files: DataFiles): Promise<Survey> {
  const bad = [];
  for (const name of [FILE_NAMES.main, FILE_NAMES.next, FILE_NAMES.previous]) {
    const copy = await readCopy(files, name);
    if (typeof copy === 'string') bad.push({ name, reason: copy });
    else if (copy) return { good: { name, records: copy }, bad };
  }
  return { good: null, bad };
}

export function haltOf({ good, bad }: Survey): Halt | null {
  const inDoubt = bad.find(({ reason }) => reason !== 'damaged');
  if (inDoubt) return inDoubt.reason;
  // Half a temporary file, alone, is just a first save that never finished.
  return !good && bad.some(({ name }) => name !== FILE_NAMES.next) ? 'damaged' : null;
}
