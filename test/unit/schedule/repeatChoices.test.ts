import { anchorRepeat } from '@/calendar';
import {
  occurrences,
  readInterval,
  rhythmOf,
  RHYTHMS,
  startingFrom,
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

test('a weekday makes any rule weekly, and the last one cannot be removed', () => {
  const friday = withWeekdayToggled(rule({ freq: 'monthly' }), 5);
  expect(friday).toEqual({ freq: 'weekly', weekdays: [5] });
  expect(withWeekdayToggled(friday, 5).weekdays).toEqual([5]);
  expect(withWeekdayToggled(withWeekdayToggled(friday, 0), 5).weekdays).toEqual([0]);
});

test('a date that comes from the repeat is its first occurrence, and goes with it', () => {
  expect(startingFrom(TUESDAY, { freq: 'weekly', weekdays: [1, 5] }).dueDate).toBe('2026-03-06');
  expect(startingFrom(TUESDAY, null)).toEqual({ repeat: null, dueDate: null });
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
