import { instantOf, ringsFrom, wallClockOf, type Round } from '@/calendar';
import { repeatOf, scheduleOf, type TaskNode, type Tree } from '@/tree';

/** Gives the instants after `since` at which an open task's reminder rings. Good until the tree changes. */
export function ringsAfter(tree: Tree, since: Date): (node: TaskNode) => Generator<Date, void> {
  const { day } = wallClockOf(since);
  // Remembered, so that many reminders down one long chain do not each climb all of it.
  const rounds = new Map<TaskNode, Round | null>();

  function roundOf(node: TaskNode): Round | null {
    const climbed: TaskNode[] = [];
    let at: TaskNode | null = node;
    for (; at && at.task.repeatId === null && !rounds.has(at); at = at.parent) climbed.push(at);
    const repeat = at && repeatOf(tree, at.task);
    const round = at && (repeat ? { repeat, dueDate: at.task.dueDate! } : (rounds.get(at) ?? null));
    for (const step of climbed) rounds.set(step, round);
    return round;
  }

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
