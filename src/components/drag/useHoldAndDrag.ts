import { Gesture, State } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const { FAILED } = State;
const HOLD_MS = 300;
const FLING_ECHO_MS = 120;
/** A finger that never strays further than this has not moved. */
const TREMOR = 10;
/** JavaScript hears of a drag only each time it has gone this far. */
const STEP = 4;

/** The finger, on the UI thread. Heights are from the top of the list's frame. */
export interface Finger {
  readonly startY: SharedValue<number>;
  readonly dx: SharedValue<number>;
  readonly dy: SharedValue<number>;
  readonly scrollAtLift: SharedValue<number>;
}

/** A hold that ends without movement is a tap. `cancelled` is the system taking the touch away. */
export type DragEnding = 'dropped' | 'tapped' | 'cancelled';

/** Called on the JavaScript thread, with distances through the list's content, scrolling included. */
export interface DragListener {
  lift(x: number, y: number): void;
  move(dx: number, dy: number): void;
  end(ending: DragEnding): void;
}

interface Options {
  testId: string;
  scrollY: SharedValue<number>;
  /** A hold on the list's header is left to the buttons there. */
  headerHeight?: SharedValue<number>;
}

function inSteps(distance: number): number {
  'worklet';
  return Math.round(distance / STEP) * STEP;
}

function isFlinging(scrolledAt: number): boolean {
  'worklet';
  return performance.now() - scrolledAt < FLING_ECHO_MS;
}

/** One gesture for a whole list: a hold lifts what is under the finger. */
export function useHoldAndDrag(
  { lift, move, end }: DragListener,
  { testId, scrollY, headerHeight }: Options,
) {
  const startX = useSharedValue(0);
  const startY = useSharedValue(0);
  const dx = useSharedValue(0);
  const dy = useSharedValue(0);
  const moved = useSharedValue(false);
  const scrollAtLift = useSharedValue(0);
  const dragging = useSharedValue(false);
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
      const down = dy.get() + scrollY.get() - scrollAtLift.get();
      return { x: inSteps(dx.get()), y: inSteps(down) };
    },
    (steps, previous) => {
      if (steps && (steps.x !== previous?.x || steps.y !== previous.y)) scheduleOnRN(move, steps.x, steps.y);
    },
  );

  const gesture = Gesture.Pan()
    .withTestId(testId)
    .maxPointers(1)
    .activateAfterLongPress(HOLD_MS)
    .onTouchesDown(({ changedTouches }, manager) => {
      'worklet';
      const onHeader = changedTouches[0]!.y + scrollY.get() < (headerHeight ? headerHeight.get() : 0);
      const stoppedFling = isFlinging(scrolledAt.get());
      if (!dragging.get() && (onHeader || stoppedFling)) manager.fail();
    })
    .onStart(({ x, y }) => {
      'worklet';
      startX.set(x);
      startY.set(y);
      dx.set(0);
      dy.set(0);
      moved.set(false);
      scrollAtLift.set(scrollY.get());
      dragging.set(true);
      scheduleOnRN(lift, x, scrollY.get() + y);
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      dx.set(x - startX.get());
      dy.set(y - startY.get());
      if (Math.hypot(dx.get(), dy.get()) > TREMOR) moved.set(true);
    })
    .onEnd(({ state }, released) => {
      'worklet';
      scheduleOnRN(move, inSteps(dx.get()), inSteps(dy.get() + scrollY.get() - scrollAtLift.get()));
      dragging.set(false);
      // iOS can report the release of a finger that never moved as a failed pan.
      if (!released && (moved.get() || state !== FAILED)) scheduleOnRN(end, 'cancelled');
      else scheduleOnRN(end, moved.get() ? 'dropped' : 'tapped');
    });

  const finger: Finger = { startY, dx, dy, scrollAtLift };
  return { gesture, finger };
}
