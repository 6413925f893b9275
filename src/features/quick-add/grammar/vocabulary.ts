// Pieces of patterns, each beside the function that reads what it matched. None of them captures.

export const FULL_WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const SHORT_WEEKDAY = '(?:mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)';
/** The dot of an abbreviation, unless it ends the text as well. */
export const DOT = String.raw`(?:\.(?=,?\s+\S))?`;
export const WEEKDAY = `(?:${FULL_WEEKDAY}|${SHORT_WEEKDAY}${DOT})`;

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** 0 is Sunday. */
export const weekdayNamed = (name: string): number => WEEKDAYS.indexOf(name.slice(0, 3));

export const MONTH =
  '(?:january|february|march|april|may|june|july|august|september|october|november|december' +
  `|(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)${DOT})`;

/** 1 is January. */
export const monthNamed = (name: string): number => MONTHS.indexOf(name.slice(0, 3)) + 1;

export const COUNT = String.raw`(?:\d{1,4}|${NUMBERS.join('|')})`;

export const countNamed = (name: string): number => NUMBERS.indexOf(name) + 1 || Number.parseInt(name, 10);

export const TH = '(?:st|nd|rd|th)';
export const YEAR = String.raw`(?:19|20)\d\d`;
export const DAY_PART = '(?:morning|afternoon|evening|night)';
export const PERIOD = '(?:day|week|fortnight|month|quarter|year)';

/** A phrase ends where a word does: not inside "Monday's", "friday@example.com", "4%" or "5.pdf". */
export const WORD_END = String.raw`(?=[.,;:!?…)\]]{0,6}(?:\s|$|[—\u2600-\u27bf\ud83c-\ud83e])|[,;][a-z])`;
