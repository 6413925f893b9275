// Date rules for the reference, found by trying one day after another. It shares no code with src/.

const DAY_MS = 86_400_000;

export const plusDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysFrom = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Moves a wall clock, `YYYY-MM-DDTHH:mm`, as far as from one wall clock to another. */
export function carried(clock, from, to) {
  const [start, origin, destination] = [clock, from, to].map((text) => Date.parse(`${text}Z`));
  return new Date(start + destination - origin).toISOString().slice(0, 16);
}

export function ruleFor({ freq, interval = 1, weekdays = null, anchorDay = null }, day) {
  const date = new Date(day);
  const rule = { freq, interval, weekdays: null, anchorDay: null, anchorMonth: null };
  if (freq === 'weekly') rule.weekdays = weekdays ?? [date.getUTCDay()];
  if (freq === 'monthly' || freq === 'yearly') rule.anchorDay = anchorDay ?? date.getUTCDate();
  if (freq === 'yearly') rule.anchorMonth = date.getUTCMonth() + 1;
  return rule;
}

function fits({ weekdays, anchorDay, anchorMonth }, day) {
  const date = new Date(day);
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

export function nextAfter(rule, due) {
  for (let day = due; ;) {
    day = firstFrom(rule, plusDays(day, 1));
    const periods = periodOf(rule, day) - periodOf(rule, due);
    if (periods === rule.interval || (periods === 0 && rule.freq === 'weekly')) return day;
  }
}
