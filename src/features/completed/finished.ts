import {
  compareText,
  listsInOrder,
  makeChange,
  removeBranches,
  walk,
  type Edit,
  type ListNode,
  type Task,
  type TaskList,
  type TaskNode,
  type Tree,
} from '@/tree';

/** A paused repeat is done without having been finished, and has no `doneAt`. */
const isFinished = ({ task }: TaskNode): boolean => task.doneAt !== null;

/** The tops of a list's finished branches. `steps` are under a repeat that stays, and will come back. */
function finishedBranches(list: ListNode): { oneOff: TaskNode[]; steps: TaskNode[] } {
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

function contentsOf(tops: readonly TaskNode[]): { finished: TaskNode[]; paused: number } {
  const finished: TaskNode[] = [];
  let paused = 0;
  walk(tops, (node) => {
    if (isFinished(node)) finished.push(node);
    else paused++;
  });
  return { finished, paused };
}

export interface FinishedTasks {
  /** Newest first in each list. */
  readonly groups: { list: TaskList; nodes: TaskNode[] }[];
  readonly comingBack: ReadonlySet<Task>;
}

export function listFinished(tree: Tree): FinishedTasks {
  const comingBack = new Set<Task>();
  const groups = listsInOrder(tree).map((node) => {
    const { oneOff, steps } = finishedBranches(node);
    const returning = contentsOf(steps).finished;
    for (const { task } of returning) comingBack.add(task);
    const nodes = contentsOf(oneOff).finished.concat(returning);
    return { list: node.list, nodes: nodes.sort((a, b) => compareText(b.task.doneAt!, a.task.doneAt!)) };
  });
  return { groups, comingBack };
}

function branchesToClear(tree: Tree, withSteps: boolean): TaskNode[] {
  return Array.from(tree.lists.values(), finishedBranches).flatMap(({ oneOff, steps }) =>
    withSteps ? oneOff.concat(steps) : oneOff,
  );
}

/** What `clearFinished` would delete. */
export function countFinished(tree: Tree, withSteps: boolean): { finished: number; paused: number } {
  const { finished, paused } = contentsOf(branchesToClear(tree, withSteps));
  return { finished: finished.length, paused };
}

export const clearFinished =
  (withSteps: boolean): Edit =>
  (tree) =>
    makeChange('delete', null, removeBranches(tree, branchesToClear(tree, withSteps)));
