import type { TaskStore } from '@/state/store';
import { createWorkQueue } from '@/state/workQueue';
import type { Change, Id } from '@/tree';
import { createStore } from 'zustand/vanilla';
import type { Notifier, Permission } from './notifier';
import { mayStillRing, ringsAt, upcomingReminders, type Upcoming } from './upcoming';

export interface ReminderStatus {
  readonly permission: Permission;
  /** The tasks whose reminder the system refused last time. */
  readonly failed: ReadonlySet<Id>;
}

interface Booking {
  readonly notificationId: string;
  /** Unknown for one that an earlier run of the app booked. */
  readonly reminder?: Upcoming;
  /** Being listed as pending is no proof: Android lists alarms that it has dropped. */
  readonly trusted: boolean;
}

const covers = ({ reminder, trusted }: Booking, { date, title, body }: Upcoming): boolean =>
  trusted &&
  reminder?.date.getTime() === date.getTime() &&
  reminder.title === title &&
  reminder.body === body;

const setsReminder = ({ tasks }: Change): boolean =>
  tasks.some(({ before, after }) => after?.reminderAt && !after.done && !before?.reminderAt);

export type ReminderScheduler = ReturnType<typeof createReminderScheduler>;

/** Keeps the system's pending notifications in step with the tasks. */
export function createReminderScheduler(store: TaskStore, notifier: Notifier, now = () => new Date()) {
  const status = createStore<ReminderStatus>(() => ({ permission: 'undetermined', failed: new Set() }));
  const queue = createWorkQueue(reconcile);
  let booked = new Map<Id, Booking>();
  let mustAskSystem = true;

  async function askSystem(): Promise<void> {
    mustAskSystem = false;
    try {
      status.setState({ permission: await notifier.permission() });
      const pending = await notifier.pending();
      booked = new Map(
        pending.map(({ taskId, notificationId }) => [
          taskId,
          { notificationId, reminder: booked.get(taskId)?.reminder, trusted: false },
        ]),
      );
    } catch {
      mustAskSystem = true;
    }
  }

  /** When the task's reminder rings, unless this booking is known to be for another time. */
  function rightTimeOf(taskId: Id, { reminder }: Booking): Date | null {
    const task = store.getState().tree.tasks.get(taskId)?.task;
    if (!task?.reminderAt || task.done) return null;
    const date = ringsAt(task.reminderAt);
    return reminder && reminder.date.getTime() !== date.getTime() ? null : date;
  }

  /** One at the right time is never cancelled first, so a failure to replace it silences nothing. */
  async function cancelUnwanted(wanted: ReadonlySet<Id>): Promise<void> {
    for (const [taskId, booking] of Array.from(booked)) {
      const date = rightTimeOf(taskId, booking);
      if (date && (wanted.has(taskId) || mayStillRing(date, now()))) continue;
      try {
        await notifier.cancel(booking.notificationId);
        booked.delete(taskId);
      } catch {
        // It stays in `booked`, so the next pass tries again.
      }
    }
  }

  /** Resolves to the tasks whose reminder the system refused. */
  async function book(upcoming: readonly Upcoming[]): Promise<Set<Id>> {
    const failed = new Set<Id>();
    for (const reminder of upcoming) {
      const { taskId, date, title, body } = reminder;
      const booking = booked.get(taskId);
      if (booking && covers(booking, reminder)) continue;
      try {
        const notificationId = await notifier.schedule(taskId, date, { title, body });
        booked.set(taskId, { notificationId, reminder, trusted: true });
      } catch {
        failed.add(taskId);
      }
    }
    return failed;
  }

  async function reconcile(): Promise<boolean> {
    if (mustAskSystem) await askSystem();
    // Unreadable tasks are not deleted ones, and their reminders stay.
    if (store.getState().status !== 'ready') return false;
    const allowed = status.getState().permission === 'granted';
    const upcoming = allowed ? upcomingReminders(store.getState().tree, now()) : [];
    await cancelUnwanted(new Set(upcoming.map(({ taskId }) => taskId)));
    const failed = await book(upcoming);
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
      const stopWatching = notifier.onPermissionChange?.(() => void refresh());
      const stopFollowing = store.onChange((last) => {
        queue.request();
        const unasked = status.getState().permission === 'undetermined';
        if (unasked && last?.by === 'commit' && setsReminder(last.change)) void askPermission();
      });
      return () => {
        stopWatching?.();
        stopFollowing();
      };
    },
  };
}
