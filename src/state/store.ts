import {
  applyChange,
  buildTree,
  isEmptyChange,
  isRefusal,
  NO_RECORDS,
  refuse,
  reversed,
  type Change,
  type Edit,
  type Id,
  type Outcome,
  type Tree,
} from '@/tree';
import { createStore } from 'zustand/vanilla';
import { applyFolds, foldsOpenedBy, type Folds } from './folds';
import { createPersistence, type PersistenceOptions } from './persistence';
import { createWorkQueue } from './workQueue';

export interface UndoOffer {
  readonly id: number;
  readonly message: string;
  readonly change: Change;
  readonly folds: Folds;
}

/** The maps inside are shared and updated in place; the wrappers' identities say what changed. */
export interface TaskState {
  readonly status: 'loading' | 'ready' | 'damaged' | 'newer';
  /** A new object after every change. */
  readonly tree: Tree;
  /** A new object only after tasks come, go, move or fold. */
  readonly shape: { readonly tree: Tree; readonly collapsed: ReadonlySet<Id> };
  /** What made `tree` what it is, as the user first did it. Null after a load. */
  readonly last: { readonly change: Change; readonly undone: boolean } | null;
  readonly offer: UndoOffer | null;
  /** Something covers the app, so the offer's time must not run. */
  readonly offerHeld: boolean;
}

export interface CommitOptions {
  /** Offers Undo with the message it returns, if any. It sees the tree as it was before. */
  readonly undo?: (change: Change) => string | null;
  readonly folds?: Folds;
}

export interface StoreOptions extends PersistenceOptions {
  readonly newId: () => Id;
}

export type TaskStore = ReturnType<typeof createTaskStore>;

export function createTaskStore(options: StoreOptions) {
  const persistence = createPersistence(options);
  const saves = createWorkQueue(saveUnsaved);
  let tree = buildTree(NO_RECORDS);
  let collapsed = new Set<Id>();
  let offersMade = 0;
  let unsaved = { tree: false, folds: false };
  const { getState, setState, subscribe } = createStore<TaskState>(() => ({
    status: 'loading',
    tree,
    shape: { tree, collapsed },
    last: null,
    offer: null,
    offerHeld: false,
  }));

  /** Replaces everything in memory with what is stored, unsaved changes and the Undo offer included. */
  async function load(): Promise<void> {
    const loaded = await persistence.load();
    unsaved = { tree: false, folds: false };
    if (typeof loaded === 'string') return setState({ status: loaded, offer: null });
    ({ tree, collapsed } = loaded);
    setState({ status: 'ready', tree, shape: loaded, last: null, offer: null });
  }

  async function saveUnsaved(): Promise<boolean> {
    const due = unsaved;
    unsaved = { tree: false, folds: false };
    try {
      if (due.tree) await persistence.saveTree(tree);
    } catch {
      await load();
      options.report('saveFailed');
      return false;
    }
    // Folds wait for the document that they belong to, so a failed import leaves the old ones.
    if (unsaved.tree) unsaved.folds ||= due.folds;
    else if (due.folds) await persistence.saveFolds(collapsed);
    return true;
  }

  function publish(next: Partial<TaskState>, reshaped: boolean, refolded: boolean): void {
    unsaved.tree ||= 'tree' in next;
    unsaved.folds ||= refolded;
    saves.request();
    setState(reshaped || refolded ? { ...next, shape: { tree, collapsed } } : next);
  }

  function transact(change: Change, undone: boolean, message: string | null, folds?: Folds): void {
    const reshaped = applyChange(tree, undone ? reversed(change) : change);
    const oldFolds = applyFolds(collapsed, folds ?? foldsOpenedBy(change, tree));
    const offer = message === null ? null : { id: ++offersMade, message, change, folds: oldFolds };
    publish({ tree: { ...tree }, last: { change, undone }, offer }, reshaped, oldFolds.length > 0);
  }

  return {
    getState,
    subscribe,
    load,
    flush: saves.flush,
    openRecord: persistence.openRecord,
    record: persistence.record,
    readRemains: persistence.readRemains,
    startAfresh: (): Promise<void> => persistence.setAside().then(load),

    /** The one way to change tasks and lists: one step, one notification, one save. */
    commit(edit: Edit, { undo, folds }: CommitOptions = {}): Outcome {
      if (getState().status !== 'ready') return refuse('gone');
      const outcome = edit(tree, { now: options.now(), newId: options.newId });
      if (!isRefusal(outcome) && !isEmptyChange(outcome)) {
        transact(outcome, false, undo?.(outcome) ?? null, folds);
      }
      return outcome;
    },

    undo(): void {
      const { offer } = getState();
      if (offer) transact(offer.change, true, null, offer.folds);
    },

    endOffer(offer: UndoOffer): void {
      if (getState().offer === offer) setState({ offer: null });
    },

    holdOffer: (offerHeld: boolean): void => setState({ offerHeld }),

    fold(folds: Folds): void {
      if (applyFolds(collapsed, folds).length > 0) publish({}, false, true);
    },

    /** Hears of each change, undo and load, and of nothing else. */
    onTreeChange: (listener: (state: TaskState) => void): (() => void) =>
      subscribe((state, previous) => {
        if (state.tree !== previous.tree) listener(state);
      }),
  };
}
