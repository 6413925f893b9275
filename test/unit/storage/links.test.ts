import * as fc from 'fast-check';
import { FILE_NAMES, mendLinks } from '../../../src/storage';
import { findBrokenLinks } from '../../../src/tree';
import { brokenInvariants } from '../../support/invariants';
import { recordsFrom } from '../../support/plans';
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
  ['missingParent', { B: { parentId: 'X' } }, 'Home', 'A\nB\n  C'],
  ['parentInOtherList', { B: { parentId: 'D' } }, 'Home', 'A\nB\n  C'],
  ['cycle', { B: { parentId: 'B' } }, 'Home', 'A\nB\n  C'],
  ['cycle', { A: { parentId: 'C' } }, 'Home', 'A\n  B\n    C'],
  ['missingList', { D: { listId: 'X' } }, 'X', 'D'],
  ['missingRepeat', { D: { repeatId: 'X' } }, 'Work', 'D'],
  ['missingRepeat', { D: { repeatId: 'X', done: true } }, 'Work', '[x] D'],
  ['repeatedId', { D: { id: 'A' } }, 'Work', 'D'],
])('%s, from %j, is mended with a notice and costs no task', async (fault, fields, listId, plan) => {
  const records = recordsWith(fields);
  expect(findBrokenLinks(records)).toMatchObject([{ fault }]);
  const store = await startFrom(records);
  const { tree } = store.getState();
  expect([planIn(store, listId), tree.tasks.size, store.notices]).toEqual([plan, 4, ['mendedLinks']]);
  expect(brokenInvariants(tree)).toEqual([]);
});

test('any tangle of links is mended in one pass', () => {
  const sound = recordsWith({});
  const links = fc.record({
    id: fc.constantFrom(...'ABCDEF'),
    parentId: fc.constantFrom(null, ...'ABCDEFX'),
    listId: fc.constantFrom('Home', 'Home', 'Work', 'X'),
    repeatId: fc.constantFrom(null, 'X'),
  });
  const isMended = fc.property(fc.array(links), (tangle) => {
    const tasks = tangle.map((fields) => ({ ...sound.tasks[0], ...fields }));
    const mended = mendLinks({ ...sound, tasks }, { name: 'Recovered', color: '#123456' });
    expect([findBrokenLinks(mended), mended.tasks.length]).toEqual([[], tasks.length]);
  });
  fc.assert(isMended, { seed: 1, numRuns: 500 });
});
