import { tintsOf, useTheme } from '@/theme';
import { visibleRows, type Container, type Id, type Task } from '@/tree';
import { Fragment } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

export interface SketchRow {
  readonly depth: number;
  readonly done: boolean;
  /** How long its title is drawn, from 0 to 1. */
  readonly length: number;
}

const MOST_ROWS = 5;
const LONG_TITLE = 24;

export const tasksToSketch = (list: Container | undefined, collapsed?: ReadonlySet<Id>): Task[] =>
  visibleRows(list?.children ?? [], collapsed, { limit: MOST_ROWS }).map((row) => row.node.task);

export function sketchOf(tasks: readonly Task[]): SketchRow[] {
  const depths = new Map<Id | null, number>();
  return tasks.map(({ id, parentId, done, title }) => {
    const depth = (depths.get(parentId) ?? -1) + 1;
    depths.set(id, depth);
    return { depth, done, length: Math.min(title.length / LONG_TITLE, 1) };
  });
}

const sketch = (...rows: [depth: number, length: number, done?: boolean][]): SketchRow[] =>
  rows.map(([depth, length, done = false]) => ({ depth, length, done }));

export const SKETCHES = {
  underWay: sketch([0, 0.9], [1, 0.4, true], [1, 0.7], [2, 0.2, true], [2, 0.4]),
  begun: sketch([0, 0.8], [1, 0.4], [1, 0.6]),
  finished: sketch([0, 0.8, true], [1, 0.5, true], [2, 0.3, true], [1, 0.6, true]),
};

const WIDTH = 140;
const HEIGHT = 100;
const PITCH = 19;
const STEP = 18;
const DOT = 4.6;
const BEND = 6;

interface Props {
  rows: readonly SketchRow[];
  color: string;
  width: number;
}

/** A tree in miniature, drawn with the same line. */
export function Sketch({ rows, color: shade, width }: Props) {
  const color = tintsOf(shade, useTheme().scheme).vivid;
  const yOf = (index: number) => HEIGHT / 2 + (index - (rows.length - 1) / 2) * PITCH;
  return (
    <Svg
      width={width}
      height={(width * HEIGHT) / WIDTH}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      style={{ maxWidth: '90%' }}
      fill="none"
      stroke={color}
      strokeWidth={1.8}
    >
      {rows.map(({ depth, done, length }, index) => {
        const x = 13 + depth * STEP;
        const y = yOf(index);
        const parent = rows.slice(0, index).findLastIndex((row) => row.depth < depth);
        const end = Math.min(x + 44 + length * 52, WIDTH - 6);
        return (
          <Fragment key={index}>
            {parent >= 0 && (
              <Path
                d={`M${x - STEP} ${yOf(parent) + DOT}V${y - BEND}q0 ${BEND} ${BEND} ${BEND}H${x - DOT}`}
              />
            )}
            <Circle cx={x} cy={y} r={DOT} fill={done ? color : 'none'} />
            <Path
              d={`M${x + 15} ${y}H${end}`}
              strokeWidth={5}
              strokeLinecap="round"
              opacity={done ? 0.28 : 0.72}
            />
          </Fragment>
        );
      })}
    </Svg>
  );
}
