import {
  addDays,
  dayInMonth,
  MAX_INTERVAL,
  minutesOf,
  partsOf,
  wallClockOf,
  weekdayOf,
  type Day,
} from '@/calendar';
import type { Lookalike } from './lookalikes';
import { MONTH_END, type Meaning, type Unit } from './meaning';
import { DETERMINERS, NUMBERED, VERBS } from './neighbours';
import { comingWeekday, weekdayInWeekOf } from './schedule';
import { VOCABULARY, type Facts } from './vocabulary';

/** The facts of the words that fit a form. Of two numbers, `n` is the first and `lastN` the second. */
export interface Found extends Facts {
  lastN: number;
  /** The word before them, in lower case. */
  before: string;
  today: Day;
  now: Date;
}

/** Words, what they mean (null if they do not fit after all), and what else they may be. */
export type Form = readonly [pattern: string, read: (found: Found) => Meaning | null, lookalike?: Lookalike];

const [MONDAY, FRIDAY, SATURDAY] = [1, 5, 6];
const MONTHLY: Unit = { freq: 'monthly', interval: 1 };

const unread = (): Meaning => ({ unread: true });
const unknownDay = (): Meaning => ({ unknownDay: 'period' });
const namedDay = (): Meaning => ({ unknownDay: 'whole' });
const guess = (meaning: Meaning): Meaning => ({ ...meaning, doubt: 'guess' });
const range = (meaning: Meaning | null): Meaning | null => meaning && { ...meaning, doubt: 'range' };
const calendarDate = ({ n, month, year }: Found): Meaning => ({ date: n, month, ...(year && { year }) });
const dayAndMonth = (found: Found) => (found.n < 40 ? calendarDate(found) : null);
const nthWeekday = ({ n, days }: Found): Meaning | null =>
  n <= 4 ? { weekOfMonth: n, weekday: days[0] } : null;
const monthlyOnWeekday = (found: Found): Meaning => ({ ...(nthWeekday(found) ?? unread()), every: MONTHLY });
const at = (hour: number, minute = 0, exact = true): Meaning => ({ clock: { hour, minute, exact } });

function later({ n, unit: { freq, interval } }: Pick<Found, 'n' | 'unit'>, from: Day): Day {
  if (freq === 'daily' || freq === 'weekly') return addDays(from, n * interval * (freq === 'daily' ? 1 : 7));
  const { year, month, date } = partsOf(from);
  return dayInMonth(year, month + n * interval * (freq === 'yearly' ? 12 : 1), date);
}

function fromNow(found: Found): Meaning {
  const day = later(found, found.today);
  return found.unit.freq === 'daily' ? { day } : { period: { freq: found.unit.freq, day } };
}

/** "A week on Friday", but not "plan the week on Friday" or "away for a week from Friday". */
function weeksAfter(found: Found, from: Day): Meaning | null {
  const { before } = found;
  return before === 'for' || before === 'plan' || DETERMINERS.has(before)
    ? null
    : { day: later(found, from) };
}

const weeksAfterWeekday = (found: Found) =>
  weeksAfter(found, comingWeekday(addDays(found.today, 1), found.days[0]!));

/** The week, month or year that is `n` on from this one. */
function period({ unit, today }: Found, n: number): Meaning {
  const reached = later({ n, unit }, today);
  const day = unit.freq === 'weekly' ? weekdayInWeekOf(reached, MONDAY) : `${reached.slice(0, 8)}01`;
  return { period: { freq: unit.freq, day, vague: n === 0 || unit.freq === 'yearly' } };
}

function inMinutes({ now }: Found, count: number): Meaning {
  const { day, time } = wallClockOf(new Date(now.getTime() + count * 60_000));
  return { day, ...at(Math.floor(minutesOf(time) / 60), minutesOf(time) % 60) };
}

/** "9", "9:30", "930" or "0930". */
function clock({ n, minute, exact }: Pick<Found, 'n' | 'minute' | 'exact'>): Meaning | null {
  const [hour, minutes] = n < 100 ? [n, minute] : [Math.floor(n / 100), n % 100];
  return hour < 24 && minutes < 60 && (hour > 0 || exact) ? at(hour, minutes, exact || hour > 12) : null;
}

function clockWithHalf(found: Found): Meaning {
  const { hour = 0, minute = 0 } = clock(found)?.clock ?? {};
  // "14:30pm" says one thing twice, but "13pm" is a slip.
  const fits = hour > 12 ? found.pm && minute > 0 : hour > 0;
  return fits ? at((hour % 12) + (found.pm ? 12 : 0), minute) : unread();
}

/** "Ten past 3", or with minutes below zero "ten to 3". */
function spoken({ lastN, pm, exact }: Found, minutes: number): Meaning | null {
  if (lastN < 1 || lastN > 12 || minutes % 5 !== 0 || Math.abs(minutes) > 30) return null;
  const hour = exact ? (lastN % 12) + (pm ? 12 : 0) : lastN;
  return minutes > 0
    ? at(hour, minutes, exact)
    : at(exact ? (hour + 23) % 24 : hour - 1 || 12, 60 + minutes, exact);
}

/** "Pub 8 tonight", but not "take 2 tonight" or "chapter 8 tonight". After "at", the hour is a part by itself. */
function bareHour({ n, before }: Found, meaning: Meaning): Meaning | null {
  const isTaken = VOCABULARY.has(before) || NUMBERED.has(before) || VERBS.has(before);
  return n < 5 || n > 12 || isTaken ? null : guess({ ...meaning, ...at(n, 0, false) });
}

function every({ n, unit }: Pick<Found, 'n' | 'unit'>): Meaning {
  const interval = n * unit.interval;
  if (interval < 1 || interval > MAX_INTERVAL) return unread();
  return { every: { freq: unit.freq === 'daily' && n > 1 ? 'everyN' : unit.freq, interval } };
}

const DAY = 'NUMBER|ORDINAL';
const HOUR = 'NUMBER|CLOCK|FIGURE';
const DAYS = 'WEEKDAY|LIST|RANGE|HABIT|weekday|weekend';
const UP_TO = 'to|-|until|or|and|/';

/**
 * Every part that a phrase can be made of. "a|b" is either word and "a?" may be left out; see
 * `vocabulary.ts` for the words. The longest form that fits is taken, and of equals the first.
 */
// prettier-ignore
export const FORMS: readonly Form[] = [
  // Days
  ['later? today', ({ today }) => ({ day: today })],
  ['later? tonight', ({ today }) => ({ day: today, part: 'night' })],
  ['later? this PART', ({ today, part }) => ({ day: today, part })],
  ['this HALF', ({ today, pm }) => ({ day: today, part: pm ? 'afternoon' : 'morning' })],
  ['tomorrow', ({ today }) => ({ day: addDays(today, 1) })],
  ['the? day after tomorrow', ({ today }) => ({ day: addDays(today, 2) })],
  ['WEEKDAY', ({ days }) => ({ weekday: days[0] }), 'homonym'],
  ['this WEEKDAY', ({ today, days }) => ({ day: comingWeekday(today, days[0]!) })],
  ['this|the? coming WEEKDAY', ({ days }) => ({ weekday: days[0] })],
  ['next WEEKDAY|weekend', ({ today, days }) => ({ day: weekdayInWeekOf(addDays(today, 7), days[0]!) })],
  ['this|at|on|by|over the|coming? weekend', ({ today }) => ({ day: weekdayOf(today) ? comingWeekday(today, SATURDAY) : today })],
  ['next week|month|year', (found) => period(found, 1)],
  ['this week|month|year', (found) => period(found, 0)],
  ['the? week|month after next', (found) => period(found, 2)],
  ['in NUMBER UNIT time?', fromNow, 'label'],
  ['in couple of? UNIT', (found) => guess(fromNow(found))],
  ['in a week|fortnight|month|year time?', fromNow, 'label'],
  ['in? NUMBER|a UNIT from now|today', fromNow],
  ['in? NUMBER|a week|fortnight today', (found) => weeksAfter(found, found.today)],
  ['in? NUMBER|a week|fortnight from? tomorrow', (found) => weeksAfter(found, addDays(found.today, 1))],
  ['NUMBER|a? week|fortnight on|from WEEKDAY', weeksAfterWeekday],
  ['a week WEEKDAY', weeksAfterWeekday],
  ['WEEKDAY week', weeksAfterWeekday, 'label'],
  ['the? end of the|this? week', ({ today }) => guess({ day: comingWeekday(today, FRIDAY) }), 'adjective'],
  ['eow', ({ today }) => guess({ day: comingWeekday(today, FRIDAY) }), 'adjective'],

  // Dates
  ['DATE', calendarDate],
  ['SHORT_DATE', calendarDate, 'fraction'],
  [`MONTH the|-? ${DAY} YEAR?`, dayAndMonth, 'person'],
  [`the? ${DAY} of|-? MONTH YEAR?`, dayAndMonth, 'person'],
  ['NUMBER - MONTH - YEAR', calendarDate],
  ['in|of MONTH YEAR?', ({ month, year }) => ({ month, ...(year && { year }) }), 'adjective'],
  ['the? ORDINAL', ({ n }) => ({ date: n }), 'rank'],
  ['the? ORDINAL|EDGE of the? month', ({ n }) => ({ date: n }), 'adjective'],
  ['the? EDGE of this month', ({ n }) => ({ date: n })],
  ['the? EDGE of? next month', (found) => ({ date: found.n, ...period(found, 1) })],
  ['the? EDGE of MONTH YEAR?', calendarDate, 'label'],
  ['eom', () => ({ date: MONTH_END }), 'adjective'],
  ['by|at month -? end', () => ({ date: MONTH_END }), 'adjective'],
  ['the? ORDINAL|last WEEKDAY', nthWeekday],

  // Times
  [`${HOUR} o'clock? HALF`, clockWithHalf],
  ['NUMBER NUMBER HALF', (found) => (found.lastN > 12 ? clockWithHalf({ ...found, minute: found.lastN }) : null)],
  ['NUMBER NUMBER', (found) => (found.lastN % 15 === 0 ? clock({ ...found, minute: found.lastN }) : null), 'amount'],
  ['CLOCK', (found) => clock(found) ?? unread(), 'ratio'],
  ['NUMBER|YEAR hour', (found) => (found.n >= 1000 ? clock(found) : null), 'amount'],
  ['NUMBER|FIGURE|YEAR', clock, 'amount'],
  [`${HOUR} -? o'clock|ish`, clock, 'label'],
  ['half past? NUMBER HALF?', (found) => spoken(found, 30), 'adjective'],
  ['a? quarter past|after NUMBER HALF?', (found) => spoken(found, 15)],
  ['a? quarter to NUMBER HALF?', (found) => spoken(found, -15)],
  ['NUMBER minute? past NUMBER HALF?', (found) => spoken(found, found.n)],
  ['five|ten|twenty to NUMBER HALF?', (found) => spoken(found, -found.n), 'amount'],
  ['NUMBER noon', ({ n }) => (n === 12 ? at(12) : null)],
  ['NUMBER midnight', ({ n }) => (n === 12 ? at(24) : null)],
  ['noon', () => at(12), 'adjective'],
  ['midnight', () => at(24), 'adjective'],
  ['NUMBER tonight', (found) => bareHour(found, { day: found.today, part: 'night' })],
  ['NUMBER this PART', (found) => bareHour(found, { day: found.today, part: found.part })],
  ['in the PART', ({ part }) => ({ part }), 'adjective'],
  ['PART', ({ part }) => ({ part }), 'noun'],
  ['in? the? HALF', ({ pm }) => ({ part: pm ? 'afternoon' : 'morning' }), 'noun'],
  ['-? ish', () => ({}), 'noun'],
  ['lunchtime', () => guess(at(12)), 'adjective'],
  ['eod', () => guess(at(17)), 'adjective'],
  ['the? end of the? day', () => guess(at(17)), 'adjective'],
  ['in NUMBER|a DURATION time?', (found) => inMinutes(found, found.n * found.minute), 'label'],
  ['NUMBER|a DURATION from now', (found) => inMinutes(found, found.n * found.minute)],
  ['in NUMBER|a hour and? NUMBER minute?', (found) => inMinutes(found, found.n * 60 + found.lastN), 'label'],
  ['in a? half a? hour', (found) => inMinutes(found, 30)],
  ['in NUMBER|a hour? and a half hour?', (found) => (found.minute ? inMinutes(found, found.n * 60 + 30) : unread())],

  // Repeats
  ['every NUMBER|ORDINAL|other? UNIT', every],
  ['once a|per|every NUMBER? UNIT', every],
  ['ADVERB', every, 'adjective'],
  ['nightly', (found) => ({ ...every(found), part: 'night' }), 'adjective'],
  ['every other? PART', (found) => ({ ...every(found), part: found.part })],
  [`every ${DAYS}`, ({ days }) => ({ weekdays: days })],
  [`every other|NUMBER ${DAYS}`, ({ n, days }) => ({ ...every({ n, unit: { freq: 'weekly', interval: 1 } }), weekdays: days })],
  ['HABIT', ({ days }) => ({ weekdays: days }), 'label'],
  ['every? WEEKDAY|LIST|weekday|weekend PARTS', ({ days, part }) => ({ weekdays: days, part }), 'label'],
  ['LIST', ({ days }) => ({ weekdays: days, needsEvery: true })],
  ['RANGE', ({ days }) => ({ weekdays: days, needsEvery: true, ...(days.length < 5 && { weekday: days[0] }) })],
  [`except|but|not on|for? the? ${DAYS}`, ({ days }) => ({ except: days })],
  ['every ORDINAL', ({ n }) => ({ every: MONTHLY, date: n }), 'adjective'],
  ['every ORDINAL|EDGE of the? month', ({ n }) => ({ every: MONTHLY, date: n })],
  ['the? ORDINAL|EDGE day? of? every month', ({ n }) => ({ every: MONTHLY, date: n })],
  ['every? month|monthly on the EDGE', ({ n }) => ({ every: MONTHLY, date: n })],
  ['every ORDINAL|last WEEKDAY of|in the? month', monthlyOnWeekday],
  // "Every 2nd Tuesday" may also mean every other one.
  ['every ORDINAL|last WEEKDAY', (found) => (found.n === 2 ? guess(monthlyOnWeekday(found)) : monthlyOnWeekday(found))],
  ['the? ORDINAL|last WEEKDAY of|in the? month', (found) => guess(monthlyOnWeekday(found))],
  [`every MONTH ${DAY}`, (found) => ({ ...calendarDate(found), every: { freq: 'yearly', interval: 1 } })],
  [`every ${DAY} of? MONTH`, (found) => ({ ...calendarDate(found), every: { freq: 'yearly', interval: 1 } })],

  // Ranges with an end that is no part by itself
  [`MONTH ${DAY} ${UP_TO} the? ${DAY} YEAR?`, (found) => range(calendarDate(found))],
  [`the? ${DAY} ${UP_TO} the? ${DAY} of? MONTH YEAR?`, (found) => range(dayAndMonth(found))],
  [`${HOUR} ${UP_TO} ${HOUR} HALF`, (found) => (found.n > 12 ? null : range(clockWithHalf({ ...found, pm: found.pm !== found.n % 12 > found.lastN % 12 })))],
  [`${HOUR} HALF to|-|until NUMBER|FIGURE`, (found) => range(clockWithHalf(found)), 'adjective'],
  [`${HOUR} ${UP_TO} ${HOUR}`, (found) => range(clock(found)), 'amounts'],
  ['this|next LIST|RANGE', unread],
  ['for|and the? next? NUMBER|a UNIT', () => range({}), 'noun'],
  ['until|before MONTH', () => range({}), 'noun'],

  // Words about time that no schedule can hold
  ['yesterday', unknownDay],
  ['HOLIDAY day|PART|weekend?', namedDay, 'adjective'],
  ['last UNIT|PART|MONTH|weekend', unknownDay],
  ['NUMBER|a UNIT|DURATION ago', unknownDay],
  ['next|this|early -? MONTH|quarter', unknownDay, 'adjective'],
  ['in a? few|couple|NUMBER? of? UNIT|DURATION|HABIT', unknownDay, 'adjective'],
  ['the? next|following day|PART|week|month|WEEKDAY', unknownDay, 'adjective'],
  ['weekend|weekday', namedDay, 'adjective'],
  ['the? early|starting|EDGE of|-? next|this week|month|year', unread],
  ['the? WEEKDAY|weekend before|after next|last|HOLIDAY', unread],
  ['NUMBER|a UNIT|DURATION before|after|from', unread],
  ['the? day|week|weekend|night before|after|of', unknownDay],
  ['every NUMBER|other|few|half|couple? of? DURATION|MONTH|UNIT', unread],
  [`every|in NUMBER ${UP_TO} NUMBER UNIT|DURATION`, unread],
  ['every? ORDINAL and ORDINAL|last WEEKDAY', unread],
  ['every ORDINAL and the? ORDINAL|last', unread],
  ['starting|from in? MONTH', unread, 'noun'],
  ['twice a|per|every? UNIT|ADVERB', unread],
  ['NUMBER times a|per|every|/? UNIT|ADVERB', unread],
  ['biweekly|dawn', unread, 'adjective'],
  ['and|or? ZONE|PART|week|fortnight|ago|except|every|next', unread, 'noun'],
];
