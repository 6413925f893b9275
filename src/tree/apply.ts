import { addRecords, type Change } from './change';
import { parentAt, type Fork, type ListNode, type TaskNode, type Tree } from './nodes';
import { comparePositions } from './order';
import type { Records, Task } from './records';

/** The children that one change takes from a fork and brings to it. */
interface Traffic {
  leaving: Set<TaskNode> | null;
  arriving: TaskNode[];
}

const compareNodes = (a: TaskNode, b: TaskNode): number => comparePositions(a.task, b.task);

const isSameSlot = (a: Task, b: Task): boolean =>
  a.parentId === b.parentId && a.position === b.position && a.listId === b.listId;

// Works back from the end and stops at the first affected child, so appending never reads the rest.
function resettle(children: TaskNode[], { leaving, arriving }: Traffic): void {
  if (arriving.length > 1) arriving.sort(compareNodes);
  const tail: TaskNode[] = [];
  while (arriving.length > 0 || leaving?.size) {
    const last = children.at(-1);
    const next = arriving.at(-1);
    if (last && leaving?.delete(last)) children.pop();
    else if (next && (!last || compareNodes(next, last) > 0)) tail.push(arriving.pop()!);
    else tail.push(children.pop()!);
  }
  for (let index = tail.length - 1; index >= 0; index--) children.push(tail[index]!);
}

function applyTasks(tree: Tree, revisions: Change['tasks']): boolean {
  const traffic = new Map<Fork, Traffic>();
  const placed: TaskNode[] = [];
  let list: ListNode | undefined;

  /** Adds to the counters of a task's list and parent. Returns that parent. */
  const count = (node: TaskNode, open: number, done: number): Fork => {
    const { task } = node;
    if (list?.list.id !== task.listId) list = tree.lists.get(task.listId)!;
    const fork = node.parent ?? list;
    list.openCount += open;
    list.doneCount += done;
    fork.doneChildren += done;
    return fork;
  };

  const trafficAt = (fork: Fork): Traffic => {
    let found = traffic.get(fork);
    if (!found) traffic.set(fork, (found = { leaving: null, arriving: [] }));
    return found;
  };

  revisions.forEach(({ before, after }) => {
    const node: TaskNode = before
      ? tree.tasks.get(before.id)!
      : { task: after!, parent: null, children: [], doneChildren: 0 };
    if (before && after && isSameSlot(before, after)) {
      if (before.done !== after.done) count(node, after.done ? -1 : 1, after.done ? 1 : -1);
    } else {
      if (before) {
        const fork = before.done ? count(node, 0, -1) : count(node, -1, 0);
        (trafficAt(fork).leaving ??= new Set()).add(node);
      } else {
        tree.tasks.set(node.task.id, node);
      }
      if (after) placed.push(node);
      else tree.tasks.delete(node.task.id);
    }
    if (after) node.task = after;

    if (after && !after.done && (after.dueDate || after.reminderAt)) tree.scheduled.add(node);
    else if (before && (before.dueDate || before.reminderAt)) tree.scheduled.delete(node);
  });

  // Linked only now, because a change may name a child before its parent.
  placed.forEach((node) => {
    const { task } = node;
    node.parent = parentAt(tree, task);
    const fork = task.done ? count(node, 0, 1) : count(node, 1, 0);
    const last = fork.children.at(-1);
    const goesLast = !traffic.has(fork) && (!last || last.task.position < task.position);
    (goesLast ? fork.children : trafficAt(fork).arriving).push(node);
  });
  traffic.forEach((moves, fork) => resettle(fork.children, moves));
  return traffic.size + placed.length > 0;
}

/** The only code that writes to a tree. Returns whether any task came, went or moved. */
export function applyChange(tree: Tree, change: Change): boolean {
  for (const { after } of change.lists) {
    if (!after) continue;
    const node = tree.lists.get(after.id);
    if (node) node.list = after;
    else tree.lists.set(after.id, { list: after, children: [], doneChildren: 0, openCount: 0, doneCount: 0 });
  }
  const reshaped = applyTasks(tree, change.tasks);
  for (const { before, after } of change.lists) if (before && !after) tree.lists.delete(before.id);
  for (const { before, after } of change.repeats) {
    if (after) tree.repeats.set(after.id, after);
    else if (before) tree.repeats.delete(before.id);
  }
  return reshaped;
}

/** The records' links must be sound; see `findBrokenLinks`. */
export function buildTree(records: Records): Tree {
  const tree: Tree = { lists: new Map(), tasks: new Map(), repeats: new Map(), scheduled: new Set() };
  applyChange(tree, addRecords(records));
  return tree;
}
