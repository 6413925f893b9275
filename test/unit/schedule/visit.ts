import { asksAboutMove, editSchedule, NO_SCHEDULE, visitAfter, wallClockOf } from '@/calendar';
import { logged, visitAt } from '@/features/schedule/visitLog';
import { NOW } from '../../support/plans';

/** One visit to the sheet of a task that was saved with `fields`. Set `schedule` to play an Undo or a tick. */
export function openSheet(fields = {}, now = wallClockOf(NOW)) {
  let log = [];
  const sheet = {
    schedule: editSchedule(NO_SCHEDULE, fields, now),
    asks: () => asksAboutMove(sheet.schedule, visitAt(log, sheet.schedule)),
    change(...patches) {
      for (const patch of patches) {
        const before = sheet.schedule;
        const visit = visitAt(log, before);
        sheet.schedule = editSchedule(before, patch, now, visit);
        log = logged(logged(log, before, visit), sheet.schedule, visitAfter(visit, before, patch));
      }
      return sheet.schedule;
    },
  };
  return sheet;
}
