import { MINUTES_PER_DAY, minutesOf, timeAfter, type Time } from '@/calendar';

export const hourOf = (time: Time): number => Math.floor(minutesOf(time) / 60);

export const minuteOf = (time: Time): number => minutesOf(time) % 60;

/** Goes round at midnight like a clock face, because the day is picked apart from it. */
export const nudged = (time: Time, minutes: number): Time =>
  timeAfter((minutesOf(time) + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY);
