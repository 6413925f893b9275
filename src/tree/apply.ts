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

const isScheduled = (task: Task | null): boolean =>
  task !== null && (task.dueDate !== null || task.reminderAt !== null) && !task.done;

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

  /** Adds a task to its list's and its parent's counters, or takes it off. Returns that parent. */
  const count = ({ task, parent }: TaskNode, by: 1 | -1): Fork => {
    if (list?.list.id !== task.listId) list = tree.lists.get(task.listId)!;
    const fork = parent ?? list;
    if (task.done) {
      list.doneCount += by;
      fork.doneChildren += by;
    } else {
      list.openCount += by;
    }
    return fork;
  };

  const trafficAt = (fork: Fork): Traffic => {
    let found = traffic.get(fork);
    if (!found) traffic.set(fork, (found = { leaving: null, arriving: [] }));
    return found;
  };

  for (const { before, after } of revisions) {
    const stays = before !== null && after !== null && isSameSlot(before, after);
    let node: TaskNode;
    if (before) {
      node = tree.tasks.get(before.id)!;
      const fork = count(node, -1);
      if (!stays) (trafficAt(fork).leaving ??= new Set()).add(node);
      if (after) node.task = after;
      else tree.tasks.delete(before.id);
    } else {
      node = { task: after!, parent: null, children: [], doneChildren: 0 };
      tree.tasks.set(node.task.id, node);
    }
    if (stays) count(node, 1);
    else if (after) placed.push(node);

    if (isScheduled(after)) tree.scheduled.add(node);
    else if (isScheduled(before)) tree.scheduled.delete(node);
  }

  // Linked only now, because a change may name a child before its parent.
  for (const node of placed) {
    node.parent = parentAt(tree, node.task);
    trafficAt(count(node, 1)).arriving.push(node);
  }
  traffic.forEach((moves, fork) => resettle(fork.children, moves));
  return traffic.size > 0;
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
