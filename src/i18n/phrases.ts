import { sinceMonday, type Repeat } from '@/calendar';
import { LIMITS, type Refusal } from '@/tree';
import { formatWeekday } from './dates';
import { t } from './setup';

/** The start of a title, for a message that has to stay short. */
export function excerpt(text: string, length = 40): string {
  const characters = Array.from(text);
  return characters.length > length
    ? `${characters
        .slice(0, length - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

export const explain = ({ refused }: Refusal): string => t(`common.refused.${refused}`, LIMITS);

/** "Monthly", "Weekdays", "Every 2 weeks on Mon, Fri". */
export function describeRepeat({ freq, interval, weekdays }: Repeat): string {
  const rhythm = t(`common.repeat.${freq === 'everyN' ? 'daily' : freq}`, { count: interval });
  if (!weekdays) return rhythm;
  const inOrder = weekdays.slice().sort((a, b) => sinceMonday(a) - sinceMonday(b));
  if (interval === 1 && inOrder.join('') === '12345') return t('common.repeat.weekdays');
  return t('common.repeat.onDays', { rhythm, days: inOrder.map((day) => formatWeekday(day)).join(', ') });
}
