import { addDays, dayInMonth, dayOf, MAX_INTERVAL, partsOf, weekdayOf, type Day } from '@/calendar';
import * as like from './lookalikes';
import { MONTH_END, NIGHT, type Meaning, type Unit } from './meaning';
import { DETERMINERS, NUMBERED, VERBS } from './neighbours';
import { comingWeekday, weekdayInWeekOf } from './schedule';
import { VOCABULARY, type Facts } from './vocabulary';

/** The facts of the words that fit a form. Of two numbers, `n` is the first and `lastN` the second. */
export interface Found extends Facts {
  lastN: number;
  before: string;
  today: Day;
  now: Date;
}

/** Words, what they mean (null if they do not fit after all), and what else they may be. */
export type Form = [pattern: string, read: (found: Found) => Meaning | null, lookalike?: like.Lookalike];

const [MONDAY, FRIDAY, SATURDAY] = [1, 5, 6];
const MONTHLY: Unit = { freq: 'monthly', interval: 1 };

const unread = (): Meaning => ({ unread: true });
const unknownPeriod = () => ({ period: null });
const guess = (meaning: Meaning | null): Meaning | null => meaning && { ...meaning, doubt: 'guess' };
const range = (meaning: Meaning | null): Meaning | null => meaning && { ...meaning, doubt: 'range' };
const weekday = ({ days }: Found) => ({ weekday: days[0] });
const endOfWeek = ({ today }: Found) => guess({ day: comingWeekday(today, FRIDAY) });
const date = ({ n, month, year }: Found) => (n < 40 ? { date: n, month, year } : null);
const nthWeekday = ({ n, days }: Found) => (n <= 4 ? { weekOfMonth: n, weekday: days[0] } : null);
const monthlyOnWeekday = (found: Found) => ({ ...(nthWeekday(found) ?? unread()), every: MONTHLY });
const inNextMonth = (found: Found) => ({ date: found.n, ...period(found, 1) });
const monthlyOnDate = ({ n }: Found) => ({ every: MONTHLY, date: n });
const yearly = (found: Found): Meaning => ({ ...date(found), every: { freq: 'yearly', interval: 1 } });
const at = (hour: number, minute = 0, exact = true): Meaning => ({ clock: { hour, minute, exact } });

function later({ n, freq, interval }: Found, from: Day, count = n): Day {
  if (freq === 'daily' || freq === 'weekly')
    return addDays(from, count * interval * (freq === 'daily' ? 1 : 7));
  const { year, month, date } = partsOf(from);
  return dayInMonth(year, month + count * interval * (freq === 'yearly' ? 12 : 1), date);
}

function fromNow(found: Found): Meaning {
  const day = later(found, found.today);
  return found.freq === 'daily' ? { day } : { period: { freq: found.freq, day } };
}

/** "A week on Friday", but not "exam week on Monday" or "away for a week from Friday". */
function weeksAfter(found: Found): Meaning | null {
  const { before, today, days, ahead } = found;
  if (/^(?:for|plan|fashion|book|exam|reading|freshers)$/.test(before) || DETERMINERS.has(before))
    return null;
  return { day: later(found, days.length > 0 ? comingWeekday(today, days[0]!, 1) : addDays(today, ahead)) };
}

/** The week, month or year that is `count` on from this one. */
function period(found: Found, count: number): Meaning {
  const reached = later(found, found.today, count);
  const day = found.freq === 'weekly' ? weekdayInWeekOf(reached, MONDAY) : `${reached.slice(0, 8)}01`;
  return { period: { freq: found.freq, day, vague: count === 0 || found.freq === 'yearly' } };
}

function inMinutes({ now }: Found, count: number): Meaning {
  const then = new Date(now.getTime() + count * 60_000);
  return { day: dayOf(then), ...at(then.getHours(), then.getMinutes()) };
}

/** "9", "9:30", "930" or "0930", with or without am or pm. */
function clock({ n, minute, exact, pm }: Found): Meaning | null {
  const hour = n < 100 ? n : Math.floor(n / 100);
  const minutes = n < 100 ? minute : n % 100;
  if (hour > 23 || minutes > 59) return null;
  // "14:30pm" says one thing twice, but "13pm" is a slip.
  if (hour > 12 && pm !== undefined && !(pm && minutes)) return null;
  return pm === undefined ? at(hour, minutes, exact || hour > 12) : at((hour % 12) + (pm ? 12 : 0), minutes);
}

/** "Ten past 3", or with minutes below zero "ten to 3". */
function spoken(found: Found, minutes: number): Meaning | null {
  const whole = clock({ ...found, n: found.lastN })?.clock;
  if (!whole || found.lastN > 12 || minutes % 5 !== 0 || minutes > 30) return null;
  return minutes < 0
    ? at((whole.hour + 23) % 24, 60 + minutes, whole.exact)
    : at(whole.hour, minutes, whole.exact);
}

/** "Pub 8 tonight", but not "take 2 tonight" or "chapter 8 tonight". */
function hourToday({ n, before, today, part }: Found): Meaning | null {
  const isTaken = VOCABULARY.get(before)?.name || NUMBERED.has(before) || VERBS.has(before);
  return n < 5 || n > 12 || isTaken ? null : guess({ day: today, part: part || NIGHT, ...at(n, 0, false) });
}

function every({ n, freq, interval }: Found): Meaning {
  if (n < 1 || n * interval > MAX_INTERVAL) return unread();
  return { every: { freq: freq === 'daily' && n > 1 ? 'everyN' : freq, interval: n * interval } };
}

const DAY = 'NUMBER|ORDINAL';
const HOUR = 'NUMBER|CLOCK|FIGURE';
const DAYS = 'WEEKDAY|LIST|RANGE|HABIT|weekday|weekend';
const UP_TO = 'to|-|until|or|and|/';

/**
 * Every part that a phrase can be made of. "a|b" is either word and "a?" may be left out.
 * The longest form that fits is taken, and of equals the first.
 */
// prettier-ignore
export const FORMS: Form[] = [
  // Days
  ['later? today', ({ today }) => ({ day: today })],
  ['later? tonight', ({ today }) => ({ day: today, part: NIGHT })],
  ['later? this PART|HALF', ({ today, part }) => ({ day: today, part })],
  ['tomorrow', ({ today }) => ({ day: addDays(today, 1) })],
  ['tom', ({ today }) => guess({ day: addDays(today, 1) }), like.nickname],
  ['the? day after tomorrow', ({ today }) => ({ day: addDays(today, 2) })],
  ['upcoming? WEEKDAY', weekday, like.homonym],
  ['this|the coming|upcoming WEEKDAY', weekday],
  // In "plumber coming Tuesday" it is the plumber who comes.
  ['coming WEEKDAY', (found) => (/^(?:|on|by|for)$/.test(found.before) ? weekday(found) : null)],
  ['this WEEKDAY', ({ today, days }) => ({ day: comingWeekday(today, days[0]!) })],
  ['next WEEKDAY|weekend', ({ today, days }) => ({ day: weekdayInWeekOf(addDays(today, 7), days[0]!) })],
  ['this|at|on|by|over the|coming|upcoming? weekend', ({ today }) => ({ day: weekdayOf(today) ? comingWeekday(today, SATURDAY) : today })],
  ['this week|month|year', (found) => period(found, 0)],
  ['next week|month|year', (found) => period(found, 1)],
  ['the? week|month after next', (found) => period(found, 2)],
  ['in NUMBER UNIT time?', fromNow, like.label],
  ['in a week|fortnight|month|year time?', fromNow, like.label],
  ['in couple of? UNIT', (found) => guess(fromNow(found))],
  ['in? NUMBER|a UNIT from now|today', fromNow],
  ['in? NUMBER|a week|fortnight from? today|tomorrow', weeksAfter],
  ['NUMBER? week|fortnight on|from WEEKDAY', weeksAfter],
  ['a week|fortnight on|from? WEEKDAY', weeksAfter],
  ['week|fortnight WEEKDAY|today|tomorrow', (found) => guess(weeksAfter(found))],
  ['WEEKDAY week', weeksAfter, like.label],
  ['the? end of the|this? week', endOfWeek, like.adjective],
  ['eow', endOfWeek, like.adjective],

  // Dates
  ['DATE', date],
  ['SHORT_DATE', date, like.fraction],
  [`MONTH the|-? ${DAY} YEAR?`, date, like.person],
  [`the? ${DAY} of|-? MONTH YEAR?`, date, like.person],
  ['NUMBER - MONTH - YEAR', date],
  ['the? EDGE of MONTH YEAR?', date, like.label],
  ['in|of MONTH YEAR?', ({ month, year }) => ({ month, year }), like.adjective],
  ['the? ORDINAL', ({ n }) => ({ date: n }), like.rank],
  ['the? ORDINAL|EDGE of the|this? month', ({ n }) => ({ date: n }), like.adjective],
  ['the? EDGE of next month', inNextMonth],
  ['the? end|first-day next month', (found) => guess(inNextMonth(found))],
  ['eom', () => ({ date: MONTH_END }), like.adjective],
  ['by|at month -? end', () => ({ date: MONTH_END }), like.adjective],
  ['the? ORDINAL|last WEEKDAY', nthWeekday],

  // Times
  [`${HOUR} o'clock? HALF`, (found) => clock(found) ?? unread()],
  ['CLOCK', (found) => clock(found) ?? unread(), like.ratio],
  ['NUMBER|FIGURE|YEAR', clock, like.amount],
  ['NUMBER|FIGURE|YEAR hour', (found) => (found.n >= 1000 || found.exact ? clock(found) : null), like.amount],
  ['NUMBER NUMBER HALF', (found) => (found.lastN > 12 ? clock({ ...found, minute: found.lastN }) : null)],
  ['NUMBER NUMBER', (found) => (found.lastN % 15 ? null : clock({ ...found, minute: found.lastN })), like.amount],
  [`${HOUR} HALF? -? o'clock|ish`, clock, like.label],
  ['half past? NUMBER HALF?', (found) => spoken(found, 30), like.adjective],
  ['a? quarter past NUMBER HALF?', (found) => spoken(found, 15)],
  ['a? quarter to NUMBER HALF?', (found) => spoken(found, -15)],
  ['NUMBER minute? past NUMBER HALF?', (found) => spoken(found, found.n)],
  ['five|ten|twenty to NUMBER HALF?', (found) => spoken(found, -found.n), like.amount],
  ['TWELVE ish?', ({ part }) => at(part), like.adjective],
  ['NUMBER TWELVE', ({ n, part }) => (n === 12 ? at(part) : null)],
  ['NUMBER tonight', hourToday],
  ['NUMBER this PART', hourToday],
  ['in the PART|HALF', ({ part }) => ({ part }), like.adjective],
  ['in? PART|HALF', ({ part }) => ({ part }), like.noun],
  ['lunchtime', () => guess(at(12)), like.adjective],
  ['eod', () => guess(at(17)), like.adjective],
  ['the? end of the? day', () => guess(at(17)), like.adjective],
  ['in NUMBER|a DURATION time?', (found) => inMinutes(found, found.n * found.minute), like.label],
  ['in NUMBER|a hour and? NUMBER minute?', (found) => inMinutes(found, found.n * 60 + found.lastN), like.label],
  ['in a? half a? hour', (found) => inMinutes(found, 30)],
  ['in NUMBER|a hour? and a half hour?', (found) => (found.minute ? inMinutes(found, found.n * 60 + 30) : unread())],
  ['NUMBER|a DURATION from now', (found) => inMinutes(found, found.n * found.minute)],

  // Repeats
  ['every NUMBER|ORDINAL|other? UNIT', every],
  ['once a|per|every NUMBER? UNIT', every],
  ['ADVERB', every, like.adjective],
  ['nightly', (found) => ({ ...every(found), part: NIGHT }), like.adjective],
  ['every other? PART', (found) => ({ ...every(found), part: found.part })],
  [`every ${DAYS}`, ({ days }) => ({ weekdays: days })],
  [`every other|NUMBER ${DAYS}`, (found) => ({ ...every({ ...found, freq: 'weekly' }), weekdays: found.days })],
  ['HABIT', ({ days }) => ({ weekdays: days }), like.label],
  ['every? WEEKDAY|LIST|weekday|weekend PARTS', ({ days, part }) => ({ weekdays: days, part }), like.label],
  ['LIST', ({ days }) => ({ weekdays: days, needsEvery: true })],
  ['RANGE', ({ days }) => ({ weekdays: days, needsEvery: true, ...(days.length < 5 && { weekday: days[0] }) })],
  [`except|but|not on|for? the? ${DAYS}`, ({ days }) => ({ except: days })],
  ['every ORDINAL', monthlyOnDate, like.adjective],
  ['every ORDINAL|EDGE of the? month', monthlyOnDate],
  ['the? ORDINAL|EDGE day? of every month', monthlyOnDate],
  ['the? end|first-day every month', (found) => guess(monthlyOnDate(found))],
  ['every? month|monthly on the EDGE', monthlyOnDate],
  ['every ORDINAL|last WEEKDAY of|in the? month', monthlyOnWeekday],
  // "Every 2nd Tuesday" may also mean every other one.
  ['every ORDINAL|last WEEKDAY', (found) => (found.n === 2 ? guess(monthlyOnWeekday(found)) : monthlyOnWeekday(found))],
  ['the? ORDINAL|last WEEKDAY of|in the? month', (found) => guess(monthlyOnWeekday(found))],
  [`every MONTH ${DAY}`, yearly],
  [`every ${DAY} of? MONTH`, yearly],

  // Ranges with an end that is no part by itself
  [`MONTH ${DAY} ${UP_TO} the? ${DAY} YEAR?`, (found) => range(date(found))],
  [`the? ${DAY} ${UP_TO} the? ${DAY} of? MONTH YEAR?`, (found) => range(date(found))],
  [`${HOUR} ${UP_TO} ${HOUR} HALF`, (found) => range(clock({ ...found, pm: found.pm !== found.n % 12 > found.lastN % 12 }))],
  [`${HOUR} HALF to|-|until NUMBER|FIGURE`, (found) => range(clock(found)), like.adjective],
  [`${HOUR} ${UP_TO} ${HOUR}`, (found) => range(clock(found)), like.amounts],
  ['for|and the? next? NUMBER|a UNIT', () => range({}), like.noun],
  ['until|before MONTH', () => range({}), like.noun],

  // Words about time that no schedule can hold
  ['yesterday', () => ({ day: null })],
  ['HOLIDAY|weekend|weekday day|PART|weekend?', () => ({ day: null }), like.adjective],
  ['last UNIT|PART|MONTH|weekend', unknownPeriod],
  ['the? next|this|following|early -? day|PART|week|month|quarter|WEEKDAY|MONTH', unknownPeriod, like.adjective],
  ['in a? few|couple|NUMBER? of? UNIT|DURATION|HABIT', unknownPeriod, like.adjective],
  ['the? day|week|weekend|night before|after|of', unknownPeriod],
  ['early|end|first-day -? next|this UNIT', unread],
  ['ORDINAL|last day|week|weekend|weekday next|this|every UNIT', unread],
  ['the? EDGE of next|this week|year', unread],
  ['the? WEEKDAY|weekend before|after next|last|HOLIDAY', unread],
  ['NUMBER|a UNIT|DURATION before|after|from|ago', unread],
  ['every NUMBER|other|few|half|couple? of? DURATION|MONTH|UNIT', unread],
  [`every|in NUMBER ${UP_TO} NUMBER UNIT|DURATION`, unread],
  ['every? ORDINAL and ORDINAL|last WEEKDAY', unread],
  ['every ORDINAL and the? ORDINAL|last', unread],
  ['starting|from in? MONTH', unread, like.noun],
  ['twice a|per|every? UNIT|ADVERB', unread],
  ['NUMBER times a|per|every|/? UNIT|ADVERB', unread],
  ['biweekly|dawn', unread, like.adjective],
  ['and|or? ZONE|PART|week|fortnight|ago|except|every|next', unread, like.noun],
];
