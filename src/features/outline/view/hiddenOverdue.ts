import type { Day } from '@/calendar';
import type { Id, TaskNode, Tree } from '@/tree';

/** How many overdue tasks each folded row hides. It climbs from those tasks, through each ancestor once. */
export function countHiddenOverdue(
  tree: Tree,
  today: Day,
  focusId: Id | null,
  isFolded: (id: Id) => boolean,
): Map<TaskNode, number> {
  const counts = new Map<TaskNode, number>();
  /** The outermost folded task at or above each one. */
  const covers = new Map<TaskNode | null, TaskNode | null>([[null, null]]);
  covers.set(tree.tasks.get(focusId ?? '') ?? null, null);

  tree.scheduled.forEach(({ task, parent }) => {
    if (task.dueDate === null || task.dueDate >= today) return;
    const path: TaskNode[] = [];
    let above = parent;
    for (; !covers.has(above); above = above!.parent) path.push(above!);
    let cover = covers.get(above) ?? null;
    for (const node of path.reverse()) covers.set(node, (cover ??= isFolded(node.task.id) ? node : null));
    if (cover) counts.set(cover, (counts.get(cover) ?? 0) + 1);
  });
  return counts;
}
