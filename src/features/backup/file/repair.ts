import { anchorRepeat, dayOf } from '@/calendar';
import type { EditContext, Id, Records, RepeatRule, Task } from '@/tree';

/** The done tasks with nothing open beneath them. Each task is climbed through once at most. */
function findFinished(tasks: readonly Task[]): ReadonlyMap<Id | null, Task> {
  const finished = new Map<Id | null, Task>();
  for (const task of tasks) if (task.done) finished.set(task.id, task);
  for (const task of tasks) {
    if (task.done) continue;
    for (let above = finished.get(task.parentId); above; above = finished.get(above.parentId)) {
      finished.delete(above.id);
    }
  }
  return finished;
}

/** Makes records with sound links obey the rules that every edit keeps. The app's own come back equal. */
export function repairRecords(records: Records, { now, newId }: EditContext): Records {
  const today = dayOf(now);
  const finished = findFinished(records.tasks);
  const rulesInFile = new Map<Id | null, RepeatRule>(records.repeats.map((rule) => [rule.id, rule]));
  const ownedRules = new Map<Id, RepeatRule>();

  const tasks = records.tasks.map((task): Task => {
    const rule = rulesInFile.get(task.repeatId);
    let repeatId: Id | null = null;
    if (rule) {
      repeatId = ownedRules.has(rule.id) ? newId() : rule.id;
      ownedRules.set(repeatId, { id: repeatId, ...anchorRepeat(rule, task.dueDate ?? today) });
    }
    const done = finished.has(task.id);
    return {
      id: task.id,
      listId: task.listId,
      parentId: task.parentId,
      position: task.position,
      title: task.title,
      notes: task.notes,
      done,
      doneAt: done && !rule ? (task.doneAt ?? task.updatedAt) : null,
      dueDate: task.dueDate ?? (rule || task.dueTime ? today : null),
      dueTime: task.dueTime,
      reminderAt: task.reminderAt,
      repeatId,
      createdAt: task.createdAt,
      updatedAt: task.updatedAt,
      ...(task.anchorDay && { anchorDay: task.anchorDay }),
    };
  });
  return { lists: records.lists, tasks, repeats: Array.from(ownedRules.values()) };
}
