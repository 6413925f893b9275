import * as fc from 'fast-check';
import { CHIPS, LINE_END, parseOutline } from '@/features/paste/reading';
import { addOutline, buildTree, isBlank } from '@/tree';
import cases from '../../cases/outlines.json';
import { FROM_OTHER_APPS } from '../../cases/outlinesFromApps';
import { NOW, recordsFrom } from '../../support/plans';
import { amount } from '../../support/stress';
import { SYNTAX } from './syntax';

const RUNS = { seed: 2026, numRuns: amount({ slice: 1000, full: 100_000 }) };

const SAMPLES = [...cases.map(({ text }) => text), ...FROM_OTHER_APPS.map(([, text]) => text)];
const flips = fc.oneof(fc.constant([]), fc.subarray([...CHIPS]));

const scrap = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...SYNTAX) },
  { weight: 4, arbitrary: fc.constantFrom('\n', '\r', '\t', '  ', '\u00a0', '\u200b', '\ud83c') },
  fc.constantFrom('x', '\u200b', '🌱').map((character) => character.repeat(3000)),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

const mutated = fc
  .tuple(fc.constantFrom(...SAMPLES), fc.array(fc.tuple(fc.nat(120), fc.nat(3), scrap)))
  .map(([sample, edits]) =>
    edits.reduce((text, [at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut), sample),
  );

test('any text gives a named refusal, or an outline that the tree accepts', () => {
  const tree = buildTree(recordsFrom({ Home: '' }));
  let ids = 0;
  const property = fc.property(mutated, flips, (text, flipped) => {
    const { problem, lines } = parseOutline(text, flipped);
    if (problem) return expect(['empty', 'lineTooLong', 'notesTooLong', 'brokenOpml']).toContain(problem);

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

test('no line vanishes uncounted, and no word does from a line that is kept', () => {
  const signs = fc
    .array(fc.constantFrom('\t', '  ', ...SYNTAX), { maxLength: 3 })
    .map((parts) => parts.join(''));
  const pasted = fc.array(fc.tuple(signs, fc.boolean(), signs), { minLength: 1, maxLength: 12 });
  const property = fc.property(pasted, flips, (parts, flipped) => {
    const text = parts
      .map(([before, worded, after], n) => (worded ? `${before}word${n}z${after}` : before))
      .join('\n');
    const { lines = [], skipped = Infinity } = parseOutline(text, flipped);
    const kept = lines.map(({ title, notes }) => `${title}\n${notes}`).join('\n');
    const lost = (text.match(/word\d+z/g) ?? []).filter((word) => !kept.includes(word));
    expect(lost.length).toBeLessThanOrEqual(skipped);
    // Only what describes a page, or names a block's language, is skipped along with its words.
    if (!/---|#\+|::|:PROPERTIES:|# |<!--|```|~~~/.test(text)) expect(lost).toEqual([]);
    const nonBlank = text.split(LINE_END).filter((line) => !isBlank(line));
    if (lines.length > 0) expect(lines.length + skipped).toBeLessThanOrEqual(nonBlank.length);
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
  expect(parseOutline(`${run}a${run}b`)).toMatchObject({ problem: 'lineTooLong', line: 1 });
});
