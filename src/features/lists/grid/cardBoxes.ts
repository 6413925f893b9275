import { GUTTER, space } from '@/theme';
import type { Id } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';

export const CARD_GAP = space.md;
/** Each cell has half a gap on either side of its card, and a whole one below. */
export const GRID_INSET = GUTTER - CARD_GAP / 2;

export type Grid = Pick<FlashListRef<Id>, 'getLayout' | 'getFirstItemOffset'>;

/** Where a card is in the scrolling content. */
export interface CardBox {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

export function cardBox(grid: Grid, index: number): CardBox | undefined {
  const cell = grid.getLayout(index);
  return (
    cell && {
      left: GUTTER + cell.x,
      top: grid.getFirstItemOffset() + cell.y,
      width: cell.width - CARD_GAP,
      height: cell.height - CARD_GAP,
    }
  );
}

/** The card at a point or, from outside the grid, the nearest. */
export function indexNear(grid: Grid, x: number, y: number): number {
  const level = Math.max(y + CARD_GAP / 2, grid.getFirstItemOffset());
  let nearest = 0;
  for (let index = 1; ; index++) {
    const box = cardBox(grid, index);
    if (!box || box.top > level) return nearest;
    if (box.left <= Math.max(x + CARD_GAP / 2, GUTTER)) nearest = index;
  }
}
