import { makeDay, MAX_INTERVAL, type LooseRepeat } from '@/calendar';
import {
  anywhere,
  followsName,
  isCapitalised,
  isLinked,
  unlessDescribing,
  withSupport,
  type Guard,
} from '../guards';
import type { Meaning, Rule } from '../rule';
import {
  anyOf,
  COUNT,
  countNamed,
  DAY_PART,
  FULL_WEEKDAY,
  MONTH,
  monthNamed,
  PERIOD,
  TH,
  WEEKDAY,
  weekdayNamed,
} from '../vocabulary';

const EVERY = '(?:every|each)';
const HOW_MANY = `(?:(other|${COUNT}) )?`;
const DAY_OF_MONTH = String.raw`(?:the )?(?:(\d{1,2})${TH}(?: day)?|(first|last)(?: day)?)`;
const THROUGH = String.raw`(?:\s*[-–]\s*| (?:to|through|thru) )`;
// A space alone joins only names of one length, so "every Monday sun loungers" lists one day.
const AND = String.raw`(?:,? and |\s*[,/&+]\s*|(?<!day) | (?=${FULL_WEEKDAY}))`;
const WEEKDAY_LIST = `(${WEEKDAY}s?(?:(?:${THROUGH}|${AND}(?:every )?)${WEEKDAY}s?){0,6})(?: ${DAY_PART}s?)?`;
const A_LEAP_YEAR = 2000;

const PERIODS: Partial<Record<string, Required<Pick<LooseRepeat, 'freq' | 'interval'>>>> = {
  day: { freq: 'daily', interval: 1 },
  week: { freq: 'weekly', interval: 1 },
  fortnight: { freq: 'weekly', interval: 2 },
  month: { freq: 'monthly', interval: 1 },
  quarter: { freq: 'monthly', interval: 3 },
  year: { freq: 'yearly', interval: 1 },
};

const ADVERBS: Partial<Record<string, string>> = {
  daily: 'day',
  nightly: 'day',
  everyday: 'day',
  weekly: 'week',
  fortnightly: 'fortnight',
  monthly: 'month',
  quarterly: 'quarter',
  yearly: 'year',
  annually: 'year',
};

function every(count = '1', period: string, anchors?: Partial<LooseRepeat>): Meaning | null {
  const unit = PERIODS[period];
  const interval = (count === 'other' ? 2 : countNamed(count)) * (unit?.interval ?? 0);
  if (!unit || interval < 1 || interval > MAX_INTERVAL) return null;
  const freq = unit.freq === 'daily' && interval > 1 ? 'everyN' : unit.freq;
  return { kind: 'repeat', repeat: { freq, interval, ...anchors } };
}

function monthlyOn(count?: string, date?: string, edge?: string): Meaning | null {
  const anchorDay = date ? Number(date) : edge === 'first' ? 1 : 31;
  return anchorDay >= 1 && anchorDay <= 31 ? every(count, 'month', { anchorDay }) : null;
}

const RANGE_OR_DAY = new RegExp(`(${WEEKDAY})s?(?:${THROUGH}(${WEEKDAY}))?`, 'g');

function weekdaysIn(list: string): number[] {
  const weekdays = new Set<number>();
  for (const [, first = '', last = first] of list.replace(/\s+/g, ' ').matchAll(RANGE_OR_DAY)) {
    const from = weekdayNamed(first);
    const length = (weekdayNamed(last) - from + 7) % 7;
    for (let step = 0; step <= length; step++) weekdays.add((from + step) % 7);
  }
  return Array.from(weekdays).sort();
}

/** Not "weekly review", "3 times daily" or "renew the Guardian Weekly". */
const asAdverb: Guard = (around) =>
  isLinked(around) &&
  withSupport(around) &&
  !(around.before === 'times' && countNamed(around.earlier) > 0) &&
  !(followsName(around) && isCapitalised(around.typed.phrase));

export const REPEATS: readonly Rule[] = [
  {
    starts: ['every', 'each'],
    pattern: `${EVERY} ${HOW_MANY}(${PERIOD})s?`,
    when: anywhere,
    read: ([count, period = '']) => every(count, period),
  },
  {
    starts: ['every', 'each'],
    pattern: String.raw`${EVERY} (\d{1,2})${TH} (${PERIOD})`,
    when: anywhere,
    read: ([count, period = '']) => every(count, period),
  },
  {
    starts: ['every', 'each'],
    pattern: `${EVERY} (?:(other) )?${DAY_PART}`,
    when: anywhere,
    read: ([count]) => every(count, 'day'),
  },
  {
    starts: Object.keys(ADVERBS),
    pattern: `(${anyOf(Object.keys(ADVERBS))})`,
    when: asAdverb,
    read: ([adverb = '']) => every('1', ADVERBS[adverb] ?? ''),
  },
  {
    starts: ['every', 'each', 'weekly'],
    pattern: `(?:${EVERY} ${HOW_MANY}(?:weeks? (?:on )?)?|weekly on )${WEEKDAY_LIST}`,
    when: anywhere,
    read: ([count, list = '']) => every(count, 'week', { weekdays: weekdaysIn(list) }),
  },
  {
    starts: ['on'],
    pattern: `on (?=${FULL_WEEKDAY}s)${WEEKDAY_LIST}`,
    when: anywhere,
    read: ([list = '']) => every('1', 'week', { weekdays: weekdaysIn(list) }),
  },
  {
    starts: ['every', 'each'],
    pattern: `${EVERY} (?:(other) )?(?:(weekend)|(?:week|work|working|business)\\s?day)(?: ${DAY_PART})?`,
    when: anywhere,
    read: ([count, weekend]) => every(count, 'week', { weekdays: weekend ? [0, 6] : [1, 2, 3, 4, 5] }),
  },
  {
    starts: ['the', '#', 'first', 'last'],
    pattern: `${DAY_OF_MONTH} (?:(?:of )?${EVERY} ${HOW_MANY}months?|monthly(?! [a-z]{3}))`,
    when: anywhere,
    read: ([date, edge, count]) => monthlyOn(count, date, edge),
  },
  {
    starts: ['every', 'each', 'monthly'],
    pattern: `(?:${EVERY} ${HOW_MANY}months?|monthly),? (?:on |by |(?=the |[1-9]))${DAY_OF_MONTH}`,
    when: unlessDescribing,
    read: ([count, date, edge]) => monthlyOn(count, date, edge),
  },
  // "Every 2nd Tuesday" may mean of the month, which no repeat can hold.
  {
    starts: ['every', 'each'],
    pattern: `${EVERY} ${DAY_OF_MONTH} ${WEEKDAY}`,
    when: anywhere,
    read: () => null,
  },
  {
    starts: ['every', 'each'],
    pattern: `${EVERY} ${DAY_OF_MONTH}(?: of (?:the|${EVERY}) month)?`,
    when: withSupport,
    read: ([date, edge]) => monthlyOn('1', date, edge),
  },
  {
    starts: ['every', 'each'],
    pattern: String.raw`${EVERY} (?:(${MONTH}) (\d{1,2})${TH}?|(\d{1,2})${TH}? (?:of )?(${MONTH}))`,
    when: anywhere,
    read: ([monthFirst, dateLast, date = dateLast, month = monthFirst ?? '']) => {
      const anchors = { anchorMonth: monthNamed(month), anchorDay: Number(date) };
      return makeDay(A_LEAP_YEAR, anchors.anchorMonth, anchors.anchorDay)
        ? every('1', 'year', anchors)
        : null;
    },
  },
];
