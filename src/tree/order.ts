import { revised, type Revision } from './change';
import type { Id } from './records';

interface Positioned {
  readonly id: Id;
  readonly position: number;
  readonly createdAt: string;
}

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Imported positions can tie, and the order must not then depend on the order in the file. */
export const comparePositions = (a: Positioned, b: Positioned): number =>
  a.position - b.position || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

/**
 * Finds positions for `count` records at `index` among `siblings`: `first`, then one `step` apart.
 * When the numbers between the neighbours have run out, the siblings are renumbered.
 */
export function makeRoom<Sibling, T extends Positioned>(
  siblings: readonly Sibling[],
  recordOf: (sibling: Sibling) => T,
  index: number,
  count = 1,
): { first: number; step: number; renumbered: Revision<T>[] } {
  const [above, below] = [siblings[index - 1], siblings[index]].map(
    (sibling) => sibling && recordOf(sibling).position,
  ) as (number | undefined)[];
  const low = above ?? (below === undefined ? 0 : below - count - 1);
  const high = below ?? low + count + 1;
  const step = (high - low) / (count + 1);
  const resolution = 2 * Number.EPSILON * Math.max(Math.abs(low), Math.abs(high), 1);
  if (step > resolution && Number.isFinite(step)) return { first: low + step, step, renumbered: [] };

  const renumbered = siblings.flatMap((sibling, at) => {
    const record = recordOf(sibling);
    const position = at < index ? at + 1 : at + 1 + count;
    return record.position === position ? [] : [revised(record, { position } as Partial<T>)];
  });
  return { first: index + 1, step: 1, renumbered };
}
