import type { Id, Records } from './records';

export interface BrokenLink {
  readonly fault:
    'repeatedId' | 'missingList' | 'missingParent' | 'parentInOtherList' | 'cycle' | 'missingRepeat';
  /** Which of the records' tasks has it. */
  readonly index: number;
}

const NO_PARENT = -1;

/** One task from each cycle. Every task is climbed through once. */
function findCycles(parents: Int32Array): number[] {
  const cycles: number[] = [];
  const reachedFrom = new Int32Array(parents.length).fill(NO_PARENT);
  for (let start = 0; start < parents.length; start++) {
    let at = start;
    while (at !== NO_PARENT && reachedFrom[at] === NO_PARENT) {
      reachedFrom[at] = start;
      at = parents[at]!;
    }
    if (at !== NO_PARENT && reachedFrom[at] === start) cycles.push(at);
  }
  return cycles;
}

/** Whatever keeps these tasks from forming a tree. */
export function findBrokenLinks({ lists, tasks, repeats }: Records): BrokenLink[] {
  const broken: BrokenLink[] = [];
  const listIds = new Set(lists.map((list) => list.id));
  const repeatIds = new Set(repeats.map((rule) => rule.id));
  const indexById = new Map<Id, number>();
  // Backwards, so that a repeated id means its first task.
  for (let index = tasks.length - 1; index >= 0; index--) indexById.set(tasks[index]!.id, index);
  const idsRepeat = indexById.size < tasks.length;

  const parents = new Int32Array(tasks.length).fill(NO_PARENT);
  tasks.forEach(({ id, listId, parentId, repeatId }, index) => {
    if (idsRepeat && indexById.get(id) !== index) broken.push({ fault: 'repeatedId', index });
    if (!listIds.has(listId)) broken.push({ fault: 'missingList', index });
    if (repeatId !== null && !repeatIds.has(repeatId)) broken.push({ fault: 'missingRepeat', index });
    if (parentId === null) return;
    const parent = indexById.get(parentId);
    if (parent === undefined) broken.push({ fault: 'missingParent', index });
    else if (tasks[parent]!.listId !== listId) broken.push({ fault: 'parentInOtherList', index });
    else parents[index] = parent;
  });

  for (const index of findCycles(parents)) broken.push({ fault: 'cycle', index });
  return broken;
}
