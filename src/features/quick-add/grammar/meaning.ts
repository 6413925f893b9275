import type { Day, Repeat } from '@/calendar';

export type DayPart = 'morning' | 'afternoon' | 'evening' | 'night';
export type Unit = Pick<Repeat, 'freq' | 'interval'>;
export type ChipKind = 'date' | 'time' | 'repeat';

/** As a `date`: the last day of whichever month it is. */
export const MONTH_END = -1;

/** What words say about when. A phrase's meaning is its parts' meanings put together. */
export interface Meaning {
  day?: Day;
  /** A week, month or year that other words may narrow down. Alone it means `day`, unless it is `vague`. */
  period?: { freq: Unit['freq']; day: Day; vague?: boolean };
  weekday?: number;
  weekOfMonth?: number;
  date?: number;
  month?: number;
  year?: number;
  /** Hour 24 is midnight at the end of a day. An hour that is not `exact` may be am or pm. */
  clock?: { hour: number; minute: number; exact: boolean };
  part?: DayPart;
  every?: Unit;
  weekdays?: readonly number[];
  except?: readonly number[];
  /** A repeat's first day is this one or later. */
  from?: Day;
  /** It is a repeat for certain only if `every` comes with it: "mon, wed, fri". */
  needsEvery?: boolean;
  /** A `guess` may be wrong. A `range` says more than chips can hold, so its words stay in the title. */
  doubt?: 'guess' | 'range';
  /** A day that cannot be worked out, named `whole` ("Easter") or by its `period` ("last week"). */
  unknownDay?: 'whole' | 'period';
  /** Words about time that spoil any phrase they are in. */
  unread?: boolean;
}

export const namesDay = (meaning: Meaning): boolean =>
  (meaning.day ?? meaning.weekday ?? meaning.date ?? meaning.unknownDay) !== undefined;

export function chipsFor(meaning: Meaning): ChipKind[] {
  const kinds: ChipKind[] = [];
  if (namesDay(meaning) || meaning.period || meaning.month || meaning.from) kinds.push('date');
  if (meaning.clock || meaning.part) kinds.push('time');
  if (meaning.every || meaning.weekdays || meaning.except) kinds.push('repeat');
  return kinds;
}

export const together = (items: readonly { meaning: Meaning }[]): Meaning =>
  items.length === 1
    ? items[0]!.meaning
    : items.reduce<Meaning>((all, { meaning }) => Object.assign(all, meaning), {});
