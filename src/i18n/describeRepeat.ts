import { dayInMonth, sinceMonday, type Repeat } from '@/calendar';
import { formatDay, formatWeekday } from './dates';
import { t } from './setup';

const WEEKS = ['first', 'second', 'third', 'fourth'] as const;
const ENDINGS = ['st', 'nd', 'rd'] as const;
const A_LEAP_YEAR = 2024;

/** "second", "last". */
export const describeWeekOfMonth = (week: number): string => t(`repeat.week.${WEEKS[week - 1] ?? 'last'}`);

/** "31st". Hermes has no `Intl.PluralRules` to pick the ending. */
export function describeDayOfMonth(date: number): string {
  const ending = date > 10 && date < 20 ? undefined : ENDINGS[(date % 10) - 1];
  return t(`repeat.ordinal.${ending ?? 'th'}`, { date });
}

/** "Weekdays", "Every 2 weeks on Mon, Thu", "Monthly on the last Friday", "Yearly on 29 Feb". */
export function describeRepeat(repeat: Repeat): string {
  const { freq, interval, weekdays, anchorDay, anchorMonth, weekOfMonth } = repeat;
  const rhythm = t(`repeat.${freq === 'everyN' ? 'daily' : freq}`, { count: interval });
  if (anchorDay !== null) {
    if (anchorMonth === null) return t('repeat.onDate', { rhythm, date: describeDayOfMonth(anchorDay) });
    const day = dayInMonth(A_LEAP_YEAR, anchorMonth, anchorDay);
    return t('repeat.onDays', { rhythm, days: formatDay(day, day, 'short') });
  }
  if (!weekdays) return rhythm;
  if (weekOfMonth !== undefined) {
    const weekday = formatWeekday(weekdays[0]!, 'long');
    return t('repeat.onWeekday', { rhythm, week: describeWeekOfMonth(weekOfMonth), weekday });
  }
  const inOrder = weekdays.slice().sort((a, b) => sinceMonday(a) - sinceMonday(b));
  if (interval === 1 && inOrder.join('') === '12345') return t('repeat.weekdays');
  return t('repeat.onDays', { rhythm, days: inOrder.map((day) => formatWeekday(day)).join(', ') });
}
