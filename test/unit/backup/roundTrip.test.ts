import * as fc from 'fast-check';
import { countCopies, mergeWith } from '../../../src/features/backup/restore/merge';
import { replaceWith } from '../../../src/features/backup/restore/replace';
import { listsInOrder, repeatOf, visibleRows } from '../../../src/tree';
import { brokenInvariants } from '../../support/invariants';
import { foldsIn, recordsIn } from '../../support/storeChecks';
import { amount } from '../../support/stress';
import { startStore, storageWith } from '../../support/testStore';
import { anyDocument } from './anyDocument';
import { exported, importInto, read } from '../../support/backups';

const RUNS = { seed: 10, numRuns: amount({ slice: 60, full: 6000 }) };

async function storeWith({ records, folded }) {
  const store = await startStore(storageWith(records));
  store.setCollapsed(folded, true);
  return store;
}

const forAnyTwoStores = (check) =>
  fc.assert(
    fc.asyncProperty(anyDocument, anyDocument, async (one, other) => {
      const stores = await Promise.all([one, other].map(storeWith));
      await check(...stores);
      // A pending save would keep every run's stores in memory.
      await Promise.all(stores.map((store) => store.flush()));
    }),
    RUNS,
  );

const exportOf = (store) => exported(store.getState());

const stateOf = (store) => ({ ...recordsIn(store), folds: foldsIn(store) });

/** Each list as the user sees it, with nothing that a copy may change: no id, position or list name. */
function outlinesIn(store) {
  const { tree } = store.getState();
  return listsInOrder(tree).map(({ list, children }) => ({
    color: list.color,
    rows: visibleRows(children).map(({ depth, node: { task } }) => {
      const { id, listId, parentId, repeatId, position, ...fields } = task;
      return {
        depth,
        ...fields,
        folded: tree.collapsed.has(id),
        rule: { ...repeatOf(tree, task), id: null },
      };
    }),
  }));
}

function expectMerge(store, source) {
  const before = stateOf(store);
  const outlines = [...outlinesIn(store), ...outlinesIn(source)];
  importInto(store, mergeWith(read(exportOf(source))));
  expect(brokenInvariants(store.getState().tree)).toEqual([]);
  expect(outlinesIn(store)).toEqual(outlines);
  expect(before.tasks.map(({ id }) => store.task(id))).toEqual(before.tasks);
  expect(read(exportOf(store))).not.toHaveProperty('fault');
  store.travel('undo');
  expect(stateOf(store)).toEqual(before);
}

test('any document survives export and Replace unchanged, and so does a restart', () =>
  forAnyTwoStores(async (source, target) => {
    importInto(target, replaceWith(read(exportOf(source))));
    expect(brokenInvariants(target.getState().tree)).toEqual([]);
    expect(outlinesIn(target)).toEqual(outlinesIn(source));
    expect(stateOf(await target.restart())).toEqual(stateOf(source));
  }));

test('Undo after Replace brings back every record and fold', () =>
  forAnyTwoStores((source, target) => {
    const before = stateOf(target);
    importInto(target, replaceWith(read(exportOf(source))));
    target.travel('undo');
    expect(brokenInvariants(target.getState().tree)).toEqual([]);
    expect(stateOf(target)).toEqual(before);
  }));

test('any document merges with itself without losing a link or an order, and undoes exactly', () =>
  forAnyTwoStores((store) => {
    const { tree } = store.getState();
    expect(countCopies(tree, read(exportOf(store)))).toBe(tree.tasks.size);
    expectMerge(store, store);
  }));

test('so do two documents that share only some ids', () => forAnyTwoStores(expectMerge));
