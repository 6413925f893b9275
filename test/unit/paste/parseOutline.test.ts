import { MAX_LINES, parseOutline } from '@/features/paste/reading';
import cases from '../../cases/outlines.json';
import { resaved } from './resaved';

const drawn = (text) =>
  parseOutline(text)
    .lines.map(({ depth, title, done }) => `${'>'.repeat(depth)}${done ? '✓' : ''}${title}`)
    .join('|');

test.each(cases)('$name', ({ text, want }) => {
  for (const saved of resaved(text)) {
    const { lines } = parseOutline(saved);
    expect(lines?.map(({ depth, title, done }) => [depth, title, done]) ?? 'error').toEqual(want);
  }
});

test.each([
  ['a quoted e-mail', '> - A\n>   - B\n>\n> 2. C', 'A|>B|C'],
  ['a twice-quoted e-mail', '> > A\n> >   B', 'A|>B'],
  ['Markdown headings, rules and fences', '```md\n## A\n---\n- B\n* * *\n  - C\n```', 'A|>B|>>C'],
  ['Notion to-dos', '- [ ]  A\n    - [x]  B\n\n    - []  C', 'A|>✓B|>C'],
  ['bullets typed without a gap', '-Milk\n  *Oat\n  •Soy\n-[x]Tea', 'Milk|>Oat|>Soy|✓Tea'],
  ['numbered boxes', '1. [x] A\n(2) [ ] B\n3.) C', '✓A|B|C'],
  ['legal numbering', '1. A\n  1.1 B\n    1.1.1. C\n  1.2 D\n  3.5 mm jack', 'A|>B|>>C|>D|>3.5 mm jack'],
  ['letters that start midway', 'c. One\nd. Two', 'One|Two'],
  ['right-aligned numerals', 'A\n    ii. B\n   iii. C\n    iv. D\n    v. E', 'A|>B|>C|>D|>E'],
  ['a stray space', 'A\n    B\n     C\n D', 'A|>B|>C|D'],
  ['a stray space among tabs', 'A\n\tB\n \tC', 'A|>B|>C'],
  ['single-space indents', 'A\n B\n  C', 'A|>B|>>C'],
  ['tabs among two-space indents', 'A\n  B\n\tC\n\t\tD\n    E', 'A|>B|>C|>>D|>>E'],
  ['shared spaces before tabs', '   A\n   \tB\n   C', 'A|>B|C'],
  ['every line ending', 'A\r  B\u2028  C\u2029D\vE\u0085F', 'A|>B|>C|D|E|F'],
  ['direction marks', '\u200f- A\n\u200f  - \u200bB\n\u200b', 'A|>B'],
])('reads %s', (_, text, want) => expect(drawn(text)).toBe(want));

test.each([
  'E. coli test',
  'A. A. Milne box set',
  '1984. Reread it',
  '1.5 kg flour\n1.6 l milk',
  '> 5 guests',
  '# of chairs',
  '--force is needed',
  '-v flag',
  'A. Smith\nJ. Brown',
  'J. Brown\nK. Lee',
  '§ 12 of the lease',
])('leaves %j alone', (text) => expect(drawn(text)).toBe(text.replace('\n', '|')));

test('counts levels, and each reopened tick once', () => {
  const text = '[x] A\n  B\n    [x] C\n      [ ] D\n      [ ] E\n  F';
  expect(drawn(text)).toBe('A|>B|>>C|>>>D|>>>E|>✓F');
  expect(parseOutline(text)).toMatchObject({ levels: 4, reopened: 2 });
});

test('holds the line limit, not counting blank lines', () => {
  expect(parseOutline('Task\n\n'.repeat(MAX_LINES)).lines).toHaveLength(MAX_LINES);
  expect(parseOutline('Task\n\n'.repeat(2001))).toMatchObject({ problem: 'tooManyLines', count: 2001 });
});

test('nests and numbers all the way to the line limit', () => {
  const text = Array.from({ length: MAX_LINES }, (_, n) => `${'\t'.repeat(n)}${n + 1}. Step`).join('\n');
  expect(parseOutline(text).lines.at(-1)).toMatchObject({ depth: MAX_LINES - 1, title: 'Step' });
});

test('moves text past 500 characters to the notes, without splitting an emoji', () => {
  const [line] = parseOutline(`- a${'🌱'.repeat(5499)}`).lines;
  expect(line).toMatchObject({ title: `a${'🌱'.repeat(499)}`, notes: '🌱'.repeat(5000) });
});

test('names the line that overflows its notes too', () => {
  expect(parseOutline(`A\r\n\r\n${'b'.repeat(5501)}`)).toMatchObject({ problem: 'lineTooLong', line: 3 });
});

test('a line that is only a version, an address or a price is a task; a bare counter is not', () => {
  const { lines } = parseOutline('Patch\n  - 192.168.1.10\n  2.1.0\n    12.50\n(2024)\n3.');
  expect(lines.map(({ depth, title }) => [depth, title])).toEqual([
    [0, 'Patch'],
    [1, '192.168.1.10'],
    [1, '2.1.0'],
    [2, '12.50'],
    [0, '(2024)'],
  ]);
});

test('splits a long title between words, ahead of its other notes', () => {
  const [line] = parseOutline(`- ${'lentil '.repeat(73)}soup\n  > Serves four`).lines;
  expect(line).toMatchObject({
    title: 'lentil '.repeat(71).trim(),
    notes: 'lentil lentil soup\nServes four',
  });
});

test('names the task whose notes overflow, and still offers the chip that gets round it', () => {
  const text = `A\nB\n${`> ${'n'.repeat(400)}\n`.repeat(13)}`;
  expect(parseOutline(text)).toEqual({ problem: 'notesTooLong', line: 2, found: ['notes'] });
  expect(parseOutline(text, ['notes']).lines).toHaveLength(15);
});

test.each([10_000, 20_000, 40_000])('refuses %i lines with their count', (count) => {
  expect(parseOutline('- Task\n'.repeat(count))).toMatchObject({ problem: 'tooManyLines', count });
});

test.each([800_000, 10_000_000])('refuses %i characters on one line', (length) => {
  expect(parseOutline('*'.repeat(length))).toMatchObject({ problem: 'lineTooLong', line: 1 });
});
