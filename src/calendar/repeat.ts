import { addDays, dayInMonth, partsOf, sinceMonday, weekdayOf, type Day } from './day';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly', 'everyN'] as const;
export const MAX_INTERVAL = 365;

export type Frequency = (typeof FREQUENCIES)[number];

export interface Repeat {
  readonly freq: Frequency;
  readonly interval: number;
  /** 0 is Sunday. */
  readonly weekdays: readonly number[] | null;
  readonly anchorDay: number | null;
  readonly anchorMonth: number | null;
}

export type LooseRepeat = Pick<Repeat, 'freq'> & Partial<Repeat>;

/** Takes from `day` whatever the frequency needs and lacks, and drops what it does not use. */
export function anchorRepeat(repeat: LooseRepeat, day: Day): Repeat {
  const { freq, interval = 1, weekdays, anchorDay, anchorMonth } = repeat;
  const { month, date } = partsOf(day);
  return {
    freq,
    interval,
    weekdays: freq !== 'weekly' ? null : weekdays?.length ? weekdays : [weekdayOf(day)],
    anchorDay: freq === 'monthly' || freq === 'yearly' ? (anchorDay ?? date) : null,
    anchorMonth: freq === 'yearly' ? (anchorMonth ?? month) : null,
  };
}

/** Follows a newly picked due date. A choice of several weekdays is the user's own, and stays. */
export const reanchorRepeat = ({ freq, interval, weekdays }: Repeat, day: Day): Repeat =>
  anchorRepeat({ freq, interval, weekdays: weekdays && weekdays.length > 1 ? weekdays : null }, day);

function daysToNextWeekday({ weekdays, interval }: Repeat, due: Day): number {
  const current = sinceMonday(weekdayOf(due));
  const listed = weekdays?.map(sinceMonday) ?? [current];
  const later = listed.filter((place) => place > current);
  return (later.length > 0 ? Math.min(...later) : 7 * interval + Math.min(...listed)) - current;
}

function addPeriods({ freq, anchorDay, anchorMonth }: Repeat, from: Day, count: number): Day {
  const { year, month, date } = partsOf(from);
  return freq === 'yearly'
    ? dayInMonth(year + count, anchorMonth ?? month, anchorDay ?? date)
    : dayInMonth(year, month + count, anchorDay ?? date);
}

export function nextOccurrence(repeat: Repeat, due: Day): Day {
  switch (repeat.freq) {
    case 'daily':
    case 'everyN':
      return addDays(due, repeat.interval);
    case 'weekly':
      return addDays(due, daysToNextWeekday(repeat, due));
    case 'monthly':
    case 'yearly':
      return addPeriods(repeat, due, repeat.interval);
  }
}

/** Where a new repeat starts: the first day that fits it, `from` included. */
export function firstOccurrence(repeat: Repeat, from: Day): Day {
  if (repeat.weekdays) {
    const current = weekdayOf(from);
    return addDays(from, Math.min(...repeat.weekdays.map((weekday) => (weekday - current + 7) % 7)));
  }
  if (repeat.anchorDay === null) return from;
  const inThisPeriod = addPeriods(repeat, from, 0);
  return inThisPeriod >= from ? inThisPeriod : addPeriods(repeat, from, 1);
}

/** The first occurrence from `today` on, keeping the rhythm that `due` is part of. */
export function caughtUp(repeat: Repeat, due: Day, today: Day): Day {
  let day = due;
  while (day < today) day = nextOccurrence(repeat, day);
  return day;
}

export const isSameRepeat = (a: Repeat, b: Repeat): boolean =>
  a.freq === b.freq &&
  a.interval === b.interval &&
  a.anchorDay === b.anchorDay &&
  a.anchorMonth === b.anchorMonth &&
  a.weekdays?.slice().sort().join() === b.weekdays?.slice().sort().join();
