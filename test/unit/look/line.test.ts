import { inkTiming } from '../../../src/components/tree/inkWave';
import { LEAD_IN, rowLook, STEM } from '../../../src/components/tree/rowLook';
import { visibleRows } from '../../../src/tree';
import { given } from '../../support/checkedEdits';
import { numbered } from '../../support/plans';

const rowsOf = (plan) => visibleRows(given(plan).tree.lists.get('Home').children);

/** Each row's strokes: two columns, the lead-in, then the stem. Heavy marks are inked. */
function drawn(plan) {
  const rows = rowsOf(plan);
  return rows.map((row) => {
    const { strokes, inked, task } = rowLook(row, 2);
    const mark = (stroke, [open, ink]) => (inked & stroke ? ink : strokes & stroke ? open : ' ');
    return mark(1, '│┃') + mark(2, '│┃') + mark(LEAD_IN, '└┗') + task.title + mark(STEM, '╷╻');
  });
}

test('the line runs past nested rows, ends at the last child, and is inked inside a done branch', () => {
  expect(drawn('A\n  [x] B\n    [x] C\n    [x] D\n  E\nF')).toEqual([
    '   A╷',
    '│ └B╻',
    '│┃┗C ',
    '│ ┗D ',
    '  └E ',
    '   F ',
  ]);
});

test('past the last column, rows are strung on one unbroken line', () => {
  expect(drawn('A\n B\n  C\n   [x] D\n    [x] E\n   F\n  G')).toEqual([
    '   A╷',
    '  └B╷',
    ' │└C╷',
    ' │└D╻',
    ' │┗E╷',
    ' │└F ',
    '  └G ',
  ]);
});

test('the ink takes 400 ms at most, and Undo draws it back from the far end', () => {
  const rows = rowsOf(`P\n${numbered(200).replace(/^/gm, '  ')}`);
  const ends = rows.map((row) => inkTiming(row, 'P', false)).map(({ delay, duration }) => delay + duration);
  expect(Math.max(...ends)).toBe(400);
  const short = rowsOf('P\n  A\n  B');
  expect(short.map((row) => inkTiming(row, 'P', true).delay)).toEqual([90, 45, 0]);
});
