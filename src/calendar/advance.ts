import { addDays, dayInMonth, daysBetween, partsOf, type Day } from './day';
import { editSchedule } from './editSchedule';
import type { Repeat } from './repeat';
import { carryReminder, type Schedule } from './schedule';
import { readReminder, type WallClock } from './time';

/** How far a rule went, from one of its own dates to another. */
export interface Stride {
  readonly unit: 'days' | 'months';
  readonly count: number;
}

export function strideOf({ anchorDay, movedFrom }: Repeat, due: Day, to: Day): Stride {
  const from = movedFrom ?? due;
  if (anchorDay === null) return { unit: 'days', count: daysBetween(from, to) };
  const [start, end] = [partsOf(from), partsOf(to)];
  return { unit: 'months', count: 12 * (end.year - start.year) + end.month - start.month };
}

/** A repeating task on another of its rule's dates, which ends any move of the occurrence before it. */
export const advanceTo = (schedule: Schedule, dueDate: Day, now: WallClock): Schedule =>
  editSchedule(schedule, { dueDate, fromNowOn: true }, now);

/** A plain step of a repeating task, moved as far as that task's rule went. */
export function followStride(
  { anchorDay, movedFrom, ...schedule }: Schedule,
  { unit, count }: Stride,
): Schedule {
  const { dueDate, reminderAt } = schedule;
  const from = dueDate ?? (reminderAt && readReminder(reminderAt).day);
  if (!from) return schedule;
  const { year, month, date } = partsOf(movedFrom ?? from);
  const ownDay = anchorDay ?? date;
  const to = unit === 'days' ? addDays(movedFrom ?? from, count) : dayInMonth(year, month + count, ownDay);
  const moved = { ...schedule, dueDate: dueDate && to, reminderAt: carryReminder(reminderAt, from, to) };
  return unit === 'months' && partsOf(to).date < ownDay ? { ...moved, anchorDay: ownDay } : moved;
}
