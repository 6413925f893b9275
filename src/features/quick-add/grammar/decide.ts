// Step 5: decide from its place in the sentence whether a phrase says when the task is due.

import { amount, noun } from './lookalikes';
import { across, DETERMINERS, isCapitalised, neighboursOf, VERBS, type Neighbours } from './neighbours';
import { DOUBTFUL_LEADS, type Part } from './parts';
import { wordSet } from './vocabulary';
import type { Word } from './words';

/** An offer that is `woven` into the sentence keeps its words in the title when it is taken. */
export type Verdict = 'applied' | 'offered' | 'woven' | 'left';

const LONGEST_CLAUSE = 12;

const NAMES = wordSet(`black_friday good_friday cyber_monday blue_monday easter_monday easter_sunday
  palm_sunday ash_wednesday shrove_tuesday pancake_tuesday fat_tuesday super_tuesday giving_tuesday
  taco_tuesday ruby_tuesday patch_tuesday maundy_thursday holy_thursday holy_saturday business_saturday
  mothering_sunday bowl_sunday remembrance_sunday freaky_friday casual_friday tgi_friday tgi_fridays
  holiday_monday night_live night_lights night_fever night_football usa_today psychology_today
  manic_monday`);
const TAKES_TITLE = wordSet('watch rewatch listen stream');

/** Things that are named after a day wherever it stands: "Sunday roast", "work on Monday report". */
const NAMED_AFTER_DAYS = wordSet(`roast school paper papers times league crossword report notes minutes agenda
  edition issue show deals newsletter rota schedule timetable notice forecast`);

/** In mid-sentence, a date or time before these says which one: "cancel 3pm meeting". */
const EVENTS = wordSet(`meeting mtg call appointment appt booking reservation class lesson session slot shift
  alarm train bus flight ferry showing radio news off`);

const PREPOSITIONS = wordSet('to of about re regarding than past through not');
const OPENS_CLAUSE = wordSet('whether if when why what where who how which because unless was were');
const REPORTS = wordSet('tell that know say says said remind confirm ask');
const IS_REPORTED = wordSet(`that is are will can can't cant won't wont i i'm im i'll we we're
  he's she's they're it's`);

/** "Ask whether it opens on Friday" and "tell Jo we land on Friday" tell of something else. */
function isInClause(words: Word[], start: number): boolean {
  let isReported = false;
  for (let index = start - 1; index >= start - LONGEST_CLAUSE; index--) {
    const word = across(words, index, index + 1);
    if (!word) break;
    if (OPENS_CLAUSE.has(word) || (isReported && REPORTS.has(word))) return true;
    const isPointer = word === 'that' && index > 0 && REPORTS.has(words[index - 1]!.lower);
    isReported = word !== 'me' && (isReported || (IS_REPORTED.has(word) && !isPointer));
  }
  return false;
}

function describesNoun(phrase: Part[], { word, lead, next, second, verb, opens, runsOn }: Neighbours) {
  const { first, lookalike } = phrase[0]!;
  // "Plan Saturday" would leave a task called "Plan".
  if (!runsOn) return !lead && first === 1 && /^(?:plan|cancel|(?:re)?schedule)$/.test(verb);
  if (!lead && EVENTS.has(next) && NAMED_AFTER_DAYS.has(second)) return true;
  const isSunday = word.lower === 'sun' || (word.lower === 'sunday' && NAMED_AFTER_DAYS.has(next));
  if (opens) return !lead && phrase.length === 1 && isSunday;
  // "Friday" and "Friday night" can label anything. "Tomorrow" and "Friday 3pm" seldom do.
  const tail = phrase.at(-1)!;
  const isLabel = lookalike && (phrase.length === 1 || tail.lookalike === noun);
  return (
    DOUBTFUL_LEADS.has(lead) ||
    (isLabel ? !lead || NAMED_AFTER_DAYS.has(next) : !tail.lead && EVENTS.has(next))
  );
}

function isName(around: Neighbours, following: Word | undefined): boolean {
  const { word, last, lead, before, next, verb, runsOn, opens, followsName } = around;
  if (lead || last.kind === 'HALF' || last.kind === 'CLOCK') return false;
  if (NAMES.has(`${before}_${word.lower}`) || (next && NAMES.has(`${last.lower}_${next}`))) return true;
  if (!isCapitalised(last)) return false;
  // "Listen to Manic Monday", "Psychology Today", "Around the World in 80 Days".
  const endsTitle = last === word ? word.lower === 'today' : word.typed === 'in' && last.kind === 'UNIT';
  if (followsName && (endsTitle || (TAKES_TITLE.has(verb) && word.kind === 'WEEKDAY'))) return true;
  // "The Day After Tomorrow", "Tuesdays with Morrie".
  if (word.typed === 'The' ? last.name === 'tomorrow' : word.kind === 'HABIT' && next === 'with') return true;
  const mayStartName = !opens || /...day$/.test(word.lower) || NAMED_AFTER_DAYS.has(next);
  return runsOn && mayStartName && isCapitalised(word) && isCapitalised(following);
}

/** For a phrase that was understood. `following` starts the next phrase. */
export function decide(
  words: Word[],
  phrase: Part[],
  following: Part | undefined,
  doubtful: boolean,
): Verdict {
  const head = phrase[0]!;
  const { end } = phrase.at(-1)!;
  const around = neighboursOf(words, head, false, following?.leadStart === end, end);
  const { word, last, lead, before, earlier, next, runsOn } = around;
  const inClause = isInClause(words, head.leadStart);

  // "Each day of the trip", and half of a pair: "1st and 15th of every month".
  const isPaired = earlier && words[head.leadStart - 2]!.kind === 'ORDINAL' && /^(?:and|or|&)$/.test(before);
  if (next === 'of' || isPaired) return 'left';
  if (!lead) {
    // "The 3pm slot" and "a Sunday roast", but "take vitamin A every day".
    if (DETERMINERS.has(before) && (runsOn || VERBS.has(next) || before === 'the' || earlier === 'on'))
      return 'left';
    if (word === last && inClause && word.typed === 'sat') return 'left';
    const isHoliday = last.name === 'july' && words[end - 2]!.name === 'of' && head.meaning.date === 4;
    if (isHoliday || PREPOSITIONS.has(before)) return 'woven';
  }
  const isRange = doubtful && phrase.some(({ meaning }) => meaning.doubt === 'range');
  if (inClause || isRange || describesNoun(phrase, around) || isName(around, words.at(end))) return 'woven';

  // With no date before it, "at 1900" may be a price or an address, as may the 12 of "sell shares at 12".
  const mayBePrice =
    head.lookalike === amount && (around.verb === 'sell' || /^[1-9]\d\d+$/.test(words[head.end - 1]!.lower));
  if (doubtful || mayBePrice) return 'offered';
  // What is "for tomorrow" is due by then, but a table "for Saturday" is booked before it.
  const isForSoon = lead === 'for' && /^to(?:day|night|morrow)$/.test(word.name);
  return DOUBTFUL_LEADS.has(lead) && !isForSoon ? 'offered' : 'applied';
}
