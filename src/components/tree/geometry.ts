import { COLUMN_WIDTH, GUTTER, INDENT_STEP, TOUCH_TARGET } from '@/theme';
import { DEEPEST_COLUMN } from '@/tree';
import { useWindowDimensions } from 'react-native';

export const ROW_HEIGHT = 48;
export const CHECK_SIZE = 22;
export const CORNER_RADIUS = 10;

const NARROW_STEP = 18;
const WIDE_STEPS = 3;
const TITLE_WIDTH = 140;
const CONTROLS_WIDTH = 64;
const TAG_WIDTH = 60;

/** The centre of the checkboxes in a column, and of the line that drops from them. */
export const columnX = (column: number): number =>
  GUTTER +
  CHECK_SIZE / 2 +
  INDENT_STEP * Math.min(column, WIDE_STEPS) +
  NARROW_STEP * Math.max(column - WIDE_STEPS, 0);

/** Where a row's checkbox starts, its touch target included. */
export const indentOf = (depth: number, lastColumn: number): number =>
  columnX(Math.min(depth, lastColumn)) - TOUCH_TARGET / 2;

export interface TreeMetrics {
  /** Where the indent stops on this screen. */
  readonly lastColumn: number;
  /** There is no room for the level tag beside a title. */
  readonly tagBelow: boolean;
  /** Keeps a title's first line level with its checkbox at any text size. */
  readonly titleTop: number;
}

function treeMetrics(windowWidth: number, fontScale: number): TreeMetrics {
  const spare = (column: number) =>
    Math.min(windowWidth, COLUMN_WIDTH) - columnX(column) - TOUCH_TARGET / 2 - TITLE_WIDTH - CONTROLS_WIDTH;
  let lastColumn = DEEPEST_COLUMN;
  while (lastColumn > 1 && spare(lastColumn) < 0) lastColumn--;
  return {
    lastColumn,
    tagBelow: spare(lastColumn) < TAG_WIDTH,
    titleTop: Math.max(2, ROW_HEIGHT / 2 - 11 * fontScale),
  };
}

export function useTreeMetrics(): TreeMetrics {
  const { width, fontScale } = useWindowDimensions();
  return treeMetrics(width, fontScale);
}
