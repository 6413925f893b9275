import { isRefusal, moveTask, nudgeSlot, refuse, slotOf } from '../../src/tree';

/** A swipe or a screen reader's action as one edit: find the slot, then move there. */
export const nudgeTask =
  (id, nudge, focusId = null, isShown = undefined) =>
  (tree, context) => {
    const node = tree.tasks.get(id);
    const slot = node ? nudgeSlot(tree, slotOf(node), nudge, { focusId, isShown }) : refuse('gone');
    return isRefusal(slot) ? slot : moveTask(id, slot)(tree, context);
  };
