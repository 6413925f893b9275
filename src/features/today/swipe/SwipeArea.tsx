import { haptics } from '@/components';
import { useTouchLock } from '@/components/useTouchLock';
import { motion } from '@/theme';
import type { Id } from '@/tree';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { PUT_OFF_DISTANCE, SwipeContext } from './swipeContext';

/** Left to the system's swipe back. */
const BACK_EDGE = Platform.OS === 'ios' ? 24 : 0;

function isFarEnough(dx: number): boolean {
  'worklet';
  return Math.abs(dx) >= PUT_OFF_DISTANCE;
}

/** Which row a swipe is about. A quick swipe can end before React has drawn its start. */
function createHold() {
  const held = createStore<Id | null>(() => null);
  let touched: Id | null = null;
  let swiping = false;
  return {
    held,
    ownsTouch: (): boolean => swiping,
    touch: (id: Id | null): void => void (touched = id),
    grab: (): void => {
      swiping = true;
      held.setState(touched);
    },
    endTouch: (): void => void (swiping = false),
    release: (): void => held.setState(null),
  };
}

interface Props {
  onSwipe: (id: Id) => void;
  children: ReactNode;
}

/** One detector for all the `SwipeableCard`s inside it. A move that is not sideways scrolls. */
export function SwipeArea({ onSwipe, children }: Props) {
  const [{ held, ownsTouch, touch, grab, endTouch, release }] = useState(createHold);
  const heldId = useStore(held);
  const area = useRef<View>(null);
  useTouchLock(area, ownsTouch);
  const startX = useSharedValue(0);
  const dx = useSharedValue(0);

  const finish = () => {
    const id = held.getState();
    release();
    if (id !== null) onSwipe(id);
  };

  const passThreshold = () => {
    if (held.getState() !== null) haptics.notch();
  };

  const swipe = Gesture.Pan()
    .withTestId('put-off')
    .maxPointers(1)
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .hitSlop({ left: -BACK_EDGE })
    .onBegin(({ x }) => {
      'worklet';
      startX.set(x);
    })
    .onStart(({ x }) => {
      'worklet';
      dx.set(x - startX.get());
      scheduleOnRN(grab);
    })
    .onUpdate(({ x }) => {
      'worklet';
      const moved = x - startX.get();
      if (isFarEnough(moved) !== isFarEnough(dx.get())) scheduleOnRN(passThreshold);
      dx.set(moved);
    })
    .onEnd((_event, lifted) => {
      'worklet';
      scheduleOnRN(endTouch);
      if (lifted && isFarEnough(dx.get())) return scheduleOnRN(finish);
      dx.set(
        withTiming(0, { duration: motion.fade }, (home) => {
          'worklet';
          if (home) scheduleOnRN(release);
        }),
      );
    });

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
