import { sizeProblem } from '../../../src/features/backup/file/format';
import { readBackup } from '../../../src/features/backup/file/readBackup';
import { explainProblem } from '../../../src/features/backup/phrases';
import { mergeWith } from '../../../src/features/backup/restore/merge';
import { replaceWith } from '../../../src/features/backup/restore/replace';
import { runPaced } from '../../../src/features/backup/steps';
import { encodeJson } from '../../../src/storage';
import { applyChange, buildTree, LIMITS, MAX_BYTES, NO_RECORDS, sizeOf } from '../../../src/tree';
import { generateRecords } from '../../support/generateRecords';
import { recordsFrom } from '../../support/plans';
import { amount } from '../../support/stress';
import { contentsOf, CONTEXT, exported, read, readEdited } from '../../support/backups';

jest.mock('expo-localization', () => jest.requireActual('../../support/britishDevice'));

function flatList(size, notes = '') {
  const records = recordsFrom({ Home: 'A' });
  const tasks = Array.from({ length: size }, (_, position) => ({
    ...records.tasks[0],
    id: `${position}`,
    position,
    notes,
  }));
  return contentsOf({ ...records, tasks });
}

test('a file of 100 MB is read, and one byte more is refused with the limit', () => {
  expect(sizeProblem(100_000_000)).toBeNull();
  expect(explainProblem(sizeProblem(100_000_001)).cause).toBe('The file is 100.1 MB. The limit is 100 MB.');
});

test('one task too many is refused with the limit, before any task is checked', () => {
  const withBlanks = (count) => readEdited(({ file }) => (file.tasks = Array(count).fill(null)));
  expect(withBlanks(LIMITS.tasks).fault).toBe('notRecord');
  expect(explainProblem(withBlanks(LIMITS.tasks + 1)).cause).toBe(
    'The file holds 100,001 tasks. The limit is 100,000.',
  );
});

test('the longest name, title and notes import, counted in characters', () => {
  const longest = { title: '🌱'.repeat(500), notes: '🌱'.repeat(5000) };
  const { tree } = readEdited(({ home, A }) => {
    home.name = '🌱'.repeat(60);
    Object.assign(A, longest);
  });
  expect(tree.tasks.get('A').task).toMatchObject(longest);
});

test('Merge fills the app to the limit, and no further', () => {
  const { tree } = flatList(LIMITS.tasks - 1);
  expect(mergeWith(flatList(1))(tree, CONTEXT).tasks).toHaveLength(1);
  expect(mergeWith(flatList(2))(tree, CONTEXT)).toEqual({ refused: 'tooManyTasks' });
});

const SIZE = amount({ slice: 1000, full: LIMITS.tasks });

test.each(['mixed', 'deep', 'wide'])(`${SIZE} ordinary tasks, %s, export and import again`, (shape) => {
  const text = exported(contentsOf(generateRecords({ size: SIZE, shape })));
  expect(Buffer.byteLength(text) / SIZE).toBeLessThan(MAX_BYTES / LIMITS.tasks);
  const tree = buildTree(NO_RECORDS);
  applyChange(tree, replaceWith(read(text))(tree, CONTEXT));
  expect(tree.tasks.size).toBe(SIZE);
  // Compared here, because a failing `toBe` would print both files.
  expect(exported({ tree }) === text).toBe(true);
});

describe('with notes of 15,000 bytes on every task', () => {
  const notes = '買'.repeat(LIMITS.notes);

  test('a backup that fits only without indentation is written that way, and imports', () => {
    const text = exported(flatList(6500, notes));
    expect(text.includes('\n{"id":"0","listId":"Home",')).toBe(true);
    expect(sizeProblem(Buffer.byteLength(text))).toBeNull();
    expect(read(text).tree.tasks.size).toBe(6500);
  });

  test('a backup that could not be imported is still written whole', () => {
    expect(JSON.parse(exported(flatList(6600, notes))).tasks).toHaveLength(6600);
  });
});

test.each([36, 400])(
  'the store’s measure bounds the longest records, with ids of %i characters',
  (length) => {
    const [list, parent, child, rule, otherRule] = Array.from('abcde', (letter) => letter.repeat(length));
    const shared = { position: -0.0000012345678901234567, createdAt: '2026-03-03T10:00:00.000Z' };
    const task = {
      ...shared,
      listId: list,
      title: '"🌱\ufffd\ud83c',
      notes: '\0\\\n',
      done: false,
      dueDate: '2026-02-28',
      dueTime: '09:00',
      anchorDay: 31,
      reminderAt: '2026-02-28T09:00:00.123456789+05:30',
      updatedAt: shared.createdAt,
    };
    const moved = { interval: 365, movedFrom: '2026-02-27' };
    const file = {
      format: 'todo-tree',
      version: 1,
      lists: [{ ...shared, id: list, name: 'x', color: '#11223344' }],
      tasks: [
        { ...task, id: parent, repeatId: rule },
        { ...task, id: child, parentId: parent, repeatId: otherRule },
      ],
      repeats: [
        { ...moved, id: rule, freq: 'weekly', weekdays: [0, 1, 2, 3, 4, 5, 6] },
        { ...moved, id: otherRule, freq: 'monthly', weekdays: [5], weekOfMonth: -1 },
      ],
    };
    // Each record is judged alone, so that room to spare in one cannot hide a lack of it in another.
    const spare = [{ lists: [], tasks: [] }, { tasks: [] }, { tasks: file.tasks.slice(0, 1) }, {}].map(
      (part) => {
        const backup = read(encodeJson(JSON.stringify({ ...file, ...part })));
        const recordPerLine = exported(backup).replace(/\n +(?=["\d\]}])|(?<=\n) +|(?<=":) /g, '');
        return sizeOf(backup.tree) - Buffer.byteLength(recordPerLine);
      },
    );
    expect([0, ...spare]).toEqual([0, ...spare].sort((a, b) => a - b));
  },
);

test('a slow check reports rising progress, and lets timers run in between', async () => {
  const bytes = new TextEncoder().encode(exported(flatList(1000)));
  let clock = 0;
  const slowClock = jest.spyOn(Date, 'now').mockImplementation(() => (clock += 60));
  const painted = [];
  const { tree } = await runPaced(readBackup(bytes, CONTEXT), (fraction) =>
    setTimeout(() => painted.push(fraction)),
  );
  slowClock.mockRestore();
  expect(tree.tasks.size).toBe(1000);
  expect(painted.length).toBeGreaterThan(2);
  expect(painted).toEqual(painted.filter((fraction) => fraction > 0 && fraction < 1).sort());
});
