import { addDays, dayOf, daysBetween, partsOf, twoDigits, type Day } from './day';

/** A time of day, `HH:mm`. */
export type Time = string;

/** What a clock and a calendar on the wall show, in whichever zone the device is. */
export interface WallClock {
  day: Day;
  time: Time;
}

export const MINUTES_PER_DAY = 24 * 60;

/** A date with no time counts as this time when a reminder is measured from it. */
const ALL_DAY_TIME: Time = '09:00';

export const isTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const makeTime = (hour: number, minute: number): Time => `${twoDigits(hour)}:${twoDigits(minute)}`;

export const minutesOf = (time: Time): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** That many minutes after midnight. */
export const timeAfter = (minutes: number): Time => makeTime(Math.floor(minutes / 60), minutes % 60);

export const wallClockOf = (instant: Date): WallClock => ({
  day: dayOf(instant),
  time: makeTime(instant.getHours(), instant.getMinutes()),
});

export const dueClock = (day: Day, time: Time | null): WallClock => ({ day, time: time ?? ALL_DAY_TIME });

export function instantOf({ day, time }: WallClock): Date {
  const { year, month, date } = partsOf(day);
  return new Date(year, month - 1, date, 0, minutesOf(time));
}

export const hasPassed = (clock: WallClock, now: Date): boolean => instantOf(clock) <= now;

export const minutesBetween = (from: WallClock, to: WallClock): number =>
  daysBetween(from.day, to.day) * MINUTES_PER_DAY + minutesOf(to.time) - minutesOf(from.time);

export function addMinutes({ day, time }: WallClock, count: number): WallClock {
  const total = minutesOf(time) + count;
  const days = Math.floor(total / MINUTES_PER_DAY);
  const rest = total - days * MINUTES_PER_DAY;
  return { day: addDays(day, days), time: timeAfter(rest) };
}

/**
 * A `reminderAt` value: the wall clock with its local offset. The clock is written as given,
 * so 02:30 does not become 03:30 for good on the night that skips it.
 */
export function writeReminder(clock: WallClock): string {
  const written = `${clock.day}T${clock.time}:00`;
  // In a skipped hour, the zone's offset at the instant itself would name an hour too early.
  const offset = Math.round((Date.parse(`${written}Z`) - instantOf(clock).getTime()) / 60_000);
  return `${written}${offset < 0 ? '-' : '+'}${timeAfter(Math.abs(offset))}`;
}

/** Ignores the offset, so a reminder keeps its wall-clock time after travel. */
export const readReminder = (reminderAt: string): WallClock => ({
  day: reminderAt.slice(0, 10),
  time: reminderAt.slice(11, 16),
});

export const shiftReminder = (reminderAt: string, minutes: number): string =>
  minutes === 0 ? reminderAt : writeReminder(addMinutes(readReminder(reminderAt), minutes));
