import { followStride, strideOf } from './advance';
import { addDays, daysBetween, type Day } from './day';
import type { Repeat } from './repeat';
import type { Schedule } from './schedule';
import { lastOccurrenceBy, laterOccurrences } from './series';
import { readReminder, type WallClock } from './time';

/** The rule that brings a task back, and where it stands: its own, or that of the task it is a step of. */
export interface Round {
  readonly repeat: Repeat;
  readonly dueDate: Day;
}

/** A step keeps its day of the month, so its distance from the rule's date varies by less than this. */
const MONTH_SLACK_DAYS = 7;
const HORIZON_DAYS = 5 * 366;

/**
 * When a reminder rings, from a day on, if nothing is ticked: at its own time, and then wherever
 * each tick would have taken it over the next few years.
 */
export function* ringsFrom(schedule: Schedule, round: Round | null, from: Day): Generator<WallClock, void> {
  if (!schedule.reminderAt) return;
  const { day: first, time } = readReminder(schedule.reminderAt);
  if (first >= from) yield { day: first, time };
  if (!round) return;

  const { repeat, dueDate } = round;
  const origin = schedule.repeat ? lastOccurrenceBy(repeat, dueDate, first) : (repeat.movedFrom ?? dueDate);
  const putOffBy =
    schedule.movedFrom && schedule.dueDate ? daysBetween(schedule.movedFrom, schedule.dueDate) : 0;
  const gap = daysBetween(origin, first) - putOffBy;
  const keepsOwnDay = !schedule.repeat && repeat.anchorDay !== null;
  const start = addDays(from, -gap - (keepsOwnDay ? MONTH_SLACK_DAYS : 0));
  for (const occurrence of laterOccurrences(repeat, dueDate, start, addDays(start, HORIZON_DAYS))) {
    const day = keepsOwnDay
      ? readReminder(followStride(schedule, strideOf(repeat, dueDate, occurrence)).reminderAt!).day
      : addDays(occurrence, gap);
    if (day > first && day >= from) yield { day, time };
  }
}
