import { makeStyles, tintsOf, useTheme } from '@/theme';
import { Path, Svg } from 'react-native-svg';
import { AnimatedView, createAnimations } from '../AnimatedView';
import { Icon } from '../Icon';
import { Box } from '../plain/elements';
import { CHECK_SIZE } from './geometry';
import { FILL_MS, settling, waveTiming, type InkWave } from './inkWave';

const CENTRE = CHECK_SIZE / 2;
const RING_WIDTH = 2.75;
const RING_RADIUS = CENTRE - RING_WIDTH / 2;

/** Clockwise from the top. An arc that ended where it began would not be drawn at all. */
function arc(fraction: number): string {
  const angle = 2 * Math.PI * Math.min(fraction, 0.999);
  const end = `${CENTRE + RING_RADIUS * Math.sin(angle)} ${CENTRE - RING_RADIUS * Math.cos(angle)}`;
  return `M${CENTRE} ${RING_WIDTH / 2}A${RING_RADIUS} ${RING_RADIUS} 0 ${fraction > 0.5 ? 1 : 0} 1 ${end}`;
}

export interface CheckMarkProps {
  done: boolean;
  color: string;
  /** The open circle's colour, if it is not to be grey. */
  outline?: string;
  doneChildren?: number;
  childCount?: number;
  wave?: InkWave;
}

/** A task's circle, which on a parent is also its progress ring. */
export function CheckMark({ done, color, outline, doneChildren = 0, childCount = 0, wave }: CheckMarkProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { vivid, settled } = tintsOf(color, scheme);
  const flip = wave && wave.from.done !== done ? wave : null;
  // Until the ink arrives, the ring stays as it was.
  const ringed = flip && done ? flip.from.doneChildren : doneChildren;
  const tick = <Icon name="checkmark-sharp" size={17} tone="onColor" />;

  if (done && !flip) return <Box style={[styles.circle, { backgroundColor: settled }]}>{tick}</Box>;
  return (
    <Box
      style={[
        styles.circle,
        styles.open,
        outline !== undefined && { borderColor: tintsOf(outline, scheme).vivid },
      ]}
    >
      {ringed > 0 && (
        <Svg width={CHECK_SIZE} height={CHECK_SIZE} style={styles.over}>
          <Path
            d={arc(ringed / childCount)}
            stroke={vivid}
            strokeWidth={RING_WIDTH}
            strokeLinecap="round"
            fill="none"
          />
        </Svg>
      )}
      {flip && (
        <AnimatedView
          key={String(done)}
          style={[
            styles.circle,
            styles.over,
            done ? fill[scheme] : fill.leaving,
            { backgroundColor: done ? vivid : settled },
            waveTiming(flip, FILL_MS, done),
          ]}
        >
          {tick}
        </AnimatedView>
      )}
    </Box>
  );
}

const OUTLINE = 2;
const EMPTY = { opacity: 0, transform: 'scale(0.4)' };
const FULL = { opacity: 1, transform: 'scale(1)' };
const FILLING = { from: EMPTY, '60%': { opacity: 1, transform: 'scale(1.18)' }, to: FULL };

const fill = createAnimations({
  light: { ...EMPTY, animationName: [FILLING, settling('light')] },
  dark: { ...EMPTY, animationName: [FILLING, settling('dark')] },
  leaving: { ...FULL, animationName: { from: FULL, to: EMPTY } },
});

const useStyles = makeStyles((colors) => ({
  circle: {
    position: 'relative',
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    borderRadius: CENTRE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  open: { borderWidth: OUTLINE, borderColor: colors.rail },
  over: { position: 'absolute', top: -OUTLINE, left: -OUTLINE },
}));
