import { t } from '@/i18n';
import { space, TOUCH_TARGET } from '@/theme';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableStateCallbackType } from 'react-native';
import { Icon } from '../Icon';
import { ROW_HEIGHT } from './geometry';

interface Props {
  title: string;
  expanded: boolean;
  /** Without it there is no chevron, only the children. */
  onPress?: () => void;
  testID?: string;
  /** Shown before the chevron, inside its touch target. */
  children?: ReactNode;
}

const target = ({ pressed }: PressableStateCallbackType) => [styles.target, pressed && styles.pressed];

export function FoldButton({ title, expanded, onPress, testID = 'task-collapse', children }: Props) {
  if (!onPress) return <View style={styles.target}>{children}</View>;
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-expanded={expanded}
      aria-label={t(expanded ? 'common.row.collapse' : 'common.row.expand', { title })}
      onPress={onPress}
      style={target}
    >
      {children}
      <Icon name={expanded ? 'chevron-down' : 'chevron-forward'} size={16} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: space.sm,
  },
  pressed: { opacity: 0.6 },
});
