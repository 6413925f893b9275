import { t } from '@/i18n';
import { space, TOUCH_TARGET } from '@/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Box } from '../plain/elements';
import { ROW_HEIGHT } from './geometry';
import type { RowControlProps } from '../controls/buttonProps';
import { RowButton } from '../controls/RowButton';

interface Props extends RowControlProps {
  title: string;
  expanded: boolean;
  /** Shown before the chevron, inside its touch target. */
  children?: ReactNode;
}

export function FoldButton({
  title,
  expanded,
  onPress,
  onPressIn,
  style,
  testID = 'task-collapse',
  children,
}: Props) {
  if (!onPress) return <Box style={styles.target}>{children}</Box>;
  return (
    <RowButton
      testID={testID}
      aria-expanded={expanded}
      aria-label={t(expanded ? 'common.row.collapse' : 'common.row.expand', { title })}
      onPress={onPress}
      onPressIn={onPressIn}
      style={[styles.target, style]}
    >
      {children}
      <Icon name={expanded ? 'chevron-down' : 'chevron-forward'} size={16} />
    </RowButton>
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
});
