import { addDays, isOffItsRule, type Day } from '@/calendar';
import { Box, Chip, ChipRow, isOverdue, OptionRow, sheet, Txt } from '@/components';
import { PassedHint, ReminderNotice } from '@/features/reminders';
import { describeRepeat, formatDay, formatDue, t } from '@/i18n';
import { makeStyles, space } from '@/theme';
import type { Id } from '@/tree';
import { nextWeek } from '../days';
import { describeReminder } from '../reminderPhrases';
import { useSchedule } from '../useSchedule';
import { CatchUp } from './CatchUp';
import { DuePage } from './DuePage';
import { MoveQuestion } from './MoveQuestion';
import { ReminderPage } from './ReminderPage';
import { RepeatPage } from './RepeatPage';

/** The task sheet's Due, Reminder and Repeat rows. */
export function ScheduleFields({ id }: { id: Id }) {
  const styles = useStyles();
  const editor = useSchedule(id);
  if (!editor) return null;
  const { task, schedule, visit, color, now, today, change } = editor;
  const { dueDate, dueTime, reminderAt, repeat: rule } = schedule;
  const movedFrom = !visit.moveIsOpen && isOffItsRule(schedule) ? rule?.movedFrom : undefined;
  const overdue = isOverdue(task, today);

  const dayChip = (label: string, day: Day) => (
    <Chip
      role="radio"
      aria-checked={day === dueDate}
      label={label}
      color={day === dueDate ? color : undefined}
      onPress={() => change({ dueDate: day })}
    />
  );

  return (
    <Box style={styles.fields}>
      <OptionRow
        testID="field-due"
        icon="calendar-clear-outline"
        title={t('schedule.due')}
        value={dueDate ? formatDue(dueDate, dueTime, today) : t('schedule.none')}
        tone={overdue ? 'danger' : 'inkSoft'}
        color={dueDate && !overdue ? color : undefined}
        onPress={() => sheet.show(<DuePage id={id} />)}
      />
      <Box style={styles.beneath}>
        <ChipRow role="radiogroup" aria-label={t('schedule.due')} style={styles.chips}>
          {dayChip(t('common.today'), today)}
          {dayChip(t('common.tomorrow'), addDays(today, 1))}
          {dayChip(t('schedule.nextWeek'), nextWeek(today))}
        </ChipRow>
        <MoveQuestion {...editor} />
        {movedFrom !== undefined && (
          <Txt variant="caption" tone="inkSoft" style={styles.note}>
            {t('schedule.move.from', { day: formatDay(movedFrom, today) })}
          </Txt>
        )}
      </Box>

      <OptionRow
        testID="field-reminder"
        icon="notifications-outline"
        title={t('schedule.reminder')}
        value={describeReminder(editor)}
        tone={reminderAt ? 'ink' : 'inkSoft'}
        onPress={() => sheet.show(<ReminderPage id={id} />)}
      />
      <Box style={styles.beneath}>
        <PassedHint quiet task={task} now={now} style={styles.note} />
        <ReminderNotice task={task} />
      </Box>

      <OptionRow
        testID="field-repeat"
        icon="repeat"
        title={t('schedule.repeat')}
        value={rule ? describeRepeat(rule) : t('schedule.rhythm.never')}
        tone={rule ? 'ink' : 'inkSoft'}
        onPress={() => sheet.show(<RepeatPage id={id} />)}
      />
      <Box style={styles.beneath}>
        <CatchUp {...editor} />
      </Box>
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  fields: { marginTop: space.md, borderTopWidth: 1, borderColor: colors.edge },
  // Lines up with the row's title, and ends the row with its rule.
  beneath: { paddingLeft: 32, borderBottomWidth: 1, borderColor: colors.edge },
  chips: { paddingBottom: space.sm },
  note: { paddingTop: 0, paddingBottom: space.sm },
}));
