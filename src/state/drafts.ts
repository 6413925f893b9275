import { createStore } from 'zustand/vanilla';

/** What has been typed but not saved, by field. It lasts until the app closes. */
export function createDrafts() {
  const { getState, setState, subscribe } = createStore<Record<string, unknown>>(() => ({}));
  return {
    subscribe,
    get: <T>(key: string) => getState()[key] as T | undefined,
    set: (key: string, draft: unknown): void => setState({ [key]: draft }),
  };
}
