import { anchorRepeat } from '../../src/calendar';
import { visibleRows } from '../../src/tree';

/** Tuesday 3 March 2026, 10:00 on the device's clock. */
export const NOW = new Date(2026, 2, 3, 10);
export const EARLIER = '2026-03-01T08:00:00.000Z';

const COLORS = ['#2dd4bf', '#b794f9', '#fbbf24', '#fb7aa8'];

/**
 * Records from indented text, one plan per list: `{ Home: 'A\n  [x] B' }`. Names and titles are
 * also the ids. `fields` adds to tasks by id, and its `repeat` becomes a rule.
 */
export function recordsFrom(plans, fields = {}) {
  const records = { lists: [], tasks: [], repeats: [] };
  Object.entries(plans).forEach(([name, plan], index) => {
    const color = COLORS[index % COLORS.length];
    records.lists.push({ id: name, name, color, position: index + 1, createdAt: EARLIER });
    const above = [];
    for (const line of plan.split('\n').filter((text) => text.trim())) {
      const [, indent, tick, title] = /^( *)(\[x\] )?(.*)$/.exec(line);
      while (above.length > 0 && above.at(-1).indent >= indent.length) above.pop();
      const { repeat, ...extra } = Object.hasOwn(fields, title) ? fields[title] : {};
      if (repeat) records.repeats.push({ id: `${title} rule`, ...anchorRepeat(repeat, extra.dueDate) });
      records.tasks.push({
        id: title,
        listId: name,
        parentId: above.at(-1)?.id ?? null,
        position: records.tasks.length + 1,
        title,
        notes: '',
        done: Boolean(tick),
        doneAt: tick && !repeat ? EARLIER : null,
        dueDate: null,
        dueTime: null,
        reminderAt: null,
        repeatId: repeat ? `${title} rule` : null,
        createdAt: EARLIER,
        updatedAt: EARLIER,
        ...extra,
      });
      above.push({ id: title, indent: indent.length });
    }
  });
  return records;
}

/** A flat plan of "Task 0", "Task 1" and so on. */
export const numbered = (count) => Array.from({ length: count }, (_, index) => `Task ${index}`).join('\n');

/** "Level 1", with "Level 2" under it, and so on. */
export const chain = (levels) =>
  Array.from({ length: levels }, (_, depth) => `${'  '.repeat(depth)}Level ${depth + 1}`).join('\n');

/** A list as lines in the form that `recordsFrom` reads. */
export const planOf = (tree, listId) =>
  visibleRows(tree.lists.get(listId).children).map(
    ({ node: { task }, depth }) => `${'  '.repeat(depth)}${task.done ? '[x] ' : ''}${task.title}`,
  );
