import type { Day, Repeat } from '@/calendar';

export type Unit = Pick<Repeat, 'freq' | 'interval'>;
export type ChipKind = 'date' | 'time' | 'repeat';

/** A part of the day is known by its usual hour. */
export const [MORNING, AFTERNOON, EVENING, NIGHT] = [9, 14, 18, 20];

/** As a `date`: the last day of whichever month it is. */
export const MONTH_END = -1;

/** What words say about when. Null is named but unknown: "Easter", "last week". */
export interface Meaning {
  day?: Day | null;
  /** A week, month or year that other words may narrow down. Alone it means `day`, unless `vague`. */
  period?: { freq: Unit['freq']; day: Day; vague?: boolean } | null;
  weekday?: number;
  weekOfMonth?: number;
  date?: number;
  month?: number;
  year?: number;
  /** Hour 24 ends a day. An hour that is not `exact` may be am or pm. */
  clock?: { hour: number; minute: number; exact: boolean };
  part?: number;
  every?: Unit;
  weekdays?: readonly number[];
  except?: readonly number[];
  /** A repeat's first day is this one or later. */
  from?: Day;
  /** A repeat for certain only with `every`: "mon, wed, fri". */
  needsEvery?: boolean;
  /** A `guess` may be wrong. A `range` says more than chips can hold. */
  doubt?: 'guess' | 'range';
  /** Spoils its whole phrase. */
  unread?: boolean;
}

export const namesDay = ({ day, weekday, date }: Meaning) => (weekday ?? date ?? day) !== undefined;

export function chipsFor(meaning: Meaning): ChipKind[] {
  const kinds: ChipKind[] = [];
  if (namesDay(meaning) || meaning.month || meaning.from || meaning.period !== undefined) kinds.push('date');
  if (meaning.clock || meaning.part) kinds.push('time');
  if (meaning.every || meaning.weekdays || meaning.except) kinds.push('repeat');
  return kinds;
}

export const together = (items: readonly { meaning: Meaning }[]): Meaning =>
  items.length === 1 ? items[0]!.meaning : Object.assign({}, ...items.map((item) => item.meaning));
