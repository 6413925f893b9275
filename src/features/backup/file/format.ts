import { MAX_BYTES, type BrokenLink, type Records, type Tree } from '@/tree';

export const BACKUP_FORMAT = 'todo-tree';
export const BACKUP_VERSION = 1;

/** What decoding leaves in place of bytes that are not text. An export writes it only as an escape. */
export const LOST_CHARACTER = '\ufffd';

/** A file that has passed every check, as a tree of its own. */
export interface Backup {
  readonly tree: Tree;
  readonly exportedAt: string | null;
}

export type Section = keyof Records;

/** The record at fault, in terms that find it in the file. */
export interface Culprit {
  readonly section: Section;
  readonly index: number;
  /** Its title or name, if it has one. */
  readonly label: string | null;
}

/** Why a file is refused. */
export type Problem =
  | { readonly fault: 'empty' | 'notJson' | 'garbled' | 'otherFormat' }
  | { readonly fault: 'newer'; readonly version: number }
  | { readonly fault: 'tooLarge'; readonly bytes: number }
  | { readonly fault: 'tooManyTasks'; readonly count: number }
  | { readonly fault: 'notRecord' | BrokenLink['fault']; readonly culprit: Culprit }
  | { readonly fault: 'missingField' | 'badField'; readonly field: string; readonly culprit: Culprit | null };

export const isProblem = (value: object): value is Problem => 'fault' in value;

export const sizeProblem = (bytes: number): Problem | null =>
  bytes > MAX_BYTES ? { fault: 'tooLarge', bytes } : null;
