import { addDays, partsOf, readReminder, wallClockOf, writeReminder, type Dates } from '@/calendar';
import { badFieldIn, isMoment, recordOf, type Field, type Section, type Unchecked } from '@/storage';
import { oneLine } from '@/tree';
import type { BackupField } from './format';

/** Gives a value as the app stores it. One that it cannot read passes through, to be refused. */
type Reader = (value: unknown) => unknown;

const ENDS_IN_OFFSET = /[+-]\d\d:\d\d$/;
const UTC_LENGTH = '2026-03-03T10:00:00.000Z'.length;

/** Other tools put a space for the `T`, or leave the colon out of the offset. */
const respell = (text: string): string => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

/** Timestamps are compared as text, so all are kept in one form. */
function inUtc(text: string): string {
  if (text.length === UTC_LENGTH && text.endsWith('Z') && text.includes('T')) return text;
  const moment = respell(text);
  return isMoment(moment) ? new Date(moment).toISOString() : text;
}

/** A `Z` time is an instant. Any other is a wall clock, and stays that in every zone. */
function asReminder(text: string): string {
  const moment = respell(text);
  if (!isMoment(moment) || ENDS_IN_OFFSET.test(moment)) return moment;
  return writeReminder(moment.endsWith('Z') ? wallClockOf(new Date(moment)) : readReminder(moment));
}

const ifText =
  (read: (text: string) => string): Reader =>
  (value) =>
    typeof value === 'string' ? read(value) : (value ?? null);

export const readTimestamp = ifText(inUtc);

const orAbsent: Reader = (value) => value ?? undefined;

const READERS: Partial<Record<Field, Reader>> = {
  name: ifText(oneLine),
  title: ifText(oneLine),
  notes: (notes) => notes ?? '',
  doneAt: readTimestamp,
  createdAt: readTimestamp,
  updatedAt: readTimestamp,
  reminderAt: ifText(asReminder),
  weekOfMonth: orAbsent,
  movedFrom: orAbsent,
  weekdays(days) {
    if (!Array.isArray(days)) return days ?? null;
    return days.length > 0 ? Array.from(new Set(days)) : null;
  },
};

/** A step's `anchorDay` counts only on the last day of a month that is too short for it. */
function usesAnchorDay({ anchorDay, movedFrom, dueDate, reminderAt }: Dates): boolean {
  const day = movedFrom ?? dueDate ?? (reminderAt && readReminder(reminderAt).day);
  return Boolean(anchorDay && day && partsOf(day).date < anchorDay && partsOf(addDays(day, 1)).date === 1);
}

/** A backup's record as the app stores it, or the first field that is wrong with it. */
export function readRecord(section: Section, given: Unchecked): Unchecked | BackupField {
  const record = recordOf(section, (field) => {
    const read = section === 'tasks' && field === 'anchorDay' ? orAbsent : READERS[field];
    return read ? read(given[field]) : (given[field] ?? null);
  });
  const badField = badFieldIn[section](record);
  if (badField || section !== 'tasks') return badField ?? record;
  if (record.movedFrom && (record.dueDate === null || record.repeatId !== null)) delete record.movedFrom;
  if (record.anchorDay && !usesAnchorDay(record as Unchecked & Dates)) delete record.anchorDay;
  return typeof (given.collapsed ?? false) === 'boolean' ? record : 'collapsed';
}
