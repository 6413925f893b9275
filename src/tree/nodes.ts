import type { EditContext, Fold, Outcome } from './change';
import type { Id, Place, RepeatRule, Task, TaskList } from './records';

/** Whatever has tasks directly under it. Only `applyChange` writes to nodes. */
export interface Container {
  /** In display order. */
  readonly children: TaskNode[];
  doneChildren: number;
}

export interface TaskNode extends Container {
  task: Task;
  parent: TaskNode | null;
}

export interface ListNode extends Container {
  list: TaskList;
  /** At every depth. */
  openCount: number;
  doneCount: number;
}

/** Immutable records under an index that is updated in place. */
export interface Tree {
  readonly lists: Map<Id, ListNode>;
  readonly tasks: Map<Id, TaskNode>;
  readonly repeats: Map<Id, RepeatRule>;
  /** The open tasks that have a due date or a reminder. */
  readonly scheduled: Set<TaskNode>;
  /** May still name a deleted task, for Undo. */
  readonly collapsed: Set<Id>;
  /** Goes up when tasks come, go, move or fold, and so tells when rows must be worked out again. */
  shapeVersion: number;
}

/** Reads the tree and says what would change, or why not. It changes nothing itself. */
export type Edit = (tree: Tree, context: EditContext) => Outcome;

export const containerAt = (tree: Tree, { listId, parentId }: Place): Container | undefined =>
  parentId === null ? tree.lists.get(listId) : tree.tasks.get(parentId);

export const parentAt = (tree: Tree, { parentId }: Place): TaskNode | null =>
  parentId === null ? null : (tree.tasks.get(parentId) ?? null);

export const placeUnder = ({ listId, id }: Task): Place => ({ listId, parentId: id });

/** Whatever is added or moved under a task opens that task. */
export const foldsToOpen = ({ collapsed }: Tree, { parentId }: Place): Fold[] =>
  parentId !== null && collapsed.has(parentId) ? [{ id: parentId, collapsed: false }] : [];

export const repeatOf = (tree: Tree, { repeatId }: Task): RepeatRule | null =>
  repeatId === null ? null : (tree.repeats.get(repeatId) ?? null);
