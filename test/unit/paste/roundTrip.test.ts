import * as fc from 'fast-check';
import { MAX_LINES, parseOutline } from '@/features/paste/reading';
import { writeOutline } from '@/features/paste/writeOutline';
import { buildTree, isBlank, oneLine } from '@/tree';
import { numbered, recordsFrom } from '../../support/plans';
import { amount } from '../../support/stress';
import { SYNTAX } from './syntax';

const written = (plan, fields = {}) =>
  writeOutline(buildTree(recordsFrom({ Home: plan }, fields)).lists.get('Home').children)?.text;

test('a list is written as a Markdown task list, escaped only where it would be misread', () => {
  const fields = {
    Trip: { dueDate: '2026-03-04', dueTime: '09:30', notes: 'By train\n\n**Early**' },
    Pack: { title: 'Pack **all** of C:\\bags (2*3) @done', dueDate: '2026-03-03' },
  };
  expect(written('Trip\n  [x] Pack', fields).split('\n')).toEqual([
    '- [ ] Trip @due(2026-03-04 09:30)',
    '  > By train',
    '  >',
    '  > **Early**',
    String.raw`  - [x] Pack \*\*all\*\* of C:\bags (2*3) \@done @due(2026-03-03)`,
  ]);
});

test('nothing is written that could not be pasted back', () => {
  expect(parseOutline(written(numbered(MAX_LINES))).lines).toHaveLength(MAX_LINES);
  expect(written(numbered(MAX_LINES), { 'Task 7': { notes: 'One line more' } })).toBeUndefined();
});

test('copy then paste gives the same titles, shape, ticks, notes and due dates', () => {
  const anyText = fc
    .string({ unit: 'binary', maxLength: 2 })
    .filter((text) => !/[\n-\r\u0085\u2028\u2029]/.test(text));
  const piece = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...SYNTAX) },
    { weight: 3, arbitrary: fc.constantFrom('Milk', ' ', '5 eggs', '\u200b', '\u00a0') },
    anyText,
  );
  const line = fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join(''));
  const task = fc.record({
    wish: fc.nat(4),
    ticked: fc.boolean(),
    title: line.map(oneLine).filter((title) => !isBlank(title)),
    notes: fc.array(line, { maxLength: 3 }).map((lines) => lines.join('\n')),
    due: fc.constantFrom(
      {},
      { dueDate: '2028-02-29', dueTime: null },
      { dueDate: '2026-03-04', dueTime: '00:05' },
    ),
  });

  const property = fc.property(fc.array(task, { minLength: 1, maxLength: 6 }), (tasks) => {
    const above = [];
    const lines = tasks.map(({ wish, ticked, title, notes, due }) => {
      const depth = (above.length = Math.min(wish, above.length));
      const done = ticked || above.at(-1) === true;
      above.push(done);
      return { depth, title, notes, done, ...due };
    });
    const plan = lines.map(({ depth }, index) => `${'  '.repeat(depth)}${index}`).join('\n');
    expect(parseOutline(written(plan, { ...lines })).lines).toEqual(lines);
  });
  fc.assert(property, { seed: 2026, numRuns: amount({ slice: 1000, full: 100_000 }) });
});
