import { makeDay, partsOf, type Day } from '@/calendar';
import { anywhere, atClauseEnd, isCapitalised, unlessDescribing, withSupport, type Guard } from '../guards';
import { onDay, type Rule } from '../rule';
import { MONTH, monthNamed, TH, WEEKDAY, WORD_END, YEAR } from '../vocabulary';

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

/** "Ali's 21st", "her 30th", "Henry the 8th", "at 5th". */
const isRank: Guard = ({ lead, before, typed }) =>
  lead
    ? lead === 'at'
    : /['’]s$|^(?:her|this|that|it)$/.test(before) ||
      (isCapitalised(typed.before) && !typed.text.startsWith(typed.before) && typed.phrase.startsWith('the'));

const FRACTION = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8)$/;
const RESIZING = /\b(?:cut|reduce|increase|shrink|scale|multiply|divide|lower|raise|trim|fill)\b/i;

/** "Dilute 1/2 with water", "cut the sugar by 1/3", "open 24/7". */
const isFractionOrIdiom: Guard = ({ lead, next, opens, typed }) =>
  FRACTION.test(typed.phrase)
    ? (!lead && !opens && next !== '') || (lead !== 'on' && lead !== 'due' && RESIZING.test(typed.text))
    : !lead && (typed.phrase === '24/7' || typed.phrase === '9/11');

const usesLocalSeparator: Guard = ({ typed, dateStyle }) => typed.phrase.includes(dateStyle.separator);

export const CALENDAR_DATES: readonly Rule[] = [
  {
    pattern: `${DAY_NAME}(${MONTH}) (?:the (?=\\d+${TH}))?${NUMBER}${TH}?${NOT_AN_HOUR}${ANY_YEAR}`,
    when: unlessDescribing,
    read: ([month = '', date, year], { today }) => onDay(dated(year, monthNamed(month), Number(date), today)),
  },
  {
    // In "room 12 March 5" the day is the second number.
    pattern: `${DAY_NAME}(?:the )?${NUMBER}(?:${TH}(?: of)?|\\.)? (${MONTH})(?! \\d{1,2}${TH}?${WORD_END}${NOT_AN_HOUR})${ANY_YEAR}`,
    when: unlessDescribing,
    read: ([date, month = '', year], { today }) => onDay(dated(year, monthNamed(month), Number(date), today)),
  },
  {
    pattern: `(?:${WEEKDAY} (?=(?:the )?\\w+(?:$|[,.]| (?:at|\\d))))?(?:the )?${NUMBER}${TH}`,
    when: (around) => (around.lead ? withSupport(around) : atClauseEnd(around)) && !isRank(around),
    read: ([date], { today }) => onDay(nextDayOfMonth(Number(date), today)),
  },
  {
    pattern: String.raw`${DAY_NAME}(${YEAR})${SEPARATOR}${NUMBER}${SEPARATOR}${NUMBER}(?:(?<=\.\s?\d+)\.)?`,
    when: anywhere,
    read: yearFirst,
  },
  {
    pattern: String.raw`${DAY_NAME}${NUMBER}${SEPARATOR}${NUMBER}${SEPARATOR}(${YEAR})`,
    when: anywhere,
    read: inLocalOrder,
  },
  { pattern: String.raw`${DAY_NAME}${NUMBER}/${NUMBER}/(\d\d)`, when: withSupport, read: withShortYear },
  {
    pattern: String.raw`${DAY_NAME}${NUMBER}[.-]${NUMBER}[.-]([2-4]\d)`,
    when: (around) => usesLocalSeparator(around) && withSupport(around),
    read: withShortYear,
  },
  {
    pattern: `${DAY_NAME}${NUMBER}/${NUMBER}`,
    when: (around) => withSupport(around) && around.lead !== 'at' && !isFractionOrIdiom(around),
    read: inLocalOrder,
  },
  {
    pattern: String.raw`${DAY_NAME}${NUMBER}\.\s?${NUMBER}\.`,
    when: (around) => usesLocalSeparator(around) && withSupport(around),
    read: inLocalOrder,
  },
  {
    // Without "on" or "due", "4.5" is a decimal and "4-5" a range.
    pattern: `${NUMBER}[.-]${NUMBER}`,
    when: (around) =>
      ['on', 'due'].includes(around.lead) && usesLocalSeparator(around) && withSupport(around),
    read: inLocalOrder,
  },
];
