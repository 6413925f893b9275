import { toast } from '@/components';
import type { NotificationText, Notifier, Permission } from '@/features/reminders';
import { t } from '@/i18n';

// Timers stop while a computer sleeps, so a long wait is made of short ones that look at the clock.
const LONGEST_WAIT_MS = 30_000;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const tapListeners = new Set<(taskId: string) => void>();

const toPermission = (state: NotificationPermission): Permission =>
  state === 'default' ? 'undetermined' : state;

function ring(taskId: string, { title, body }: NotificationText): void {
  timers.delete(taskId);
  toast.say(t('reminders.due', { title }));
  try {
    const notification = new Notification(title, { body, tag: taskId });
    notification.onclick = () => {
      notification.close();
      window.focus();
      tapListeners.forEach((listener) => listener(taskId));
    };
  } catch {
    // Chrome on Android lets only a service worker notify, so the toast is all there is.
  }
}

export const notifier: Notifier = {
  onlyWhileOpen: true,

  async schedule(taskId, date, text) {
    const wait = () => {
      const left = date.getTime() - Date.now();
      if (left > 0) timers.set(taskId, setTimeout(wait, Math.min(left, LONGEST_WAIT_MS)));
      else ring(taskId, text);
    };
    clearTimeout(timers.get(taskId));
    wait();
    return taskId;
  },

  async cancel(taskId) {
    clearTimeout(timers.get(taskId));
    timers.delete(taskId);
  },

  pending: async () => Array.from(timers.keys(), (taskId) => ({ taskId, notificationId: taskId })),

  permission: async () => ('Notification' in window ? toPermission(Notification.permission) : 'denied'),

  requestPermission: async () => toPermission(await Notification.requestPermission()),

  onPermissionChange(listener) {
    const watching = new AbortController();
    navigator.permissions
      ?.query({ name: 'notifications' })
      .then((state) => state.addEventListener('change', listener, { signal: watching.signal }))
      .catch(() => {
        // Such a browser is asked again when the page next comes to the front.
      });
    return () => watching.abort();
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  // A page cannot open the browser's settings.
  openSettings: () => toast.say(t('reminders.allowInBrowser')),
};
