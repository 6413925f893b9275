import { hasPassed, readReminder, type Schedule } from '@/calendar';
import { Hint } from '@/components';
import { t } from '@/i18n';
import { useMinute } from '@/state';
import { useEffect } from 'react';
import { Obstacle } from './Obstacle';
import { useReminders } from './RemindersProvider';

/** Says why the reminder of a task that is still being typed would not ring. */
export function BellNotice({ schedule: { reminderAt, repeat } }: { schedule: Schedule }) {
  const { prepare } = useReminders();
  const now = useMinute();
  const isSet = reminderAt !== null;
  // Asked now, a refusal can be shown beside the bell. After Return the bell has gone.
  useEffect(() => void (isSet && prepare()), [isSet, prepare]);
  if (!isSet) return null;
  const passed = !repeat && hasPassed(readReminder(reminderAt), now);
  return passed ? <Hint>{t('reminders.passed')}</Hint> : <Obstacle brief />;
}
