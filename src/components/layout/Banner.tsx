import { COLUMN_WIDTH, motion, tintsOf, useTheme } from '@/theme';
import { useId } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';
import { AnimatedView } from '../AnimatedView';
import { Box } from '../plain/elements';
import { Glow } from './Glow';

const HEIGHT = 130;
const TALLEST = 200;
const PITCH = 16;
const TILT = Math.PI / 9;

/** A tilted grid of dots, as one path. */
function dotPath(): string {
  const reach = Math.ceil((COLUMN_WIDTH + TALLEST) / PITCH);
  let path = '';
  for (let across = 0; across < reach; across++) {
    for (let down = -reach; down < reach; down++) {
      const x = PITCH * (across * Math.cos(TILT) - down * Math.sin(TILT));
      const y = PITCH * (across * Math.sin(TILT) + down * Math.cos(TILT));
      if (x >= 0 && x < COLUMN_WIDTH && y >= 0 && y < TALLEST) {
        path += `M${x.toFixed(1)} ${y.toFixed(1)}l2.2 .8l-.8 2.2l-2.2 -.8z`;
      }
    }
  }
  return path;
}

const DOTS = dotPath();

/** Dots and a glow in a list's colour, behind the top of a screen until it is scrolled. */
export function Banner({ color, scrolled }: { color: string; scrolled: boolean }) {
  const { reducedMotion, scheme } = useTheme();
  const { vivid } = tintsOf(color, scheme);
  const id = useId();
  const inset = useWindowDimensions().width > COLUMN_WIDTH;
  const height = HEIGHT + useSafeAreaInsets().top;
  return (
    <AnimatedView
      aria-hidden
      style={[
        styles.banner,
        {
          height,
          opacity: scrolled ? 0 : 1,
          transitionProperty: 'opacity',
          transitionDuration: `${reducedMotion ? 0 : motion.reflow}ms`,
        },
      ]}
    >
      <Box style={[styles.glow, inset && styles.insetGlow, { top: -height, height: 2 * height }]}>
        <Glow color={color} opacity={0.3} />
      </Box>
      <Svg width={COLUMN_WIDTH} height={height}>
        <Defs>
          <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={height - 15}>
            <Stop offset={0} stopColor={vivid} stopOpacity={0.65} />
            <Stop offset={1} stopColor={vivid} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={DOTS} fill={`url(#${id})`} />
      </Svg>
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
  glow: { position: 'absolute', left: '5%', width: '135%' },
  // Fades out before the column ends, where there is no screen edge to run off.
  insetGlow: { left: 0, width: '100%' },
});
