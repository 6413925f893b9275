import { fold } from './fold';

export interface Marked {
  readonly text: string;
  readonly spans: { start: number; end: number }[];
}

const BEFORE_MATCH = 24;
const SNIPPET_LENGTH = 160;
const HALF_A_CHARACTER = /(?<=^…)[\udc00-\udfff]|[\ud800-\udbff]$/g;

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

/** Where a folded offset falls in the text. Notes are too long to fold a character at a time. */
function unfoldOffset(text: string, foldedOffset: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (fold(text.slice(0, middle)).length <= foldedOffset) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The part of the notes around their first match, on one line. Null if they have none. */
export function snippet(notes: string, words: readonly string[]): Marked | null {
  const folded = fold(notes);
  const hits = words.map((word) => folded.indexOf(word)).filter((at) => at >= 0);
  if (hits.length === 0) return null;
  const start = unfoldOffset(notes, Math.min(...hits));
  const lead = notes.slice(Math.max(start - BEFORE_MATCH, 0), start);
  const text =
    (start > BEFORE_MATCH ? `…${lead.replace(/^\S*\s/, '')}` : lead) +
    notes.slice(start, start + SNIPPET_LENGTH);
  return mark(text.replace(HALF_A_CHARACTER, '').replace(/\s+/g, ' '), words);
}
