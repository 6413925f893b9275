import { addList, editList, listsInOrder, moveList } from '../../../src/tree';
import { checkedTree, given, NO_CHANGE } from '../../support/checkedEdits';
import { recordsFrom } from '../../support/plans';

const color = '#123456';
const THREE_LISTS = recordsFrom({ A: '', B: '', C: '' });
const names = (tree) => listsInOrder(tree).map(({ list }) => list.name);

test('a new list goes last, with a trimmed name', () => {
  const { edit, tree } = given('');
  edit(addList({ name: ' Garden ', color }));
  expect(names(tree)).toEqual(['Home', 'Work', 'Garden']);
});

test('a list is renamed and recoloured, and the same again changes nothing', () => {
  const { edit, tree } = given('A');
  const draft = { name: 'x'.repeat(60), color };
  edit(editList('Home', draft));
  expect(tree.lists.get('Home').list).toMatchObject(draft);
  expect(edit(editList('Home', draft))).toMatchObject(NO_CHANGE);
});

test.each([
  ['blankName', ' '],
  ['longName', 'x'.repeat(61)],
])('adding and editing refuse a %s', (refused, name) => {
  const outcomes = [addList({ name, color }), editList('Home', { name, color })].map(given('').edit);
  expect(outcomes).toEqual([{ refused }, { refused }]);
});

test.each([
  ['A', 1, 'BAC', { kind: 'move' }],
  ['A', 2, 'BCA', { kind: 'move' }],
  ['C', 0, 'CAB', { kind: 'move' }],
  ['B', 1, 'ABC', NO_CHANGE],
  ['A', -1, 'ABC', { refused: 'nothingAbove' }],
  ['C', 3, 'ABC', { refused: 'nothingBelow' }],
])('moving list %s to index %i leaves %s', (id, index, order, outcome) => {
  const { edit, tree } = checkedTree(THREE_LISTS);
  expect(edit(moveList(id, index))).toMatchObject(outcome);
  expect(names(tree).join('')).toBe(order);
});

test('a list moves between two whose positions tie', () => {
  const lists = THREE_LISTS.lists.map((list) => ({ ...list, position: 0 }));
  const { edit, tree } = checkedTree({ ...THREE_LISTS, lists });
  edit(moveList('C', 1));
  expect(names(tree)).toEqual(['A', 'C', 'B']);
});

test('a list’s counts cover all depths', () => {
  const { tree } = given('A\n  B\n    C\n    [x] D');
  expect(tree.lists.get('Home')).toMatchObject({ openCount: 3, doneCount: 1 });
});
