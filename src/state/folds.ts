import * as v from 'valibot';
import type { SmallRecord } from '@/storage';
import type { Change, Id, Tree } from '@/tree';

/** Tasks, each with whether it is to be collapsed. */
export type Folds = Iterable<readonly [Id, boolean]>;

export const COLLAPSED: SmallRecord<Id[]> = { key: 'collapsed', schema: v.array(v.string()), initial: [] };

/** Returns what would put back the folds that really changed. */
export function applyFolds(collapsed: Set<Id>, folds: Folds): [Id, boolean][] {
  const previous: [Id, boolean][] = [];
  for (const [id, folded] of folds) {
    if (collapsed.has(id) === folded) continue;
    previous.push([id, !folded]);
    if (folded) collapsed.add(id);
    else collapsed.delete(id);
  }
  return previous;
}

/** Whatever is added or moved under a task opens that task. Call it once the change is applied. */
export function foldsOpenedBy({ kind, subjectId }: Change, tree: Tree): Folds {
  const arrives = subjectId !== null && (kind === 'add' || kind === 'move');
  const parent = arrives ? tree.tasks.get(subjectId)?.parent : null;
  return parent ? [[parent.task.id, false]] : [];
}
