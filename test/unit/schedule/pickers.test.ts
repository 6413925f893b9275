import { addDays, weekdayOf } from '@/calendar';
import { monthOf, nextWeek, range, weekFrom, weeksOf } from '@/features/schedule/days';
import { nudged } from '@/features/schedule/times';

test.each([0, 1, 6])('with weeks from day %d, every month’s grid holds all of its days in order', (first) => {
  for (const month of range(48).map((count) => monthOf('2026-01-31', count))) {
    const weeks = weeksOf(month, first);
    expect(weeks[0].map(weekdayOf)).toEqual(weekFrom(first));
    expect(weeks[0]).toContain(month);
    expect(weeks.flat()).toEqual(range(42).map((count) => addDays(weeks[0][0], count)));
  }
});

test('months step across years in both directions', () => {
  expect([-12, -1, 0, 1].map((count) => monthOf('2026-01-31', count))).toEqual([
    '2025-01-01',
    '2025-12-01',
    '2026-01-01',
    '2026-02-01',
  ]);
});

test.each([
  ['Monday', '2026-03-02', '2026-03-09'],
  ['Saturday', '2026-03-07', '2026-03-09'],
  ['Sunday', '2026-03-08', '2026-03-16'],
])('on %s %s, Next week is %s', (_, today, expected) => expect(nextWeek(today)).toBe(expected));

test('a minute’s step carries into the hour and goes round at midnight', () => {
  expect([nudged('09:59', 1), nudged('23:59', 1), nudged('00:00', -1)]).toEqual(['10:00', '00:00', '23:59']);
});
