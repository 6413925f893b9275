import { Group, OptionRow } from '@/components';
import { t } from '@/i18n';
import { useTheme } from '@/theme';
import { useStore } from 'zustand';
import { useReminders } from './RemindersProvider';

export function NotificationRows() {
  const { hue } = useTheme();
  const { status, notifier, allow } = useReminders();
  const { permission, onTime } = useStore(status);
  return (
    <Group>
      <OptionRow
        testID="notifications"
        icon="notifications-outline"
        title={t('reminders.title')}
        caption={t('reminders.purpose')}
        value={t(`reminders.permission.${permission}`)}
        tone={permission === 'denied' ? 'danger' : 'inkSoft'}
        color={permission === 'granted' ? hue('green') : undefined}
        onPress={allow}
      />
      {notifier.exactAlarms && (
        <OptionRow
          icon="alarm-outline"
          title={t('reminders.exactTitle')}
          caption={t('reminders.exactDetail')}
          value={t(`reminders.permission.${onTime ? 'granted' : 'denied'}`)}
          tone="danger"
          color={onTime ? hue('green') : undefined}
          onPress={notifier.exactAlarms.openSettings}
        />
      )}
    </Group>
  );
}
