import { walk, type Task, type TaskNode } from '@/tree';
import { escapeTitle, LINE_END, MAX_LINES } from './reading';

function taskLine({ done, title, dueDate, dueTime }: Task): string {
  const due = dueDate === null ? '' : ` @due(${dueTime === null ? dueDate : `${dueDate} ${dueTime}`})`;
  return `- [${done ? 'x' : ' '}] ${escapeTitle(title.split(LINE_END).join(' '))}${due}`;
}

/** Branches as a Markdown task list. Null if that takes more lines than a paste may have. */
export function writeOutline(roots: readonly TaskNode[]): { text: string; tasks: Task[] } | null {
  const depths = new Map<TaskNode | null, number>();
  const lines: string[] = [];
  const tasks: Task[] = [];
  walk(roots, (node) => {
    if (lines.length > MAX_LINES) return false;
    const { task } = node;
    const depth = (depths.get(node.parent) ?? -1) + 1;
    const indent = '  '.repeat(depth);
    depths.set(node, depth);
    tasks.push(task);
    lines.push(indent + taskLine(task));
    if (task.notes === '') return;
    for (const note of task.notes.split(LINE_END)) lines.push(`${indent}  >${note && ` ${note}`}`);
  });
  return lines.length > MAX_LINES ? null : { text: lines.join('\n'), tasks };
}
