import { instantOf, readReminder, wallClockOf } from '@/calendar';
import { compareText, type Id, type TaskNode, type Tree } from '@/tree';
import type { NotificationText } from './notifier';

/** iOS silently drops all but 64. The rest are booked as these pass. */
export const MOST_PENDING = 60;

// iOS rejects a time that passes while it is being scheduled.
const MARGIN_MS = 2000;

export interface Upcoming extends NotificationText {
  readonly taskId: Id;
  readonly reminderAt: string;
  readonly date: Date;
}

const dateOf = (reminderAt: string): Date => instantOf(readReminder(reminderAt));

export const isAhead = (reminderAt: string, now: Date): boolean =>
  dateOf(reminderAt).getTime() > now.getTime() + MARGIN_MS;

/** The soonest reminders of open tasks, at their wall-clock times in the device's present zone. */
export function upcomingReminders(tree: Tree, now: Date): Upcoming[] {
  const { day, time } = wallClockOf(now);
  const thisMinute = `${day}T${time}:59`;
  const ahead: TaskNode[] = [];
  tree.scheduled.forEach((node) => {
    const { reminderAt } = node.task;
    if (reminderAt !== null && reminderAt > thisMinute) ahead.push(node);
  });
  ahead.sort((a, b) => compareText(a.task.reminderAt!, b.task.reminderAt!));

  const soonest = ahead.slice(0, MOST_PENDING).map(({ task, parent }) => ({
    taskId: task.id,
    reminderAt: task.reminderAt!,
    date: dateOf(task.reminderAt!),
    title: task.title,
    body: [tree.lists.get(task.listId)?.list.name, parent?.task.title].filter(Boolean).join(' › '),
  }));
  // When clocks go back, a time that looks ahead may already have come once.
  return soonest.filter(({ reminderAt }) => isAhead(reminderAt, now));
}
