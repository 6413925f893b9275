// The words on either side of a phrase, as far as they belong to its clause.

import { PARTICLES, PLAIN_VERBS, VERBS_WITH_IN } from './neighbours';

const WORDS_BEFORE = /(?<=(?:^|(\S{0,30})\s+)(\S{0,30}[^\s.,;:!?([—–-])\s+)/y;
const WORDS_AFTER = /(?:\s+[^\s.,;:!?()[\]—–#@\u2600-\u27bf\ud800-\udfff-]+){1,3}/y;
const PRICE_OR_ROOM = /^(?:[$£€]|(?:room|gate|platform) )\d+$/;
const ADJECTIVE = /^(?:\w+ly|everyday|\d+(?:st|nd|rd|th)|sun|sat|wed)$/i;

export const NOTHING_BEFORE = { before: '', earlier: '' };

export function matchAt(regex: RegExp, text: string, index: number): RegExpExecArray | null {
  regex.lastIndex = index;
  return regex.exec(text);
}

export function wordsBefore(text: string, index: number): { before: string; earlier: string } {
  const found = matchAt(WORDS_BEFORE, text, index);
  const before = found?.[2] ?? '';
  const earlier = found?.[1] ?? '';
  return /^in$/i.test(before) && VERBS_WITH_IN.has(earlier.toLowerCase())
    ? NOTHING_BEFORE
    : { before, earlier };
}

export function wordsAfter(text: string, index: number): string[] {
  return matchAt(WORDS_AFTER, text, index)?.[0].trim().split(/\s+/) ?? [];
}

/** People leave out the comma before one: "Costco Saturday get towels", "Pay Jo Sunday £15". */
export function isAfterthought(words: readonly string[], phrase: string): boolean {
  const first = words[0];
  if (!first) return false;
  const startsAnew = PLAIN_VERBS.has(first)
    ? words[1] !== undefined && !PARTICLES.has(words[1])
    : PRICE_OR_ROOM.test(words.join(' '));
  return startsAnew && !ADJECTIVE.test(phrase);
}
