import { trailOf } from '@/components';
import { useTaskState } from '@/state';
import type { Id, Task, TaskList } from '@/tree';

export interface TaskSummary {
  task: Task;
  list: TaskList;
  trail: string;
  doneChildren: number;
  childCount: number;
}

/** A task with its place and progress. Null once it has gone. */
export const useTaskSummary = (id: Id): TaskSummary | null =>
  useTaskState(({ tree }) => {
    const node = tree.tasks.get(id);
    const list = node && tree.lists.get(node.task.listId)?.list;
    if (!list) return null;
    const { task, doneChildren, children } = node;
    return { task, list, trail: trailOf(node), doneChildren, childCount: children.length };
  });
