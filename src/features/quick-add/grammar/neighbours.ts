// The words around a stretch of text, which tell whether it says when the task is due.

import { wordSet } from './vocabulary';
import type { Word } from './words';

export const DETERMINERS = wordSet('the my our your his their a an some any no');

/** These begin a new part of the sentence, so what stands before them describes no noun. */
export const LINKS =
  wordSet(`about abt re regarding with w w/ without at @ for before after outside near via then
  if so because when unless please pls plz sharp latest asap instead during while until till inside over
  downtown upstairs downstairs online early first again too behind beside opposite across around through
  onto into up under using but once whether that what how where why the my our i we you he she they and & + or
  to in on from by a an maybe urgent ok thanks not no just only is as also anyway sometime ideally probably
  definitely hopefully tbc dont don't need needs must`);

/** What a task, or an afterthought to one, starts with. */
export const VERBS = wordSet(`add ask bake book bring buy call cancel change check clean collect confirm
  cook do drive drop email feed fetch file find finish fix get give go grab leave mail make meet move mow
  order organise organize pack pay phone pick plan post prep prepare print put read remember remind renew
  reply return review ring run see send sign start submit take tell text update visit walk wash watch water
  wear write message msg chase ping thank`);
const ALSO_NOUNS = wordSet('book check drive drop file pack phone plan prep print review sign wash water');

/** Before a number, these say what it counts: "chapter 3/4". */
export const NUMBERED = wordSet(`page pages chapter chapters ch section part step item question exercise
  episode ep season level grade size room rm flat apt unit gate platform version build score ratio scale
  odds pg pp vol volume module round lesson number verse under sub pace beat`);

/** The words from `first` to just before `end`. Those from `leadStart` lead up to them. */
export interface Stretch {
  leadStart: number;
  first: number;
  end: number;
  /** The last leading word, if any: "on" in "due on Friday". */
  lead: string;
  /** Nothing but date words stands before it. */
  opens: boolean;
}

export const isCapitalised = (word?: Word) => word !== undefined && /^[A-Z][a-z]/.test(word.typed);

const tellsTime = ({ kind, facts }: Word, index: number, words: Word[]) =>
  /HALF|CLOCK|TWELVE/.test(kind) || (facts?.n && words[index - 1]?.name === 'at');

/** The word at `index`, unless it is a dash or punctuation comes before the word at `gap`. */
export function across(words: Word[], index: number, gap: number): string {
  if (index < 0 || index >= words.length || words[gap]!.afterPause) return '';
  return words[index]!.name === '-' ? '' : words[index]!.lower;
}

/** Whether `next` may be a noun that the date words describe: "Sunday roast", "2nd floor". */
function runsOn(opens: boolean, before: string, next: string, second: string): boolean {
  if (!next || LINKS.has(next) || /^(?:[#@]|w\/|http)/.test(next)) return false;
  if (opens) return !VERBS.has(next) && !DETERMINERS.has(second);
  // People leave out the comma before an afterthought: "Costco Saturday get towels", "pay Jo Sunday £15".
  if (VERBS.has(next)) return !second || second === 'with' || VERBS.has(before);
  return second ? !(NUMBERED.has(next) && /^\d/.test(second)) : !/^[$£€]/.test(next);
}

/** Neighbours are in lower case, and empty beyond punctuation or where other date words stand. */
export function neighboursOf(
  words: Word[],
  stretch: Stretch,
  followsDate: boolean,
  precedesDate: boolean,
  end = stretch.end,
) {
  const { leadStart, first, lead, opens } = stretch;
  const before = followsDate ? '' : across(words, leadStart - 1, leadStart);
  const next = precedesDate ? '' : across(words, end, end);
  const second = next && across(words, end + 1, end + 1);
  const startsTask = (VERBS.has(next) && !ALSO_NOUNS.has(next)) || DETERMINERS.has(second);
  return {
    lead,
    word: words[first]!,
    last: words[end - 1]!,
    before,
    earlier: before && across(words, leadStart - 2, leadStart - 1),
    next,
    second,
    third: second && across(words, end + 2, end + 2),
    verb: words[0]!.lower,
    opens,
    followsDate,
    precedesDate,
    followsName: before !== '' && leadStart > 1 && words[leadStart - 1]!.typed !== before,
    runsOn: runsOn(opens, before, next, second),
    /** Looser than `runsOn`: "1/2 in pipe", "SAT prep books". */
    mayDescribe: next !== '' && (LINKS.has(next) ? opens : /^\w[^/]*$/.test(next) && !startsTask),
    /** A time follows, which would get another day if these words were dropped. */
    isTimed: () => next !== '' && words.slice(end, end + 8).some(tellsTime),
  };
}

export type Neighbours = ReturnType<typeof neighboursOf>;
