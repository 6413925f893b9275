import { isSameRepeat, type Repeat, type Schedule } from '@/calendar';
import type { Revision } from '../change';
import { repeatOf, type Tree } from '../nodes';
import type { RepeatRule, Task } from '../records';

/** The records of a change that is being put together. */
export interface Revisions {
  readonly tasks: Revision<Task>[];
  readonly repeats: Revision<RepeatRule>[];
}

export function scheduleOf(tree: Tree, task: Task): Schedule {
  const { dueDate, dueTime, reminderAt, anchorDay, movedFrom } = task;
  return { dueDate, dueTime, reminderAt, anchorDay, movedFrom, repeat: repeatOf(tree, task) };
}

const isSameRule = (a: Repeat | null, b: Repeat | null): boolean =>
  a && b ? isSameRepeat(a, b) && a.movedFrom === b.movedFrom : a === b;

export const isSameSchedule = (a: Schedule, b: Schedule): boolean =>
  a.dueDate === b.dueDate &&
  a.dueTime === b.dueTime &&
  a.reminderAt === b.reminderAt &&
  a.movedFrom === b.movedFrom &&
  isSameRule(a.repeat, b.repeat);

/** Writes a schedule into a task and its rule. `fields` has the id of a rule that comes or goes. */
export function reschedule(
  into: Revisions,
  tree: Tree,
  task: Task,
  { repeat, anchorDay, movedFrom, ...dates }: Schedule,
  fields: Partial<Task>,
): void {
  const { anchorDay: _oldDay, movedFrom: _oldDate, ...kept } = task;
  const after = {
    ...kept,
    ...dates,
    ...fields,
    ...(anchorDay && { anchorDay }),
    ...(movedFrom && { movedFrom }),
  };
  into.tasks.push({ before: task, after });
  const rule = repeatOf(tree, task);
  if (isSameRule(rule, repeat)) return;
  into.repeats.push({ before: rule, after: repeat && { id: after.repeatId!, ...repeat } });
}
