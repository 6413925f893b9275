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
  ['truncated', { [main]: CUT, [previous]: OLD }, 'Old', ['wasDamaged']],
  ['empty', { [main]: '', [previous]: OLD }, 'Old', ['wasDamaged']],
  [
    'not UTF-8',
    { [main]: Buffer.from(NEW.replace('"title":"N', '$&é'), 'latin1'), [previous]: OLD },
    'Old',
    ['wasDamaged'],
  ],
  ['missing', { [previous]: OLD }, 'Old', ['wasMissing']],
  ['half replaced', { [next]: NEW, [previous]: OLD }, 'New', []],
])(
  'scenario: with the data file %s, the newest good copy loads, with a notice if it is older',
  async (_case, contents, plan, notices) => {
    const store = await startStore(device(contents));
    expect([planIn(store), store.notices]).toEqual([plan, notices]);
    const restarted = await saveTwice(store);
    expect([planIn(restarted), restarted.notices]).toEqual([plan, []]);
  },
);

test.each([0, 1])(
  'a damaged file outlasts later saves, when %i tries to set it aside fail',
  async (failures) => {
    const storage = device({ [main]: CUT, [previous]: OLD });
    failAt(storage.files, 'rename', failures);
    const store = await saveTwice(await startStore(storage));
    expect(recordsIn(store).lists).toHaveLength(3);
    expect(Object.values(contentsOf(store))).toContain(CUT);
  },
);

describe('beside a good copy', () => {
  const RENT = documentText(
    buildTree(
      recordsFrom({ Home: 'Rent' }, { Rent: { dueDate: '2026-02-28', repeat: { freq: 'monthly' } } }),
    ),
  );

  test.each([
    ['2026-02-28', '2026-22-28'],
    ['2026-02-28', '2026-02-29'],
    ['"notes"', '"notex"'],
    ['"dueDate"', '"dueDatx"'],
    ['"doneAt"', '"doneAx"'],
    ['monthly', 'monthlx'],
    ['"interval":1', '"interval":0'],
    ['#2dd4bf', '#2dd4bx'],
  ])('a file with %s changed to %s is damaged, and outlasts later saves', async (from, to) => {
    const changed = RENT.replace(from, to);
    const store = await startStore(device({ [main]: changed, [previous]: RENT }));
    expect([documentText(store.getState().tree), store.notices]).toEqual([RENT, ['wasDamaged']]);
    expect(Object.values(contentsOf(await saveTwice(store)))).toContain(changed);
  });

  test('a repeat whose rule has lost its id is named as lost, and both files are kept', async () => {
    const changed = RENT.replace('"id":"Rent rule"', '"id":"Rent rulx"');
    const store = await startStore(device({ [main]: changed, [previous]: RENT }));
    expect([store.task('Rent').repeatId, store.notices]).toEqual([null, ['lostRepeat']]);
    await saveTwice(store);
    const kept = (await store.document.setAside.list()).map(({ name, reason }) => [
      reason,
      contentsOf(store)[name],
    ]);
    expect(Object.fromEntries(kept)).toEqual({ damaged: changed, earlier: RENT });
  });
});

test('a U+FFFD that was stored unescaped is not damage', async () => {
  const store = await startStore(device({ [main]: NEW.replace('"title":"N', '$&\ufffd'), [previous]: OLD }));
  expect([planIn(store), store.notices]).toEqual(['N\ufffdew', []]);
});

describe('a read that fails', () => {
  function refusing(name, contents) {
    const storage = device(contents);
    storage.files.onStep = async (step, file) => {
      if (step.startsWith('read') && storage.files.contents.get(file) === contents[name])
        throw new Error('EIO');
    };
    return storage;
  }

  async function afterThreeTries(store) {
    for (let tries = 1; tries < 3; tries++) {
      expect([store.getState().status, await store.document.waysOut()]).toEqual(['unreadable', null]);
      await store.load();
    }
    return store.document.waysOut();
  }

  test('is not damage, moves nothing, and the next try opens the newest tasks', async () => {
    const contents = { [main]: NEW, [previous]: OLD };
    const storage = device(contents);
    failAt(storage.files, 'read', 1);
    const store = await startStore(storage);
    expect([store.getState().status, contentsOf(store)]).toEqual(['unreadable', contents]);
    await store.load();
    expect([planIn(store), store.notices]).toEqual(['New', []]);
  });

  test('three times brings the offer of the older copy, which keeps the unread file', async () => {
    const store = await startStore(refusing(main, { [main]: NEW, [previous]: OLD }));
    const ways = await afterThreeTries(store);
    expect(ways).toMatchObject({ rescue: { kind: 'older', tasks: 1 }, rawFile: null, startAfresh: null });
    await ways.rescue.accept().then(store.load);
    expect([planIn(store), store.notices]).toEqual(['Old', ['openedOlder']]);
    expect(Object.values(contentsOf(await saveTwice(store)))).toContain(NEW);
  });

  test('for good, with no other copy, does not lock the user out', async () => {
    const store = await startStore(refusing(main, { [main]: NEW }));
    await (await afterThreeTries(store)).startAfresh().then(store.load);
    expect(Object.values(contentsOf(await saveTwice(store)))).toContain(NEW);
    expect(recordsIn(store).lists).toHaveLength(2);
  });

  test('on the copy behind a damaged file does not pass for there being no good copy', async () => {
    const store = await startStore(refusing(previous, { [main]: CUT, [previous]: OLD }));
    expect(store.getState().status).toBe('unreadable');
  });

  test('after a failed save stops every write until the file has been read', async () => {
    const store = await startStore(device({ [main]: NEW, [previous]: OLD }));
    store.files.onStep = () => Promise.reject(new Error('EIO'));
    store.commit(addGarden);
    await store.flush();
    expect([store.getState().status, store.commit(addGarden)]).toEqual(['unreadable', { refused: 'gone' }]);
    store.files.onStep = async () => {};
    await store.load();
    expect([planIn(store), store.notices]).toEqual(['New', ['saveFailed']]);
  });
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
  const { rawFile, startAfresh } = await store.document.waysOut();
  expect(Buffer.from(rawFile).toString()).toBe(CUT);
  await startAfresh().then(store.load);
  expect(recordsIn(await saveTwice(store)).lists).toHaveLength(2);
  expect(Object.values(contentsOf(store))).toEqual(expect.arrayContaining(['{', CUT]));
});

test('keeping what can be read gives the count first, and a failed write leaves the choice open', async () => {
  const cut = NEW.slice(0, -1);
  const store = await startStore(device({ [main]: cut, [previous]: '' }));
  failAt(store.files, 'half written', 1);
  await expect((await store.document.waysOut()).rescue.accept()).rejects.toThrow();
  const restarted = await store.restart();
  const { rescue } = await restarted.document.waysOut();
  expect(rescue).toMatchObject({ kind: 'salvage', tasks: 1 });
  await rescue.accept();
  expect([planIn(await restarted.restart()), restarted.notices]).toEqual(['New', ['salvaged']]);
  expect(Object.values(contentsOf(store))).toContain(cut);
});

test('files set aside at the same instant, or by an earlier release, are all listed and all kept', async () => {
  const storage = device({ 'unreadable-1700000000000-tasks.json': 'first' });
  expect((await startStore(storage)).notices).toEqual(['startedAfresh']);
  for (const damage of ['second', 'third']) {
    storage.files.contents.set(main, damage).set(previous, OLD);
    await startStore(storage);
  }
  const listed = await (await startStore(storage)).document.setAside.list();
  expect(listed.map(({ name }) => storage.files.contents.get(name))).toEqual(['third', 'second', 'first']);
});

test('a save that was reported as failed never comes back as the good copy', async () => {
  const store = await startStore(device({ [main]: OLD, [previous]: OLD }));
  failAt(store.files, 'rename', 1);
  store.commit(addGarden);
  expect(await store.flush()).toBe(false);
  store.files.contents.set(main, CUT);
  expect(recordsIn(await store.restart()).lists).toHaveLength(1);
});
