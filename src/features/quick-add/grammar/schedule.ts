// Step 4: read a phrase's whole meaning into a schedule, or fail.

import {
  addDays,
  anchorRepeat,
  dayInMonth,
  editSchedule,
  firstOccurrence,
  makeDay,
  makeTime,
  NO_SCHEDULE,
  partsOf,
  sinceMonday,
  weekdayOf,
} from '@/calendar';
import type { Day, LooseRepeat, Schedule, WallClock } from '@/calendar';
import { MONTH_END, MORNING, NIGHT, type Meaning } from './meaning';

const LAST_AFTERNOON_HOUR = 6;
const NIGHT_ENDS = '05:00';
const WHOLE_WEEK = [0, 1, 2, 3, 4, 5, 6];
const LONGEST_WAIT_FOR_LEAP_DAY = 8;

/** The first such weekday that is at least `wait` days after `from`. */
export const comingWeekday = (from: Day, weekday: number, wait = 0): Day =>
  addDays(from, wait + ((weekday - weekdayOf(from) - wait + 7) % 7));

export const weekdayInWeekOf = (day: Day, weekday: number): Day =>
  addDays(day, sinceMonday(weekday) - sinceMonday(weekdayOf(day)));

const firstFrom = (repeat: LooseRepeat, from: Day) => firstOccurrence(anchorRepeat(repeat, from), from);

function dayOfMonth({ date, weekOfMonth, weekday }: Meaning, year: number, month: number): Day | null {
  if (date === MONTH_END) return dayInMonth(year, month, 31);
  if (date || !weekOfMonth) return makeDay(year, month, date ?? 0);
  return firstFrom({ freq: 'monthly', weekOfMonth, weekdays: [weekday!] }, dayInMonth(year, month, 1));
}

/** Where the month or the year is not said, the next such day from `from` on. */
function calendarDay(meaning: Meaning, from: Day): Day | null {
  if (meaning.year) return meaning.month ? dayOfMonth(meaning, meaning.year, meaning.month) : null;
  const start = partsOf(from);
  for (let ahead = 0; ahead <= LONGEST_WAIT_FOR_LEAP_DAY; ahead++) {
    const months = start.month - 1 + ahead;
    const day =
      meaning.month === undefined
        ? dayOfMonth(meaning, start.year + Math.floor(months / 12), (months % 12) + 1)
        : dayOfMonth(meaning, start.year + ahead, meaning.month);
    if (day && day >= from) return day;
  }
  return null;
}

/** Undefined if no day is named, and null if the words name none that is known. */
export function dayNamed(meaning: Meaning, today: Day): Day | null | undefined {
  const { day, period, weekday, weekOfMonth, date, month } = meaning;
  const inCalendar = (date ?? weekOfMonth ?? month) !== undefined;
  if ((day && period) || (meaning.from && weekday !== undefined) || (weekOfMonth && !period && !month))
    return null;
  if (!period) {
    if (inCalendar) return calendarDay(meaning, today);
    return day ?? (weekday === undefined ? undefined : comingWeekday(today, weekday, 1));
  }
  if (inCalendar) {
    const reached = partsOf(period.day);
    if (period.freq === 'yearly') return calendarDay({ ...meaning, year: reached.year }, today);
    if (period.freq === 'monthly')
      return (month ?? reached.month) === reached.month
        ? dayOfMonth(meaning, reached.year, reached.month)
        : null;
    const named = calendarDay(meaning, weekdayInWeekOf(period.day, 1));
    return named && named <= weekdayInWeekOf(period.day, 0) ? named : null;
  }
  if (weekday === undefined) return period.vague ? null : period.day;
  return period.freq === 'weekly' ? weekdayInWeekOf(period.day, weekday) : null;
}

/** The rule, and what is left of the meaning to name its first day. Null if no rule can hold the words. */
function ruleNamed(meaning: Meaning): { repeat?: LooseRepeat; rest: Meaning } | null {
  const { every, weekdays, except, needsEvery, weekday, weekOfMonth, date, month } = meaning;
  // "Mon-wed" with no "every" is a stretch of days.
  if (needsEvery && !every && weekday !== undefined) return { rest: meaning };
  if (weekdays || except) {
    const fits = every?.freq === 'daily' || (weekdays && (!every || every.freq === 'weekly'));
    const days = WHOLE_WEEK.filter((one) => (weekdays?.includes(one) ?? true) && !except?.includes(one));
    if (!fits || days.length === 0) return null;
    const rest = needsEvery ? { ...meaning, weekday: undefined } : meaning;
    return { repeat: { freq: 'weekly', interval: every?.interval, weekdays: days }, rest };
  }
  if (!every || meaning.day || meaning.period || meaning.year) return { repeat: every, rest: meaning };
  if (weekday !== undefined && !date && !month && every.freq === (weekOfMonth ? 'monthly' : 'weekly'))
    return { repeat: { ...every, weekOfMonth, weekdays: [weekday] }, rest: {} };
  const isAnchor = weekday === undefined && every.freq === (month ? 'yearly' : 'monthly');
  return isAnchor && dayOfMonth(meaning, 2000, month ?? 1)
    ? { repeat: { ...every, anchorDay: date === MONTH_END ? 31 : date, anchorMonth: month }, rest: {} }
    : { repeat: every, rest: meaning };
}

function timeNamed({ clock, part }: Meaning, day: Day | undefined, now: WallClock) {
  if (!clock) return part ? makeTime(part, 0) : undefined;
  if (clock.exact) return makeTime(clock.hour % 24, clock.minute);
  const hour = clock.hour % 12;
  const am = makeTime(hour, clock.minute);
  const isAm = part
    ? part === MORNING || (part === NIGHT && am < NIGHT_ENDS)
    : hour > LAST_AFTERNOON_HOUR && (day !== now.day || am > now.time);
  return isAm ? am : makeTime(hour + 12, clock.minute);
}

export interface Understood {
  schedule: Schedule;
  /** The words disagree with each other or with the clock, or were only guessed at. */
  doubtful: boolean;
}

export function readSchedule(meaning: Meaning, now: WallClock): Understood | null {
  const { clock, part, from } = meaning;
  const rule = meaning.unread || meaning.day === null || meaning.period === null ? null : ruleNamed(meaning);
  const named = rule && dayNamed(rule.rest, now.day);
  if (!rule || named === null || !(named || rule.repeat || clock)) return null;
  const { repeat, rest } = rule;

  let dueDate = named ?? (from && repeat && firstFrom(repeat, from));
  let dueTime = timeNamed(meaning, dueDate, now);
  if (dueDate && part === NIGHT && dueTime! < NIGHT_ENDS) dueDate = addDays(dueDate, 1);
  else if (clock?.hour === 24 && (dueDate || repeat)) dueTime = '23:59';

  const isOtherWeekday =
    (rest.day || rest.date) && rest.weekday !== undefined && rest.weekday !== weekdayOf(named!);
  const contradicts = isOtherWeekday || (rest.day && rest.day !== named);
  const hasPassed = dueDate && (dueDate < now.day || (dueDate === now.day && clock && dueTime! < now.time));
  return {
    schedule: editSchedule(NO_SCHEDULE, { dueDate, dueTime, repeat }, now),
    doubtful: Boolean(contradicts || hasPassed || meaning.doubt || (meaning.needsEvery && !meaning.every)),
  };
}
