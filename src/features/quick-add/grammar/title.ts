import type { Span } from './words';

// A dash counts only when it stands free, so "-5 degrees" keeps its sign.
const ENDS_IN_SEPARATOR = /(?:[,;:—]|(?<!\S)[-–])$/;
const STARTS_WITH_SEPARATOR = /^(?:[,;—]|[-–:](?!\S))/;

/** Closes the gap that a phrase left, with the brackets and commas that only set it off. */
function join(before: string, after: string): string {
  let left = before.trim();
  let right = after.trim();
  if (right === '') return left.replace(ENDS_IN_SEPARATOR, '').trimEnd();
  if ((left.endsWith('(') && right.startsWith(')')) || (left.endsWith('[') && right.startsWith(']'))) {
    left = left.slice(0, -1).trimEnd();
    right = right.slice(1).trimStart();
  }
  if (left === '')
    return right
      .replace(/^[.!?…]+(?!\S)/, '')
      .replace(STARTS_WITH_SEPARATOR, '')
      .trimStart();

  const clings = /^(?:[.:!?…]+(?!\S)|[,;)\]])/.test(right);
  if (clings || STARTS_WITH_SEPARATOR.test(right)) left = left.replace(ENDS_IN_SEPARATOR, '').trimEnd();
  return clings || left.endsWith('(') ? left + right : `${left} ${right}`;
}

/** The text without these spans, which are in order. */
export function titleWithout(text: string, spans: readonly Span[]): string {
  let title = text.slice(0, spans[0]?.start);
  spans.forEach(({ end }, index) => {
    const nextStart = spans[index + 1]?.start;
    const between = text.slice(end, nextStart);
    if (nextStart === undefined || /[^\s,]/.test(between)) title = join(title, between);
  });
  return title.trim();
}
