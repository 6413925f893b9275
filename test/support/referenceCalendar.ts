// Date rules for the reference, found by trying one day after another. It shares no code with src/.

const DAY_MS = 86_400_000;

export const plusDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysFrom = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Moves a wall clock, `YYYY-MM-DDTHH:mm`, as far as from one wall clock to another. */
export function carried(clock, from, to) {
  const [start, origin, destination] = [clock, from, to].map((text) => Date.parse(`${text}Z`));
  return new Date(start + destination - origin).toISOString().slice(0, 16);
}

export function ruleFor({ freq, interval = 1, weekdays = null, anchorDay = null, weekOfMonth }, day) {
  const date = new Date(day);
  const rule = { freq, interval, weekdays: null, anchorDay: null, anchorMonth: null };
  const onWeekday = freq === 'monthly' && weekOfMonth;
  if (freq === 'weekly' || onWeekday) rule.weekdays = weekdays ?? [date.getUTCDay()];
  else if (freq === 'monthly' || freq === 'yearly') rule.anchorDay = anchorDay ?? date.getUTCDate();
  if (freq === 'yearly') rule.anchorMonth = date.getUTCMonth() + 1;
  return onWeekday ? { ...rule, weekOfMonth } : rule;
}

export const unmoved = ({ movedFrom, ...rule }) => rule;

export function fits({ weekdays, anchorDay, anchorMonth, weekOfMonth }, day) {
  const date = new Date(day);
  if (weekOfMonth > 0 && weekOfMonth !== Math.ceil(date.getUTCDate() / 7)) return false;
  if (weekOfMonth < 0 && plusDays(day, 7).slice(5, 7) === day.slice(5, 7)) return false;
  if (weekdays) return weekdays.includes(date.getUTCDay());
  if (anchorMonth && anchorMonth !== date.getUTCMonth() + 1) return false;
  if (!anchorDay || anchorDay === date.getUTCDate()) return true;
  return anchorDay > date.getUTCDate() && plusDays(day, 1).endsWith('-01');
}

/** Numbers the days, Monday-start weeks, months or years. */
function periodOf({ freq }, day) {
  const date = new Date(day);
  if (freq === 'yearly') return date.getUTCFullYear();
  if (freq === 'monthly') return date.getUTCFullYear() * 12 + date.getUTCMonth();
  const sinceAMonday = daysFrom('1970-01-05', day);
  return freq === 'weekly' ? Math.floor(sinceAMonday / 7) : sinceAMonday;
}

export function firstFrom(rule, start) {
  let day = start;
  while (!fits(rule, day)) day = plusDays(day, 1);
  return day;
}

export function nearest(rule, due, today) {
  for (let away = 0; ; away++) {
    const day = [plusDays(due, -away), plusDays(due, away)].find(
      (near) => fits(rule, near) && (near === due || near >= today),
    );
    if (day) return day;
  }
}

const isInSeries = (rule, due, day) =>
  fits(rule, day) && (periodOf(rule, day) - periodOf(rule, rule.movedFrom ?? due)) % rule.interval === 0;

export function inSeriesFrom(rule, due, start) {
  let day = start;
  while (!isInSeries(rule, due, day)) day = plusDays(day, 1);
  return day;
}

export function nextAfter(rule, due) {
  const standsFor = rule.movedFrom > due && !isInSeries(rule, due, due) ? rule.movedFrom : due;
  return inSeriesFrom(rule, due, plusDays(standsFor, 1));
}

/** A reminder on a later occurrence stays put until the task has moved past that occurrence. */
export function reminderMovesFrom({ repeat, dueDate, reminder }, to) {
  if (!repeat || !reminder || !(to > dueDate)) return dueDate;
  let own = dueDate;
  for (let day = nextAfter(repeat, dueDate); day <= reminder.slice(0, 10);) {
    own = day;
    day = inSeriesFrom(repeat, dueDate, plusDays(day, 1));
  }
  return own < to ? own : to;
}

export const monthsFrom = (from, to) =>
  periodOf({ freq: 'monthly' }, to) - periodOf({ freq: 'monthly' }, from);

export function plusMonths(day, count, anchorDay) {
  const first = new Date(`${day.slice(0, 7)}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return firstFrom({ anchorDay }, first.toISOString().slice(0, 10));
}
