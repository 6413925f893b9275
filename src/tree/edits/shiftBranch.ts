import { addDays, daysBetween, MINUTES_PER_DAY, shiftReminder, type Day, type Repeat } from '@/calendar';
import { revised, type Revision } from '../change';
import { repeatOf, type TaskNode, type Tree } from '../nodes';
import type { Task } from '../records';
import { walk } from '../walk';

interface Shift {
  /** Where a repeating task goes from its due date. */
  readonly advance: (rule: Repeat, due: Day) => Day;
  readonly reopen: boolean;
}

/** Moves a repeating branch on in time. Each plain task goes as far as the nearest repeat above it. */
export function shiftBranch(tree: Tree, root: TaskNode, shift: Shift, updatedAt: string): Revision<Task>[] {
  const revisions: Revision<Task>[] = [];
  const daysMoved = new Map<TaskNode | null, number>();
  walk([root], (node) => {
    const { task } = node;
    const { dueDate, reminderAt } = task;
    const rule = repeatOf(tree, task);
    const days =
      rule && dueDate
        ? daysBetween(dueDate, shift.advance(rule, dueDate))
        : (daysMoved.get(node.parent) ?? 0);
    if (node.children.length > 0) daysMoved.set(node, days);

    const done = task.done && !shift.reopen;
    const moves = days !== 0 && (dueDate !== null || reminderAt !== null);
    if (done === task.done && !moves) return;
    revisions.push(
      revised(task, {
        done,
        doneAt: done ? task.doneAt : null,
        dueDate: dueDate && addDays(dueDate, days),
        reminderAt: reminderAt && shiftReminder(reminderAt, days * MINUTES_PER_DAY),
        updatedAt,
      }),
    );
  });
  return revisions;
}
