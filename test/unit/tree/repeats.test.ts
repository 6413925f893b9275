import { catchUpTask, completeTask, reopenTask } from '../../../src/tree';
import { given, NO_CHANGE } from '../../support/checkedEdits';

const every = (freq, dueDate, rule = {}) => ({ dueDate, repeat: { freq, ...rule } });

describe('completing a repeat', () => {
  test.each([
    ['daily', {}, ['2026-02-27', '2026-02-28', '2026-03-01']],
    ['everyN', { interval: 10 }, ['2026-03-03', '2026-03-13', '2026-03-23']],
    ['weekly', { weekdays: [1, 5] }, ['2026-03-02', '2026-03-06', '2026-03-09']],
    ['weekly', { weekdays: [0, 6], interval: 2 }, ['2026-03-07', '2026-03-08', '2026-03-21']],
    ['monthly', {}, ['2026-01-31', '2026-02-28', '2026-03-31']],
    ['monthly', { interval: 3 }, ['2026-11-30', '2027-02-28', '2027-05-30']],
    ['yearly', { interval: 2 }, ['2024-02-29', '2026-02-28', '2028-02-29']],
  ])('%s %j steps through %j', (freq, rule, [first, ...later]) => {
    const { edit, task } = given('A', { A: every(freq, first, rule) });
    for (const dueDate of later) {
      edit(completeTask('A'));
      expect(task('A')).toMatchObject({ dueDate, done: false, doneAt: null });
    }
  });

  test('shifts plain descendants and reminders as far as its rule stepped', () => {
    const { edit, task } = given('P\n  B\n    C\n  D', {
      P: { ...every('monthly', '2026-01-31'), reminderAt: '2026-01-30T18:00:00+00:00' },
      C: { dueDate: '2026-01-20', reminderAt: '2026-01-20T08:30:00+00:00' },
      D: { reminderAt: '2026-01-25T12:00:00+00:00' },
    });
    edit(completeTask('P'));
    expect(
      ['P', 'B', 'C', 'D'].map(task).map(({ dueDate, reminderAt }) => [dueDate, reminderAt?.slice(0, 16)]),
    ).toEqual([
      ['2026-02-28', '2026-02-27T18:00'],
      [null, undefined],
      ['2026-02-20', '2026-02-20T08:30'],
      [null, '2026-02-25T12:00'],
    ]);
  });

  test.each([
    ['2026-03-01', '2026-03-02'],
    ['2026-03-03', '2026-03-04'],
    ['2026-03-05', '2026-03-05'],
  ])('due 3 March takes a daily descendant from %s to %s', (from, to) => {
    const { edit, task } = given('P\n  [x] B\n    [x] C', {
      P: every('weekly', '2026-03-03'),
      C: every('daily', from),
    });
    edit(completeTask('P'));
    expect(task('C')).toMatchObject({ dueDate: to, done: false });
  });

  test('scenario: a daily step ticked before its daily parent moves one day, not two', () => {
    const { edit, task } = given('P\n  C', {
      P: every('daily', '2026-03-03'),
      C: every('daily', '2026-03-03'),
    });
    edit(completeTask('C'));
    edit(completeTask('P'));
    expect([task('P').dueDate, task('C').dueDate]).toEqual(['2026-03-04', '2026-03-04']);
  });
});

test('scenario: a repeat pauses under a completed parent, and unticking resumes it', () => {
  const { edit, task, plan, rule, tree } = given('P\n  C', { C: every('weekly', '2026-03-10') });
  edit(completeTask('P'));
  expect(task('C')).toMatchObject({ done: true, doneAt: null, dueDate: '2026-03-10' });
  expect(tree.scheduled.size).toBe(0);
  expect(edit(completeTask('C'))).toMatchObject(NO_CHANGE);
  edit(reopenTask('C'));
  expect([plan(), task('C').dueDate, rule('C').freq]).toEqual(['P\n  C', '2026-03-10', 'weekly']);
});

describe('catching up', () => {
  test('scenario: an overdue daily task takes one step on a tick, then catches up to today', () => {
    const { edit, task } = given('A', { A: every('daily', '2026-02-26') });
    edit(completeTask('A'));
    expect(task('A').dueDate).toBe('2026-02-27');
    edit(catchUpTask('A'));
    expect(task('A').dueDate).toBe('2026-03-03');
  });

  test('keeps the rhythm, moves the steps’ dates and keeps their ticks', () => {
    const { edit, task } = given('P\n  [x] B', {
      P: every('weekly', '2026-01-30', { interval: 2 }),
      B: { dueDate: '2026-01-29' },
    });
    edit(catchUpTask('P'));
    expect(['P', 'B'].map(task)).toMatchObject([
      { dueDate: '2026-03-13' },
      { dueDate: '2026-03-12', done: true },
    ]);
  });

  test.each([
    ['a repeat due today', every('daily', '2026-03-03')],
    ['an overdue plain task', { dueDate: '2026-01-01' }],
  ])('leaves %s alone', (_case, A) => {
    expect(given('A', { A }).edit(catchUpTask('A'))).toMatchObject(NO_CHANGE);
  });
});
