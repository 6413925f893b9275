import { refuse, type Refusal } from './change';
import { containerAt, parentAt, placeUnder, type TaskNode, type Tree } from './nodes';
import type { Id, Place } from './records';
import { isInBranch, siblingsOf } from './walk';

/** Where a branch goes: just before a sibling, or last when `beforeId` is null. */
export interface Slot extends Place {
  readonly beforeId: Id | null;
}

export const NUDGES = ['indent', 'outdent', 'up', 'down'] as const;
export type Nudge = (typeof NUDGES)[number];

export const slotIn = ({ listId, parentId }: Place, before?: TaskNode): Slot => ({
  listId,
  parentId,
  beforeId: before?.task.id ?? null,
});

export const slotOf = (node: TaskNode): Slot => slotIn(node.task, node);

/** Directly after a task's branch, as its sibling. */
export function slotAfter(tree: Tree, node: TaskNode): Slot {
  const siblings = siblingsOf(tree, node);
  return slotIn(node.task, siblings[siblings.lastIndexOf(node) + 1]);
}

/** How many of its siblings come before a slot. Negative if the one that it names is not among them. */
export const indexOfSlot = (tree: Tree, siblings: readonly TaskNode[], { beforeId }: Slot): number =>
  beforeId === null ? siblings.length : siblings.indexOf(tree.tasks.get(beforeId)!);

/** The one rule for whether a branch may go somewhere: previews and the move itself all ask here. */
export function moveProblem(tree: Tree, node: TaskNode, place: Place): Refusal | null {
  if (!containerAt(tree, place)) return refuse('gone');
  return isInBranch(parentAt(tree, place), node) ? refuse('intoOwnBranch') : null;
}

/** The part of a list that the user is looking at. */
export interface Scope {
  /** The focused task, which an outdent does not leave. */
  readonly focusId: Id | null;
  readonly isShown?: (node: TaskNode) => boolean;
}

/** Where one step among the visible tasks leads, from a task's own slot or from that of a new task. */
export function nudgeSlot(tree: Tree, from: Slot, nudge: Nudge, scope: Scope): Slot | Refusal {
  const { focusId, isShown = () => true } = scope;
  if (nudge === 'outdent') {
    const parent = parentAt(tree, from);
    if (!parent) return refuse('alreadyTopLevel');
    return parent.task.id === focusId ? refuse('edgeOfFocus') : slotAfter(tree, parent);
  }
  const siblings = containerAt(tree, from)?.children ?? [];
  const step = nudge === 'down' ? 1 : -1;
  let index = indexOfSlot(tree, siblings, from) + step;
  while (siblings[index] && !isShown(siblings[index]!)) index += step;
  const neighbour = siblings[index];
  if (!neighbour) return refuse(nudge === 'down' ? 'nothingBelow' : 'nothingAbove');
  if (nudge === 'indent') return slotIn(placeUnder(neighbour.task));
  return slotIn(from, nudge === 'up' ? neighbour : siblings[index + 1]);
}
