import { matcherFor } from '@/text';
import {
  ancestorsOf,
  countDescendants,
  listsInOrder,
  placeUnder,
  visibleRows,
  walk,
  type Id,
  type ListNode,
  type Place,
  type Row,
  type Tree,
} from '@/tree';

export type Destination = ListNode | Row;

export const idOf = (item: Destination): Id => ('list' in item ? item.list.id : item.node.task.id);

export const placeOf = (item: Destination): Place =>
  'list' in item ? { listId: item.list.id, parentId: null } : placeUnder(item.node.task);

export const isSamePlace = (a: Place, b: Place): boolean =>
  a.listId === b.listId && a.parentId === b.parentId;

const MOST_GREYED_ROWS = 5;

/** The lists' own folds, but open down to the task. Its branch, which it cannot go into, must not fill the picker. */
export function startingFolds(tree: Tree, id: Id): Set<Id> {
  const folded = new Set(tree.collapsed);
  const node = tree.tasks.get(id);
  if (node) for (const { task } of ancestorsOf(node)) folded.delete(task.id);
  if (node && countDescendants(node) > MOST_GREYED_ROWS) folded.add(id);
  return folded;
}

/**
 * Every list, the task's own first, each followed by its tree. `folded` may name lists as well as tasks.
 * With a filter, a list is followed by just the tasks that match, unindented.
 */
export function listDestinations(
  tree: Tree,
  firstListId: Id,
  folded: ReadonlySet<Id>,
  filter: string,
): Destination[] {
  const matches = matcherFor(filter);
  const isFirst = (node: ListNode) => Number(node.list.id === firstListId);
  const destinations: Destination[] = [];
  for (const listNode of listsInOrder(tree).sort((a, b) => isFirst(b) - isFirst(a))) {
    const { list, children } = listNode;
    destinations.push(listNode);
    if (matches) {
      walk(children, (node) => {
        if (!matches(node.task.title)) return;
        destinations.push({
          node,
          index: destinations.length,
          depth: 0,
          parent: null,
          next: null,
          rails: 0,
          expanded: false,
        });
      });
      if (destinations.at(-1) === listNode && !matches(list.name)) destinations.pop();
    } else if (!folded.has(list.id)) {
      for (const row of visibleRows(children, folded)) destinations.push(row);
    }
  }
  return destinations;
}
