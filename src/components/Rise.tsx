import { motion, useTheme } from '@/theme';
import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

const DISTANCE = 12;
const LONGEST_QUEUE = 8;

interface Props extends ViewProps {
  /** Its turn among the things that enter together. */
  order?: number;
  duration?: number;
}

/** Fades and rises into place once, when it mounts. */
export function Rise({ order = 0, duration = motion.enter, style, ...props }: Props) {
  const shown = useSharedValue(useTheme().reducedMotion ? 1 : 0);
  useEffect(() => {
    shown.set(withDelay(Math.min(order, LONGEST_QUEUE) * motion.stagger, withTiming(1, { duration })));
  }, [shown, order, duration]);
  const entering = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * DISTANCE }],
  }));
  return <Animated.View style={[style, entering]} {...props} />;
}
