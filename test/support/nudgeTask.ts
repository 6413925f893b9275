import { isRefusal, moveTask, nudgeSlot, refuse } from '../../src/tree';

/** A swipe or a screen reader's action as one edit: find the slot, then move there. */
export const nudgeTask =
  (id, nudge, topId = null) =>
  (tree, context) => {
    const node = tree.tasks.get(id);
    const slot = node ? nudgeSlot(tree, node, nudge, topId) : refuse('gone');
    return isRefusal(slot) ? slot : moveTask(id, slot)(tree, context);
  };
