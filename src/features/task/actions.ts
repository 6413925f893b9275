import { dayOf } from '@/calendar';
import { haptics, ignoreSecondTap, toast } from '@/components';
import { excerpt, explain, formatDay, t } from '@/i18n';
import type { TaskStore } from '@/state';
import {
  completeTask,
  countDescendants,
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

export function showRefusal(refusal: Refusal): void {
  haptics.refuse();
  toast.say(explain(refusal));
}

function describeTick({ kind, tasks }: Change, evenAlone: boolean): string | null {
  const count = tasks.length;
  const ticked = tasks[0]?.after;
  if (kind === 'complete' && ticked?.dueDate && !ticked.done) {
    return t('task.next', { day: formatDay(ticked.dueDate, dayOf(new Date())) });
  }
  return count === 1 && !evenAlone
    ? null
    : t(kind === 'reopen' ? 'task.reopened' : 'task.completed', { count });
}

interface TickOptions {
  /** The row leaves at once, or is in a sheet. */
  offerUndo?: boolean;
  hidesLater?: boolean;
}

/** A single tick that stays in view is undone by ticking again. Any other is offered Undo. */
export function toggleTask(
  store: TaskStore,
  id: Id,
  { offerUndo = false, hidesLater = false }: TickOptions = {},
): void {
  const { tree, offer, history } = store.getState();
  const node = tree.tasks.get(id);
  if (!node) return;
  const { done, repeatId, title } = node.task;
  const offered = offer?.direction === 'undo' ? history.done.at(-1)?.change : undefined;

  if (done && offered?.kind === 'complete' && offered.subjectId === id && offered.tasks.length > 1) {
    // Tapping the box again is how people take back a slip, but it reopens only this task.
    store.commit(reopenTask(id), {
      joinsOffer: true,
      announce: () => t('task.reopenedAlone', { title: excerpt(title, 24), count: countDescendants(node) }),
    });
  } else {
    const evenAlone = offerUndo || hidesLater || (!done && node.children.length > 0);
    store.commit(done ? reopenTask(id) : completeTask(id), {
      announce: (change) => describeTick(change, evenAlone),
    });
  }
  if (!done) haptics.tap();
  // A second tap would tick the row that takes its place, or step a repeat twice.
  if (offerUndo || repeatId !== null) ignoreSecondTap();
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
