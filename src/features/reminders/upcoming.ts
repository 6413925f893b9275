import { instantOf, readReminder, wallClockOf } from '@/calendar';
import { compareText, type Id, type TaskNode, type Tree } from '@/tree';
import type { NotificationText } from './notifier';

/** iOS silently drops all but 64. The rest are booked at a later edit, start or return to the app. */
export const MOST_PENDING = 60;

// iOS rejects a time that passes while it is being scheduled.
const MARGIN_MS = 2000;

const HOUR_MS = 3_600_000;

export interface Upcoming extends NotificationText {
  readonly taskId: Id;
  readonly date: Date;
}

/** When a reminder rings: at its wall-clock time, in the device's present zone. */
export const ringsAt = (reminderAt: string): Date => instantOf(readReminder(reminderAt));

const isAhead = (date: Date, now: Date): boolean => date.getTime() > now.getTime() + MARGIN_MS;

/** Too near to book, or up to an hour ago, which is how long Android may hold an alarm back. */
export const mayStillRing = (date: Date, now: Date): boolean =>
  !isAhead(date, now) && date.getTime() >= now.getTime() - HOUR_MS;

const textFor = (tree: Tree, { task, parent }: TaskNode): NotificationText => ({
  title: task.title,
  body: [tree.lists.get(task.listId)?.list.name, parent?.task.title].filter(Boolean).join(' › '),
});

/** The soonest reminders of open tasks. */
export function upcomingReminders(tree: Tree, now: Date): Upcoming[] {
  // Text compares fast, but only instants are right around a clock change, hence the spare hour.
  const { day, time } = wallClockOf(new Date(now.getTime() - HOUR_MS));
  const earliest = `${day}T${time}`;
  const candidates: { reminderAt: string; node: TaskNode }[] = [];
  tree.scheduled.forEach((node) => {
    const { reminderAt } = node.task;
    if (reminderAt !== null && reminderAt > earliest) candidates.push({ reminderAt, node });
  });
  candidates.sort((a, b) => compareText(a.reminderAt, b.reminderAt));

  const soonest: Upcoming[] = [];
  for (const { reminderAt, node } of candidates) {
    const date = ringsAt(reminderAt);
    if (isAhead(date, now)) soonest.push({ taskId: node.task.id, date, ...textFor(tree, node) });
    if (soonest.length === MOST_PENDING) break;
  }
  return soonest;
}
