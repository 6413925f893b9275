import { addDays, dayInMonth, daysBetween, partsOf, sinceMonday, weekdayOf, type Day } from './day';
import { countsDays, LAST_WEEK, type Repeat } from './repeat';

/** A rule's dates, numbered both ways from one of them, so that no question has to step through them. */
interface Series {
  at(index: number): Day;
  /** The index of the first date on or after `day`. */
  indexFrom(day: Day): number;
}

function daySeries({ interval }: Repeat, origin: Day): Series {
  return {
    at: (index) => addDays(origin, index * interval),
    indexFrom: (day) => Math.ceil(daysBetween(origin, day) / interval),
  };
}

function weekSeries({ interval, weekdays }: Repeat, origin: Day): Series {
  const weekday = weekdayOf(origin);
  const originPlace = sinceMonday(weekday);
  const places = (weekdays ?? [weekday]).map(sinceMonday).sort();
  const cycleDays = 7 * interval;
  return {
    at(index) {
      const cycle = Math.floor(index / places.length);
      return addDays(origin, cycle * cycleDays + places[index - cycle * places.length]! - originPlace);
    },
    indexFrom(day) {
      const days = daysBetween(origin, day) + originPlace;
      const cycle = Math.floor(days / cycleDays);
      return cycle * places.length + places.filter((place) => place < days - cycle * cycleDays).length;
    },
  };
}

function weekdayInMonth(year: number, month: number, weekday: number, week: number): Day {
  const weekEnd = dayInMonth(year, month, week === LAST_WEEK ? 31 : 7 * week);
  return addDays(weekEnd, -((weekdayOf(weekEnd) - weekday + 7) % 7));
}

function monthSeries(repeat: Repeat, origin: Day): Series {
  const { freq, interval, weekdays, weekOfMonth, anchorDay, anchorMonth } = repeat;
  const { year, month, date } = partsOf(origin);
  const firstMonth = anchorMonth ?? month;
  const step = freq === 'yearly' ? 12 * interval : interval;
  const at = (index: number) =>
    weekOfMonth === undefined
      ? dayInMonth(year, firstMonth + index * step, anchorDay ?? date)
      : weekdayInMonth(year, firstMonth + index * step, weekdays?.[0] ?? weekdayOf(origin), weekOfMonth);
  return {
    at,
    indexFrom(day) {
      const parts = partsOf(day);
      const index = Math.ceil((12 * (parts.year - year) + parts.month - firstMonth) / step);
      return at(index) < day ? index + 1 : index;
    },
  };
}

function seriesOf(repeat: Repeat, due: Day): Series {
  if (countsDays(repeat)) return daySeries(repeat, due);
  return (repeat.freq === 'weekly' ? weekSeries : monthSeries)(repeat, repeat.movedFrom ?? due);
}

/** Every day that the rule could start on, whichever weeks or months its interval then picks. */
const possibleDays = (repeat: Repeat, near: Day): Series =>
  seriesOf({ ...repeat, interval: 1, movedFrom: undefined }, near);

const firstFrom = ({ at, indexFrom }: Series, day: Day): Day => at(indexFrom(day));

/** An occurrence that was moved off the rule's dates still stands for the one that it came from. */
function nextIndex({ at, indexFrom }: Series, { movedFrom }: Repeat, due: Day): number {
  const index = indexFrom(due);
  if (at(index) === due) return index + 1;
  return movedFrom && movedFrom > due ? indexFrom(addDays(movedFrom, 1)) : index;
}

/** The date that `ticks` completions lead to. */
export function nextOccurrence(repeat: Repeat, due: Day, ticks = 1): Day {
  const series = seriesOf(repeat, due);
  return series.at(nextIndex(series, repeat, due) + ticks - 1);
}

/** How many later occurrences are given up by putting the one on `due` off to `day`. */
export function countPassedOver(repeat: Repeat, due: Day, day: Day): number {
  const series = seriesOf(repeat, due);
  return Math.max(series.indexFrom(addDays(day, 1)) - nextIndex(series, repeat, due), 0);
}

/** The latest occurrence that is not after `day`, or `due` if none has come by then. */
export function lastOccurrenceBy(repeat: Repeat, due: Day, day: Day): Day {
  const ticks = day > due ? countPassedOver(repeat, due, day) : 0;
  return ticks > 0 ? nextOccurrence(repeat, due, ticks) : due;
}

/** The occurrences after the one on `due` that fall from `from` up to, but not on, `until`. */
export function* laterOccurrences(repeat: Repeat, due: Day, from: Day, until: Day): Generator<Day, void> {
  const series = seriesOf(repeat, due);
  for (let index = Math.max(nextIndex(series, repeat, due), series.indexFrom(from)); ; index++) {
    const day = series.at(index);
    if (day >= until) return;
    yield day;
  }
}

/** The first occurrence from `today` on, keeping the rhythm that `due` is part of. */
export const caughtUp = (repeat: Repeat, due: Day, today: Day): Day =>
  due >= today ? due : firstFrom(seriesOf(repeat, due), today);

/** Whether the rule of a task due on `due` falls on `day`. Any day will do for one that counts days. */
export const fitsRepeat = (repeat: Repeat, due: Day, day: Day): boolean =>
  countsDays(repeat) || firstFrom(seriesOf(repeat, due), day) === day;

/** Where a new repeat starts: the first day that fits it, `from` included. */
export const firstOccurrence = (repeat: Repeat, from: Day): Day =>
  countsDays(repeat) ? from : firstFrom(possibleDays(repeat, from), from);

/** `day` if the rule can fall on it; else the rule's nearest day that is not before `today`. */
export function nearestOccurrence(repeat: Repeat, day: Day, today: Day): Day {
  const series = possibleDays(repeat, day);
  const index = series.indexFrom(day);
  const [earlier, later] = [series.at(index - 1), series.at(index)];
  if (later === day) return day;
  if (earlier < today) return firstFrom(series, today);
  return daysBetween(earlier, day) <= daysBetween(day, later) ? earlier : later;
}
