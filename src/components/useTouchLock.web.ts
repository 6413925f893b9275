import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** Stops the browser from scrolling with the finger that holds a row, and from clicking when it lets go. */
export function useTouchLock(frame: RefObject<View | null>, ownsTouch: () => boolean): void {
  useEffect(() => {
    const element = frame.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    const keepStill = (event: Event) => ownsTouch() && event.cancelable && event.preventDefault();
    let wasHolding = false;

    element.addEventListener('touchmove', keepStill, options);
    // A gesture can remove the touched element, whose events then do not pass through the list.
    element.addEventListener('touchstart', ({ target }) => target?.addEventListener('touchmove', keepStill), {
      ...options,
      passive: true,
    });
    element.addEventListener('pointerup', () => (wasHolding = ownsTouch()), options);
    element.addEventListener(
      'click',
      (event) => wasHolding && event.detail > 0 && event.stopPropagation(),
      options,
    );
    return () => listening.abort();
  }, [frame, ownsTouch]);
}
