import { addDays, countPassedOver, type Day } from '@/calendar';
import {
  postponeTasks,
  refuse,
  repeatOf,
  type Change,
  type Edit,
  type Id,
  type Task,
  type Tree,
} from '@/tree';

/** A day later than the task is due, and tomorrow at the soonest. */
export const dayPutOffTo = ({ dueDate }: Task, today: Day): Day =>
  addDays(dueDate !== null && dueDate > today ? dueDate : today, 1);

export const putOff =
  (id: Id, today: Day): Edit =>
  (tree, context) => {
    const task = tree.tasks.get(id)?.task;
    return task && !task.done ? postponeTasks([id], dayPutOffTo(task, today))(tree, context) : refuse('gone');
  };

export const moveOverdueTo =
  (today: Day): Edit =>
  (tree, context) => {
    const overdue: Id[] = [];
    tree.scheduled.forEach(({ task }) => {
      if (task.dueDate !== null && task.dueDate < today) overdue.push(task.id);
    });
    return postponeTasks(overdue, today)(tree, context);
  };

/** How many occurrences of repeats a postponement gives up. The tree is as it was before. */
export function countSkipped(tree: Tree, { tasks }: Change): number {
  let skipped = 0;
  for (const { before, after } of tasks) {
    const rule = before && repeatOf(tree, before);
    if (rule && before.dueDate && after?.dueDate)
      skipped += countPassedOver(rule, before.dueDate, after.dueDate);
  }
  return skipped;
}
