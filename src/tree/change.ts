import type { Id, Records, RepeatRule, Task, TaskList } from './records';

/** One record on both sides of a change. Null means that it does not exist on that side. */
export interface Revision<T> {
  readonly before: T | null;
  readonly after: T | null;
}

/** A task's branch being collapsed or expanded. */
export interface Fold {
  readonly id: Id;
  readonly collapsed: boolean;
}

export type ChangeKind =
  'add' | 'edit' | 'schedule' | 'postpone' | 'complete' | 'reopen' | 'move' | 'delete' | 'import' | 'replace';

/** A transaction. It names each record at most once, and its `before` sides are the undo snapshot. */
export interface Change {
  readonly kind: ChangeKind;
  /** The task or list that the user acted on, if there is just one; the first of those added. */
  readonly subjectId: Id | null;
  readonly lists: readonly Revision<TaskList>[];
  readonly tasks: readonly Revision<Task>[];
  readonly repeats: readonly Revision<RepeatRule>[];
  /** Only those that it really alters, so that undoing it restores no others. */
  readonly folds: readonly Fold[];
}

export type Reason =
  | 'gone'
  | 'blankName'
  | 'longName'
  | 'blankTitle'
  | 'longTitle'
  | 'longNotes'
  | 'tooManyTasks'
  | 'tooLarge'
  | 'intoOwnBranch'
  | 'nothingAbove'
  | 'nothingBelow'
  | 'alreadyTopLevel'
  | 'edgeOfFocus';

export interface Refusal {
  readonly refused: Reason;
}

export type Outcome = Change | Refusal;

/** The clock and the id source, which edits take as arguments to stay pure. */
export interface EditContext {
  readonly now: Date;
  readonly newId: () => Id;
}

export const refuse = (reason: Reason): Refusal => ({ refused: reason });

export const isRefusal = (value: object): value is Refusal => 'refused' in value;

export const makeChange = (
  kind: ChangeKind,
  subjectId: Id | null,
  { lists = [], tasks = [], repeats = [], folds = [] }: Partial<Omit<Change, 'kind' | 'subjectId'>> = {},
): Change => ({ kind, subjectId, lists, tasks, repeats, folds });

export const isEmptyChange = ({ lists, tasks, repeats }: Change): boolean =>
  lists.length + tasks.length + repeats.length === 0;

export const created = <T>(record: T): Revision<T> => ({ before: null, after: record });

export const removed = <T>(record: T): Revision<T> => ({ before: record, after: null });

export const revised = <T extends object>(record: T, fields: Partial<T>): Revision<T> => ({
  before: record,
  after: { ...record, ...fields },
});

/** Adds records whose links are already known to be sound. */
export const addRecords = ({ lists, tasks, repeats }: Records): Change =>
  makeChange('import', null, {
    lists: lists.map(created),
    tasks: tasks.map(created),
    repeats: repeats.map(created),
  });

const swapped = <T>({ before, after }: Revision<T>): Revision<T> => ({ before: after, after: before });

export const reversed = ({ kind, subjectId, lists, tasks, repeats, folds }: Change): Change =>
  makeChange(kind, subjectId, {
    lists: lists.map(swapped),
    tasks: tasks.map(swapped),
    repeats: repeats.map(swapped),
    folds: folds.map(({ id, collapsed }) => ({ id, collapsed: !collapsed })),
  });

/** The record as it ends up or, if it is removed, as it was. */
export const recordIn = <T>({ before, after }: Revision<T>): T => (after ?? before)!;

function chained<T extends { id: Id }>(first: readonly Revision<T>[], second: readonly Revision<T>[]) {
  const byId = new Map<Id, Revision<T>>();
  for (const revision of first.concat(second)) {
    const { id } = recordIn(revision);
    byId.set(id, { before: (byId.get(id) ?? revision).before, after: revision.after });
  }
  return Array.from(byId.values());
}

/** Two edits of text, one straight after the other, as a single change: an empty one if the second took back the first. */
export const joinEdits = (first: Change, second: Change): Change =>
  makeChange('edit', second.subjectId, {
    lists: chained(first.lists, second.lists).filter(({ before, after }) => before?.name !== after?.name),
    tasks: chained(first.tasks, second.tasks).filter(
      ({ before, after }) => before?.title !== after?.title || before?.notes !== after?.notes,
    ),
  });
