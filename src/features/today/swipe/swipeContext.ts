import type { Id } from '@/tree';
import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export interface Swipe {
  /** The task under the finger, or on its way back. */
  readonly heldId: Id | null;
  readonly dx: SharedValue<number>;
  /** A row reports that a touch has begun on it. */
  readonly touch: (id: Id) => void;
}

export const SwipeContext = createContext<Swipe | null>(null);
