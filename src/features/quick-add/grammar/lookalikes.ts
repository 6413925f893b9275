// Ordinary text that is spelt like a date. Each test is true when the words are that, and no date.

import { DETERMINERS, isCapitalised, NUMBERED, VERBS, wordSet, type Neighbours } from './neighbours';

const MEASURES =
  wordSet(`inch inches cup cups tsp tbsp teaspoon tablespoon lb lbs oz kg g ml l litre litres liter
  liters gallon pint mm cm m km mile miles ft mph percent degrees dollars euros pound pounds quid bucks cents
  each per hour hours minutes mins days weeks months years people of off price scale size ratio time`);
const STREETS =
  wordSet(`street st road rd avenue ave lane ln drive way close court place square terrace crescent
  boulevard blvd gardens`);
const RANKED = wordSet('floor draft birthday anniversary class edition grade year day round row page try');

/** What these do is done at, by or to an amount: "sell at 12", "cut it by 1/3", "rate it 8/10". */
const TAKES_AMOUNT = wordSet(`look looking sell price priced valued capped aim bid refinance rate rated score
  scored thermostat volume oven bake keep cut reduce increase shrink scale multiply divide lower raise extend
  fill mix dilute split`);

/** Before "sat", "sun", "2nd" or "daily", these make it part of the sentence. */
const CONTINUES = wordSet(`and or vs than was were we i they he she who mr mrs ms dr came come finish finished
  placed ranked into to of full direct more get got newly high morning afternoon evening winter summer`);
const SCRIPTURE = wordSet(`genesis exodus psalm psalms proverbs isaiah jeremiah romans corinthians ephesians
  philippians hebrews revelation acts verse surah`);

export const COMMON_FRACTION = /^(?:1\/[234]|2\/3|3\/4|[1357]\/8|[13579]\/16)$/;
const AFTER_SAT_OR_SUN =
  /^(?:and|on|in|with|nav|prep|cream|screen|lotion|block|hat|glasses|visor|lounger|shade|dried)s?$/;
const OWNS_ORDINAL = /'s$|^(?:her|this|that|it|dads|mums|moms|henry|edward|george|richard|louis)$/;
const GOSPEL = /^(?:read|study|memori[sz]e|on|\d) (?:matthew|mark|luke|john|james|peter)$/;

const isOwned = ({ lead, before }: Neighbours) => !lead && (DETERMINERS.has(before) || CONTINUES.has(before));
const isNumbering = ({ lead, before, earlier }: Neighbours) =>
  !lead && NUMBERED.has(before) && !DETERMINERS.has(earlier);
const isSpelt = ({ word }: Neighbours) => !/^\d/.test(word.lower);

/** "Parents evening", "I am": these tell the time only after other date words. */
function noun({ followsDate, lead, runsOn, opens, word }: Neighbours): boolean {
  if (word.term.kind === 'PART') return !followsDate;
  return !followsDate || lead !== '' || (runsOn && !(opens && word.term.kind === 'HALF'));
}

/** "Weekly review", "midnight blue", "the Guardian Weekly". */
function adjective(around: Neighbours): boolean {
  const { runsOn, opens, followsDate, followsName, word, lead, next, second } = around;
  if (lead || followsDate) return runsOn && !opens && !(lead && followsDate);
  const describes = runsOn || VERBS.has(next) || /(?:dai|week|month|year)ly$/.test(second);
  return describes || isOwned(around) || (followsName && isCapitalised(word));
}

/** "Sun cream", "sat nav", "newly wed", "write to Li Sun", the SAT. */
function homonym(around: Neighbours): boolean {
  const { word, lead, before, next, runsOn, opens, precedesDate, followsDate } = around;
  const { lower, typed } = word;
  if (!/^(?:sat|sun|wed)$/.test(lower)) return lead === 'at' && !precedesDate;
  if (isOwned(around) || lead === 'at' || `${before} ${lower}` === 'in sun') return true;
  if (precedesDate || (opens && (lead || followsDate))) return false;
  if (typed === 'SAT' && (runsOn || lead === 'for' || VERBS.has(before))) return true;
  if (opens) return AFTER_SAT_OR_SUN.test(next);
  return runsOn || (typed === 'Sun' && !lead && around.followsName && around.earlier === 'to');
}

/** "Give April 5 dollars", "chapter 3 may help", "12 March Lane". */
const person = (around: Neighbours): boolean =>
  (!isSpelt(around) && isNumbering(around)) ||
  MEASURES.has(around.next) ||
  (STREETS.has(around.next) && !around.opens);

/** "2nd floor", "Ali's 21st", "came 2nd", "Henry the 8th", "call Mum first". */
function rank(around: Neighbours): boolean {
  const { word, lead, before, next, second, opens, runsOn } = around;
  if (lead === 'at' || next === 'of' || RANKED.has(next) || STREETS.has(next)) return true;
  if (word.term.kind === 'ORDINAL' && isSpelt(around)) return true;
  if (around.followsDate) return false;
  if (lead) return runsOn && !opens;
  if (opens) return next !== '' && !(VERBS.has(next) && DETERMINERS.has(second));
  return (
    runsOn ||
    VERBS.has(next) ||
    /^(?:and|or|in|to|on)$/.test(next) ||
    isOwned(around) ||
    OWNS_ORDINAL.test(before)
  );
}

/** "1/2 cup", "chapter 3/4", "open 24/7", "rate it 8/10", "Python 3.12". */
function fraction(around: Neighbours): boolean {
  const { word, lead, next, opens, runsOn } = around;
  const { lower } = word;
  const { n = 0, month = 0, year } = word.term.facts ?? {};
  if (MEASURES.has(next) || isNumbering(around) || isOwned(around)) return true;
  if (around.followsDate) return runsOn && COMMON_FRACTION.test(lower);
  if (lead === 'on' || lead === 'due') return runsOn && !opens;
  if (
    Math.min(month, n) > 12 ||
    lower === '24/7' ||
    (!lead && /^(?:9\/11|7\/11)$/.test(lower) && !around.precedesDate)
  )
    return true;
  const isDecimal = lower.includes('.') && !year && word.end - word.start === lower.length;
  if (isDecimal && (around.followsName || lower.length < 5)) return true;
  if (TAKES_AMOUNT.has(around.verb) && /^\d\/(?:[2-58]|10)$/.test(lower)) return true;
  const isCommon = COMMON_FRACTION.test(lower);
  return opens ? runsOn && isCommon : runsOn || (isCommon && lead !== 'by' && (next !== '' || lead === 'at'));
}

/** "John 3:16", "scale 1:50", "5k in 22:30", but "check in 14:00". */
function ratio(around: Neighbours): boolean {
  const { lead, before, earlier } = around;
  const isDuration =
    /^(?:in|under|sub|pace|beat)$/.test(before) && !/^(?:check|log|sign|clock|dial)$/.test(earlier);
  return (
    !lead &&
    (isNumbering(around) || isDuration || SCRIPTURE.has(before) || GOSPEL.test(`${earlier} ${before}`))
  );
}

/** "Buy 2", "look at 3", "at 5 Elm Street", "at 2 for 1", "pay Tom 12.30". */
function amount(around: Neighbours): boolean {
  const { word, lead, before, next, second, third, verb, opens, runsOn } = around;
  const { kind, facts: { n = 0, minute = n < 100 ? 0 : n % 100, exact = false } = {} } = word.term;
  const isRound = minute % 15 === 0;
  if (MEASURES.has(next) || next === 'a' || (runsOn && (STREETS.has(second) || STREETS.has(third))))
    return true;
  if (lead === 'for' || lead === 'on' || (n >= 100 && minute % 5 !== 0)) return true;
  if (!lead && n >= 100 && word.lower.length === 3 && !(isRound && minute > 0)) return true;
  if (around.followsDate) return !lead && !(kind === 'FIGURE' && opens) && (runsOn || isSpelt(around));
  if ((runsOn && !(opens && lead)) || (next === 'for' && n <= 3 && second === `${n - 1}`)) return true;
  if (TAKES_AMOUNT.has(before) || (TAKES_AMOUNT.has(verb) && (lead !== 'at' || !isRound))) return true;
  if (lead === 'by' && /^\d+$/.test(before)) return true;
  // Above 12, only "at 1700", "at 930" and "at 17.20" are hours.
  if (lead)
    return n > 12 && !exact && kind !== 'FIGURE' && !(lead === 'at' && isRound && (n >= 1000 || minute > 0));
  // With no lead, only "2.30" and "0930" are.
  const isClockShaped = kind === 'FIGURE' ? word.lower.includes('.') : exact && n >= 100;
  const hasClockMinutes = around.precedesDate ? minute % 5 === 0 : isRound && minute > 0;
  return !isClockShaped || !hasClockMinutes || verb === 'pay' || isNumbering(around) || isOwned(around);
}

/** "Pages 10-12 tomorrow", but "work 9-5 tomorrow". */
function amounts(around: Neighbours): boolean {
  const { word, lead, before, precedesDate } = around;
  if (word.term.kind === 'CLOCK') return ratio(around);
  return !lead && precedesDate && word.lower.length < 3
    ? NUMBERED.has(before) || before.endsWith('s')
    : amount(around);
}

/** A `label` is never text by itself, but is in doubt before a noun: "in 2 weeks notice". */
export const LOOKALIKES = {
  label: () => false,
  noun,
  adjective,
  homonym,
  person,
  rank,
  fraction,
  ratio,
  amount,
  amounts,
};

export type Lookalike = keyof typeof LOOKALIKES;
