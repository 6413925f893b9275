import { AnimatedView } from '@/components';
import { motion } from '@/theme';
import type { Row, TaskNode } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';
import type { ComponentProps } from 'react';
import { create } from 'zustand';
import { useOutline } from './outlineContext';

const LONGEST_GLIDE = 800;
/** Rows this far beyond the screen can glide onto it. */
const MARGIN_ROWS = 8;

/** Where rows were, for as long as they are gliding. It goes by task, so a recycled cell has no start. */
const useStarts = create<{ starts?: Map<TaskNode | undefined, number> }>(() => ({}));
let arrival: ReturnType<typeof setTimeout> | undefined;

export type GlidingViewProps = ComponentProps<typeof AnimatedView> & { index: number; top: number };

/**
 * A cell is laid out in its new place at once, and only drawn on its way there. A layout transition
 * would hold back every move that recycling makes, and Reanimated never draws one that takes no time.
 */
export function GlidingView({ index, top, style, ...props }: GlidingViewProps) {
  const { view } = useOutline();
  const start = useStarts(({ starts }) => starts?.get(view.state.getState().rows[index]?.node));
  const translateY = (start ?? top) - top;
  const gliding = translateY !== 0 &&
    Math.abs(translateY) < LONGEST_GLIDE && {
      zIndex: 1,
      animationName: { from: { transform: [{ translateY }] }, to: { transform: [{ translateY: 0 }] } },
      animationDuration: motion.reflow,
      animationTimingFunction: 'ease-out' as const,
    };
  return <AnimatedView style={[style, gliding]} {...props} />;
}

/** Call it before the list renders its new rows. */
export function prepareGlide(list: FlashListRef<Row>, from: readonly Row[]): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const near = from.slice(Math.max(startIndex - MARGIN_ROWS, 0), endIndex + MARGIN_ROWS);
  useStarts.setState({
    starts: new Map(near.map(({ node, index }) => [node, list.getLayout(index)?.y ?? 0])),
  });
  clearTimeout(arrival);
  arrival = setTimeout(() => useStarts.setState({ starts: undefined }), 2 * motion.reflow);
}
