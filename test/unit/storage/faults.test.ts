import { FILE_NAMES } from '../../../src/storage';
import { addList, addOutline, completeTask, deleteTask } from '../../../src/tree';
import { topOf } from '../../support/checkedEdits';
import { brokenInvariants } from '../../support/invariants';
import { NOW } from '../../support/plans';
import { seededRandom } from '../../support/random';
import { recordsIn, WITH_UNDO } from '../../support/storeChecks';
import { amount } from '../../support/stress';
import { startStore, storageWith } from '../../support/testStore';

const FAULTS = amount({ slice: 1000, full: 10_000 });
const FAULTS_PER_DEVICE = 10;
const { main, next, previous } = FILE_NAMES;

/** Whether a step fails, once the fault has begun. After a crash, nothing more reaches the disk. */
const KINDS = {
  crash: () => true,
  error: (_step, stepsSince) => stepsSince === 0,
  'two errors': (_step, stepsSince) => stepsSince <= 1,
  'full disk': (step) => step === 'half written',
  'read-only disk': (step) => step !== 'read',
};

/** Lets some steps through, then fails. The result says whether the fault struck. */
function arm({ storage, random, struckAt }, kind) {
  const fault = { struck: false };
  let stepsSince = -random.between(0, 6);
  storage.files.onStep = async (step, name) => {
    const fails = stepsSince >= 0 && KINDS[kind](step, stepsSince);
    stepsSince++;
    if (!fails) return;
    if (!fault.struck) struckAt.add(`${step} ${name}`);
    fault.struck = true;
    throw new Error(kind);
  };
  return fault;
}

function disarm({ storage }) {
  storage.files.onStep = async () => {};
}

const documentIn = (store) => JSON.stringify(recordsIn(store));

function anyChange(store, random) {
  const { lists, tasks } = recordsIn(store);
  const open = random.pick(tasks.filter((task) => !task.done));
  if (lists.length === 0) return addList({ name: 'Home', color: '#123456' });
  if (open && random.chance(0.5)) return random.pick([completeTask, deleteTask])(open.id);
  return addOutline(
    topOf(lists[0].id),
    [0, 1, 2, 1].map((depth) => ({ title: 'Step 🌱', depth })),
  );
}

/** Starts the app, after any number of starts that crash while recovering. */
async function recover(device) {
  while (device.random.chance(0.6)) {
    arm(device, 'crash');
    await startStore(device.storage, device.now);
  }
  disarm(device);
  return startStore(device.storage, device.now);
}

function expectDocument(document, store) {
  expect([store.getState().status, documentIn(store)]).toEqual(['ready', document]);
  expect(brokenInvariants(store.getState().tree)).toEqual([]);
}

/** Saves changes until a fault strikes one. Returns the store that is running afterwards. */
async function sufferFault(device, store) {
  const kind = device.random.pick(['crash', 'crash', ...Object.keys(KINDS)]);
  const before = documentIn(store);
  store.commit(anyChange(store, device.random), WITH_UNDO);
  const after = documentIn(store);
  store.notices.length = 0;
  const fault = arm(device, kind);
  const saved = await store.flush();
  expect(saved || fault.struck).toBe(true);
  if (!fault.struck) return sufferFault(device, store);

  const promised = saved ? after : before;
  if (kind !== 'crash') {
    if (store.getState().status === 'unreadable') await store.load();
    expectDocument(promised, store);
    expect([store.notices.includes('saveFailed'), store.getState().offer === null]).toEqual([!saved, !saved]);
    if (device.random.chance(0.5)) return store;
  }
  const restarted = await recover(device);
  expectDocument(promised, restarted);
  return restarted;
}

/** Nothing is synced to the disk, so a power cut can tear a file that was already renamed. */
async function sufferPowerCut(device, store) {
  const { contents } = device.storage.files;
  disarm(device);
  let before;
  for (let saves = 0; saves < 2; saves++) {
    before = documentIn(store);
    store.commit(anyChange(store, device.random));
    expect(await store.flush()).toBe(true);
  }
  const torn = contents.get(main).slice(0, -device.random.between(1, 99));
  contents.set(main, torn);
  expectDocument(before, await recover(device));
  expect([...contents.values()]).toContain(torn);
}

test(`after each of ${FAULTS} faults the document is the old one or the new one, whole`, async () => {
  const struckAt = new Set();
  for (let seed = 0; seed < FAULTS / FAULTS_PER_DEVICE; seed++) {
    let clock = NOW.getTime();
    const device = {
      storage: storageWith(),
      random: seededRandom(seed),
      now: () => new Date(clock++),
      struckAt,
    };
    let store = await startStore(device.storage, device.now);
    try {
      for (let fault = 0; fault < FAULTS_PER_DEVICE; fault++) store = await sufferFault(device, store);
      await sufferPowerCut(device, store);
    } catch (error) {
      throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
    }
  }

  const onEveryFile = ['read', 'rename', 'destination deleted'].flatMap((step) =>
    [main, next, previous].map((name) => `${step} ${name}`),
  );
  expect(struckAt).toEqual(new Set([...onEveryFile, `write ${next}`, `half written ${next}`]));
});
