import type { TreeSetting } from '@/components';
import { createContext, use } from 'react';
import type { RowMover } from '../reshape/rowMover';
import type { OutlineView } from '../view/outlineView';

interface Outline {
  readonly view: OutlineView;
  readonly mover: RowMover;
  readonly setting: TreeSetting;
  /** To the view and the mover at once, so that a row has one subscription. */
  readonly subscribe: (listener: () => void) => () => void;
  readonly showSlot: () => void;
}

export const OutlineContext = createContext<Outline | null>(null);

export function useOutline(): Outline {
  const outline = use(OutlineContext);
  if (!outline) throw new Error('Rows can only be drawn inside an OutlineList.');
  return outline;
}
