import {
  countsDays,
  FREQUENCIES,
  MAX_INTERVAL,
  nextOccurrence,
  partsOf,
  weekdayOf,
  weeksOfMonthOf,
  type Day,
  type LooseRepeat,
  type Repeat,
} from '@/calendar';
import { range } from './days';

export const RHYTHMS = ['never', ...FREQUENCIES] as const;
export type Rhythm = (typeof RHYTHMS)[number];

/** Daily and every N days are one rule under two names, told apart by the interval. */
function frequencyOf(rule: Repeat): Repeat['freq'] {
  if (!countsDays(rule)) return rule.freq;
  return rule.interval === 1 ? 'daily' : 'everyN';
}

export const rhythmOf = (rule: Repeat | null): Rhythm => (rule ? frequencyOf(rule) : 'never');

/** Choosing a rule's own rhythm keeps its interval and anchors. */
export function withRhythm(rule: Repeat | null, rhythm: Rhythm): LooseRepeat | null {
  if (rhythm === rhythmOf(rule)) return rule;
  return rhythm === 'never' ? null : { freq: rhythm, interval: rhythm === 'everyN' ? 2 : 1 };
}

export const withInterval = (rule: Repeat, interval: number): Repeat => ({
  ...rule,
  interval,
  freq: frequencyOf({ ...rule, interval }),
});

/** Adds or removes a weekday. The last one stays. */
export function withWeekdayToggled(rule: Repeat, weekday: number): Repeat {
  const listed = rule.weekdays ?? [];
  const weekdays = listed.includes(weekday) ? listed.filter((day) => day !== weekday) : [...listed, weekday];
  return weekdays.length === 0 ? rule : { ...rule, weekdays: weekdays.sort() };
}

/** The two kinds of monthly rule. Whichever this one is not takes its values from `day`. */
export const monthlyChoices = ({ freq, interval, anchorDay, weekdays, weekOfMonth }: Repeat, day: Day) => ({
  byDate: { freq, interval, anchorDay: anchorDay ?? partsOf(day).date },
  byWeekday: {
    freq,
    interval,
    weekOfMonth: weekOfMonth ?? weeksOfMonthOf(day)[0]!,
    weekdays: [weekdays?.[0] ?? weekdayOf(day)] as const,
  },
});

export function readInterval(text: string): number | null {
  const interval = /^\d+$/.test(text) ? Number(text) : 0;
  return interval >= 1 && interval <= MAX_INTERVAL ? interval : null;
}

/** The due date and the ones after it. */
export const occurrences = (rule: Repeat, due: Day, count: number): Day[] =>
  range(count).map((ticks) => (ticks === 0 ? due : nextOccurrence(rule, due, ticks)));
