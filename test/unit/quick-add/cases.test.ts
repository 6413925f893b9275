import { readFileSync } from 'node:fs';
import cases from '../../cases/quick-add.json';
import { summary } from '../../support/quickAddScore';
import { read } from './reading';

test.each(cases)('$kind: $text ($locale)', ({ text, now, locale, want }) => {
  const { title, schedule } = read(text, { now, locale });
  expect({ title, ...schedule }).toEqual({ ...want, reminderAt: null });
});

const sections = readFileSync(require.resolve('../../cases/quick-add-regressions.txt'), 'utf8')
  .split(/^= /m)
  .slice(1);
const regressions = sections.flatMap((section) => {
  const [heading, ...lines] = section.trim().split(/\r?\n/);
  const [locale, now] = heading.split(' ');
  return lines.map((line) => line.split(' => ')).map(([text, want = text]) => ({ text, locale, now, want }));
});

test.each(regressions)('$text ($locale)', ({ text, locale, now, want }) => {
  expect(summary(read(text, { locale, now }))).toBe(want.startsWith('?') ? `${text} ${want}` : want);
});

test.each([
  ['Book club monthly on the 2nd Tuesday', 'Book club | 03-10 monthly 2 #2'],
  ['Quiz last Friday every month', 'Quiz | 03-27 monthly 5 #-1'],
  ['Gym every day except Sunday', 'Gym | 03-03 weekly 1,2,3,4,5,6'],
  ['Gym tomorrow every Monday', 'Gym | 03-04 weekly 1'],
  ['Gym weekdays at 7am', 'Gym | 03-04 07:00 weekly 1,2,3,4,5'],
  ['Dentist next week at 3pm', 'Dentist | 03-09 15:00'],
  ['Call Bob this weekend at 10am', 'Call Bob | 03-07 10:00'],
  ['Vet next month on the 15th', 'Vet | 04-15'],
  ['Passport next year on March 9', 'Passport | 2027-03-09'],
  ['Call Bob in 2 weeks on Monday', 'Call Bob | 03-16'],
  ['Haircut a week on Friday', 'Haircut | 03-13'],
  ['Call Bob tonight at 12', 'Call Bob | 03-04 00:00'],
  ['Call Bob tonight at 1am', 'Call Bob | 03-04 01:00'],
  ['Ring Jo today at 8', 'Ring Jo | 03-03 20:00'],
  ['Run tomorrow morning', 'Run | 03-04 09:00'],
  ['Check the oven in 20 minutes', 'Check the oven | 03-03 10:20'],
  ['Dentist @4/24 14:30', 'Dentist | 04-24 14:30'],
])('"%s" is read whole', (text, want) => expect(summary(read(text))).toBe(want));

test.each([
  ['Gym mon, wed, fri', 'Gym', '03-04 weekly 1,3,5'],
  ['Buy a cake for Saturday', 'Buy a cake', '03-07'],
  ['Pay invoice dated 3 Jan', 'Pay invoice', '2027-01-03'],
  ['Call today 9am', 'Call', '03-03 09:00'],
  ['Fly Friday 14 March', 'Fly', '03-14'],
  ['Table for Saturday with Jo at 7pm', 'Table with Jo', '03-07 19:00'],
  // No chip holds all that these words say, so they stay.
  ['Meeting tomorrow 10:00 - 11am', null, '03-04 10:00'],
  ['Holiday June 5 to 12', null, '06-05'],
  ['Prepare for Black Friday', null, '03-06'],
  ['4th of July party supplies', null, '07-04'],
  ['Saturday Night Live tickets', null, '03-07 20:00'],
  ['Renew Psychology Today', null, '03-03'],
  ['Ask whether the shop is open on Sundays', null, '03-08 weekly 0'],
])('"%s" is offered, and applied once accepted', (text, title, schedule) => {
  const offered = read(text);
  expect(summary(offered)).toBe(`${text} ? ${schedule}`);
  expect(summary(read(text, { accepted: offered.offer.spans }))).toBe(`${title ?? text} | ${schedule}`);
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
  ['Pay this weekend', '2026-03-08T10:00', 'Pay | 03-08'],
  ['Pay next month', '2026-12-31T10:00', 'Pay | 2027-01-01'],
  ['Pay end of month', '2028-02-10T10:00', 'Pay | 2028-02-29'],
  ['Pay in 20 minutes', '2026-12-31T23:50', 'Pay | 2027-01-01 00:10'],
])('%s, typed at %s', (text, now, want) => expect(summary(read(text, { now }))).toBe(want));

test('matches cover the lead, and an implied date has none', () => {
  expect(read('Gym at 7pm every day').matches).toEqual([
    { kinds: ['time'], start: 4, end: 10 },
    { kinds: ['repeat'], start: 11, end: 20 },
  ]);
  expect(read('due on Friday')).toMatchObject({
    title: '',
    matches: [{ kinds: ['date'], start: 0, end: 13 }],
  });
});
