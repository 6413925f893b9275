import {
  addDays,
  dayOf,
  dueClock,
  hasPassed,
  makeTime,
  readReminder,
  reminderOffsetOf,
  type Dates,
  type Day,
  type ScheduleVisit,
  type Time,
  type WallClock,
} from '@/calendar';
import type { Task } from '@/tree';
import { hourOf } from './times';

/** Null for a time picked by hand, even one that happens to be an offset away. */
export const chosenOffset = (dates: Dates, { reminderOffset }: ScheduleVisit): number | null =>
  reminderOffset === reminderOffsetOf(dates) ? reminderOffset : null;

/** Offsets need a due date that is still ahead, or that will come round again. */
export const suitsOffsets = ({ dueDate, dueTime, repeatId }: Task, now: Date): boolean =>
  dueDate !== null && (repeatId !== null || !hasPassed(dueClock(dueDate, dueTime), now));

/** A reminder keeps its time. A new one takes the task's, or the next full hour if that is already past. */
export function reminderOnDay({ reminderAt, dueTime }: Task, day: Day, now: Date): WallClock {
  if (reminderAt) return { ...readReminder(reminderAt), day };
  const usual = dueClock(day, dueTime);
  if (day !== dayOf(now) || !hasPassed(usual, now)) return usual;
  return { day, time: now.getHours() < 23 ? makeTime(now.getHours() + 1, 0) : '23:59' };
}

/** A reminder keeps its day. A new one takes the task's, or else the first on which it can ring. */
export function reminderAtTime({ reminderAt, dueDate, repeatId }: Task, time: Time, now: Date): WallClock {
  if (reminderAt) return { ...readReminder(reminderAt), time };
  // The minutes do not count, because they are picked afterwards.
  const soonest = addDays(dayOf(now), hourOf(time) < now.getHours() ? 1 : 0);
  return { day: dueDate && (repeatId !== null || dueDate > soonest) ? dueDate : soonest, time };
}
