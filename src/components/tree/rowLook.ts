import { DEEPEST_COLUMN, type Row, type Task } from '@/tree';

// The line in a row is a set of strokes, one bit each. Bits 0 to DEEPEST_COLUMN run straight through a column.
/** From the parent's column into this row's checkbox. */
export const LEAD_IN = 1 << (DEEPEST_COLUMN + 1);
/** From this row's checkbox down to the next row. */
export const STEM = LEAD_IN << 1;

/** All that is drawn for a row, flat, so that two looks compare field by field. */
export interface RowLook {
  readonly task: Task;
  readonly depth: number;
  readonly expanded: boolean;
  readonly childCount: number;
  readonly doneChildren: number;
  readonly strokes: number;
  /** The strokes that are inside a done branch. */
  readonly inked: number;
  /** It is the focused task, at the head of its branch. */
  readonly heading?: boolean;
  readonly hiddenOverdue?: number;
  /** Of the task, not of the line that passes it. */
  readonly opacity?: number;
}

/** The columns whose line drops from this row or an ancestor of it that is done. */
export function inkedColumns(from: Row | null): number {
  let columns = 0;
  for (let row = from; row?.node.task.done; row = row.parent) {
    if (row.depth <= DEEPEST_COLUMN) columns |= 1 << row.depth;
  }
  return columns;
}

export function rowLook(row: Row, lastColumn: number): RowLook {
  const { node, depth, parent, next, expanded } = row;
  const through = row.rails & ((1 << lastColumn) - 1);
  const leadIn = parent ? LEAD_IN : 0;
  const stem = next && next.depth > Math.min(depth, lastColumn) ? STEM : 0;
  const inked =
    (through && through & inkedColumns(parent)) |
    (parent?.node.task.done ? leadIn : 0) |
    (next?.parent?.node.task.done ? stem : 0);
  const { task, children, doneChildren } = node;
  return {
    task,
    depth,
    expanded,
    childCount: children.length,
    doneChildren,
    strokes: through | leadIn | stem,
    inked,
  };
}
