import type { Id } from '@/tree';

/** Why the tasks on screen are not simply those of the last save. */
export const FILE_NOTICES = ['wasDamaged', 'wasMissing', 'openedOlder', 'salvaged', 'startedAfresh'] as const;

/** What had to be done to a file's records before they could be used. */
export const MENDS = [
  'lostValue',
  'lostLetters',
  'lostList',
  'lostParent',
  'lostRepeat',
  'adjusted',
] as const;

export interface Mend {
  readonly kind: (typeof MENDS)[number];
  /** How many records it befell. */
  readonly count: number;
  /** The first of them. */
  readonly id: Id;
}

export type Notice = { readonly kind: (typeof FILE_NOTICES)[number] } | Mend;

export const mendsOf = (kind: Mend['kind'], records: readonly { readonly id: Id }[]): Mend[] =>
  records[0] ? [{ kind, count: records.length, id: records[0].id }] : [];
