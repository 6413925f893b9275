import { useState } from 'react';
import { useTaskStore } from './hooks';
import type { TaskStore } from './store';

const draftsByStore = new WeakMap<TaskStore, Map<string, unknown>>();

/** What has been typed but not saved, by field. It lasts until the app closes. */
export function draftsOf<T>(store: TaskStore): Map<string, T> {
  if (!draftsByStore.has(store)) draftsByStore.set(store, new Map());
  return draftsByStore.get(store) as Map<string, T>;
}

/** State that is still there when the user leaves its screen and comes back. */
export function useDraft<T>(key: string, blank: T): [T, (draft: T) => void] {
  const drafts = draftsOf<T>(useTaskStore());
  const [draft, setDraft] = useState(drafts.get(key) ?? blank);
  const keep = (next: T) => {
    drafts.set(key, next);
    setDraft(next);
  };
  return [draft, keep];
}
