import { AFTER_PAINT_MS } from '../../../src/state/workQueue';
import { FILE_NAMES } from '../../../src/storage';
import { addOutline, addTask, completeTask, deleteTask, moveTask, reopenTask } from '../../../src/tree';
import { topOf } from '../../support/checkedEdits';
import { failAt, foldsIn, holdWrites, planIn, storeGiven, WITH_UNDO } from '../../support/storeChecks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const afterPaint = () => jest.advanceTimersByTimeAsync(AFTER_PAINT_MS);

async function watched(plan) {
  const store = await storeGiven(plan);
  const seen = [];
  store.subscribe(() => seen.push(planIn(store)));
  return { store, seen, write: jest.spyOn(store.files, 'write') };
}

test('a change and its undo each notify once, with the whole branch, and save once, after the paint', async () => {
  const { store, seen, write } = await watched('A\n  B\n    C');
  store.commit(completeTask('A'), WITH_UNDO);
  expect(write).not.toHaveBeenCalled();
  await afterPaint();
  expect(write).toHaveBeenCalledTimes(1);
  store.undo();
  await jest.runAllTimersAsync();
  expect(write).toHaveBeenCalledTimes(2);
  expect(seen).toEqual(['[x] A\n  [x] B\n    [x] C', 'A\n  B\n    C']);
});

test('a refused or empty edit neither notifies nor saves', async () => {
  const { store, seen, write } = await watched('A');
  store.commit(completeTask('X'));
  store.commit(reopenTask('A'));
  await afterPaint();
  expect(seen).toEqual([]);
  expect(write).not.toHaveBeenCalled();
});

test('changes within one frame share a save', async () => {
  const { store, write } = await watched('A\nB');
  store.commit(completeTask('A'));
  store.commit(completeTask('B'));
  expect(planIn(await store.restart())).toBe('[x] A\n[x] B');
  expect(write).toHaveBeenCalledTimes(1);
});

test('appending a task renews the shape', async () => {
  const store = await storeGiven('A');
  const { shape } = store.getState();
  store.commit(addTask({ listId: 'Home', parentId: null }, { title: 'B' }));
  expect(store.getState().shape).not.toBe(shape);
  await store.flush();
});

test('a tick keeps the shape, a fold keeps the tree, and a delete renews both', async () => {
  const store = await storeGiven('A\n  B');
  const renewed = [];
  const kinds = [];
  store.subscribe((state, previous) =>
    renewed.push(['tree', 'shape'].filter((key) => state[key] !== previous[key])),
  );
  store.onTreeChange(({ last }) => kinds.push(last.change.kind));
  store.commit(completeTask('B'));
  store.fold([['A', true]]);
  store.commit(deleteTask('B'));
  expect(renewed).toEqual([['tree'], ['shape'], ['tree', 'shape']]);
  expect(kinds).toEqual(['complete', 'delete']);
});

test('scenario: an add during the slow save of a drag keeps both', async () => {
  const { store, write } = await watched('A\nB\nC');
  const release = holdWrites(store.files);
  store.commit(moveTask('C', topOf('Home', 'A')));
  await afterPaint();
  store.commit(addTask(topOf('Home'), { title: 'D' }));
  await afterPaint();
  expect(write).toHaveBeenCalledTimes(1);
  release();
  expect(planIn(await store.restart())).toBe('C\nA\nB\nD');
});

test('scenario: two pasted parents with the same name keep their own children after a restart', async () => {
  const store = await storeGiven('');
  const typed = ['abcdef', 'fedcba'].flatMap((steps) => ['Day', ...Array.from(steps, (step) => `  ${step}`)]);
  store.commit(
    addOutline(
      topOf('Home'),
      typed.map((title) => ({ title, depth: title === 'Day' ? 0 : 1 })),
    ),
  );
  expect(planIn(await store.restart())).toBe(typed.join('\n'));
});

test('a save that is on disk but for its last rename counts as saved, and can still be undone', async () => {
  const store = await storeGiven('A\nB');
  store.files.onStep = async (step, name) => {
    if (step === 'rename' && name === FILE_NAMES.next) throw new Error('Busy');
  };
  store.commit(deleteTask('A'), WITH_UNDO);
  expect([await store.flush(), store.notices, planIn(store)]).toEqual([true, [], 'B']);
  failAt(store.files, 'rename', 0);
  store.undo();
  expect(planIn(await store.restart())).toBe('A\nB');
});

describe('a failed write', () => {
  test('is reported, reloads the file, ends the offer and lets the next change save', async () => {
    const store = await storeGiven('A\nB');
    failAt(store.files, 'half written', 1);
    store.commit(deleteTask('A'), WITH_UNDO);
    expect(await store.flush()).toBe(false);
    expect([store.notices, planIn(store), store.getState().offer]).toEqual([['saveFailed'], 'A\nB', null]);
    store.commit(completeTask('B'));
    expect(planIn(await store.restart())).toBe('A\n[x] B');
  });

  test('does not stop later saves when a listener throws at the reload', async () => {
    const store = await storeGiven('A');
    failAt(store.files, 'write', 1);
    store.commit(deleteTask('A'));
    const unsubscribe = store.subscribe(() => {
      throw new Error('Broken listener');
    });
    await expect(store.flush()).rejects.toThrow('Broken listener');
    unsubscribe();
    store.commit(completeTask('A'));
    expect(planIn(await store.restart())).toBe('[x] A');
  });

  test('drops the saves queued behind it', async () => {
    const { store, write } = await watched('A\nB');
    const release = holdWrites(store.files);
    store.commit(completeTask('A'));
    await afterPaint();
    store.commit(completeTask('B'));
    release(new Error('Disk full'));
    await jest.runAllTimersAsync();
    expect([store.notices, planIn(store)]).toEqual([['saveFailed'], 'A\nB']);
    expect(write).toHaveBeenCalledTimes(1);
  });

  test('leaves the folds that belong to the old document', async () => {
    const store = await storeGiven('A\n  B\nC');
    failAt(store.files, 'write');
    store.commit(deleteTask('C'), { folds: [['A', true]] });
    expect([foldsIn(await store.restart()), foldsIn(store)]).toEqual([[], []]);
  });
});
