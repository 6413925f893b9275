import {
  Box,
  CHECK_SIZE,
  DottedLine,
  inkedColumns,
  ROW_HEIGHT,
  TreeLine,
  type TreeSetting,
} from '@/components';
import { radius, space, withAlpha } from '@/theme';
import type { Row } from '@/tree';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Drop } from './drop';
import type { HeldBranch } from './rowMover';
import { cardLeft } from './HeldRow';
import { boxOf } from './rowBoxes';

/** Rows part by this much to make room for a drop. */
export const GAP_HEIGHT = ROW_HEIGHT;
/** The share of that given by the rows above, which must stay clear of the screen's title. */
export const GAP_ABOVE = 10;

interface Props {
  held: HeldBranch;
  drop: Drop;
  setting: TreeSetting;
}

/** The columns in which the line comes down into a row. */
function columnsInto({ parent, rails }: Row, lastColumn: number): number {
  return (rails & ((1 << lastColumn) - 1)) | (parent ? 1 << Math.min(parent.depth, lastColumn) : 0);
}

/** The slot where the branch would land, and a dotted line to it from its would-be parent. */
export function DropMarker({ held, drop: { gap, depth, parent }, setting }: Props) {
  const { list, rows } = held;
  const { color, lastColumn } = setting;
  const { height: screenHeight } = useWindowDimensions();
  const parted = gap === held.row.index ? 0 : GAP_ABOVE;
  const top = (boxOf(list, gap)?.top ?? boxOf(list, gap - 1)?.bottom ?? 0) - parted;
  const below = rows[gap];
  const left = cardLeft(depth, setting) + 6;

  const parentTop = parent && boxOf(list, parent.index)?.top;
  const lineTop = Math.max((parentTop ?? 0) - parted + (ROW_HEIGHT + CHECK_SIZE) / 2, top - screenHeight);

  return (
    <>
      {below && parted > 0 && (
        <Box style={[styles.gap, { top }]}>
          <TreeLine
            depth={depth}
            lastColumn={lastColumn}
            strokes={columnsInto(below, lastColumn)}
            inked={inkedColumns(below.parent)}
            color={color}
          />
        </Box>
      )}
      <Box
        testID="drop-slot"
        style={[
          styles.slot,
          { top: top + 2, left, borderColor: color, backgroundColor: withAlpha(color, 0.1) },
        ]}
      />
      <DottedLine
        depth={depth}
        lastColumn={lastColumn}
        color={color}
        from={parent ? lineTop : top}
        to={top + GAP_HEIGHT / 2}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gap: { position: 'absolute', left: 0, right: 0, height: GAP_HEIGHT },
  slot: {
    position: 'absolute',
    right: space.md,
    height: GAP_HEIGHT - 4,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
