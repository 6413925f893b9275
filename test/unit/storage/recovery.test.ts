import { DOCUMENT_VERSION, FILE_NAMES } from '../../../src/storage';
import { addList, buildTree } from '../../../src/tree';
import { documentText, memoryFiles, memoryKeyValues } from '../../support/memoryStorage';
import { recordsFrom } from '../../support/plans';
import { failAt, planIn, recordsIn } from '../../support/storeChecks';
import { startStore } from '../../support/testStore';

const { main, next, previous } = FILE_NAMES;
const [OLD, NEW] = ['Old', 'New'].map((Home) => documentText(buildTree(recordsFrom({ Home }))));
const CUT = NEW.slice(0, 90);
const addGarden = addList({ name: 'Garden', color: '#123456' });

const device = (contents) => ({ files: memoryFiles(contents), keyValues: memoryKeyValues() });
const contentsOf = (store) => Object.fromEntries(store.files.contents);

async function saveTwice(store) {
  store.commit(addGarden);
  await store.flush();
  store.commit(addGarden);
  return store.restart();
}

test.each([
  ['no file', {}],
  ['a first save that never finished', { [next]: CUT }],
])('%s is a fresh install', async (_case, contents) => {
  const store = await startStore(device(contents));
  expect([store.getState().status, store.notices, recordsIn(store).lists]).toEqual(['ready', [], []]);
  expect(recordsIn(await saveTwice(store)).lists).toHaveLength(2);
});

test('a save keeps the document before it as the spare copy', async () => {
  const store = await startStore(device({ [main]: OLD, [next]: NEW }));
  store.commit(addGarden);
  await store.flush();
  expect(contentsOf(store)).toEqual({ [main]: expect.stringContaining('Garden'), [previous]: OLD });
});

test.each([
  ['truncated', { [main]: CUT, [previous]: OLD }, 'Old'],
  ['empty', { [main]: '', [previous]: OLD }, 'Old'],
  ['missing', { [previous]: OLD }, 'Old'],
  ['half replaced', { [next]: NEW, [previous]: OLD }, 'New'],
])('scenario: with the data file %s, the good copy loads with a notice', async (_case, contents, plan) => {
  const store = await startStore(device(contents));
  expect([planIn(store), store.notices]).toEqual([plan, ['restoredCopy']]);
  const restarted = await saveTwice(store);
  expect([planIn(restarted), restarted.notices]).toEqual([plan, []]);
});

test.each([0, 1])(
  'an unreadable file outlasts later saves, when %i tries to set it aside fail',
  async (failures) => {
    const storage = device({ [main]: CUT, [previous]: OLD });
    failAt(storage.files, 'rename', failures);
    const store = await saveTwice(await startStore(storage));
    expect(recordsIn(store).lists).toHaveLength(3);
    expect(Object.values(contentsOf(store))).toContain(CUT);
  },
);

test('a passing read error does not bring back the older copy', async () => {
  const storage = device({ [main]: NEW, [previous]: OLD });
  failAt(storage.files, 'read', 2);
  const store = await startStore(storage);
  expect([planIn(store), store.notices]).toEqual(['New', []]);
});

test('a lasting read error is never a fresh install, and trying again can succeed', async () => {
  const storage = device({ [main]: NEW });
  failAt(storage.files, 'read');
  const store = await startStore(storage);
  expect(store.getState().status).toBe('damaged');
  failAt(storage.files, 'read', 0);
  await store.load();
  expect(planIn(store)).toBe('New');
});

test.each([
  ['damaged', { [main]: CUT, [previous]: '{' }],
  [
    'newer',
    { [main]: JSON.stringify({ ...JSON.parse(NEW), version: DOCUMENT_VERSION + 1 }), [previous]: OLD },
  ],
])('nothing is written over a %s document', async (status, contents) => {
  const store = await saveTwice(await startStore(device(contents)));
  expect(store.getState().status).toBe(status);
  expect(contentsOf(store)).toEqual(contents);
});

test('with no readable copy, the most text can be shared, and starting afresh keeps every file', async () => {
  const store = await startStore(device({ [main]: '{', [previous]: CUT }));
  expect(await store.document.readRemains()).toBe(CUT);
  await store.startAfresh();
  expect(recordsIn(await saveTwice(store)).lists).toHaveLength(2);
  expect(Object.values(contentsOf(store))).toEqual(expect.arrayContaining(['{', CUT]));
});

test('a save that was reported as failed never comes back as the good copy', async () => {
  const store = await startStore(device({ [main]: OLD, [previous]: OLD }));
  failAt(store.files, 'rename', 1);
  store.commit(addGarden);
  expect(await store.flush()).toBe(false);
  store.files.contents.set(main, CUT);
  expect(recordsIn(await store.restart()).lists).toHaveLength(1);
});
