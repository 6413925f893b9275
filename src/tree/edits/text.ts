import { makeChange, revised } from '../change';
import { notesProblem, oneLine, titleProblem } from '../limits';
import type { Edit } from '../nodes';
import type { Id } from '../records';
import { onTask } from './onTask';

export const rewriteTask = (id: Id, text: { title?: string; notes?: string }): Edit =>
  onTask(id, ({ task }, _tree, { now }) => {
    const title = text.title === undefined ? task.title : oneLine(text.title);
    const notes = text.notes ?? task.notes;
    if (title === task.title && notes === task.notes) return makeChange('edit', id);
    return (
      titleProblem(title) ??
      notesProblem(notes) ??
      makeChange('edit', id, { tasks: [revised(task, { title, notes, updatedAt: now.toISOString() })] })
    );
  });
