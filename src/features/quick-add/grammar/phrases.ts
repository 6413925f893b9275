// Step 3: group neighbouring parts into phrases.

import type { Day } from '@/calendar';
import { amount } from './lookalikes';
import { chipsFor, namesDay, type Meaning } from './meaning';
import { DOUBTFUL_LEADS, joinerOf, type Part } from './parts';
import { dayNamed } from './schedule';
import type { Word } from './words';

/** "For Saturday today" holds two dates, but "Friday 6 March" and "next week on Friday" one each. */
function isSecondDate(said: Meaning, { meaning, lead }: Part): boolean {
  const isUnsure = said.day === null || (said.day && said.doubt === 'guess');
  if ('day' in meaning || isUnsure || DOUBTFUL_LEADS.has(lead)) return true;
  if (said.period === null || meaning.period === null)
    return !!lead || !('weekday' in said || 'weekday' in meaning);
  return namesDay(said) && (lead === 'on' ? 'weekday' in meaning && !said.day : lead !== '');
}

/** What a part adds to the phrase before it, or null if it starts a new one. */
function contribution(said: Meaning, part: Part, joiner: string, word: Word, today: Day): Meaning | null {
  const { meaning, lead } = part;
  const has = chipsFor(said);
  const adds = chipsFor(meaning);
  const addsDate = adds.includes('date');
  if (addsDate && has.includes('repeat')) {
    if (lead === 'until' || joiner === 'to') return { doubt: 'range' };
    if (lead === 'starting' || lead === 'from') {
      const from = dayNamed(meaning, today);
      if (!from) return { unread: true };
      // "Starting next week" names no day, so the rule picks one.
      const isFirstDay = namesDay(meaning) && !has.includes('date');
      return isFirstDay ? { ...meaning, day: from, period: undefined } : { from };
    }
  }
  if (adds.some((kind) => has.includes(kind))) {
    const isSecond = addsDate && has.includes('date') && isSecondDate(said, part);
    const clashes = isSecond || Object.keys(meaning).some((key) => key in said && key !== 'doubt');
    if (lead === 'until' || /to|and|or/.test(joiner) || (clashes && /[-/]/.test(joiner)))
      return adds.includes('repeat') ? { unread: true } : { doubt: 'range' };
    if (clashes) return addsDate ? null : { doubt: 'range' };
  }
  // "Dentist Friday 3" is probably an hour, and "Friday 20" could be anything.
  const isBare = part.lookalike === amount && !lead && /^\d\d?$/.test(word.lower) && !said.part;
  if (isBare && meaning.clock?.exact) return { unread: true };
  return isBare || DOUBTFUL_LEADS.has(lead) ? { doubt: 'guess', ...meaning } : meaning;
}

/** Each phrase is a run of parts whose meanings can be put together without loss. */
export function groupPhrases(words: Word[], parts: Part[], today: Day): Part[][] {
  const phrases: Part[][] = [];
  let said: Meaning;
  let previous: Part | undefined;
  parts.forEach((part) => {
    const joiner = joinerOf(words, previous, part);
    const meaning = joiner === null ? null : contribution(said, part, joiner, words[part.first]!, today);
    if (meaning) phrases.at(-1)!.push({ ...part, meaning, leadStart: previous!.end });
    else phrases.push([part]);
    said = meaning ? { ...said, ...meaning } : part.meaning;
    previous = part;
  });
  return phrases;
}
