import { anchorRepeat, type Day, type LooseRepeat, type Time } from '@/calendar';
import { created, makeChange, refuse } from '../change';
import { countProblem, notesProblem, oneLine, titleProblem } from '../limits';
import { forkAt, parentAt, type Edit } from '../nodes';
import { makeRoom } from '../order';
import type { Place, RepeatRule, Task } from '../records';
import { reopenUpwards } from './complete';

export interface TaskDraft {
  readonly title: string;
  readonly notes?: string;
  readonly done?: boolean;
  readonly dueDate?: Day | null;
  /** The time and the repeat count only beside a due date. */
  readonly dueTime?: Time | null;
  readonly repeat?: LooseRepeat | null;
  readonly reminderAt?: string | null;
}

export interface OutlineLine extends TaskDraft {
  /** 0 on the first line, and at most one more than on the line before. */
  readonly depth: number;
}

/** Appends a tree of new tasks. No line may be open beneath a done one. */
export const addOutline =
  (place: Place, lines: readonly OutlineLine[]): Edit =>
  (tree, { now, newId }) => {
    const fork = forkAt(tree, place);
    if (!fork) return refuse('gone');
    const tooMany = countProblem(tree.tasks.size + lines.length);
    if (tooMany) return tooMany;

    const stamp = now.toISOString();
    const parent = parentAt(tree, place);
    const topLines = lines.filter((line) => line.depth === 0);
    const room = makeRoom(fork.children, (node) => node.task, fork.children.length, topLines.length);
    const tasks: Task[] = [];
    const repeats: RepeatRule[] = [];
    const latestAtDepth: Task[] = [];

    for (const line of lines) {
      const { depth, notes = '', done = false, dueDate = null, dueTime = null, reminderAt = null } = line;
      const title = oneLine(line.title);
      const problem = titleProblem(title) ?? notesProblem(notes);
      if (problem) return problem;

      const rule = line.repeat && dueDate ? { id: newId(), ...anchorRepeat(line.repeat, dueDate) } : null;
      if (rule) repeats.push(rule);
      const { first, step } = depth === 0 ? room : { first: 1, step: 1 };
      const sibling = latestAtDepth[depth];
      const task: Task = {
        id: newId(),
        listId: parent?.task.listId ?? place.listId,
        parentId: latestAtDepth[depth - 1]?.id ?? place.parentId,
        position: sibling ? sibling.position + step : first,
        title,
        notes,
        done,
        doneAt: done && !rule ? stamp : null,
        dueDate,
        dueTime: dueDate && dueTime,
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
    });
  };

export const addTask = (place: Place, draft: TaskDraft): Edit => addOutline(place, [{ ...draft, depth: 0 }]);
