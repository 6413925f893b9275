import { readReminder, wallClockOf } from '../../../src/calendar';
import { repeatOf } from '../../../src/tree';
import { brokenInvariants, snapshotOf } from '../../support/invariants';
import { EARLIER, planOf } from '../../support/plans';
import { exported, read, readEdited } from '../../support/backups';

/** Also checks that the result obeys every rule, and that a second trip changes nothing more. */
function repaired(edit) {
  const backup = readEdited(edit);
  const { tree } = backup;
  expect(brokenInvariants(tree)).toEqual([]);
  expect(snapshotOf(read(exported(backup)).tree)).toEqual(snapshotOf(tree));
  const task = (id) => tree.tasks.get(id).task;
  return { tree, task, rule: (id) => repeatOf(tree, task(id)) };
}

const DONE = { done: true, doneAt: EARLIER };

test('an open task under done ones reopens them all', () => {
  const { tree } = repaired(({ A, B }) => [A, B].forEach((task) => Object.assign(task, DONE)));
  expect(planOf(tree, 'Home')).toEqual(['A', '  B', '    C']);
});

test('doneAt is filled in on a done task, and cleared on an open or a repeating one', () => {
  const { task } = repaired(({ A, B, C, D }) => {
    [A, B].forEach((record) => Object.assign(record, DONE));
    Object.assign(C, { done: true, updatedAt: '2026-02-02T02:02:02.000Z' });
    D.doneAt = EARLIER;
  });
  expect(task('A')).toMatchObject({ done: true, doneAt: null });
  expect(task('C').doneAt).toBe('2026-02-02T02:02:02.000Z');
  expect(task('D')).toMatchObject({ done: false, doneAt: null });
});

test('a shared rule is copied for each task, and anchored on that task’s date', () => {
  const { rule } = repaired(({ rule: shared, D }) => {
    shared.anchorDay = null;
    Object.assign(D, { repeatId: shared.id, dueDate: '2026-04-15' });
  });
  expect(rule('A')).toMatchObject({ id: 'A rule', anchorDay: 31 });
  expect(rule('D')).toMatchObject({ freq: 'monthly', anchorDay: 15 });
});

test('a repeat or a time without a date starts today', () => {
  const { task } = repaired(({ A, D }) => {
    A.dueDate = null;
    D.dueTime = '15:00';
  });
  expect(task('A').dueDate).toBe('2026-03-03');
  expect(task('D')).toMatchObject({ dueDate: '2026-03-03', dueTime: '15:00' });
});

test.each([
  [{ freq: 'weekly' }, { weekdays: [6], anchorDay: null }],
  [{ freq: 'weekly', weekdays: [] }, { weekdays: [6] }],
  [{ freq: 'weekly', weekdays: [3, 1, 3] }, { weekdays: [3, 1] }],
  [
    { freq: 'yearly', anchorDay: null },
    { anchorDay: 31, anchorMonth: 1 },
  ],
  [
    { freq: 'daily', weekdays: [1] },
    { weekdays: null, anchorDay: null },
  ],
])('on Saturday 31 January, the rule %j gets %j', (fields, expected) => {
  expect(repaired(({ rule }) => Object.assign(rule, fields)).rule('A')).toMatchObject(expected);
});

test('a task’s anchorDay goes when its date has been edited to another day', () => {
  expect(
    repaired(({ B }) => Object.assign(B, { dueDate: '2026-02-15', anchorDay: 31 })).task('B'),
  ).not.toHaveProperty('anchorDay');
});

test('a task’s movedFrom goes when it has a rule of its own, or no date', () => {
  const { task } = repaired(({ A, B }) => (A.movedFrom = B.movedFrom = '2026-01-30'));
  expect([task('A').movedFrom, task('B').movedFrom]).toEqual([undefined, undefined]);
});

test('notification ids and unused rules are dropped', () => {
  const { tree, task } = repaired(({ A }) => Object.assign(A, { repeatId: null, notificationId: 'n1' }));
  expect(tree.repeats.size).toBe(0);
  expect(task('A')).not.toHaveProperty('notificationId');
});

test('a reminder in Z time means that instant, and one with no zone means that clock', () => {
  const instant = new Date('2026-07-01T23:30:00.000Z');
  const { task } = repaired(({ A, B }) => {
    A.reminderAt = instant.toISOString();
    B.reminderAt = '2026-07-01 09:15';
  });
  expect(task('A').reminderAt).toMatch(/:00[+-]\d\d:\d\d$/);
  expect(readReminder(task('A').reminderAt)).toEqual(wallClockOf(instant));
  expect(task('B').reminderAt).toMatch(/^2026-07-01T09:15:00[+-]/);
});

test.each([
  '2026-03-01T08:00:00Z',
  '2026-03-01T13:30+05:30',
  '2026-03-01 03:00:00-0500',
  '2026-03-01 08:00:00.000Z',
  '2026-03-01T08:00:00.000000Z',
])('the timestamp %s is stored in the form that sorts as text', (createdAt) =>
  expect(repaired(({ A }) => (A.createdAt = createdAt)).task('A').createdAt).toBe(EARLIER),
);

test('a title on several lines becomes one', () => {
  expect(repaired(({ A }) => (A.title = ' Pay\r\nrent ')).task('A').title).toBe('Pay rent');
});
