import dayjs, { extend, type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

extend(utc);

/** A calendar day, `YYYY-MM-DD`. It has no zone, and days compare as strings. */
export type Day = string;

export interface DayParts {
  year: number;
  /** 1 is January. */
  month: number;
  date: number;
}

const FIRST_YEAR = 1000;
const LAST_YEAR = 9999;
const DAY_SHAPE = /^\d{4}-\d\d-\d\d$/;
const SHORTEST_MONTH = 28;
const MS_PER_DAY = 86_400_000;

export const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

// Years stop at four digits, or days would no longer compare as strings.
function write(year: number, month: number, date: number): Day {
  if (year < FIRST_YEAR) return `${FIRST_YEAR}-01-01`;
  if (year > LAST_YEAR) return `${LAST_YEAR}-12-31`;
  return `${year}-${twoDigits(month)}-${twoDigits(date)}`;
}

export const partsOf = (day: Day): DayParts => ({
  year: Number(day.slice(0, 4)),
  month: Number(day.slice(5, 7)),
  date: Number(day.slice(8, 10)),
});

// UTC has no clock changes, so its days are all the same length.
const toUtc = (day: Day): Dayjs => dayjs.utc(Date.parse(day));
const fromUtc = (moment: Dayjs): Day => write(moment.year(), moment.month() + 1, moment.date());

/** The day that the device's clock shows at this instant. */
export const dayOf = (instant: Date): Day =>
  write(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());

/** That date of the month, or its last day if it is shorter. Months past 12 roll into later years. */
export function dayInMonth(year: number, month: number, date: number): Day {
  const last = dayjs.utc(Date.UTC(year, month, 0));
  return write(last.year(), last.month() + 1, Math.min(date, last.date()));
}

/** Null for a day that no calendar has, such as 31 February. */
export function makeDay(year: number, month: number, date: number): Day | null {
  if (year < FIRST_YEAR || year > LAST_YEAR || month < 1 || month > 12 || date < 1) return null;
  const day = write(year, month, date);
  return date <= SHORTEST_MONTH || dayInMonth(year, month, date) === day ? day : null;
}

export function isDay(text: string): boolean {
  if (!DAY_SHAPE.test(text)) return false;
  const { year, month, date } = partsOf(text);
  return makeDay(year, month, date) !== null;
}

export const addDays = (day: Day, count: number): Day =>
  fromUtc(dayjs.utc(Date.parse(day) + count * MS_PER_DAY));

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => toUtc(day).day();

/** A weekday's place in a week that starts on Monday, from 0. */
export const sinceMonday = (weekday: number): number => (weekday + 6) % 7;
