import type { Notifier, Permission } from '@/features/reminders';
import { t } from '@/i18n';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL = 'reminders';
const FIRST_API_WITH_ALARM_SETTING = 31;

// Derived from the task's id, so that scheduling again replaces the old notification.
const PREFIX = 'task/';
const taskIdOf = ({ identifier }: Notifications.NotificationRequest) => identifier.slice(PREFIX.length);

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

const openSettings = () => void Linking.openSettings();
const openAlarmSettings = () =>
  void Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(openSettings);

let lastTap: string | undefined;

export const notifier: Notifier = {
  schedule: (taskId, date, { title, body }) =>
    Notifications.scheduleNotificationAsync({
      identifier: PREFIX + taskId,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    }),

  cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => ({ taskId: taskIdOf(request), notificationId: request.identifier }));
  },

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
      listener(taskIdOf(request));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    // The tap that started the app came before any listener, and Android may also replay it.
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  openSettings,
  openAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= FIRST_API_WITH_ALARM_SETTING
      ? openAlarmSettings
      : undefined,
};
