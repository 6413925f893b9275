import { GUTTER, space } from '@/theme';
import type { Id } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';

export const CARD_GAP = space.md;
/** Each card has half a gap on either side, and a whole one below. */
export const GRID_INSET = GUTTER - CARD_GAP / 2;

export interface Grid {
  readonly rows: Pick<FlashListRef<Id[]>, 'getLayout' | 'getFirstItemOffset'>;
  readonly ids: readonly Id[];
  readonly columns: number;
}

/** Where a card is in the scrolling content. */
export interface CardBox {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

/** FlashList's own columns overlap once cards of unequal height change places, so it is given whole rows. */
export const inRows = (ids: readonly Id[], columns: number): Id[][] =>
  Array.from({ length: Math.ceil(ids.length / columns) }, (_, row) =>
    ids.slice(row * columns, (row + 1) * columns),
  );

export function cardBox({ rows, ids, columns }: Grid, index: number): CardBox | null {
  const row = index < ids.length && rows.getLayout(Math.floor(index / columns));
  if (!row) return null;
  const pitch = row.width / columns;
  return {
    left: GUTTER + (index % columns) * pitch,
    top: rows.getFirstItemOffset() + row.y,
    width: pitch - CARD_GAP,
    height: row.height - CARD_GAP,
  };
}

/** The card at a point or, from outside the grid, the nearest. */
export function indexNear(grid: Grid, x: number, y: number): number {
  const across = Math.max(x + CARD_GAP / 2, GUTTER);
  const down = Math.max(y + CARD_GAP / 2, grid.rows.getFirstItemOffset());
  let nearest = 0;
  for (let index = 1; ; index++) {
    const box = cardBox(grid, index);
    if (!box || box.top > down) return nearest;
    if (box.left <= across) nearest = index;
  }
}
