import { AFTER_PAINT_MS, LONGEST_WAIT_MS } from '../../../src/state/workQueue';
import { FILE_NAMES } from '../../../src/storage';
import { addOutline, addTask, completeTask, deleteTask, moveTask, reopenTask } from '../../../src/tree';
import { topOf, under } from '../../support/checkedEdits';
import { numbered } from '../../support/plans';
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
  store.travel('undo');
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

test('every change and fold gives a new tree, and only those that alter the rows a new shape', async () => {
  const store = await storeGiven('A\n  B');
  const reshaped = [];
  const kinds = [];
  store.subscribe(
    ({ tree }, previous) =>
      tree !== previous.tree && reshaped.push(tree.shapeVersion > previous.tree.shapeVersion),
  );
  store.onChange(({ change }) => kinds.push(change.kind));
  store.commit(completeTask('B'));
  store.setCollapsed(['A'], true);
  store.commit(deleteTask('B'));
  store.commit(addTask(topOf('Home'), { title: 'C' }));
  expect(reshaped).toEqual([false, true, true, true]);
  expect(kinds).toEqual(['complete', 'delete', 'add']);
});

test('a large document is saved when a run of ticks pauses, and now and then if it never does', async () => {
  const store = await storeGiven(numbered(5000));
  const write = jest.spyOn(store.files, 'write');
  const tickFor = async (ms) => {
    for (let elapsed = 0; elapsed < ms; elapsed += 200) {
      store.commit((store.task('Task 0').done ? reopenTask : completeTask)('Task 0'));
      await jest.advanceTimersByTimeAsync(200);
    }
  };
  await tickFor(2000);
  expect(write).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(700);
  expect(write).toHaveBeenCalledTimes(1);
  await tickFor(LONGEST_WAIT_MS);
  expect(write).toHaveBeenCalledTimes(2);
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
  store.travel('undo');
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
    store.setCollapsed(['A'], true);
    await store.flush();
    failAt(store.files, 'write');
    store.commit(moveTask('C', under('A')));
    expect([foldsIn(await store.restart()), foldsIn(store)]).toEqual([['A'], ['A']]);
  });

  test('takes the history back to the last good save, so that a failed Undo can be tried again', async () => {
    const store = await storeGiven('A\nB');
    store.commit(deleteTask('A'), WITH_UNDO);
    await store.flush();
    failAt(store.files, 'write', 1);
    store.travel('undo');
    await store.flush();
    expect([planIn(store), store.getState().offer]).toMatchObject([
      'B',
      { message: 'Changed', direction: 'undo' },
    ]);
    store.travel('undo');
    expect(planIn(await store.restart())).toBe('A\nB');
  });

  test('hands back the text of every change that it lost, latest first, and of no other', async () => {
    const store = await storeGiven('');
    const lost = [];
    const add = (title) =>
      store.commit(addTask(topOf('Home'), { title }), { onLost: () => lost.push(title) });
    const release = holdWrites(store.files);
    add('Saved');
    await afterPaint();
    add('Typed during that save');
    failAt(store.files, 'write');
    release();
    add('Typed after it');
    await store.flush();
    expect([planIn(store), lost]).toEqual(['Saved', ['Typed after it', 'Typed during that save']]);
    expect(store.getState().history.done).toHaveLength(1);
  });
});
