import { addDays, type Day } from './day';
import {
  anchorRepeat,
  isSameRepeat,
  reanchorRepeat,
  type Frequency,
  type LooseRepeat,
  type Repeat,
} from './repeat';
import { carryReminder, isOffItsRule, reminderOffsetOf, type Schedule } from './schedule';
import { firstOccurrence, lastOccurrenceBy, nearestOccurrence } from './series';
import { addMinutes, dueClock, readReminder, writeReminder, type Time, type WallClock } from './time';

/** A field that is left out keeps its value, or follows the others; null clears it. */
export interface SchedulePatch {
  readonly dueDate?: Day | null;
  readonly dueTime?: Time | null;
  /** A time picked by hand, which makes the reminder fixed. */
  readonly reminderAt?: string | null;
  /** Minutes before the due time, which makes the reminder relative. */
  readonly remindBefore?: number;
  readonly repeat?: LooseRepeat | null;
  /** Makes the rule follow the due date. Without it, a new date moves just this occurrence. */
  readonly fromNowOn?: boolean;
}

/** What a run of edits remembers, so that a step on the way does not change what the user meant. */
export interface ScheduleVisit {
  /** The gap that a relative reminder keeps. Null for a fixed one. */
  readonly reminderOffset: number | null;
  /** The reminder was set before there was a date, and stays put however many taps the date takes. */
  readonly reminderCameFirst: boolean;
  /** Of the rule that the task came with. Any other rule was made in this visit, and follows the date. */
  readonly oldFrequency: Frequency | null;
  /** No date has been picked: any that there is comes from the rule or the time, and follows them. */
  readonly undated: boolean;
  /** Where a run of rule edits set out from. Each is measured from here, so trying one out costs nothing. */
  readonly beforeRuleEdits: Schedule | null;
  /** A date was picked, and nothing has said yet whether the rule goes with it. */
  readonly moveIsOpen: boolean;
}

export const startVisit = (schedule: Schedule): ScheduleVisit => ({
  reminderOffset: reminderOffsetOf(schedule),
  reminderCameFirst: schedule.dueDate === null,
  oldFrequency: schedule.repeat?.freq ?? null,
  undated: schedule.dueDate === null,
  beforeRuleEdits: null,
  moveIsOpen: false,
});

const editsOnlyRule = ({ repeat, ...others }: SchedulePatch): boolean =>
  repeat !== undefined && Object.keys(others).length === 0;

/** The visit once `patch` has been applied to `before`. */
export function visitAfter(visit: ScheduleVisit, before: Schedule, patch: SchedulePatch): ScheduleVisit {
  if (editsOnlyRule(patch)) {
    return { ...visit, beforeRuleEdits: visit.beforeRuleEdits ?? before, moveIsOpen: false };
  }
  const setsReminder = Boolean(patch.reminderAt) || patch.remindBefore !== undefined;
  const clearsDate = patch.dueDate === null;
  // A reminder that is chosen beside a date relies on that date.
  const settlesDate = Boolean(patch.dueDate) || (setsReminder && before.dueDate !== null);
  return {
    reminderOffset: setsReminder ? (patch.remindBefore ?? null) : visit.reminderOffset,
    reminderCameFirst: clearsDate || (setsReminder ? before.dueDate === null : visit.reminderCameFirst),
    oldFrequency: clearsDate || before.repeat?.freq !== visit.oldFrequency ? null : visit.oldFrequency,
    undated: clearsDate || (visit.undated && !settlesDate),
    beforeRuleEdits: null,
    moveIsOpen: patch.fromNowOn === undefined && (visit.moveIsOpen || Boolean(patch.dueDate)),
  };
}

/** Whether to ask "Just this time" or "From now on". Until the answer, the move is just this time. */
export const asksAboutMove = (schedule: Schedule, visit: ScheduleVisit): boolean =>
  visit.moveIsOpen && isOffItsRule(schedule);

type Timing = Pick<Schedule, 'dueDate' | 'repeat'>;

const canFallOn = (repeat: Repeat, day: Day): boolean => firstOccurrence(repeat, day) === day;

/** For a task with no date: the first day on which its time, its rule and its reminder can all happen. */
function firstTiming(
  loose: LooseRepeat | null,
  time: Time | null,
  reminderAt: string | null,
  now: WallClock,
): Timing {
  const soonest = time && time <= now.time ? addDays(now.day, 1) : now.day;
  if (!loose) return { dueDate: time && soonest, repeat: null };
  const reminderDay = reminderAt ? readReminder(reminderAt).day : now.day;
  const waits = reminderDay > now.day;
  const repeat = anchorRepeat(loose, waits ? reminderDay : now.day);
  return { dueDate: firstOccurrence(repeat, waits ? reminderDay : soonest), repeat };
}

function withRuleEdited(due: Day, old: Repeat | null, loose: LooseRepeat, today: Day): Timing {
  const repeat = anchorRepeat({ ...loose, movedFrom: undefined }, due);
  if (old && isSameRepeat(old, repeat)) return { dueDate: due, repeat: anchorRepeat(old, due) };
  // An occurrence that was moved stays moved, as long as the rule still has the date that it came from.
  if (old?.movedFrom && old.freq === repeat.freq && canFallOn(repeat, old.movedFrom)) {
    return { dueDate: due, repeat: { ...repeat, movedFrom: old.movedFrom } };
  }
  return { dueDate: nearestOccurrence(repeat, due, today), repeat };
}

function ruleAfterMove(rule: Repeat, from: Day, to: Day, patch: SchedulePatch, visit: ScheduleVisit): Repeat {
  const movedFrom = rule.movedFrom ?? from;
  const follows = patch.fromNowOn || (rule.freq !== visit.oldFrequency && from !== to);
  if (!follows) return anchorRepeat({ ...rule, movedFrom }, to);
  // Several weekdays that were picked a moment ago are the user's own, and the date only starts them.
  const keepsDays = canFallOn(rule, to) || (!patch.fromNowOn && (rule.weekdays?.length ?? 0) > 1);
  return keepsDays
    ? anchorRepeat({ ...rule, movedFrom: undefined }, to)
    : reanchorRepeat(rule, movedFrom, to);
}

function timingAfter(before: Schedule, patch: SchedulePatch, now: WallClock, visit: ScheduleVisit): Timing {
  const { dueTime = before.dueTime, reminderAt = before.reminderAt, repeat = before.repeat } = patch;
  if (patch.dueDate === null) return { dueDate: null, repeat: null };
  // A repeat that started on its reminder's day stays there, whatever time it is given.
  const restarts = patch.repeat !== undefined || (patch.dueTime && !(repeat && reminderAt));
  const dueDate = patch.dueDate ?? (visit.undated && restarts ? null : before.dueDate);
  if (!dueDate) return firstTiming(repeat, dueTime, visit.reminderOffset === null ? reminderAt : null, now);
  if (!repeat) return { dueDate, repeat };
  if (!patch.repeat && before.repeat && before.dueDate) {
    return { dueDate, repeat: ruleAfterMove(before.repeat, before.dueDate, dueDate, patch, visit) };
  }
  if (patch.dueDate) return { dueDate, repeat: anchorRepeat(repeat, dueDate) };
  return withRuleEdited(dueDate, before.repeat, repeat, now.day);
}

/**
 * The day that a reminder moves on from. One that was set on a later occurrence waits for the task
 * to reach it: kept that far ahead, it would be out of reach of anyone who ticks on time.
 * So does one that is still to ring for a late task, when that task is `replanned`.
 */
function departureOf(
  { dueDate, repeat }: Schedule,
  reminderDay: Day,
  to: Day,
  replanned: boolean,
): Day | null {
  if (!dueDate || to <= dueDate) return dueDate;
  const own = replanned ? reminderDay : repeat ? lastOccurrenceBy(repeat, dueDate, reminderDay) : dueDate;
  return own < to ? own : to;
}

function reminderAfter(
  before: Schedule,
  { dueDate, dueTime, repeat }: Omit<Schedule, 'reminderAt'>,
  patch: SchedulePatch,
  visit: ScheduleVisit,
  today: Day,
): string | null {
  if (patch.reminderAt !== undefined) return patch.reminderAt;
  const { reminderAt } = before;
  const offset = patch.remindBefore ?? (reminderAt === null ? null : visit.reminderOffset);
  if (!dueDate) return offset === null ? reminderAt : null;
  const measured = patch.remindBefore !== undefined || (dueTime !== null && dueTime !== before.dueTime);
  if (offset !== null && measured) return writeReminder(addMinutes(dueClock(dueDate, dueTime), -offset));
  if (!reminderAt || (visit.reminderCameFirst && !repeat)) return reminderAt;
  const { day } = readReminder(reminderAt);
  const replanned = !patch.fromNowOn && before.dueDate !== null && before.dueDate < today && day >= today;
  // A rule that brings the first date takes the reminder to that date.
  return carryReminder(
    reminderAt,
    departureOf(before, day, dueDate, replanned) ?? patch.dueDate ?? day,
    dueDate,
  );
}

/** The one place that decides what happens to a date, time, reminder and rule when any of them changes. */
export function editSchedule(
  schedule: Schedule,
  patch: SchedulePatch,
  now: WallClock,
  visit = startVisit(schedule),
): Schedule {
  const before = visit.beforeRuleEdits && editsOnlyRule(patch) ? visit.beforeRuleEdits : schedule;
  const { dueDate, repeat } = timingAfter(before, patch, now, visit);
  const dueTime = dueDate && (patch.dueTime === undefined ? before.dueTime : patch.dueTime);
  const reminderAt = reminderAfter(before, { dueDate, dueTime, repeat }, patch, visit, now.day);
  const keepsDay = (dueDate ?? reminderAt) === (before.dueDate ?? before.reminderAt);
  const after = { dueDate, dueTime, reminderAt, repeat };
  return keepsDay ? { ...before, ...after } : after;
}
