import { CARD_CORNERS, cueOpacity, Icon, Txt } from '@/components';
import type { CardFrameProps } from '@/features/task';
import { formatDue } from '@/i18n';
import { useTask, useToday } from '@/state';
import { GUTTER, space, tintsOf, useTheme, withAlpha } from '@/theme';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { dayPutOffTo } from '../replan';
import { SwipeContext } from './swipeContext';

interface HeldProps extends CardFrameProps {
  dx: SharedValue<number>;
}

/** What a swipe in one direction uncovers: the day the task would go to, faint until it has gone far enough. */
function NewDay({ id, first, last, dx, direction }: Omit<HeldProps, 'children'> & { direction: 1 | -1 }) {
  const { hue, scheme } = useTheme();
  const color = hue('amber');
  const task = useTask(id);
  const today = useToday();
  const strength = useAnimatedStyle(() => ({ opacity: cueOpacity(direction * dx.get()) }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.cue,
        direction < 0 && styles.fromRight,
        first && CARD_CORNERS.first,
        last && CARD_CORNERS.last,
        { backgroundColor: withAlpha(tintsOf(color, scheme).glow, 0.2) },
        strength,
      ]}
    >
      <Icon name="arrow-redo-outline" color={color} />
      <Txt variant="captionStrong" color={color}>
        {task && formatDue(dayPutOffTo(task, today), null, today)}
      </Txt>
    </Animated.View>
  );
}

function HeldCard({ children, ...row }: HeldProps) {
  const { dx } = row;
  const withFinger = useAnimatedStyle(() => ({ transform: [{ translateX: dx.get() }] }));
  return (
    <>
      <NewDay direction={1} {...row} />
      <NewDay direction={-1} {...row} />
      <Animated.View testID="held-card" style={withFinger}>
        {children}
      </Animated.View>
    </>
  );
}

/** A row of a `SwipeArea`. Only the one that is held has anything animated. */
export function SwipeableCard(props: CardFrameProps) {
  const { heldId, dx, touch } = use(SwipeContext)!;
  const reportTouch = () => {
    touch(props.id);
    return false;
  };
  return (
    <View onStartShouldSetResponderCapture={reportTouch}>
      {heldId === props.id ? <HeldCard dx={dx} {...props} /> : props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  cue: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: GUTTER,
    right: GUTTER,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: space.sm,
  },
  fromRight: { alignItems: 'flex-end' },
});
