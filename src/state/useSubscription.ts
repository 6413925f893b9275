import { useRef, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';

export type Subscribe = (listener: () => void) => () => void;

type Fields = Record<string, unknown>;

const isPlain = (value: unknown): value is Fields => value?.constructor === Object;

// Every mounted row comes through here after every change, and zustand's own builds two Maps each time.
function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (Array.isArray(a) && Array.isArray(b))
    return a.length === b.length && a.every((item, at) => item === b[at]);
  if (!isPlain(a) || !isPlain(b)) return shallow(a, b);
  for (const key in a) if (a[key] !== b[key]) return false;
  for (const key in b) if (!(key in a)) return false;
  return true;
}

/** Renders again only when what `read` gives has changed, compared one level deep. It is told what it gave last. */
export function useSubscription<T>(subscribe: Subscribe, read: (last?: T) => T): T {
  const last = useRef<T>(undefined);
  return useSyncExternalStore(subscribe, () => {
    const next = read(last.current);
    return isSame(last.current, next) ? (last.current as T) : (last.current = next);
  });
}

interface Store<State> {
  readonly subscribe: Subscribe;
  readonly getState: () => State;
}

export function useStoreState<State, T>(store: Store<State>, select: (state: State) => T): T {
  return useSubscription(store.subscribe, () => select(store.getState()));
}
