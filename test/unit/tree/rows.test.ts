import { ancestorsOf, countDescendants, DEEPEST_COLUMN, visibleRows } from '../../../src/tree';
import { given } from '../../support/checkedEdits';

const PLAN = 'A\n  B\n    C\n    D\n  E\nF';
const rowsOf = (plan, ...options) => visibleRows(given(plan).tree.lists.get('Home').children, ...options);
const ids = (rows) => rows.map(({ node }) => node.task.id).join('');

test('rows give their depth, their parent and the lines that run past them', () => {
  expect(
    rowsOf(PLAN).map((row) => [row.node.task.id, row.depth, row.parent?.index, row.rails, row.expanded]),
  ).toEqual([
    ['A', 0, undefined, 0b00, true],
    ['B', 1, 0, 0b01, true],
    ['C', 2, 1, 0b11, false],
    ['D', 2, 1, 0b01, false],
    ['E', 1, 0, 0b00, false],
    ['F', 0, undefined, 0b00, false],
  ]);
});

test('a collapsed task hides its descendants', () => {
  expect(ids(rowsOf(PLAN, new Set(['B', 'F'])))).toBe('ABEF');
});

test('rows above a change stay the same objects, and all lead to the row below', () => {
  const { children } = given(PLAN).tree.lists.get('Home');
  const earlier = visibleRows(children);
  const rows = visibleRows(children, new Set(['B']), { earlier });
  expect(rows.map((row) => earlier.includes(row))).toEqual([true, false, false, false]);
  expect(rows.map(({ next }) => next?.node.task.id)).toEqual(['B', 'E', 'F', undefined]);
  expect(visibleRows(children, undefined, { earlier: rows, limit: 1 })[0].next).toBeNull();
});

test('a limit gives the first rows', () => {
  expect(ids(rowsOf(PLAN, undefined, { limit: 3 }))).toBe('ABC');
});

test('rows past the deepest column share its line', () => {
  const chain = Array.from({ length: 40 }, (_, depth) => `${' '.repeat(depth)}T${depth}`);
  const rows = rowsOf([...chain, `${' '.repeat(39)}Last`].join('\n'));
  expect(rows[39].rails).toBe(1 << DEEPEST_COLUMN);
});

test('a path runs from the top down, and a count covers every depth', () => {
  const { tasks } = given(PLAN).tree;
  expect(ancestorsOf(tasks.get('D')).map(({ task }) => task.id)).toEqual(['A', 'B']);
  expect(countDescendants(tasks.get('A'))).toBe(4);
});
