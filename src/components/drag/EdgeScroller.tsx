import { clamp, scrollTo, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import type { Finger } from './useHoldAndDrag';
import type { Viewport } from './useViewport';

const EDGE = 72;
const POINTS_PER_MS = 0.7;
/** Holding at an edge speeds up, to reach the far end of a long list. */
const SPEED_UP_MS = 1200;
const TOP_SPEED_UP = 5;
const LONGEST_FRAME_MS = 48;

/** From -1 at the top edge to 1 at the bottom; 0 between them, and until the finger has moved. */
export function edgePull(y: number, dy: number, height: number): number {
  'worklet';
  if (Math.abs(dy) < 12) return 0;
  return clamp((y - (height - EDGE)) / EDGE, 0, 1) - clamp((EDGE - y) / EDGE, 0, 1);
}

type Props = Pick<Finger, 'startY' | 'dy'> & Viewport;

/** While mounted, scrolls the list from the UI thread when the finger is near an edge. */
export function EdgeScroller({ startY, dy, scroller, scrollY, height }: Props) {
  const heldMs = useSharedValue(0);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const pull = edgePull(startY.get() + dy.get(), dy.get(), height.get());
    const elapsed = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    heldMs.set(pull === 0 ? 0 : heldMs.get() + elapsed);
    if (pull === 0) return;
    const speed = pull * POINTS_PER_MS * Math.min(1 + heldMs.get() / SPEED_UP_MS, TOP_SPEED_UP);
    // A scroll view stops at its own ends.
    scrollTo(scroller, 0, scrollY.get() + speed * elapsed, false);
  });

  return null;
}
