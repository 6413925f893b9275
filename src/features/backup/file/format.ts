import type { Field, Mend, Section } from '@/storage';
import { MAX_BYTES, type BrokenLink, type Tree } from '@/tree';
import type { SyntaxFault } from './findSyntaxFault';

export const BACKUP_FORMAT = 'todo-tree';
export const BACKUP_VERSION = 1;

/** A file that has passed every check, as a tree of its own. */
export interface Backup {
  readonly tree: Tree;
  readonly exportedAt: string | null;
  /** Only one of the app's own data files is mended. A backup is whole, or refused. */
  readonly mends: readonly Mend[];
  /** It is cut or broken, and may have held more. */
  readonly partial?: boolean;
}

export type BackupField = Field | Section | 'version' | 'exportedAt' | 'collapsed';

/** The record at fault, in terms that find it in the file. */
export interface Culprit {
  readonly section: Section;
  readonly index: number;
  /** Its title or name, if it has one. */
  readonly label: string | null;
}

/** Why a file is refused. */
export type Problem =
  | { readonly fault: 'empty' | 'notJson' | 'garbled' | 'otherFormat' | 'nothingLeft' }
  | ({ readonly fault: 'syntax' } & SyntaxFault)
  | { readonly fault: 'newer'; readonly version: number }
  | { readonly fault: 'tooLarge'; readonly bytes: number }
  | { readonly fault: 'tooManyTasks'; readonly count: number }
  | { readonly fault: 'notRecord' | BrokenLink['fault']; readonly culprit: Culprit }
  | {
      readonly fault: 'missingField' | 'badField';
      readonly field: BackupField;
      readonly culprit: Culprit | null;
    };

export const isProblem = (value: object): value is Problem => 'fault' in value;

export const sizeProblem = (bytes: number): Problem | null =>
  bytes > MAX_BYTES ? { fault: 'tooLarge', bytes } : null;
