import { makeChange, removeBranches, walk, type Edit, type ListNode, type TaskNode, type Tree } from '@/tree';

/** A paused repeat is done without having been finished, and has no `doneAt`. */
export const isFinished = ({ task }: TaskNode): boolean => task.doneAt !== null;

/** The tops of a list's finished branches. `steps` are under a repeat that stays, and will come back. */
export function finishedBranches(list: ListNode): { oneOff: TaskNode[]; steps: TaskNode[] } {
  const oneOff: TaskNode[] = [];
  const steps: TaskNode[] = [];
  const repeating: TaskNode[] = [];
  const gatherInto = (tops: TaskNode[], node: TaskNode) => {
    if (isFinished(node)) tops.push(node);
    return !isFinished(node);
  };
  walk(list.doneCount > 0 ? list.children : [], (node) => {
    if (node.task.repeatId === null) return gatherInto(oneOff, node);
    repeating.push(node);
    return false;
  });
  walk(repeating, (node) => gatherInto(steps, node));
  return { oneOff, steps };
}

function branchesToClear(tree: Tree, withSteps: boolean): TaskNode[] {
  return Array.from(tree.lists.values(), finishedBranches).flatMap(({ oneOff, steps }) =>
    withSteps ? oneOff.concat(steps) : oneOff,
  );
}

/** What `clearFinished` would delete. */
export function countFinished(tree: Tree, withSteps: boolean): { finished: number; paused: number } {
  const counts = { finished: 0, paused: 0 };
  walk(branchesToClear(tree, withSteps), (node) => void counts[isFinished(node) ? 'finished' : 'paused']++);
  return counts;
}

/** How many tasks Completed lists. It reads counters and the scheduled tasks, and walks nothing. */
export function totalFinished(tree: Tree): number {
  let openRepeats = 0;
  tree.scheduled.forEach(({ task }) => {
    if (task.repeatId !== null) openRepeats++;
  });
  // Every rule belongs to exactly one task, which is either open or paused.
  const paused = tree.repeats.size - openRepeats;
  return Array.from(tree.lists.values()).reduce((sum, { doneCount }) => sum + doneCount, 0) - paused;
}

export const clearFinished =
  (withSteps: boolean): Edit =>
  (tree) =>
    makeChange('delete', null, removeBranches(tree, branchesToClear(tree, withSteps)));
