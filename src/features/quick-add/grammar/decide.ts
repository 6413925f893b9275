// Step 5: decide from its place in the sentence whether a phrase says when the task is due.

import { COMMON_FRACTION, noun, rank } from './lookalikes';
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
  manic_monday gloomy_sunday`);

/** Fasting hours and cable sizes. */
const NAMED_RATIO = /^(?:16\/8|18\/6|1[024]\/[23])$/;

/** Whole phrases with an everyday other meaning. The weakest have it even as a title's last word. */
const WEAK = /^(?:sat|wed|\d+(?:\/\d+|st|nd|rd|th| ma\w+)|ma\w+ \d\d?|(?:jan|aug|sep|dec) \d)$/;
const WEAKEST = /^(?:sun|0\d+|\d+\.\d+|0:\d+|1:[^03]\d|(?:\d|1[012]):\d[^05])$/;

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
  // "Friday" and "Friday night" can label anything. "Tomorrow" and "Friday 3pm" seldom do.
  const tail = phrase.at(-1)!;
  const isLabel = lookalike && (phrase.length === 1 || tail.lookalike === noun);
  const isNamed = NAMED_AFTER_DAYS.has(next);
  if (opens) return isLabel && !lead && (word.lower === 'sunday' ? isNamed : word.kind === 'HABIT');
  return DOUBTFUL_LEADS.has(lead) || (isLabel ? !lead || isNamed : !tail.lead && EVENTS.has(next));
}

function isName(around: Neighbours, following: Word | undefined): boolean {
  const { word, last, lead, before, next, runsOn, opens, followsName } = around;
  if (lead || last.kind === 'HALF' || last.kind === 'CLOCK') return false;
  if (NAMES.has(`${before}_${word.lower}`) || (next && NAMES.has(`${last.lower}_${next}`))) return true;
  if (!isCapitalised(last)) return false;
  // "Psychology Today", "Around the World in 80 Days".
  const endsTitle = last === word ? word.lower === 'today' : word.typed === 'in' && last.kind === 'UNIT';
  if (followsName && endsTitle) return true;
  // "The Day After Tomorrow", "Tuesdays with Morrie".
  if (word.typed === 'The' ? last.name === 'tomorrow' : word.kind === 'HABIT' && next === 'with') return true;
  const mayStartName = !opens || word.kind === 'WEEKDAY' || NAMED_AFTER_DAYS.has(next);
  return runsOn && mayStartName && isCapitalised(word) && isCapitalised(following);
}

/** A weak phrase needs a lead, a time, or a place where it can describe nothing. */
function lacksSupport(words: Word[], around: Neighbours): boolean {
  const { word, last, lead, before, earlier, next, verb, opens, mayDescribe } = around;
  const text = word === last ? word.lower : `${word.lower} ${last.lower}`;
  const isCount = word === last && /NUMBER|FIGURE/.test(word.kind);
  // "At 10 reps", "at 1900", "sell shares at 12" and "off by 2", but "send it by 5".
  const isAmount = (around.runsOn && next.endsWith('s')) || /^[1-9]\d\d+$/.test(text);
  if (isCount && (isAmount || /^(?:sell|\d+)$/.test(verb))) return true;
  const isMargin = !VERBS.has(verb) || /^(?:up|down|off|out|back)$/.test(before);
  if (lead) return lead === 'by' && isMargin && (isCount || COMMON_FRACTION.test(text));
  const isExam = word.typed === 'SAT' && /[a-z]/.test(words[0]!.typed);
  const isWeakest = isExam || (word.kind !== 'SHORT_DATE' && WEAKEST.test(text));
  if (!isWeakest && !WEAK.test(text)) return false;
  if (opens && text.includes('/')) return !!next && (COMMON_FRACTION.test(text) || NAMED_RATIO.test(text));
  if (opens) return mayDescribe && (isWeakest || !around.isTimed());
  return isWeakest || mayDescribe || (/^i[ns]$/.test(before) && !VERBS.has(earlier));
}

/** For the phrase at `index`, which was understood. */
export function decide(words: Word[], phrases: Part[][], index: number, doubtful: boolean): Verdict {
  const phrase = phrases[index]!;
  const head = phrase[0]!;
  const { end } = phrase.at(-1)!;
  const around = neighboursOf(words, head, false, phrases.at(index + 1)?.[0]!.leadStart === end, end);
  const { word, last, lead, before, earlier, next, runsOn } = around;

  // "Each day of the trip", "2nd night", and half of a pair: "1st and 15th of every month".
  const isPaired = earlier && words[head.leadStart - 2]!.kind === 'ORDINAL' && /^(?:and|or|&)$/.test(before);
  if (next === 'of' || isPaired || (!lead && head.lookalike === rank && last.kind === 'PART')) return 'left';
  if (!lead) {
    // "The 3pm slot" and "a Sunday roast", but "take vitamin A every day".
    if (DETERMINERS.has(before) && (runsOn || VERBS.has(next) || before === 'the' || earlier === 'on'))
      return 'left';
    const isHoliday = last.name === 'july' && words[end - 2]!.name === 'of' && head.meaning.date === 4;
    if (isHoliday || PREPOSITIONS.has(before)) return 'woven';
  }
  const isRange = doubtful && phrase.some(({ meaning }) => meaning.doubt === 'range');
  if (isRange || isInClause(words, head.leadStart)) return 'woven';
  if (describesNoun(phrase, around) || isName(around, words.at(end))) return 'woven';

  const hasDay = head.meaning.clock && phrases.length > 1 && !around.mayDescribe;
  if (doubtful || (phrase.length === 1 && !hasDay && lacksSupport(words, around))) return 'offered';
  // What is "for tomorrow" is due by then, but a table "for Saturday" is booked before it.
  const isForSoon = lead === 'for' && /^to(?:day|night|morrow)$/.test(word.name);
  return DOUBTFUL_LEADS.has(lead) && !isForSoon ? 'offered' : 'applied';
}
