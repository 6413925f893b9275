import { addTask, completeTask, deleteTask, reopenAll, reopenTask, rewriteTask } from '../../../src/tree';
import { topOf } from '../../support/checkedEdits';
import { numbered } from '../../support/plans';
import { planIn, recordsIn, storeGiven, WITH_UNDO } from '../../support/storeChecks';

const lengths = (store) => Object.values(store.getState().history).map(({ length }) => length);

test('the last 50 changes are undone last first, and redone in order', async () => {
  const store = await storeGiven('');
  for (let count = 0; count < 52; count++) store.commit(addTask(topOf('Home'), { title: `Task ${count}` }));
  store.travel('undo', { steps: 99 });
  expect(planIn(store)).toBe(numbered(2));
  store.travel('redo', { steps: 3 });
  expect(planIn(await store.restart())).toBe(numbered(5));
});

test('a new change drops what could be redone, and a fold does not', async () => {
  const store = await storeGiven('A\n  B');
  store.commit(completeTask('B'));
  store.travel('undo');
  store.setCollapsed(['A'], true);
  expect(lengths(store)).toEqual([0, 1]);
  store.commit(deleteTask('B'));
  expect(lengths(store)).toEqual([1, 0]);
});

test('one visit’s typing is one change, unless another comes between', async () => {
  const store = await storeGiven('A');
  const before = recordsIn(store);
  const [first, second] = [{}, {}];
  const type = (title, typingIn) => store.commit(rewriteTask('A', { title }), { typingIn });
  type('Ab', first);
  type('Abc', first);
  type('Abcd', second);
  store.commit(completeTask('A'));
  type('Abcde', second);
  const seen = Array.from({ length: 4 }, () => (store.travel('undo'), planIn(store)));
  expect(seen).toEqual(['[x] Abcd', 'Abcd', 'Abc', 'A']);
  expect(recordsIn(store)).toEqual(before);
});

test('huge changes push older ones out, but never what the snackbar offers', async () => {
  const store = await storeGiven(`A\n${numbered(26_000).replace(/^/gm, '  ')}`);
  store.commit(rewriteTask('A', { notes: 'Small' }));
  store.commit(completeTask('A'));
  store.commit(reopenAll(topOf('Home')));
  expect(lengths(store)).toEqual([3, 0]);
  store.commit(completeTask('A'), WITH_UNDO);
  expect(lengths(store)).toEqual([2, 0]);
  store.commit(reopenTask('A'), { ...WITH_UNDO, joinsOffer: true });
  store.travel('undo', store.getState().offer);
  expect(store.getState().tree.lists.get('Home').doneCount).toBe(0);
  await store.flush();
});
