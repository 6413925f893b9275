import type { Day } from '@/calendar';
import { inherited, type Id, type TaskNode, type Tree } from '@/tree';

/** How many overdue tasks each folded row hides. */
export function countHiddenOverdue(
  tree: Tree,
  today: Day,
  focusId: Id | null,
  isFolded: (id: Id) => boolean,
): Map<TaskNode, number> {
  const counts = new Map<TaskNode, number>();
  const outermostFold = inherited<TaskNode | null>(null, (above, node) =>
    node.task.id === focusId ? null : (above ?? (isFolded(node.task.id) ? node : null)),
  );
  tree.scheduled.forEach(({ task, parent }) => {
    const cover = task.dueDate !== null && task.dueDate < today && outermostFold(parent);
    if (cover) counts.set(cover, (counts.get(cover) ?? 0) + 1);
  });
  return counts;
}
