import type { Notifier, PendingNotification, Permission } from '@/features/reminders';
import { t } from '@/i18n';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { exactAlarms } from './exactAlarms';

const CHANNEL = 'reminders';

/** An identifier is `ring/<time>/<task>`, so that booking it again replaces it. Version 1.0's is `task/<task>`. */
function readRequest({ identifier }: Notifications.NotificationRequest): PendingNotification {
  const [kind, ...parts] = identifier.split('/');
  const date = kind === 'ring' ? new Date(Number(parts.shift())) : null;
  return { notificationId: identifier, taskId: parts.join('/'), date };
}

// Without a handler, a reminder that comes due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs the channel both to prompt and to schedule. Resolves to whether the user has left it on. */
async function ensureChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function readPermission(
  ask: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<Permission> {
  const channelOn = await ensureChannel();
  const { status, granted, canAskAgain } = await ask();
  if (status === Notifications.PermissionStatus.GRANTED) return channelOn ? 'granted' : 'denied';
  // Android 13 says "denied" before it has ever asked, and may set `granted` with notifications off.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

let lastTap: string | undefined;

export const notifier: Notifier = {
  schedule: (taskId, date, { title, body }) =>
    Notifications.scheduleNotificationAsync({
      identifier: `ring/${date.getTime()}/${taskId}`,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    }),

  cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),

  pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(readRequest),

  permission: () => readPermission(Notifications.getPermissionsAsync),

  requestPermission: () =>
    readPermission(() =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} }),
    ),

  onTap(listener) {
    const report = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { request, date } = response.notification;
      const tap = `${request.identifier}@${date}`;
      if (tap === lastTap) return;
      lastTap = tap;
      listener(readRequest(request).taskId);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    // The tap that started the app came before any listener, and Android may also replay it.
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  openSettings: () => void Linking.openSettings(),
  exactAlarms,
};
