// Step 4: read a phrase's whole meaning into a schedule, or fail.

import {
  addDays,
  anchorRepeat,
  dayInMonth,
  daysBetween,
  editSchedule,
  firstOccurrence,
  makeDay,
  makeTime,
  NO_SCHEDULE,
  partsOf,
  sinceMonday,
  weekdayOf,
  type Day,
  type LooseRepeat,
  type Schedule,
  type Time,
  type WallClock,
} from '@/calendar';
import { MONTH_END, type Meaning } from './meaning';

const PART_HOURS = { morning: 9, afternoon: 14, evening: 18, night: 20 };
const LAST_AFTERNOON_HOUR = 6;
const NIGHT_ENDS = 5;
const WHOLE_WEEK = [0, 1, 2, 3, 4, 5, 6];
const LONGEST_WAIT_FOR_LEAP_DAY = 8;

/** `from` included. */
export const comingWeekday = (from: Day, weekday: number): Day =>
  addDays(from, (weekday - weekdayOf(from) + 7) % 7);

export const weekdayInWeekOf = (day: Day, weekday: number): Day =>
  addDays(day, sinceMonday(weekday) - sinceMonday(weekdayOf(day)));

function dayOfMonth({ date, weekOfMonth, weekday }: Meaning, year: number, month: number): Day | null {
  const first = makeDay(year, month, 1);
  if (!first) return null;
  if (date !== undefined)
    return date === MONTH_END ? dayInMonth(year, month, 31) : makeDay(year, month, date);
  if (!weekOfMonth || weekday === undefined) return null;
  return firstOccurrence(anchorRepeat({ freq: 'monthly', weekOfMonth, weekdays: [weekday] }, first), first);
}

/** Where the month or the year is not said, the next such day from `from` on. */
function calendarDay(meaning: Meaning, from: Day): Day | null {
  const start = partsOf(from);
  if (meaning.year) return dayOfMonth(meaning, meaning.year, meaning.month ?? 0);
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

/** Undefined if no day is named, and null if the words name none that exists. */
export function dayNamed(meaning: Meaning, today: Day): Day | null | undefined {
  const { day, period, weekday, weekOfMonth, date, month } = meaning;
  const inCalendar = (date ?? weekOfMonth ?? month) !== undefined;
  if (meaning.unknownDay || (day && period) || (weekOfMonth && !period && !month)) return null;
  if (!period) {
    if (inCalendar) return calendarDay(meaning, today);
    return day ?? (weekday === undefined ? undefined : comingWeekday(addDays(today, 1), weekday));
  }
  if (inCalendar) {
    const reached = partsOf(period.day);
    if (period.freq === 'yearly') return calendarDay({ ...meaning, year: reached.year }, today);
    if (period.freq === 'monthly')
      return month && month !== reached.month ? null : dayOfMonth(meaning, reached.year, reached.month);
    const named = calendarDay(meaning, weekdayInWeekOf(period.day, 1));
    return named && named <= weekdayInWeekOf(period.day, 0) ? named : null;
  }
  if (weekday === undefined) return period.vague ? null : period.day;
  return period.freq === 'weekly' ? weekdayInWeekOf(period.day, weekday) : null;
}

/** The rule, and what is left of the meaning to name its first day. Null if no rule can hold the words. */
function ruleNamed(meaning: Meaning): { repeat?: LooseRepeat; rest: Meaning } | null {
  const { every, weekdays, except, weekday, weekOfMonth, date, month, day, period, year } = meaning;
  // "Mon-wed" with no "every" is a stretch of days.
  if (meaning.needsEvery && !every && weekday !== undefined) return { rest: meaning };
  if (weekdays || except) {
    if (every ? every.freq !== 'daily' && (every.freq !== 'weekly' || !weekdays) : !weekdays) return null;
    const days = WHOLE_WEEK.filter((one) => (weekdays?.includes(one) ?? true) && !except?.includes(one));
    const rest = meaning.needsEvery ? { ...meaning, weekday: undefined } : meaning;
    return days.length > 0
      ? { repeat: { freq: 'weekly', interval: every?.interval, weekdays: days }, rest }
      : null;
  }
  if (!every || day || period || year) return { repeat: every, rest: meaning };
  if (weekOfMonth) {
    return every.freq === 'monthly' && !month
      ? { repeat: { ...every, weekOfMonth, weekdays: [weekday!] }, rest: {} }
      : null;
  }
  if (every.freq === 'weekly' && weekday !== undefined && date === undefined)
    return { repeat: { ...every, weekdays: [weekday] }, rest: { month } };
  const anchorDay = date === MONTH_END ? 31 : date;
  if (anchorDay && weekday === undefined && every.freq === (month ? 'yearly' : 'monthly'))
    return dayOfMonth(meaning, 2000, month ?? 1)
      ? { repeat: { ...every, anchorDay, anchorMonth: month }, rest: {} }
      : null;
  return { repeat: every, rest: meaning };
}

function timeNamed({ clock, part }: Meaning, day: Day | undefined, now: WallClock): Time | undefined {
  if (!clock) return part && makeTime(PART_HOURS[part], 0);
  if (clock.exact) return makeTime(clock.hour % 24, clock.minute);
  const hour = clock.hour % 12;
  const [am, pm] = [makeTime(hour, clock.minute), makeTime(hour + 12, clock.minute)];
  if (part) return part === 'morning' || (part === 'night' && hour < NIGHT_ENDS) ? am : pm;
  return hour <= LAST_AFTERNOON_HOUR || (day === now.day && am <= now.time) ? pm : am;
}

export interface Understood {
  schedule: Schedule;
  /** The words disagree with each other or with the clock, or were only guessed at. */
  doubtful: boolean;
  daysAhead: number;
}

export function readSchedule(meaning: Meaning, now: WallClock): Understood | null {
  const rule = meaning.unread || meaning.unknownDay ? null : ruleNamed(meaning);
  const named = rule && dayNamed(rule.rest, now.day);
  if (!rule || named === null) return null;
  const { repeat, rest } = rule;
  const { clock, part, from } = meaning;
  if (!named && !repeat && !clock) return null;

  let dueDate = named ?? (from && repeat && firstOccurrence(anchorRepeat(repeat, from), from));
  let dueTime = timeNamed(meaning, dueDate, now);
  const isSmallHours = part === 'night' && dueTime !== undefined && dueTime < makeTime(NIGHT_ENDS, 0);
  if (dueDate && isSmallHours) dueDate = addDays(dueDate, 1);
  else if (clock?.hour === 24 && (dueDate || repeat)) dueTime = '23:59';

  const contradicts =
    named !== undefined &&
    ((rest.day ?? named) !== named || (rest.weekday !== undefined && rest.weekday !== weekdayOf(named)));
  const hasPassed =
    dueDate !== undefined && (dueDate < now.day || (dueDate === now.day && !!clock && dueTime! < now.time));
  const isGuess = meaning.doubt !== undefined || (meaning.needsEvery === true && !meaning.every);
  return {
    schedule: editSchedule(NO_SCHEDULE, { dueDate, dueTime, repeat }, now),
    doubtful: contradicts || hasPassed || isGuess,
    daysAhead: rest.month && named ? daysBetween(now.day, named) : 0,
  };
}
