import { useRowSwipe, useTouchLock, type SwipeSide } from '@/components';
import { motion } from '@/theme';
import type { Id } from '@/tree';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { SwipeContext } from './swipeContext';

/** Which row a swipe is about. It is kept out of React, since a quick swipe can end before its start is drawn. */
function createHold(show: (id: Id | null) => void) {
  let touched: Id | null = null;
  let swipe: { id: Id | null } | null = null;
  return {
    isSwiping: (): boolean => swipe !== null,
    touch: (id: Id | null): void => void (touched = id),
    start: (): void => show((swipe = { id: touched }).id),

    /** Returns the row, which is still drawn as held for `returnMs`. */
    letGo: (returnMs: number): Id | null => {
      const id = swipe?.id ?? null;
      swipe = null;
      if (returnMs === 0) show(null);
      else setTimeout(() => show(swipe?.id ?? null), returnMs);
      return id;
    },
  };
}

interface Props {
  onSwipe: (id: Id) => void;
  children: ReactNode;
}

/** One detector for all the `SwipeableCard`s inside it. */
export function SwipeArea({ onSwipe, children }: Props) {
  const [heldId, setHeldId] = useState<Id | null>(null);
  const [{ isSwiping, touch, start, letGo }] = useState(() => createHold(setHeldId));
  const dx = useSharedValue(0);
  const area = useRef<View>(null);
  useTouchLock(area, isSwiping);

  const end = (side: SwipeSide | null) => {
    const id = letGo(side ? 0 : motion.fade);
    if (!side) dx.set(withTiming(0, { duration: motion.fade }));
    else if (id !== null) onSwipe(id);
  };
  const swipe = useRowSwipe({ start, end }, dx, 'put-off');

  // Heard before any row hears of the touch, so a swipe across a heading holds nothing.
  const forgetTouch = () => {
    touch(null);
    return false;
  };

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View ref={area} collapsable={false} onStartShouldSetResponderCapture={forgetTouch} style={styles.area}>
        <SwipeContext value={{ heldId, dx, touch }}>{children}</SwipeContext>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
