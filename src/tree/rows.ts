import type { Container, TaskNode } from './nodes';
import type { Id } from './records';

/** Rows deeper than this are indented no further, and share its column of the line. */
export const DEEPEST_COLUMN = 6;

/** A task as a tree shows it. */
export interface Row {
  readonly node: TaskNode;
  readonly index: number;
  /** From 0 at the top of the view. */
  readonly depth: number;
  readonly parent: Row | null;
  /** The row below. Only `visibleRows` writes it. */
  next: Row | null;
  /** Bit `c` is set when the line in column `c` runs on past this row's branch to a later row. */
  readonly rails: number;
  /** Whether its children follow it. */
  readonly expanded: boolean;
}

interface RowOptions {
  readonly limit?: number;
  /** The rows that these replace. One that has not changed stays the same object, and is not drawn again. */
  readonly earlier?: readonly Row[];
  /** For a view that leaves some tasks out, or puts something among them. */
  readonly childrenOf?: (container: Container) => readonly TaskNode[];
}

/** The branches in display order, less whatever is under a collapsed task. */
export function visibleRows(
  roots: readonly TaskNode[],
  collapsed?: Pick<ReadonlySet<Id>, 'has'>,
  { limit = Infinity, earlier, childrenOf }: RowOptions = {},
): Row[] {
  const rows: Row[] = [];
  const resumeIn: (readonly TaskNode[])[] = [];
  const resumeAt: number[] = [];
  let parent = null as Row | null;
  let above: Row | undefined;
  let siblings = roots;
  let at = 0;
  let depth = 0;
  for (let index = 0; index < limit;) {
    if (at === siblings.length) {
      if (!parent) break;
      parent = parent.parent;
      siblings = resumeIn[--depth]!;
      at = resumeAt[depth]!;
      continue;
    }
    const node = siblings[at++]!;
    let rails = parent ? parent.rails : 0;
    if (parent && at < siblings.length) rails |= 1 << (depth > DEEPEST_COLUMN ? DEEPEST_COLUMN : depth - 1);
    const children = childrenOf ? childrenOf(node) : node.children;
    const expanded = (children.length > 0 || node.doneChildren > 0) && !collapsed?.has(node.task.id);
    const old = earlier?.[index];
    const row: Row =
      old?.node === node && old.parent === parent && old.rails === rails && old.expanded === expanded
        ? old
        : { node, index, depth, parent, next: null, rails, expanded };
    if (above) above.next = row;
    rows[index++] = above = row;
    if (expanded) {
      resumeIn[depth] = siblings;
      resumeAt[depth++] = at;
      parent = row;
      siblings = children;
      at = 0;
    }
  }
  if (above) above.next = null;
  return rows;
}
