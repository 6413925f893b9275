import {
  dayOf,
  visitAfter,
  type Day,
  type Schedule,
  type SchedulePatch,
  type ScheduleVisit,
} from '@/calendar';
import { toast, useSheet } from '@/components';
import { explain } from '@/i18n';
import {
  useDraft,
  useList,
  useMinute,
  useTask,
  useTaskState,
  useTaskStore,
  type CommitOptions,
} from '@/state';
import { useTheme } from '@/theme';
import { isRefusal, scheduleOf, scheduleTask, type Id, type Task, type Tree } from '@/tree';
import { logged, visitAt, type VisitLog } from './visitLog';

export interface ScheduleEditor {
  task: Task;
  schedule: Schedule;
  visit: ScheduleVisit;
  color: string;
  now: Date;
  today: Day;
  /** Saves at once, so leaving the sheet loses nothing. */
  change: (patch: SchedulePatch, options?: CommitOptions) => void;
}

const NO_VISIT: { opening?: object; log: VisitLog } = { log: [] };

function scheduleIn(tree: Tree, id: Id): Schedule | undefined {
  const task = tree.tasks.get(id)?.task;
  return task && scheduleOf(tree, task);
}

/** What the date fields and their pages show and edit. Null once the task has gone. */
export function useSchedule(id: Id): ScheduleEditor | null {
  const store = useTaskStore();
  const { shade } = useTheme();
  const now = useMinute();
  const task = useTask(id);
  const list = useList(task?.listId ?? null);
  const schedule = useTaskState(({ tree }) => scheduleIn(tree, id));
  // Pages unmount as the sheet swaps them. The first one's entry stands for this opening of the sheet.
  const opening = useSheet(({ pages }) => pages[0]);
  const [kept, keep, readKept] = useDraft(`scheduleVisit/${id}`, NO_VISIT);
  if (!task || !list || !schedule) return null;
  const logIn = (draft: typeof NO_VISIT) => (draft.opening === opening ? draft.log : NO_VISIT.log);

  const change: ScheduleEditor['change'] = (patch, options) => {
    // Read afresh: a second tap can come before the first has rendered.
    const present = () => scheduleIn(store.getState().tree, id) ?? schedule;
    const [log, before] = [logIn(readKept()), present()];
    const visit = visitAt(log, before);
    const outcome = store.commit(scheduleTask(id, patch, visit), options);
    if (isRefusal(outcome)) return toast.say(explain(outcome));
    keep({ opening, log: logged(logged(log, before, visit), present(), visitAfter(visit, before, patch)) });
  };

  const visit = visitAt(logIn(kept), schedule);
  return { task, schedule, visit, color: shade(list.color), now, today: dayOf(now), change };
}
