import { FREQUENCIES, writeReminder } from '../../src/calendar';
import { plusDays } from './referenceCalendar';

// Each takes a run, `{ random, reference }`. A few of the values are ones that must be refused.

const AWKWARD_DAYS = ['2026-01-31', '2026-02-28', '2026-03-08', '2026-03-29', '2026-12-31', '2028-02-29'];
const TIMES = ['00:00', '02:30', '09:00', '15:00', '23:59'];

const idAmong = (records, random) => (random.chance(0.02) ? null : random.pick(records)?.id) ?? 'missing';

const someOf = (fields, random) =>
  Object.fromEntries(Object.entries(fields).filter(() => random.chance(0.4)));

const text = (limit, random) =>
  random.chance(0.03)
    ? random.pick([' ', 'x'.repeat(limit + 1)])
    : random.pick(['Day', ' padded ', '__proto__', 'Say "hi" \\ 🌱', `Step ${random.between(1, 99)}`]);

export const anyTaskId = ({ random, reference }) => idAmong(reference.tasks, random);

export const anyListId = ({ random, reference }) => idAmong(reference.lists, random);

export const anyListDraft = ({ random }) => ({
  name: text(60, random),
  color: random.pick(['#2dd4bf', '#fbbf24']),
});

export const anyText = ({ random }) =>
  someOf({ title: text(500, random), notes: text(5000, random) }, random);

export function anyPlace(run) {
  const parentId = run.random.chance(0.75) ? anyTaskId(run) : null;
  return { listId: run.reference.task(parentId)?.listId ?? anyListId(run), parentId };
}

export function anySlot(run) {
  const place = anyPlace(run);
  const beforeId = run.random.pick([...run.reference.at(place), null])?.id ?? null;
  return { ...place, beforeId: run.random.chance(0.03) ? anyTaskId(run) : beforeId };
}

export function anySchedule({ random, reference }) {
  const day = () =>
    random.chance(0.2) ? random.pick(AWKWARD_DAYS) : plusDays(reference.today, random.between(-9, 9));
  const orNull = (value) => (random.chance(0.15) ? null : value);
  const repeat = {
    freq: random.pick(FREQUENCIES),
    interval: random.pick([1, 1, 2, 3]),
    weekdays: random.pick([null, [0], [1, 3, 5], [0, 6]]),
    anchorDay: random.pick([null, null, 1, 31]),
  };
  if (random.chance(0.3))
    Object.assign(repeat, { weekOfMonth: random.pick([1, 2, 3, 4, -1]), weekdays: [random.between(0, 6)] });
  const fields = {
    dueDate: orNull(day()),
    dueTime: orNull(random.pick(TIMES)),
    reminderAt: orNull(writeReminder({ day: day(), time: random.pick(TIMES) })),
    repeat: orNull(repeat),
  };
  return someOf(fields, random);
}

export const anyDraft = (run) => ({ title: 'Task', ...anyText(run), ...anySchedule(run) });

export function anyOutline({ random }) {
  const lines = [];
  for (let left = random.between(1, 6); left > 0; left--) {
    const depth = random.between(0, (lines.at(-1)?.depth ?? -1) + 1);
    const done = lines.findLast((line) => line.depth < depth)?.done || random.chance(0.2);
    lines.push({ title: text(500, random), depth, done });
  }
  return lines;
}
