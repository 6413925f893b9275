import { TOUCH_TARGET } from '@/theme';
import { StyleSheet } from 'react-native';
import { CheckMark, type CheckMarkProps } from './CheckMark';
import { ROW_HEIGHT } from './geometry';
import type { RowControlProps } from '../controls/buttonProps';
import { RowButton } from '../controls/RowButton';

interface Props extends CheckMarkProps, RowControlProps {
  label: string;
}

export const Checkbox = ({ label, onPress, onPressIn, style, testID = 'task-check', ...mark }: Props) => (
  <RowButton
    testID={testID}
    role="checkbox"
    aria-checked={mark.done}
    aria-label={label}
    onPress={onPress}
    onPressIn={onPressIn}
    style={[styles.target, style]}
  >
    <CheckMark {...mark} />
  </RowButton>
);

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
