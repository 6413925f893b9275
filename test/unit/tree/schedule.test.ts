import { writeReminder } from '../../../src/calendar';
import { scheduleTask } from '../../../src/tree';
import { given, NO_CHANGE, STAMP } from '../../support/checkedEdits';

const march = (date) => `2026-03-${String(date).padStart(2, '0')}`;
const remind = (date, time) => ({ reminderAt: writeReminder({ day: march(date), time }) });

const TIMED = { dueDate: march(3), dueTime: '15:00', ...remind(3, '14:30') };
const ALL_DAY = { dueDate: march(3), ...remind(3, '08:00') };
const FIXED = { dueDate: march(4), ...remind(4, '14:00') };
const MONTH_END = { dueDate: '2026-02-28', dueTime: '09:00', repeat: { freq: 'monthly', anchorDay: 31 } };
const weekly = (...weekdays) => ({ freq: 'weekly', weekdays });

test.each([
  ['a time with no date is today', {}, { dueTime: '15:00' }, { dueDate: march(3), dueTime: '15:00' }],
  ['a repeat with no date starts on its first day', {}, { repeat: weekly(5) }, { dueDate: march(6) }],
  [
    'clearing the date clears time and repeat',
    MONTH_END,
    { dueDate: null },
    { dueTime: null, repeatId: null },
  ],
  [
    'clearing the repeat keeps the date',
    MONTH_END,
    { repeat: null },
    { dueDate: '2026-02-28', repeatId: null },
  ],
  ['a reminder needs no date', {}, remind(4, '12:00'), { dueDate: null, ...remind(4, '12:00') }],
  ['a reminder follows the date', TIMED, { dueDate: march(4) }, remind(4, '14:30')],
  ['a reminder keeps its gap over clock changes', TIMED, { dueDate: march(30) }, remind(30, '14:30')],
  ['a reminder follows the time over midnight', TIMED, { dueTime: '00:10' }, remind(2, '23:40')],
  ['a reminder keeps its clock time when the time is cleared', TIMED, { dueTime: null }, remind(3, '14:30')],
  ['a gap from 09:00 carries to a new time', ALL_DAY, { dueTime: '18:00' }, remind(3, '17:00')],
  [
    'a reminder given with a date stands',
    TIMED,
    { dueDate: march(9), ...remind(5, '07:00') },
    remind(5, '07:00'),
  ],
  ['a relative reminder goes with the date', TIMED, { dueDate: null }, { reminderAt: null }],
  ['a fixed reminder outlives the date', FIXED, { dueDate: null }, remind(4, '14:00')],
  ['a fixed reminder stays when a due time is added', FIXED, { dueTime: '15:00' }, remind(4, '14:00')],
  [
    'so does one on the evening before',
    { dueDate: march(7), ...remind(6, '20:00') },
    { dueTime: '16:00' },
    remind(6, '20:00'),
  ],
  [
    'a fixed reminder moves by whole days',
    FIXED,
    { dueDate: march(9), dueTime: '07:00' },
    remind(9, '14:00'),
  ],
  [
    'a first due date leaves a reminder where it is',
    remind(4, '08:00'),
    { dueDate: march(9) },
    remind(4, '08:00'),
  ],
  [
    'a repeat starts on the day of a reminder with no date',
    remind(4, '08:00'),
    { repeat: { freq: 'daily' } },
    { dueDate: march(4), ...remind(4, '08:00') },
  ],
  ['a time that has passed, with no date, is tomorrow', {}, { dueTime: '09:00' }, { dueDate: march(4) }],
  [
    'a rule that no longer fits moves the date to its nearest day',
    { dueDate: march(9), repeat: weekly(1) },
    { repeat: weekly(5) },
    { dueDate: march(6) },
  ],
  [
    'but not to before today',
    { dueDate: march(3), repeat: weekly(2) },
    { repeat: weekly(1) },
    { dueDate: march(9) },
  ],
  ['a reminder is cleared alone', TIMED, { reminderAt: null }, { ...TIMED, reminderAt: null }],
])('%s', (_rule, A, patch, expected) => {
  const { edit, task } = given('A', { A });
  edit(scheduleTask('A', patch));
  expect(task('A')).toMatchObject(expected);
});

test.each([
  [
    { freq: 'monthly', interval: 2 },
    { anchorDay: 12, interval: 2 },
  ],
  [{ freq: 'yearly' }, { anchorDay: 12, anchorMonth: 3 }],
  [weekly(6), { weekdays: [4] }],
  [weekly(1, 6), { weekdays: [1, 4] }],
])('picking Thursday 12 March from now on turns %j into %j', (repeat, expected) => {
  const { edit, rule } = given('A', { A: { dueDate: '2026-01-31', repeat } });
  edit(scheduleTask('A', { dueDate: march(12) }));
  edit(scheduleTask('A', { fromNowOn: true }));
  expect(rule('A')).not.toHaveProperty('movedFrom');
  expect(rule('A')).toMatchObject(expected);
});

test('saving a schedule unchanged, or with a new time, does not re-anchor it', () => {
  const { edit, rule } = given('A', { A: MONTH_END });
  expect(edit(scheduleTask('A', MONTH_END))).toMatchObject(NO_CHANGE);
  edit(scheduleTask('A', { dueDate: MONTH_END.dueDate, dueTime: '10:00' }));
  expect(rule('A').anchorDay).toBe(31);
});

test('a done task that is given a repeat reopens, with its ancestors', () => {
  const { edit, plan } = given('[x] P\n  [x] A');
  edit(scheduleTask('A', { repeat: { freq: 'daily' } }));
  expect(plan()).toBe('P\n  A');
});

test('a paused repeat that loses its rule becomes an ordinary done task', () => {
  const { edit, task } = given('[x] P\n  [x] A', { A: MONTH_END });
  edit(scheduleTask('A', { repeat: null }));
  expect(task('A')).toMatchObject({ done: true, doneAt: STAMP });
});
