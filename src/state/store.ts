import type { Halt, KeyValueStore, SmallRecord, StoredDocument } from '@/storage';
import {
  applyChange,
  applyFolds,
  buildTree,
  growthOf,
  isEmptyChange,
  isRefusal,
  MAX_BYTES,
  NO_RECORDS,
  refuse,
  restoreFolds,
  reversed,
  sizeAtMost,
  sizeOf,
  type Change,
  type Edit,
  type Id,
  type Outcome,
  type Tree,
} from '@/tree';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { createDrafts } from './drafts';
import { afterChange, afterRedo, afterUndo, NO_HISTORY, type History, type HistoryEntry } from './history';
import { openSmallRecords } from './smallRecords';
import { AFTER_PAINT_MS, createWorkQueue } from './workQueue';

const COLLAPSED: SmallRecord<Id[]> = { key: 'collapsed', schema: v.array(v.string()), initial: [] };

/** A small document is saved at once. One that takes a frame to write waits for a pause in the work. */
const savePauseMs = ({ tasks }: Tree): number => Math.min(Math.max(tasks.size / 10, AFTER_PAINT_MS), 700);

export type Direction = 'undo' | 'redo';

/** A change as the user first made it, and what has just been done with it. */
export interface Applied {
  readonly change: Change;
  readonly by: 'commit' | Direction;
}

/** The snackbar's view of the history: its button goes `steps` changes in one direction. */
export interface Offer {
  readonly id: number;
  readonly message: string;
  readonly direction: Direction;
  readonly steps: number;
}

export interface TaskState {
  readonly status: 'loading' | 'ready' | Halt;
  /** A new object after every change or fold. The maps inside are shared, and updated in place. */
  readonly tree: Tree;
  readonly history: History;
  /** Null after a load. */
  readonly last: Applied | null;
  readonly offer: Offer | null;
  /** Something covers the app, so the offer's time must not run. */
  readonly offerHeld: boolean;
}

export interface CommitOptions {
  /** Shows the snackbar with the message it returns, if any. It sees the tree as it was before. */
  readonly announce?: (change: Change) => string | null;
  /** The snackbar's Undo also takes back the change that it was already showing. */
  readonly joinsOffer?: boolean;
  /** Stands for one visit to a text field, whose edits are one change while nothing comes between them. */
  readonly typingIn?: object;
  /** Puts typed text back if a failed save loses this change. The latest change is told first. */
  readonly onLost?: () => void;
}

export interface StoreOptions {
  readonly document: StoredDocument;
  readonly keyValues: KeyValueStore;
  readonly now: () => Date;
  readonly newId: () => Id;
  readonly onSaveFailed: (cause: unknown) => void;
  readonly onSettingFailed: () => void;
}

export type TaskStore = ReturnType<typeof createTaskStore>;

export function createTaskStore({
  document,
  keyValues,
  now,
  newId,
  onSaveFailed,
  onSettingFailed,
}: StoreOptions) {
  const smallRecords = openSmallRecords(keyValues, onSettingFailed);
  const saves = createWorkQueue(saveUnsaved);
  const changeListeners = new Set<(applied: Applied | null) => void>();
  let tree = buildTree(NO_RECORDS);
  /** No less than the document's size. Found after the launch, or when something first grows. */
  let size: number | null = null;
  let offersMade = 0;
  let unsaved = { tree: false, folds: false };
  let savedHistory = NO_HISTORY;
  const onLostChanges: (() => void)[] = [];
  const { getState, setState, subscribe } = createStore<TaskState>(() => ({
    status: 'loading',
    tree,
    history: NO_HISTORY,
    last: null,
    offer: null,
    offerHeld: false,
  }));

  const offerOf = (message: string | null | undefined, direction: Direction, steps = 1): Offer | null =>
    message ? { id: ++offersMade, message, direction, steps } : null;

  /** Replaces everything in memory with what is stored, and takes the history back to match. */
  async function load(): Promise<void> {
    const [loaded, collapsed] = await Promise.all([document.load(), smallRecords.read(COLLAPSED)]);
    unsaved = { tree: false, folds: false };
    if (typeof loaded === 'string' || !loaded.intact) savedHistory = NO_HISTORY;
    if (typeof loaded === 'string') return setState({ status: loaded, history: NO_HISTORY, offer: null });
    tree = loaded.tree;
    restoreFolds(tree, collapsed);
    size = null;
    // An Undo that could not be saved is offered again.
    const latest = savedHistory.done.at(-1);
    const offer =
      latest && getState().history.undone.includes(latest) ? offerOf(latest.message, 'undo') : null;
    setState({ status: 'ready', tree: { ...tree }, history: savedHistory, last: null, offer });
    changeListeners.forEach((listener) => listener(null));
  }

  async function saveUnsaved(): Promise<boolean> {
    const due = unsaved;
    const { history } = getState();
    const changesCovered = onLostChanges.length;
    unsaved = { tree: false, folds: false };
    try {
      if (due.tree) await document.save(tree);
    } catch (cause) {
      await load();
      for (const onLost of onLostChanges.splice(0).reverse()) onLost();
      onSaveFailed(cause);
      return false;
    }
    savedHistory = history;
    onLostChanges.splice(0, changesCovered);
    // Folds wait for the document that they belong to, so a failed import leaves the old ones.
    if (unsaved.tree) unsaved.folds ||= due.folds;
    else if (due.folds) await smallRecords.write(COLLAPSED, Array.from(tree.collapsed));
    return true;
  }

  function hasRoomFor(growth: number): boolean {
    size ??= sizeAtMost(tree);
    if (size + growth > MAX_BYTES) size = sizeOf(tree);
    return size + growth <= MAX_BYTES;
  }

  function apply({ change, growth }: HistoryEntry, by: Applied['by']): Applied {
    applyChange(tree, by === 'undo' ? reversed(change) : change);
    if (size !== null) size += by === 'undo' ? -growth : growth;
    unsaved.tree = true;
    unsaved.folds ||= change.folds.length > 0;
    return { change, by };
  }

  function publish(applied: readonly Applied[], history: History, offer: Offer | null): void {
    saves.request(savePauseMs(tree));
    setState({ tree: { ...tree }, history, last: applied.at(-1), offer });
    for (const step of applied) changeListeners.forEach((listener) => listener(step));
  }

  /** Goes through the history, in one transaction. Given a message, the snackbar offers the way back. */
  function travel(direction: Direction, { steps = 1, message }: { steps?: number; message?: string } = {}) {
    let { history } = getState();
    const undoes = direction === 'undo';
    const entries = (undoes ? history.done : history.undone).slice(-steps).reverse();
    const applied = entries.map((entry) => {
      history = undoes ? afterUndo(history) : afterRedo(history);
      return apply(entry, direction);
    });
    if (applied.length > 0) publish(applied, history, offerOf(message, undoes ? 'redo' : 'undo', steps));
  }

  return {
    getState,
    subscribe,
    load,
    travel,
    document,
    drafts: createDrafts(),
    flush: saves.flush,
    measureAhead: (): void => void (size ??= sizeAtMost(tree)),
    openRecord: smallRecords.open,
    record: smallRecords.get,

    /** The one way to change tasks and lists: one step, one notification, one save. */
    commit(edit: Edit, { announce, joinsOffer, typingIn, onLost }: CommitOptions = {}): Outcome {
      const { status, history, offer } = getState();
      if (status !== 'ready') return refuse('gone');
      const change = edit(tree, { now: now(), newId });
      if (isRefusal(change) || isEmptyChange(change)) return change;
      const growth = growthOf(change);
      // A backup that any release exported must open, so what replaces everything is not measured.
      const grows = growth > 0 && change.kind !== 'replace';
      if (grows && !hasRoomFor(growth)) return refuse('tooLarge');

      const entry = { change, growth, message: announce?.(change) ?? null, typingIn };
      if (onLost) onLostChanges.push(onLost);
      const steps = joinsOffer && offer ? 2 : 1;
      publish(
        [apply(entry, 'commit')],
        afterChange(history, entry, steps),
        offerOf(entry.message, 'undo', steps),
      );
      return change;
    },

    /** Not a change: it joins no history, and ends no offer. */
    setCollapsed(ids: readonly Id[], collapsed: boolean): void {
      const folds = ids.filter((id) => tree.collapsed.has(id) !== collapsed).map((id) => ({ id, collapsed }));
      if (folds.length === 0) return;
      applyFolds(tree, folds);
      unsaved.folds = true;
      saves.request(savePauseMs(tree));
      setState({ tree: { ...tree } });
    },

    endOffer(offer = getState().offer): void {
      if (offer && getState().offer === offer) setState({ offer: null });
    },

    holdOffer: (offerHeld: boolean): void => setState({ offerHeld }),

    /** Hears of each change, undo and redo, and with null of each load. */
    onChange(listener: (applied: Applied | null) => void): () => void {
      changeListeners.add(listener);
      return () => void changeListeners.delete(listener);
    },
  };
}
