import { motion } from '@/theme';
import type { Row, TaskNode } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';
import { View, type ViewProps } from 'react-native';

// A row may only state its level inside a list. Phones are told the level in words.
export const GlidingView = ({ index, top: _top, ...props }: ViewProps & { index: number; top: number }) => (
  <View role="list" {...{ dataSet: { index } }} {...props} />
);

/** Each mounted row's element and place. Read from the list's layout, since measuring would force one. */
function placesOf(scroller: HTMLElement, list: FlashListRef<Row>, rows: readonly Row[]) {
  const places = new Map<TaskNode | undefined, { cell: HTMLElement; y: number }>();
  scroller.querySelectorAll<HTMLElement>('[data-index]').forEach((cell) => {
    const index = Number(cell.dataset.index);
    places.set(rows[index]?.node, { cell, y: list.getLayout(index)?.y ?? 0 });
  });
  return places;
}

const waiting = new WeakSet<object>();

/** Notes where the rows are, and a frame later plays each from there to where it has gone. */
export function prepareGlide(list: FlashListRef<Row>, from: readonly Row[]): void {
  if (waiting.has(list)) return;
  waiting.add(list);
  const scroller = list.getScrollableNode() as HTMLElement;
  const before = placesOf(scroller, list, from);
  requestAnimationFrame(() => {
    waiting.delete(list);
    const moves = Array.from(placesOf(scroller, list, list.props.data ?? []), ([node, { cell, y }]) => ({
      cell,
      distance: (before.get(node)?.y ?? y) - y,
    })).filter(({ distance }) => distance !== 0 && Math.abs(distance) < innerHeight);
    // Above new rows, which are uncovered as they slide away. All styles go first, since animating reads them.
    for (const { cell } of moves) cell.style.zIndex = '1';
    for (const { cell, distance } of moves) {
      const glide = cell.animate(
        { translate: [`0 ${distance}px`, '0 0'] },
        { duration: motion.reflow, easing: 'ease-out' },
      );
      glide.onfinish = () => cell.style.removeProperty('z-index');
    }
  });
}
