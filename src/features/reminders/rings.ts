import { instantOf, ringsFrom, wallClockOf, type Round } from '@/calendar';
import { inherited, repeatOf, scheduleOf, type TaskNode, type Tree } from '@/tree';

/** Gives the instants after `since` at which an open task's reminder rings. Good until the tree changes. */
export function ringsAfter(tree: Tree, since: Date): (node: TaskNode) => Generator<Date, void> {
  const { day } = wallClockOf(since);
  const roundOf = inherited<Round | null>(null, (above, { task }) => {
    const repeat = repeatOf(tree, task);
    return repeat ? { repeat, dueDate: task.dueDate! } : above;
  });

  return function* (node) {
    for (const clock of ringsFrom(scheduleOf(tree, node.task), roundOf(node), day)) {
      const date = instantOf(clock);
      if (date.getTime() > since.getTime()) yield date;
    }
  };
}

/** Null for a task that is gone or done, or has nothing left to ring. */
export function nextRing(tree: Tree, node: TaskNode | undefined, since: Date): Date | null {
  return node && !node.task.done ? (ringsAfter(tree, since)(node).next().value ?? null) : null;
}
