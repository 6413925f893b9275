import { TOUCH_TARGET } from '@/theme';
import { Pressable, StyleSheet } from 'react-native';
import { CheckMark, type CheckMarkProps } from './CheckMark';
import { ROW_HEIGHT } from './geometry';
import type { RowControlProps } from './rowControlProps';

interface Props extends CheckMarkProps, RowControlProps {
  label: string;
}

export const Checkbox = ({ label, onPress, onPressIn, style, testID = 'task-check', ...mark }: Props) => (
  <Pressable
    testID={testID}
    role="checkbox"
    aria-checked={mark.done}
    aria-label={label}
    disabled={!onPress}
    onPress={onPress}
    onPressIn={onPressIn}
    style={({ pressed }) => [styles.target, pressed && styles.pressed, style]}
  >
    <CheckMark {...mark} />
  </Pressable>
);

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
