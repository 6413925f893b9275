import type { Day } from '@/calendar';
import { excerpt, formatDue, t } from '@/i18n';
import { oneLine, type Task } from '@/tree';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Box } from '../plain/elements';
import { Txt, type Tinted } from '../Txt';
import { isOverdue } from './describeTask';

const GLYPH = 13;

export const hasBadges = (task: Task): boolean =>
  task.dueDate !== null || task.reminderAt !== null || task.notes !== '';

/** The start of the notes, where no due date needs the room. */
export const notesShown = ({ dueDate, notes }: Task): string =>
  dueDate === null ? excerpt(oneLine(notes.slice(0, 200)), 60) : '';

export const overdueText = (count: number): string =>
  count > 0 ? t('common.row.hiddenOverdue', { count }) : '';

interface Props {
  task: Task;
  today: Day;
  color: string;
  /** How many overdue tasks its fold hides. */
  hiddenOverdue?: number;
}

/** The due date, and an icon each for a repeat, a reminder and notes. */
export function TaskBadges({ task, today, color, hiddenOverdue = 0 }: Props) {
  const { dueDate, dueTime, done } = task;
  const due: Tinted = {
    tone: isOverdue(task, today) ? 'danger' : done ? 'inkQuiet' : 'inkSoft',
    color: dueDate === today && !done ? color : undefined,
  };
  return (
    <Box style={styles.row}>
      {hiddenOverdue > 0 && (
        <Txt testID="task-overdue" variant="captionStrong" tone="danger" style={styles.text}>
          {overdueText(hiddenOverdue)}
        </Txt>
      )}
      {dueDate !== null && <Icon name="calendar-clear-outline" size={GLYPH} {...due} />}
      {dueDate !== null && (
        <Txt testID="task-due" variant="caption" style={styles.text} {...due}>
          {formatDue(dueDate, dueTime, today)}
        </Txt>
      )}
      {task.repeatId !== null && <Icon name="repeat" size={14} />}
      {task.reminderAt !== null && <Icon name="notifications-outline" size={GLYPH} />}
      {task.notes !== '' && <Icon name="document-text-outline" size={GLYPH} />}
      {task.notes !== '' && dueDate === null && (
        <Txt variant="caption" tone="inkQuiet" numberOfLines={1} style={styles.text}>
          {notesShown(task)}
        </Txt>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1, marginRight: 2 },
});
