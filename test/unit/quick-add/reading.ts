import { dateStyleOf, readQuickAdd } from '@/features/quick-add/grammar';
import { NOW } from '../../support/plans';

const styles = {};

export const read = (text, { locale = 'en-US', now = NOW, kept = [] } = {}) =>
  readQuickAdd(text, { now, dateStyle: (styles[locale] ??= dateStyleOf(locale)), kept });

/** A reading in one line: "Title | 03-09 09:00 weekly/2 1,3". The year 2026 and an interval of 1 are left out. */
export function summary({ title, dueDate, dueTime, repeat }) {
  const rule = repeat && [
    repeat.interval > 1 ? `${repeat.freq}/${repeat.interval}` : repeat.freq,
    repeat.weekdays?.join(),
    repeat.anchorMonth,
    repeat.anchorDay,
  ];
  const when = [dueDate?.replace('2026-', ''), dueTime, rule].flat().filter(Boolean).join(' ');
  return when ? `${title} | ${when}` : title;
}
