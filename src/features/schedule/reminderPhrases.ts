import { readReminder, type Day, type Time } from '@/calendar';
import { formatDue, t } from '@/i18n';
import type { Task } from '@/tree';
import { offsetOf, type Offset } from './reminderChoices';

export function describeOffset({ unit, count }: Offset, dueTime: Time | null): string {
  if (count > 0) return t(`schedule.offset.${unit}`, { count });
  return t(dueTime ? 'schedule.offset.atTime' : 'schedule.offset.onDay');
}

/** "1 hour before" where there is a time to count back from; else the moment itself. */
export function describeReminder(task: Task, today: Day): string {
  if (!task.reminderAt) return t('schedule.none');
  const offset = offsetOf(task);
  if (offset && task.dueTime) return describeOffset(offset, task.dueTime);
  const { day, time } = readReminder(task.reminderAt);
  return formatDue(day, time, today);
}
