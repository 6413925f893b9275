import { salvage, type MendContext } from '@/storage';
import { buildTree, countProblem } from '@/tree';
import type { Backup, Problem } from './format';

/** What can be read of one of the app's own data files, whole or not. */
export function readDataFile(text: string, context: MendContext): Backup | Problem {
  const { records, mends, partial } = salvage(text, context);
  const count = records.tasks.length;
  if (countProblem(count)) return { fault: 'tooManyTasks', count };
  if (records.lists.length === 0) return { fault: 'nothingLeft' };
  return { tree: buildTree(records), exportedAt: null, mends, partial };
}
