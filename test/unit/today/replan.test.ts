import { readReminder, writeReminder } from '@/calendar';
import { countSkipped, moveOverdueTo, putOff } from '@/features/today/replan';
import { completeTask } from '@/tree';
import { given } from '../../support/checkedEdits';
import { NOW } from '../../support/plans';

const TODAY = '2026-03-03';

test.each([
  ['2025-11-20', '2026-03-04'],
  ['2026-03-02', '2026-03-04'],
  ['2026-03-03', '2026-03-04'],
  ['2026-03-04', '2026-03-05'],
  ['2026-03-10', '2026-03-11'],
])('a task due on %s is put off to %s with its time and reminder, and its step stays', (dueDate, day) => {
  const reminderAt = writeReminder({ day: dueDate, time: '14:10' });
  const { edit, task } = given('A\n  Step', {
    A: { dueDate, dueTime: '15:00', reminderAt },
    Step: { dueDate },
  });
  edit(putOff('A', TODAY));
  expect(task('A')).toMatchObject({ dueDate: day, dueTime: '15:00' });
  expect(readReminder(task('A').reminderAt)).toEqual({ day, time: '14:10' });
  expect(task('Step').dueDate).toBe(dueDate);
});

test('a task that was ticked or deleted under the finger is not put off', () => {
  const { edit } = given('[x] A', { A: { dueDate: TODAY } });
  for (const id of ['A', 'Deleted']) expect(edit(putOff(id, TODAY))).toEqual({ refused: 'gone' });
});

test('rent that is moved to today and put off twice still comes back on the 1st', () => {
  const { edit, task } = given('Rent', { Rent: { dueDate: '2026-03-01', repeat: { freq: 'monthly' } } });
  for (const move of [moveOverdueTo(TODAY), putOff('Rent', TODAY), putOff('Rent', TODAY)]) edit(move);
  expect(task('Rent').dueDate).toBe('2026-03-05');
  edit(completeTask('Rent'));
  expect(task('Rent').dueDate).toBe('2026-04-01');
});

test('Move all takes the open overdue tasks at every depth, and no others', () => {
  const late = { dueDate: '2026-03-02' };
  const fields = { A: late, C: late, Done: late, Due: { dueDate: TODAY }, Later: { dueDate: '2026-03-05' } };
  const { tasks } = given('A\n  B\n    C\n[x] Done\nDue\nLater', fields).edit(moveOverdueTo(TODAY));
  expect(tasks.map(({ after }) => `${after.id} ${after.dueDate}`)).toEqual([`A ${TODAY}`, `C ${TODAY}`]);
});

test.each([
  ['monthly', '2026-03-01', 0],
  ['monthly', '2026-01-01', 2],
  ['weekly', '2026-02-26', 0],
  ['weekly', '2026-02-12', 2],
  ['daily', '2026-02-27', 4],
  ['yearly', '2020-02-29', 6],
])('two %s repeats from %s each skip %i occurrences on the way to today', (freq, dueDate, skipped) => {
  const late = { dueDate, repeat: { freq } };
  const { tree } = given('A\nB\nOnce', { A: late, B: late, Once: { dueDate } });
  expect(countSkipped(tree, moveOverdueTo(TODAY)(tree, { now: NOW }))).toBe(2 * skipped);
});
