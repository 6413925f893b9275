import { completeTask, deleteTask, editList, moveTask, reopenTask, rewriteTask } from '../../../src/tree';
import { nudgeTask } from '../../support/nudgeTask';
import { topOf } from '../../support/checkedEdits';
import { foldsIn, planIn, recordsIn, storeGiven, WITH_UNDO } from '../../support/storeChecks';

async function afterDeletingA() {
  const store = await storeGiven('A\nB');
  store.commit(deleteTask('A'), WITH_UNDO);
  return store;
}

test('the offer’s message is made while the tree is as it was', async () => {
  const store = await storeGiven('A\n  B');
  store.commit(deleteTask('A'), {
    announce: ({ subjectId, tasks }) => `${store.task(subjectId).title}: ${tasks.length}`,
  });
  expect(store.getState().offer.message).toBe('A: 2');
});

const takeOffer = (store) => {
  const { offer } = store.getState();
  if (offer) store.travel(offer.direction, { steps: offer.steps });
};

test('a later offer replaces the first, and is taken only once', async () => {
  const store = await afterDeletingA();
  store.commit(completeTask('B'), WITH_UNDO);
  takeOffer(store);
  takeOffer(store);
  expect(planIn(store)).toBe('B');
  expect(store.getState().last).toMatchObject({ change: { kind: 'complete' }, by: 'undo' });
});

test.each([
  ['a change to a task ends', (store) => store.commit(rewriteTask('B', { notes: 'New' })), 'B'],
  [
    'a change to a list ends',
    (store) => store.commit(editList('Work', { name: 'Job', color: '#123456' })),
    'B',
  ],
  ['its time running out ends', (store) => store.endOffer(store.getState().offer), 'B'],
  ['an older offer running out keeps', (store) => store.endOffer({ ...store.getState().offer }), 'A\nB'],
  ['collapsing keeps', (store) => store.setCollapsed(['B'], true), 'A\nB'],
  ['saving keeps', (store) => store.flush(), 'A\nB'],
  ['a refused edit keeps', (store) => store.commit(nudgeTask('B', 'indent')), 'A\nB'],
  ['an edit that changes nothing keeps', (store) => store.commit(reopenTask('B')), 'A\nB'],
])('%s the offer', async (_case, act, expected) => {
  const store = await afterDeletingA();
  await act(store);
  takeOffer(store);
  expect(planIn(await store.restart())).toBe(expected);
});

test('scenario: a collapsed branch moves to another list, and Undo returns it to its exact slot', async () => {
  const store = await storeGiven('X\nA\n  B\n    C\n      D\nY');
  const before = recordsIn(store);
  store.setCollapsed(['A'], true);
  store.commit(moveTask('A', topOf('Work')), WITH_UNDO);
  expect(planIn(store, 'Work')).toBe('A\n  B\n    C\n      D');
  expect(Array.from('ABCD', (id) => store.task(id).listId)).toEqual(Array(4).fill('Work'));
  store.travel('undo');
  expect([recordsIn(store), foldsIn(store)]).toEqual([before, ['A']]);
});

test('scenario: a half-ticked weekly plan comes back open, and Undo returns its date and ticks', async () => {
  const P = { dueDate: '2026-03-03', repeat: { freq: 'weekly' } };
  const store = await storeGiven('P\n  [x] A\n    [x] B\n  C\n    [x] D', { P });
  const before = recordsIn(store);
  store.commit(completeTask('P'), WITH_UNDO);
  expect(recordsIn(store).tasks.filter((task) => task.done || task.doneAt)).toEqual([]);
  expect(store.task('P').dueDate).toBe('2026-03-10');
  store.travel('undo');
  expect(recordsIn(store)).toEqual(before);
});
