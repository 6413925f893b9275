import { plainText } from '@/text';

export interface Marked {
  readonly text: string;
  readonly spans: { start: number; end: number }[];
}

const BEFORE_MATCH = 24;
const SNIPPET_LENGTH = 160;
const HALF_A_CHARACTER = /(?<=^…)[\udc00-\udfff]|[\ud800-\udbff]$/g;

/** Where the plain words stand in the text as it was written. */
export function mark(text: string, words: readonly string[]): Marked {
  // Plain text has other lengths, so each of its units remembers the character that it came from.
  const sources: { start: number; end: number; hit: boolean }[] = [];
  let plain = '';
  let offset = 0;
  for (const character of text) {
    const units = plainText(character);
    const source = { start: offset, end: (offset += character.length), hit: false };
    const previous = sources.at(-1);
    if (units === '' && previous) previous.end = offset;
    for (let unit = 0; unit < units.length; unit++) sources.push(source);
    plain += units;
  }

  for (const word of words) {
    for (let at = plain.indexOf(word); at >= 0; at = plain.indexOf(word, at + word.length)) {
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

/** Where an offset in plain text falls as written. Notes are too long to take a character at a time. */
function writtenOffset(text: string, plainOffset: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (plainText(text.slice(0, middle)).length <= plainOffset) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The part of the notes around their first match, on one line. Null if they have none. */
export function snippet(notes: string, words: readonly string[]): Marked | null {
  const plain = plainText(notes);
  const hits = words.map((word) => plain.indexOf(word)).filter((at) => at >= 0);
  if (hits.length === 0) return null;
  const start = writtenOffset(notes, Math.min(...hits));
  const lead = notes.slice(Math.max(start - BEFORE_MATCH, 0), start);
  const text =
    (start > BEFORE_MATCH ? `…${lead.replace(/^\S*\s/, '')}` : lead) +
    notes.slice(start, start + SNIPPET_LENGTH);
  return mark(text.replace(HALF_A_CHARACTER, '').replace(/\s+/g, ' '), words);
}
