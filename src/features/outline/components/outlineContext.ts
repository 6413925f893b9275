import type { TreeSetting } from '@/components';
import type { Id, Row } from '@/tree';
import { createContext, use } from 'react';
import type { Hand } from '../reshape/hand';

interface Outline {
  readonly rows: readonly Row[];
  readonly setting: TreeSetting;
  readonly hand: Hand;
  /** The row that has just been brought into view. */
  readonly spotlitId: Id | null;
}

export const OutlineContext = createContext<Outline | null>(null);

export function useOutline(): Outline {
  const outline = use(OutlineContext);
  if (!outline) throw new Error('Rows can only be drawn inside an OutlineList.');
  return outline;
}
