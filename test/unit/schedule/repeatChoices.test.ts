import { anchorRepeat } from '@/calendar';
import {
  monthlyChoices,
  occurrences,
  readInterval,
  rhythmOf,
  RHYTHMS,
  withInterval,
  withRhythm,
  withWeekdayToggled,
} from '@/features/schedule/repeatChoices';

const TUESDAY = '2026-03-03';
const rule = (repeat) => repeat && anchorRepeat(repeat, TUESDAY);

test.each(RHYTHMS)('%s shows as chosen once it is chosen', (rhythm) => {
  expect(rhythmOf(rule(withRhythm(rule({ freq: 'weekly', interval: 3 }), rhythm)))).toBe(rhythm);
});

test('choosing the same rhythm keeps its interval and its 31st', () => {
  const monthly = rule({ freq: 'monthly', interval: 2, anchorDay: 31 });
  expect(withRhythm(monthly, 'monthly')).toEqual(monthly);
});

test('the interval turns daily into every N days and back, and leaves other rhythms alone', () => {
  const everyThree = withInterval(rule({ freq: 'daily' }), 3);
  expect(everyThree).toMatchObject({ freq: 'everyN', interval: 3 });
  expect(withInterval(everyThree, 1).freq).toBe('daily');
  expect(withInterval(rule({ freq: 'weekly' }), 3)).toMatchObject({ freq: 'weekly', weekdays: [2] });
});

test('weekdays come and go, but the last one stays', () => {
  const friday = rule({ freq: 'weekly', weekdays: [5] });
  expect(withWeekdayToggled(friday, 5).weekdays).toEqual([5]);
  expect(withWeekdayToggled(withWeekdayToggled(friday, 0), 5).weekdays).toEqual([0]);
});

test.each([
  ['2026-03-10', 10, 2],
  ['2026-03-24', 24, 4],
  ['2026-03-31', 31, -1],
])('Tuesday %s is offered as day %d or week %d', (day, anchorDay, weekOfMonth) => {
  const monthly = anchorRepeat({ freq: 'monthly', interval: 3 }, day);
  const { byWeekday } = monthlyChoices(monthly, day);
  expect(byWeekday).toEqual({ freq: 'monthly', interval: 3, weekOfMonth, weekdays: [2] });
  expect(monthlyChoices(anchorRepeat(byWeekday, day), day).byDate).toEqual({
    freq: 'monthly',
    interval: 3,
    anchorDay,
  });
});

test('the next dates of a moved occurrence return to the rule', () => {
  const rent = rule({ freq: 'monthly', movedFrom: '2026-03-01' });
  expect(occurrences(rent, TUESDAY, 3)).toEqual([TUESDAY, '2026-04-01', '2026-05-01']);
});

test('the next dates keep a late day through a short month', () => {
  expect(occurrences(rule({ freq: 'monthly', anchorDay: 31 }), '2028-01-31', 3)).toEqual([
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
  ]);
});

test('a typed interval is a whole number from 1 to 365', () => {
  expect(['1', '090', '365'].map(readInterval)).toEqual([1, 90, 365]);
  for (const text of ['', '0', '366', '-1', '1.5', '1e2', 'ten']) expect(readInterval(text)).toBeNull();
});
