import { motion, useTheme } from '@/theme';
import { useState } from 'react';
import { Pressable, type ViewStyle } from 'react-native';
import { createAnimatedComponent } from 'react-native-reanimated';
import type { TouchableProps } from './buttonProps';

const PRESSED = { transform: [{ scale: 0.96 }] };
const RELEASED = { transform: [{ scale: 1 }] };
const EASED = {
  transitionProperty: 'transform',
  transitionDuration: `${motion.fade}ms`,
  transitionTimingFunction: 'ease-out',
} as ViewStyle;

const Surface = createAnimatedComponent(Pressable);

/** A button that gives under the thumb. Until it is first pressed, it has no transform or transition. */
export function Touchable({ label, style, ...props }: TouchableProps) {
  const { reducedMotion } = useTheme();
  const [scale, setScale] = useState<ViewStyle | null>(null);
  return (
    <Surface
      role="button"
      aria-label={label}
      onPressIn={() => setScale(PRESSED)}
      onPressOut={() => setScale(RELEASED)}
      style={scale ? [scale, !reducedMotion && EASED, style] : style}
      {...props}
    />
  );
}
