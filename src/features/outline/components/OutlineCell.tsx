import { motion, useTheme } from '@/theme';
import { isRefusal } from '@/tree';
import { useState, type ComponentProps } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import Animated, { css, LinearTransition } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { GAP_ABOVE, GAP_HEIGHT } from '../reshape/DropMarker';
import type { HandState } from '../reshape/hand';
import { useOutline } from './outlineContext';

// A browser glides by a transition of `top`. On a phone, that value would stick once the transition is removed.
const IN_BROWSER = Platform.OS === 'web';
const GLIDE = LinearTransition.duration(motion.reflow);

function shiftForDrop({ grip, drop }: HandState, index: number): number {
  if (!drop || isRefusal(drop) || drop.gap === grip?.row.index) return 0;
  return (index < drop.gap ? 0 : GAP_HEIGHT) - GAP_ABOVE;
}

type Props = ComponentProps<typeof Animated.View> & { index: number; style: ViewStyle };

/** Places a row, and glides it to its new place when the tree changes shape or parts for a drop. */
export function OutlineCell({ index, style, ...props }: Props) {
  const { reducedMotion, colors } = useTheme();
  const { rows, hand } = useOutline();
  const translateY = useStore(hand.state, (state) => shiftForDrop(state, index));

  // A cell that has just been given another task jumps, or it would be seen flying across the list.
  const id = rows[index]?.node.task.id;
  const [arrival, setArrival] = useState({ id, rows });
  if (arrival.id !== id) setArrival({ id, rows });
  const glides = arrival.rows !== rows;

  return (
    <Animated.View
      // A row may only state its level inside a list. Phones are told the level in words.
      role={IN_BROWSER ? 'list' : undefined}
      layout={glides && !IN_BROWSER ? GLIDE : undefined}
      style={[
        style,
        { backgroundColor: colors.canvas, transform: [{ translateY }] },
        !reducedMotion && (glides ? styles.gliding : styles.parting),
      ]}
      {...props}
    />
  );
}

const timing = { transitionDuration: motion.reflow, transitionTimingFunction: 'ease-out' } as const;

const styles = css.create({
  parting: { ...timing, transitionProperty: 'transform' },
  // Above new rows, which are uncovered as it slides away.
  gliding: { ...timing, transitionProperty: IN_BROWSER ? ['transform', 'top'] : 'transform', zIndex: 1 },
});
