import { makeDay, partsOf, type Day } from '@/calendar';
import { asOpening, atClauseEnd, isLinked, unlessDescribing, withSupport, type Guard } from '../guards';
import { ARTICLES, MONARCHS, RANKED } from '../neighbours';
import { onDay, type Rule } from '../rule';
import {
  anyOf,
  DAY_NAME,
  MONTH,
  MONTH_NAMES,
  monthNamed,
  NUMBER,
  TH,
  WEEKDAY,
  WEEKDAY_NAMES,
  WORD_END,
  YEAR,
} from '../vocabulary';

const ANY_YEAR = `(?:,? (${YEAR}))?`;
const NOT_AN_HOUR = String.raw`(?! (?:[ap]\.?m|o['’]?clock)\b)`;
const LONGEST_WAIT_FOR_LEAP_DAY = 8;

/** With no year, the next such day, today included. */
export function dated(year: string | undefined, month: number, date: number, today: Day): Day | null {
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

/** Not "Ali's 21st", "her 30th", "Henry the 8th" or "on the 2nd floor". */
const isDayOfMonth: Guard = (around) => {
  const { lead, before, next, following, opens } = around;
  // "28th pay the cleaner", but "2nd visit to the vet".
  if (!lead && opens && !isLinked(around)) return withSupport(around) && ARTICLES.has(following[1] ?? '');
  if (!lead)
    return atClauseEnd(around) && !/['’]s$|^(?:her|this|that|it)$/.test(before) && !MONARCHS.has(before);
  return lead !== 'at' && (withSupport(around) || (asOpening(around) && !RANKED.has(next)));
};

const dayOfMonth: Rule['read'] = ([date], { today }) => onDay(nextDayOfMonth(Number(date), today));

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
];
