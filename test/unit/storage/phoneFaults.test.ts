// The store over the phone's own adapter, on a file system that fails as each platform's does.
import { dataFiles } from '../../../platform/dataFiles';
import { FILE_NAMES, OutOfSpace } from '../../../src/storage';
import { buildTree, rewriteTask } from '../../../src/tree';
import { exported, read } from '../../support/backups';
import { disk } from '../../support/expoFileSystem';
import { brokenInvariants, snapshotOf } from '../../support/invariants';
import { documentText, memoryKeyValues } from '../../support/memoryStorage';
import { recordsFrom } from '../../support/plans';
import { seededRandom } from '../../support/random';
import { amount } from '../../support/stress';
import { startStore } from '../../support/testStore';
import { wordsOnScreens } from './wordsOnScreens';

jest.mock('expo-file-system', () => jest.requireActual('../../support/expoFileSystem'));
jest.mock('expo-localization', () => jest.requireActual('../../support/britishDevice'));

const { main, next, previous } = FILE_NAMES;
const SYSTEMS = ['android', 'ios'];

const documentWith = (notes) =>
  documentText(
    buildTree(
      recordsFrom(
        { Home: 'A\n  B\n    [x] C\nD', 'Café 🌱': '[x] E\n  [x] F' },
        {
          A: { notes, dueDate: '2026-03-03', repeat: { freq: 'yearly', movedFrom: '2026-03-01' } },
          B: {
            dueDate: '2026-02-28',
            dueTime: '09:30',
            anchorDay: 31,
            reminderAt: '2026-02-28T09:00:00+01:00',
          },
          D: { dueDate: '2026-03-27', repeat: { freq: 'monthly', weekOfMonth: -1 } },
          F: { dueDate: '2026-03-03', repeat: { freq: 'weekly', weekdays: [2, 5] } },
        },
      ),
    ),
  );
const [OLD, NEW] = ['Old', 'New'].map(documentWith);

async function install(system, contents) {
  disk.reset();
  disk.system = system;
  for (const [name, content] of Object.entries(contents)) await dataFiles.write(name, Buffer.from(content));
}

const launch = () => startStore({ files: dataFiles, keyValues: memoryKeyValues() });

function type(store, notes) {
  store.commit(rewriteTask('A', { notes }));
  return store.flush();
}

async function isOnDisk(content) {
  const all = await Promise.all((await dataFiles.list()).map(({ name }) => dataFiles.readBytes(name)));
  return all.some((bytes) => Buffer.from(content).equals(bytes));
}

function expectUsable(store) {
  const { status, tree } = store.getState();
  expect([status, brokenInvariants(tree)]).toEqual(['ready', []]);
  expect(wordsOnScreens(tree)).not.toMatch(/NaN|undefined|Invalid/);
  expect(read(exported({ tree })).tree?.tasks.size).toBe(tree.tasks.size);
}

test.each(SYSTEMS)(
  'two saves on a nearly full %s disk fail for lack of space, and cost nothing',
  async (system) => {
    await install(system, { [main]: NEW, [previous]: OLD });
    const store = await launch();
    const used = disk.used();
    disk.capacity = used + NEW.length / 2;
    expect([await type(store, 'One'), await type(store, 'Two')]).toEqual([false, false]);
    expect(store.saveErrors).toEqual([expect.any(OutOfSpace), expect.any(OutOfSpace)]);
    const restarted = await launch();
    expect([restarted.task('A').notes, restarted.notices, await isOnDisk(OLD), disk.used()]).toEqual([
      'New',
      [],
      true,
      used,
    ]);
  },
);

const CUT = OLD.slice(0, -9);
const TANGLED = NEW.replace('"parentId":"B"', '"parentId":"X"');

const STARTS = [
  ['in order', { [main]: NEW, [previous]: OLD }, []],
  ['half replaced', { [next]: NEW, [previous]: OLD }, []],
  ['with a cut file', { [main]: CUT, [previous]: NEW }, [CUT]],
  ['with a broken link', { [main]: TANGLED, [previous]: OLD }, [TANGLED, OLD]],
];

function fail() {
  throw new Error('EIO');
}

/** What happens at a call, that many calls after the fault began. */
const FAULTS = {
  'one error': (_call, since) => (since === 0 ? fail() : undefined),
  'three errors': (_call, since) => (since < 3 ? fail() : undefined),
  'lasting read errors': (call) => (call === 'text' || call === 'bytes' ? fail() : undefined),
  'short writes': (call) => (call === 'write' ? NEW.length - 9 : undefined),
  'a crash': fail,
};

/** Returns the notes that the user was last told were safe. */
async function launchAndSaveTwice() {
  const store = await launch();
  let promised = 'New';
  for (const notes of ['One', 'Two']) {
    if (store.getState().status === 'unreadable') await store.load();
    if (store.getState().status === 'unreadable') break;
    expectUsable(store);
    expect(store.task('A').notes).toBe(promised);
    if (await type(store, notes)) promised = notes;
  }
  return promised;
}

describe.each(STARTS)('from a folder %s', (_state, contents, mustKeep) => {
  test.each(Object.keys(FAULTS))(
    '%s, from each storage call in turn, cost nothing that was saved',
    async (fault) => {
      for (const system of SYSTEMS) {
        for (let first = 0, calls = 1; first < calls; first++) {
          await install(system, contents);
          calls = 0;
          disk.onCall = (call) => (calls++ < first ? undefined : FAULTS[fault](call, calls - 1 - first));
          const promised = await launchAndSaveTwice();
          disk.onCall = () => {};
          const store = await launch();
          expectUsable(store);
          const kept = await Promise.all(mustKeep.map(isOnDisk));
          expect([system, first, store.task('A').notes, kept.includes(false)]).toEqual([
            system,
            first,
            promised,
            false,
          ]);
        }
      }
    },
  );
});

const CHANGES = amount({ slice: 500, full: 10_000 });
const LIKELY_BYTES = Buffer.from('0123456789ABCDEF"{}[],:\\ -.');

test(`after each of ${CHANGES} one-byte changes the app is usable or asks, and no task or copy is lost`, async () => {
  const outcomes = new Set();
  for (let seed = 0; seed < CHANGES; seed++) {
    const random = seededRandom(seed);
    const changed = Buffer.from(NEW);
    changed[random.between(0, changed.length - 1)] = random.chance(0.5)
      ? random.pick(LIKELY_BYTES)
      : random.between(0, 255);
    const spare = random.chance(0.5);
    await install(random.pick(SYSTEMS), { [main]: changed, ...(spare && { [previous]: OLD }) });

    const store = await launch();
    await (await store.document.waysOut())?.rescue.accept().then(store.load);
    const [outcome = 'unnoticed'] = store.notices;
    outcomes.add(outcome);
    try {
      expectUsable(store);
      expect(store.getState().tree.tasks.size).toBe(6);
      expect([await isOnDisk(changed), await isOnDisk(OLD)]).toEqual([true, spare]);
      const again = await launch();
      expect([again.notices, snapshotOf(again.getState().tree).tasks.length]).toEqual([[], 6]);
    } catch (error) {
      throw new Error(`Seed ${seed}, ${changed}: ${error.message}`, { cause: error });
    }
  }
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['unnoticed', 'wasDamaged', 'salvaged', 'lostList', 'lostRepeat']),
  );
});
