import type { Schedule } from '@/calendar';
import { Hint } from '@/components';
import { t } from '@/i18n';
import { useMinute } from '@/state';
import { useStore } from 'zustand';
import { ringsAt } from '../upcoming';
import { useReminders } from './RemindersProvider';

/** Says why the reminder of a task that is still being typed would not ring. */
export function BellNotice({ schedule: { reminderAt, repeat } }: { schedule: Schedule }) {
  const { permission } = useStore(useReminders().status);
  const now = useMinute();
  if (reminderAt === null) return null;
  if (permission === 'denied') return <Hint>{t('reminders.off')}</Hint>;
  return !repeat && ringsAt(reminderAt) <= now && <Hint>{t('reminders.passed')}</Hint>;
}
