import { Pressable } from 'react-native';
import { PRESSED, type RowButtonProps } from './rowControlProps';

/** One of the controls of a task's row. */
export const RowButton = ({ style, ...props }: RowButtonProps) => (
  <Pressable
    role="button"
    disabled={!props.onPress}
    style={({ pressed }) => [pressed && PRESSED, style]}
    {...props}
  />
);
