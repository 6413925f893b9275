import type { Span } from './words';

/**
 * Moves spans along with their words as the text changes. A span shrinks when part of it is
 * deleted, and is dropped once its words are gone or rewritten, so that new words are read afresh.
 */
export function followEdit(kept: readonly Span[], oldText: string, newText: string): Span[] {
  if (kept.length === 0) return [];
  const shorter = Math.min(oldText.length, newText.length);
  const growth = newText.length - oldText.length;
  let head = 0;
  while (head < shorter && oldText[head] === newText[head]) head++;
  let tail = 0;
  while (tail < shorter && oldText.at(-1 - tail) === newText.at(-1 - tail)) tail++;

  return kept.flatMap(({ start, end }) => {
    if (end <= head) return { start, end };
    if (start >= oldText.length - tail) return { start: start + growth, end: end + growth };

    if (head + tail >= newText.length) {
      const afterDeletion = (at: number) => (at <= head ? at : Math.max(head, at + growth));
      const rest = { start: afterDeletion(start), end: afterDeletion(end) };
      return newText.slice(rest.start, rest.end).trim() ? rest : [];
    }

    // Autocorrect can change both sides of the words, or their case, in one go.
    const words = oldText.slice(start, end).toLowerCase();
    const lastStart = Math.max(start + growth, newText.length - tail - words.length);
    const found = newText.toLowerCase().lastIndexOf(words, lastStart);
    return found >= Math.min(start, head) ? { start: found, end: found + words.length } : [];
  });
}
