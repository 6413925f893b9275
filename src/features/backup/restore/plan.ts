import type { CommitOptions, TaskStore } from '@/state';
import {
  isRefusal,
  type Change,
  type EditContext,
  type Id,
  type Outcome,
  type Refusal,
  type Tree,
} from '@/tree';

export interface Planned {
  readonly change: Change;
  /** Names every imported task: an id can still have a fold from before its task was deleted. */
  readonly folds: ReadonlyMap<Id, boolean>;
}

/** An edit that also says how the tasks it brings are folded. It changes nothing itself. */
export type ImportPlan = (tree: Tree, context: EditContext) => Planned | Refusal;

/** One transaction for the records and their folds. */
export function commitImport(
  store: Pick<TaskStore, 'commit'>,
  plan: ImportPlan,
  undo: CommitOptions['undo'],
): Outcome {
  // Filled in by the edit, which is where a copied task gets its id.
  const folds: [Id, boolean][] = [];
  return store.commit(
    (tree, context) => {
      const planned = plan(tree, context);
      if (isRefusal(planned)) return planned;
      planned.folds.forEach((folded, id) => folds.push([id, folded]));
      return planned.change;
    },
    { undo, folds },
  );
}
