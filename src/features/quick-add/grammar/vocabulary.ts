import { LAST_WEEK } from '@/calendar';
import { MONTH_END, type DayPart, type Unit } from './meaning';

/** What a word says by itself. */
export interface Facts {
  n: number;
  minute: number;
  /** The hour needs no guess at am or pm. */
  exact: boolean;
  pm: boolean;
  part: DayPart;
  days: readonly number[];
  month: number;
  year: number | undefined;
  unit: Unit;
}

/** A form in `forms.ts` asks for a word by its `kind`, in capitals, or by its `name`. */
export interface Term {
  readonly name: string;
  readonly kind: string;
  readonly facts?: Partial<Facts>;
}

const WORKING_WEEK = { days: [1, 2, 3, 4, 5] };

export const VOCABULARY = new Map<string, Term>();

/** Each entry is a name, then its other spellings after bars. An underscore is a space. */
function define(kind: string, entries: string, factsOf?: (index: number, name: string) => Partial<Facts>) {
  entries.split(/\s+/).forEach((entry, index) => {
    const spellings = entry.replace(/_/g, ' ').split('|');
    const term = { name: spellings[0]!, kind, facts: factsOf?.(index, spellings[0]!) };
    for (const spelling of spellings) VOCABULARY.set(spelling, term);
  });
}

define(
  'WEEKDAY',
  `sunday|sun monday|mon tuesday|tue|tues wednesday|wed|weds|wedn|wensday|wendsday thursday|thu|thr|thur|thurs
   friday|fri saturday|sat`,
  (day) => ({ days: [day] }),
);
define('HABIT', 'sundays mondays tuesdays wednesdays thursdays fridays saturdays', (day) => ({
  days: [day],
}));
define('HABIT', 'weekdays|workdays|weeknights|week_days|working_days|business_days', () => WORKING_WEEK);
define('HABIT', 'weekends', () => ({ days: [6, 0] }));
define('LIST', 'mwf|m/w/f tth|t/th|tu/th', (index) => ({ days: index ? [2, 4] : [1, 3, 5] }));
define('RANGE', 'm-f', () => WORKING_WEEK);
define('SMALL', 'weekday|wkday|workday|week_day|work_day|working_day|business_day', () => WORKING_WEEK);
define('SMALL', 'weekend|wknd|wkend|wkd', () => ({ days: [6, 0] }));
define(
  'MONTH',
  `january|jan february|feb march|mar april|apr may june|jun july|jul august|aug september|sep|sept
   october|oct november|nov december|dec`,
  (index) => ({ month: index + 1 }),
);

const UNITS: readonly Unit[] = [
  { freq: 'daily', interval: 1 },
  { freq: 'weekly', interval: 1 },
  { freq: 'weekly', interval: 2 },
  { freq: 'monthly', interval: 1 },
  { freq: 'monthly', interval: 3 },
  { freq: 'yearly', interval: 1 },
];
define(
  'UNIT',
  "day|days|days' week|weeks|weeks'|week's|wk|wks fortnight month|months|months'|month's|mo|mos|mth|mths quarter year|years|yr|yrs",
  (index) => ({ unit: UNITS[index] }),
);
define('ADVERB', 'daily|everyday weekly fortnightly monthly quarterly yearly|annually', (index) => ({
  unit: UNITS[index],
}));
define('DURATION', 'minute|minutes|min|mins|m hour|hours|hr|hrs|h', (index) => ({ minute: index ? 60 : 1 }));
const PARTS: readonly DayPart[] = ['morning', 'afternoon', 'evening', 'night'];
define('PART', 'morning|morn afternoon|arvo|aft evening|eve night|nite', (index) => ({ part: PARTS[index] }));
define('PARTS', 'mornings afternoons evenings nights', (index) => ({ part: PARTS[index] }));
define('HALF', 'am|a.m pm|p.m', (index) => ({ pm: index === 1, exact: true }));
define('NUMBER', 'one two three four five six seven eight nine ten eleven twelve', (index) => ({
  n: index + 1,
}));
define(
  'NUMBER',
  'fourteen fifteen twenty twenty-five|twenty_five thirty forty forty-five|forty_five fifty',
  (index) => ({
    n: [14, 15, 20, 25, 30, 40, 45, 50][index],
  }),
);
define(
  'ORDINAL',
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth',
  (index) => ({ n: index + 1 }),
);
define('EDGE', 'start|first_day end|last_day', (index) => ({ n: index ? MONTH_END : 1 }));
define('SMALL', 'other|alternate couple|a_couple', () => ({ n: 2 }));
define('SMALL', 'a|an', () => ({ n: 1 }));
define('SMALL', 'last', () => ({ n: LAST_WEEK }));
define(
  'HOLIDAY',
  `christmas|xmas easter thanksgiving halloween nye|new_year|new_years|new_year's
 boxing_day valentines|valentine's mothers_day|mother's_day fathers_day|father's_day labor_day memorial_day`,
);
define('ZONE', 'utc gmt bst cet cest est edt et cst cdt ct mst pst pdt pt ist aest eastern pacific');
define(
  'SMALL',
  `today|tdy|2day|tody|toda tonight|tonite|2nite|2night|tnite yesterday nightly
   tomorrow|tmw|tomo|tomoz|tomm
   noon|midday midnight o'clock|oclock|o_clock half past ish lunchtime|lunch_time eod|cob eow eom
   dawn|dusk|sunrise|sunset|teatime biweekly|hourly|bi-weekly|bimonthly|bi-monthly
   every|each|evry|ev|evey|eveyr next|nxt|nex this coming|upcoming following once twice times|x time per ago few|several
   except|excluding|excl|but_not|apart_from|other_than but early|mid|late later the of in and|&|+ or
   on at|@|at_about by due around|approx|~ for before|b4 after until|till|til|untill dated from since between
   starting|beginning|starts to|through|thru -|– / not now over`,
);

const OFTEN_MISSPELT =
  `today tomorrow tonight monday tuesday wednesday thursday friday saturday sunday morning
  afternoon evening everyday weekend january february september october november december`.split(/\s+/);
const SHORT_UNITS = ['day', 'week', 'month', 'year'];
const BY_INITIAL = new Map<string, string[]>();
for (const word of [...OFTEN_MISSPELT, ...SHORT_UNITS])
  BY_INITIAL.set(word[0]!, [...(BY_INITIAL.get(word[0]!) ?? []), word]);
const SQUEEZED_TOMORROW = /^[t2]o?m+o?r+o?w?$/;
/** Real words that are one slip away, and possessives with no apostrophe. */
const NO_SLIP = /^(?:sundae|sundry|frida|toddy|mourning|moaning|mooring|eventing|weeknd)$|s$|[^a-z]/;

/** One letter is wrong, missing, added, or swapped with the next. */
function isOneSlipFrom(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1) return false;
  let at = 0;
  while (at < word.length && typed[at] === word[at]) at++;
  const [rest, right] = [typed.slice(at), word.slice(at)];
  if (rest.length !== right.length) return rest === right.slice(1) || rest.slice(1) === right;
  return rest.slice(1) === right.slice(1) || `${rest[1]}${rest[0]}${rest.slice(2)}` === right;
}

/** A word as short as "week" is mended only where a unit is expected. */
export function misspeltTerm(typed: string, expectsUnit: boolean): Term | undefined {
  const initial = typed[0] === '2' ? 't' : typed[0]!;
  const nearby = BY_INITIAL.get(initial);
  if (!nearby || typed.length < 3) return undefined;
  if (initial === 't' && SQUEEZED_TOMORROW.test(typed)) return VOCABULARY.get('tomorrow');
  if (typed.length < 5 && !expectsUnit) return undefined;
  const meant = nearby.find(
    (word) => isOneSlipFrom(typed, word) && (expectsUnit || !SHORT_UNITS.includes(word)),
  );
  return meant && !NO_SLIP.test(typed) ? VOCABULARY.get(meant) : undefined;
}
