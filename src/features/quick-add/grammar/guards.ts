import type { DateStyle } from './dateStyle';
import {
  ARTICLES,
  CONTINUING,
  LINKS,
  NAMED_AFTER_TIMES,
  NUMBERED,
  OTHER_TIME,
  POSSIBLE_ARTICLES,
  STREETS,
  TASK_VERBS,
  UNITS,
  WEAK_LINKS,
} from './neighbours';

/** What stands around a match. Words are in lower case, except in `typed`. */
export interface Surroundings {
  /** The "on", "at", "by" or "due" that goes with the match, or ''. */
  lead: string;
  /** The word just before the lead; '' after punctuation or another phrase. */
  before: string;
  /** The word before that one. */
  earlier: string;
  /** The next word; '' before punctuation, another phrase or the end. */
  next: string;
  /** The next few words, `next` included. */
  following: readonly string[];
  /** Nothing but other phrases stands before it. */
  opens: boolean;
  typed: { before: string; phrase: string; next: string; text: string };
  dateStyle: DateStyle;
}

export type Guard = (around: Surroundings) => boolean;

export const isCapitalised = (word: string): boolean => /^[A-Z][a-z]/.test(word);

/** The word before is capitalised, and not just because it starts the text. */
export const followsName: Guard = ({ typed }) =>
  isCapitalised(typed.before) && !typed.text.trimStart().startsWith(typed.before);

/** No noun follows. */
export const isLinked: Guard = ({ next }) => next === '' || LINKS.has(next) || WEAK_LINKS.has(next);

const startsTask: Guard = ({ next, following }) =>
  TASK_VERBS.has(next) || (ARTICLES.has(following[1] ?? '') && !WEAK_LINKS.has(next));

/** "Watch Tomorrow Never Dies", "Today Show tickets". */
const startsName: Guard = (around) =>
  (!around.opens || NAMED_AFTER_TIMES.has(around.next)) &&
  isCapitalised(around.typed.phrase) &&
  isCapitalised(around.typed.next);

/** "Read USA Today article". */
const endsName: Guard = ({ typed }) => /^[A-Z]{2}/.test(typed.before) && isCapitalised(typed.phrase);

const isNumbering: Guard = ({ before, earlier, typed }) =>
  NUMBERED.has(before) && !ARTICLES.has(earlier) && /^\d/.test(typed.phrase);

/** For words that can hardly mean anything else: "tomorrow", "3pm", "every week". */
export const anywhere: Guard = (around) => {
  const { lead, before, next } = around;
  if (next === 'of') return false;
  if (lead) return true;
  if (OTHER_TIME.has(before) || ARTICLES.has(before)) return false;
  return isLinked(around) || !(POSSIBLE_ARTICLES.has(before) || startsName(around) || endsName(around));
};

/** For words that also describe things: "Sunday roast", "2 weeks notice". */
export const unlessDescribing: Guard = (around) => {
  const { lead, next, opens } = around;
  if (!anywhere(around)) return false;
  if (isLinked(around) || (opens && lead !== '')) return true;
  return (opens || lead !== '') && !NAMED_AFTER_TIMES.has(next) && !UNITS.has(next);
};

/** For words that often mean something else, so their neighbours must speak for them: "sat", "4/5". */
export const withSupport: Guard = (around) => {
  const { lead, before, next, following, opens } = around;
  if (!anywhere(around) || (!lead && (CONTINUING.has(before) || isNumbering(around)))) return false;
  if (next === '' || LINKS.has(next)) return true;
  if (WEAK_LINKS.has(next)) return (lead !== '' || !opens) && !/^\d/.test(following[1] ?? '');
  return opens
    ? !UNITS.has(next) && startsTask(around)
    : before === '' && lead !== '' && TASK_VERBS.has(next);
};

/** For words that are text before any other word: "1st in line", "sun and moon". */
export const atClauseEnd: Guard = (around) =>
  (around.next === '' || (LINKS.has(around.next) && !around.opens)) && withSupport(around);

/** At the very start, a phrase may be followed by any word that is not a measure: "4/15 dentist". */
export const asOpening: Guard = ({ opens, next }) => opens && !UNITS.has(next) && !WEAK_LINKS.has(next);

export const isAddress: Guard = ({ following }) =>
  following.some((word, index) => index > 0 && STREETS.has(word));
