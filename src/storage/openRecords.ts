import { anchorRepeat, isSameRepeat } from '@/calendar';
import { buildTree, repeatOf, type Id, type Records, type TaskNode, type Tree } from '@/tree';
import { mendRecords, type MendContext } from './mend';
import type { Mend } from './notices';

function obeysRules(tree: Tree, { task, parent }: TaskNode): boolean {
  if (parent ? parent.task.listId !== task.listId || (parent.task.done && !task.done) : task.parentId)
    return false;
  if (task.repeatId === null)
    return task.done === (task.doneAt !== null) && (!task.dueTime || task.dueDate !== null);
  const rule = repeatOf(tree, task);
  return Boolean(
    rule && task.dueDate && !task.doneAt && isSameRepeat(rule, anchorRepeat(rule, task.dueDate)),
  );
}

/** A task in a cycle is never reached, and a repeated id leaves the index short. */
function isSound(tree: Tree, { lists, tasks, repeats }: Records): boolean {
  const reached = Array.from(tree.lists.values()).flatMap((list) => list.children);
  const rulesUsed: Id[] = [];
  for (let index = 0; index < reached.length; index++) {
    const node = reached[index]!;
    if (!obeysRules(tree, node)) return false;
    const { children, task } = node;
    if (task.repeatId) rulesUsed.push(task.repeatId);
    for (let child = 0; child < children.length; child++) reached.push(children[child]!);
  }
  return (
    tree.lists.size === lists.length &&
    [tree.tasks.size, reached.length].every((count) => count === tasks.length) &&
    [new Set(rulesUsed).size, rulesUsed.length].every((count) => count === repeats.length)
  );
}

/** Nearly every file needs no mending, and the tree's own index shows that for less than a second one costs. */
export function openRecords(stored: Records, context: MendContext): { tree: Tree; mends: readonly Mend[] } {
  try {
    const tree = buildTree(stored);
    if (isSound(tree, stored)) return { tree, mends: [] };
  } catch {
    // A task whose list is missing cannot be indexed.
  }
  const { records, mends } = mendRecords(stored, context);
  return { tree: buildTree(records), mends };
}
