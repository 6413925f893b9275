import { findBrokenLinks, type Records, type Task, type TaskList } from '@/tree';

/** A paused repeat becomes an ordinary done task, which Completed lists by its `doneAt`. */
const withoutRepeat = (task: Task): Task => ({
  ...task,
  repeatId: null,
  doneAt: task.done ? (task.doneAt ?? task.updatedAt) : null,
});

/** Repairs broken links without dropping a task. Sound records come back as the same object. */
export function mendLinks(records: Records, standIn: Pick<TaskList, 'name' | 'color'>): Records {
  const broken = findBrokenLinks(records);
  if (broken.length === 0) return records;

  const tasks = records.tasks.slice();
  const lists = new Map(records.lists.map((list) => [list.id, list]));
  for (const { fault, index } of broken) {
    const task = tasks[index]!;
    if (fault === 'missingList') {
      lists.set(task.listId, { id: task.listId, ...standIn, position: 0, createdAt: task.createdAt });
    } else if (fault === 'repeatedId') {
      tasks[index] = { ...withoutRepeat(task), id: `${task.id}-${index}` };
    } else {
      tasks[index] = fault === 'missingRepeat' ? withoutRepeat(task) : { ...task, parentId: null };
    }
  }
  return { lists: Array.from(lists.values()), tasks, repeats: records.repeats };
}
