import { daysBetween, weekdayOf, type Day } from '@/calendar';
import { formatDay, formatTime, formatWeekday } from '@/i18n';
import type { Task } from '@/tree';

function describeDay(day: Day, today: Day): string | null {
  const ahead = daysBetween(today, day);
  if (ahead === 0) return null;
  // A week from now has today's weekday, and would read as today.
  return ahead > 0 && ahead < 7 ? formatWeekday(weekdayOf(day)) : formatDay(day, today, 'short');
}

/** Only what the section's heading does not already say. */
export const describeWhen = ({ dueDate, dueTime }: Task, today: Day): string =>
  [dueDate && describeDay(dueDate, today), dueTime && formatTime(dueTime)].filter(Boolean).join('\n');
