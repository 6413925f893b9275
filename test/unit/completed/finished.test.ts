import { listCompleted } from '../../../src/features/completed/listCompleted';
import { clearFinished, countFinished, totalFinished } from '../../../src/features/completed/finished';
import { addTask, applyChange, buildTree, completeTask, reopenTask } from '../../../src/tree';
import { given, under } from '../../support/checkedEdits';
import { generateRecords } from '../../support/generateRecords';
import { NOW } from '../../support/plans';

const WEEKLY = { dueDate: '2026-03-10', repeat: { freq: 'weekly' } };
const rowsOf = (tree) => listCompleted(tree).items.filter((item) => 'node' in item);

/** The rows as a plan. The home card's count must agree with them. */
function listed(tree) {
  const rows = rowsOf(tree);
  expect(totalFinished(tree)).toBe(rows.length);
  return rows.map(({ node, depth }) => '  '.repeat(depth) + node.task.id);
}

const captions = (tree) =>
  listCompleted(tree).items.flatMap((item) =>
    'day' in item ? [[item.day, item.first.parent?.task.id]] : [],
  );
const doneOn = (date, hour) => ({ doneAt: new Date(2026, 2, date, hour).toISOString() });

test('tasks finished together are a branch, and the newest comes first', () => {
  const { tree, edit } = given('[x] Old\nNew\n  Step\n    Part\n  [x] Early\n  Last', {
    Old: doneOn(1, 9),
    Early: doneOn(2, 9),
  });
  edit(completeTask('New'));
  expect(listed(tree)).toEqual(['New', '  Step', '    Part', '  Last', 'Early', 'Old']);
  expect(captions(tree)).toEqual([
    ['2026-03-03', undefined],
    ['2026-03-02', 'New'],
    ['2026-03-01', undefined],
  ]);
});

test('siblings finished on one day share a caption', () => {
  const { tree } = given('P\n  [x] A\n  [x] B\n  [x] C', {
    A: doneOn(2, 0),
    B: doneOn(2, 23),
    C: doneOn(1, 23),
  });
  expect(listed(tree)).toEqual(['B', 'A', 'C']);
  expect(captions(tree)).toEqual([
    ['2026-03-02', 'P'],
    ['2026-03-01', 'P'],
  ]);
});

test('what an untick leaves of a branch keeps its order and shape', () => {
  const { tree, edit } = given('P\n  A\n    A1\n  B\n    B1\n    B2\n  C');
  edit(completeTask('P'));
  edit(reopenTask('B1'));
  expect(listed(tree)).toEqual(['A', '  A1', 'B2', 'C']);
});

test('a step of a paused repeat is not drawn as a child of the task above that repeat', () => {
  const { tree, edit } = given('P\n  R\n    Step\n  Q', { R: WEEKLY });
  edit(completeTask('P'));
  expect(listed(tree)).toEqual(['P', '  Q', 'Step']);
});

test.each(['wide', 'deep', 'mixed'])('every finished task of a large %s document is listed once', (shape) => {
  const records = generateRecords({ size: 20_000, shape, listCount: 2, seed: 3 });
  const tree = buildTree(records);
  applyChange(tree, completeTask(records.tasks[0].id)(tree, { now: NOW }));
  const finished = Array.from(tree.tasks.values()).filter(({ task }) => task.doneAt !== null);
  const rows = rowsOf(tree);
  expect(finished.length).toBeGreaterThan(2000);
  expect([rows.length, new Set(rows.map(({ node }) => node.task)).size, totalFinished(tree)]).toEqual(
    Array(3).fill(finished.length),
  );
});

test('scenario: nothing of a ticked repeating branch is listed', () => {
  const { tree, edit } = given('P\n  [x] A\n    [x] B\n  C', { P: WEEKLY });
  expect(listCompleted(tree).comingBack.size).toBe(2);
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
