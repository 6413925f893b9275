import {
  addDays,
  anchorRepeat,
  firstOccurrence,
  type Day,
  type LooseRepeat,
  type Repeat,
  type Time,
  type WallClock,
} from '@/calendar';
import type { Phrase } from './phrases';
import type { NamedTime } from './rule';

export interface Schedule {
  dueDate: Day | null;
  dueTime: Time | null;
  repeat: Repeat | null;
}

const LAST_MINUTE: Time = '23:59';

/** "At 8" is in the morning, but not beside "tonight" or "Friday evening". */
function settleTime({ time, either, endsDay }: NamedTime, phrases: readonly Phrase[]): Time {
  if (phrases.length === 1) return time;
  if (endsDay) return LAST_MINUTE;
  const mentions = (part: RegExp) => phrases.some(({ words }) => part.test(words));
  if (either && mentions(/morning/i)) return either.am;
  return either && mentions(/afternoon|evening|(?<!fort)night/i) ? either.pm : time;
}

/** Joins at most one phrase of each kind. */
export function scheduleOf(phrases: readonly Phrase[], now: WallClock): Schedule {
  let day: Day | null = null;
  let dueTime: Time | null = null;
  let loose: LooseRepeat | null = null;
  for (const { meaning } of phrases) {
    if (meaning.kind === 'date') day = meaning.day;
    else if (meaning.kind === 'time') dueTime = settleTime(meaning, phrases);
    else loose = meaning.repeat;
  }

  const earliest = day ?? (dueTime && dueTime <= now.time ? addDays(now.day, 1) : now.day);
  if (!loose) return { dueDate: day || dueTime ? earliest : null, dueTime, repeat: null };

  const repeat = anchorRepeat(loose, day ?? now.day);
  return { dueDate: firstOccurrence(repeat, earliest), dueTime, repeat };
}
