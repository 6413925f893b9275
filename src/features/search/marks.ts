import { fold } from './fold';

export interface Marked {
  readonly text: string;
  readonly spans: { start: number; end: number }[];
}

const BEFORE_MATCH = 24;
const SNIPPET_LENGTH = 160;

/** Where the folded words stand in the text as it was written. */
export function mark(text: string, words: readonly string[]): Marked {
  // Folding changes lengths, so each folded unit remembers the character that it came from.
  const sources: { start: number; end: number; hit: boolean }[] = [];
  let folded = '';
  let offset = 0;
  for (const character of text) {
    const plain = fold(character);
    const source = { start: offset, end: (offset += character.length), hit: false };
    const previous = sources.at(-1);
    if (plain === '' && previous) previous.end = offset;
    for (let unit = 0; unit < plain.length; unit++) sources.push(source);
    folded += plain;
  }

  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      for (const source of sources.slice(at, at + word.length)) source.hit = true;
    }
  }

  const spans: Marked['spans'] = [];
  for (const { start, end } of sources.filter((source) => source.hit)) {
    const last = spans.at(-1);
    if (last && last.end >= start) last.end = end;
    else spans.push({ start, end });
  }
  return { text, spans };
}

/** The part of the notes around their first match, on one line. Null if they have none. */
export function snippet(notes: string, words: readonly string[]): Marked | null {
  const first = mark(notes, words).spans[0];
  if (!first) return null;
  const before = Array.from(notes.slice(0, first.start));
  const lead =
    before.length > BEFORE_MATCH
      ? `…${before
          .slice(-BEFORE_MATCH)
          .join('')
          .replace(/^\S*\s/, '')}`
      : before.join('');
  const rest = Array.from(notes.slice(first.start)).slice(0, SNIPPET_LENGTH).join('');
  return mark((lead + rest).replace(/\s+/g, ' '), words);
}
