/** @jest-environment ./test/unit/calendar/zoneEnvironment.js */
import {
  addDays,
  dayOf,
  daysBetween,
  instantOf,
  MINUTES_PER_DAY,
  readReminder,
  shiftReminder,
  wallClockOf,
  weekdayOf,
  writeReminder,
} from '@/calendar';

const HOUR = 3_600_000;

test.each([
  ['America/New_York', '2026-03-07', '2026-03-08', 23],
  ['America/New_York', '2026-10-31', '2026-11-01', 25],
  ['Europe/Berlin', '2026-03-28', '2026-03-29', 23],
  ['Europe/London', '2026-10-24', '2026-10-25', 25],
  ['Australia/Lord_Howe', '2026-10-03', '2026-10-04', 23.5],
  ['Pacific/Chatham', '2026-04-04', '2026-04-05', 25],
  ['America/Sao_Paulo', '2018-11-03', '2018-11-04', 23],
  ['Asia/Kathmandu', '2026-03-07', '2026-03-08', 24],
])('in %s, Saturday %s to %s is one day of %d hours', (zone, saturday, sunday, hours) => {
  travelTo(zone);
  expect([addDays(saturday, 1), daysBetween(saturday, sunday), weekdayOf(sunday)]).toEqual([sunday, 1, 0]);
  expect(dayOf(instantOf({ day: sunday, time: '00:00' }))).toBe(sunday);

  const reminder = writeReminder({ day: saturday, time: '09:00' });
  const shifted = shiftReminder(reminder, MINUTES_PER_DAY);
  expect(wallClockOf(new Date(shifted))).toEqual({ day: sunday, time: '09:00' });
  expect(Date.parse(shifted) - Date.parse(reminder)).toBe(hours * HOUR);
});

test('a reminder in a skipped hour fires late once, then returns to its time', () => {
  travelTo('America/New_York');
  const skipped = writeReminder({ day: '2026-03-08', time: '02:30' });
  expect(wallClockOf(instantOf(readReminder(skipped))).time).toBe('03:30');
  expect(new Date(skipped)).toEqual(instantOf(readReminder(skipped)));
  expect(shiftReminder(skipped, MINUTES_PER_DAY)).toBe('2026-03-09T02:30:00-04:00');
});

test('a reminder in a repeated hour takes its first turn', () => {
  travelTo('Europe/Berlin');
  expect(writeReminder({ day: '2026-10-25', time: '02:30' })).toBe('2026-10-25T02:30:00+02:00');
});

test('a reminder set for 17:00 in New York fires at 17:00 in Berlin', () => {
  travelTo('America/New_York');
  const reminder = writeReminder({ day: '2026-03-04', time: '17:00' });
  expect(reminder).toBe('2026-03-04T17:00:00-05:00');
  travelTo('Europe/Berlin');
  expect(instantOf(readReminder(reminder)).toISOString()).toBe('2026-03-04T16:00:00.000Z');
});
