import { makeChange, removed, type Edit, type Fold, type Id, type Revision } from '@/tree';
import type { Backup } from '../file/format';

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
  (backup: Backup): Edit =>
  (tree) => {
    const folds: Fold[] = [];
    backup.tree.tasks.forEach((_, id) => {
      const collapsed = backup.tree.collapsed.has(id);
      if (collapsed !== tree.collapsed.has(id)) folds.push({ id, collapsed });
    });
    return makeChange('replace', null, {
      folds,
      lists: swapAll(tree.lists, backup.tree.lists, (node) => node.list),
      tasks: swapAll(tree.tasks, backup.tree.tasks, (node) => node.task),
      repeats: swapAll(tree.repeats, backup.tree.repeats, (rule) => rule),
    });
  };
