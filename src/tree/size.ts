import type { Change } from './change';
import { LIMITS } from './limits';
import type { Tree } from './nodes';
import type { Id, Task, TaskList } from './records';

/** As a phone's file manager counts it. */
export const MEGABYTE = 1_000_000;

/** The most that the app stores, and the largest file that it imports. */
export const MAX_BYTES = LIMITS.megabytes * MEGABYTE;

// Room for every field but the text at its longest, a task's rule included, so that only adding
// tasks or typing can reach the limit: a tick, a date or a move never does.
const FILE_ROOM = 200;
const LIST_ROOM = 170;
const TASK_ROOM = 720;

const ONE_BYTE_EACH = /^[ !#-[\]-~]*$/;
const encoder = new TextEncoder();

/** An export writes U+FFFD as an escape, to tell it from bytes that could not be decoded. */
const bytesOf = (text: string): number =>
  ONE_BYTE_EACH.test(text)
    ? text.length
    : encoder.encode(JSON.stringify(text).replaceAll('\ufffd', '\\ufffd')).length;

const UUID_LENGTH = 36;

/** An imported id can be of any length. */
const excessOf = (id: Id | null): number => (id === null ? 0 : Math.max(bytesOf(id) - UUID_LENGTH, 0));

const isSameSize = (a: Task, b: Task): boolean =>
  a.title === b.title &&
  a.notes === b.notes &&
  a.listId === b.listId &&
  a.parentId === b.parentId &&
  a.repeatId === b.repeatId;

const listSize = (list: TaskList | null): number =>
  list ? LIST_ROOM + bytesOf(list.name) + excessOf(list.id) : 0;

function taskSize(task: Task | null): number {
  if (!task) return 0;
  const ids =
    excessOf(task.id) + excessOf(task.listId) + excessOf(task.parentId) + 2 * excessOf(task.repeatId);
  return TASK_ROOM + bytesOf(task.title) + bytesOf(task.notes) + ids;
}

/** The most bytes that an unindented export of these lists and tasks can come to. */
export function sizeOf(tree: Tree): number {
  let bytes = FILE_ROOM;
  tree.lists.forEach(({ list }) => (bytes += listSize(list)));
  tree.tasks.forEach(({ task }) => (bytes += taskSize(task)));
  return bytes;
}

/** Never less than `sizeOf`, and quick, because it reads no text: no character takes more than six bytes. */
export function sizeAtMost(tree: Tree): number {
  let bytes = FILE_ROOM;
  tree.lists.forEach(({ list }) => (bytes += listSize(list)));
  tree.tasks.forEach(({ task: { title, notes, id, listId, parentId, repeatId } }) => {
    const ids = id.length + listId.length + (parentId?.length ?? 0) + 2 * (repeatId?.length ?? 0);
    bytes += TASK_ROOM + 6 * (title.length + notes.length + ids);
  });
  return bytes;
}

/** What a change adds to `sizeOf`. */
export function growthOf({ lists, tasks }: Change): number {
  let bytes = 0;
  for (const { before, after } of lists) bytes += listSize(after) - listSize(before);
  for (let index = 0; index < tasks.length; index++) {
    const { before, after } = tasks[index]!;
    if (before && after && isSameSize(before, after)) continue;
    bytes += taskSize(after) - taskSize(before);
  }
  return bytes;
}
