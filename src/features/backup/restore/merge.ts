import type { Section } from '@/storage';
import {
  countProblem,
  created,
  listsInOrder,
  makeChange,
  makeRoom,
  type Container,
  type Edit,
  type Fold,
  type Id,
  type Revision,
  type Task,
  type TaskList,
  type Tree,
} from '@/tree';
import type { Backup } from '../file/format';
import { createCopyNamer } from './copyNames';

/** How many of the backup's tasks are already here, and so would come in as copies. */
export function countCopies(tree: Tree, backup: Backup): number {
  let count = 0;
  for (const id of backup.tree.tasks.keys()) if (tree.tasks.has(id)) count++;
  return count;
}

function appendLists(tree: Tree, incoming: Tree, listIdOf: (id: Id) => Id): Revision<TaskList>[] {
  const here = listsInOrder(tree);
  const arriving = listsInOrder(incoming);
  const namesHere = new Set(here.map(({ list }) => list.name));
  const nameCopy = createCopyNamer(here.concat(arriving).map(({ list }) => list.name));
  const { first, step, renumbered } = makeRoom(here, (node) => node.list, here.length, arriving.length);
  const added = arriving.map(({ list }, index) =>
    created({
      ...list,
      id: listIdOf(list.id),
      name: namesHere.has(list.name) ? nameCopy(list.name) : list.name,
      position: first + index * step,
    }),
  );
  return added.concat(renumbered);
}

/** Adds the whole backup after what is here. A record whose id is taken comes in under a new one. */
export const mergeWith =
  (backup: Backup): Edit =>
  (tree, { newId }) => {
    const incoming = backup.tree;
    const tooMany = countProblem(tree.tasks.size + incoming.tasks.size);
    if (tooMany) return tooMany;

    const freeIdsIn = (section: Section) => {
      const remapped = new Map<Id, Id>();
      for (const id of incoming[section].keys()) if (tree[section].has(id)) remapped.set(id, newId());
      return (id: Id) => remapped.get(id) ?? id;
    };
    const listIdOf = freeIdsIn('lists');
    const taskIdOf = freeIdsIn('tasks');
    const ruleIdOf = freeIdsIn('repeats');

    const tasks: Revision<Task>[] = [];
    const folds: Fold[] = [];
    const addChildren = ({ children }: Container) => {
      // Ids break ties between positions, so new ids would shuffle tied siblings.
      const tied = children.some(({ task }, index) => task.position === children[index + 1]?.task.position);
      children.forEach(({ task }, index) => {
        const copy = {
          ...task,
          id: taskIdOf(task.id),
          listId: listIdOf(task.listId),
          parentId: task.parentId && taskIdOf(task.parentId),
          position: tied ? index + 1 : task.position,
          repeatId: task.repeatId && ruleIdOf(task.repeatId),
        };
        tasks.push(created(copy));
        // An id can still have a fold from before its task was deleted.
        const collapsed = incoming.collapsed.has(task.id);
        if (collapsed !== tree.collapsed.has(copy.id)) folds.push({ id: copy.id, collapsed });
      });
    };
    incoming.lists.forEach(addChildren);
    incoming.tasks.forEach(addChildren);

    const lists = appendLists(tree, incoming, listIdOf);
    const repeats = Array.from(incoming.repeats.values(), (rule) =>
      created({ ...rule, id: ruleIdOf(rule.id) }),
    );
    return makeChange('import', null, { lists, tasks, repeats, folds });
  };
