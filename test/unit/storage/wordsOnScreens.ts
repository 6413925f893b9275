import { dayOf, nextOccurrence, readReminder, wallClockOf } from '../../../src/calendar';
import { describeRepeat, formatDue } from '../../../src/i18n';
import { recordsOf, repeatOf } from '../../../src/tree';
import { NOW } from '../../support/plans';

const TODAY = dayOf(NOW);

const formatClock = ({ day, time }) => formatDue(day, time, TODAY);

/** Every stored value that a screen shows, put through the functions that the screens word it with. */
export function wordsOnScreens(tree) {
  const { lists, tasks } = recordsOf(tree);
  const words = tasks.flatMap((task) => {
    const rule = repeatOf(tree, task);
    return [
      task.title.trim(),
      task.notes.trim(),
      task.dueDate && formatDue(task.dueDate, task.dueTime, TODAY),
      task.reminderAt && formatClock(readReminder(task.reminderAt)),
      task.doneAt && formatClock(wallClockOf(new Date(task.doneAt))),
      rule && describeRepeat(rule),
      rule && formatDue(nextOccurrence(rule, task.dueDate), null, TODAY),
    ];
  });
  return [...lists.map(({ name }) => name.trim()), ...words].map(String).join('\n');
}
