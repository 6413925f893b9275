import { makeChange, refuse, removed, type Change, type Revision } from '../change';
import { repeatOf, type Edit, type TaskNode, type Tree } from '../nodes';
import type { Id, RepeatRule, Task } from '../records';
import { walk } from '../walk';
import { onTask } from './onTask';

/** Removes whole branches with their repeat rules. No root may be inside another's branch. */
export function removeBranches(tree: Tree, roots: readonly TaskNode[]): Pick<Change, 'tasks' | 'repeats'> {
  const tasks: Revision<Task>[] = [];
  const repeats: Revision<RepeatRule>[] = [];
  walk(roots, ({ task }) => {
    tasks.push(removed(task));
    const rule = repeatOf(tree, task);
    if (rule) repeats.push(removed(rule));
  });
  return { tasks, repeats };
}

export const deleteTask = (id: Id): Edit =>
  onTask(id, (node, tree) => makeChange('delete', id, removeBranches(tree, [node])));

export const deleteList =
  (id: Id): Edit =>
  (tree) => {
    const node = tree.lists.get(id);
    if (!node) return refuse('gone');
    return makeChange('delete', id, { lists: [removed(node.list)], ...removeBranches(tree, node.children) });
  };
