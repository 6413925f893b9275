import { created, makeChange, refuse, revised } from '../change';
import { nameProblem, oneLine } from '../limits';
import type { Edit } from '../nodes';
import { makeRoom } from '../order';
import type { Id, TaskList } from '../records';
import { listsInOrder } from '../walk';

export type ListDraft = Pick<TaskList, 'name' | 'color'>;

export const addList =
  (draft: ListDraft): Edit =>
  (tree, { now, newId }) => {
    const name = oneLine(draft.name);
    const problem = nameProblem(name);
    if (problem) return problem;
    const { first, renumbered } = makeRoom(listsInOrder(tree), (node) => node.list, tree.lists.size);
    const list = { id: newId(), name, color: draft.color, position: first, createdAt: now.toISOString() };
    return makeChange('add', list.id, { lists: [created(list), ...renumbered] });
  };

export const editList =
  (id: Id, draft: ListDraft): Edit =>
  (tree) => {
    const list = tree.lists.get(id)?.list;
    if (!list) return refuse('gone');
    const fields = { name: oneLine(draft.name), color: draft.color };
    if (fields.name === list.name && fields.color === list.color) return makeChange('edit', id);
    return nameProblem(fields.name) ?? makeChange('edit', id, { lists: [revised(list, fields)] });
  };

/** `index` is where the list ends up. */
export const moveList =
  (id: Id, index: number): Edit =>
  (tree) => {
    const node = tree.lists.get(id);
    if (!node) return refuse('gone');
    if (index < 0) return refuse('nothingAbove');
    if (index >= tree.lists.size) return refuse('nothingBelow');
    const lists = listsInOrder(tree);
    if (lists[index] === node) return makeChange('move', id);
    const others = lists.filter((other) => other !== node);
    const { first, renumbered } = makeRoom(others, (other) => other.list, index);
    return makeChange('move', id, { lists: [revised(node.list, { position: first }), ...renumbered] });
  };
