import { dayOf, type Day, type Repeat, type SchedulePatch } from '@/calendar';
import { useList, useMinute, useTask, useTaskState, useTaskStore, type CommitOptions } from '@/state';
import { useTheme } from '@/theme';
import { repeatOf, scheduleTask, type Id, type Task } from '@/tree';
import { useState } from 'react';

export interface Schedule {
  task: Task;
  rule: Repeat | null;
  /** It had no due date when this page opened. */
  cameUndated: boolean;
  color: string;
  now: Date;
  today: Day;
  /** Saves at once, so leaving the sheet loses nothing. */
  change: (patch: SchedulePatch, options?: CommitOptions) => void;
}

/** What the date fields and their pages show and edit. Null once the task has gone. */
export function useSchedule(id: Id): Schedule | null {
  const store = useTaskStore();
  const { shade } = useTheme();
  const now = useMinute();
  const task = useTask(id);
  const list = useList(task?.listId ?? null);
  const rule = useTaskState(({ tree }) => (task ? repeatOf(tree, task) : null));
  const [cameUndated] = useState(!task?.dueDate);
  if (!task || !list) return null;
  // A reminder that was set before there was a date has no gap to keep, however many taps the date takes.
  const fixed = cameUndated && { reminderAt: task.reminderAt };
  return {
    task,
    rule,
    cameUndated,
    color: shade(list.color),
    now,
    today: dayOf(now),
    change: (patch, options) => void store.commit(scheduleTask(id, { ...fixed, ...patch }), options),
  };
}
