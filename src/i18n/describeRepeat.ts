import { sinceMonday, type Repeat } from '@/calendar';
import { formatWeekday } from './dates';
import { t } from './setup';

/** "Monthly", "Weekdays", "Every 2 weeks on Mon, Fri". */
export function describeRepeat({ freq, interval, weekdays }: Repeat): string {
  const rhythm = t(`repeat.${freq === 'everyN' ? 'daily' : freq}`, { count: interval });
  if (!weekdays) return rhythm;
  const inOrder = weekdays.slice().sort((a, b) => sinceMonday(a) - sinceMonday(b));
  if (interval === 1 && inOrder.join('') === '12345') return t('repeat.weekdays');
  return t('repeat.onDays', { rhythm, days: inOrder.map((day) => formatWeekday(day)).join(', ') });
}
