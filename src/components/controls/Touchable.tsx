import { motion, useTheme } from '@/theme';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createAnimatedComponent } from 'react-native-reanimated';

const PRESSED = { transform: [{ scale: 0.96 }] };
const RELEASED = { transform: [{ scale: 1 }] };
const EASED = {
  transitionProperty: 'transform',
  transitionDuration: `${motion.fade}ms`,
  transitionTimingFunction: 'ease-out',
} as ViewStyle;

// A browser runs a transition itself. On a phone, Reanimated does.
const Surface = Platform.OS === 'web' ? Pressable : createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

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
