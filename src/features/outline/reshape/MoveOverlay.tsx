import { Box, EdgeScroller, type Finger, type TreeSetting, type Viewport } from '@/components';
import { excerpt, t } from '@/i18n';
import { motion } from '@/theme';
import { isRefusal } from '@/tree';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { DropMarker, GAP_ABOVE } from './DropMarker';
import type { HeldBranch, RowMover, MoveState } from './rowMover';
import { HeldRow } from './HeldRow';
import { SwipeCue } from './SwipeCue';

const SHAKE = [6, -6, 4, 0];
/** Keeps a dragged card off the dotted line. */
const LIFT_ASIDE = 52;

interface Props {
  mover: RowMover;
  finger: Finger;
  viewport: Viewport;
  setting: TreeSetting;
}

function describeDrop(drop: MoveState['drop']): string | null {
  if (!drop) return null;
  if (isRefusal(drop)) return t('outline.drop.refused');
  return drop.parent
    ? t('outline.drop.into', { title: excerpt(drop.parent.node.task.title) })
    : t('outline.drop.top');
}

function Held({ mover, finger, viewport, setting, held }: Props & { held: HeldBranch }) {
  const { drop, returning } = useStore(mover.state);
  const { scrollY } = viewport;
  const { startY, dx, dy } = finger;
  const home = held.box.top;
  const dragged = held.mode === 'drag';
  const away = useSharedValue(1);
  const shake = useSharedValue(0);

  useEffect(() => {
    if (!returning) return;
    const refused = returning === 'refused';
    away.set(withTiming(0, { duration: motion.fade }));
    const jolts = SHAKE.map((x) => withTiming(x, { duration: motion.shake / SHAKE.length }));
    if (refused) shake.set(withDelay(motion.fade, withSequence(...jolts)));
    const timer = setTimeout(mover.putDown, motion.fade + (refused ? motion.shake : 0));
    return () => clearTimeout(timer);
  }, [returning, mover, away, shake]);

  const withContent = useAnimatedStyle(() => ({
    transform: [{ translateY: -scrollY.get() }],
    opacity: away.get(),
  }));
  const withFinger = useAnimatedStyle(() => {
    const resting = home - scrollY.get();
    const x = dx.get() + (dragged ? LIFT_ASIDE : 0);
    const y = dragged ? startY.get() + dy.get() - GAP_ABOVE - resting : 0;
    return {
      transform: [{ translateX: x * away.get() + shake.get() }, { translateY: resting + y * away.get() }],
    };
  });

  return (
    <Box aria-hidden style={styles.overlay}>
      <Animated.View style={[StyleSheet.absoluteFill, withContent]}>
        {drop && !isRefusal(drop) && <DropMarker held={held} drop={drop} setting={setting} />}
        {!dragged &&
          (['indent', 'outdent'] as const).map((nudge) => (
            <SwipeCue
              key={nudge}
              nudge={nudge}
              slot={mover.slotFor(held, nudge)}
              held={held}
              setting={setting}
              dx={dx}
            />
          ))}
      </Animated.View>
      <Animated.View style={withFinger}>
        <HeldRow
          held={held}
          setting={setting}
          refused={returning === 'refused' || (drop !== null && isRefusal(drop))}
          label={describeDrop(drop)}
        />
      </Animated.View>
      {dragged && !returning && <EdgeScroller {...finger} {...viewport} />}
    </Box>
  );
}

/** Everything that a swipe or a drag draws over the list. The rows themselves carry none of it. */
export function MoveOverlay(props: Props) {
  const held = useStore(props.mover.state, (state) => state.held);
  return held && <Held key={held.key} held={held} {...props} />;
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
