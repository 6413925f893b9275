import { tintsOf, useTheme } from '@/theme';
import type { ReactElement } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { AnimatedView, createAnimations } from '../AnimatedView';
import { CHECK_SIZE, columnX, CORNER_RADIUS, ROW_HEIGHT } from './geometry';
import { settling, waveTiming, type InkWave } from './inkWave';
import { LEAD_IN, STEM } from './rowLook';
import { strokeElement } from './strokeElement';

// Browsers round a border down, which would leave the open line faint.
const [OPEN_WIDTH, INKED_WIDTH] = Platform.OS === 'web' ? [2, 3] : [1.5, 2.5];
const MIDDLE = ROW_HEIGHT / 2;
const RIM = CHECK_SIZE / 2 - 0.5;
// Reaches into the rows on both sides, so that rounding leaves no gap whichever is painted last.
const OVERLAP = -1;

/** `column` is one past the last for a row that is deeper than the indent goes. */
function strokeStyle(
  stroke: number,
  column: number,
  lastColumn: number,
  width: number,
  color: string,
): ViewStyle {
  const own = Math.min(column, lastColumn);
  // Straight strokes are borders too, so that they round to pixels exactly as the curve does.
  const upright = (at: number) =>
    ({
      position: 'absolute',
      top: OVERLAP,
      left: columnX(at) - width / 2,
      borderLeftWidth: width,
      borderColor: color,
    }) as const;
  if (stroke === STEM) return { ...upright(own), top: MIDDLE + RIM, bottom: OVERLAP };
  if (stroke !== LEAD_IN) return { ...upright(31 - Math.clz32(stroke)), bottom: OVERLAP };
  if (column > lastColumn) return { ...upright(own), height: MIDDLE - RIM - OVERLAP };
  const drop = upright(own - 1);
  return {
    ...drop,
    width: columnX(own) - RIM - drop.left,
    height: MIDDLE + width / 2 - OVERLAP,
    borderBottomWidth: width,
    borderBottomLeftRadius: CORNER_RADIUS,
  };
}

// There are few distinct strokes. React passes over an element that it already has, so a
// recycled row pays only for the strokes in which it differs from the row before it.
const strokeViews = new Map<string, ReactElement>();

function strokeView(stroke: number, depth: number, lastColumn: number, width: number, color: string) {
  const column = stroke < LEAD_IN ? 0 : Math.min(depth, lastColumn + 1);
  const name = `${stroke} ${column} ${lastColumn} ${width} ${color}`;
  let view = strokeViews.get(name);
  if (!view)
    strokeViews.set(
      name,
      (view = strokeElement(stroke, strokeStyle(stroke, column, lastColumn, width, color))),
    );
  return view;
}

interface Props {
  depth: number;
  lastColumn: number;
  strokes: number;
  inked: number;
  color: string;
  wave?: InkWave;
}

/** One row's share of the drawn line. It stretches to the row's height, whatever that is. */
export function TreeLine({ depth, lastColumn, strokes, inked, color, wave }: Props) {
  const { colors, scheme } = useTheme();
  const { vivid, settled } = tintsOf(color, scheme);

  const draw = (which: number, inkedOnes: number, ink: string) => {
    const views: ReactElement[] = [];
    for (let stroke = 1; stroke <= which; stroke <<= 1) {
      if (!(which & stroke)) continue;
      const isInked = (inkedOnes & stroke) !== 0;
      views.push(
        strokeView(
          stroke,
          depth,
          lastColumn,
          isInked ? INKED_WIDTH : OPEN_WIDTH,
          isInked ? ink : colors.line,
        ),
      );
    }
    return views;
  };

  const changing = wave ? (wave.from.inked ^ inked) & strokes : 0;
  const arriving = (changing & inked) !== 0;
  return (
    <>
      {draw(strokes, inked & ~changing, settled)}
      {wave && changing !== 0 && (
        <AnimatedView
          key={String(arriving)}
          style={[
            styles.ink,
            arriving ? styles[scheme] : styles.leaving,
            waveTiming(wave, wave.duration, arriving),
          ]}
        >
          {draw(changing, changing, arriving ? vivid : settled)}
        </AnimatedView>
      )}
    </>
  );
}

const RUNNING_DOWN = { from: { height: '0%' }, to: { height: '100%' } } as const;

const styles = createAnimations({
  ink: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    animationTimingFunction: 'linear',
  },
  light: { height: '0%', animationName: [RUNNING_DOWN, settling('light')] },
  dark: { height: '0%', animationName: [RUNNING_DOWN, settling('dark')] },
  leaving: { height: '100%', animationName: { from: { height: '100%' }, to: { height: '0%' } } },
});
