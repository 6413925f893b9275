import { motion, useTheme } from '@/theme';
import { useLayoutEffect, useState } from 'react';
import { AnimatedView, createAnimations } from './AnimatedView';
import type { BoxProps } from './plain/props';

const LONGEST_QUEUE = 8;

interface Props extends Omit<BoxProps, 'ref'> {
  /** Its turn among the things that enter together. */
  order?: number;
  duration?: number;
}

/** Fades and rises into place once, when it mounts. */
export function Rise({ order = 0, duration = motion.enter, style, ...props }: Props) {
  const [risen, setRisen] = useState(useTheme().reducedMotion);
  // A browser restarts an animation when a covered screen comes back. Covering runs this clean-up.
  useLayoutEffect(() => () => setRisen(true), []);
  const timing = {
    animationDuration: `${duration}ms`,
    animationDelay: `${Math.min(order, LONGEST_QUEUE) * motion.stagger}ms`,
  } as const;
  return <AnimatedView style={[style, !risen && [animations.rising, timing]]} {...props} />;
}

const animations = createAnimations({
  rising: {
    animationName: { from: { opacity: 0, transform: 'translateY(12px)' } },
    animationFillMode: 'backwards',
  },
});
