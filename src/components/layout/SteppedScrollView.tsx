import { useEffect, useRef, type Ref } from 'react';
import {
  ScrollView,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';

/** Two rows, which is well inside the distance that the list draws ahead. */
const STEP = 96;
const PAUSE_MS = 50;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

export interface SteppedScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Hears of every movement. */
  onOffset?: (offset: number) => void;
}

/**
 * Calls `onScroll` only when a scroll starts, has gone another step, or pauses. FlashList renders and
 * measures all over again for each row that passes either edge, which costs more than the row itself.
 */
export function SteppedScrollView({ onScroll, onOffset, ...props }: SteppedScrollProps) {
  const reported = useRef<number>(null);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  const follow = (event: ScrollEvent) => {
    const offset = event.nativeEvent.contentOffset.y;
    if (reported.current === null || Math.abs(offset - reported.current) >= STEP) {
      reported.current = offset;
      onScroll?.(event);
    }
    onOffset?.(offset);

    // On a phone, the event itself is reused.
    const last = { nativeEvent: event.nativeEvent } as ScrollEvent;
    clearTimeout(pause.current);
    pause.current = setTimeout(() => {
      reported.current = null;
      onScroll?.(last);
    }, PAUSE_MS);
  };

  return <ScrollView scrollEventThrottle={1} onScroll={follow} {...props} />;
}
