import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

export interface Viewport {
  readonly scroller: AnimatedRef<Animated.ScrollView>;
  readonly scrollY: SharedValue<number>;
  readonly height: SharedValue<number>;
}

/** A list's scrolling, for the UI thread, and the handler that measures its frame. */
export function useViewport<Item>(list: RefObject<FlashListRef<Item> | null>) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  useLayoutEffect(() => {
    scroller(list.current?.getNativeScrollRef() as Animated.ScrollView);
  }, [scroller, list]);
  const scrollY = useScrollOffset(scroller);
  const height = useSharedValue(0);
  const viewport: Viewport = { scroller, scrollY, height };
  return {
    viewport,
    measureFrame: (event: LayoutChangeEvent) => height.set(event.nativeEvent.layout.height),
  };
}
