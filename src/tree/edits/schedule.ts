import {
  caughtUp,
  dayOf,
  editSchedule,
  wallClockOf,
  type Day,
  type Repeat,
  type Schedule,
  type SchedulePatch,
  type ScheduleVisit,
} from '@/calendar';
import { makeChange, refuse } from '../change';
import type { Edit, TaskNode, Tree } from '../nodes';
import type { Id } from '../records';
import { reopenUpwards } from './complete';
import { onTask } from './onTask';
import { isSameSchedule, reschedule, scheduleOf, type Revisions } from './reschedule';
import { shiftBranch } from './shiftBranch';
import { withStepsInPlace } from './stepsInPlace';

function moveDates(tree: Tree, moved: Map<TaskNode, Schedule>, putsOff: boolean, now: Date): Revisions {
  const revisions: Revisions = { tasks: [], repeats: [] };
  const stamped = { updatedAt: now.toISOString() };
  withStepsInPlace(tree, moved, putsOff).forEach((after, { task }) =>
    reschedule(revisions, tree, task, after, stamped),
  );
  return revisions;
}

export const scheduleTask = (id: Id, patch: SchedulePatch, visit?: ScheduleVisit): Edit =>
  onTask(id, (node, tree, { now, newId }) => {
    const { task, parent } = node;
    const before = scheduleOf(tree, task);
    const after = editSchedule(before, patch, wallClockOf(now), visit);
    if (isSameSchedule(before, after)) return makeChange('schedule', id);

    if (before.dueDate && patch.repeat === undefined && (patch.dueDate || patch.fromNowOn)) {
      const putsOff = (before.repeat?.movedFrom ?? before.dueDate) <= dayOf(now);
      return makeChange('schedule', id, moveDates(tree, new Map([[node, after]]), putsOff, now));
    }

    const updatedAt = now.toISOString();
    const repeatId = after.repeat && (task.repeatId ?? newId());
    // A finished task that is given a repeat is wanted again.
    const restarts = repeatId !== null && task.repeatId === null;
    const done = task.done && !restarts;
    const doneAt = done && repeatId === null ? (task.doneAt ?? updatedAt) : null;
    const revisions: Revisions = { tasks: restarts ? reopenUpwards(parent, updatedAt) : [], repeats: [] };
    reschedule(revisions, tree, task, restarts ? { ...after, movedFrom: undefined } : after, {
      repeatId,
      done,
      doneAt,
      updatedAt,
    });
    return makeChange('schedule', id, revisions);
  });

/** Moves just this occurrence of each task. Times and rules stay, and so do their sub-tasks' dates. */
export const postponeTasks =
  (ids: readonly Id[], dueDate: Day): Edit =>
  (tree, { now }) => {
    const clock = wallClockOf(now);
    const moved = new Map<TaskNode, Schedule>();
    for (const id of ids) {
      const node = tree.tasks.get(id);
      if (!node) return refuse('gone');
      if (node.task.dueDate !== dueDate)
        moved.set(node, editSchedule(scheduleOf(tree, node.task), { dueDate }, clock));
    }
    return makeChange('postpone', ids.length === 1 ? ids[0]! : null, moveDates(tree, moved, true, now));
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
