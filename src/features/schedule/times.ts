import { makeTime, MINUTES_PER_DAY, minutesOf, type Time } from '@/calendar';

export const hourOf = (time: Time): number => Math.floor(minutesOf(time) / 60);

export const minuteOf = (time: Time): number => minutesOf(time) % 60;

/** Goes round at midnight like a clock face, because the day is picked apart from it. */
export function nudged(time: Time, minutes: number): Time {
  const total = (minutesOf(time) + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return makeTime(Math.floor(total / 60), total % 60);
}
