// Pieces of patterns, each beside the function that reads what it matched. Only NUMBER captures.

export const anyOf = (words: Iterable<string>): string => `(?:${Array.from(words).join('|')})`;

/** The dot of an abbreviation, unless it ends the text as well. */
export const DOT = String.raw`(?:\.(?=,?\s+\S))?`;

const FULL_WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const SHORT_WEEKDAYS = 'sun mon tue wed thu fri sat tues weds thur thurs'.split(' ');
export const WEEKDAY_NAMES = [...FULL_WEEKDAYS, ...SHORT_WEEKDAYS];
export const FULL_WEEKDAY = anyOf(FULL_WEEKDAYS);
export const SHORT_WEEKDAY = anyOf(SHORT_WEEKDAYS);
export const WEEKDAY = `(?:${FULL_WEEKDAY}|${SHORT_WEEKDAY}${DOT})`;

/** 0 is Sunday. */
export const weekdayNamed = (name: string): number => SHORT_WEEKDAYS.indexOf(name.slice(0, 3));

const FULL_MONTHS =
  'january february march april may june july august september october november december'.split(' ');
const SHORT_MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec sept'.split(' ');
export const MONTH_NAMES = [...FULL_MONTHS, ...SHORT_MONTHS];
export const MONTH = `(?:${anyOf(FULL_MONTHS)}|${anyOf(SHORT_MONTHS)}${DOT})`;

/** 1 is January. */
export const monthNamed = (name: string): number => SHORT_MONTHS.indexOf(name.slice(0, 3)) + 1;

export const NUMBER_NAMES = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
export const COUNT = String.raw`(?:\d{1,4}|${anyOf(NUMBER_NAMES)})`;

export const countNamed = (name: string): number =>
  NUMBER_NAMES.indexOf(name) + 1 || Number.parseInt(name, 10);

export const NUMBER = String.raw`(\d{1,2})`;
/** The weekday that may stand before a date, as in "Friday, 6 March". */
export const DAY_NAME = `(?:${WEEKDAY},? )?`;
export const TH = '(?:st|nd|rd|th)';
export const YEAR = String.raw`(?:19|20)\d\d`;
export const DAY_PART = '(?:morning|afternoon|evening|night)';
export const PERIOD = '(?:day|week|fortnight|month|quarter|year)';

/** A phrase starts where a word does: not inside "#friday", "$12.30" or "scan-2026-04-05". */
export const WORD_START = String.raw`(?<=^|[\s(\[—]|[a-z][,;]|(?<!\S)@(?=\d))`;

/** A phrase ends where a word does: not inside "Monday's", "friday@example.com", "4%" or "5.pdf". */
export const WORD_END = String.raw`(?=[.,;:!?…)\]]{0,6}(?:\s|$|[—\u2600-\u27bf\ud83c-\ud83e])|[,;][a-z])`;
