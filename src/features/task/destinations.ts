import { listsInOrder, visibleRows, type Id, type ListNode, type Row, type Tree } from '@/tree';

export type Destination = ListNode | Row;

/** Every list, each followed by its tree. `collapsed` may name lists as well as tasks. */
export function listDestinations(tree: Tree, firstListId: Id, collapsed: ReadonlySet<Id>): Destination[] {
  const isFirst = (node: ListNode) => Number(node.list.id === firstListId);
  const destinations: Destination[] = [];
  for (const node of listsInOrder(tree).sort((a, b) => isFirst(b) - isFirst(a))) {
    destinations.push(node);
    if (collapsed.has(node.list.id)) continue;
    for (const row of visibleRows(node.children, collapsed)) destinations.push(row);
  }
  return destinations;
}
