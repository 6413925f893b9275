import { decodeDocument, encodeAhead } from '../../../src/storage';
import {
  applyChange,
  buildTree,
  completeTask,
  deleteTask,
  recordsOf,
  reversed,
  rewriteTask,
} from '../../../src/tree';
import frozen from '../../cases/document-v1.json';
import { expectSame, given } from '../../support/checkedEdits';
import { generateRecords, SHAPES } from '../../support/generateRecords';
import { brokenInvariants } from '../../support/invariants';
import { documentText, memoryFiles, memoryKeyValues } from '../../support/memoryStorage';
import { numbered, NOW } from '../../support/plans';
import { seededRandom } from '../../support/random';
import { foldsIn, planIn } from '../../support/storeChecks';
import { startStore } from '../../support/testStore';

// Phones hold this document under these names. If this fails, add a migration and leave the case as it is.
test('a version 1 document opens for ever', async () => {
  const store = await startStore({
    files: memoryFiles({ 'tasks.json': JSON.stringify(frozen) }),
    keyValues: memoryKeyValues({ 'sprigline/collapsed': '["launch"]' }),
  });
  expect([store.notices, brokenInvariants(store.getState().tree), foldsIn(store)]).toEqual([
    [],
    [],
    ['launch'],
  ]);
  expect(planIn(store, 'home')).toBe('Pay rent\n  [x] Read the meter');
  expect(planIn(store, 'work')).toBe('[x] Launch\n  [x] Send the report');
  expect(frozen.tasks.map(({ id }) => store.task(id))).toMatchObject(frozen.tasks);
  store.commit(completeTask('rent'));
  expect((await store.restart()).task('rent').dueDate).toBe('2026-03-31');
});

test('so does one with the oddest values that an import has ever let in', async () => {
  const [meter, rent, launch, report] = frozen.tasks;
  const odd = {
    ...frozen,
    lists: frozen.lists.map((list, index) => ({
      ...list,
      name: '🌱'.repeat(60),
      color: ['#FfF8', '#11223344'][index],
    })),
    repeats: [
      { ...frozen.repeats[0], freq: 'yearly', interval: 365, anchorMonth: 2 },
      { ...frozen.repeats[1], weekdays: [6, 0] },
    ],
    tasks: [
      {
        ...meter,
        id: ' '.repeat(999),
        position: -Number.MAX_VALUE,
        title: '\0',
        notes: '\ufffd\ud83c\u2028',
      },
      { ...rent, title: '🌱'.repeat(500), dueDate: '9999-12-31', reminderAt: '1000-01-01T00:00-23:59' },
      { ...launch, createdAt: '1000-01-01T00:00:00.000Z', doneAt: '2024-02-29T23:59:59.999Z' },
      { ...report, position: 5e-324, reminderAt: '2026-03-03T09:00:59.123456789+05:45' },
    ],
  };
  const store = await startStore({
    files: memoryFiles({ 'tasks.json': JSON.stringify(odd) }),
    keyValues: memoryKeyValues(),
  });
  expect([{ ...odd, ...recordsOf(store.getState().tree) }, store.notices]).toEqual([odd, []]);
});

test.each(['', '\0\0\0', 'null', '[]', '7', '{}'])('%j is damaged', (text) => {
  expect(decodeDocument(text)).toBe('damaged');
});

test.each([
  { format: 'todo-tree' },
  { version: '1' },
  { lists: {} },
  { tasks: [null] },
  { repeats: [{ id: 1 }] },
])('a document with %j is damaged', (fields) => {
  expect(decodeDocument(JSON.stringify({ ...frozen, ...fields }))).toBe('damaged');
});

test('a document cut off anywhere is damaged', () => {
  const text = documentText(buildTree(frozen));
  const outcomes = Array.from({ length: text.length }, (_, length) => decodeDocument(text.slice(0, length)));
  expect(new Set(outcomes)).toEqual(new Set(['damaged']));
});

test.each(Object.keys(SHAPES))('the text of a large %s document never goes stale between saves', (shape) => {
  const records = generateRecords({ size: 600, shape, listCount: 3 });
  const tree = buildTree(records);
  const random = seededRandom(1);
  const edits = [completeTask, deleteTask, (id) => rewriteTask(id, { title: 'Changed' })];
  expect(brokenInvariants(tree)).toEqual([]);
  for (let round = 0; round < 20; round++) {
    const change = random.pick(edits)(random.pick(records.tasks).id)(tree, { now: NOW });
    for (const step of [change, reversed(change)]) {
      applyChange(tree, step);
      expectSame(decodeDocument(documentText(tree)), recordsOf(tree));
    }
  }
});

test('an edit made while a tree is being encoded ahead is in the next save', () => {
  jest.useFakeTimers();
  const { tree, edit } = given(numbered(400));
  encodeAhead(tree);
  jest.advanceTimersToNextTimer();
  edit(deleteTask('Task 200'));
  jest.runAllTimers();
  jest.useRealTimers();
  expectSame(decodeDocument(documentText(tree)), recordsOf(tree));
});
