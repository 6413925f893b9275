import * as fc from 'fast-check';
import { parseOutline } from '@/features/paste/parseOutline';
import { addOutline, buildTree } from '@/tree';
import cases from '../../cases/outlines.json';
import { NOW, recordsFrom } from '../../support/plans';

const RUNS = { seed: 2026, numRuns: 500 * (process.env.STRESS ? 100 : 1) };

const scrap = fc.oneof(
  fc.constantFrom(...'\n|\r|\t|  |\u00a0|\u200b|\ud83c|- |[x] |[ ] |> |b. |1.1 |☑'.split('|')),
  fc.constantFrom('x', '\u200b', '🌱').map((character) => character.repeat(3000)),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

const mutated = fc
  .tuple(fc.constantFrom(...cases.map(({ text }) => text)), fc.array(fc.tuple(fc.nat(120), fc.nat(3), scrap)))
  .map(([sample, edits]) =>
    edits.reduce((text, [at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut), sample),
  );

test('any text gives a named refusal, or an outline that the tree accepts', () => {
  const tree = buildTree(recordsFrom({ Home: '' }));
  let ids = 0;
  const property = fc.property(mutated, (text) => {
    const { problem, lines } = parseOutline(text);
    if (problem) return expect(['empty', 'lineTooLong']).toContain(problem);

    const edit = addOutline({ listId: 'Home', parentId: null, beforeId: null }, lines);
    expect(edit(tree, { now: NOW, newId: () => `${ids++}` })).toMatchObject({ kind: 'add' });
    const above = [];
    for (const line of lines) {
      expect(line.depth).toBeLessThanOrEqual(above.length);
      above.length = line.depth;
      expect(line.done || !above.at(-1)?.done).toBe(true);
      above.push(line);
    }
  });
  fc.assert(property, RUNS);
});

test('a tree comes back the same however it is written', () => {
  const property = fc.property(
    fc.array(fc.nat(6), { minLength: 1, maxLength: 30 }),
    fc.constantFrom('\t', '  ', '   ', '    ', '\u00a0\u00a0', '\u3000'),
    fc.constantFrom('', '\t', '   '),
    fc.constantFrom('', '- ', '•\t', '1. ', 'a) ', '* [ ] '),
    fc.constantFrom('\n', '\r\n', '\r', ' \n\n'),
    (wishes, unit, shared, marker, ending) => {
      let previous = -1;
      const depths = wishes.map((wish) => (previous = Math.min(wish, previous + 1)));
      const text = depths.map((depth, n) => `${shared}${unit.repeat(depth)}${marker}Task ${n}`).join(ending);
      expect(parseOutline(text).lines).toEqual(
        depths.map((depth, n) => ({ depth, title: `Task ${n}`, notes: '', done: false })),
      );
    },
  );
  fc.assert(property, RUNS);
});

test.each([' ', '\t', '> ', '*', '- ', '1.', '[', '9'])('a million of %j in a line are refused', (piece) => {
  const run = piece.repeat(500_000);
  expect(parseOutline(`${run}a${run}b`)).toEqual({ problem: 'lineTooLong', line: 1 });
});
