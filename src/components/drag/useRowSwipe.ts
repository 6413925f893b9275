import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { haptics } from '../haptics';

const SWIPE_THRESHOLD = 56;

/** Left to the system's swipe back. */
const BACK_EDGE = Platform.OS === 'ios' ? 24 : 0;

export type SwipeSide = 'left' | 'right';

/** Called on the JavaScript thread. */
interface SwipeListener {
  /** `y` is from the top of the list's frame. */
  start(x: number, y: number): void;
  /** Null when the swipe fell short or was cancelled. */
  end(side: SwipeSide | null): void;
}

function sideOf(dx: number): SwipeSide | null {
  'worklet';
  if (Math.abs(dx) < SWIPE_THRESHOLD) return null;
  return dx > 0 ? 'right' : 'left';
}

/** What a swipe uncovers is faint until it has gone far enough. */
export function cueOpacity(distance: number): number {
  'worklet';
  return distance >= SWIPE_THRESHOLD ? 1 : (0.55 * Math.max(distance, 0)) / SWIPE_THRESHOLD;
}

/** One gesture for a whole list: a sideways move, which it writes to `dx`, swipes the row under the finger. */
export function useRowSwipe({ start, end }: SwipeListener, dx: SharedValue<number>, testId: string) {
  const startX = useSharedValue(0);
  const startY = useSharedValue(0);
  const { notch } = haptics;
  return Gesture.Pan()
    .withTestId(testId)
    .maxPointers(1)
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .hitSlop({ left: -BACK_EDGE })
    .onBegin(({ x, y }) => {
      'worklet';
      startX.set(x);
      startY.set(y);
    })
    .onStart(({ x }) => {
      'worklet';
      dx.set(x - startX.get());
      scheduleOnRN(start, startX.get(), startY.get());
    })
    .onUpdate(({ x }) => {
      'worklet';
      const moved = x - startX.get();
      if (sideOf(moved) !== sideOf(dx.get())) scheduleOnRN(notch);
      dx.set(moved);
    })
    .onEnd((_event, released) => {
      'worklet';
      scheduleOnRN(end, released ? sideOf(dx.get()) : null);
    });
}
