import { encodeJson, joinBytes, recordOf, type Bytes, type Section, type Unchecked } from '@/storage';
import { listsInOrder, MAX_BYTES, repeatOf, walk, type Task, type Tree } from '@/tree';
import { RECORDS_PER_STEP, type Steps } from '../steps';
import { BACKUP_FORMAT, BACKUP_VERSION } from './format';

type Sections = Record<Section, object[]>;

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
  movedFrom: task.movedFrom,
  reminderAt: task.reminderAt,
  notificationId: null,
  repeatId: task.repeatId,
  createdAt: task.createdAt,
  updatedAt: task.updatedAt,
});

const withKnownFields = (section: Section, record: object) =>
  recordOf(section, (field) => (record as Unchecked)[field]);

function inReadingOrder(tree: Tree): Sections {
  const lists = listsInOrder(tree);
  const tasks: object[] = [];
  const repeats: object[] = [];
  for (const { children } of lists) {
    walk(children, ({ task }) => {
      tasks.push(withFileFields(task, tree.collapsed.has(task.id)));
      const rule = repeatOf(tree, task);
      if (rule) repeats.push(withKnownFields('repeats', rule));
    });
  }
  return { lists: lists.map(({ list }) => withKnownFields('lists', list)), tasks, repeats };
}

/** Null as soon as it passes `limit` bytes. */
function* layOut(records: Sections, now: Date, layout: Layout, limit = Infinity): Steps<Bytes | null> {
  const total = records.lists.length + records.tasks.length + records.repeats.length;
  const parts: Bytes[] = [];
  let bytes = 0;
  let written = 0;
  const append = (text: string) => {
    const part = encodeJson(text);
    parts.push(part);
    bytes += part.length;
  };

  append(`{\n  "format": "${BACKUP_FORMAT}",\n  "version": ${BACKUP_VERSION}`);
  append(`,\n  "exportedAt": "${now.toISOString()}"`);
  for (const section of ['lists', 'tasks', 'repeats'] as const) {
    const { length } = records[section];
    append(`,\n  "${section}": [`);
    for (let start = 0; start < length; start += RECORDS_PER_STEP) {
      const batch = records[section].slice(start, start + RECORDS_PER_STEP);
      append(start === 0 ? '\n' : ',\n');
      append(layout(batch));
      if (bytes > limit) return null;
      yield (written += batch.length) / total;
    }
    append(length === 0 ? ']' : '\n  ]');
  }
  append('\n}\n');
  return bytes > limit ? null : joinBytes(parts);
}

/** The backup as things stand at the first step; later edits do not reach it. It is indented if that fits. */
export function* writeBackup(tree: Tree, now: Date): Steps<Bytes> {
  const records = inReadingOrder(tree);
  return (
    (yield* layOut(records, now, fieldPerLine, MAX_BYTES)) ?? (yield* layOut(records, now, recordPerLine))!
  );
}
