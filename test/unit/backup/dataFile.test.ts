import { readDataFile } from '../../../src/features/backup/file/readDataFile';
import { describeMend, explainFailure } from '../../../src/features/backup/phrases';
import { OutOfSpace } from '../../../src/storage';
import { buildTree } from '../../../src/tree';
import frozen from '../../cases/document-v1.json';
import { CONTEXT, read } from '../../support/backups';
import { brokenInvariants, snapshotOf } from '../../support/invariants';
import { documentText } from '../../support/memoryStorage';
import { recordsFrom } from '../../support/plans';

jest.mock('expo-localization', () => jest.requireActual('../../support/britishDevice'));

const WHOLE = documentText(buildTree(frozen));

const saidOf = ({ mends, tree }) => mends.map((mend) => describeMend(mend, tree));

test.each([
  ['whole', WHOLE],
  ['without its last byte', WHOLE.slice(0, -1)],
  ['indented by an editor', JSON.stringify(frozen, null, 2)],
  ['indented, and cut', JSON.stringify(frozen, null, 2).slice(0, -3)],
  ['followed by zeros', WHOLE + '\0'.repeat(4096)],
])('the app’s own data file, %s, imports with nothing lost', (_how, text) => {
  const backup = read(text);
  expect([snapshotOf(backup.tree), backup.mends]).toEqual([snapshotOf(buildTree(frozen)), []]);
});

test.each([
  ['"2026-02-28"', '"2026-02-28', { dueDate: '2026-03-03' }],
  ['"09:00"', '"29:00"', { dueTime: null }],
  ['"notes":"Ref', '"notex":"Ref', { notes: '' }],
  ['"Pay rent"', 'xPay rent"', { title: 'Untitled task' }],
])('%s changed to %s costs that field and no other', (from, to, lost) => {
  const backup = read(WHOLE.replace(from, to));
  const tasks = frozen.tasks.map((task) => (task.id === 'rent' ? { ...task, ...lost } : task));
  expect(snapshotOf(backup.tree)).toEqual(snapshotOf(buildTree({ ...frozen, tasks })));
  expect(saidOf(backup)[0]).toMatch(/^“(Pay rent|Untitled task)” had a value that couldn’t be read/);
});

test('a rule is never guessed at: one without its frequency is named as lost', () => {
  expect(saidOf(read(WHOLE.replace('monthly', 'monthlx')))).toEqual([
    '“Pay rent” lost its repeat. Set it again.',
  ]);
});

test('text that breaks off is kept as far as it goes, and marked', () => {
  const backup = read(WHOLE.slice(0, WHOLE.indexOf(' first')));
  expect(backup.tree.tasks.get('rent').task.notes).toBe('Reference "Flat 2"\nAsk Zoë\ufffd');
  expect(saidOf(backup)).toContain('“Pay rent” has text missing, marked “\ufffd”.');
});

test('a file cut anywhere gives a sound tree with every task whose title had begun', () => {
  for (let length = WHOLE.indexOf('"repeats"'); length < WHOLE.length; length++) {
    const cut = WHOLE.slice(0, length);
    const { tree } = read(cut);
    expect([tree.tasks.size, brokenInvariants(tree)]).toEqual([cut.split('"title":').length - 1, []]);
  }
});

test('a file that has lost its start keeps its tasks and their shape, in one new list', () => {
  const start = WHOLE.indexOf('"tasks"');
  const { tree } = readDataFile('\0'.repeat(start) + WHOLE.slice(start), CONTEXT);
  expect(snapshotOf(tree).lists).toMatchObject([{ name: 'Recovered' }]);
  expect(snapshotOf(tree).tasks.map(({ parentId }) => parentId)).toEqual([null, 'rent', null, 'launch']);
});

test('titles and notes that look like JSON stay text', () => {
  const titles = ['},{"id":"x","title":"y"}', 'ends in },{', 'a "title', ':', 'back\\', '[{'];
  const tree = buildTree(
    recordsFrom({ Home: titles.join('\n') }, Object.fromEntries(titles.map((notes) => [notes, { notes }]))),
  );
  expect(snapshotOf(read(documentText(tree).slice(0, -1)).tree)).toEqual(snapshotOf(tree));
});

test('a file that is cut between two tasks does not pass for a whole one', () => {
  const cut = read(WHOLE.slice(0, WHOLE.lastIndexOf(',{')));
  expect([cut.partial, cut.mends, read(WHOLE).partial]).toEqual([true, [], false]);
});

test('a file with nothing left in it says so', () => {
  expect(readDataFile('\0'.repeat(100), CONTEXT)).toEqual({ fault: 'nothingLeft' });
});

test.each([
  [new OutOfSpace(), 'The device is out of storage space. Free some, then try again.'],
  [
    new Error('Call has been rejected.\n→ Caused by: EROFS (Read-only)'),
    'The device reported: “EROFS (Read-only)”',
  ],
  [null, 'The device gave no reason.'],
])('a failure is explained by its own cause (%#)', (error, cause) =>
  expect(explainFailure(error)).toBe(cause),
);
