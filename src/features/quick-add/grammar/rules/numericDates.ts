import { anywhere, asOpening, followsName, withSupport, type Guard } from '../guards';
import { onDay, type Rule } from '../rule';
import { DAY_NAME, NUMBER, WEEKDAY_NAMES, YEAR } from '../vocabulary';
import { dated } from './calendarDates';

const SEPARATOR = String.raw`(?:[/-]|\.\s?)`;

const inLocalOrder: Rule['read'] = ([first, second, year], { today, dateStyle }) => {
  const [month, date] = dateStyle.dayFirst ? [second, first] : [first, second];
  return onDay(dated(year, Number(month), Number(date), today));
};

const yearFirst: Rule['read'] = ([year, month, date], { today }) =>
  onDay(dated(year, Number(month), Number(date), today));

const withShortYear: Rule['read'] = (numbers, setting) =>
  (setting.dateStyle.yearFirst ? yearFirst : inLocalOrder)(numbers, setting);

const FRACTION = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8)$/;
const IDIOM = /^(?:24\/7|9\/11)$/;
const RATING = /\b(?:rated?|scored?)\b/i;
const RESIZING = /\b(?:cut|reduce|increase|shrink|scale|multiply|divide|lower|raise|trim|fill)\b/i;

/** Not "dilute 1/2 with water", "cut the sugar by 1/3", "5/16 in", "open 24/7" or "rate it 8/10". */
const isSlashDate: Guard = (around) => {
  const { lead, next, opens, typed } = around;
  if (lead === 'at' || (!lead && next === 'in' && /^[13579]\/16$/.test(typed.phrase))) return false;
  if (lead === 'on' || lead === 'due') return withSupport(around) || asOpening(around);
  if (FRACTION.test(typed.phrase))
    return (lead !== '' || opens || next === '') && !RESIZING.test(typed.text) && withSupport(around);
  if (!lead && (IDIOM.test(typed.phrase) || (/\/(?:5|10)$/.test(typed.phrase) && RATING.test(typed.text))))
    return false;
  return withSupport(around) || asOpening(around);
};

const usesLocalSeparator: Guard = ({ typed, dateStyle }) => typed.phrase.includes(dateStyle.separator);

/** Without "on" or "due", "4.5" is a decimal, "4-5" a range and "Ubuntu 24.04" a version. */
const isBarePair: Guard = (around) => {
  const { lead, typed } = around;
  if (lead === 'at' || !usesLocalSeparator(around) || !withSupport(around)) return false;
  return lead === 'on' || lead === 'due' || (/^\d\d\.\d\d$/.test(typed.phrase) && !followsName(around));
};

export const NUMERIC_DATES: readonly Rule[] = [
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
    starts: ['#-', '#.'],
    pattern: `${NUMBER}[.-]${NUMBER}`,
    when: isBarePair,
    read: inLocalOrder,
  },
];
