import { dayOf } from '@/calendar';
import { haptics, ignoreSecondTap, toast } from '@/components';
import { excerpt, explain, formatDay, t } from '@/i18n';
import type { TaskStore } from '@/state';
import {
  completeTask,
  deleteTask,
  isRefusal,
  moveTask,
  parentAt,
  reopenTask,
  type Change,
  type Id,
  type Refusal,
  type Slot,
  type Task,
  type Tree,
} from '@/tree';

function showRefusal(refusal: Refusal): void {
  haptics.refuse();
  toast.say(explain(refusal));
}

function describeTick({ kind, tasks }: Change, offered: boolean): string | null {
  const count = tasks.length;
  if (kind === 'reopen') return offered ? t('task.reopened', { count }) : null;
  const ticked = tasks[0]?.after;
  if (ticked?.dueDate && !ticked.done)
    return t('task.next', { day: formatDay(ticked.dueDate, dayOf(new Date())) });
  return offered ? t('task.completed', { count }) : null;
}

/** A single tick that stays in view is undone by ticking again. Any other is offered Undo. */
export function toggleTask(store: TaskStore, id: Id, { offerUndo = false } = {}): void {
  const node = store.getState().tree.tasks.get(id);
  if (!node) return;
  const { done } = node.task;
  const offered = offerUndo || (!done && node.children.length > 0);
  store.commit(done ? reopenTask(id) : completeTask(id), {
    announce: (change) => describeTick(change, offered),
  });
  if (!done) haptics.tap();
  // A second tick would take the place of this one's Undo.
  if (store.getState().offer) ignoreSecondTap();
}

function describeMove(tree: Tree, task: Task, slot: Slot): string {
  if (slot.listId !== task.listId)
    return t('task.movedToList', { name: tree.lists.get(slot.listId)?.list.name });
  if (slot.parentId === task.parentId) return t('task.reordered', { title: excerpt(task.title) });
  const parent = parentAt(tree, slot);
  return parent ? t('task.movedUnder', { title: excerpt(parent.task.title) }) : t('task.movedToTop');
}

/** Moves a branch and offers Undo, or says why it cannot go there. Returns whether it was allowed. */
export function moveBranch(store: TaskStore, task: Task, slot: Slot | Refusal): boolean {
  const outcome = isRefusal(slot)
    ? slot
    : store.commit(moveTask(task.id, slot), {
        announce: () => describeMove(store.getState().tree, task, slot),
      });
  if (isRefusal(outcome)) showRefusal(outcome);
  return !isRefusal(outcome);
}

export function deleteBranch(store: TaskStore, id: Id): void {
  store.commit(deleteTask(id), { announce: ({ tasks }) => t('task.deleted', { count: tasks.length }) });
}
