// Step 3: group neighbouring parts into phrases.

import type { Day } from '@/calendar';
import { chipsFor, namesDay, type Meaning } from './meaning';
import { DOUBTFUL_LEADS, joinerOf, type Part } from './parts';
import { dayNamed } from './schedule';
import type { Word } from './words';

const clashes = (said: Meaning, added: Meaning): boolean =>
  Object.keys(added).some((key) => key in said && key !== 'doubt' && key !== 'unread');

/** "For Saturday today" holds two dates, but "Friday 6 March" and "next week on Friday" one each. */
function isSecondDate(said: Meaning, { meaning, lead }: Part): boolean {
  if (!chipsFor(said).includes('date') || !chipsFor(meaning).includes('date')) return false;
  if (meaning.day || clashes(said, meaning) || DOUBTFUL_LEADS.has(lead)) return true;
  const unknown = said.unknownDay ?? meaning.unknownDay;
  if (unknown) return unknown === 'whole' || lead !== '' || (said.weekday ?? meaning.weekday) === undefined;
  if (said.day && !namesDay(meaning)) return false;
  return (
    namesDay(said) &&
    (lead === 'by' || lead === 'due' || (lead === 'on' && meaning.weekday !== undefined && !said.day))
  );
}

/** What a part adds to the phrase before it, or null if it starts a new one. */
function contribution(said: Meaning, part: Part, joiner: string, word: Word, today: Day): Meaning | null {
  const { meaning, lead } = part;
  const [has, adds] = [chipsFor(said), chipsFor(meaning)];
  if (has.includes('repeat') && adds.includes('date')) {
    if (lead === 'until' || joiner === 'to') return { doubt: 'range' };
    if (lead === 'starting' || lead === 'from') {
      const from = dayNamed(meaning, today);
      return from ? { from, ...(meaning.part && { part: meaning.part }) } : { unread: true };
    }
  }
  const isAlike = adds.some((kind) => has.includes(kind));
  const isSecond = isSecondDate(said, part);
  const isClash = isSecond || clashes(said, meaning);
  if (isAlike && (lead === 'until' || /to|and|or/.test(joiner) || (/[-/]/.test(joiner) && isClash)))
    return adds.includes('repeat') ? { unread: true } : { doubt: 'range' };
  if (isSecond) return null;
  if (isClash) return adds.includes('date') ? null : { doubt: 'range' };
  if (DOUBTFUL_LEADS.has(lead)) return { doubt: 'guess', ...meaning };
  // "Dentist Friday 3" is probably an hour, and "Friday 20" could be anything.
  const bare = part.lookalike === 'amount' && !lead && word.term.kind === 'NUMBER' && word.lower.length < 3;
  if (bare && !said.part && !meaning.doubt)
    return meaning.clock?.exact ? { unread: true } : { ...meaning, doubt: 'guess' };
  return meaning;
}

/** Each phrase is a run of parts, whose meanings can be put together without loss. */
export function groupPhrases(words: readonly Word[], parts: readonly Part[], today: Day): Part[][] {
  const phrases: Part[][] = [];
  let said: Meaning = {};
  parts.forEach((part, index) => {
    const joiner = joinerOf(words, parts[index - 1], part);
    const meaning = joiner === null ? null : contribution(said, part, joiner, words[part.first]!, today);
    if (meaning) phrases.at(-1)!.push(Object.assign(part, { meaning, leadStart: parts[index - 1]!.end }));
    else phrases.push([part]);
    said = meaning ? { ...said, ...meaning } : part.meaning;
  });
  return phrases;
}
