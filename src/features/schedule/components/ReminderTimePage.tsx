import { readReminder, writeReminder } from '@/calendar';
import { sheet, SheetPage } from '@/components';
import { PassedHint } from '@/features/reminders';
import { t } from '@/i18n';
import { StyleSheet } from 'react-native';
import { DateTimePicker } from '../pickers/DateTimePicker';
import { reminderAtTime, reminderOnDay } from '../reminderChoices';
import type { ScheduleEditor } from '../useSchedule';
import { PageButtons } from './PageButtons';

export function ReminderTimePage({ task, color, now, today, change }: ScheduleEditor) {
  const clock = task.reminderAt === null ? null : readReminder(task.reminderAt);

  const clear = () => {
    change({ reminderAt: null });
    sheet.back();
  };
  const clearings = [{ label: t('common.clear'), disabled: !clock, onPress: clear }];

  return (
    <SheetPage title={t('schedule.reminder')} footer={<PageButtons color={color} clearings={clearings} />}>
      {/* Above the picker, where it moves nothing under the thumb: the sheet grows upwards. */}
      <PassedHint task={task} now={now} style={styles.hint} />
      <DateTimePicker
        needsTime
        day={clock && clock.day}
        time={clock && clock.time}
        today={today}
        color={color}
        onPickDay={(day) => change({ reminderAt: writeReminder(reminderOnDay(task, day, now)) })}
        onPickTime={(time) => change({ reminderAt: writeReminder(reminderAtTime(task, time, now)) })}
      />
    </SheetPage>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: 0, paddingBottom: 10 } });
