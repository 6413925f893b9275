import { makeChange, refuse, revised } from '../change';
import { containerAt, foldsToOpen, parentAt, type Edit } from '../nodes';
import { makeRoom } from '../order';
import type { Id } from '../records';
import { indexOfSlot, moveProblem, type Slot } from '../slots';
import { walk } from '../walk';
import { reopenUpwards } from './complete';
import { onTask } from './onTask';

export const moveTask = (id: Id, slot: Slot): Edit =>
  onTask(id, (node, tree, { now }) => {
    const problem = moveProblem(tree, node, slot);
    if (problem) return problem;

    const siblings = containerAt(tree, slot)!.children.slice();
    const from = siblings.indexOf(node);
    let to = indexOfSlot(tree, siblings, slot);
    if (to < 0) return refuse('gone');
    if (from >= 0) {
      siblings.splice(from, 1);
      if (to > from) to--;
      if (to === from) return makeChange('move', id);
    }

    const updatedAt = now.toISOString();
    const parent = parentAt(tree, slot);
    const listId = parent?.task.listId ?? slot.listId;
    const { first, renumbered } = makeRoom(siblings, (sibling) => sibling.task, to);
    const moved = [revised(node.task, { listId, parentId: slot.parentId, position: first, updatedAt })];
    if (listId !== node.task.listId) {
      walk(node.children, ({ task }) => void moved.push(revised(task, { listId, updatedAt })));
    }
    const reopened = node.task.done ? [] : reopenUpwards(parent, updatedAt);
    return makeChange('move', id, {
      tasks: moved.concat(renumbered, reopened),
      folds: foldsToOpen(tree, slot),
    });
  });
