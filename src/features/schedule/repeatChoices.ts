import {
  anchorRepeat,
  firstOccurrence,
  FREQUENCIES,
  MAX_INTERVAL,
  nextOccurrence,
  type Day,
  type LooseRepeat,
  type Repeat,
  type SchedulePatch,
} from '@/calendar';

export const RHYTHMS = ['never', ...FREQUENCIES] as const;
export type Rhythm = (typeof RHYTHMS)[number];

/** Daily and every N days are one rule under two names, told apart by the interval. */
function frequencyOf({ freq, interval }: Repeat): Repeat['freq'] {
  if (freq !== 'daily' && freq !== 'everyN') return freq;
  return interval === 1 ? 'daily' : 'everyN';
}

export const rhythmOf = (rule: Repeat | null): Rhythm => (rule ? frequencyOf(rule) : 'never');

/** Choosing the present rhythm again keeps its interval and anchors. */
export function withRhythm(rule: Repeat | null, rhythm: Rhythm): LooseRepeat | null {
  if (rhythm === rhythmOf(rule)) return rule;
  return rhythm === 'never' ? null : { freq: rhythm, interval: rhythm === 'everyN' ? 2 : 1 };
}

export const withInterval = (rule: Repeat, interval: number): Repeat => ({
  ...rule,
  interval,
  freq: frequencyOf({ ...rule, interval }),
});

/** Adds or removes a weekday, which makes any rule weekly. The last one stays. */
export function withWeekdayToggled(rule: Repeat | null, weekday: number): LooseRepeat {
  if (!rule?.weekdays) return { freq: 'weekly', weekdays: [weekday] };
  const others = rule.weekdays.filter((listed) => listed !== weekday);
  if (others.length === 0) return rule;
  return { ...rule, weekdays: rule.weekdays.includes(weekday) ? others : [...others, weekday].sort() };
}

/** For a task whose date comes from its repeat alone: the date follows the rule, and goes with it. */
export function startingFrom(today: Day, choice: LooseRepeat | null): SchedulePatch {
  const repeat = choice && anchorRepeat(choice, today);
  return { repeat, dueDate: repeat && firstOccurrence(repeat, today) };
}

export function readInterval(text: string): number | null {
  const interval = /^\d+$/.test(text) ? Number(text) : 0;
  return interval >= 1 && interval <= MAX_INTERVAL ? interval : null;
}

/** The due date and the ones after it. */
export function occurrences(rule: Repeat, due: Day, count: number): Day[] {
  const days: Day[] = [];
  for (let day = due; days.length < count; day = nextOccurrence(rule, day)) days.push(day);
  return days;
}
