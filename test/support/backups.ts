import { readBackup } from '../../src/features/backup/file/readBackup';
import { writeBackup } from '../../src/features/backup/file/writeBackup';
import { buildTree } from '../../src/tree';
import { NOW, recordsFrom } from './plans';
import { SUBSTITUTES } from './testStore';

let idsIssued = 0;

export const CONTEXT = { now: NOW, newId: () => `copy-${++idsIssued}`, substitutes: SUBSTITUTES };

export function runAtOnce(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export const contentsOf = (records, folded = []) => ({ tree: buildTree(records, folded) });

export const exported = ({ tree }, now = NOW) => Buffer.from(runAtOnce(writeBackup(tree, now))).toString();

/** Takes text or bytes. */
export const read = (content) => runAtOnce(readBackup(new Uint8Array(Buffer.from(content)), CONTEXT));

export const importInto = (store, edit) => store.commit(edit, { announce: () => 'Imported' });

/** Reads an export of Home (A > B > C, with A repeating monthly) and Work (D) after `edit` has changed it. */
export function readEdited(edit) {
  const records = recordsFrom(
    { Home: 'A\n  B\n    C', Work: 'D' },
    { A: { dueDate: '2026-01-31', repeat: { freq: 'monthly' } } },
  );
  const file = JSON.parse(exported(contentsOf(records)));
  const [A, B, C, D] = file.tasks;
  edit({ file, A, B, C, D, home: file.lists[0], rule: file.repeats[0] });
  return read(JSON.stringify(file));
}
