import { toast } from '@/components';
import type { NotificationText, Notifier, PendingNotification, Permission } from '@/features/reminders';
import { t } from '@/i18n';

// Timers stop while a computer sleeps, so a long wait is made of short ones that look at the clock.
const LONGEST_WAIT_MS = 30_000;

const waiting = new Map<string, PendingNotification & { timer: ReturnType<typeof setTimeout> }>();
const tapListeners = new Set<(taskId: string) => void>();

const toPermission = (state: NotificationPermission): Permission =>
  state === 'default' ? 'undetermined' : state;

function ring(taskId: string, { title, body }: NotificationText): void {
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

function cancel(notificationId: string): void {
  clearTimeout(waiting.get(notificationId)?.timer);
  waiting.delete(notificationId);
}

export const notifier: Notifier = {
  onlyWhileOpen: true,

  async schedule(taskId, date, text) {
    const notificationId = `${date.getTime()}/${taskId}`;
    const wait = () => {
      cancel(notificationId);
      const left = date.getTime() - Date.now();
      if (left <= 0) return ring(taskId, text);
      const timer = setTimeout(wait, Math.min(left, LONGEST_WAIT_MS));
      waiting.set(notificationId, { notificationId, taskId, date, timer });
    };
    wait();
    return notificationId;
  },

  cancel: async (notificationId) => cancel(notificationId),

  pending: async () => Array.from(waiting.values()),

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
