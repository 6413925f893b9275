import type { Day, LooseRepeat, Time } from '@/calendar';
import type { DateStyle } from './dateStyle';
import type { Guard } from './guards';

export interface NamedTime {
  time: Time;
  /** Set when the words leave am or pm open, as "at 9" does. */
  either?: { am: Time; pm: Time };
  /** Midnight on Friday is Friday's end, not its start. */
  endsDay?: boolean;
}

export type Meaning =
  { kind: 'date'; day: Day } | ({ kind: 'time' } & NamedTime) | { kind: 'repeat'; repeat: LooseRepeat };

export interface Setting {
  today: Day;
  dateStyle: DateStyle;
}

/** One way to write a date, a time or a repeat. Where several rules match, the longest match counts. */
export interface Rule {
  /** The words that a match can begin with. "#" is a number, and "#/" one followed by a slash. */
  starts: readonly string[];
  /** A regular expression in lower case, without backreferences. A space stands for any white space. */
  pattern: string;
  /** Whether the words around the match let it be more than text. */
  when: Guard;
  /** Gets the pattern's groups in lower case. Null keeps the words as text: "31 February". */
  read(groups: readonly (string | undefined)[], setting: Setting): Meaning | null;
}

export const onDay = (day: Day | null): Meaning | null => (day ? { kind: 'date', day } : null);
