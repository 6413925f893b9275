import { sheet, SheetPage } from '@/components';
import { t } from '@/i18n';
import type { Id } from '@/tree';
import { dayForTime } from '../days';
import { DateTimePicker } from '../pickers/DateTimePicker';
import { useSchedule } from '../useSchedule';
import { PageButtons } from './PageButtons';

export function DuePage({ id }: { id: Id }) {
  const schedule = useSchedule(id);
  if (!schedule) return null;
  const { task, rule, color, now, today, change } = schedule;
  const { dueDate, dueTime } = task;

  const clearDate = () => {
    // The repeat goes with the date, which the user may not expect.
    change({ dueDate: null }, { announce: () => rule && t('schedule.clearedWithRepeat') });
    sheet.back();
  };
  const clearings = [
    { label: t('schedule.clearDate'), disabled: !dueDate, onPress: clearDate },
    { label: t('schedule.clearTime'), disabled: !dueTime, onPress: () => change({ dueTime: null }) },
  ];

  return (
    <SheetPage title={t('schedule.due')} footer={<PageButtons clearings={clearings} />}>
      <DateTimePicker
        day={dueDate}
        time={dueTime}
        today={today}
        color={color}
        onPickDay={(day) => change({ dueDate: day })}
        onPickTime={(time) => change({ dueDate: dueDate ?? dayForTime(time, now), dueTime: time })}
      />
    </SheetPage>
  );
}
