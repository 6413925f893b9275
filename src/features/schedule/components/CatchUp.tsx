import { caughtUp } from '@/calendar';
import { Box, Chip, isOverdue, Txt } from '@/components';
import { formatDay, t } from '@/i18n';
import { useTaskStore } from '@/state';
import { space } from '@/theme';
import { catchUpTask } from '@/tree';
import { StyleSheet } from 'react-native';
import type { ScheduleEditor } from '../useSchedule';

/** A tick moves a repeat one step. This takes an overdue one all the way to the present. */
export function CatchUp({ task, schedule: { repeat: rule }, color, today }: ScheduleEditor) {
  const store = useTaskStore();
  if (!rule || !task.dueDate || !isOverdue(task, today)) return null;
  const day = formatDay(caughtUp(rule, task.dueDate, today), today);
  return (
    <Box style={styles.row}>
      <Txt variant="caption" tone="inkSoft" style={styles.text}>
        {t('schedule.catchUpDetail', { day })}
      </Txt>
      <Chip
        icon="play-skip-forward-outline"
        label={t('schedule.catchUp')}
        color={color}
        onPress={() =>
          store.commit(catchUpTask(task.id), { announce: () => t('schedule.caughtUp', { day }) })
        }
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: space.sm },
  text: { flex: 1 },
});
