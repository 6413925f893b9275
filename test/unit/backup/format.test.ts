import { readFileSync } from 'node:fs';
import { writeBackup } from '../../../src/features/backup/file/writeBackup';
import { deleteList, NO_RECORDS } from '../../../src/tree';
import { snapshotOf } from '../../support/invariants';
import { NOW, planOf, recordsFrom } from '../../support/plans';
import { storeGiven } from '../../support/storeChecks';
import { contentsOf, exported, read, runAtOnce } from '../../support/backups';

// People hold files like this one. It must import for ever, so never edit it.
const FROZEN = readFileSync(require.resolve('../../cases/backup-v1.json'), 'utf8');

const meaningOf = ({ tree }) => ({ ...snapshotOf(tree), collapsed: tree.collapsed });

const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

/** The frozen file with the entries of each of its objects rewritten. */
const withEntries = (rewrite) =>
  JSON.stringify(JSON.parse(FROZEN), (_key, value) =>
    value?.id || value?.format ? Object.fromEntries(rewrite(Object.entries(value))) : value,
  );

test('a version 1 backup imports', () => {
  const { tree } = read(FROZEN);
  expect(planOf(tree, 'home')).toEqual([
    'Pay rent',
    '  Check the balance',
    '    [x] Find the card reader',
    'Bins',
  ]);
  expect(planOf(tree, '__proto__')).toEqual(['[x] Café 買い物 🌱', '  [x] {{count}} <b>']);
  expect(tree.tasks.get('rent').task).toMatchObject({
    notes: 'Flat 2\nReference "RENT"',
    dueDate: '2026-02-28',
    dueTime: '09:30',
    reminderAt: '2026-02-28T08:30:00+05:30',
  });
  expect(tree.repeats.get('rent-rule')).toMatchObject({ freq: 'monthly', anchorDay: 31 });
  expect([...tree.collapsed]).toEqual(['balance']);
});

test('it exports again with the same fields in the same order, indented by two', () => {
  const backup = read(FROZEN);
  const text = exported(backup, new Date(backup.exportedAt));
  expect(text).toBe(`${JSON.stringify(JSON.parse(FROZEN), null, 2)}\n`);
});

test.each([
  ['a byte-order mark', `\ufeff${FROZEN}`],
  ['UTF-16, little-endian', utf16(FROZEN)],
  ['UTF-16, big-endian', utf16(FROZEN).swap16()],
  ['CRLF', FROZEN.replaceAll('\n', '\r\n')],
  ['CR', FROZEN.replaceAll('\n', '\r')],
  ['tabs', JSON.stringify(JSON.parse(FROZEN), null, '\t')],
  [
    'escapes for all but ASCII',
    FROZEN.replace(/[^\s -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`),
  ],
  ['keys in reverse', withEntries((entries) => entries.reverse())],
  [
    'records in reverse',
    withEntries((entries) => entries.map(([key, value]) => [key, value?.[0]?.id ? value.reverse() : value])),
  ],
  ['unknown keys', withEntries((entries) => [...entries, ['fault', 'x'], ['__proto__', { done: true }]])],
  ['nulls left out', withEntries((entries) => entries.filter(([, value]) => value !== null))],
])('saved again with %s, it imports like the original', (_how, content) => {
  expect(meaningOf(read(content))).toEqual(meaningOf(read(FROZEN)));
});

test.each([
  ['UTF-8', (text) => text],
  ['UTF-16', utf16],
])('a long %s file keeps the letters that straddle its decoded pieces', (_encoding, save) => {
  const notes = '🌱é買'.repeat(1600);
  const plan = Array.from({ length: 40 }, (_, index) => 'x'.repeat(index + 1));
  const records = recordsFrom(
    { Home: plan.join('\n') },
    Object.fromEntries(plan.map((id) => [id, { notes }])),
  );
  expect(meaningOf(read(save(exported(contentsOf(records)))))).toEqual(meaningOf(contentsOf(records)));
});

test('the optional keys are written only where they are in use, and come back', () => {
  const contents = contentsOf(
    recordsFrom(
      { Home: 'Quiz\nBills\n  Card\nRent' },
      {
        Quiz: { dueDate: '2026-03-27', repeat: { freq: 'monthly', weekOfMonth: -1 } },
        Bills: { dueDate: '2026-03-03', repeat: { freq: 'monthly', movedFrom: '2026-03-01' } },
        Card: { dueDate: '2026-03-04', movedFrom: '2026-02-28', anchorDay: 30 },
        Rent: { dueDate: '2026-03-01', repeat: { freq: 'monthly' } },
      },
    ),
  );
  const file = JSON.parse(exported(contents));
  const extraKeys = (section) =>
    file[section].map((record) =>
      Object.keys(record).filter((key) => !(key in JSON.parse(FROZEN)[section][0])),
    );
  expect(extraKeys('tasks')).toEqual([[], [], ['anchorDay', 'movedFrom'], []]);
  expect(extraKeys('repeats')).toEqual([['weekOfMonth'], ['movedFrom'], []]);
  expect(meaningOf(read(exported(contents)))).toStrictEqual(meaningOf(contents));
});

test('an empty app exports a backup that imports', () => {
  expect(snapshotOf(read(exported(contentsOf(NO_RECORDS))).tree)).toEqual(NO_RECORDS);
});

test('edits made while an export runs do not reach it', async () => {
  const store = await storeGiven('A\n  B');
  const { tree } = store.getState();
  const undisturbed = exported({ tree });
  const steps = writeBackup(tree, NOW);
  steps.next();
  store.setCollapsed(['A'], true);
  store.commit(deleteList('Home'));
  expect(Buffer.from(runAtOnce(steps)).toString()).toBe(undisturbed);
});
