import {
  FREQUENCIES,
  isDay,
  isTime,
  MAX_INTERVAL,
  readReminder,
  wallClockOf,
  WEEKS_OF_MONTH,
  writeReminder,
} from '@/calendar';
import { nameProblem, notesProblem, oneLine, titleProblem, type Refusal } from '@/tree';
import * as v from 'valibot';

const MOMENT_SHAPE =
  /^\d{4}-\d\d-\d\dT(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-](?:[01]\d|2[0-3]):[0-5]\d)?$/;
const ENDS_IN_OFFSET = /[+-]\d\d:\d\d$/;
const UTC_LENGTH = '2026-03-03T10:00:00.000Z'.length;

/** Other tools put a space for the `T`, or leave the colon out of the offset. */
const respell = (text: string): string => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

// `Date` would take 31 February for a day in March.
const isMoment = (text: string): boolean => MOMENT_SHAPE.test(text) && isDay(text.slice(0, 10));

/** Timestamps are compared as text, so all are kept in one form. Null if it names no instant. */
function inUtc(text: string): string | null {
  if (text.length === UTC_LENGTH && text.endsWith('Z') && isMoment(text)) return text;
  const moment = respell(text);
  if (!isMoment(moment)) return null;
  const utc = new Date(moment).toISOString();
  return isMoment(utc) ? utc : null;
}

/** A `Z` time is an instant. Any other is a wall clock, and stays that in every zone. */
function asReminder(text: string): string {
  if (ENDS_IN_OFFSET.test(text)) return text;
  return writeReminder(text.endsWith('Z') ? wallClockOf(new Date(text)) : readReminder(text));
}

const without = (problemOf: (text: string) => Refusal | null) => v.check((text: string) => !problemOf(text));
const between = (low: number, high: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(low), v.maxValue(high));
const orNull = <Schema extends v.GenericSchema>(schema: Schema) => v.optional(v.nullable(schema), null);

const id = v.pipe(v.string(), v.nonEmpty());
const position = v.pipe(v.number(), v.finite());
const timestamp = v.pipe(v.string(), v.transform(inUtc), v.string());

// Their items are checked one by one, in steps.
const records = v.custom<unknown[]>(Array.isArray);

export const HEADER = v.object({ version: between(1, Infinity) });

export const BODY = v.object({
  exportedAt: orNull(timestamp),
  lists: records,
  tasks: records,
  repeats: records,
});

export const LIST = v.object({
  id,
  name: v.pipe(v.string(), v.transform(oneLine), without(nameProblem)),
  color: v.pipe(v.string(), v.hexColor()),
  position,
  createdAt: timestamp,
});

/** Without `notificationId`, which means nothing on another device or a later day. */
export const TASK = v.object({
  id,
  listId: id,
  parentId: orNull(id),
  position,
  title: v.pipe(v.string(), v.transform(oneLine), without(titleProblem)),
  notes: v.nullish(v.pipe(v.string(), without(notesProblem)), ''),
  done: v.boolean(),
  doneAt: orNull(timestamp),
  collapsed: v.nullish(v.boolean(), false),
  dueDate: orNull(v.pipe(v.string(), v.check(isDay))),
  dueTime: orNull(v.pipe(v.string(), v.check(isTime))),
  reminderAt: orNull(v.pipe(v.string(), v.transform(respell), v.check(isMoment), v.transform(asReminder))),
  anchorDay: v.optional(between(1, 31)),
  repeatId: orNull(id),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const weekdays = v.pipe(
  v.array(between(0, 6)),
  v.transform((days) => Array.from(new Set(days))),
);

export const REPEAT = v.object({
  id,
  freq: v.picklist(FREQUENCIES),
  interval: between(1, MAX_INTERVAL),
  weekdays: orNull(weekdays),
  anchorDay: orNull(between(1, 31)),
  anchorMonth: orNull(between(1, 12)),
  weekOfMonth: v.optional(v.picklist(WEEKS_OF_MONTH)),
  movedFrom: v.optional(v.pipe(v.string(), v.check(isDay))),
});

type FieldOf<Schema> = Schema extends { entries: infer Entries } ? keyof Entries : never;

export type Field = FieldOf<typeof HEADER | typeof BODY | typeof LIST | typeof TASK | typeof REPEAT>;
