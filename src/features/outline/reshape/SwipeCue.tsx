import { cueOpacity, Icon, Txt, type TreeSetting } from '@/components';
import { excerpt, t } from '@/i18n';
import { useTask } from '@/state';
import { radius, space, useTheme, withAlpha } from '@/theme';
import { isRefusal, type Refusal, type Slot } from '@/tree';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { HeldBranch } from './rowMover';
import type { Sideways } from '../view/slotChoice';
import { cardLeft } from './HeldRow';

interface Props {
  nudge: Sideways;
  slot: Slot | Refusal;
  held: HeldBranch;
  setting: TreeSetting;
  dx: SharedValue<number>;
}

/** What a swipe uncovers: what letting go will do. It is faint until the swipe has gone far enough. */
export function SwipeCue({ nudge, slot, held: { row, box }, setting, dx }: Props) {
  const { colors } = useTheme();
  const refused = isRefusal(slot);
  const parent = useTask(refused ? null : slot.parentId);
  const color = refused ? colors.danger : setting.color;
  const indents = nudge === 'indent';

  const strength = useAnimatedStyle(() => ({ opacity: cueOpacity(indents ? dx.get() : -dx.get()) }));

  return (
    <Animated.View
      style={[
        styles.cue,
        !indents && styles.reversed,
        {
          top: box.top,
          height: box.bottom - box.top,
          left: cardLeft(row.depth, setting),
          backgroundColor: withAlpha(color, 0.16),
        },
        strength,
      ]}
    >
      <Icon
        name={refused ? 'ban-outline' : indents ? 'return-down-forward' : 'return-up-back'}
        color={color}
      />
      <Txt variant="captionStrong" color={color} numberOfLines={1} style={styles.text}>
        {refused
          ? t(`outline.noSwipe.${slot.refused === 'edgeOfFocus' ? 'focus' : nudge}`)
          : t(`outline.swipe.${nudge}`, { title: excerpt(parent?.title ?? '') })}
      </Txt>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cue: {
    position: 'absolute',
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  reversed: { flexDirection: 'row-reverse' },
  text: { flexShrink: 1 },
});
