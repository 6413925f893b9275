import { startVisit, type Schedule, type ScheduleVisit } from '@/calendar';

/**
 * The schedules that a task has had since its sheet opened, each with the visit as it then stood.
 * When Undo or a failed save brings one back, what was meant by it comes back too.
 */
export type VisitLog = readonly { readonly key: string; readonly visit: ScheduleVisit }[];

const keyOf = ({ dueDate, dueTime, reminderAt, repeat }: Schedule): string =>
  JSON.stringify([dueDate, dueTime, reminderAt, repeat]);

export const logged = (log: VisitLog, schedule: Schedule, visit: ScheduleVisit): VisitLog => [
  { key: keyOf(schedule), visit },
  ...log,
];

export function visitAt(log: VisitLog, schedule: Schedule): ScheduleVisit {
  const key = keyOf(schedule);
  const known = log.find((entry) => entry.key === key);
  if (known) return known.visit;
  // A tick or Catch up starts a new occurrence, with the same kind of reminder.
  const fresh = startVisit(schedule);
  return log[0] ? { ...fresh, reminderOffset: log[0].visit.reminderOffset } : fresh;
}
