import { applyChange, buildTree, isRefusal, moveProblem, moveTask } from '../../../src/tree';
import { nudgeTask } from '../../support/nudgeTask';
import { expectSame, given, NO_CHANGE, topOf, under } from '../../support/checkedEdits';
import { generateRecords } from '../../support/generateRecords';
import { brokenInvariants } from '../../support/invariants';
import { seededRandom } from '../../support/random';

const PLAN = 'A\n  B\n    C\n  D\nE';

test.each([
  ['indent', 'E', 'A\n  B\n    C\n  D\n  E'],
  ['indent', 'D', 'A\n  B\n    C\n    D\nE'],
  ['outdent', 'B', 'A\n  D\nB\n  C\nE'],
  ['outdent', 'C', 'A\n  B\n  C\n  D\nE'],
  ['up', 'D', 'A\n  D\n  B\n    C\nE'],
  ['down', 'A', 'E\nA\n  B\n    C\n  D'],
])('%s takes %s and its branch one step', (nudge, id, expected) => {
  const { edit, plan } = given(PLAN);
  edit(nudgeTask(id, nudge));
  expect(plan()).toBe(expected);
});

test.each([
  ['indent', 'B', 'nothingAbove'],
  ['up', 'A', 'nothingAbove'],
  ['down', 'D', 'nothingBelow'],
  ['outdent', 'E', 'alreadyTopLevel'],
])('%s of %s is refused: %s', (nudge, id, refused) => {
  expect(given(PLAN).edit(nudgeTask(id, nudge))).toEqual({ refused });
});

test('outdent stops at the focused task', () => {
  const { edit, task } = given(PLAN);
  edit(nudgeTask('C', 'outdent', 'A'));
  expect(task('C').parentId).toBe('A');
  expect(edit(nudgeTask('C', 'outdent', 'A'))).toEqual({ refused: 'edgeOfFocus' });
});

test.each(['A', 'B', 'C'])('the preview and the move both refuse A under %s', (id) => {
  const { edit, tree } = given(PLAN);
  expect(moveProblem(tree, tree.tasks.get('A'), under(id))).toEqual({ refused: 'intoOwnBranch' });
  expect(edit(moveTask('A', under(id)))).toEqual({ refused: 'intoOwnBranch' });
});

test.each(['B', 'D'])('dropping B before %s, where it is, changes nothing', (beforeId) => {
  expect(given(PLAN).edit(moveTask('B', under('A', beforeId)))).toMatchObject(NO_CHANGE);
});

test('a slot whose sibling is now elsewhere is refused', () => {
  expect(given(PLAN).edit(moveTask('E', under('A', 'C')))).toEqual({ refused: 'gone' });
});

test('a move within a list touches only the moved task', () => {
  const { edit, plan } = given(PLAN);
  expect(edit(moveTask('B', topOf('Home', 'A'))).tasks).toHaveLength(1);
  expect(plan()).toBe('B\n  C\nA\n  D\nE');
});

test('a branch follows its new parent into another list, even from a stale slot', () => {
  const { edit, plan } = given(PLAN);
  edit(moveTask('E', topOf('Work')));
  edit(moveTask('B', under('E')));
  expect([plan('Home'), plan('Work')]).toEqual(['A\n  D', 'E\n  B\n    C']);
});

test.each([
  ['moving an open task there reopens it', moveTask('C', under('B')), 'A\n  B\n    C\n[x] D'],
  ['indenting an open task there reopens it', nudgeTask('C', 'indent'), 'A\n  [x] B\n  C\n[x] D'],
  ['moving a done task there leaves it done', moveTask('D', under('B')), '[x] A\n  [x] B\n    [x] D\nC'],
])('under a done parent: %s', (_case, move, expected) => {
  const { edit, plan } = given('[x] A\n  [x] B\nC\n[x] D');
  edit(move);
  expect(plan()).toBe(expected);
});

test('scenario: 1,000 moves among 3,000 tasks with repeated titles lose nothing', () => {
  const records = generateRecords({ size: 3000, listCount: 3 });
  const tree = buildTree(records);
  const parents = new Map(records.tasks.map(({ id, parentId }) => [id, parentId]));
  const random = seededRandom(7);
  for (let moves = 0; moves < 1000;) {
    const [id, parentId] = [random.pick(records.tasks).id, random.pick(records.tasks).id];
    const { task, children } = tree.tasks.get(parentId);
    const slot = { listId: task.listId, parentId, beforeId: random.pick(children)?.task.id ?? null };
    const outcome = moveTask(id, slot)(tree, { now: new Date(0) });
    if (isRefusal(outcome)) continue;
    applyChange(tree, outcome);
    parents.set(id, parentId);
    moves++;
  }
  expect(brokenInvariants(tree)).toEqual([]);
  expectSame(
    Array.from(tree.tasks, ([id, { task }]) => [id, task.parentId]),
    [...parents],
  );
});
