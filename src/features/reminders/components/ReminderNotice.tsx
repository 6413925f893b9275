import { Chip, Txt } from '@/components';
import { t } from '@/i18n';
import { space } from '@/theme';
import type { Task } from '@/tree';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useReminders } from './RemindersProvider';

/** Says why a task's reminder might not ring, and offers the way to put that right. */
export function ReminderNotice({ task }: { task: Task }) {
  const { status, notifier, allow } = useReminders();
  const { permission, failed } = useStore(status);
  if (task.reminderAt === null || task.done) return null;

  const trouble = permission !== 'granted' ? 'off' : failed.has(task.id) ? 'failed' : null;
  if (!trouble) {
    return (
      notifier.onlyWhileOpen && (
        <Txt variant="caption" tone="inkSoft" style={styles.quiet}>
          {t('reminders.onlyWhileOpen')}
        </Txt>
      )
    );
  }
  return (
    <View testID="reminder-notice" style={styles.notice}>
      <View role="alert" style={styles.text}>
        <Txt variant="captionStrong" tone="danger">
          {t(`reminders.${trouble}`)}
        </Txt>
        <Txt variant="caption" tone="inkSoft">
          {t(`reminders.${trouble}Detail`)}
        </Txt>
      </View>
      <Chip
        label={t(permission === 'undetermined' ? 'reminders.allow' : 'reminders.openSettings')}
        onPress={allow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quiet: { paddingBottom: 10 },
  notice: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: space.sm },
  text: { flex: 1 },
});
