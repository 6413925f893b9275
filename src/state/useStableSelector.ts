import { useRef } from 'react';
import { shallow } from 'zustand/shallow';

type Fields = Record<string, unknown>;

const isPlain = (value: unknown): value is Fields => value?.constructor === Object;

// Every mounted row comes through here after every change, and zustand's own builds two Maps each time.
function isSame(a: unknown, b: unknown): boolean {
  if (a === b || !isPlain(a) || !isPlain(b)) return shallow(a, b);
  for (const key in a) if (a[key] !== b[key]) return false;
  for (const key in b) if (!(key in a)) return false;
  return true;
}

/** Gives the last selection again for as long as new ones equal it, compared one level deep. */
export function useStableSelector<State, T>(select: (state: State) => T): (state: State) => T {
  const last = useRef<T>(undefined);
  return (state) => {
    const next = select(state);
    return isSame(last.current, next) ? (last.current as T) : (last.current = next);
  };
}
