import { addOutline, addTask, applyChange, buildTree } from '../../../src/tree';
import { given, NO_CHANGE, STAMP, topOf, under } from '../../support/checkedEdits';
import { NOW, recordsFrom } from '../../support/plans';

const line = (depth, title, done = false) => ({ depth, title, done });

test('a task goes last at the top level, or last under its parent', () => {
  const { edit, plan } = given('A\n  B');
  edit(addTask(topOf('Home'), { title: 'C' }));
  edit(addTask(under('A'), { title: 'D' }));
  expect(plan()).toBe('A\n  B\n  D\nC');
});

test('a task keeps its schedule, and its rule is anchored on its date', () => {
  const { edit, task, rule } = given('');
  const fields = {
    title: 'Rent',
    dueDate: '2026-03-31',
    dueTime: '09:00',
    reminderAt: '2026-03-31T08:00:00+00:00',
  };
  const { subjectId } = edit(addTask(topOf('Home'), { ...fields, repeat: { freq: 'monthly' } }));
  expect(task(subjectId)).toMatchObject({ ...fields, done: false, createdAt: STAMP });
  expect(rule(subjectId)).toMatchObject({ freq: 'monthly', interval: 1, anchorDay: 31 });
});

test('an open task reopens its ancestors, and a done one does not', () => {
  const { edit, plan } = given('[x] A\n  [x] B');
  edit(addOutline(under('B'), [line(0, 'C', true)]));
  expect(plan()).toBe('[x] A\n  [x] B\n    [x] C');
  edit(addTask(under('B'), { title: 'D' }));
  expect(plan()).toBe('A\n  B\n    [x] C\n    D');
});

test('an outline becomes the matching tree', () => {
  const { edit, plan, progress } = given('');
  const lines = [line(0, 'Trip'), line(1, 'Pack'), line(2, 'Socks', true), line(0, 'Book')];
  const { subjectId } = edit(addOutline(topOf('Home'), lines));
  expect(plan()).toBe('Trip\n  Pack\n    [x] Socks\nBook');
  expect(progress(subjectId)).toBe('0/1');
});

test('one bad line refuses the whole outline', () => {
  const lines = [line(0, 'Trip'), line(1, ' ')];
  expect(given('').edit(addOutline(topOf('Home'), lines))).toEqual({ refused: 'blankTitle' });
});

test('an outline with no lines changes nothing', () => {
  expect(given('[x] A').edit(addOutline(under('A'), []))).toMatchObject(NO_CHANGE);
});

test('the 100,000th task fits, and no add or paste goes past it', () => {
  const records = recordsFrom({ Home: 'A', Work: '' });
  const tasks = Array.from({ length: 99_999 }, (_, position) => ({
    ...records.tasks[0],
    id: `${position}`,
    position,
  }));
  const tree = buildTree({ ...records, tasks });
  const adding = (...titles) =>
    addOutline(
      topOf('Work'),
      titles.map((title) => line(0, title)),
    )(tree, { now: NOW, newId: () => 'last' });

  expect(adding('B', 'C')).toEqual({ refused: 'tooManyTasks' });
  applyChange(tree, adding('B'));
  expect(tree.tasks.size).toBe(100_000);
  expect(adding('C')).toEqual({ refused: 'tooManyTasks' });
});
