import { addDays, dayOf, instantOf, readReminder } from '@/calendar';
import { compareText, type Id, type TaskNode, type Tree } from '@/tree';
import type { NotificationText, PendingNotification } from './notifier';
import { nextRing, ringsAfter } from './rings';

/** iOS silently drops all but 64. The rest are booked at a later edit, start or return to the app. */
export const MOST_PENDING = 60;

// iOS rejects a time that passes while it is being scheduled.
const MARGIN_MS = 2000;

const HOUR_MS = 3_600_000;

export interface Upcoming extends NotificationText {
  readonly taskId: Id;
  readonly date: Date;
}

interface Ring {
  readonly node: TaskNode;
  readonly date: Date;
  readonly later: Iterator<Date, void>;
}

/** Still wanted, but too near to book or up to an hour ago, which is how long Android may hold it back. */
export function mayStillRing(tree: Tree, { taskId, date }: PendingNotification, now: Date): boolean {
  const node = tree.tasks.get(taskId);
  if (!node?.task.reminderAt) return false;
  const time = (date ?? instantOf(readReminder(node.task.reminderAt))).getTime();
  const wait = time - now.getTime();
  return (
    wait >= -HOUR_MS && wait <= MARGIN_MS && nextRing(tree, node, new Date(time - 1))?.getTime() === time
  );
}

const textFor = (tree: Tree, { task, parent }: TaskNode): NotificationText => ({
  title: task.title,
  body: [tree.lists.get(task.listId)?.list.name, parent?.task.title].filter(Boolean).join(' › '),
});

/** The tasks that may ring soonest. Of those whose reminder is days ahead, its text is enough to tell. */
function contenders(tree: Tree, now: Date): TaskNode[] {
  const daysAhead = addDays(dayOf(now), 2);
  const near: TaskNode[] = [];
  const far: TaskNode[] = [];
  tree.scheduled.forEach((node) => {
    const { reminderAt } = node.task;
    if (reminderAt !== null) (reminderAt < daysAhead ? near : far).push(node);
  });
  far.sort((a, b) => compareText(a.task.reminderAt!, b.task.reminderAt!));
  return near.concat(far.slice(0, MOST_PENDING));
}

function take(node: TaskNode, later: Ring['later']): Ring[] {
  const date = later.next().value;
  return date ? [{ node, date, later }] : [];
}

const soonestFirst = (a: Ring, b: Ring): number => a.date.getTime() - b.date.getTime();

/** What should be pending: every open task's next ring, and then as many later ones as fit, soonest first. */
export function upcomingReminders(tree: Tree, now: Date): Upcoming[] {
  const ringsOf = ringsAfter(tree, new Date(now.getTime() + MARGIN_MS));
  const chosen = contenders(tree, now)
    .flatMap((node) => take(node, ringsOf(node)))
    .sort(soonestFirst)
    .slice(0, MOST_PENDING);

  const waiting = chosen.length < MOST_PENDING ? chosen.flatMap(({ node, later }) => take(node, later)) : [];
  while (chosen.length < MOST_PENDING && waiting.length > 0) {
    const ring = waiting.sort(soonestFirst).shift()!;
    chosen.push(ring);
    waiting.push(...take(ring.node, ring.later));
  }
  return chosen.map(({ node, date }) => ({ taskId: node.task.id, date, ...textFor(tree, node) }));
}
