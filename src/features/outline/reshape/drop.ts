import {
  moveProblem,
  placeUnder,
  slotIn,
  type Place,
  type Refusal,
  type Row,
  type Slot,
  type Tree,
} from '@/tree';

/** A branch in the hand: its rows run from `row.index` up to `end`. */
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

/** Where the finger is: over which row and which half of it, and how many indents to the side. */
export interface Aim {
  readonly index: number;
  readonly lowerHalf: boolean;
  readonly steps: number;
}

export function lift(rows: readonly Row[], row: Row): Lifted {
  let end = row.index + 1;
  while ((rows[end]?.depth ?? 0) > row.depth) end++;
  return { row, end };
}

/** Where the branch would land. `top` is the place that the rows hang from. */
export function dropAt(
  tree: Tree,
  rows: readonly Row[],
  top: Place,
  { row, end }: Lifted,
  aim: Aim,
): Drop | Refusal {
  const over = rows[aim.index];
  const refusal = over && over !== row && moveProblem(tree, row.node, placeUnder(over.node.task));
  if (refusal) return refusal;

  const between = aim.index + Number(aim.lowerHalf);
  const home = between >= row.index && between <= end;
  const gap = home ? row.index : between;
  const above = rows[gap - 1] ?? null;
  const below = rows[home ? end : gap];

  // Any shallower and it would cut the row below off from its parent.
  const legal = (depth: number) => Math.max(below?.depth ?? 0, Math.min(depth, above ? above.depth + 1 : 0));
  const depth = legal(legal(row.depth) + aim.steps);
  let parent = above;
  while (parent && parent.depth >= depth) parent = parent.parent;

  const place = parent ? placeUnder(parent.node.task) : top;
  return { gap, depth, parent, slot: slotIn(place, below?.depth === depth ? below.node : undefined) };
}
