import { addRecords, type Change, type Fold } from './change';
import { parentAt, type Container, type ListNode, type TaskNode, type Tree } from './nodes';
import { comparePositions } from './order';
import type { Id, Records, Task } from './records';

/** The children that one change takes from a container and brings to it. */
interface ChildMoves {
  leaving: Set<TaskNode> | null;
  arriving: TaskNode[];
}

const compareNodes = (a: TaskNode, b: TaskNode): number => comparePositions(a.task, b.task);

const isSameSlot = (a: Task, b: Task): boolean =>
  a.parentId === b.parentId && a.position === b.position && a.listId === b.listId;

// Works back from the end and stops at the first affected child, so appending never reads the rest.
function resettle(children: TaskNode[], { leaving, arriving }: ChildMoves): void {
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

function applyTasks(tree: Tree, revisions: Change['tasks']): void {
  const childMoves = new Map<Container, ChildMoves>();
  const placed: TaskNode[] = [];
  let list: ListNode | undefined;

  /** Adds to the counters of a task's list and parent. Returns that parent. */
  const count = (node: TaskNode, open: number, done: number): Container => {
    const { task } = node;
    if (list?.list.id !== task.listId) list = tree.lists.get(task.listId)!;
    const container = node.parent ?? list;
    list.openCount += open;
    list.doneCount += done;
    container.doneChildren += done;
    return container;
  };

  const movesIn = (container: Container): ChildMoves => {
    let found = childMoves.get(container);
    if (!found) childMoves.set(container, (found = { leaving: null, arriving: [] }));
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
        const container = before.done ? count(node, 0, -1) : count(node, -1, 0);
        (movesIn(container).leaving ??= new Set()).add(node);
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
    const container = task.done ? count(node, 0, 1) : count(node, 1, 0);
    const last = container.children.at(-1);
    const goesLast = !childMoves.has(container) && (!last || last.task.position < task.position);
    (goesLast ? container.children : movesIn(container).arriving).push(node);
  });
  childMoves.forEach((moves, container) => resettle(container.children, moves));
  if (childMoves.size + placed.length > 0) tree.shapeVersion++;
}

export function applyFolds(tree: Tree, folds: readonly Fold[]): void {
  for (const { id, collapsed } of folds) {
    if (collapsed) tree.collapsed.add(id);
    else tree.collapsed.delete(id);
  }
  if (folds.length > 0) tree.shapeVersion++;
}

/** Saved folds can name tasks that have since gone. */
export function restoreFolds(tree: Tree, collapsed: Iterable<Id>): void {
  for (const id of collapsed) if (tree.tasks.has(id)) tree.collapsed.add(id);
}

/** The only code that writes a tree's records. */
export function applyChange(tree: Tree, change: Change): void {
  for (const { after } of change.lists) {
    if (!after) continue;
    const node = tree.lists.get(after.id);
    if (node) node.list = after;
    else tree.lists.set(after.id, { list: after, children: [], doneChildren: 0, openCount: 0, doneCount: 0 });
  }
  applyTasks(tree, change.tasks);
  for (const { before, after } of change.lists) if (before && !after) tree.lists.delete(before.id);
  for (const { before, after } of change.repeats) {
    if (after) tree.repeats.set(after.id, after);
    else if (before) tree.repeats.delete(before.id);
  }
  applyFolds(tree, change.folds);
}

/** The records' links must be sound; see `findBrokenLinks`. */
export function buildTree(records: Records, collapsed: Iterable<Id> = []): Tree {
  const tree: Tree = {
    lists: new Map(),
    tasks: new Map(),
    repeats: new Map(),
    scheduled: new Set(),
    collapsed: new Set(),
    shapeVersion: 0,
  };
  applyChange(tree, addRecords(records));
  restoreFolds(tree, collapsed);
  return tree;
}
