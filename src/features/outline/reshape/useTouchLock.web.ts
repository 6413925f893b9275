import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import type { RowMover } from './rowMover';

/** Stops the browser from scrolling with the finger that holds a row, and from clicking when it lets go. */
export function useTouchLock(frame: RefObject<View | null>, mover: RowMover): void {
  useEffect(() => {
    const element = frame.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    const holding = mover.ownsTouch;
    const keepStill = (event: Event) => holding() && event.cancelable && event.preventDefault();
    let wasHolding = false;

    element.addEventListener('touchmove', keepStill, options);
    // Edge scrolling can remove the touched element, whose events then no longer pass through the list.
    element.addEventListener('touchstart', ({ target }) => target?.addEventListener('touchmove', keepStill), {
      ...options,
      passive: true,
    });
    element.addEventListener('pointerup', () => (wasHolding = holding()), options);
    element.addEventListener(
      'click',
      (event) => wasHolding && event.detail > 0 && event.stopPropagation(),
      options,
    );
    return () => listening.abort();
  }, [frame, mover]);
}
