import type { StyleProp, ViewStyle } from 'react-native';

export interface RowControlProps {
  /** Without it, the control only shows its state. */
  onPress?: () => void;
  onPressIn?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}
