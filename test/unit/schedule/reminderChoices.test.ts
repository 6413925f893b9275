import {
  editSchedule,
  NO_SCHEDULE,
  REMINDER_OFFSETS,
  startVisit,
  wallClockOf,
  writeReminder,
} from '@/calendar';
import {
  chosenOffset,
  reminderAtTime,
  reminderOnDay,
  suitsOffsets,
} from '@/features/schedule/reminderChoices';
import { NOW } from '../../support/plans';

const task = (fields = {}) => ({ dueDate: null, dueTime: null, reminderAt: null, repeatId: null, ...fields });
const reminderAt = writeReminder({ day: '2026-03-20', time: '07:15' });

test.each(['00:05', null])('every offset from a due time of %s is recognised again', (dueTime) => {
  const due = { ...NO_SCHEDULE, dueDate: '2026-03-30', dueTime };
  const offsetAfter = (patch) => {
    const saved = editSchedule(due, patch, wallClockOf(NOW));
    return chosenOffset(saved, startVisit(saved));
  };
  expect(REMINDER_OFFSETS.map((remindBefore) => offsetAfter({ remindBefore }))).toEqual(REMINDER_OFFSETS);
  expect(offsetAfter({ reminderAt })).toBeNull();
});

test.each([
  [{}, false],
  [{ dueDate: '2026-03-03' }, false],
  [{ dueDate: '2026-03-03', dueTime: '10:01' }, true],
  [{ dueDate: '2026-03-01', repeatId: 'rule' }, true],
])('offsets suit %j: %s', (fields, expected) => expect(suitsOffsets(task(fields), NOW)).toBe(expected));

test.each([
  [{}, '2026-03-04', '09:00'],
  [{}, '2026-03-03', '11:00'],
  [{ dueTime: '15:00' }, '2026-03-03', '15:00'],
  [{ dueTime: '15:00', reminderAt }, '2026-03-04', '07:15'],
])('for %j, picking %s reminds at %s', (fields, day, time) =>
  expect(reminderOnDay(task(fields), day, NOW)).toEqual({ day, time }),
);

test('picking today in its last hour stays within the day', () => {
  expect(reminderOnDay(task(), '2026-03-03', new Date(2026, 2, 3, 23, 10))).toEqual({
    day: '2026-03-03',
    time: '23:59',
  });
});

test.each([
  [{}, '18:00', '2026-03-03'],
  [{}, '08:00', '2026-03-04'],
  [{ dueDate: '2026-03-01' }, '18:00', '2026-03-03'],
  [{ dueDate: '2026-03-12' }, '08:00', '2026-03-12'],
  [{ dueDate: '2026-03-03', repeatId: 'rule' }, '08:00', '2026-03-03'],
  [{ reminderAt }, '08:00', '2026-03-20'],
])('for %j, picking %s reminds on %s', (fields, time, day) =>
  expect(reminderAtTime(task(fields), time, NOW)).toEqual({ day, time }),
);
