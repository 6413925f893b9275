import type { Row } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';

export type RowList = Pick<
  FlashListRef<Row>,
  | 'getLayout'
  | 'getFirstItemOffset'
  | 'getFirstVisibleIndex'
  | 'getWindowSize'
  | 'getAbsoluteLastScrollOffset'
>;

/** Measured from the top of the scrolling content. */
export interface RowBox {
  readonly index: number;
  readonly top: number;
  readonly bottom: number;
}

export function boxOf(list: RowList, index: number): RowBox | undefined {
  const layout = list.getLayout(index);
  if (!layout) return undefined;
  const top = list.getFirstItemOffset() + layout.y;
  return { index, top, bottom: top + layout.height };
}

/** The row at a height on screen, or the first or last row if there is none. */
export function boxNear(list: RowList, y: number): RowBox | undefined {
  let box = boxOf(list, Math.max(list.getFirstVisibleIndex(), 0));
  const step = box && y < box.top ? -1 : 1;
  while (box && (step < 0 ? y < box.top : y >= box.bottom)) {
    const next = boxOf(list, box.index + step);
    if (!next) break;
    box = next;
  }
  return box;
}
