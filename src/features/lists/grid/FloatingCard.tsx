import { Box, EdgeScroller, type Finger, type Viewport } from '@/components';
import { makeStyles, motion, radius } from '@/theme';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { LiftedCard } from './cardDrag';
import { CardFace } from './CardFace';

const LIFTED_SCALE = 1.05;
const EASE = { duration: motion.fade };

interface Props {
  card: LiftedCard;
  finger: Finger;
  viewport: Viewport;
  onLanded: () => void;
}

/** The card that follows the finger, over the grid. The cards in the grid carry nothing for it. */
export function FloatingCard({ card: { id, from, landing }, finger, viewport, onLanded }: Props) {
  const styles = useStyles();
  const { dx, dy, scrollAtLift } = finger;
  const { scrollY } = viewport;
  const scale = useSharedValue(1);
  const landed = useSharedValue(0);

  useEffect(() => {
    scale.set(withTiming(landing ? 1 : LIFTED_SCALE, EASE));
    if (!landing) return;
    landed.set(withTiming(1, EASE));
    const timer = setTimeout(onLanded, EASE.duration);
    return () => clearTimeout(timer);
  }, [landing, onLanded, scale, landed]);

  const placed = useAnimatedStyle(() => {
    const to = landing ?? from;
    const x = [from.left + dx.get(), to.left];
    const y = [from.top - scrollAtLift.get() + dy.get(), to.top - scrollY.get()];
    return {
      transform: [
        { translateX: interpolate(landed.get(), [0, 1], x) },
        { translateY: interpolate(landed.get(), [0, 1], y) },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <Box aria-hidden style={styles.overlay}>
      <Animated.View
        testID="held-card"
        style={[styles.card, { width: from.width, height: from.height }, placed]}
      >
        <CardFace id={id} />
      </Animated.View>
      {!landing && <EdgeScroller {...finger} {...viewport} />}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  card: { borderRadius: radius.xl, boxShadow: `0 10px 26px ${colors.shadow}` },
}));
