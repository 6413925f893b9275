import { countPassedOver, writeReminder } from '../../../src/calendar';
import { catchUpTask, completeTask, postponeTasks, scheduleTask } from '../../../src/tree';
import { given } from '../../support/checkedEdits';

const in2026 = (day) => `2026-${day}`;
const every = (freq, day, rule = {}) => ({ dueDate: in2026(day), repeat: { freq, ...rule } });

test.each([
  ['rent put off', every('monthly', '03-01'), ['03-03'], '04-01'],
  ['rent brought forward', every('monthly', '03-01'), ['02-27'], '04-01'],
  ['rent put off past the next', every('monthly', '03-01'), ['04-02'], '05-01'],
  ['a quarterly bill brought forward', every('monthly', '04-01', { interval: 3 }), ['03-30'], '07-01'],
  ['a quarterly bill put off a month', every('monthly', '04-01', { interval: 3 }), ['05-01'], '07-01'],
  [
    'the 31st moved and moved back',
    every('monthly', '02-28', { anchorDay: 31 }),
    ['02-27', '02-28'],
    '03-31',
  ],
  ['a fortnightly Sunday put off to Monday', every('weekly', '03-08', { interval: 2 }), ['03-09'], '03-22'],
  [
    'a Friday taken back to the rule’s Wednesday',
    every('weekly', '03-06', { weekdays: [3, 5] }),
    ['03-04'],
    '03-06',
  ],
  ['a second Tuesday put off', every('monthly', '03-10', { weekOfMonth: 2 }), ['03-17'], '04-14'],
  [
    'every 3 days, which counts on from the new date',
    every('everyN', '03-03', { interval: 3 }),
    ['03-04'],
    '03-07',
  ],
])('%s comes back on its rule’s own date', (_case, A, picks, next) => {
  const { edit, task, rule } = given('A', { A });
  const original = rule('A');
  for (const day of picks) edit(scheduleTask('A', { dueDate: in2026(day) }));
  expect(rule('A')).toMatchObject(original);
  edit(completeTask('A'));
  expect(task('A').dueDate).toBe(in2026(next));
  expect(rule('A')).toStrictEqual(original);
});

test('moving a repeat moves no step, and a tick takes the step as far as the rule went', () => {
  const { edit, task } = given('Bins\n  Rinse', {
    Bins: every('weekly', '03-05'),
    Rinse: { dueDate: in2026('03-04') },
  });
  edit(scheduleTask('Bins', { dueDate: in2026('03-06') }));
  expect(task('Rinse').dueDate).toBe(in2026('03-04'));
  edit(completeTask('Bins'));
  expect([task('Bins').dueDate, task('Rinse').dueDate]).toEqual(['03-12', '03-11'].map(in2026));
});

test('the steps of a monthly task keep their own days, through a short month too', () => {
  const { edit, task } = given('Bills\n  Card\n  Loan', {
    Bills: every('monthly', '01-31'),
    Card: { dueDate: in2026('01-15') },
    Loan: { dueDate: in2026('01-30') },
  });
  for (const days of [
    ['02-15', '02-28'],
    ['03-15', '03-30'],
    ['04-15', '04-30'],
  ]) {
    edit(completeTask('Bills'));
    expect([task('Card').dueDate, task('Loan').dueDate]).toEqual(days.map(in2026));
  }
  expect(task('Loan')).not.toHaveProperty('anchorDay');
});

test.each([
  ['weekly', '02-26', '02-25', '03-05', '03-04'],
  ['monthly', '02-28', '02-15', '03-28', '03-15'],
  ['daily', '02-26', '02-26', '03-04', '03-04'],
])('a step that is put off with its %s parent comes back in its own place', (freq, parent, step, ...next) => {
  const { edit, task } = given('P\n  S', { P: every(freq, parent), S: { dueDate: in2026(step) } });
  for (const day of ['03-02', '03-03']) edit(postponeTasks(['P', 'S'], in2026(day)));
  edit(completeTask('P'));
  expect([task('P').dueDate, task('S').dueDate]).toEqual(next.map(in2026));
  expect(task('S')).not.toHaveProperty('movedFrom');
});

const swipe = (id, day) => postponeTasks([id], in2026(day));
const pick = (id, day) => scheduleTask(id, { dueDate: in2026(day) });

test.each([
  ['a daily’s step is swiped', every('daily', '03-03'), '03-03', [swipe('S', '03-04')], '03-04'],
  [
    'the step and then the daily are',
    every('daily', '03-03'),
    '03-03',
    [swipe('S', '03-04'), swipe('P', '03-04')],
    '03-05',
  ],
  ['only the late daily is moved', every('daily', '03-01'), '03-01', [pick('P', '03-03')], '03-04'],
  ['a late step is moved in its sheet', every('monthly', '03-31'), '03-01', [pick('S', '03-03')], '04-01'],
  [
    'a step is swiped, then picked',
    every('weekly', '03-05'),
    '03-04',
    [swipe('S', '03-05'), pick('S', '03-06')],
    '03-11',
  ],
  [
    'a late weekly is moved for good',
    every('weekly', '02-17'),
    '02-17',
    [pick('P', '03-04'), scheduleTask('P', { fromNowOn: true })],
    '03-10',
  ],
  [
    'a coming step is planned for another day',
    every('weekly', '03-07'),
    '03-04',
    [pick('S', '03-06')],
    '03-13',
  ],
])('after %s, a tick puts the step in its place', (_case, P, due, moves, next) => {
  const { edit, task } = given('P\n  S', { P, S: { dueDate: in2026(due) } });
  [...moves, completeTask('P')].forEach(edit);
  expect(task('S').dueDate).toBe(in2026(next));
});

test.each([
  ['03-03', '03-03'],
  ['03-04', '03-04'],
])('a late task’s reminder for this evening, when the task is put off to %s, rings on %s', (to, rings) => {
  const at = (day) => writeReminder({ day: in2026(day), time: '18:00' });
  const { edit, task } = given('A', { A: { dueDate: in2026('02-24'), reminderAt: at('03-03') } });
  edit(swipe('A', to));
  expect(task('A').reminderAt).toBe(at(rings));
});

test('catching up a moved occurrence returns to the rule’s dates', () => {
  const { edit, task, rule } = given('A', { A: every('monthly', '01-10') });
  edit(scheduleTask('A', { dueDate: in2026('01-12') }));
  edit(catchUpTask('A'));
  expect([task('A').dueDate, rule('A').movedFrom]).toEqual([in2026('03-10'), undefined]);
});

test('postponing several tasks is one change that keeps times, reminders’ times and rules', () => {
  const at = (day) => writeReminder({ day: in2026(day), time: '14:00' });
  const { edit, task, rule } = given('A\n  B\nC', {
    A: { ...every('weekly', '02-26'), dueTime: '15:30', reminderAt: at('02-26') },
    B: { dueDate: in2026('02-25') },
    C: { dueDate: in2026('03-01') },
  });
  expect(edit(postponeTasks(['A', 'C'], in2026('03-03'))).tasks).toHaveLength(2);
  expect(task('A')).toMatchObject({ dueDate: in2026('03-03'), dueTime: '15:30', reminderAt: at('03-03') });
  expect([rule('A').weekdays, task('B').dueDate]).toEqual([[4], in2026('02-25')]);
});

test.each([
  [every('weekly', '02-26'), 0],
  [every('weekly', '02-12'), 2],
  [every('daily', '02-28'), 3],
])('putting %j off to 3 March gives up %i occurrences', (A, count) => {
  expect(countPassedOver(given('A', { A }).rule('A'), A.dueDate, in2026('03-03'))).toBe(count);
});
