import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Two rows, which is well inside the distance that the list draws ahead. */
const STEP = 96;
const PAUSE_MS = 50;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

export type ScrollSteps = ReturnType<typeof createScrollSteps>;

/**
 * Reports a scroll only when it starts, has gone another step, or pauses. FlashList renders and measures
 * all over again for each row that passes either edge, which costs more than the row itself.
 */
export function createScrollSteps() {
  let stepFrom: number | null = null;
  let heldBack: (() => void) | null = null;
  let pause: ReturnType<typeof setTimeout> | undefined;

  function catchUp(): void {
    const report = heldBack;
    heldBack = null;
    report?.();
  }

  return {
    catchUp,
    stop: (): void => clearTimeout(pause),

    // On a phone the event itself is reused, so only its content is kept.
    follow({ nativeEvent }: ScrollEvent, report?: (event: ScrollEvent) => void): void {
      const offset = nativeEvent.contentOffset.y;
      heldBack = () => report?.({ nativeEvent } as ScrollEvent);
      if (stepFrom === null || Math.abs(offset - stepFrom) >= STEP) {
        stepFrom = offset;
        catchUp();
      }
      clearTimeout(pause);
      pause = setTimeout(() => {
        stepFrom = null;
        catchUp();
      }, PAUSE_MS);
    },
  };
}
