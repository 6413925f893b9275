import { addDays, dayInMonth, partsOf, sinceMonday, weekdayOf, type Day } from '@/calendar';
import { anywhere, unlessDescribing, withSupport, type Guard } from '../guards';
import { onDay, type Rule } from '../rule';
import {
  COUNT,
  countNamed,
  DAY_PART,
  DOT,
  FULL_WEEKDAY,
  SHORT_WEEKDAY,
  WEEKDAY,
  weekdayNamed,
} from '../vocabulary';

const TOMORROW = '(?:tomm?orr?ow|tmrw?|tmw)';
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

/** "SAT" among lower-case words. */
const isExam: Guard = ({ typed }) => typed.phrase === 'SAT' && /[a-z]/.test(typed.text);

export const RELATIVE_DATES: readonly Rule[] = [
  { pattern: `today|tonight|this ${DAY_PART}`, when: anywhere, read: daysAhead(0) },
  { pattern: `${TOMORROW}${ANY_PART}`, when: anywhere, read: daysAhead(1) },
  {
    pattern: `(?:the )?day after ${TOMORROW}`,
    // In title case it is the film.
    when: (around) => anywhere(around) && !around.typed.phrase.includes('After'),
    read: daysAhead(2),
  },
  {
    pattern: `in (?:a(?! day)|(${COUNT})) (day|week|fortnight|month|year)s?(?:['’]?s? time)?`,
    when: unlessDescribing,
    read: ([count = '1', period = ''], { today }) => onDay(later(today, countNamed(count), period)),
  },
  { pattern: `(${FULL_WEEKDAY})${ANY_PART}`, when: unlessDescribing, read: comingWeekday },
  {
    pattern: `(${SHORT_WEEKDAY})${DOT}${ANY_PART}`,
    when: (around) => withSupport(around) && around.lead !== 'at' && !isExam(around),
    read: comingWeekday,
  },
  { pattern: `(?:this|the) coming (${WEEKDAY})${ANY_PART}`, when: anywhere, read: comingWeekday },
  {
    pattern: `this (${WEEKDAY})${ANY_PART}`,
    when: unlessDescribing,
    read: ([name = ''], { today }) => onDay(addDays(today, daysUntil(name, today))),
  },
  { pattern: `next (?:week (?:on )?)?(${WEEKDAY})${ANY_PART}`, when: anywhere, read: weekdayOfNextWeek },
  { pattern: `(${WEEKDAY}) (?:of )?next week`, when: anywhere, read: weekdayOfNextWeek },
];
