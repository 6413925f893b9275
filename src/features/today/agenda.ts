import { addDays, type Day } from '@/calendar';
import { compareText, listsInOrder, walk, type TaskNode, type Tree } from '@/tree';

export const SECTIONS = ['overdue', 'today', 'week'] as const;
export type Section = (typeof SECTIONS)[number];

const DAYS_AHEAD = 7;
const AFTER_EVERY_TIME = '24:00';

function sectionsFrom(today: Day): (due: Day | null) => Section | null {
  const lastDay = addDays(today, DAYS_AHEAD);
  return (due) => {
    if (due === null || due > lastDay) return null;
    return due < today ? 'overdue' : due === today ? 'today' : 'week';
  };
}

export function countAgenda(tree: Tree, today: Day): Record<Section, number> {
  const sectionOf = sectionsFrom(today);
  const counts = { overdue: 0, today: 0, week: 0 };
  tree.scheduled.forEach(({ task }) => {
    const section = sectionOf(task.dueDate);
    if (section) counts[section]++;
  });
  return counts;
}

const byDue = ({ task: a }: TaskNode, { task: b }: TaskNode): number =>
  compareText(a.dueDate!, b.dueDate!) ||
  compareText(a.dueTime ?? AFTER_EVERY_TIME, b.dueTime ?? AFTER_EVERY_TIME);

/** The open tasks of each section, by date, then time, then their order in the lists. */
export function listAgenda(tree: Tree, today: Day): Record<Section, TaskNode[]> {
  const sectionOf = sectionsFrom(today);
  const agenda: Record<Section, TaskNode[]> = { overdue: [], today: [], week: [] };
  for (const list of listsInOrder(tree)) {
    walk(list.children, (node) => {
      if (node.task.done) return false;
      const section = sectionOf(node.task.dueDate);
      if (section) agenda[section].push(node);
    });
  }
  for (const section of SECTIONS) agenda[section].sort(byDue);
  return agenda;
}
