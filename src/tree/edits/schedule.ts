import {
  anchorRepeat,
  caughtUp,
  dayOf,
  dueClock,
  firstOccurrence,
  isSameRepeat,
  minutesBetween,
  reanchorRepeat,
  shiftReminder,
  type Day,
  type LooseRepeat,
  type Repeat,
  type Time,
} from '@/calendar';
import { makeChange, revised } from '../change';
import { repeatOf, type Edit } from '../nodes';
import type { Id, Task } from '../records';
import { reopenUpwards } from './complete';
import { onTask } from './onTask';
import { shiftBranch } from './shiftBranch';

/** A field that is left out keeps its value, or follows the others; null clears it. */
export interface SchedulePatch {
  readonly dueDate?: Day | null;
  readonly dueTime?: Time | null;
  readonly reminderAt?: string | null;
  readonly repeat?: LooseRepeat | null;
}

function dateAfter(task: Task, { dueDate, dueTime, repeat }: SchedulePatch, today: Day): Day | null {
  if (dueDate !== undefined) return dueDate;
  if (task.dueDate) return task.dueDate;
  if (repeat) return firstOccurrence(anchorRepeat(repeat, today), today);
  return dueTime ? today : null;
}

function repeatAfter(task: Task, rule: Repeat | null, patch: SchedulePatch, due: Day | null): Repeat | null {
  if (!due) return null;
  if (patch.repeat !== undefined) return patch.repeat && anchorRepeat(patch.repeat, due);
  return rule && due !== task.dueDate ? reanchorRepeat(rule, due) : rule;
}

/** A reminder keeps its wall-clock gap to the due date. */
function reminderAfter(task: Task, dueDate: Day | null, dueTime: Time | null): string | null {
  if (!task.reminderAt || !task.dueDate || !dueDate) return task.reminderAt;
  const moved = minutesBetween(dueClock(task.dueDate, task.dueTime), dueClock(dueDate, dueTime));
  return shiftReminder(task.reminderAt, moved);
}

export const scheduleTask = (id: Id, patch: SchedulePatch): Edit =>
  onTask(id, ({ task, parent }, tree, { now, newId }) => {
    const dueDate = dateAfter(task, patch, dayOf(now));
    const dueTime = dueDate && (patch.dueTime === undefined ? task.dueTime : patch.dueTime);
    const reminderAt =
      patch.reminderAt === undefined ? reminderAfter(task, dueDate, dueTime) : patch.reminderAt;
    const oldRule = repeatOf(tree, task);
    const repeat = repeatAfter(task, oldRule, patch, dueDate);
    const sameRule = oldRule && repeat ? isSameRepeat(oldRule, repeat) : oldRule === repeat;
    if (sameRule && dueDate === task.dueDate && dueTime === task.dueTime && reminderAt === task.reminderAt) {
      return makeChange('edit', id);
    }

    const updatedAt = now.toISOString();
    const rule = repeat && { id: oldRule?.id ?? newId(), ...repeat };
    // A finished task that is given a repeat is wanted again.
    const restarts = rule !== null && oldRule === null;
    const done = task.done && !restarts;
    const doneAt = done && !rule ? (task.doneAt ?? updatedAt) : null;
    const fields = { dueDate, dueTime, reminderAt, repeatId: rule?.id ?? null, done, doneAt, updatedAt };
    return makeChange('edit', id, {
      tasks: [revised(task, fields)].concat(restarts ? reopenUpwards(parent, updatedAt) : []),
      repeats: sameRule ? [] : [{ before: oldRule, after: rule }],
    });
  });

/** Skips an overdue repeat, and the dates of its steps, to its first occurrence from today. */
export const catchUpTask = (id: Id): Edit =>
  onTask(id, (node, tree, { now }) => {
    const today = dayOf(now);
    const { repeatId, dueDate } = node.task;
    if (repeatId === null || dueDate === null || dueDate >= today) return makeChange('edit', id);
    const advance = (rule: Repeat, due: Day) => caughtUp(rule, due, today);
    return makeChange('edit', id, {
      tasks: shiftBranch(tree, node, { advance, reopen: false }, now.toISOString()),
    });
  });
