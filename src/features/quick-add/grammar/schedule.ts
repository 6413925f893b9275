import {
  addDays,
  anchorRepeat,
  firstOccurrence,
  type Day,
  type Repeat,
  type Time,
  type WallClock,
} from '@/calendar';
import type { Meaning, NamedTime } from './rule';

export interface Schedule {
  dueDate: Day | null;
  dueTime: Time | null;
  repeat: Repeat | null;
}

const LAST_MINUTE: Time = '23:59';

/** "At 8" is in the morning, but not beside "tonight" or "Friday evening". */
function settleTime({ time, either, endsDay }: NamedTime, words: string, hasDay: boolean): Time {
  if (endsDay && hasDay) return LAST_MINUTE;
  if (!either) return time;
  return /morning/i.test(words)
    ? either.am
    : /afternoon|evening|(?<!fort)night/i.test(words)
      ? either.pm
      : time;
}

/** Joins at most one meaning of each kind. `words` are the ones that they were read from. */
export function scheduleOf(meanings: readonly Meaning[], words: string, now: WallClock): Schedule {
  const day = meanings.find((meaning) => meaning.kind === 'date')?.day;
  const named = meanings.find((meaning) => meaning.kind === 'time');
  const loose = meanings.find((meaning) => meaning.kind === 'repeat')?.repeat;

  const dueTime = named ? settleTime(named, words, meanings.length > 1) : null;
  const earliest = day ?? (dueTime && dueTime <= now.time ? addDays(now.day, 1) : now.day);
  if (!loose) return { dueDate: day || dueTime ? earliest : null, dueTime, repeat: null };

  const repeat = anchorRepeat(loose, day ?? now.day);
  return { dueDate: firstOccurrence(repeat, earliest), dueTime, repeat };
}
