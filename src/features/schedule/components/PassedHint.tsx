import { readReminder } from '@/calendar';
import { Hint } from '@/components';
import { t } from '@/i18n';
import type { Task } from '@/tree';
import type { ComponentProps } from 'react';
import { hasPassed } from '../reminderChoices';

interface Props extends Omit<ComponentProps<typeof Hint>, 'children'> {
  task: Task;
  now: Date;
}

export function PassedHint({ task, now, ...look }: Props) {
  if (!task.reminderAt || task.done || !hasPassed(readReminder(task.reminderAt), now)) return null;
  return <Hint {...look}>{t('schedule.passedDetail')}</Hint>;
}
