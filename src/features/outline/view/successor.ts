import type { Row } from '@/tree';

/** The new row that stands for an old one: itself, the task it was folded into, or the next that is left. */
export function successorOf(old: Row, oldRows: readonly Row[], rows: readonly Row[]): Row | undefined {
  if (rows[old.index]?.node === old.node) return rows[old.index];
  const rowOf = new Map(rows.map((row) => [row.node, row]));
  for (let above: Row | null = old; above; above = above.parent) {
    const row = rowOf.get(above.node);
    if (row && (above === old || !row.expanded)) return row;
  }
  for (let index = old.index + 1; index < oldRows.length; index++) {
    const row = rowOf.get(oldRows[index]!.node);
    if (row) return row;
  }
  return rows.at(-1);
}
