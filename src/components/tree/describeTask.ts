import type { Day } from '@/calendar';
import { formatDue, t } from '@/i18n';
import type { Task } from '@/tree';
import type { RowLook } from './rowLook';

export const isOverdue = ({ done, dueDate }: Task, today: Day): boolean =>
  !done && dueDate !== null && dueDate < today;

type Described = Pick<RowLook, 'task' | 'doneChildren' | 'childCount'> & { depth?: number };

/**
 * What a screen reader says for a row. It opens with the words on screen, in their order, since
 * those are what someone using voice control will say. `lines` are any shown under the title.
 */
export const describeTask = (
  { task, depth, doneChildren, childCount }: Described,
  today: Day,
  lines: (string | undefined)[] = [],
): string =>
  [
    task.title,
    ...lines,
    task.dueDate && formatDue(task.dueDate, task.dueTime, today),
    isOverdue(task, today) && t('common.row.overdue'),
    depth !== undefined && t('common.row.level', { level: depth + 1 }),
    t(task.done ? 'common.row.done' : 'common.row.open'),
    childCount > 0 && t('common.row.progress', { done: doneChildren, total: childCount }),
    task.repeatId && t('common.row.repeats'),
    task.reminderAt && t('common.row.reminder'),
    task.notes && t('common.row.notes'),
  ]
    .filter(Boolean)
    .join(', ');
