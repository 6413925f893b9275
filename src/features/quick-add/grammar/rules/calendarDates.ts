import { makeDay, partsOf, type Day } from '@/calendar';
import { anywhere, asOpening, atClauseEnd, unlessDescribing, withSupport, type Guard } from '../guards';
import { MONARCHS, RANKED } from '../neighbours';
import { onDay, type Rule } from '../rule';
import {
  anyOf,
  MONTH,
  MONTH_NAMES,
  monthNamed,
  TH,
  WEEKDAY,
  WEEKDAY_NAMES,
  WORD_END,
  YEAR,
} from '../vocabulary';

const NUMBER = String.raw`(\d{1,2})`;
const SEPARATOR = String.raw`(?:[/-]|\.\s?)`;
const DAY_NAME = `(?:${WEEKDAY},? )?`;
const ANY_YEAR = `(?:,? (${YEAR}))?`;
const NOT_AN_HOUR = String.raw`(?! (?:[ap]\.?m|o['’]?clock)\b)`;
const LONGEST_WAIT_FOR_LEAP_DAY = 8;

/** With no year, the next such day, today included. */
function dated(year: string | undefined, month: number, date: number, today: Day): Day | null {
  if (year) return makeDay(Number(year.padStart(4, '20')), month, date);
  const thisYear = partsOf(today).year;
  for (let ahead = 0; ahead <= LONGEST_WAIT_FOR_LEAP_DAY; ahead++) {
    const day = makeDay(thisYear + ahead, month, date);
    if (day && day >= today) return day;
  }
  return null;
}

/** Skips a month that is too short. Two short months never follow each other, nor December. */
function nextDayOfMonth(date: number, today: Day): Day | null {
  const { year, month, date: current } = partsOf(today);
  const first = date < current ? month + 1 : month;
  return first > 12
    ? makeDay(year + 1, 1, date)
    : (makeDay(year, first, date) ?? makeDay(year, first + 1, date));
}

const inLocalOrder: Rule['read'] = ([first, second, year], { today, dateStyle }) => {
  const [month, date] = dateStyle.dayFirst ? [second, first] : [first, second];
  return onDay(dated(year, Number(month), Number(date), today));
};

const yearFirst: Rule['read'] = ([year, month, date], { today }) =>
  onDay(dated(year, Number(month), Number(date), today));

const withShortYear: Rule['read'] = (numbers, setting) =>
  (setting.dateStyle.yearFirst ? yearFirst : inLocalOrder)(numbers, setting);

/** Not "Ali's 21st", "her 30th", "Henry the 8th" or "on the 2nd floor". */
const isDayOfMonth: Guard = (around) => {
  const { lead, before, next } = around;
  if (!lead)
    return atClauseEnd(around) && !/['’]s$|^(?:her|this|that|it)$/.test(before) && !MONARCHS.has(before);
  return lead !== 'at' && (withSupport(around) || (lead !== 'for' && asOpening(around) && !RANKED.has(next)));
};

const dayOfMonth: Rule['read'] = ([date], { today }) => onDay(nextDayOfMonth(Number(date), today));

const FRACTION = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8)$/;
const IDIOM = /^(?:24\/7|9\/11)$/;
const RATING = /\b(?:rated?|scored?)\b/i;
const RESIZING = /\b(?:cut|reduce|increase|shrink|scale|multiply|divide|lower|raise|trim|fill)\b/i;

/** Not "dilute 1/2 with water", "cut the sugar by 1/3", "open 24/7" or "rate it 8/10". */
const isSlashDate: Guard = (around) => {
  const { lead, next, opens, typed } = around;
  if (lead === 'at') return false;
  if (lead === 'on' || lead === 'due') return withSupport(around) || asOpening(around);
  if (FRACTION.test(typed.phrase))
    return (lead !== '' || opens || next === '') && !RESIZING.test(typed.text) && withSupport(around);
  if (!lead && (IDIOM.test(typed.phrase) || (/\/(?:5|10)$/.test(typed.phrase) && RATING.test(typed.text))))
    return false;
  return withSupport(around) || asOpening(around);
};

const usesLocalSeparator: Guard = ({ typed, dateStyle }) => typed.phrase.includes(dateStyle.separator);

export const CALENDAR_DATES: readonly Rule[] = [
  {
    starts: [...WEEKDAY_NAMES, ...MONTH_NAMES],
    pattern: `${DAY_NAME}(${MONTH}) (?:the (?=\\d+${TH}))?${NUMBER}${TH}?${NOT_AN_HOUR}${ANY_YEAR}`,
    when: unlessDescribing,
    read: ([month = '', date, year], { today }) => onDay(dated(year, monthNamed(month), Number(date), today)),
  },
  {
    // In "room 12 March 5" the day is the second number.
    starts: [...WEEKDAY_NAMES, 'the', '#'],
    pattern: `${DAY_NAME}(?:the )?${NUMBER}(?:${TH}(?: of)?|\\.)? (${MONTH})(?! \\d{1,2}${TH}?${WORD_END}${NOT_AN_HOUR})${ANY_YEAR}`,
    when: unlessDescribing,
    read: ([date, month = '', year], { today }) => onDay(dated(year, monthNamed(month), Number(date), today)),
  },
  {
    starts: ['the', '#'],
    pattern: `(?:the )?${NUMBER}${TH}(?: of the month)?`,
    when: isDayOfMonth,
    read: dayOfMonth,
  },
  {
    starts: WEEKDAY_NAMES,
    pattern: `${WEEKDAY},? (?:the )?${NUMBER}${TH}(?! ${anyOf(RANKED)}${WORD_END})`,
    when: unlessDescribing,
    read: dayOfMonth,
  },
  {
    starts: [...WEEKDAY_NAMES, '#/', '#-', '#.'],
    pattern: String.raw`${DAY_NAME}(${YEAR})${SEPARATOR}${NUMBER}${SEPARATOR}${NUMBER}(?:(?<=\.\s?\d+)\.)?`,
    when: anywhere,
    read: yearFirst,
  },
  {
    starts: [...WEEKDAY_NAMES, '#/', '#-', '#.'],
    pattern: String.raw`${DAY_NAME}${NUMBER}${SEPARATOR}${NUMBER}${SEPARATOR}(${YEAR})`,
    when: anywhere,
    read: inLocalOrder,
  },
  {
    starts: [...WEEKDAY_NAMES, '#/'],
    pattern: String.raw`${DAY_NAME}${NUMBER}/${NUMBER}/(\d\d)`,
    when: withSupport,
    read: withShortYear,
  },
  {
    starts: [...WEEKDAY_NAMES, '#-', '#.'],
    pattern: String.raw`${DAY_NAME}${NUMBER}[.-]${NUMBER}[.-]([2-4]\d)`,
    when: (around) => usesLocalSeparator(around) && withSupport(around),
    read: withShortYear,
  },
  {
    starts: [...WEEKDAY_NAMES, '#/'],
    pattern: `${DAY_NAME}${NUMBER}/${NUMBER}`,
    when: isSlashDate,
    read: inLocalOrder,
  },
  {
    starts: [...WEEKDAY_NAMES, '#.'],
    pattern: String.raw`${DAY_NAME}${NUMBER}\.\s?${NUMBER}\.`,
    when: (around) => usesLocalSeparator(around) && withSupport(around),
    read: inLocalOrder,
  },
  {
    // Without "on" or "due", "4.5" is a decimal and "4-5" a range.
    starts: ['#-', '#.'],
    pattern: `${NUMBER}[.-]${NUMBER}`,
    when: (around) =>
      ['on', 'due'].includes(around.lead) && usesLocalSeparator(around) && withSupport(around),
    read: inLocalOrder,
  },
];
