import { nextOccurrence, type Day, type Repeat } from '@/calendar';
import { makeChange, refuse, revised, type Revision } from '../change';
import { containerAt, parentAt, type Edit, type TaskNode } from '../nodes';
import type { Id, Place, Task } from '../records';
import { walk } from '../walk';
import { onTask } from './onTask';
import { shiftBranch } from './shiftBranch';

const reopened = (task: Task, updatedAt: string): Revision<Task> =>
  revised(task, { done: false, doneAt: null, updatedAt });

/** Opens `node` and its ancestors. Nothing above an open task is done, so the climb stops at one. */
export function reopenUpwards(node: TaskNode | null, updatedAt: string): Revision<Task>[] {
  const revisions: Revision<Task>[] = [];
  for (let at = node; at?.task.done; at = at.parent) revisions.push(reopened(at.task, updatedAt));
  return revisions;
}

function finishBranch(root: TaskNode, stamp: string): Revision<Task>[] {
  const revisions: Revision<Task>[] = [];
  walk([root], ({ task }) => {
    if (task.done) return false;
    const doneAt = task.repeatId === null ? stamp : null;
    revisions.push({ before: task, after: { ...task, done: true, doneAt, updatedAt: stamp } });
  });
  return revisions;
}

/** Finishes the whole branch or, for a repeating task, brings it back open on its next date. */
export const completeTask = (id: Id): Edit =>
  onTask(id, (node, tree, { now }) => {
    const { done, repeatId, dueDate } = node.task;
    const stamp = now.toISOString();
    if (done || repeatId === null || dueDate === null) {
      return makeChange('complete', id, { tasks: finishBranch(node, stamp) });
    }
    // A nested repeat that is already past this round has had its step.
    const advance = (rule: Repeat, due: Day) => (due <= dueDate ? nextOccurrence(rule, due) : due);
    return makeChange('complete', id, shiftBranch(tree, node, { advance, reopen: true }, now));
  });

export const reopenTask = (id: Id): Edit =>
  onTask(id, (node, _tree, { now }) =>
    makeChange('reopen', id, { tasks: reopenUpwards(node, now.toISOString()) }),
  );

/** Reopens a whole list or branch, to be used again. It moves no date. */
export const reopenAll =
  (place: Place): Edit =>
  (tree, { now }) => {
    const container = containerAt(tree, place);
    if (!container) return refuse('gone');
    const stamp = now.toISOString();
    const tasks = reopenUpwards(parentAt(tree, place), stamp);
    walk(container.children, ({ task }) => {
      if (task.done) tasks.push(reopened(task, stamp));
    });
    return makeChange('reopen', null, { tasks });
  };
