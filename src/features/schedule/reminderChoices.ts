import {
  addMinutes,
  dayOf,
  dueClock,
  instantOf,
  makeTime,
  MINUTES_PER_DAY,
  minutesBetween,
  readReminder,
  type Day,
  type Time,
  type WallClock,
} from '@/calendar';
import type { Task } from '@/tree';
import { dayForTime } from './days';

export const OFFSETS = [
  { minutes: 0, unit: 'minutes', count: 0 },
  { minutes: 10, unit: 'minutes', count: 10 },
  { minutes: 30, unit: 'minutes', count: 30 },
  { minutes: 60, unit: 'hours', count: 1 },
  { minutes: MINUTES_PER_DAY, unit: 'days', count: 1 },
  { minutes: 7 * MINUTES_PER_DAY, unit: 'weeks', count: 1 },
] as const;

export type Offset = (typeof OFFSETS)[number];

export const clockBefore = (due: WallClock, { minutes }: Offset): WallClock => addMinutes(due, -minutes);

/** Only the reminder's time is stored. This is the offset that it amounts to, if any. */
export function offsetOf({ dueDate, dueTime, reminderAt }: Task): Offset | undefined {
  if (!dueDate || !reminderAt) return undefined;
  const gap = minutesBetween(readReminder(reminderAt), dueClock(dueDate, dueTime));
  return OFFSETS.find(({ minutes }) => minutes === gap);
}

export const hasPassed = (clock: WallClock, now: Date): boolean => instantOf(clock) <= now;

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
export function reminderAtTime({ reminderAt, dueDate }: Task, time: Time, now: Date): WallClock {
  if (reminderAt) return { ...readReminder(reminderAt), time };
  const soonest = dayForTime(time, now);
  return { day: dueDate && dueDate > soonest ? dueDate : soonest, time };
}
