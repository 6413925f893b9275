import { deleteList, deleteTask, recordsOf } from '../../../src/tree';
import { given } from '../../support/checkedEdits';

const withRepeat = () =>
  given('A\n  B\n    C\n  [x] D', { C: { dueDate: '2026-03-03', repeat: { freq: 'daily' } } });

test('a task goes with its branch and their rules', () => {
  const { edit, plan, progress, tree } = withRepeat();
  edit(deleteTask('B'));
  expect(plan()).toBe('A\n  [x] D');
  expect(progress('A')).toBe('1/1');
  expect(tree.repeats.size).toBe(0);
});

test('a list goes with its tasks and their rules', () => {
  const { edit, tree } = withRepeat();
  edit(deleteList('Home'));
  expect(recordsOf(tree)).toMatchObject({ lists: [{ id: 'Work' }], tasks: [], repeats: [] });
});
