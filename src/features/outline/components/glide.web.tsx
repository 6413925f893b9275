import { Box, ROW_HOLDER, type BoxProps } from '@/components';
import { motion } from '@/theme';
import type { Row, TaskNode } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, type RefObject } from 'react';
import type { View } from 'react-native';

interface Props extends BoxProps {
  ref: RefObject<View & HTMLElement>;
  index: number;
  top: number;
  onLayout: (event: { nativeEvent: { layout: DOMRectReadOnly } }) => void;
}

export function GlidingView({ ref, index, top: _top, onLayout, ...props }: Props) {
  // A View would measure itself again a moment later, which forces a layout for each row that scrolls in.
  const report = useEffectEvent((layout: DOMRectReadOnly) => onLayout({ nativeEvent: { layout } }));
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => report(entry!.contentRect));
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref]);
  return <Box ref={ref} role={ROW_HOLDER} {...{ dataSet: { index } }} {...props} />;
}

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
    const bottom =
      list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() + list.getWindowSize().height;
    const moves = Array.from(placesOf(scroller, list, list.props.data ?? [])).flatMap(
      ([node, { cell, y }]) => {
        const distance = (before.get(node)?.y ?? y) - y;
        const isSeen = Math.min(y, y + distance) < bottom;
        return isSeen && distance !== 0 && Math.abs(distance) < innerHeight ? { cell, distance } : [];
      },
    );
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
