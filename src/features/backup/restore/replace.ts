import { makeChange, removed, type Id, type Revision } from '@/tree';
import type { Contents } from '../file/format';
import type { ImportPlan } from './plan';

/** An id on both sides is one revision, because a change names a record only once. */
function swapAll<Item, T>(
  current: ReadonlyMap<Id, Item>,
  incoming: ReadonlyMap<Id, Item>,
  recordOf: (item: Item) => T,
): Revision<T>[] {
  const revisions: Revision<T>[] = [];
  current.forEach((item, id) => {
    if (!incoming.has(id)) revisions.push(removed(recordOf(item)));
  });
  incoming.forEach((item, id) => {
    const old = current.get(id);
    revisions.push({ before: old ? recordOf(old) : null, after: recordOf(item) });
  });
  return revisions;
}

export const replaceWith =
  (backup: Contents): ImportPlan =>
  (tree) => {
    const folds = new Map<Id, boolean>();
    backup.tree.tasks.forEach((_, id) => folds.set(id, backup.collapsed.has(id)));
    const change = makeChange('import', null, {
      lists: swapAll(tree.lists, backup.tree.lists, (node) => node.list),
      tasks: swapAll(tree.tasks, backup.tree.tasks, (node) => node.task),
      repeats: swapAll(tree.repeats, backup.tree.repeats, (rule) => rule),
    });
    return { change, folds };
  };
