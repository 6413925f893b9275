import type { Day } from '@/calendar';
import { formatDue, t } from '@/i18n';
import type { Task } from '@/tree';
import type { RowLook } from './rowLook';

export const isOverdue = ({ done, dueDate }: Task, today: Day): boolean =>
  !done && dueDate !== null && dueDate < today;

/** What a screen reader says for a row. `where` is its level or its path. */
export const describeTask = (
  { task, doneChildren, childCount }: Pick<RowLook, 'task' | 'doneChildren' | 'childCount'>,
  where: string,
  today: Day,
): string =>
  [
    task.title,
    where,
    t(task.done ? 'common.row.done' : 'common.row.open'),
    childCount > 0 && t('common.row.progress', { done: doneChildren, total: childCount }),
    task.dueDate &&
      t(isOverdue(task, today) ? 'common.row.overdue' : 'common.row.due', {
        when: formatDue(task.dueDate, task.dueTime, today),
      }),
    task.repeatId && t('common.row.repeats'),
    task.reminderAt && t('common.row.reminder'),
    task.notes && t('common.row.notes'),
  ]
    .filter(Boolean)
    .join(', ');
