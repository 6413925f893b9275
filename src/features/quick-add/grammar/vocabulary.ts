import { LAST_WEEK } from '@/calendar';
import { AFTERNOON, EVENING, MONTH_END, MORNING, NIGHT, type Unit } from './meaning';

/** What a word says by itself. */
export interface Facts extends Unit {
  n: number;
  minute: number;
  /** The hour needs no guess at am or pm. */
  exact: boolean;
  pm?: boolean;
  part: number;
  days: readonly number[];
  month: number;
  year: number;
  /** Days after today. */
  ahead: number;
}

/** A form asks for a word by its `kind`, in capitals, or by its `name`. */
export interface Term {
  name: string;
  kind: string;
  facts?: Partial<Facts>;
}

export const wordSet = (words: string) => new Set(words.split(/\s+/));

export const PLAIN: Term = { name: '', kind: '', facts: undefined };
export const VOCABULARY = new Map<string, Term>();

/** Each entry is a name, then its other spellings after bars. An underscore is a space. */
function define(kind: string, entries: string, factsOf?: (index: number) => Term['facts']) {
  entries.split(/\s+/).forEach((entry, index) => {
    const spellings = entry.replaceAll('_', ' ').split('|');
    const term = { name: spellings[0]!, kind, facts: factsOf?.(index) };
    for (const spelling of spellings) VOCABULARY.set(spelling, term);
  });
}

const UNITS: Unit[] = [
  { freq: 'daily', interval: 1 },
  { freq: 'weekly', interval: 1 },
  { freq: 'weekly', interval: 2 },
  { freq: 'monthly', interval: 1 },
  { freq: 'monthly', interval: 3 },
  { freq: 'yearly', interval: 1 },
];
const unit = (index: number) => UNITS[index];
const count = (index: number) => ({ n: index + 1 });
const weekday = (index: number) => ({ days: [index] });
const workOrRest = (index: number) => ({ days: index ? [6, 0] : [1, 2, 3, 4, 5] });
const dayPart = (index: number) => ({ part: [MORNING, AFTERNOON, EVENING, NIGHT][index] });

const WEEKDAYS = `sunday|sun monday|mon tuesday|tue|tues wednesday|wed|weds|wensday|wendsday
  thursday|thu|thr|thur|thurs friday|fri saturday|sat`;
const MONTHS = `january|jan february|feb march|mar april|apr may june|jun july|jul august|aug
  september|sep|sept october|oct november|nov december|dec`;
const UNIT_NAMES = `day|days|days'|dya week|weeks|weeks'|week's|wk|wks|wek|weeek|weke|weel fortnight
  month|months|months'|month's|mo|mos|mth|mths|mnth|moth|monht quarter year|years|yr|yrs|yaer`;

define('WEEKDAY', WEEKDAYS, weekday);
define('HABIT', 'sundays mondays tuesdays wednesdays thursdays fridays saturdays', weekday);
define('HABIT', 'weekdays|workdays|weeknights|working_days|business_days weekends', workOrRest);
define(
  'OTHER',
  'weekday|wkday|workday|work_day|week_day|working_day|business_day weekend|wknd|wkend',
  workOrRest,
);
define('RANGE', 'm-f', workOrRest);
define('LIST', 'mwf|m/w/f tth|t/th|tu/th', (index) => ({ days: index ? [2, 4] : [1, 3, 5] }));
define('MONTH', MONTHS, (index) => ({ month: index + 1 }));
define('UNIT', UNIT_NAMES, unit);
define('ADVERB', 'daily|everyday weekly fortnightly monthly quarterly yearly|annually', unit);
define('DURATION', 'minute|minutes|min|mins|m hour|hours|hr|hrs|h', (index) => ({ minute: index ? 60 : 1 }));
define('PART', 'morning|morn afternoon|arvo|aft evening|eve night|nite', dayPart);
define('PARTS', 'mornings afternoons evenings nights', dayPart);
define('TWELVE', 'noon|midday midnight', (index) => ({ part: index ? 24 : 12 }));
define('HALF', 'am|a.m pm|p.m', (index) => ({ pm: index === 1, ...dayPart(index) }));
define('NUMBER', 'one two three four five six seven eight nine ten eleven twelve', count);
define('NUMBER', 'fourteen fifteen', (index) => ({ n: 14 + index }));
define(
  'NUMBER',
  'twenty twenty-five|twenty_five thirty thirty-five forty forty-five|forty_five fifty',
  (index) => ({ n: 20 + 5 * index }),
);
define(
  'ORDINAL',
  `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth`,
  count,
);
define('EDGE', 'end|last_day start first-day|first_day', (index) => ({ n: index ? 1 : MONTH_END }));
define(
  'HOLIDAY',
  `christmas|xmas easter thanksgiving halloween nye|new_year|new_years|new_year's boxing_day
  valentines|valentine's mothers_day|mother's_day fathers_day|father's_day labor_day memorial_day`,
);
define('ZONE', 'utc gmt bst cet cest est edt et cst cdt ct mst pst pdt pt ist aest eastern pacific');
define('OTHER', 'today|tdy|2day|tody|toda tomorrow|tmrw|tmr|tmw|tmro|2mrw|tomo|tomoz|tomm', (ahead) => ({
  ahead,
}));
define(
  'OTHER',
  `tonight|tonite|2nite|2night|tnite tom yesterday nightly o'clock|oclock|o_clock ish lunchtime|lunch_time
  eod|cob eow eom dawn|dusk|sunrise|sunset|teatime biweekly|bi-weekly|bimonthly|bi-monthly|hourly next|nxt|nex`,
);

// A phrase needs some word that is not SMALL.
define('SMALL', 'a|an other|alternate', count);
define('SMALL', 'couple|a_couple', () => ({ n: 2 }));
define('SMALL', 'last', () => ({ n: LAST_WEEK }));
define(
  'SMALL',
  `every|each|evry|ev|evey|eveyr this coming upcoming following once twice times|x time per ago few|several
  except|excluding|excl|but_not|apart_from|other_than but early|mid|late later half past the of in and|&|+ or
  on at|@|at_about|at_around by due around|approx|~ for before|b4 after until|till|til|untill dated from
  since between starting|beginning|starts to|through|thru -|– / not now over`,
);
for (const half of [...VOCABULARY.keys()].flatMap((spelling) => spelling.split(' ')))
  if (!VOCABULARY.has(half)) VOCABULARY.set(half, { ...PLAIN, kind: 'PAIRED' });

const OFTEN_MISSPELT =
  `today tonight tomorrow monday tuesday wednesday thursday friday saturday sunday weekend
  everyday morning afternoon evening january february september october november december`.split(/\s+/);
const REAL_WORD = /^(?:sundae|sundry|frida|toddy|mourning|moaning|mooring|eventing|weeknd)$|s$|.[^a-z]/;
const SQUEEZED_TOMORROW = '[t2]o?m+o?r+o?w?';

/** A pattern for these letters with one of them wrong or missing, added, or swapped with the next. */
function withSlip(letters: string): string {
  const [first, rest] = [letters[0], letters.slice(1)];
  const swapped = rest.charAt(0) + first + rest.slice(1);
  return first ? `(?:${first}${withSlip(rest)}|.?${rest}|.${letters}|${swapped})` : '.';
}

const SLIPS = OFTEN_MISSPELT.map((word) => `${word[0]}(${withSlip(word.slice(1))})`);
const MISSPELT = new RegExp(`^(?:${SLIPS.join('|')}|${SQUEEZED_TOMORROW})$`);

export function lookUp(lower: string): Term {
  const term = VOCABULARY.get(lower);
  const groups = !term && lower.length > 4 && MISSPELT.exec(lower);
  if (!groups || REAL_WORD.test(lower)) return term ?? PLAIN;
  return VOCABULARY.get(OFTEN_MISSPELT[groups.slice(1).findIndex(Boolean)] ?? 'tomorrow')!;
}
