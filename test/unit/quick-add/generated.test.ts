import * as fc from 'fast-check';
import { isDay, isTime, MAX_INTERVAL } from '@/calendar';
import { followEdit, keptWithout } from '@/features/quick-add/grammar';
import { VOCABULARY } from '@/features/quick-add/grammar/vocabulary';
import cases from '../../cases/quick-add.json';
import { summary } from '../../support/quickAddScore';
import { amount } from '../../support/stress';
import { options, read } from './reading';

const RUNS = { seed: 2026, numRuns: amount({ slice: 1000, full: 100_000 }) };

const word = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(...cases.flatMap(({ text }) => text.split(' ').slice(-3))) },
  { weight: 6, arbitrary: fc.constantFrom(...VOCABULARY.keys()) },
  fc.nat(40).map(String),
  fc.string({ unit: 'binary', maxLength: 3 }),
);
const jumble = fc
  .array(fc.tuple(word, fc.constantFrom(' ', ' ', ' ', '', ', ', '\u00a0', '. ', ' (', ') ', ' İ ')))
  .map((pieces) => pieces.flat().join(''));
const lettersOf = (text) => text.replace(/[^a-z0-9]/gi, '');

test('any text gives a valid schedule, and every typed word is in the title or in a chip’s span', () => {
  const locales = fc.constantFrom('en-US', 'en-GB', 'de-DE', 'ja-JP');
  const clocks = fc.date({ min: new Date(2020, 0), max: new Date(2101, 0), noInvalidDate: true });
  const property = fc.property(jumble, locales, clocks, (text, locale, now) => {
    const { offer } = read(text, { locale, now });
    const setting = { locale, now, accepted: offer?.spans };
    const { title, schedule, matches } = read(text, setting);
    const { dueDate, dueTime, repeat } = schedule;
    expect(schedule).toEqual(offer?.schedule ?? schedule);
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
    // The words of an accepted offer may be in both.
    if (!offer) expect(lettersOf(title)).toBe(lettersOf(rest + text.slice(from)));

    if (dueTime === null) return;
    const kept = keptWithout('time', text, options(setting));
    expect(read(text, { ...setting, kept }).schedule.dueTime).toBeNull();
  });
  const examples = [['2026-11-05 an for 2:20pm ', 'en-US', new Date(2026, 10, 7)]];
  fc.assert(property, { ...RUNS, examples });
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
      ['on 4/15', '04-15'],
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
      ['lunch', 'with Theo'],
      ['defrost peas', 'for the pie'],
      ['yoga', 'in the park'],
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

test('an unknown date word beside a phrase leaves no part of it applied', () => {
  const days = fc.constantFrom(
    '',
    'tomorrow',
    'on Friday',
    'next Monday',
    'April 15',
    'in 2 weeks',
    'every day',
    'every Tuesday',
    'this weekend',
  );
  const times = fc.constantFrom('', '3pm', 'at 9am', '18:30', 'at noon', 'at 4');
  const unknown = fc.constantFrom(
    'every 5 hours',
    'twice a week',
    'at dawn',
    'biweekly',
    'every few days',
    '3 times a month',
    '25:70',
  );
  const property = fc.property(
    days,
    times,
    unknown,
    fc.boolean(),
    fc.nat(2),
    (day, time, extra, timeFirst, position) => {
      const phrase = (timeFirst ? [time, day] : [day, time]).toSpliced(position, 0, extra);
      const text = ['Call Bob', ...phrase].filter(Boolean).join(' ');
      expect(summary(read(text))).toBe(text);
    },
  );
  fc.assert(property, RUNS);
});

test('a time gets no default day while a day beside it is unread', () => {
  const days = fc.constantFrom(
    'yesterday',
    'last Friday',
    'this week',
    'next year',
    'in June',
    'on Christmas Eve',
    'April 31',
    '2 days ago',
    'early next week',
    'the following day',
  );
  const property = fc.property(
    days,
    fc.constantFrom('3pm', 'at 9', '18:30'),
    fc.boolean(),
    (day, time, timeFirst) => {
      const text = timeFirst ? `Call Bob ${time} ${day}` : `Call Bob ${day} ${time}`;
      expect(summary(read(text))).toBe(text);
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
  expect(read(`${'🌱'.repeat(500)} tomorrow`).schedule.dueDate).toBe('2026-03-04');
  expect(read('every mon, '.repeat(100_000)).matches).toEqual([]);
});
