import {
  caughtUp,
  dayOf,
  editSchedule,
  wallClockOf,
  type Day,
  type Repeat,
  type SchedulePatch,
  type ScheduleVisit,
} from '@/calendar';
import { makeChange, refuse } from '../change';
import type { Edit } from '../nodes';
import type { Id } from '../records';
import { reopenUpwards } from './complete';
import { onTask } from './onTask';
import { isSameSchedule, reschedule, scheduleOf, type Revisions } from './reschedule';
import { shiftBranch } from './shiftBranch';

export const scheduleTask = (id: Id, patch: SchedulePatch, visit?: ScheduleVisit): Edit =>
  onTask(id, ({ task, parent }, tree, { now, newId }) => {
    const before = scheduleOf(tree, task);
    const after = editSchedule(before, patch, wallClockOf(now), visit);
    if (isSameSchedule(before, after)) return makeChange('schedule', id);

    const updatedAt = now.toISOString();
    const repeatId = after.repeat && (task.repeatId ?? newId());
    // A finished task that is given a repeat is wanted again.
    const restarts = repeatId !== null && task.repeatId === null;
    const done = task.done && !restarts;
    const doneAt = done && repeatId === null ? (task.doneAt ?? updatedAt) : null;
    const revisions: Revisions = { tasks: restarts ? reopenUpwards(parent, updatedAt) : [], repeats: [] };
    reschedule(revisions, tree, task, after, { repeatId, done, doneAt, updatedAt });
    return makeChange('schedule', id, revisions);
  });

/** Moves just this occurrence of each task. Times and rules stay, and so do their sub-tasks' dates. */
export const postponeTasks =
  (ids: readonly Id[], dueDate: Day): Edit =>
  (tree, { now }) => {
    const revisions: Revisions = { tasks: [], repeats: [] };
    const stamped = { updatedAt: now.toISOString() };
    const clock = wallClockOf(now);
    for (const id of new Set(ids)) {
      const task = tree.tasks.get(id)?.task;
      if (!task) return refuse('gone');
      if (task.dueDate === dueDate) continue;
      reschedule(revisions, tree, task, editSchedule(scheduleOf(tree, task), { dueDate }, clock), stamped);
    }
    return makeChange('postpone', ids.length === 1 ? ids[0]! : null, revisions);
  };

/** Skips an overdue repeat, and the dates of its steps, to its first occurrence from today. */
export const catchUpTask = (id: Id): Edit =>
  onTask(id, (node, tree, { now }) => {
    const today = dayOf(now);
    const { repeatId, dueDate } = node.task;
    if (repeatId === null || dueDate === null || dueDate >= today) return makeChange('schedule', id);
    const advance = (rule: Repeat, due: Day) => caughtUp(rule, due, today);
    return makeChange('schedule', id, shiftBranch(tree, node, { advance, reopen: false }, now));
  });
