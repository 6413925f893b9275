import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import {
  createAnimatedComponent,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const SPRING = { duration: 200, dampingRatio: 0.8 };

const AnimatedPressable = createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that gives under the thumb. */
export function Touchable({ label, style, ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[style, pressed]}
      {...props}
    />
  );
}
