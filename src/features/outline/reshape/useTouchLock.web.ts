import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Hand } from './hand';

/** Stops the browser from scrolling with the finger that holds a row, and from clicking when it lets go. */
export function useTouchLock(frame: RefObject<View | null>, hand: Hand): void {
  useEffect(() => {
    const element = frame.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    const holding = () => hand.state.getState().grip !== null && !hand.state.getState().returning;
    const keepStill = (event: Event) => holding() && event.cancelable && event.preventDefault();
    let gripped = false;

    element.addEventListener('touchmove', keepStill, options);
    // Edge scrolling can remove the touched element, whose events then no longer pass through the list.
    element.addEventListener('touchstart', ({ target }) => target?.addEventListener('touchmove', keepStill), {
      ...options,
      passive: true,
    });
    element.addEventListener('pointerup', () => (gripped = holding()), options);
    element.addEventListener(
      'click',
      (event) => gripped && event.detail > 0 && event.stopPropagation(),
      options,
    );
    return () => listening.abort();
  }, [frame, hand]);
}
