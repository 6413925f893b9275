import { Pressable } from 'react-native';
import type { RowButtonProps } from './buttonProps';

const PRESSED = { opacity: 0.6 };

/** A row, or one of a row's controls. It dims under the thumb. */
export const RowButton = ({ style, ...props }: RowButtonProps) => (
  <Pressable
    role="button"
    disabled={!props.onPress}
    style={({ pressed }) => [pressed && PRESSED, style]}
    {...props}
  />
);
