import { t } from '@/i18n';
import type { Applied, TaskStore } from '@/state';
import { addOutline, isRefusal, type Change, type OutlineLine, type Outcome, type Slot } from '@/tree';
import type { ChipName } from './reading';

export interface PasteDraft {
  readonly text: string;
  /** The chips that the user has tapped. */
  readonly flipped: readonly ChipName[];
}

export const NO_DRAFT: PasteDraft = { text: '', flipped: [] };

export const draftKey = ({ listId }: Slot): string => `paste/${listId}`;

/** Choices about chips outlast an edit, but not a new text. */
export function retyped({ text: before, flipped }: PasteDraft, text: string): PasteDraft {
  const third = Math.ceil(before.length / 3);
  const edited = text.startsWith(before.slice(0, third)) || text.endsWith(before.slice(-third));
  return { text, flipped: edited ? flipped : [] };
}

/** Weak, so that a text is held only while the history holds its paste. */
const pastes = new WeakMap<Change, Partial<Record<Applied['by'], () => void>>>();
const followHistory = (applied: Applied | null) => applied && pastes.get(applied.change)?.[applied.by]?.();

/** Adds the draft's tasks and empties the box. Undo or a failed save puts the text back. */
export function addPasted(store: TaskStore, slot: Slot, lines: readonly OutlineLine[]): Outcome {
  const key = draftKey(slot);
  const current = () => store.drafts.get<PasteDraft>(key) ?? NO_DRAFT;
  const pasted = current();
  let inBox = true;
  const clear = () => {
    const { text } = current();
    inBox = !`${text}\n`.startsWith(`${pasted.text}\n`);
    if (!inBox) store.drafts.set(key, { ...NO_DRAFT, text: text.slice(pasted.text.length + 1) });
  };
  const putBack = () => {
    const { text } = current();
    if (inBox && text.includes(pasted.text)) return;
    inBox = true;
    store.drafts.set(key, text === '' ? pasted : { ...pasted, text: `${pasted.text}\n${text}` });
  };

  const outcome = store.commit(addOutline(slot, lines), {
    announce: () => t('paste.added', { count: lines.length }),
    onLost: putBack,
  });
  if (isRefusal(outcome)) return outcome;
  clear();
  pastes.set(outcome, { undo: putBack, redo: clear });
  store.onChange(followHistory);
  return outcome;
}
