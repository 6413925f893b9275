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
  readonly contentHeight: SharedValue<number>;
}

/** A list's scrolling, for the UI thread, and the handlers that measure its frame and its content. */
export function useViewport<Item>(list: RefObject<FlashListRef<Item> | null>) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  useLayoutEffect(() => {
    scroller(list.current?.getNativeScrollRef() as Animated.ScrollView);
  }, [scroller, list]);
  const scrollY = useScrollOffset(scroller);
  const height = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const viewport: Viewport = { scroller, scrollY, height, contentHeight };
  return {
    viewport,
    measureFrame: (event: LayoutChangeEvent) => height.set(event.nativeEvent.layout.height),
    measureContent: (_width: number, measured: number) => contentHeight.set(measured),
  };
}
