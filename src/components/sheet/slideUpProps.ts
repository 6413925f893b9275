import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const BACKDROP_OPACITY = 0.6;

export interface SlideUpProps {
  open: boolean;
  onBackdropPress: () => void;
  /** Android's back button, or Escape. */
  onBack: () => void;
  /** It has slid away, and can be unmounted. */
  onHidden: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
