import { anchorRepeat, dayOf, isSameRepeat } from '@/calendar';
import type { EditContext, Id, Records, RepeatRule, Task } from '@/tree';

/** The done tasks that have an open one beneath them. Each task is climbed through once at most. */
function findUnfinished(tasks: readonly Task[]): ReadonlySet<Task> {
  const done = new Map<Id | null, Task>();
  const unfinished = new Set<Task>();
  tasks.forEach((task) => task.done && done.set(task.id, task));
  tasks.forEach((task) => {
    if (task.done) return;
    for (let above = done.get(task.parentId); above; above = done.get(above.parentId)) {
      done.delete(above.id);
      unfinished.add(above);
    }
  });
  return unfinished;
}

/**
 * Makes records with sound fields and links obey the rules that every edit keeps.
 * A task comes back as the same object unless it, or its rule, had to change.
 */
export function repairRecords(records: Records, { now, newId }: EditContext): Records {
  const today = dayOf(now);
  const unfinished = findUnfinished(records.tasks);
  const rulesGiven = new Map(records.repeats.map((rule) => [rule.id, rule]));
  const ownedRules = new Map<Id, RepeatRule>();

  function ownRule(given: RepeatRule, { dueDate }: Task): RepeatRule {
    const rule = {
      id: ownedRules.has(given.id) ? newId() : given.id,
      ...anchorRepeat(dueDate ? given : { ...given, movedFrom: undefined }, dueDate ?? today),
    };
    ownedRules.set(rule.id, rule);
    return rule;
  }

  const tasks = records.tasks.map((task): Task => {
    const done = task.done && !unfinished.has(task);
    if (task.repeatId === null) {
      const doneAt = done ? (task.doneAt ?? task.updatedAt) : null;
      const dueDate = task.dueDate ?? (task.dueTime && today);
      const obeys = done === task.done && doneAt === task.doneAt && dueDate === task.dueDate;
      return obeys ? task : { ...task, done, doneAt, dueDate };
    }
    const given = rulesGiven.get(task.repeatId)!;
    const rule = ownRule(given, task);
    const obeys = done === task.done && task.doneAt === null && task.dueDate !== null;
    if (obeys && rule.id === given.id && isSameRepeat(rule, given)) return task;
    return { ...task, done, doneAt: null, dueDate: task.dueDate ?? today, repeatId: rule.id };
  });
  return { lists: records.lists, tasks, repeats: Array.from(ownedRules.values()) };
}
