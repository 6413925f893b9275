import { isEmptyChange, joinEdits, type Change } from '@/tree';

const MOST_CHANGES = 50;
/** Beyond the latest change, the history holds no more old records than this. */
const MOST_RECORDS = 50_000;

export interface HistoryEntry {
  readonly change: Change;
  /** What the change added to the document's size. */
  readonly growth: number;
  /** What the snackbar said of it, if anything. */
  readonly message: string | null;
  readonly typingIn?: object;
}

/** Both run towards the present: the last of each is the next to be undone or redone. */
export interface History {
  readonly done: readonly HistoryEntry[];
  readonly undone: readonly HistoryEntry[];
}

export const NO_HISTORY: History = { done: [], undone: [] };

const BYTES_PER_RECORD = 1000;

// Long notes that were deleted live on only here, so they count as the records that they would fill.
const weightOf = ({ change: { lists, tasks }, growth }: HistoryEntry): number =>
  Math.max(lists.length + tasks.length, -growth / BYTES_PER_RECORD);

function newestThatFit(entries: readonly HistoryEntry[], atLeast: number): HistoryEntry[] {
  let count = atLeast;
  for (let weight = 0; count < Math.min(entries.length, MOST_CHANGES); count++) {
    weight += weightOf(entries.at(-count - 1)!);
    if (weight > MOST_RECORDS) break;
  }
  return entries.slice(-count);
}

/** The last `promised` changes are kept whatever their size. */
export function afterChange({ done, undone }: History, entry: HistoryEntry, promised: number): History {
  const latest = done.at(-1);
  if (!entry.typingIn || latest?.typingIn !== entry.typingIn || undone.length > 0) {
    return { done: newestThatFit([...done, entry], promised), undone: [] };
  }
  const joined = {
    ...entry,
    change: joinEdits(latest.change, entry.change),
    growth: latest.growth + entry.growth,
  };
  return { done: done.slice(0, -1).concat(isEmptyChange(joined.change) ? [] : joined), undone };
}

export const afterUndo = ({ done, undone }: History): History => ({
  done: done.slice(0, -1),
  undone: undone.concat(done.slice(-1)),
});

export const afterRedo = ({ done, undone }: History): History => ({
  done: done.concat(undone.slice(-1)),
  undone: undone.slice(0, -1),
});
