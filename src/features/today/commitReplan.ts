import { daysBetween, type Day } from '@/calendar';
import { toast } from '@/components';
import { excerpt, explain, formatDay, t } from '@/i18n';
import type { TaskStore } from '@/state';
import { isRefusal, recordIn, type Change, type Edit, type Tree } from '@/tree';
import { countSkipped } from './replan';

const NEAR_DAYS = ['today.day.today', 'today.day.tomorrow'] as const;
const TITLE_LENGTH = 24;

/** For the middle of a sentence: "tomorrow", "Thu 5 Mar". */
function nameDay(day: Day, today: Day): string {
  const near = NEAR_DAYS[daysBetween(today, day)];
  return near ? t(near) : formatDay(day, today);
}

function describeReplan(tree: Tree, change: Change, today: Day): string {
  const { title, dueDate } = recordIn(change.tasks[0]!);
  const moved = t('today.moved', {
    count: change.tasks.length,
    title: excerpt(title, TITLE_LENGTH),
    day: nameDay(dueDate!, today),
  });
  const skipped = countSkipped(tree, change);
  return skipped > 0 ? t('today.skipping', { moved, count: skipped }) : moved;
}

/** Moves tasks to another day, says where they went and offers Undo. */
export function commitReplan(store: TaskStore, edit: Edit, today: Day): void {
  const outcome = store.commit(edit, {
    announce: (change) => describeReplan(store.getState().tree, change, today),
  });
  if (isRefusal(outcome)) toast.say(explain(outcome));
}
