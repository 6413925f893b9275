import { buildTree, countProblem, findBrokenLinks, type EditContext, type Id, type Records } from '@/tree';
import * as v from 'valibot';
import { RECORDS_PER_STEP, type Steps } from '../steps';
import { decodeText } from './decode';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  isProblem,
  LOST_CHARACTER,
  type Backup,
  type Culprit,
  type Problem,
  type Section,
} from './format';
import { repairRecords } from './repair';
import { BODY, HEADER, LIST, REPEAT, TASK } from './schema';

/** Roughly how much of the time has gone after each stage. */
const PROGRESS = { parsed: 0.1, fields: 0.8, links: 0.85, repaired: 0.9 };

const FIRST_ISSUE = { abortEarly: true };

type Unchecked = Partial<Record<string, unknown>> | null;

function culpritAt(section: Section, index: number, record: unknown): Culprit {
  const label = (record as Unchecked)?.[section === 'lists' ? 'name' : 'title'];
  return { section, index, label: typeof label === 'string' ? label : null };
}

function problemFrom({ path }: v.BaseIssue<unknown>, culprit: Culprit | null): Problem {
  if (!path) return culprit ? { fault: 'notRecord', culprit } : { fault: 'otherFormat' };
  const [{ key, value }] = path;
  return { fault: value === undefined ? 'missingField' : 'badField', field: String(key), culprit };
}

function parseFile(bytes: Uint8Array): v.InferOutput<typeof BODY> | Problem {
  const text = decodeText(bytes);
  let file: Unchecked;
  try {
    file = JSON.parse(text) as Unchecked;
  } catch {
    return { fault: /\S/.test(text) ? 'notJson' : 'empty' };
  }
  if (file?.format !== BACKUP_FORMAT) return { fault: 'otherFormat' };

  if (text.includes(LOST_CHARACTER)) return { fault: 'garbled' };

  // The version comes first, because a newer one may lay out everything else differently.
  const header = v.safeParse(HEADER, file, FIRST_ISSUE);
  if (!header.success) return problemFrom(header.issues[0], null);
  const { version } = header.output;
  if (version > BACKUP_VERSION) return { fault: 'newer', version };

  const body = v.safeParse(BODY, file, FIRST_ISSUE);
  if (!body.success) return problemFrom(body.issues[0], null);
  const count = body.output.tasks.length;
  return countProblem(count) ? { fault: 'tooManyTasks', count } : body.output;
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
export function* readBackup(bytes: Uint8Array, context: EditContext): Steps<Backup | Problem> {
  const file = parseFile(bytes);
  if (isProblem(file)) return file;

  const { exportedAt, ...unchecked } = file;
  const total = file.lists.length + file.tasks.length + file.repeats.length;
  let checked = 0;

  function* checkFields<Output>(
    section: Section,
    schema: v.GenericSchema<unknown, Output>,
  ): Steps<Output[] | Problem> {
    const sound: Output[] = [];
    for (const record of unchecked[section]) {
      if (checked++ % RECORDS_PER_STEP === 0) {
        yield PROGRESS.parsed + ((PROGRESS.fields - PROGRESS.parsed) * checked) / total;
      }
      const result = v.safeParse(schema, record, FIRST_ISSUE);
      if (!result.success) return problemFrom(result.issues[0], culpritAt(section, sound.length, record));
      sound.push(result.output);
    }
    return sound;
  }

  const lists = yield* checkFields('lists', LIST);
  if (isProblem(lists)) return lists;
  const tasks = yield* checkFields('tasks', TASK);
  if (isProblem(tasks)) return tasks;
  const repeats = yield* checkFields('repeats', REPEAT);
  if (isProblem(repeats)) return repeats;
  const broken = linkProblem({ lists, tasks, repeats });
  if (broken) return broken;
  yield PROGRESS.links;

  const records = repairRecords({ lists, tasks, repeats }, context);
  const collapsed = tasks.filter((task) => task.collapsed).map((task) => task.id);
  yield PROGRESS.repaired;
  return { tree: buildTree(records, collapsed), exportedAt };
}
