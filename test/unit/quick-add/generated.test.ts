import * as fc from 'fast-check';
import { isDay, isTime, MAX_INTERVAL } from '@/calendar';
import { followEdit } from '@/features/quick-add/grammar';
import cases from '../../cases/quick-add.json';
import { read, summary } from './reading';

const RUNS = { seed: 2026, numRuns: 1000 * (process.env.STRESS ? 100 : 1) };

const word = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(...cases.flatMap(({ text }) => text.split(' ').slice(-3))) },
  fc.nat(40).map(String),
  fc.string({ unit: 'binary', maxLength: 3 }),
);
const jumble = fc
  .array(fc.tuple(word, fc.constantFrom(' ', ' ', ' ', '', ', ', '\u00a0', '. ', ' (', ') ', ' İ ')))
  .map((pieces) => pieces.flat().join(''));
const lettersOf = (text) => text.replace(/[^a-z0-9]/gi, '');

test('any text gives a valid schedule, and loses no word outside its matches', () => {
  const locales = fc.constantFrom('en-US', 'en-GB', 'de-DE', 'ja-JP');
  const clocks = fc.date({ min: new Date(2020, 0), max: new Date(2101, 0), noInvalidDate: true });
  const property = fc.property(jumble, locales, clocks, (text, locale, now) => {
    const { title, dueDate, dueTime, repeat, matches } = read(text, { locale, now });
    expect(matches.length > 0 ? isDay(dueDate) : dueDate === null).toBe(true);
    expect(dueTime === null || isTime(dueTime)).toBe(true);
    expect(repeat === null || (repeat.interval >= 1 && repeat.interval <= MAX_INTERVAL)).toBe(true);

    let rest = '';
    let from = 0;
    for (const { start, end } of matches) {
      expect(from <= start && start < end && end <= text.length).toBe(true);
      rest += text.slice(from, start);
      from = end;
    }
    expect(lettersOf(title)).toBe(lettersOf(rest + text.slice(from)));

    const returned = read(text, { locale, now, kept: matches }).matches.filter((match) =>
      matches.some(({ start, end }) => start < match.end && match.start < end),
    );
    expect(returned).toEqual([]);
  });
  fc.assert(property, RUNS);
});

test('a phrase reads the same in any position, case and spacing', () => {
  const property = fc.property(
    fc.constantFrom(
      ['tomorrow', '03-04'],
      ['Friday', '03-06'],
      ['by thu', '03-05'],
      ['next Monday at 9', '03-09 09:00'],
      ['in 2 weeks', '03-17'],
      ['on the 15th', '03-15'],
      ['April 15', '04-15'],
      ['21st of May 3pm', '05-21 15:00'],
      ['4/15', '04-15'],
      ['2026-11-05', '11-05'],
      ['at 4', '03-03 16:00'],
      ['18:30', '03-03 18:30'],
      ['at noon', '03-03 12:00'],
      ['every 3 days', '03-03 everyN/3'],
      ['1st every month', '04-01 monthly 1'],
      ['every mon, wed and fri at 7', '03-04 07:00 weekly 1,3,5'],
    ),
    fc.constantFrom(
      ['Call the vet', 'about the cat'],
      ['Lunch', 'with Theo'],
      ['Defrost peas', 'for the pie'],
      ['Yoga', 'in the park'],
      ['Ring Al', 'to confirm'],
      ['Buy 2 hats', 'and a scarf'],
    ),
    fc.nat(2),
    fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    fc.constantFrom(' ', '  ', '\u00a0'),
    ([phrase, when], halves, position, recase, space) => {
      const text = halves.toSpliced(position, 0, ` ${phrase} `.replaceAll(' ', space)).join(' ');
      expect(summary(read(text[recase]()))).toBe(`${halves.join(' ')[recase]()} | ${when}`);
    },
  );
  fc.assert(property, RUNS);
});

test('a kept span stays on its words whatever is typed around them', () => {
  const property = fc.property(jumble, jumble, jumble, fc.boolean(), (head, tail, other, editsHead) => {
    const kept = [{ start: head.length, end: head.length + 5 }];
    const [newHead, newTail] = editsHead ? [other, tail] : [head, other];
    expect(followEdit(kept, `${head}WORDS${tail}`, `${newHead}WORDS${newTail}`)).toEqual([
      { start: newHead.length, end: newHead.length + 5 },
    ]);
  });
  fc.assert(property, RUNS);
});

test('a full-length title still has its phrase read, and far longer text is left unread', () => {
  expect(read(`${'🌱'.repeat(500)} tomorrow`).dueDate).toBe('2026-03-04');
  expect(read('every mon, '.repeat(100_000)).matches).toEqual([]);
});
