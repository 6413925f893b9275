import type { Dates, Repeat } from '@/calendar';

export type Id = string;

export interface TaskList {
  readonly id: Id;
  readonly name: string;
  readonly color: string;
  readonly position: number;
  readonly createdAt: string;
}

/** Folds and notification ids describe the device, not the task, and are kept apart from it. */
export interface Task extends Dates {
  readonly id: Id;
  readonly listId: Id;
  readonly parentId: Id | null;
  readonly position: number;
  readonly title: string;
  readonly notes: string;
  readonly done: boolean;
  /** Null on a done task only while it is a repeat, paused by a completed ancestor. */
  readonly doneAt: string | null;
  readonly repeatId: Id | null;
  readonly createdAt: string;
  readonly updatedAt: string;
}

export interface RepeatRule extends Repeat {
  readonly id: Id;
}

/** Everything the user has, flat and in no particular order. */
export interface Records {
  readonly lists: readonly TaskList[];
  readonly tasks: readonly Task[];
  readonly repeats: readonly RepeatRule[];
}

export const NO_RECORDS: Records = { lists: [], tasks: [], repeats: [] };

/** Somewhere tasks can be: under a task, or at a list's top level. */
export interface Place {
  readonly listId: Id;
  readonly parentId: Id | null;
}
