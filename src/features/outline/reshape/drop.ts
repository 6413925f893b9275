import { INDENT_STEP } from '@/theme/tokens';
import {
  moveProblem,
  placeUnder,
  slotIn,
  slotOf,
  type Place,
  type Refusal,
  type Row,
  type Slot,
  type Tree,
} from '@/tree';
import { SLOT_NODE } from '../view/layOutRows';

/** A held branch: its rows run from `row.index` up to `end`. */
export interface Lifted {
  readonly row: Row;
  readonly end: number;
}

export interface Drop {
  /** The index of the row that it would land above. Its own index is the place it came from. */
  readonly gap: number;
  readonly depth: number;
  readonly parent: Row | null;
  readonly slot: Slot;
}

/** Where the finger is: over which row and which half of it, and how far to the side. */
export interface Aim {
  readonly index: number;
  readonly lowerHalf: boolean;
  readonly dx: number;
  /** How far it can go that way from where it started, before the screen ends. */
  readonly room: number;
}

/** One level to an indent, or less where the screen would otherwise end before the last of `levels`. */
function levelsCrossed({ dx, room }: Aim, levels: number): number {
  const step = Math.min(INDENT_STEP, room / levels);
  // Most of a step, so that a thumb's natural arc does not change the depth.
  return Math.min(Math.trunc(Math.abs(dx) / step + 0.25), levels);
}

export function lift(rows: readonly Row[], row: Row): Lifted {
  let end = row.index + 1;
  while ((rows[end]?.depth ?? 0) > row.depth) end++;
  return { row, end };
}

/** Where the branch would land. `top` is the place that the rows hang from; a focused task is their first. */
export function dropAt(
  tree: Tree,
  rows: readonly Row[],
  top: Place,
  { row, end }: Lifted,
  aim: Aim,
): Drop | Refusal {
  const over = rows[aim.index];
  const refusal =
    over &&
    over !== row &&
    over.node !== SLOT_NODE &&
    moveProblem(tree, row.node, placeUnder(over.node.task));
  if (refusal) return refusal;

  const headed = Number(top.parentId !== null);
  const between = Math.max(aim.index + Number(aim.lowerHalf), headed);
  const home = between >= row.index && between <= end;
  const gap = home ? row.index : between;
  const above = rows[gap - 1] ?? null;
  const below = rows[home ? end : gap];

  // Any shallower and it would cut the row below off from its parent.
  const shallowest = Math.max(below?.depth ?? 0, headed);
  const deepest = above ? above.depth + Number(above.node !== SLOT_NODE) : 0;
  const straight = Math.max(shallowest, Math.min(row.depth, deepest));
  const depth =
    aim.dx < 0
      ? straight - levelsCrossed(aim, straight - shallowest)
      : straight + levelsCrossed(aim, deepest - straight);
  let parent = above;
  while (parent && parent.depth >= depth) parent = parent.parent;

  // Hidden tasks can lie between it and the row below.
  if (home && depth === row.depth) return { gap, depth, parent, slot: slotOf(row.node) };
  const place = parent ? placeUnder(parent.node.task) : top;
  return { gap, depth, parent, slot: slotIn(place, below?.depth === depth ? below.node : undefined) };
}
