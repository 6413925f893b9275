import { createWorkQueue, type TaskStore } from '@/state';
import type { Change, Id } from '@/tree';
import { createStore } from 'zustand/vanilla';
import type { Notifier, Permission } from './notifier';
import { isAhead, upcomingReminders, type Upcoming } from './upcoming';

export interface ReminderStatus {
  readonly permission: Permission;
  /** The tasks whose reminder the system refused last time. */
  readonly failed: ReadonlySet<Id>;
}

interface Booking {
  readonly notificationId: string;
  /** Null for one that was found pending, and cannot be trusted to ring. */
  readonly reminder: Upcoming | null;
}

const isSame = (a: Upcoming, b: Upcoming | null): boolean =>
  a.date.getTime() === b?.date.getTime() && a.title === b.title && a.body === b.body;

const setsReminder = ({ tasks }: Change): boolean =>
  tasks.some(({ before, after }) => after?.reminderAt && !after.done && !before?.reminderAt);

export type ReminderScheduler = ReturnType<typeof createReminderScheduler>;

/** Keeps the system's pending notifications in step with the tasks. */
export function createReminderScheduler(store: TaskStore, notifier: Notifier, now = () => new Date()) {
  const status = createStore<ReminderStatus>(() => ({ permission: 'undetermined', failed: new Set() }));
  const queue = createWorkQueue(reconcile);
  const booked = new Map<Id, Booking>();
  let mustAskSystem = true;

  async function askSystem(): Promise<void> {
    mustAskSystem = false;
    try {
      status.setState({ permission: await notifier.permission() });
      const pending = await notifier.pending();
      booked.clear();
      for (const { taskId, notificationId } of pending)
        booked.set(taskId, { notificationId, reminder: null });
    } catch {
      mustAskSystem = true;
    }
  }

  /** Its time has come or is about to, but Android may still be holding it back. */
  function isLate(taskId: Id, { reminder }: Booking): boolean {
    const task = store.getState().tree.tasks.get(taskId)?.task;
    if (!task?.reminderAt || task.done || (reminder && reminder.reminderAt !== task.reminderAt)) return false;
    return !isAhead(task.reminderAt, now());
  }

  async function reconcile(): Promise<boolean> {
    if (mustAskSystem) await askSystem();
    // Unreadable tasks are not deleted ones, and their reminders stay.
    if (store.getState().status !== 'ready') return false;
    const allowed = status.getState().permission === 'granted';
    const upcoming = allowed ? upcomingReminders(store.getState().tree, now()) : [];
    const wanted = new Map(upcoming.map((reminder) => [reminder.taskId, reminder]));
    const failed = new Set<Id>();

    for (const [taskId, booking] of Array.from(booked)) {
      const reminder = wanted.get(taskId);
      if (reminder ? isSame(reminder, booking.reminder) : isLate(taskId, booking)) {
        wanted.delete(taskId);
        continue;
      }
      await notifier.cancel(booking.notificationId).then(
        () => booked.delete(taskId),
        () => failed.add(taskId),
      );
    }

    for (const [taskId, reminder] of wanted) {
      const { date, title, body } = reminder;
      await notifier.schedule(taskId, date, { title, body }).then(
        (notificationId) => booked.set(taskId, { notificationId, reminder }),
        () => failed.add(taskId),
      );
    }

    if (failed.size + status.getState().failed.size > 0) status.setState({ failed });
    return failed.size === 0;
  }

  /** Books everything again: the system may have dropped its alarms, or changed zone or permission. */
  function refresh(): Promise<boolean> {
    mustAskSystem = true;
    queue.request();
    return queue.flush();
  }

  const askPermission = (): Promise<boolean> => notifier.requestPermission().then(refresh, refresh);

  return {
    status,
    notifier,
    refresh,
    flush: queue.flush,

    /** Shows the system's prompt while it still has one, and its settings after that. */
    allow(): void {
      if (status.getState().permission === 'undetermined') void askPermission();
      else notifier.openSettings();
    },

    /** Follows the store until the returned function is called. */
    start(): () => void {
      void refresh();
      return store.onTreeChange(({ last }) => {
        queue.request();
        const unasked = status.getState().permission === 'undetermined';
        if (unasked && last && !last.undone && setsReminder(last.change)) void askPermission();
      });
    },
  };
}
