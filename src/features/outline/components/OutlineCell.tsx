import { createAnimations } from '@/components';
import { makeStyles, motion, useTheme } from '@/theme';
import { isRefusal } from '@/tree';
import { useStore } from 'zustand';
import { GAP_ABOVE, GAP_HEIGHT } from '../reshape/DropMarker';
import type { MoveState } from '../reshape/rowMover';
import { GlidingView, type GlidingViewProps } from './glide';
import { useOutline } from './outlineContext';

/** Null while nothing is being dragged. */
function shiftForDrop({ held, drop }: MoveState, index: number): number | null {
  if (held?.mode !== 'drag') return null;
  if (!drop || isRefusal(drop) || drop.gap === held.row.index) return 0;
  return (index < drop.gap ? 0 : GAP_HEIGHT) - GAP_ABOVE;
}

/** Places a row, and moves it aside to make room for a drop. */
export function OutlineCell({
  style: { top },
  ...props
}: Omit<GlidingViewProps, 'top'> & { style: { top: number } }) {
  const { reducedMotion } = useTheme();
  const styles = useStyles();
  const { index } = props;
  const translateY = useStore(useOutline().mover.state, (state) => shiftForDrop(state, index));
  const parting = translateY !== null && [
    { transform: [{ translateY }] },
    !reducedMotion && animations.parting,
  ];
  // The first row lets the banner through, and never slides over another.
  return (
    <GlidingView top={top} style={[styles.cell, { top }, index > 0 && styles.opaque, parting]} {...props} />
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { position: 'absolute', left: 0, right: 0 },
  opaque: { backgroundColor: colors.canvas },
}));

const animations = createAnimations({
  parting: {
    transitionProperty: 'transform',
    transitionDuration: `${motion.reflow}ms`,
    transitionTimingFunction: 'ease-out',
  },
});
