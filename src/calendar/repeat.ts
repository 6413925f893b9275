import { addDays, partsOf, weekdayOf, type Day } from './day';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly', 'everyN'] as const;
export const MAX_INTERVAL = 365;
export const LAST_WEEK = -1;
export const WEEKS_OF_MONTH = [1, 2, 3, 4, LAST_WEEK] as const;

export type Frequency = (typeof FREQUENCIES)[number];

/** The optional keys are absent unless they are in use. */
export interface Repeat {
  readonly freq: Frequency;
  readonly interval: number;
  /** 0 is Sunday. */
  readonly weekdays: readonly number[] | null;
  readonly anchorDay: number | null;
  readonly anchorMonth: number | null;
  /** Puts a monthly rule on the first to fourth, or last, of its one weekday. */
  readonly weekOfMonth?: number;
  /** The rule's own date for the present occurrence, while that has been moved to another. */
  readonly movedFrom?: Day;
}

export type LooseRepeat = Pick<Repeat, 'freq'> & Partial<Repeat>;

/** Daily and every-N rules count on from wherever the task is due. */
export const countsDays = ({ freq }: LooseRepeat): boolean => freq === 'daily' || freq === 'everyN';

/** What a day can be called: the 24th of a 30-day month is both its fourth and its last such weekday. */
export function weeksOfMonthOf(day: Day): number[] {
  const { month, date } = partsOf(day);
  const isLast = partsOf(addDays(day, 7)).month !== month;
  return WEEKS_OF_MONTH.filter((week) => (week === LAST_WEEK ? isLast : week === Math.ceil(date / 7)));
}

/** Takes from `day` whatever the frequency needs and lacks, and drops what it does not use. */
export function anchorRepeat(repeat: LooseRepeat, day: Day): Repeat {
  const { freq, interval = 1, weekdays, anchorDay, anchorMonth, weekOfMonth } = repeat;
  const movedFrom = countsDays(repeat) || repeat.movedFrom === day ? undefined : repeat.movedFrom;
  const { month, date } = partsOf(movedFrom ?? day);
  const onWeekday = freq === 'monthly' && weekOfMonth !== undefined;
  const hasWeekdays = freq === 'weekly' || onWeekday;
  const days = !hasWeekdays ? null : weekdays?.length ? weekdays : [weekdayOf(movedFrom ?? day)];
  return {
    freq,
    interval,
    weekdays: days && onWeekday ? days.slice(0, 1) : days,
    anchorDay: hasWeekdays || countsDays(repeat) ? null : (anchorDay ?? date),
    anchorMonth: freq === 'yearly' ? (anchorMonth ?? month) : null,
    ...(onWeekday && { weekOfMonth }),
    ...(movedFrom && { movedFrom }),
  };
}

/** The rule with the occurrence that fell on `from` falling on `to` for good. Other weekdays stay. */
export function reanchorRepeat(
  { freq, interval, weekdays, weekOfMonth }: Repeat,
  from: Day,
  to: Day,
): Repeat {
  if (weekOfMonth !== undefined) {
    const weeks = weeksOfMonthOf(to);
    return anchorRepeat(
      { freq, interval, weekOfMonth: weeks.includes(weekOfMonth) ? weekOfMonth : weeks[0] },
      to,
    );
  }
  const [left, taken] = [weekdayOf(from), weekdayOf(to)];
  const others =
    weekdays && weekdays.length > 1 ? weekdays.filter((day) => day !== left && day !== taken) : [];
  return anchorRepeat({ freq, interval, weekdays: [...others, taken].sort() }, to);
}

/** Whether they name the same days. Where the present occurrence has been moved is no part of that. */
export const isSameRepeat = (a: Repeat, b: Repeat): boolean =>
  a.freq === b.freq &&
  a.interval === b.interval &&
  a.anchorDay === b.anchorDay &&
  a.anchorMonth === b.anchorMonth &&
  a.weekOfMonth === b.weekOfMonth &&
  a.weekdays?.slice().sort().join() === b.weekdays?.slice().sort().join();
