import {
  decodeText,
  DOCUMENT_FORMAT,
  isMoment,
  isObject,
  isWithin,
  LOST_CHARACTER,
  repairRecords,
  type MendContext,
  type Section,
  type Unchecked,
} from '@/storage';
import { buildTree, countProblem, findBrokenLinks, type Id, type Records } from '@/tree';
import { RECORDS_PER_STEP, type Steps } from '../steps';
import { findSyntaxFault } from './findSyntaxFault';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  isProblem,
  type Backup,
  type BackupField,
  type Culprit,
  type Problem,
} from './format';
import { readDataFile } from './readDataFile';
import { readRecord, readTimestamp } from './readRecord';

/** Roughly how much of the time has gone after each stage. */
const PROGRESS = { parsed: 0.1, fields: 0.8, links: 0.85, repaired: 0.9 };

const START_OF_DATA_FILE = new RegExp(`^\\s*\\{\\s*"format":\\s*"${DOCUMENT_FORMAT}"`);

const SECTIONS = ['lists', 'tasks', 'repeats'] as const;

/** A backup whose records are still to be checked. */
type Envelope = Record<Section, unknown[]> & Pick<Backup, 'exportedAt'>;

function culpritAt(section: Section, index: number, record: unknown): Culprit {
  const label = isObject(record) && record[section === 'lists' ? 'name' : 'title'];
  return { section, index, label: typeof label === 'string' ? label : null };
}

const fieldProblem = (owner: Unchecked, field: BackupField, culprit: Culprit | null = null): Problem => ({
  fault: owner[field] === undefined ? 'missingField' : 'badField',
  field,
  culprit,
});

function syntaxProblem(text: string): Problem {
  const opening = /\S/.exec(text)?.[0];
  if (!opening) return { fault: 'empty' };
  const meantAsJson = opening === '{' || text.includes(`"${BACKUP_FORMAT}"`);
  const fault = meantAsJson && findSyntaxFault(text);
  return fault ? { fault: 'syntax', ...fault } : { fault: 'notJson' };
}

function checkEnvelope(file: Unchecked): Envelope | Problem {
  // The version comes first, because a newer one may lay out everything else differently.
  const { version } = file;
  if (!isWithin(version, 1, Infinity)) return fieldProblem(file, 'version');
  if (version > BACKUP_VERSION) return { fault: 'newer', version };

  const exportedAt = readTimestamp(file.exportedAt);
  if (exportedAt !== null && !isMoment(exportedAt)) return fieldProblem(file, 'exportedAt');
  const notArray = SECTIONS.find((section) => !Array.isArray(file[section]));
  if (notArray) return fieldProblem(file, notArray);
  const { lists, tasks, repeats } = file as Envelope;
  if (countProblem(tasks.length)) return { fault: 'tooManyTasks', count: tasks.length };
  return { lists, tasks, repeats, exportedAt };
}

function parseFile(bytes: Uint8Array, context: MendContext): Envelope | Backup | Problem {
  const text = decodeText(bytes);
  let file: Unchecked | null;
  try {
    file = JSON.parse(text) as Unchecked | null;
  } catch {
    return START_OF_DATA_FILE.test(text) ? readDataFile(text, context) : syntaxProblem(text);
  }
  if (file?.format === DOCUMENT_FORMAT) return readDataFile(text, context);
  if (file?.format !== BACKUP_FORMAT) return { fault: 'otherFormat' };
  return text.includes(LOST_CHARACTER) ? { fault: 'garbled' } : checkEnvelope(file);
}

function* readRecords(file: Envelope): Steps<Records | Problem> {
  const total = file.lists.length + file.tasks.length + file.repeats.length;
  const records: Record<Section, readonly unknown[]> = { ...file };
  let checked = 0;
  for (const section of SECTIONS) {
    const sound: Unchecked[] = [];
    for (const given of file[section]) {
      if (checked++ % RECORDS_PER_STEP === 0) {
        yield PROGRESS.parsed + ((PROGRESS.fields - PROGRESS.parsed) * checked) / total;
      }
      if (!isObject(given)) return { fault: 'notRecord', culprit: culpritAt(section, sound.length, given) };
      const record = readRecord(section, given);
      if (typeof record === 'string')
        return fieldProblem(given, record, culpritAt(section, sound.length, given));
      sound.push(record);
    }
    records[section] = sound;
  }
  return records as Records;
}

function linkProblem(records: Records): Problem | null {
  for (const section of ['lists', 'repeats'] as const) {
    const ids = new Set<Id>();
    const index = records[section].findIndex(({ id }, earlier) => ids.add(id).size === earlier);
    if (index >= 0)
      return { fault: 'repeatedId', culprit: culpritAt(section, index, records[section][index]) };
  }
  const [link] = findBrokenLinks(records);
  if (!link) return null;
  return { fault: link.fault, culprit: culpritAt('tasks', link.index, records.tasks[link.index]) };
}

/** Checks the whole file, and gives what it holds or the first thing that is wrong with it. */
export function* readBackup(bytes: Uint8Array, context: MendContext): Steps<Backup | Problem> {
  const file = parseFile(bytes, context);
  if (isProblem(file) || 'tree' in file) return file;

  const records = yield* readRecords(file);
  if (isProblem(records)) return records;
  const broken = linkProblem(records);
  if (broken) return broken;
  yield PROGRESS.links;

  const repaired = repairRecords(records, context);
  const folded = records.tasks.filter((_, index) => (file.tasks[index] as Unchecked).collapsed);
  yield PROGRESS.repaired;
  return {
    tree: buildTree(
      repaired,
      folded.map(({ id }) => id),
    ),
    exportedAt: file.exportedAt,
    mends: [],
  };
}
