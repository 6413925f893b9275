import * as fc from 'fast-check';
import { FILE_NAMES, mendRecords, openRecords } from '../../../src/storage';
import { CONTEXT } from '../../support/backups';
import { brokenInvariants } from '../../support/invariants';
import { EARLIER, recordsFrom } from '../../support/plans';
import { planIn } from '../../support/storeChecks';
import { startStore, storageWith } from '../../support/testStore';

const recordsWith = (fields) => recordsFrom({ Home: 'A\n  B\n    C', Work: 'D' }, fields);

function startFrom(records) {
  const storage = storageWith();
  storage.files.contents.set(
    FILE_NAMES.main,
    JSON.stringify({ format: 'sprigline', version: 1, ...records }),
  );
  return startStore(storage);
}

test.each([
  [{ B: { parentId: 'X' } }, ['lostParent'], { Home: 'A\nB\n  C' }],
  [{ B: { parentId: 'D' } }, ['lostParent'], { Home: 'A\nB\n  C' }],
  [{ B: { parentId: 'B' } }, ['lostParent'], { Home: 'A\nB\n  C' }],
  [{ A: { parentId: 'C' } }, ['lostParent'], { Home: 'A\n  B\n    C' }],
  [{ D: { listId: 'X' } }, ['lostList'], { Recovered: 'D', Work: '' }],
  [{ B: { listId: 'X' } }, ['adjusted'], { Home: 'A\n  B\n    C' }],
  [{ D: { repeatId: 'X' } }, ['lostRepeat'], { Work: 'D' }],
  [{ D: { id: 'A' } }, ['adjusted'], { Work: 'D' }],
  [{ A: { done: true } }, ['adjusted'], { Home: 'A\n  B\n    C' }],
])('%j costs no task, and the notice says %j', async (fields, notices, plans) => {
  const store = await startFrom(recordsWith(fields));
  for (const [running, said] of [
    [store, notices],
    [await store.restart(), []],
  ]) {
    const { tree } = running.getState();
    const plansByName = Array.from(tree.lists, ([id, { list }]) => [list.name, planIn(running, id)]);
    expect(Object.fromEntries(plansByName)).toMatchObject(plans);
    expect([tree.tasks.size, running.notices, brokenInvariants(tree)]).toEqual([4, said, []]);
  }
});

test('any tangle of links is mended in one pass', () => {
  const sound = recordsWith({ D: { dueDate: '2026-03-04', repeat: { freq: 'weekly' } } });
  const links = fc.record({
    id: fc.constantFrom(...'ABCDEF'),
    parentId: fc.constantFrom(null, ...'ABCDEFX'),
    listId: fc.constantFrom('Home', 'Home', 'Work', 'X'),
    repeatId: fc.constantFrom(null, 'X', 'D rule'),
    done: fc.boolean(),
    doneAt: fc.constantFrom(null, EARLIER),
    dueDate: fc.constantFrom(null, '2026-03-04'),
    dueTime: fc.constantFrom(null, null, '09:00'),
  });
  function expectMended(tasks) {
    const { tree, mends } = openRecords({ ...sound, tasks }, CONTEXT);
    expect([brokenInvariants(tree), tree.tasks.size]).toEqual([[], tasks.length]);
    expect(mends.map(({ kind }) => kind)).toEqual(
      mendRecords({ ...sound, tasks }, CONTEXT).mends.map(({ kind }) => kind),
    );
  }
  const allAtOnce = fc.property(fc.array(links), (tangle) =>
    expectMended(tangle.map((fields) => ({ ...sound.tasks[0], ...fields }))),
  );
  const oneAtATime = fc.property(links, fc.nat(7), fc.nat(3), (fields, field, index) => {
    const [key, value] = Object.entries(fields)[field];
    expectMended(sound.tasks.with(index, { ...sound.tasks[index], [key]: value }));
  });
  for (const property of [allAtOnce, oneAtATime]) fc.assert(property, { seed: 1, numRuns: 500 });
});
