import {
  advanceTo,
  followStride,
  strideOf,
  wallClockOf,
  type Day,
  type Repeat,
  type Stride,
} from '@/calendar';
import type { TaskNode, Tree } from '../nodes';
import { walk } from '../walk';
import { isSameSchedule, reschedule, scheduleOf, type Revisions } from './reschedule';

interface Shift {
  /** Where a repeating task goes from its due date. */
  readonly advance: (rule: Repeat, due: Day) => Day;
  readonly reopen: boolean;
}

/** Moves a repeating branch on in time. Each plain task goes as far as the nearest rule above it. */
export function shiftBranch(tree: Tree, root: TaskNode, { advance, reopen }: Shift, now: Date): Revisions {
  const revisions: Revisions = { tasks: [], repeats: [] };
  const strides = new Map<TaskNode | null, Stride | undefined>();
  const updatedAt = now.toISOString();
  const clock = wallClockOf(now);

  walk([root], (node) => {
    const { task } = node;
    const before = scheduleOf(tree, task);
    const { repeat, dueDate } = before;
    let stride = repeat ? undefined : strides.get(node.parent);
    let after = stride?.count ? followStride(before, stride) : before;
    const next = repeat && dueDate && advance(repeat, dueDate);
    if (next && next !== dueDate) {
      stride = strideOf(repeat, dueDate, next);
      after = advanceTo(before, next, clock);
    }
    if (node.children.length > 0) strides.set(node, stride);

    const done = task.done && !reopen;
    if (done === task.done && isSameSchedule(before, after)) return;
    reschedule(revisions, tree, task, after, { done, doneAt: done ? task.doneAt : null, updatedAt });
  });
  return revisions;
}
