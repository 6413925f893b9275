import * as fc from 'fast-check';
import { addDays, anchorRepeat, FREQUENCIES } from '../../../src/calendar';
import { oneLine } from '../../../src/tree';

const AWKWARD = [
  '__proto__',
  'constructor',
  '{{count}}',
  '$t(x)',
  '<b>',
  '.*',
  'null',
  '"\\',
  '\ud83c',
  '🌱',
];

const text = fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 8 }));
const line = (limit) =>
  fc.oneof(
    text.map((end) => oneLine(`a${end}`)),
    fc.constantFrom(...AWKWARD, '🌱'.repeat(limit)),
  );
const stamp = fc.constantFrom('2024-02-29T23:59:59.999Z', '2026-03-01T08:00:00.000Z');
const position = fc.constantFrom(0, 1, 1, 1, 2, -3.5, 0.1 + 0.2, 1e21, 5e-324, Number.MAX_VALUE);
const day = fc.nat(1500).map((days) => addDays('2024-01-01', days));

// Few ids, so that two documents share many of them.
const withIds = (fields, length) =>
  fc.uniqueArray(fc.record({ id: fc.constantFrom(...AWKWARD, ...'abcdefghijklmnopqrst'), ...fields }), {
    selector: ({ id }) => id,
    size: 'max',
    ...length,
  });

const lists = withIds(
  { name: line(60), color: fc.constantFrom('#2dd4bf', '#FFF'), position, createdAt: stamp },
  { minLength: 1, maxLength: 4 },
);

const repeat = fc.record({
  freq: fc.constantFrom(...FREQUENCIES),
  interval: fc.integer({ min: 1, max: 365 }),
  weekdays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6]),
  anchorDay: fc.option(fc.integer({ min: 1, max: 31 })),
});

const drafts = withIds(
  {
    place: fc.nat(),
    position,
    title: line(500),
    notes: fc.oneof(text, fc.constant(' two\r\nlines\n')),
    done: fc.boolean(),
    folded: fc.boolean(),
    dueDate: fc.option(day),
    dueTime: fc.constantFrom(null, '00:00', '23:59'),
    reminderAt: fc.constantFrom(null, '2026-03-29T01:30:00+00:00', '2026-07-01T09:00:00+05:45'),
    rule: fc.option(repeat, { freq: 2 }),
    createdAt: stamp,
    updatedAt: stamp,
  },
  { maxLength: 25 },
);

/** Any document that the app could hold: tied and extreme positions, awkward ids and text, paused repeats. */
export const anyDocument = fc.tuple(lists, drafts).map(([listDrafts, taskDrafts]) => {
  const records = { lists: listDrafts.map((list) => ({ ...list })), tasks: [], repeats: [] };
  for (const { place, folded, rule, ...draft } of taskDrafts) {
    const parent = records.tasks[place % (records.tasks.length + 3)];
    const done = draft.done || Boolean(parent?.done);
    const repeatId = rule && draft.dueDate && draft.id;
    if (repeatId) records.repeats.push({ id: repeatId, ...anchorRepeat(rule, draft.dueDate) });
    records.tasks.push({
      ...draft,
      listId: parent?.listId ?? listDrafts[place % listDrafts.length].id,
      parentId: parent?.id ?? null,
      done,
      doneAt: done && !repeatId ? draft.createdAt : null,
      dueTime: draft.dueDate && draft.dueTime,
      repeatId,
    });
  }
  return { records, folded: taskDrafts.filter(({ folded }) => folded).map(({ id }) => id) };
});
