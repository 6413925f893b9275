import { SETTLED_OPACITY, type Scheme } from '@/theme/colors';
import type { Id, Row } from '@/tree';
import { useEffect, useState } from 'react';
import type { CSSAnimationSettings } from 'react-native-reanimated';
import type { RowLook } from './rowLook';

const MS_PER_ROW = 45;
const LONGEST_MS = 400;
export const ROWS_ON_A_SCREEN = 16;
export const FILL_MS = 180;
const SETTLES_AT_MS = LONGEST_MS + FILL_MS;
const SETTLE_MS = 320;

/** Fresh ink is bright, and then quietens to the shade of a done branch. */
export const settling = (scheme: Scheme) => ({
  from: { opacity: 1 },
  to: { opacity: SETTLED_OPACITY[scheme] },
});

export interface InkTiming {
  readonly delay: number;
  readonly duration: number;
}

/** One row's part in the ink running down a branch, or back up it. */
export interface InkWave extends InkTiming {
  readonly from: { done: boolean; doneChildren: number; inked: number };
}

export interface InkingLook extends RowLook {
  readonly wave?: InkWave;
}

/** Ink that arrives has a second animation, `settling`. */
export const waveTiming = (
  { delay }: InkTiming,
  duration: number,
  arriving: boolean,
): CSSAnimationSettings =>
  arriving
    ? {
        animationDelay: [`${delay}ms`, `${SETTLES_AT_MS}ms`],
        animationDuration: [`${duration}ms`, `${SETTLE_MS}ms`],
        animationFillMode: ['both', 'forwards'],
      }
    : { animationDelay: `${delay}ms`, animationDuration: `${duration}ms`, animationFillMode: 'both' };

/** When the ink that starts at `sourceId` passes this row. Outside that branch it does not wait. */
export function inkTiming(row: Row, sourceId: Id | null, backwards: boolean): InkTiming {
  let source: Row | null = row;
  while (source && source.node.task.id !== sourceId) source = source.parent;
  if (!source) return { delay: 0, duration: MS_PER_ROW };

  let length = 1;
  for (let below = source.next; below && below.depth > source.depth; below = below.next) {
    if (++length === ROWS_ON_A_SCREEN) break;
  }
  const duration = Math.min(MS_PER_ROW, LONGEST_MS / length);
  const place = Math.min(row.index - source.index, length - 1);
  return { delay: (backwards ? length - 1 - place : place) * duration, duration };
}

/**
 * The wave that takes a row from its last look to this one. It starts only when the same task changes
 * under the same row, so a row that is recycled or scrolled into view shows its final state.
 */
export function waveBetween(
  last: InkingLook | undefined,
  { task, strokes, inked }: RowLook,
  timing: () => InkTiming | null,
): InkWave | undefined {
  if (last?.task.id !== task.id) return undefined;
  // A stroke that comes or goes, as with a fold, is not being inked.
  const reinked = (last.inked ^ inked) & last.strokes & strokes;
  if (reinked === 0 && last.task.done === task.done) return last.wave;
  const time = timing();
  const from = { done: last.task.done, doneChildren: last.doneChildren, inked: last.inked };
  return time ? { ...time, from } : undefined;
}

/** A row's wave, until its ink has settled. */
export function useWaveUntilSettled(wave: InkWave | undefined): InkWave | undefined {
  const [settled, setSettled] = useState<InkWave>();
  useEffect(() => {
    if (!wave) return;
    const timer = setTimeout(() => setSettled(wave), SETTLES_AT_MS + SETTLE_MS);
    return () => clearTimeout(timer);
  }, [wave]);
  return wave === settled ? undefined : wave;
}
