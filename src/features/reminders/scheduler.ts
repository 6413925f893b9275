import type { TaskStore } from '@/state/store';
import { createWorkQueue } from '@/state/workQueue';
import type { Change, Id } from '@/tree';
import { createStore } from 'zustand/vanilla';
import type { Notifier, PendingNotification, Permission } from './notifier';
import { mayStillRing, upcomingReminders, type Upcoming } from './upcoming';

export interface ReminderStatus {
  readonly permission: Permission;
  readonly onTime: boolean;
  /** The tasks whose reminder the system refused last time. */
  readonly failed: ReadonlySet<Id>;
}

interface Booking extends PendingNotification {
  /** Only for one booked since the system was last asked: Android lists alarms that it has dropped. */
  readonly reminder?: Upcoming;
}

const keyOf = ({ taskId, date }: Pick<Booking, 'taskId' | 'date'>): string => `${date?.getTime()}/${taskId}`;

const setsReminder = ({ tasks }: Change): boolean =>
  tasks.some(({ before, after }) => after?.reminderAt && !after.done && !before?.reminderAt);

export type ReminderScheduler = ReturnType<typeof createReminderScheduler>;

/** Keeps the system's pending notifications in step with the tasks. */
export function createReminderScheduler(store: TaskStore, notifier: Notifier, now = () => new Date()) {
  const status = createStore<ReminderStatus>(() => ({
    permission: 'undetermined',
    onTime: true,
    failed: new Set(),
  }));
  const queue = createWorkQueue(reconcile);
  let booked = new Map<string, Booking>();
  let mustAskSystem = true;
  const asked = { permission: false, exactAlarms: false };

  async function askSystem(): Promise<void> {
    mustAskSystem = false;
    try {
      const permission = await notifier.permission();
      status.setState({ permission, onTime: notifier.exactAlarms?.allowed() ?? true });
      booked = new Map((await notifier.pending()).map((pending) => [keyOf(pending), pending]));
    } catch {
      mustAskSystem = true;
    }
  }

  /** One at the right time is never cancelled first, so a failure to replace it silences nothing. */
  async function cancelUnwanted(wanted: ReadonlySet<string>): Promise<void> {
    for (const [key, booking] of Array.from(booked)) {
      if (wanted.has(key) || mayStillRing(store.getState().tree, booking, now())) continue;
      try {
        await notifier.cancel(booking.notificationId);
        booked.delete(key);
      } catch {
        // It may crowd out a new one without a word from iOS, so the next pass starts afresh.
        mustAskSystem = true;
      }
    }
  }

  /** Resolves to the tasks whose reminder the system refused. */
  async function book(upcoming: readonly Upcoming[]): Promise<Set<Id>> {
    const failed = new Set<Id>();
    for (const reminder of upcoming) {
      const { taskId, date, title, body } = reminder;
      const known = booked.get(keyOf(reminder))?.reminder;
      if (known?.title === title && known.body === body) continue;
      try {
        const notificationId = await notifier.schedule(taskId, date, { title, body });
        booked.set(keyOf(reminder), { notificationId, taskId, date, reminder });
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
    await cancelUnwanted(new Set(upcoming.map(keyOf)));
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

  /** Asks for whatever a new reminder needs to ring on time, and for each at most once in a run of the app. */
  async function prepare(): Promise<void> {
    if (status.getState().permission === 'undetermined' && !asked.permission) {
      asked.permission = true;
      await askPermission();
    }
    const { permission, onTime } = status.getState();
    if (permission !== 'granted' || onTime || asked.exactAlarms) return;
    asked.exactAlarms = true;
    notifier.exactAlarms?.ask();
  }

  return {
    status,
    notifier,
    refresh,
    prepare,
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
        if (last?.by === 'commit' && setsReminder(last.change)) void prepare();
      });
      return () => {
        stopWatching?.();
        stopFollowing();
      };
    },
  };
}
