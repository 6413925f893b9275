import { addDays, addMinutes, dayInMonth, daysBetween, isDay, isTime, minutesBetween } from '@/calendar';

test.each([
  ['2026-01-31', 1, '2026-02-01'],
  ['2026-02-28', 1, '2026-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2100-02-28', 1, '2100-03-01'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2028-01-01', 366, '2029-01-01'],
])('%s and %d days is %s', (from, count, to) => {
  expect(addDays(from, count)).toBe(to);
  expect(daysBetween(from, to)).toBe(count);
});

test('days stop at the last four-digit year', () => expect(addDays('9999-12-30', 5)).toBe('9999-12-31'));

test('a late date falls on the last day of a short month, in any year', () => {
  expect([2, 4, 13, 26].map((month) => dayInMonth(2026, month, 31))).toEqual([
    '2026-02-28',
    '2026-04-30',
    '2027-01-31',
    '2028-02-29',
  ]);
});

test('only real days and times are valid', () => {
  const days = ['2000-02-29', '2100-02-29', '2026-04-31', '2026-13-01', '2026-01-00', '2026-1-1', ''];
  expect(days.filter(isDay)).toEqual(['2000-02-29']);
  expect(['00:00', '23:59', '24:00', '12:60', '9:00'].filter(isTime)).toEqual(['00:00', '23:59']);
});

test('minutes carry across midnight both ways', () => {
  const evening = { day: '2028-02-29', time: '23:45' };
  const night = { day: '2028-03-01', time: '00:15' };
  expect([addMinutes(evening, 30), addMinutes(night, -30)]).toEqual([night, evening]);
  expect(minutesBetween(night, evening)).toBe(-30);
});
