import type { Refusal } from '@/tree';
import type { Span } from './grammar';

/** One task's text, with the choices made on its chips. */
export interface Entry {
  readonly text: string;
  /** Words whose chip was removed. */
  readonly kept: readonly Span[];
  /** Words whose offered chip was tapped. */
  readonly accepted: readonly Span[];
  readonly remind: boolean;
  /** Why the last submit was refused. */
  readonly refusal: Refusal | null;
  /** A failed save sent it back, and nothing has been typed into it since. */
  readonly returned: boolean;
}

/** The bar holds one entry. Others that a failed save sent back wait their turn. */
export interface Bar {
  readonly entry: Entry;
  readonly waiting: readonly Entry[];
}

export const BLANK_ENTRY: Entry = {
  text: '',
  kept: [],
  accepted: [],
  remind: false,
  refusal: null,
  returned: false,
};
export const EMPTY_BAR: Bar = { entry: BLANK_ENTRY, waiting: [] };

export function barOf(entries: readonly Entry[]): Bar {
  const [entry = BLANK_ENTRY, ...waiting] = entries.filter(({ text }) => text.trim() !== '');
  return { entry, waiting };
}

/** Lost entries arrive latest first. None takes the bar from under someone who is typing. */
export function withLost({ entry, waiting }: Bar, lost: Entry): Bar {
  const returned = { ...lost, returned: true };
  return barOf(entry.returned ? [returned, entry, ...waiting] : [entry, returned, ...waiting]);
}
