import { Txt } from '@/components';
import { t } from '@/i18n';
import { space } from '@/theme';
import type { Task } from '@/tree';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Obstacle } from './Obstacle';
import { useReminders } from './RemindersProvider';

/** Says why a task's reminder might not ring. */
export function ReminderNotice({ task }: { task: Task }) {
  const { status, notifier } = useReminders();
  const { permission, failed } = useStore(status);
  if (task.reminderAt === null || task.done) return null;
  return (
    <>
      <Obstacle failed={failed.has(task.id)} style={styles.line} />
      {notifier.onlyWhileOpen && permission === 'granted' && (
        <Txt variant="caption" tone="inkSoft" style={styles.line}>
          {t('reminders.onlyWhileOpen')}
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { paddingBottom: space.sm } });
