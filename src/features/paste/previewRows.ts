import {
  addOutline,
  applyChange,
  buildTree,
  isRefusal,
  visibleRows,
  type OutlineLine,
  type Row,
  type TaskList,
} from '@/tree';

/** Runs the real edit on a scratch tree, so that the preview cannot differ from the result. */
export function previewRows(list: TaskList, lines: readonly OutlineLine[]): Row[] {
  const tree = buildTree({ lists: [list], tasks: [], repeats: [] });
  let issued = 0;
  const context = { now: new Date(0), newId: () => `${issued++}` };
  const outcome = addOutline({ listId: list.id, parentId: null, beforeId: null }, lines)(tree, context);
  if (!isRefusal(outcome)) applyChange(tree, outcome);
  return visibleRows(tree.lists.get(list.id)?.children ?? []);
}
