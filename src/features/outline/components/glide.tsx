import { motion } from '@/theme';
import type { Row } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';
import type { ComponentProps } from 'react';
import Animated, { withTiming, type LayoutAnimationFunction } from 'react-native-reanimated';

/** A cell that scrolling hands to another row goes further than this: a screen and the drawn margins. */
const LONGEST_GLIDE = 480;

// Decided here and not by switching the prop, which Android would apply one commit too late.
export const glideUnlessRecycled: LayoutAnimationFunction = (values) => {
  'worklet';
  const {
    currentOriginY,
    targetOriginX: originX,
    targetOriginY,
    targetWidth: width,
    targetHeight: height,
  } = values;
  const glides = Math.abs(targetOriginY - currentOriginY) <= LONGEST_GLIDE;
  const atOnce = { duration: 0 };
  return {
    initialValues: { originX, originY: glides ? currentOriginY : targetOriginY, width, height },
    animations: {
      originX: withTiming(originX, atOnce),
      originY: withTiming(targetOriginY, glides ? { duration: motion.reflow } : atOnce),
      width: withTiming(width, atOnce),
      height: withTiming(height, atOnce),
    },
  };
};

export type GlidingViewProps = ComponentProps<typeof Animated.View> & { index: number };

/** A cell that glides to its new place when the tree changes shape. */
export const GlidingView = ({ index: _index, ...props }: GlidingViewProps) => (
  <Animated.View layout={glideUnlessRecycled} {...props} />
);

/** Call it before the list renders its new rows. It keeps cells from changing rows in that render. */
export function prepareGlide(list: FlashListRef<Row>, _from: readonly Row[]): void {
  list.prepareForLayoutAnimationRender();
}
