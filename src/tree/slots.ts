import { refuse, type Refusal } from './change';
import { forkAt, parentAt, placeUnder, type TaskNode, type Tree } from './nodes';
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

/** The one rule for whether a branch may go somewhere: previews and the move itself all ask here. */
export function moveProblem(tree: Tree, node: TaskNode, place: Place): Refusal | null {
  if (!forkAt(tree, place)) return refuse('gone');
  return isInBranch(parentAt(tree, place), node) ? refuse('intoOwnBranch') : null;
}

/** Where one step takes a task. `topId` is the focused task, which an outdent does not leave. */
export function nudgeSlot(tree: Tree, node: TaskNode, nudge: Nudge, topId: Id | null): Slot | Refusal {
  const { task, parent } = node;
  if (nudge === 'outdent') {
    if (!parent || parent.task.id === topId) return refuse('alreadyTopLevel');
    const elders = siblingsOf(tree, parent);
    return slotIn(parent.task, elders[elders.indexOf(parent) + 1]);
  }
  const siblings = siblingsOf(tree, node);
  const index = siblings.indexOf(node);
  if (nudge === 'down')
    return siblings[index + 1] ? slotIn(task, siblings[index + 2]) : refuse('nothingBelow');
  const above = siblings[index - 1];
  if (!above) return refuse('nothingAbove');
  return nudge === 'up' ? slotIn(task, above) : slotIn(placeUnder(above.task));
}
