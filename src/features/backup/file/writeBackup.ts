import {
  listsInOrder,
  MAX_BYTES,
  repeatOf,
  walk,
  type Records,
  type RepeatRule,
  type Task,
  type Tree,
} from '@/tree';
import { RECORDS_PER_STEP, type Steps } from '../steps';
import { BACKUP_FORMAT, BACKUP_VERSION, LOST_CHARACTER } from './format';

/** Writes records as the items of one of the file's arrays. */
type Layout = (records: readonly object[]) => string;

// Nested twice to be indented twice. The two pairs of brackets are then cut off.
const fieldPerLine: Layout = (records) =>
  JSON.stringify([records], null, 2).slice('[\n  [\n'.length, -'\n  ]\n]'.length);

const recordPerLine: Layout = (records) => records.map((record) => JSON.stringify(record)).join(',\n');

const withFileFields = (task: Task, collapsed: boolean) => ({
  id: task.id,
  listId: task.listId,
  parentId: task.parentId,
  position: task.position,
  title: task.title,
  notes: task.notes,
  done: task.done,
  doneAt: task.doneAt,
  collapsed,
  dueDate: task.dueDate,
  dueTime: task.dueTime,
  anchorDay: task.anchorDay,
  reminderAt: task.reminderAt,
  notificationId: null,
  repeatId: task.repeatId,
  createdAt: task.createdAt,
  updatedAt: task.updatedAt,
});

function inReadingOrder(tree: Tree): Records {
  const lists = listsInOrder(tree);
  const tasks: Task[] = [];
  const repeats: RepeatRule[] = [];
  for (const { children } of lists) {
    walk(children, ({ task }) => {
      tasks.push(withFileFields(task, tree.collapsed.has(task.id)));
      const rule = repeatOf(tree, task);
      if (rule) repeats.push(rule);
    });
  }
  return { lists: lists.map((node) => node.list), tasks, repeats };
}

/** Null as soon as the text passes the limit. */
function* layOut(records: Records, now: Date, layout: Layout): Steps<string | null> {
  const total = records.lists.length + records.tasks.length + records.repeats.length;
  const encoder = new TextEncoder();
  const parts: string[] = [];
  let bytes = 0;
  let written = 0;
  const append = (part: string) => {
    parts.push(part);
    bytes += encoder.encode(part).length;
  };

  append(`{\n  "format": "${BACKUP_FORMAT}",\n  "version": ${BACKUP_VERSION}`);
  append(`,\n  "exportedAt": "${now.toISOString()}"`);
  for (const section of ['lists', 'tasks', 'repeats'] as const) {
    const { length } = records[section];
    append(`,\n  "${section}": [`);
    for (let start = 0; start < length; start += RECORDS_PER_STEP) {
      const batch = records[section].slice(start, start + RECORDS_PER_STEP);
      append(start === 0 ? '\n' : ',\n');
      append(layout(batch).replaceAll(LOST_CHARACTER, '\\ufffd'));
      if (bytes > MAX_BYTES) return null;
      yield (written += batch.length) / total;
    }
    append(length === 0 ? ']' : '\n  ]');
  }
  append('\n}\n');
  return bytes > MAX_BYTES ? null : parts.join('');
}

/**
 * The backup's text, as things stand at the first step; later edits do not reach it.
 * Null if even the tighter layout would be too large to import again.
 */
export function* writeBackup(tree: Tree, now: Date): Steps<string | null> {
  const records = inReadingOrder(tree);
  return (yield* layOut(records, now, fieldPerLine)) ?? (yield* layOut(records, now, recordPerLine));
}
