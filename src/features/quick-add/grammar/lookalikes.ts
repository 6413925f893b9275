// Ordinary text that is spelt like a date. Each test is true when the words are that, and no date.

import { DETERMINERS, isCapitalised, LINKS, NUMBERED, VERBS, type Neighbours } from './neighbours';
import { wordSet } from './vocabulary';

export type Lookalike = (around: Neighbours) => boolean;

const MEASURES = wordSet(`inch inches lb lbs oz kg g ml l mm cm m km mile miles ft percent degrees dollars
  euros pounds quid bucks each per hour hours minutes mins days weeks months years people a of off time`);
const STREETS = wordSet(`street st road rd avenue ave lane ln drive way close court place square terrace
  crescent boulevard blvd gardens`);
const RANKED = wordSet('of floor draft birthday anniversary class edition grade year day round row');

/** These are done at or to an amount: "sell at 12", "rate it 8/10". */
const TAKES_AMOUNT = wordSet(`look looking sell price priced valued capped aim bid refinance rate rated
  score scored thermostat volume oven bake keep cut fill mix dilute split`);

/** Before "sat", "sun", "2nd" or "daily", these make it part of the sentence. */
const CONTINUES = wordSet('and or vs was were we i they he she who came finished placed into to of full');
const SIZED = /^(?:buy|get|order|need|find) | (?:bit|bolt|nut|screw|washer|socket|wrench|pipe|hose|ply)s?$/;
const SCRIPTURE = wordSet('genesis psalm psalms proverbs isaiah romans corinthians ephesians hebrews acts');
export const COMMON_FRACTION = /^(?:1\/[234]|2\/3|3\/4|[1357]\/8|[13579]\/16)$/;

const isOwned = ({ lead, before }: Neighbours) => !lead && (DETERMINERS.has(before) || CONTINUES.has(before));
const isNumbering = ({ lead, before, earlier }: Neighbours) =>
  !lead && NUMBERED.has(before) && !DETERMINERS.has(earlier);

/** "Parents evening", "I am": these tell the time only after other date words. */
export const noun = ({ followsDate, lead, runsOn, opens, word }: Neighbours) =>
  !followsDate || (word.kind !== 'PART' && (lead !== '' || (runsOn && !(opens && word.kind === 'HALF'))));

/** "Weekly review", "midnight blue", "the Guardian Weekly". */
export function adjective(around: Neighbours): boolean {
  const { runsOn, opens, followsDate, followsName, word, lead, next, second } = around;
  if (lead || followsDate) return runsOn && !opens && !(lead && followsDate);
  const describes = runsOn || VERBS.has(next) || /(?:dai|week|month|year)ly$/.test(second);
  return describes || isOwned(around) || (followsName && isCapitalised(word));
}

/** "Sun cream", "sat nav", "newly wed", the SAT. */
export function homonym(around: Neighbours): boolean {
  const { word, lead, next, runsOn, mayDescribe, opens } = around;
  if (!/^(?:sat|sun|wed)$/.test(word.lower)) return lead === 'at' && runsOn;
  if (isOwned(around) || lead === 'at' || next === 'nav' || next === 'cream') return true;
  if (around.precedesDate || around.isTimed() || (opens && (lead || around.followsDate))) return false;
  if (word.typed === 'SAT') return mayDescribe || lead === 'for';
  return opens ? mayDescribe && word.lower === 'sun' : runsOn;
}

/** "Give April 5 dollars", "chapter 3 may help", "12 March Lane". */
export const person = (around: Neighbours) =>
  (around.word.kind === 'NUMBER' && isNumbering(around)) ||
  MEASURES.has(around.next) ||
  (STREETS.has(around.next) && !around.opens);

/** "Call tom 5pm", but "swim tom 5pm". */
export const nickname = ({ word, lead, before, followsDate, precedesDate }: Neighbours) =>
  !(followsDate || precedesDate) || isCapitalised(word) || VERBS.has(before) || LINKS.has(lead || before);

/** "2nd floor", "Ali's 21st", "came 2nd", "call Mum first". */
export function rank(around: Neighbours): boolean {
  const { word, lead, before, next, second, opens, runsOn } = around;
  if (lead === 'at' || RANKED.has(next) || STREETS.has(next) || (word.kind === 'ORDINAL' && word.name))
    return true;
  if (lead || around.followsDate) return runsOn && !opens && !around.followsDate;
  if (opens) return next !== '' && !(VERBS.has(next) && DETERMINERS.has(second));
  if (runsOn && !(around.isTimed() && around.last.facts!.n! > 3)) return true;
  const isContinued = VERBS.has(next) || /^(?:and|or|in|to|on)$/.test(next);
  return isContinued || isOwned(around) || /'s$|^(?:her|this|that|it|dads|mums|moms|henry)$/.test(before);
}

/** "1/2 cup", "get bolts 5/16", "chapter 3/4", "open 24/7", "rate it 8/10", "Python 3.12". */
export function fraction(around: Neighbours): boolean {
  const { word, lead, next, opens, runsOn } = around;
  const isCommon = COMMON_FRACTION.test(word.lower);
  if (Math.min(word.facts!.n!, word.facts!.month!) > 12) return true;
  if (MEASURES.has(next) || isNumbering(around) || isOwned(around)) return true;
  if (around.followsDate) return runsOn && isCommon;
  if (lead === 'on' || lead === 'due') return runsOn && !opens;
  const isDecimal = /^\d+\.\d+$/.test(word.lower) && word.end - word.start === word.lower.length;
  const isAlone = !lead && !around.precedesDate;
  if (word.lower === '24/7' || (isAlone && /^[79]\/11$/.test(word.lower))) return true;
  if (isDecimal && (around.followsName || word.lower.length < 5)) return true;
  if (isAlone && isCommon && SIZED.test(`${around.verb} ${around.before}`)) return true;
  if (TAKES_AMOUNT.has(around.verb) && /^\d\/(?:[2-58]|10)$/.test(word.lower)) return true;
  if (opens) return isCommon && around.mayDescribe && !around.isTimed();
  if (runsOn) return isCommon || !around.isTimed();
  return isCommon && lead !== 'by' && (next !== '' || lead === 'at');
}

/** "Read John 3:16", "scale 1:50", "5k in 22:30", but "check in 14:00". */
export function ratio(around: Neighbours): boolean {
  const { lead, before, earlier } = around;
  const isDuration = before === 'in' && !/check|log|sign|clock|dial/.test(earlier);
  const isVerse = SCRIPTURE.has(before) || /^read (?:matthew|mark|luke|john)$/.test(`${earlier} ${before}`);
  return !lead && (isNumbering(around) || isDuration || isVerse);
}

/** "Buy 2", "look at 3", "at 5 Elm Street", "at 2 for 1", "pay Tom 12.30". */
export function amount(around: Neighbours): boolean {
  const { word, lead, before, next, second, third, verb, opens, runsOn } = around;
  const { n = 0, exact } = word.facts!;
  const minute = n < 100 ? (word.facts!.minute ?? 0) : n % 100;
  const isRound = minute % 15 === 0;
  // "2.30" and "0930" need neither a lead nor a date before them.
  const isClockShaped = word.kind === 'FIGURE';
  if (lead ? lead === 'for' || lead === 'on' : !isClockShaped && !around.followsDate) return true;
  if (MEASURES.has(next) || (runsOn && (STREETS.has(second) || STREETS.has(third)))) return true;
  if (n >= 100 && !exact && (!isRound || (n < 1000 && !minute) || TAKES_AMOUNT.has(verb))) return true;
  if (around.followsDate) return !lead && !(isClockShaped && opens) && (runsOn || word.name !== '');
  if ((runsOn && !(opens && lead)) || (next === 'for' && second === `${n - 1}` && n <= 3)) return true;
  if (TAKES_AMOUNT.has(before) || (TAKES_AMOUNT.has(verb) && (lead !== 'at' || !isRound))) return true;
  if (lead === 'by' && (word.name ? /^(?:off|one|two)$/ : /^\d+$/).test(before)) return true;
  if (lead) return n > 12 && !isClockShaped && (lead !== 'at' || n < 100);
  const hasClockMinutes = around.precedesDate ? minute % 5 === 0 : isRound && minute > 0;
  return !hasClockMinutes || verb === 'pay' || isNumbering(around) || isOwned(around);
}

/** "Pages 10-12 tomorrow", but "work 9-5 tomorrow". */
export function amounts(around: Neighbours): boolean {
  const { word, lead, before, precedesDate } = around;
  if (word.kind === 'CLOCK') return ratio(around);
  const mayBeHours = !lead && precedesDate && word.lower.length < 3;
  return mayBeHours ? NUMBERED.has(before) || before.endsWith('s') : amount(around);
}

/** Never text by itself, but in doubt before a noun: "in 2 weeks notice". */
export const label = () => false;
