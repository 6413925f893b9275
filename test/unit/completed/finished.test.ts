import { clearFinished, countFinished, listFinished } from '../../../src/features/completed/finished';
import { addTask, completeTask } from '../../../src/tree';
import { given, under } from '../../support/checkedEdits';

const WEEKLY = { dueDate: '2026-03-10', repeat: { freq: 'weekly' } };
const listed = (tree) => listFinished(tree).groups.flatMap(({ nodes }) => nodes.map(({ task }) => task.id));

test('the newest completion is listed first', () => {
  const { tree, edit } = given('[x] Old\nNew\n  Step');
  edit(completeTask('New'));
  expect(listed(tree)).toEqual(['New', 'Step', 'Old']);
});

test('scenario: nothing of a ticked repeating branch is listed', () => {
  const { tree, edit } = given('P\n  [x] A\n    [x] B\n  C', { P: WEEKLY });
  expect(listFinished(tree).comingBack.size).toBe(2);
  edit(completeTask('P'));
  expect(listed(tree)).toEqual([]);
});

test('scenario: a paused repeat is not listed, but is counted and cleared with its parent', () => {
  const { tree, edit } = given('P\n  C', { C: WEEKLY });
  edit(completeTask('P'));
  expect(listed(tree)).toEqual(['P']);
  expect(countFinished(tree, false)).toEqual({ finished: 1, paused: 1 });
  edit(clearFinished(false));
  expect([tree.tasks.size, tree.repeats.size]).toEqual([0, 0]);
});

test('a paused repeat under a reopened parent is kept, with its steps', () => {
  const { edit, plan } = given('P\n  [x] C\n    [x] Step\n  [x] D', { C: WEEKLY });
  edit(clearFinished(false));
  expect(plan()).toBe('P\n  [x] C\n    [x] Step');
  edit(clearFinished(true));
  expect(plan()).toBe('P\n  [x] C');
});

test('ticked steps of a repeat are cleared only when included', () => {
  const { edit, plan } = given('P\n  A\n    [x] B\n[x] Q', { P: WEEKLY });
  edit(clearFinished(false));
  expect(plan()).toBe('P\n  A\n    [x] B');
  edit(clearFinished(true));
  expect(plan()).toBe('P\n  A');
});

test('scenario: an open task added under a done one survives Clear all, with its parent', () => {
  const { edit, plan } = given('[x] P');
  edit(addTask(under('P'), { title: 'C' }));
  edit(clearFinished(true));
  expect(plan()).toBe('P\n  C');
});
