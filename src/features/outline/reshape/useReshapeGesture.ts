import { haptics } from '@/components';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Sideways } from '../view/slotChoice';
import type { RowMover } from './rowMover';

export const SWIPE_THRESHOLD = 56;

const HOLD_MS = 300;
const STILL_SCROLLING_MS = 120;
/** JavaScript hears of a drag only when the finger crosses into another band. */
const BAND = { high: 12, wide: 4 };
/** A held finger that strays no further than this has not moved. */
const TREMOR = 8;
/** Left to the system's swipe back. */
const BACK_EDGE = Platform.OS === 'ios' ? 24 : 0;

/** The finger, on the UI thread. Heights are from the top of the list's frame. */
export interface Finger {
  readonly startY: SharedValue<number>;
  readonly dx: SharedValue<number>;
  readonly dy: SharedValue<number>;
}

function nudgeFor(dx: number): Sideways | null {
  'worklet';
  if (Math.abs(dx) < SWIPE_THRESHOLD) return null;
  return dx > 0 ? 'indent' : 'outdent';
}

function isFlinging(scrolledAt: number): boolean {
  'worklet';
  return performance.now() - scrolledAt < STILL_SCROLLING_MS;
}

/** One detector for the whole list: a hold drags, a sideways move swipes, and anything else scrolls. */
export function useReshapeGesture(mover: RowMover, scrollY: SharedValue<number>) {
  const { grab, aim, endDrag, endSwipe, endTouch } = mover;
  const startX = useSharedValue(0);
  const startY = useSharedValue(0);
  const dx = useSharedValue(0);
  const dy = useSharedValue(0);
  const dragging = useSharedValue(false);
  const moved = useSharedValue(false);
  const scrolledAt = useSharedValue(-Infinity);

  useAnimatedReaction(
    () => scrollY.get(),
    (offset, previous) => {
      if (previous !== null && offset !== previous) scrolledAt.set(performance.now());
    },
  );

  useAnimatedReaction(
    () => {
      if (!dragging.get() || !moved.get()) return null;
      const y = scrollY.get() + startY.get() + dy.get();
      return { y, across: Math.round(dx.get() / BAND.wide), down: Math.floor(y / BAND.high) };
    },
    (now, previous) => {
      if (now && (now.down !== previous?.down || now.across !== previous.across))
        scheduleOnRN(aim, now.y, dx.get());
    },
  );

  return useMemo(() => {
    const { notch } = haptics;
    const pan = (testId: string) =>
      Gesture.Pan()
        .withTestId(testId)
        .maxPointers(1)
        .onBegin(({ x, y }) => {
          'worklet';
          startX.set(x);
          startY.set(y);
        });

    const drag = pan('drag')
      .activateAfterLongPress(HOLD_MS)
      .onTouchesDown((_touch, manager) => {
        'worklet';
        // This touch stopped a fling.
        if (!dragging.get() && isFlinging(scrolledAt.get())) manager.fail();
      })
      .onStart(() => {
        'worklet';
        dx.set(0);
        dy.set(0);
        moved.set(false);
        dragging.set(true);
        scheduleOnRN(grab, 'drag', startX.get(), scrollY.get() + startY.get());
      })
      .onUpdate(({ x, y }) => {
        'worklet';
        dx.set(x - startX.get());
        dy.set(y - startY.get());
        if (Math.hypot(dx.get(), dy.get()) > TREMOR) moved.set(true);
      })
      .onEnd((_event, released) => {
        'worklet';
        dragging.set(false);
        if (moved.get()) scheduleOnRN(aim, scrollY.get() + startY.get() + dy.get(), dx.get());
        scheduleOnRN(endDrag, !released ? 'cancel' : moved.get() ? 'drop' : 'tap');
      })
      .onFinalize(() => {
        'worklet';
        scheduleOnRN(endTouch);
      });

    const swipe = pan('swipe')
      .activeOffsetX([-16, 16])
      .failOffsetY([-12, 12])
      .hitSlop({ left: -BACK_EDGE })
      .onStart(({ x }) => {
        'worklet';
        dx.set(x - startX.get());
        dy.set(0);
        scheduleOnRN(grab, 'swipe', startX.get(), scrollY.get() + startY.get());
      })
      .onUpdate(({ x }) => {
        'worklet';
        const sideways = x - startX.get();
        if (nudgeFor(sideways) !== nudgeFor(dx.get())) scheduleOnRN(notch);
        dx.set(sideways);
      })
      .onEnd((_event, released) => {
        'worklet';
        scheduleOnRN(endSwipe, released ? nudgeFor(dx.get()) : null);
      });

    const finger: Finger = { startY, dx, dy };
    return { gesture: Gesture.Race(drag, swipe), finger };
  }, [grab, aim, endDrag, endSwipe, endTouch, moved, scrollY, startX, startY, dx, dy, dragging, scrolledAt]);
}
