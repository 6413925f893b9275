import { useTheme } from '@/theme';
import { memo, type ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { CHECK_SIZE, columnX, CORNER_RADIUS, ROW_HEIGHT } from './geometry';
import type { InkWave } from './inkWave';
import { LEAD_IN, STEM } from './rowLook';

// Browsers round a border down, which would leave the open line faint.
const [OPEN_WIDTH, INKED_WIDTH] = Platform.OS === 'web' ? [2, 3] : [1.5, 2.5];
const MIDDLE = ROW_HEIGHT / 2;
const RIM = CHECK_SIZE / 2 - 0.5;
// Reaches into the next row, so that rounding leaves no gap between the two.
const OVERLAP = -1;

function strokeStyle(
  stroke: number,
  depth: number,
  lastColumn: number,
  width: number,
  color: string,
): ViewStyle {
  const column = Math.min(depth, lastColumn);
  // Straight strokes are borders too, so that they round to pixels exactly as the curve does.
  const upright = (at: number) =>
    ({
      position: 'absolute',
      top: 0,
      left: columnX(at) - width / 2,
      borderLeftWidth: width,
      borderColor: color,
    }) as const;
  if (stroke === STEM) return { ...upright(column), top: MIDDLE + RIM, bottom: OVERLAP };
  if (stroke !== LEAD_IN) return { ...upright(31 - Math.clz32(stroke)), bottom: OVERLAP };
  if (depth > lastColumn) return { ...upright(column), height: MIDDLE - RIM };
  const drop = upright(column - 1);
  return {
    ...drop,
    width: columnX(column) - RIM - drop.left,
    height: MIDDLE + width / 2,
    borderBottomWidth: width,
    borderBottomLeftRadius: CORNER_RADIUS,
  };
}

interface Props {
  depth: number;
  lastColumn: number;
  strokes: number;
  inked: number;
  color: string;
  wave?: InkWave | null;
}

/** One row's share of the drawn line. It stretches to the row's height, whatever that is. */
export const TreeLine = memo(function TreeLine({ depth, lastColumn, strokes, inked, color, wave }: Props) {
  const { colors } = useTheme();

  const draw = (which: number, inkedOnes: number) => {
    const views: ReactElement[] = [];
    for (let stroke = 1; stroke <= which; stroke <<= 1) {
      if (!(which & stroke)) continue;
      const [width, paint] = inkedOnes & stroke ? [INKED_WIDTH, color] : [OPEN_WIDTH, colors.line];
      views.push(<View key={views.length} style={strokeStyle(stroke, depth, lastColumn, width, paint)} />);
    }
    return views;
  };

  const changing = wave ? (wave.from.inked ^ inked) & strokes : 0;
  const arriving = (changing & inked) !== 0;
  return (
    <>
      {draw(strokes, inked & ~changing)}
      {wave && changing !== 0 && (
        <Animated.View
          key={String(arriving)}
          style={[
            styles.ink,
            arriving ? styles.arriving : styles.leaving,
            { animationDelay: wave.delay, animationDuration: wave.duration },
          ]}
        >
          {draw(changing, changing)}
        </Animated.View>
      )}
    </>
  );
});

const styles = css.create({
  ink: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    animationTimingFunction: 'linear',
    animationFillMode: 'both',
  },
  arriving: {
    height: '0%',
    animationName: css.keyframes({ from: { height: '0%' }, to: { height: '100%' } }),
  },
  leaving: {
    height: '100%',
    animationName: css.keyframes({ from: { height: '100%' }, to: { height: '0%' } }),
  },
});
