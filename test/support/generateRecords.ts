import { addDays, anchorRepeat, dayOf, FREQUENCIES, makeTime, writeReminder } from '../../src/calendar';
import type { Records } from '../../src/tree';
import { NOW, recordsFrom } from './plans';
import { seededRandom } from './random';

const VERBS = [
  'Call',
  'Book',
  'Order',
  'Measure',
  'Paint',
  'Pack',
  'Renew',
  'Compare quotes for',
  'Ask Zoë about',
];
const THINGS = [
  'the plumber',
  'train tickets',
  'tiles',
  'the hallway',
  'passports',
  'Mum’s cake 🎂',
  'insurance',
];
const ENDINGS = ['', '', '', ' again', ' before the move', ' and send the receipt to the letting agent'];
const MINUTE = 60_000;

/** Each gives the depth of a list's next task. `deepest` would make it a child of the one before. */
export const SHAPES = {
  wide: (deepest) => Math.min(deepest, 1),
  deep: (deepest) => deepest,
  mixed: (deepest, random) =>
    random.chance(0.02) ? 0 : Math.max(0, deepest - random.pick([0, 0, 0, 1, 1, 1, 1, 2, 2, 3])),
};

const uuid = (random) =>
  Array.from('xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx', (mark) =>
    mark === 'x' ? random.between(0, 15).toString(16) : mark,
  ).join('');

const phrase = (random) => `${random.pick(VERBS)} ${random.pick(THINGS)}${random.pick(ENDINGS)}`;

function schedule(random) {
  if (!random.chance(0.2)) return { dueDate: null, dueTime: null, reminderAt: null, rule: null };
  const dueDate = addDays(dayOf(NOW), random.between(-10, 90));
  const dueTime = random.chance(0.4) ? makeTime(random.between(7, 20), random.pick([0, 15, 30])) : null;
  const reminderAt = random.chance(0.3) ? writeReminder({ day: dueDate, time: dueTime ?? '09:00' }) : null;
  const freq = random.chance(0.15) ? random.pick(FREQUENCIES) : null;
  const interval = freq === 'everyN' ? random.between(2, 30) : 1;
  const rule = freq && { id: uuid(random), ...anchorRepeat({ freq, interval }, dueDate) };
  return { dueDate, dueTime, reminderAt, rule };
}

/**
 * A lifelike document around `NOW`, the same for the same arguments, with tasks in display order.
 * Each list is one parent of all the rest (wide), one chain (deep) or ordinary plans (mixed).
 */
export function generateRecords({ size, shape = 'mixed', listCount = 1, seed = 1 }): Records {
  const random = seededRandom(seed);
  const emptyPlans = Array.from({ length: listCount }, (_, index) => [`Plan ${index + 1}`, '']);
  const lists = recordsFrom(Object.fromEntries(emptyPlans)).lists.map((list) => ({
    ...list,
    id: uuid(random),
  }));
  const tasks = [];
  const repeats = [];
  const path = [];

  for (let index = 0; index < size; index++) {
    const listId = lists[Math.floor((index * listCount) / size)].id;
    const depth = path[0]?.listId === listId ? SHAPES[shape](path.length, random) : 0;
    const parent = path[depth - 1];
    // A tick near the top of a chain, or on the only parent, would finish the whole list.
    const mayBeDone = shape === 'deep' ? depth > (0.8 * size) / listCount : depth > 0;
    const done = Boolean(parent?.done) || (mayBeDone && random.chance(0.12));
    const { rule, ...dates } = schedule(random);
    const created = NOW.getTime() - (size - index + 600) * MINUTE;
    const updatedAt = new Date(created + random.between(0, 600 * MINUTE)).toISOString();
    const task = {
      id: uuid(random),
      listId,
      parentId: parent?.id ?? null,
      position: (path[depth]?.position ?? 0) + 1,
      title: phrase(random),
      notes: random.chance(0.15) ? `${phrase(random)}.\n`.repeat(random.between(1, 6)) : '',
      done,
      doneAt: done && !rule ? updatedAt : null,
      ...dates,
      repeatId: rule?.id ?? null,
      createdAt: new Date(created).toISOString(),
      updatedAt,
    };
    if (rule) repeats.push(rule);
    tasks.push(task);
    path.length = depth;
    path.push(task);
  }
  return { lists, tasks, repeats };
}
