import { addDays, dayInMonth, partsOf, sinceMonday, weekdayOf, type Day } from '@/calendar';

const WEEKS_SHOWN = 6;

export const range = (length: number): number[] => Array.from({ length }, (_, index) => index);

/** The first day of the month that is `count` months after this day's. */
export function monthOf(day: Day, count = 0): Day {
  const { year, month } = partsOf(day);
  return dayInMonth(year, month + count, 1);
}

export const weekFrom = (firstWeekday: number): number[] =>
  range(7).map((place) => (firstWeekday + place) % 7);

/** Always six weeks, so that the arrows stay under the thumb from month to month. */
export function weeksOf(month: Day, firstWeekday: number): Day[][] {
  const lead = (weekdayOf(month) - firstWeekday + 7) % 7;
  return range(WEEKS_SHOWN).map((week) => range(7).map((place) => addDays(month, 7 * week + place - lead)));
}

/** The first Monday after tomorrow, which has a shortcut of its own. */
export function nextWeek(today: Day): Day {
  const tomorrow = addDays(today, 1);
  return addDays(tomorrow, 7 - sinceMonday(weekdayOf(tomorrow)));
}
