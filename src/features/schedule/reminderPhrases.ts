import { MINUTES_PER_DAY, readReminder, type Time } from '@/calendar';
import { formatDue, t } from '@/i18n';
import { chosenOffset } from './reminderChoices';
import type { ScheduleEditor } from './useSchedule';

const UNITS = [
  ['weeks', 7 * MINUTES_PER_DAY],
  ['days', MINUTES_PER_DAY],
  ['hours', 60],
  ['minutes', 1],
] as const;

export function describeOffset(minutes: number, dueTime: Time | null): string {
  if (minutes === 0) return t(dueTime ? 'schedule.offset.atTime' : 'schedule.offset.onDay');
  const [unit, length] = UNITS.find(([, size]) => minutes % size === 0)!;
  return t(`schedule.offset.${unit}`, { count: minutes / length });
}

/** "1 hour before" where it counts back from a due time; else the moment itself. */
export function describeReminder({ schedule, visit, today }: ScheduleEditor): string {
  if (!schedule.reminderAt) return t('schedule.none');
  const offset = chosenOffset(schedule, visit);
  if (offset !== null && schedule.dueTime) return describeOffset(offset, schedule.dueTime);
  const { day, time } = readReminder(schedule.reminderAt);
  return formatDue(day, time, today);
}
