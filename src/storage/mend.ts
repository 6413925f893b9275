import { findBrokenLinks, type Records, type TaskList } from '@/tree';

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
      tasks[index] = { ...task, id: `${task.id}-${index}`, repeatId: null };
    } else {
      tasks[index] = fault === 'missingRepeat' ? { ...task, repeatId: null } : { ...task, parentId: null };
    }
  }
  return { lists: Array.from(lists.values()), tasks, repeats: records.repeats };
}
