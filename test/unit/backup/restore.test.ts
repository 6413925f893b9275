import { countCopies, mergeWith } from '../../../src/features/backup/restore/merge';
import { replaceWith } from '../../../src/features/backup/restore/replace';
import { deleteList, deleteTask, listsInOrder } from '../../../src/tree';
import { recordsFrom } from '../../support/plans';
import { failAt, foldsIn, planIn, recordsIn, storeGiven } from '../../support/storeChecks';
import { startStore, storageWith } from '../../support/testStore';
import { contentsOf, exported, importInto, read } from '../../support/backups';

const backupOf = (store) => read(exported(store.getState()));
const listsIn = (store) => listsInOrder(store.getState().tree).map(({ list }) => list);
const namesIn = (store) => listsIn(store).map(({ name }) => name);

test('a deleted branch comes back in the copied list, and the original is left alone', async () => {
  const store = await storeGiven('A\n  B\n    C\nD');
  const backup = backupOf(store);
  store.commit(deleteTask('B'));
  expect(countCopies(store.getState().tree, backup)).toBe(2);
  importInto(store, mergeWith(backup));
  expect(planIn(store)).toBe('A\nD');
  expect(planIn(store, listsIn(store)[2].id)).toBe('A\n  B\n    C\nD');
});

test('each further copy of a list takes the next free number', async () => {
  const store = await storeGiven('A');
  const backup = backupOf(store);
  importInto(store, mergeWith(backup));
  importInto(store, mergeWith(backup));
  expect(namesIn(store)).toEqual(['Home', 'Work', 'Home (2)', 'Work (2)', 'Home (3)', 'Work (3)']);
});

test('a list made elsewhere under a name that is taken gets a number, and one with a free name does not', async () => {
  const store = await storeGiven('A');
  const { lists } = recordsFrom({ Home: '', elsewhere: '' });
  const renamed = lists.map((list, index) => ({ ...list, name: ['Garden', 'Work'][index] }));
  importInto(store, mergeWith(contentsOf({ lists: renamed, tasks: [], repeats: [] })));
  expect(namesIn(store)).toEqual(['Home', 'Work', 'Garden', 'Work (2)']);
});

test('long names that differ only in their ends all get names of their own', async () => {
  const plans = Array.from({ length: 150 }, (_, index) => ['x'.repeat(56) + (1000 + index), '']);
  const store = await startStore(storageWith(recordsFrom(Object.fromEntries(plans))));
  importInto(store, mergeWith(backupOf(store)));
  importInto(store, mergeWith(backupOf(store)));
  expect(new Set(namesIn(store).filter((name) => name.length <= 60)).size).toBe(600);
});

test('the longest name is shortened to make room for its number', async () => {
  const store = await startStore(storageWith(recordsFrom({ ['🌱'.repeat(60)]: '' })));
  importInto(store, mergeWith(backupOf(store)));
  expect(namesIn(store)[1]).toBe(`${'🌱'.repeat(56)} (2)`);
});

test('a deleted list comes back under its own name, folded as in the backup', async () => {
  const store = await storeGiven('A\n  B\n    C');
  store.setCollapsed(['B'], true);
  const backup = backupOf(store);
  store.setCollapsed(['A'], true);
  store.commit(deleteList('Home'));
  importInto(store, mergeWith(backup));
  expect(namesIn(store)).toEqual(['Work', 'Home', 'Work (2)']);
  expect(foldsIn(store)).toEqual(['B']);
});

test.each([
  ['Replace', replaceWith],
  ['Merge', mergeWith],
])('%s is one notification and one write', async (_name, plan) => {
  const store = await storeGiven('A\n  B');
  const steps = [];
  store.files.onStep = async (step) => steps.push(step);
  const listener = jest.fn();
  store.subscribe(listener);
  importInto(store, plan(backupOf(store)));
  await store.flush();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(steps.filter((step) => step === 'write')).toHaveLength(1);
});

test('a Replace that cannot be saved leaves the old tasks and folds whole', async () => {
  const store = await storeGiven('A\n  B');
  store.setCollapsed(['A'], true);
  await store.flush();
  const before = recordsIn(store);
  failAt(store.files, 'half written', 1);
  importInto(store, replaceWith(contentsOf(recordsFrom({ Other: 'B\n  A' }), ['B'])));
  expect(await store.flush()).toBe(false);
  for (const running of [store, await store.restart()]) {
    expect(recordsIn(running)).toEqual(before);
    expect(foldsIn(running)).toEqual(['A']);
  }
});
