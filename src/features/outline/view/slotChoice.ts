import {
  isInBranch,
  isRefusal,
  nudgeSlot,
  parentAt,
  placeUnder,
  slotAfter,
  slotIn,
  type Change,
  type Id,
  type Place,
  type Refusal,
  type Scope,
  type Slot,
  type Tree,
} from '@/tree';

/** Where the user has put the slot: last under a task, or directly after its branch. */
export interface SlotChoice {
  readonly where: 'under' | 'after';
  readonly id: Id;
  /** Where it was before it followed this task, and goes back to if the task is undone or lost. */
  readonly earlier?: SlotChoice;
}

export type Sideways = 'indent' | 'outdent';

/** Null once the chosen task has gone from the list or the focused branch. */
export function slotChosen(tree: Tree, top: Place, { where, id }: SlotChoice): Slot | null {
  const node = tree.tasks.get(id);
  if (node?.task.listId !== top.listId) return null;
  const focus = parentAt(tree, top);
  if (focus && !isInBranch(where === 'under' ? node : node.parent, focus)) return null;
  return where === 'under' ? slotIn(placeUnder(node.task)) : slotAfter(tree, node);
}

/** Moves the slot as a swipe would move a task that stood in it. */
export function nudgeChoice(tree: Tree, slot: Slot, nudge: Sideways, scope: Scope): SlotChoice | Refusal {
  const next = nudgeSlot(tree, slot, nudge, scope);
  if (isRefusal(next)) return next;
  return nudge === 'indent' ? { where: 'under', id: next.parentId! } : { where: 'after', id: slot.parentId! };
}

/** The slot follows what has just been typed or pasted into it, at the same level. */
export function choiceAfterAdd(choice: SlotChoice | null, slot: Slot, { tasks }: Change): SlotChoice | null {
  if (choice?.where !== 'after') return choice;
  const added = tasks.findLast(({ before, after }) => !before && after?.parentId === slot.parentId)?.after;
  return added?.listId === slot.listId ? { where: 'after', id: added.id, earlier: choice } : choice;
}
