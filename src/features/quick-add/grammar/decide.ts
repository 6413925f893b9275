// Step 5: decide from its place in the sentence whether a phrase says when the task is due.

import { COMMON_FRACTION } from './lookalikes';

import { DETERMINERS, isCapitalised, neighboursOf, VERBS, wordSet, type Neighbours } from './neighbours';
import { DOUBTFUL_LEADS, type Part } from './parts';
import type { Understood } from './schedule';
import type { Word } from './words';

/** An offer that is `woven` into the sentence keeps its words in the title when it is taken. */
export type Verdict = 'applied' | 'offered' | 'woven' | 'left';

const NEAR_DAYS = 100;

const NAMES =
  wordSet(`black_friday good_friday cyber_monday blue_monday easter_monday easter_sunday palm_sunday
  ash_wednesday shrove_tuesday pancake_tuesday fat_tuesday super_tuesday giving_tuesday taco_tuesday ruby_tuesday
  patch_tuesday maundy_thursday holy_thursday holy_saturday business_saturday mothering_sunday bowl_sunday
  remembrance_sunday freaky_friday casual_friday tgi_friday tgi_fridays holiday_monday night_live night_lights night_fever night_football usa_today psychology_today`);

/** The holiday, and titles that give themselves away by a capital: "Around the World in 80 Days". */
const WELL_KNOWN = /^(?:the )?(?:4th|[Ff]ourth) of [Jj]uly$|Day After|^in \S+ [A-Z][a-z]/;

/** Things that are named after a day wherever it stands: "Sunday roast", "work on Monday report". */
const NAMED_AFTER_DAYS =
  wordSet(`roast school paper papers times league best crossword blues report notes minutes
  agenda edition issue show deals newsletter rota schedule timetable notice forecast`);

/** In mid-sentence, a date or time before these says which one: "cancel 3pm meeting". */
const EVENTS = wordSet(`meeting mtg call appointment appt booking reservation class lesson session slot shift
  alarm train bus flight ferry showing radio news off`);

const PREPOSITIONS = wordSet('to of about re regarding than past through thru till not');
const OPENS_CLAUSE = wordSet('whether if when why what where who how which because unless was were');
const REPORTS = wordSet('tell that know say says said remind confirm ask');
const IS_REPORTED = wordSet(
  "is are will can can't cant won't wont i i'm im i'll we we're he's she's they're it's",
);

/** For each word, whether its clause tells of something else: "ask whether it opens on Friday". */
export function markClauses(words: readonly Word[]): boolean[] {
  let [inClause, reporting] = [false, false];
  return words.map(({ lower, afterPause, term }, index) => {
    if (afterPause || term.name === '-') inClause = reporting = false;
    // "Tell Jo that…", but "check that bug".
    const isReported =
      lower === 'that' ? !REPORTS.has(words[index - 1]?.lower ?? '') : IS_REPORTED.has(lower);
    inClause ||= OPENS_CLAUSE.has(lower) || (reporting && isReported);
    reporting = lower !== 'me' && (reporting || REPORTS.has(lower));
    return inClause;
  });
}

function describesNoun(
  phrase: readonly Part[],
  { word, lead, next, second, verb, opens, runsOn }: Neighbours,
): boolean {
  const tail = phrase.at(-1)!;
  // "Friday" and "Friday night" can label anything. "Tomorrow" and "Friday 3pm" seldom do.
  const isLabel = phrase[0]!.lookalike !== undefined && (phrase.length === 1 || tail.lookalike === 'noun');
  // "Plan Saturday" would leave a task called "Plan".
  if (!runsOn) return !lead && phrase[0]!.first === 1 && /^(?:plan|cancel|(?:re)?schedule)$/.test(verb);
  if (!lead && EVENTS.has(next) && NAMED_AFTER_DAYS.has(second)) return true;
  if (opens)
    return (
      !lead &&
      phrase.length === 1 &&
      (word.lower === 'sun' || (word.lower === 'sunday' && NAMED_AFTER_DAYS.has(next)))
    );
  if (DOUBTFUL_LEADS.has(lead)) return true;
  return isLabel ? !lead || NAMED_AFTER_DAYS.has(next) : !tail.lead && EVENTS.has(next);
}

function isName(words: readonly Word[], first: number, end: number, around: Neighbours): boolean {
  const { word, lead, before, next, runsOn, opens, followsName } = around;
  const last = words[end - 1]!;
  if (lead || last.term.kind === 'HALF' || last.term.kind === 'CLOCK') return false;
  if (NAMES.has(`${before} ${word.lower}`) || NAMES.has(`${last.lower} ${next}`)) return true;
  if (
    last !== word &&
    WELL_KNOWN.test(
      words
        .slice(first, end)
        .map(({ typed }) => typed)
        .join(' '),
    )
  )
    return true;
  if (!isCapitalised(word)) return false;
  if (/^(?:re)?watch$/.test(before) && last !== word) return true;
  if (last === word && (word.lower === 'today' ? followsName : word.term.kind === 'HABIT' && next === 'with'))
    return true;
  const mayStartName = !opens || /[a-z]{3}day$/.test(word.lower) || NAMED_AFTER_DAYS.has(next);
  return runsOn && mayStartName && isCapitalised(words[end]) && !/\d/.test(last.lower);
}

/** For a phrase that was understood. `following` starts the next phrase. */
export function decide(
  words: readonly Word[],
  phrase: readonly Part[],
  following: Part | undefined,
  { doubtful, daysAhead }: Understood,
  inClause: boolean,
): Verdict {
  const [head, tail] = [phrase[0]!, phrase.at(-1)!];

  const around = neighboursOf(words, head, tail.end, false, following?.leadStart === tail.end);
  const { word, lead, before, next, runsOn } = around;

  // "The 3pm slot" and "a Sunday roast", but "take vitamin A every day".
  if (
    !lead &&
    DETERMINERS.has(before) &&
    (runsOn || VERBS.has(next) || before === 'the' || around.earlier === 'on')
  )
    return 'left';
  // "Each day of the trip", and half of a pair: "1st and 15th of every month".
  const earlier = words[head.leadStart - 2];
  if (next === 'of' || (/^(?:and|or|&)$/.test(before) && earlier?.term.kind === 'ORDINAL')) return 'left';

  if (inClause && !lead && head === tail && /^(?:sat|wed)$/.test(word.typed)) return 'left';
  // "Drill bit 3/8" is a date only when that day is near.
  if (!lead && head === tail && daysAhead > NEAR_DAYS && COMMON_FRACTION.test(word.lower)) return 'left';

  if (describesNoun(phrase, around) || isName(words, head.first, tail.end, around)) return 'woven';
  if (
    inClause ||
    (!lead && PREPOSITIONS.has(before)) ||
    phrase.some(({ meaning }) => meaning.doubt === 'range')
  )
    return 'woven';

  // What is "for tomorrow" is due by then, but a table "for Saturday" is booked before it.
  const isForSoon = lead === 'for' && /^to(?:day|night|morrow)$/.test(word.term.name);

  return doubtful || (DOUBTFUL_LEADS.has(lead) && !isForSoon) ? 'offered' : 'applied';
}
