import { daysBetween, type Day } from './day';
import type { Repeat } from './repeat';
import { fitsRepeat } from './series';
import { dueClock, MINUTES_PER_DAY, minutesBetween, readReminder, shiftReminder, type Time } from './time';

export interface Dates {
  readonly dueDate: Day | null;
  readonly dueTime: Time | null;
  readonly reminderAt: string | null;
  /** A step of a monthly or yearly task keeps its own day here, only while a short month lacks that day. */
  readonly anchorDay?: number;
  /** A step of a repeating task keeps its own date here, only while it is put off. */
  readonly movedFrom?: Day;
}

export interface Schedule extends Dates {
  readonly repeat: Repeat | null;
}

export const NO_SCHEDULE: Schedule = { dueDate: null, dueTime: null, reminderAt: null, repeat: null };

/** The present occurrence has been moved to a day that its rule does not have. */
export const isOffItsRule = ({ dueDate, repeat }: Schedule): boolean =>
  dueDate !== null && repeat?.movedFrom !== undefined && !fitsRepeat(repeat, dueDate, dueDate);

/** The gaps on offer between a reminder and its due time, in minutes. */
export const REMINDER_OFFSETS = [0, 10, 30, 60, MINUTES_PER_DAY, 7 * MINUTES_PER_DAY];

/** Only a reminder's time is stored. This is the offset that it amounts to, or null for a fixed one. */
export function reminderOffsetOf({ dueDate, dueTime, reminderAt }: Dates): number | null {
  if (!dueDate || !reminderAt) return null;
  const gap = minutesBetween(readReminder(reminderAt), dueClock(dueDate, dueTime));
  return REMINDER_OFFSETS.includes(gap) ? gap : null;
}

/** Moves a reminder by as many days as its task moved. It keeps its clock time. */
export const carryReminder = (reminderAt: string | null, from: Day, to: Day): string | null =>
  reminderAt && shiftReminder(reminderAt, daysBetween(from, to) * MINUTES_PER_DAY);
