import { dayOf, hasPassed, readReminder, wallClockOf } from '@/calendar';
import { Hint } from '@/components';
import { formatDue, t } from '@/i18n';
import { useTaskState } from '@/state';
import type { Task } from '@/tree';
import type { ComponentProps } from 'react';
import { nextRing } from '../rings';

interface Props extends Omit<ComponentProps<typeof Hint>, 'children'> {
  task: Task;
  now: Date;
}

/** Says that a reminder's time has passed and, if a repeat brings it back, when it rings next. */
export function PassedHint({ task, now, ...look }: Props) {
  const next = useTaskState(({ tree }) => {
    const date = nextRing(tree, tree.tasks.get(task.id), now);
    return date && wallClockOf(date);
  });
  if (!task.reminderAt || task.done || !hasPassed(readReminder(task.reminderAt), now)) return null;
  if (!next) return <Hint {...look}>{t('reminders.passed')}</Hint>;
  return (
    <Hint {...look} quiet>
      {t('reminders.passedUntil', { when: formatDue(next.day, next.time, dayOf(now)) })}
    </Hint>
  );
}
