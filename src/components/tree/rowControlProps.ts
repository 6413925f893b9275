import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';

export interface RowControlProps {
  /** Without it, the control only shows its state. */
  onPress?: () => void;
  onPressIn?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export type RowButtonProps = RowControlProps & AccessibilityProps & { children: ReactNode };

export const PRESSED = { opacity: 0.6 };
