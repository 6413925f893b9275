import {
  anchorRepeat,
  caughtUp,
  firstOccurrence,
  isSameRepeat,
  nextOccurrence,
  reanchorRepeat,
} from '@/calendar';

test.each([
  [{ freq: 'daily' }, '2028-02-28 2028-02-29 2028-03-01'],
  [{ freq: 'everyN', interval: 10 }, '2026-12-25 2027-01-04'],
  [{ freq: 'weekly' }, '2026-03-03 2026-03-10'],
  [{ freq: 'weekly', weekdays: [5, 1, 3] }, '2026-03-04 2026-03-06 2026-03-09'],
  [{ freq: 'weekly', interval: 2, weekdays: [0, 6] }, '2026-03-07 2026-03-08 2026-03-21 2026-03-22'],
  [{ freq: 'weekly', interval: 3 }, '2026-03-08 2026-03-29'],
  [{ freq: 'weekly', weekdays: [1] }, '2026-03-04 2026-03-09'],
  [{ freq: 'monthly' }, '2026-01-31 2026-02-28 2026-03-31 2026-04-30 2026-05-31'],
  [{ freq: 'monthly', interval: 3 }, '2027-11-30 2028-02-29 2028-05-30'],
  [{ freq: 'monthly', weekOfMonth: 2 }, '2026-03-10 2026-04-14 2026-05-12'],
  [{ freq: 'monthly', weekOfMonth: -1, interval: 2 }, '2026-11-27 2027-01-29 2027-03-26'],
  [{ freq: 'yearly' }, '2028-02-29 2029-02-28 2030-02-28 2031-02-28 2032-02-29'],
  [{ freq: 'yearly', interval: 4 }, '2096-02-29 2100-02-28 2104-02-29'],
])('%j runs %s', (loose, run) => {
  const days = run.split(' ');
  const repeat = anchorRepeat(loose, days[0]);
  expect(days.slice(0, -1).map((day) => nextOccurrence(repeat, day))).toEqual(days.slice(1));
});

test.each([
  [{ freq: 'everyN', interval: 5 }, '2026-02-10'],
  [{ freq: 'weekly', interval: 2, weekdays: [1] }, '2026-02-16'],
  [{ freq: 'monthly', anchorDay: 31 }, '2026-02-28'],
  [{ freq: 'monthly', interval: 3, anchorDay: 1 }, '2026-03-01'],
  [{ freq: 'yearly', anchorMonth: 1, anchorDay: 20 }, '2027-01-20'],
])('from 10 February, %j starts on %s', (loose, first) => {
  expect(firstOccurrence(anchorRepeat(loose, '2026-02-10'), '2026-02-10')).toBe(first);
});

test('catching up keeps the rhythm', () => {
  const repeat = anchorRepeat({ freq: 'weekly', interval: 2 }, '2026-01-01');
  expect(caughtUp(repeat, '2026-01-01', '2026-03-03')).toBe('2026-03-12');
  expect(caughtUp(repeat, '2026-01-01', '2026-02-26')).toBe('2026-02-26');
});

test.each([
  [{ freq: 'yearly' }, '2026-03-04', { anchorMonth: 3, anchorDay: 4 }],
  [{ freq: 'weekly' }, '2026-03-04', { weekdays: [3] }],
  [{ freq: 'weekly', weekdays: [1, 6] }, '2026-03-04', { weekdays: [1, 3] }],
  [{ freq: 'monthly', weekOfMonth: -1 }, '2026-03-11', { weekOfMonth: 2, weekdays: [3] }],
  [{ freq: 'monthly', weekOfMonth: -1 }, '2026-03-26', { weekOfMonth: -1, weekdays: [4] }],
  [{ freq: 'monthly', weekOfMonth: 4 }, '2026-03-31', { weekOfMonth: -1, weekdays: [2] }],
])('%j on Saturday 31 January, moved for good to %s, becomes %j', (loose, to, expected) => {
  expect(reanchorRepeat(anchorRepeat(loose, '2026-01-31'), '2026-01-31', to)).toMatchObject(expected);
});

test('rules are the same whatever order their weekdays were picked in', () => {
  const on = (...weekdays) => anchorRepeat({ freq: 'weekly', weekdays }, '2026-03-03');
  expect(isSameRepeat(on(1, 5), on(5, 1))).toBe(true);
  expect(isSameRepeat(on(1, 5), on(1))).toBe(false);
});

test('a weekday of the month is exactly one weekday', () => {
  expect(anchorRepeat({ freq: 'monthly', weekOfMonth: 2, weekdays: [2, 4] }, '2026-03-10').weekdays).toEqual([
    2,
  ]);
});
