import {
  caughtUp,
  countsDays,
  dayOf,
  editSchedule,
  wallClockOf,
  type Day,
  type Repeat,
  type SchedulePatch,
  type ScheduleVisit,
} from '@/calendar';
import { makeChange, refuse } from '../change';
import { repeatOf, type Edit } from '../nodes';
import type { Id } from '../records';
import { inherited } from '../walk';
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
    const revisions: Revisions = { tasks: [], repeats: [] };
    const stamped = { updatedAt: now.toISOString() };
    const clock = wallClockOf(now);
    const ruleAt = inherited<Repeat | null>(null, (above, { task }) => repeatOf(tree, task) ?? above);
    for (const id of new Set(ids)) {
      const node = tree.tasks.get(id);
      if (!node) return refuse('gone');
      const { task, parent } = node;
      if (task.dueDate === dueDate) continue;
      const moved = editSchedule(scheduleOf(tree, task), { dueDate }, clock);
      // A step returns to its own day with the rule above it, unless that rule just counts on.
      const rule = task.repeatId === null ? ruleAt(parent) : null;
      const ownDate = task.movedFrom ?? task.dueDate ?? dueDate;
      const remembered = { anchorDay: task.anchorDay, movedFrom: ownDate === dueDate ? undefined : ownDate };
      reschedule(
        revisions,
        tree,
        task,
        rule && !countsDays(rule) ? { ...moved, ...remembered } : moved,
        stamped,
      );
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
