import { addDays, dayInMonth, partsOf, sinceMonday, weekdayOf, type Day } from '@/calendar';
import {
  anywhere,
  asOpening,
  atClauseEnd,
  followsName,
  isCapitalised,
  isLinked,
  unlessDescribing,
  withSupport,
  type Guard,
} from '../guards';
import { BEFORE_SUN } from '../neighbours';
import { onDay, type Rule } from '../rule';
import {
  anyOf,
  COUNT,
  countNamed,
  DAY_PART,
  DOT,
  FULL_WEEKDAY,
  SHORT_WEEKDAY,
  WEEKDAY,
  WEEKDAY_NAMES,
  weekdayNamed,
} from '../vocabulary';

const TOMORROWS = ['tomorrow', 'tomorow', 'tommorow', 'tommorrow', 'tmrw', 'tmr', 'tmw'];
const TOMORROW = anyOf(TOMORROWS);
const ANY_PART = `(?: ${DAY_PART})?`;

const daysUntil = (name: string, today: Day): number => (weekdayNamed(name) - weekdayOf(today) + 7) % 7;

const daysAhead =
  (count: number): Rule['read'] =>
  (_, { today }) =>
    onDay(addDays(today, count));

const comingWeekday: Rule['read'] = ([name = ''], { today }) =>
  onDay(addDays(today, daysUntil(name, today) || 7));

const weekdayOfNextWeek: Rule['read'] = ([name = ''], { today }) =>
  onDay(addDays(today, 7 - sinceMonday(weekdayOf(today)) + sinceMonday(weekdayNamed(name))));

function later(today: Day, count: number, period: string): Day {
  const { year, month, date } = partsOf(today);
  if (period === 'year') return dayInMonth(year + count, month, date);
  if (period === 'month') return dayInMonth(year, month + count, date);
  return addDays(today, count * (period === 'fortnight' ? 14 : period === 'week' ? 7 : 1));
}

/** "The Day After Tomorrow", "Around the World in 80 Days". */
const isInTitleCase: Guard = ({ typed }) => /After|^in \S+ [A-Z][a-z]/.test(typed.phrase);

/** "Where the cat sat". */
const VERB_IN_CLAUSE = /\b(?:where|who|how|why) (?:\S+ ){0,3}(?:sat|wed)\b/;

/** "Sat", "sun" and "wed" are words as well, "Li Sun" is a name, and "SAT" in lower-case text the exam. */
const isShortWeekday: Guard = (around) => {
  const { lead, typed } = around;
  if (lead === 'at' || (typed.phrase === 'SAT' && /[a-z]/.test(typed.text))) return false;
  if (lead || !/^(?:sat|sun|wed)$/i.test(typed.phrase))
    return withSupport(around) || (asOpening(around) && (lead !== '' || !isCapitalised(typed.next)));
  if (BEFORE_SUN.has(around.before) && typed.phrase === 'sun') return false;
  if (typed.phrase === 'Sun' && followsName(around) && typed.text.trimEnd().endsWith('Sun')) return false;
  if (VERB_IN_CLAUSE.test(typed.text)) return false;
  const looksLikeDay = around.opens ? !isLinked(around) : isCapitalised(typed.phrase);
  return looksLikeDay ? withSupport(around) : atClauseEnd(around);
};

export const RELATIVE_DATES: readonly Rule[] = [
  {
    starts: ['today', 'tonight', 'this'],
    pattern: `today|tonight|this ${DAY_PART}`,
    when: anywhere,
    read: daysAhead(0),
  },
  { starts: TOMORROWS, pattern: `${TOMORROW}${ANY_PART}`, when: anywhere, read: daysAhead(1) },
  {
    starts: ['the', 'day'],
    pattern: `(?:the )?day after ${TOMORROW}`,
    when: (around) => anywhere(around) && !isInTitleCase(around),
    read: daysAhead(2),
  },
  {
    starts: ['in'],
    pattern: `in (?:a(?! day)|(${COUNT})) (day|week|fortnight|month|year)s?(?:['’]?s? time)?`,
    when: (around) => unlessDescribing(around) && !isInTitleCase(around),
    read: ([count = '1', period = ''], { today }) => onDay(later(today, countNamed(count), period)),
  },
  {
    starts: WEEKDAY_NAMES,
    pattern: `(${FULL_WEEKDAY})${ANY_PART}`,
    when: unlessDescribing,
    read: comingWeekday,
  },
  {
    starts: WEEKDAY_NAMES,
    pattern: `(${SHORT_WEEKDAY})${DOT}${ANY_PART}`,
    when: isShortWeekday,
    read: comingWeekday,
  },
  {
    starts: ['this', 'the'],
    pattern: `(?:this|the) coming (${WEEKDAY})${ANY_PART}`,
    when: anywhere,
    read: comingWeekday,
  },
  {
    starts: ['this'],
    pattern: `this (${WEEKDAY})${ANY_PART}`,
    when: unlessDescribing,
    read: ([name = ''], { today }) => onDay(addDays(today, daysUntil(name, today))),
  },
  {
    starts: ['next'],
    pattern: `next (?:week (?:on )?)?(${WEEKDAY})${ANY_PART}`,
    when: anywhere,
    read: weekdayOfNextWeek,
  },
  {
    starts: WEEKDAY_NAMES,
    pattern: `(${WEEKDAY}) (?:of )?next week`,
    when: anywhere,
    read: weekdayOfNextWeek,
  },
];
