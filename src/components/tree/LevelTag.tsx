import { t } from '@/i18n';
import { radius, space, TOUCH_TARGET, withAlpha } from '@/theme';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Txt } from '../Txt';

/** A short count or level in a list's colour. */
export const Tag = ({ text, color, icon }: { text: string; color: string; icon?: IconName }) => (
  <View style={[styles.tag, { borderColor: withAlpha(color, 0.5), backgroundColor: withAlpha(color, 0.08) }]}>
    {icon && <Icon name={icon} size={12} color={color} />}
    <Txt variant="counter" color={color} maxFontSizeMultiplier={1.4}>
      {text}
    </Txt>
  </View>
);

interface Props {
  level: number;
  color: string;
  /** Focuses the task's parent. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Says how deep a row is once the indent no longer does. */
export const LevelTag = ({ level, color, onPress, style }: Props) => (
  <Pressable
    testID="task-level"
    role="button"
    aria-label={t('common.row.focusParent', { level })}
    disabled={!onPress}
    onPress={onPress}
    style={({ pressed }) => [styles.target, pressed && styles.pressed, style]}
  >
    <Tag text={t('common.row.levelTag', { level })} color={color} icon={onPress && 'scan-outline'} />
  </Pressable>
);

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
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
