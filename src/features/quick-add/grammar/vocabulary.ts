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
  `sunday|sun monday|mon tuesday|tue|tues wednesday|wed|weds|wensday|wendsday thursday|thu|thur|thurs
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
  'day|days week|weeks|wk|wks fortnight month|months|mo|mos|mth|mths|mnth quarter year|years|yr|yrs',
  (index) => ({ unit: UNITS[index] }),
);
define('ADVERB', 'daily|everyday weekly fortnightly monthly quarterly yearly|annually', (index) => ({
  unit: UNITS[index],
}));
define('DURATION', 'minute|minutes|min|mins|m hour|hours|hr|hrs|h', (index) => ({ minute: index ? 60 : 1 }));
define(
  'PART',
  'morning|mornings|morn afternoon|afternoons|arvo|aft evening|evenings|eve night|nights|nite',
  (_, name) => ({ part: name as DayPart }),
);
define('HALF', 'am|a.m pm|p.m', (index) => ({ pm: index === 1, exact: true }));
define('NUMBER', 'one two three four five six seven eight nine ten eleven twelve', (index) => ({
  n: index + 1,
}));
define('NUMBER', 'fourteen fifteen twenty thirty forty forty-five|forty_five fifty', (index) => ({
  n: [14, 15, 20, 30, 40, 45, 50][index],
}));
define(
  'ORDINAL',
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth',
  (index) => ({ n: index + 1 }),
);
define('EDGE', 'start|first_day end|last_day', (index) => ({ n: index ? MONTH_END : 1 }));
define('SMALL', 'other|alternate couple|a_couple', () => ({ n: 2 }));
define('SMALL', 'a|an', () => ({ n: 1 }));
define('SMALL', 'last', () => ({ n: LAST_WEEK }));
define('HOLIDAY', "christmas|xmas easter thanksgiving halloween nye|new_year|new_years|new_year's");
define('ZONE', 'utc gmt bst cet cest est edt et cst cdt ct mst pst pdt pt ist aest eastern pacific');
define(
  'SMALL',
  `today|tdy|2day|todya|toady|tody tonight|tonite|2nite|2night|tnite yesterday nightly
   tomorrow|tmrw|tmr|tmw|tmrow|tmro|tomo|tomoz|tomoro|tomorow|tommorow|tomm|tomrw|2moro|2morrow|2mrw
   noon|midday midnight o'clock|oclock|o_clock half past ish lunchtime|lunch_time eod|cob eow eom
   dawn|dusk|sunrise|sunset|teatime biweekly|bi-weekly|bimonthly|bi-monthly
   every|each|evry|ev|evey|eveyr next|nxt|nex this coming|upcoming following once twice times|x time per ago few|several
   except|excluding|excl|but_not|apart_from|other_than but early|mid|late later the of in and|&|+ or
   on at|@ by due around|approx|~ for before|b4 after until|till|til|untill dated from since between
   starting|beginning|starts to|through|thru -|– / not now over`,
);

const OFTEN_MISSPELT = `tomorrow tonight monday tuesday wednesday thursday friday saturday sunday afternoon
  january february september october november december`.split(/\s+/);
const MAY_BE_MISSPELT = /^(?!sundae|sundry)[adfjmnostw][a-z]{4,8}[a-rt-z]$/;

/** One letter is wrong, missing, added, or swapped with the next. */
function isOneSlipFrom(typed: string, word: string): boolean {
  let at = 0;
  while (at < word.length && typed[at] === word[at]) at++;
  const [rest, right] = [typed.slice(at), word.slice(at)];
  if (rest.length !== right.length) return rest === right.slice(1) || rest.slice(1) === right;
  return rest.slice(1) === right.slice(1) || `${rest[1]}${rest[0]}${rest.slice(2)}` === right;
}

export function misspeltTerm(typed: string): Term | undefined {
  if (!MAY_BE_MISSPELT.test(typed)) return undefined;
  return VOCABULARY.get(
    OFTEN_MISSPELT.find((word) => word[0] === typed[0] && isOneSlipFrom(typed, word)) ?? '',
  );
}
