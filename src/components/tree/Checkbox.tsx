import { TOUCH_TARGET } from '@/theme';
import { Pressable, StyleSheet, type PressableStateCallbackType } from 'react-native';
import { CheckMark, type CheckMarkProps } from './CheckMark';
import { ROW_HEIGHT } from './geometry';

interface Props extends CheckMarkProps {
  label: string;
  /** Without it, the checkbox only shows its state. */
  onPress?: () => void;
  testID?: string;
}

const target = ({ pressed }: PressableStateCallbackType) => [styles.target, pressed && styles.pressed];

export const Checkbox = ({ label, onPress, testID = 'task-check', ...mark }: Props) => (
  <Pressable
    testID={testID}
    role="checkbox"
    aria-checked={mark.done}
    aria-label={label}
    disabled={!onPress}
    onPress={onPress}
    style={target}
  >
    <CheckMark {...mark} />
  </Pressable>
);

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
