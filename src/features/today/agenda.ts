import { addDays, type Day } from '@/calendar';
import { listsInOrder, walk, type Task, type Tree } from '@/tree';

export type Section = 'overdue' | 'today' | 'week';

const DAYS_AHEAD = 7;
const AFTER_EVERY_TIME = '24:00';

function sectionsFrom(today: Day): (due: Day | null) => Section | null {
  const lastDay = addDays(today, DAYS_AHEAD);
  return (due) => {
    if (due === null || due > lastDay) return null;
    return due < today ? 'overdue' : due === today ? 'today' : 'week';
  };
}

/** Reads only the open tasks that have a date or a reminder. */
export function countAgenda(tree: Tree, today: Day): Record<Section, number> {
  const sectionOf = sectionsFrom(today);
  const counts = { overdue: 0, today: 0, week: 0 };
  tree.scheduled.forEach(({ task }) => {
    const section = sectionOf(task.dueDate);
    if (section) counts[section]++;
  });
  return counts;
}

/** The open tasks of each section, by date, then time, then their order in the lists. */
export function listAgenda(tree: Tree, today: Day): Record<Section, Task[]> {
  const sectionOf = sectionsFrom(today);
  const byMoment = new Map<string, Task[]>();
  for (const list of listsInOrder(tree)) {
    walk(list.children, ({ task }) => {
      if (task.done) return false;
      if (task.dueDate === null || !sectionOf(task.dueDate)) return;
      const moment = task.dueDate + (task.dueTime ?? AFTER_EVERY_TIME);
      const tasks = byMoment.get(moment);
      if (tasks) tasks.push(task);
      else byMoment.set(moment, [task]);
    });
  }

  const agenda: Record<Section, Task[]> = { overdue: [], today: [], week: [] };
  for (const moment of Array.from(byMoment.keys()).sort()) {
    for (const task of byMoment.get(moment)!) agenda[sectionOf(task.dueDate)!].push(task);
  }
  return agenda;
}
