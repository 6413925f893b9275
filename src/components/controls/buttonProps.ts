import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';

export interface RowControlProps {
  /** Without it, the control only shows its state. */
  onPress?: () => void;
  onPressIn?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export interface RowButtonProps extends RowControlProps, AccessibilityProps {
  disabled?: boolean;
  children?: ReactNode;
}

export interface TouchableProps extends Omit<RowButtonProps, 'onPressIn'> {
  /** What a screen reader says. */
  label: string;
}
