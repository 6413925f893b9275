import { wallClockOf } from '../../../src/calendar';
import { listsInOrder, repeatOf, visibleRows } from '../../../src/tree';
import { expectSame } from '../../support/checkedEdits';
import { brokenInvariants } from '../../support/invariants';
import { NOW, recordsFrom } from '../../support/plans';
import { seededRandom } from '../../support/random';
import { OPERATIONS } from '../../support/randomOperations';
import { Reference } from '../../support/reference';
import { amount } from '../../support/stress';
import { startStore, storageWith } from '../../support/testStore';

const STEPS_PER_SEED = 500;
const SEEDS = Array.from(
  { length: amount({ slice: 3000, full: 100_000 }) / STEPS_PER_SEED },
  (_, seed) => seed,
);
const WEIGHTED = OPERATIONS.flatMap((operation) => Array(operation.weight).fill(operation));
const HOUR = 3_600_000;

const withoutId = ({ id, ...fields }) => fields;

const asReferenceList = ({ id, name, color }) => ({ id, name, color });

function asReferenceTask(tree, task) {
  const { position, createdAt, updatedAt, reminderAt, repeatId, anchorDay, movedFrom, ...fields } = task;
  return {
    ...fields,
    reminder: reminderAt?.slice(0, 16) ?? null,
    repeat: repeatId && withoutId(repeatOf(tree, task)),
    ownDay: anchorDay ?? null,
    ownDate: movedFrom ?? null,
  };
}

function expectAgreement({ store, reference }) {
  const { tree, history } = store.getState();
  const lists = listsInOrder(tree);
  const tasksShown = (collapsed) =>
    lists.flatMap((list) => visibleRows(list.children, collapsed)).map(({ node }) => node.task);
  const foldsIn = (collapsed) => reference.tasks.map(({ id }) => id).filter((id) => collapsed.has(id));
  const isShown = (task) =>
    !reference
      .lineage(task)
      .slice(1)
      .some(({ id }) => reference.collapsed.has(id));
  const tasks = reference.inOrder();

  expect(brokenInvariants(tree)).toEqual([]);
  expectSame(
    lists.map(({ list }) => asReferenceList(list)),
    reference.lists,
  );
  expectSame(
    tasksShown().map((task) => asReferenceTask(tree, task)),
    tasks,
  );
  expectSame(foldsIn(tree.collapsed), foldsIn(reference.collapsed));
  expectSame(
    tasksShown(tree.collapsed).map(({ id }) => id),
    tasks.filter(isShown).map(({ id }) => id),
  );
  expectSame([history.done.length, history.undone.length], [reference.past.length, reference.future.length]);
}

test.each(SEEDS)(`${STEPS_PER_SEED} random operations agree with the reference, seed %i`, async (seed) => {
  let now = NOW;
  const records = recordsFrom({ Home: '', Work: '' });
  const reference = Object.assign(new Reference(), { lists: records.lists.map(asReferenceList) });
  const run = {
    reference,
    random: seededRandom(seed),
    store: await startStore(storageWith(records), () => now),
  };

  for (let step = 0; step < STEPS_PER_SEED; step++) {
    now = new Date(NOW.getTime() + step * 2 * HOUR);
    const { day, time } = wallClockOf(now);
    Object.assign(reference, { today: day, time, stamp: now.toISOString() });
    const { name, perform } = run.random.pick(WEIGHTED);
    try {
      await perform(run);
      expectAgreement(run);
    } catch (error) {
      throw new Error(`Step ${step}, ${name}: ${error.message}`, { cause: error });
    }
  }
  expect(await run.store.flush()).toBe(true);
});
