import { t } from '@/i18n';
import { radius, space, TOUCH_TARGET, withAlpha } from '@/theme';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Box } from '../plain/elements';
import { Txt } from '../Txt';
import type { RowControlProps } from '../controls/buttonProps';
import { RowButton } from '../controls/RowButton';

/** A short count or level in a list's colour. */
export const Tag = ({ text, color, icon }: { text: string; color: string; icon?: IconName }) => (
  <Box style={[styles.tag, { borderColor: withAlpha(color, 0.5), backgroundColor: withAlpha(color, 0.08) }]}>
    {icon && <Icon name={icon} size={12} color={color} />}
    <Txt variant="counter" color={color} maxFontSizeMultiplier={1.4}>
      {text}
    </Txt>
  </Box>
);

interface Props extends RowControlProps {
  level: number;
  color: string;
}

/** Says how deep a row is once the indent no longer does. A tap focuses the task's parent. */
export const LevelTag = ({ level, color, onPress, onPressIn, style }: Props) => (
  <RowButton
    testID="task-level"
    aria-label={t('common.row.focusParent', { level })}
    onPress={onPress}
    onPressIn={onPressIn}
    style={[styles.target, style]}
  >
    <Tag text={t('common.row.levelTag', { level })} color={color} icon={onPress && 'scan-outline'} />
  </RowButton>
);

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
});
