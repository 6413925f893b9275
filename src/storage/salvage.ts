import type { Id, Records } from '@/tree';
import { LOST_CHARACTER } from './bytes';
import { badFieldIn, isObject, recordOf, type Section, type Unchecked } from './fields';
import { parseDocument } from './format';
import { mendRecords, type MendContext, type Mended } from './mend';
import { mendsOf } from './notices';
import { scanRecords } from './scan';

export interface Salvaged extends Mended {
  /** The text was cut or broken, and may have held more records. */
  readonly partial: boolean;
}

const lacksLetters = (text: unknown): boolean => typeof text === 'string' && text.includes(LOST_CHARACTER);

function parseSections(text: string): Record<Section, Unchecked[]> | null {
  const { lists, tasks, repeats } = parseDocument(text);
  const holdsObjects = (value: unknown): value is Unchecked[] =>
    Array.isArray(value) && value.every(isObject);
  return holdsObjects(lists) && holdsObjects(tasks) && holdsObjects(repeats)
    ? { lists, tasks, repeats }
    : null;
}

/** What a field becomes when its value is lost. A made-up link is then mended like any broken one. */
function substituteFor(field: string, record: Unchecked, { now, newId, substitutes }: MendContext): unknown {
  if (field === 'id' || field === 'listId') return newId();
  const values: Unchecked = {
    ...substitutes.list,
    title: substitutes.title,
    notes: '',
    position: 0,
    done: typeof record.doneAt === 'string',
    createdAt: now.toISOString(),
    updatedAt: record.createdAt,
  };
  return values[field] ?? null;
}

/** Null for a record that nothing can make usable, such as a rule without its frequency. */
function withUsableFields(section: Section, found: Unchecked, context: MendContext): Unchecked | null {
  const badField = badFieldIn[section];
  let record: Unchecked | undefined = found;
  for (let field = badField(record); field; field = badField(record)) {
    const substitute = substituteFor(field, record, context);
    const attempts: Unchecked[] = [
      { ...record, [field]: substitute },
      { ...record, [field]: undefined },
    ];
    record = attempts.find((attempt) => badField(attempt) !== field);
    if (!record) return null;
  }
  return record;
}

/** Whatever can still be read in the text of a data file. A bad field costs that field, and not its task. */
export function salvage(text: string, context: MendContext): Salvaged {
  const parsed = parseSections(text);
  const sections = parsed ?? scanRecords(text);
  const lostValue: { id: Id }[] = [];
  const lostLetters: { id: Id }[] = [];

  const usable = <S extends Section>(section: S) =>
    sections[section].flatMap((found) => {
      const fields = withUsableFields(section, found, context);
      if (!fields) return [];
      const record = recordOf(section, (field) => fields[field]) as Unchecked & Records[S][number];
      if (fields !== found) lostValue.push(record);
      if ([fields.name, fields.title, fields.notes].some(lacksLetters)) lostLetters.push(record);
      return [record];
    });

  const { records, mends } = mendRecords(
    { lists: usable('lists'), tasks: usable('tasks'), repeats: usable('repeats') },
    context,
  );
  return {
    records,
    partial: !parsed,
    mends: mendsOf('lostValue', lostValue).concat(mendsOf('lostLetters', lostLetters), mends),
  };
}
