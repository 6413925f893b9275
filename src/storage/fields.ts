// What each field of a record may hold, for loading, salvage and import alike.
// They run on every task at launch, so they are plain comparisons and not a schema.
import { FREQUENCIES, isDay, isTime, MAX_INTERVAL, WEEKS_OF_MONTH } from '@/calendar';
import {
  LIMITS,
  nameProblem,
  notesProblem,
  titleProblem,
  type Records,
  type RepeatRule,
  type Task,
  type TaskList,
} from '@/tree';

export type Section = keyof Records;

/** A JSON object, of which nothing more is known. */
export type Unchecked = Partial<Record<string, unknown>>;

const FIELDS = {
  lists: ['id', 'name', 'color', 'position', 'createdAt'],
  tasks: [
    'id',
    'listId',
    'parentId',
    'position',
    'title',
    'notes',
    'done',
    'doneAt',
    'dueDate',
    'dueTime',
    'anchorDay',
    'movedFrom',
    'reminderAt',
    'repeatId',
    'createdAt',
    'updatedAt',
  ],
  repeats: ['id', 'freq', 'interval', 'weekdays', 'anchorDay', 'anchorMonth', 'weekOfMonth', 'movedFrom'],
} as const satisfies { [S in Section]: (keyof Records[S][number])[] };

export type Field = (typeof FIELDS)[Section][number];

/** A record with the section's own fields and no others. One whose value is undefined is left out. */
export function recordOf(section: Section, valueOf: (field: Field) => unknown): Unchecked {
  const record: Unchecked = {};
  for (const field of FIELDS[section]) {
    const value = valueOf(field);
    if (value !== undefined) record[field] = value;
  }
  return record;
}

export const isObject = (value: unknown): value is Unchecked => typeof value === 'object' && value !== null;

const HEX_COLOR = /^#(?:[\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i;
const DAY_THEN_TIME =
  /^\d\d\d\d-\d\d-\d\dT(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-](?:[01]\d|2[0-3]):[0-5]\d)?$/;

/** Most timestamps are as the app writes them, on a day that every month has. */
const USUAL_MOMENT =
  /^20\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d\d\dZ$/;

/** Many tasks share few days, and asking the calendar is the dearest part of a check. */
const realDays = new Set<unknown>();

function isRealDay(value: unknown): boolean {
  if (realDays.has(value)) return true;
  if (typeof value !== 'string' || !isDay(value)) return false;
  realDays.add(value);
  return true;
}

/** An ISO date and time. `Date` would take 31 February for a day in March. */
export const isMoment = (value: unknown): value is string =>
  typeof value === 'string' &&
  (USUAL_MOMENT.test(value) || (DAY_THEN_TIME.test(value) && isRealDay(value.slice(0, 10))));

export const isWithin = (value: unknown, low: number, high: number): value is number =>
  typeof value === 'number' && Number.isInteger(value) && value >= low && value <= high;

const isId = (value: unknown): boolean => typeof value === 'string' && value !== '';

/** Short, and it starts with a sign that shows. */
const isUsualTitle = (title: string): boolean => title.length <= LIMITS.title && title > '!' && title < '~';

const isAmong = (value: unknown, allowed: readonly unknown[]): boolean => allowed.includes(value);

const areWeekdays = (value: unknown): value is number[] =>
  Array.isArray(value) &&
  value.length > 0 &&
  value.every((day, index) => isWithin(day, 0, 6) && value.indexOf(day) === index);

function badListField({ id, name, color, position, createdAt }: Unchecked): keyof TaskList | null {
  if (!isId(id)) return 'id';
  if (typeof name !== 'string' || nameProblem(name)) return 'name';
  if (typeof color !== 'string' || !HEX_COLOR.test(color)) return 'color';
  if (!Number.isFinite(position)) return 'position';
  return isMoment(createdAt) ? null : 'createdAt';
}

function badTaskField(task: Unchecked): keyof Task | null {
  const { parentId, title, notes, doneAt, dueDate, dueTime, reminderAt, repeatId, updatedAt } = task;
  if (!isId(task.id)) return 'id';
  if (!isId(task.listId)) return 'listId';
  if (parentId !== null && !isId(parentId)) return 'parentId';
  if (!Number.isFinite(task.position)) return 'position';
  if (typeof title !== 'string' || (!isUsualTitle(title) && titleProblem(title))) return 'title';
  if (notes !== '' && (typeof notes !== 'string' || notesProblem(notes))) return 'notes';
  if (typeof task.done !== 'boolean') return 'done';
  if (dueDate !== null && !isRealDay(dueDate)) return 'dueDate';
  if (dueTime !== null && (typeof dueTime !== 'string' || !isTime(dueTime))) return 'dueTime';
  if (task.anchorDay !== undefined && !isWithin(task.anchorDay, 1, 31)) return 'anchorDay';
  if (task.movedFrom !== undefined && !isRealDay(task.movedFrom)) return 'movedFrom';
  if (reminderAt !== null && !isMoment(reminderAt)) return 'reminderAt';
  if (repeatId !== null && !isId(repeatId)) return 'repeatId';
  if (!isMoment(task.createdAt)) return 'createdAt';
  if (updatedAt !== task.createdAt && !isMoment(updatedAt)) return 'updatedAt';
  return doneAt === null || doneAt === updatedAt || isMoment(doneAt) ? null : 'doneAt';
}

function badRuleField(rule: Unchecked): keyof RepeatRule | null {
  const { weekdays, anchorDay, anchorMonth, weekOfMonth, movedFrom } = rule;
  if (!isId(rule.id)) return 'id';
  if (!isAmong(rule.freq, FREQUENCIES)) return 'freq';
  if (!isWithin(rule.interval, 1, MAX_INTERVAL)) return 'interval';
  if (weekdays !== null && !areWeekdays(weekdays)) return 'weekdays';
  if (anchorDay !== null && !isWithin(anchorDay, 1, 31)) return 'anchorDay';
  if (anchorMonth !== null && !isWithin(anchorMonth, 1, 12)) return 'anchorMonth';
  const namesOneDay = isAmong(weekOfMonth, WEEKS_OF_MONTH) && weekdays?.length === 1;
  if (weekOfMonth !== undefined && !namesOneDay) return 'weekOfMonth';
  return movedFrom === undefined || isRealDay(movedFrom) ? null : 'movedFrom';
}

/** The first field of a record that is missing, or holds a value that the app cannot use. */
export const badFieldIn = { lists: badListField, tasks: badTaskField, repeats: badRuleField };
