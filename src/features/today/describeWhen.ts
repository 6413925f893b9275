import type { Day } from '@/calendar';
import { formatDay, formatTime } from '@/i18n';
import type { Task } from '@/tree';

/** Only what the heading above the task does not already say. */
export const describeWhen = ({ dueDate, dueTime }: Task, today: Day): string =>
  [dueDate && dueDate < today && formatDay(dueDate, today, 'short'), dueTime && formatTime(dueTime)]
    .filter(Boolean)
    .join(', ');
