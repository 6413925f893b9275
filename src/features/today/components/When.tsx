import type { Day } from '@/calendar';
import { isOverdue, Txt } from '@/components';
import { formatDay, formatTime } from '@/i18n';
import { space } from '@/theme';
import type { Task } from '@/tree';
import { StyleSheet } from 'react-native';

/** What the heading above a task does not already say of when it is due. */
export function When({ task, today }: { task: Task; today: Day }) {
  const overdue = isOverdue(task, today);
  if (!overdue && !task.dueTime) return null;
  const parts = [
    overdue && formatDay(task.dueDate!, today, 'short'),
    task.dueTime && formatTime(task.dueTime),
  ];
  return (
    <Txt
      testID="task-when"
      aria-hidden
      variant="counter"
      tone={overdue ? 'danger' : 'inkSoft'}
      style={styles.when}
    >
      {parts.filter(Boolean).join(', ')}
    </Txt>
  );
}

const styles = StyleSheet.create({
  when: { flexShrink: 0, maxWidth: '42%', marginLeft: 'auto', paddingLeft: space.xs, textAlign: 'right' },
});
