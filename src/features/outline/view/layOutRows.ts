import { NO_SCHEDULE } from '@/calendar';
import {
  containerAt,
  indexOfSlot,
  parentAt,
  visibleRows,
  walk,
  type Container,
  type Id,
  type Place,
  type Row,
  type Scope,
  type Slot,
  type TaskNode,
  type Tree,
} from '@/tree';

/** Stands among the tasks where the slot is, so that the line is drawn to it like any other. */
export const SLOT_NODE: TaskNode = {
  task: {
    ...NO_SCHEDULE,
    id: '',
    listId: '',
    parentId: null,
    position: 0,
    title: '',
    notes: '',
    done: false,
    doneAt: null,
    repeatId: null,
    createdAt: '',
    updatedAt: '',
  },
  parent: null,
  children: [],
  doneChildren: 0,
};

export interface RowLayout {
  readonly rows: readonly Row[];
  readonly scope: Scope;
  readonly hiddenCount: number;
  readonly isFolded: (id: Id) => boolean;
}

interface Options {
  /** The list's top level, or the focused task, which then heads the rows. */
  readonly top: Place;
  readonly slot: Slot;
  readonly drawsSlot: boolean;
  /** Null shows every done task. */
  readonly doneShown: ReadonlySet<Id> | null;
  readonly earlier: readonly Row[];
}

export function layOutRows(tree: Tree, { top, slot, drawsSlot, doneShown, earlier }: Options): RowLayout {
  const focus = parentAt(tree, top);
  const slotContainer = drawsSlot && containerAt(tree, slot);
  // The way down to the slot is open for as long as it is there, and no stored fold changes for that.
  const open = new Set([top.parentId]);
  for (let node = parentAt(tree, slot); node && node !== focus; node = node.parent) open.add(node.task.id);

  const isFolded = (id: Id) => tree.collapsed.has(id) && !open.has(id);
  const isShown = ({ task }: TaskNode) =>
    !doneShown || !task.done || doneShown.has(task.id) || open.has(task.id);

  function childrenOf(container: Container): readonly TaskNode[] {
    let { children } = container;
    if (container === slotContainer) {
      const index = indexOfSlot(tree, children, slot);
      children = children.slice(0, index).concat(SLOT_NODE, children.slice(index));
    }
    return doneShown && container.doneChildren > 0 ? children.filter(isShown) : children;
  }

  const container = containerAt(tree, top);
  const roots = focus ? [focus] : container ? childrenOf(container) : [];
  let hiddenCount = 0;
  if (doneShown && container) walk(container.children, (node) => void (isShown(node) || hiddenCount++));
  const rows = visibleRows(
    roots,
    { has: isFolded },
    { earlier, childrenOf: drawsSlot || doneShown ? childrenOf : undefined },
  );
  return { rows, scope: { focusId: top.parentId, isShown }, hiddenCount, isFolded };
}
