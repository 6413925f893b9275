import { editSchedule, NO_SCHEDULE, wallClockOf, type SchedulePatch } from '@/calendar';
import { created, makeChange, refuse } from '../change';
import { countProblem, notesProblem, oneLine, titleProblem } from '../limits';
import { containerAt, foldsToOpen, parentAt, type Edit } from '../nodes';
import { makeRoom } from '../order';
import type { RepeatRule, Task } from '../records';
import { indexOfSlot, type Slot } from '../slots';
import { reopenUpwards } from './complete';

export interface TaskDraft extends SchedulePatch {
  readonly title: string;
  readonly notes?: string;
  readonly done?: boolean;
}

export interface OutlineLine extends TaskDraft {
  /** 0 on the first line, and at most one more than on the line before. */
  readonly depth: number;
}

/** Adds a tree of new tasks. No line may be open beneath a done one. */
export const addOutline =
  (slot: Slot, lines: readonly OutlineLine[]): Edit =>
  (tree, { now, newId }) => {
    const siblings = containerAt(tree, slot)?.children;
    const index = siblings ? indexOfSlot(tree, siblings, slot) : -1;
    if (!siblings || index < 0) return refuse('gone');
    const tooMany = countProblem(tree.tasks.size + lines.length);
    if (tooMany) return tooMany;

    const stamp = now.toISOString();
    const clock = wallClockOf(now);
    const parent = parentAt(tree, slot);
    const topLines = lines.filter((line) => line.depth === 0);
    const room = makeRoom(siblings, (node) => node.task, index, topLines.length);
    const tasks: Task[] = [];
    const repeats: RepeatRule[] = [];
    const latestAtDepth: Task[] = [];

    for (const line of lines) {
      const { depth, notes = '', done = false } = line;
      const title = oneLine(line.title);
      const problem = titleProblem(title) ?? notesProblem(notes);
      if (problem) return problem;

      const { dueDate, dueTime, reminderAt, repeat } = editSchedule(NO_SCHEDULE, line, clock);
      const rule = repeat && { id: newId(), ...repeat };
      if (rule) repeats.push(rule);
      const { first, step } = depth === 0 ? room : { first: 1, step: 1 };
      const sibling = latestAtDepth[depth];
      const task: Task = {
        id: newId(),
        listId: parent?.task.listId ?? slot.listId,
        parentId: latestAtDepth[depth - 1]?.id ?? slot.parentId,
        position: sibling ? sibling.position + step : first,
        title,
        notes,
        done,
        doneAt: done && !rule ? stamp : null,
        dueDate,
        dueTime,
        reminderAt,
        repeatId: rule?.id ?? null,
        createdAt: stamp,
        updatedAt: stamp,
      };
      tasks.push(task);
      latestAtDepth.length = depth;
      latestAtDepth.push(task);
    }

    const reopened = topLines.some((line) => !line.done) ? reopenUpwards(parent, stamp) : [];
    return makeChange('add', tasks[0]?.id ?? null, {
      tasks: tasks.map(created).concat(room.renumbered, reopened),
      repeats: repeats.map(created),
      folds: foldsToOpen(tree, slot),
    });
  };

export const addTask = (slot: Slot, draft: TaskDraft): Edit => addOutline(slot, [{ ...draft, depth: 0 }]);
