// Step 5: decide from its place in the sentence whether a phrase says when the task is due.

import { together } from './meaning';
import { DETERMINERS, isCapitalised, neighboursOf, VERBS, wordSet, type Neighbours } from './neighbours';
import { DOUBTFUL_LEADS, type Part } from './parts';
import type { Word } from './words';

/** An offer that is `woven` into the sentence keeps its words in the title when it is taken. */
export type Verdict = 'applied' | 'offered' | 'woven' | 'left';

const NAMES =
  wordSet(`black_friday good_friday cyber_monday blue_monday easter_monday easter_sunday palm_sunday
  ash_wednesday shrove_tuesday pancake_tuesday fat_tuesday super_tuesday giving_tuesday taco_tuesday ruby_tuesday
  patch_tuesday maundy_thursday holy_thursday holy_saturday business_saturday mothering_sunday bowl_sunday
  remembrance_sunday freaky_friday casual_friday tgi_friday tgi_fridays holiday_monday night_live night_lights night_fever night_football usa_today psychology_today`);

/** Things that are named after a day wherever it stands: "Sunday roast", "work on Monday report". */
const NAMED_AFTER_DAYS =
  wordSet(`roast school paper papers times league best crossword blues report notes minutes
  agenda edition issue show deals newsletter rota schedule timetable notice forecast`);

/** In mid-sentence, a date or time before these says which one: "cancel 3pm meeting". */
const EVENTS = wordSet(`meeting mtg call appointment appt booking reservation class lesson session slot shift
  alarm train bus flight ferry showing radio news`);

const PREPOSITIONS = wordSet('to of about re regarding than past through thru till not');
const OPENS_CLAUSE = wordSet('whether if when why what where who how which because unless was were');
const REPORTS = wordSet('tell that know say says said remind confirm ask check sure');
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
    reporting ||= REPORTS.has(lower);
    return inClause;
  });
}

function describesNoun(phrase: readonly Part[], { word, lead, next, opens, runsOn }: Neighbours): boolean {
  const tail = phrase.at(-1)!;
  // "Friday" and "Friday night" can label anything. "Tomorrow" and "Friday 3pm" seldom do.
  const isLabel = phrase[0]!.lookalike !== undefined && (phrase.length === 1 || tail.lookalike === 'noun');
  if (!runsOn) return false;
  if (opens) return !lead && isLabel && word.term.name === 'sunday' && NAMED_AFTER_DAYS.has(next);
  if (DOUBTFUL_LEADS.has(lead)) return true;
  return isLabel ? !lead || NAMED_AFTER_DAYS.has(next) : !tail.lead && EVENTS.has(next);
}

function isName(own: readonly Word[], following: Word | undefined, around: Neighbours): boolean {
  const { word, lead, before, runsOn, opens, followsName } = around;
  const typed = own.map((one) => one.typed).join(' ');
  if (lead) return false;
  if (NAMES.has(`${before} ${word.lower}`) || NAMES.has(`${own.at(-1)!.lower} ${around.next}`)) return true;
  if (/^(?:the )?(?:4th|fourth) of july$/i.test(typed)) return true;
  if (/Day After|^in \S+ [A-Z][a-z]/.test(typed)) return true;
  if (!isCapitalised(word)) return false;
  if (/^(?:watch|rewatch|stream)$/.test(before) && own.length > 1 && !/\d ?[ap]m|:/i.test(typed)) return true;
  if (word.term.kind === 'HABIT' && around.next === 'with' && own.length === 1) return true;
  if (word.lower === 'today' && followsName && own.length === 1) return true;
  return (
    runsOn &&
    isCapitalised(following) &&
    !/\d/.test(typed) &&
    (!opens || /[a-z]{3}day$/.test(word.lower) || NAMED_AFTER_DAYS.has(around.next))
  );
}

/** For a phrase that was understood. `following` starts the next phrase. */
export function decide(
  words: readonly Word[],
  phrase: readonly Part[],
  following: Part | undefined,
  { doubtful, inClause }: { doubtful: boolean; inClause: boolean },
): Verdict {
  const [head, tail] = [phrase[0]!, phrase.at(-1)!];
  const { opens } = head;
  const place = { opens, followsDate: false, precedesDate: following?.leadStart === tail.end };
  const around = neighboursOf(words, { ...head, end: tail.end }, place);
  const { word, lead, before, next, runsOn } = around;

  // "The 3pm slot" and "a Sunday roast", but "take vitamin A every day".
  if (!lead && DETERMINERS.has(before) && (runsOn || VERBS.has(next) || before === 'the')) return 'left';
  // "Each day of the trip", and half of a pair: "1st and 15th of every month".
  const earlier = words[head.leadStart - 2];
  if (next === 'of' || (/^(?:and|or|&)$/.test(before) && earlier?.term.kind === 'ORDINAL')) return 'left';

  if (describesNoun(phrase, around) || isName(words.slice(head.first, tail.end), words[tail.end], around))
    return 'woven';
  if (inClause || (!lead && PREPOSITIONS.has(before)) || together(phrase).doubt === 'range') return 'woven';

  // What is "for tomorrow" is due by then, but a table "for Saturday" is booked before it.
  const isForSoon = lead === 'for' && /^to(?:day|night|morrow)$/.test(word.term.name);

  return doubtful || (DOUBTFUL_LEADS.has(lead) && !isForSoon) ? 'offered' : 'applied';
}
