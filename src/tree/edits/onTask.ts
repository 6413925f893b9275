import { refuse, type EditContext, type Outcome } from '../change';
import type { Edit, TaskNode, Tree } from '../nodes';
import type { Id } from '../records';

/** An edit of one task, refused if the task has gone. */
export const onTask =
  (id: Id, edit: (node: TaskNode, tree: Tree, context: EditContext) => Outcome): Edit =>
  (tree, context) => {
    const node = tree.tasks.get(id);
    return node ? edit(node, tree, context) : refuse('gone');
  };
