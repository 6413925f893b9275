import { containerAt, type ListNode, type TaskNode, type Tree } from './nodes';
import { comparePositions } from './order';
import type { Records } from './records';

/** Visits branches in display order, without recursion. Returning false skips a task's descendants. */
export function walk(roots: readonly TaskNode[], visit: (node: TaskNode) => boolean | void): void {
  const stack = roots.slice().reverse();
  for (let node = stack.pop(); node; node = stack.pop()) {
    if (visit(node) === false) continue;
    const { children } = node;
    for (let index = children.length - 1; index >= 0; index--) stack.push(children[index]!);
  }
}

export function countDescendants(node: TaskNode): number {
  let count = 0;
  walk(node.children, () => void count++);
  return count;
}

/** From the top level down to the task's parent. */
export function ancestorsOf(node: TaskNode): TaskNode[] {
  const ancestors: TaskNode[] = [];
  for (let above = node.parent; above; above = above.parent) ancestors.push(above);
  return ancestors.reverse();
}

/** Looks up something that each task takes from its parent, working it out once for each task on the way. */
export function inherited<T>(
  atTop: T,
  derive: (above: T, node: TaskNode) => T,
): (node: TaskNode | null) => T {
  const known = new Map<TaskNode | null, T>([[null, atTop]]);
  return (start) => {
    const path: TaskNode[] = [];
    let above = start;
    for (; !known.has(above); above = above!.parent) path.push(above!);
    let value = known.get(above) as T;
    for (const node of path.reverse()) known.set(node, (value = derive(value, node)));
    return value;
  };
}

/** True for `root` itself too. */
export function isInBranch(node: TaskNode | null, root: TaskNode): boolean {
  let above = node;
  while (above && above !== root) above = above.parent;
  return above !== null;
}

export const siblingsOf = (tree: Tree, node: TaskNode): readonly TaskNode[] =>
  containerAt(tree, node.task)?.children ?? [];

export const listsInOrder = (tree: Tree): ListNode[] =>
  Array.from(tree.lists.values()).sort((a, b) => comparePositions(a.list, b.list));

export const recordsOf = (tree: Tree): Records => ({
  lists: Array.from(tree.lists.values()).map((node) => node.list),
  tasks: Array.from(tree.tasks.values()).map((node) => node.task),
  repeats: Array.from(tree.repeats.values()),
});
