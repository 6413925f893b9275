import { followStride, strideOf, type Schedule, type Stride } from '@/calendar';
import type { TaskNode, Tree } from '../nodes';
import { inherited, walk } from '../walk';
import { scheduleOf } from './reschedule';

/** A step that is due as `shown`, and takes its next round from where `own` is. */
function standingFor(shown: Schedule, { dueDate, movedFrom = dueDate!, anchorDay }: Schedule): Schedule {
  return { ...shown, anchorDay, movedFrom: movedFrom === shown.dueDate ? undefined : movedFrom };
}

/** How far a rule's own dates have moved. A weekly rule's steps keep their weekdays. */
function shiftOfRule(before: Schedule, after: Schedule): Stride | null {
  if (!before.repeat || !before.dueDate || !after.repeat || !after.dueDate) return null;
  const { unit, count } = strideOf(before.repeat, before.dueDate, after.repeat.movedFrom ?? after.dueDate);
  return { unit, count: before.repeat.weekdays ? count - (count % 7) : count };
}

/**
 * Adds to some moved dates what the steps of repeating tasks must remember, so that the next tick puts each
 * back beside its rule. `putsOff` is false when dates are being planned, and so are meant for good.
 */
export function withStepsInPlace(
  tree: Tree,
  moved: ReadonlyMap<TaskNode, Schedule>,
  putsOff: boolean,
): Map<TaskNode, Schedule> {
  const schedules = new Map(moved);
  const isInRepeat = inherited(false, (above, { task }) => above || task.repeatId !== null);
  moved.forEach((after, node) => {
    const before = scheduleOf(tree, node.task);
    const isStep = !after.repeat && before.dueDate && isInRepeat(node.parent);
    if (isStep && (putsOff || before.movedFrom)) schedules.set(node, standingFor(after, before));
  });

  moved.forEach((after, node) => {
    const shift = shiftOfRule(scheduleOf(tree, node.task), after);
    if (!shift?.count) return;
    walk(node.children, (step) => {
      const schedule = schedules.get(step) ?? scheduleOf(tree, step.task);
      if (schedule.repeat) return false;
      if (schedule.dueDate && (putsOff || schedule.movedFrom)) {
        schedules.set(step, standingFor(schedule, followStride(schedule, shift)));
      }
    });
  });
  return schedules;
}
