import { readFileSync } from 'node:fs';
import fresh from '../../cases/quick-add-fresh.json';
import regressions from '../../cases/quick-add-regressions.json';
import cases from '../../cases/quick-add.json';
import { read, summary } from './reading';

// All three sets are model-labelled.
test.each([...cases, ...fresh, ...regressions])('$kind: $text ($locale)', ({ text, now, locale, want }) => {
  expect(read(text, { now: new Date(now), locale })).toMatchObject(want);
});

const sections = readFileSync(require.resolve('../../cases/quick-add-phrases.txt'), 'utf8')
  .split(/^@/m)
  .slice(1);
const phrases = sections.flatMap((section) => {
  const [locale, ...lines] = section.trim().split(/\r?\n/);
  return lines.map((line) => line.split(' => ')).map(([text, want = text]) => ({ text, locale, want }));
});

test.each(phrases)('$text ($locale)', ({ text, locale, want }) => {
  expect(summary(read(text, { locale }))).toBe(want);
});

test.each([
  ['Pay on the 31st', '2026-04-10T10:00', 'Pay | 05-31'],
  ['Pay on the 30th', '2026-01-31T10:00', 'Pay | 03-30'],
  ['Pay on the 5th', '2026-12-20T10:00', 'Pay | 2027-01-05'],
  ['Pay 31st every month', '2026-02-10T10:00', 'Pay | 02-28 monthly 31'],
  ['Pay 3rd every month at 9', '2026-03-03T10:00', 'Pay | 04-03 09:00 monthly 3'],
  ['Pay in 1 month', '2026-01-31T10:00', 'Pay | 02-28'],
  ['Pay next Monday', '2026-03-08T10:00', 'Pay | 03-09'],
  ['Pay next Sunday', '2026-03-02T10:00', 'Pay | 03-15'],
])('%s, typed at %s', (text, now, want) => expect(summary(read(text, { now: new Date(now) }))).toBe(want));

test('matches cover the lead, and an implied date has none', () => {
  expect(read('Gym at 7pm every day').matches).toEqual([
    { kind: 'time', start: 4, end: 10 },
    { kind: 'repeat', start: 11, end: 20 },
  ]);
  expect(read('due on Friday')).toMatchObject({ title: '', matches: [{ kind: 'date', start: 0, end: 13 }] });
});
