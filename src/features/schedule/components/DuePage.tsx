import { sheet, SheetPage } from '@/components';
import { t } from '@/i18n';
import type { Change, Id } from '@/tree';
import { DateTimePicker } from '../pickers/DateTimePicker';
import { useSchedule } from '../useSchedule';
import { MoveQuestion } from './MoveQuestion';
import { PageButtons } from './PageButtons';

/** Names whatever went with the date, which the user may not expect. */
function describeClearing({ tasks, repeats }: Change): string | null {
  const lostReminder = tasks.some(({ before, after }) => before?.reminderAt && !after?.reminderAt);
  if (repeats.length > 0) return t(lostReminder ? 'schedule.cleared.both' : 'schedule.cleared.repeat');
  return lostReminder ? t('schedule.cleared.reminder') : null;
}

export function DuePage({ id }: { id: Id }) {
  const editor = useSchedule(id);
  if (!editor) return null;
  const { schedule, color, today, change } = editor;
  const { dueDate, dueTime } = schedule;

  const clearDate = () => {
    change({ dueDate: null }, { announce: describeClearing });
    sheet.back();
  };
  const clearings = [
    { label: t('schedule.clearDate'), disabled: !dueDate, onPress: clearDate },
    { label: t('schedule.clearTime'), disabled: !dueTime, onPress: () => change({ dueTime: null }) },
  ];

  return (
    <SheetPage title={t('schedule.due')} footer={<PageButtons color={color} clearings={clearings} />}>
      {/* Above the picker, where it moves nothing under the thumb: the sheet grows upwards. */}
      <MoveQuestion {...editor} />
      <DateTimePicker
        day={dueDate}
        time={dueTime}
        today={today}
        color={color}
        onPickDay={(day) => change({ dueDate: day })}
        onPickTime={(time) => change({ dueTime: time })}
      />
    </SheetPage>
  );
}
