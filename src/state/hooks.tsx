import type { SmallRecord } from '@/storage';
import type { Id, Task, TaskList, Tree } from '@/tree';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { TaskState, TaskStore } from './store';
import { useStoreState, useSubscription, type Subscribe } from './useSubscription';

/** Long enough for the screen in front to finish animating. */
const CATCH_UP_MS = 700;

const StoreContext = createContext<{ store: TaskStore; subscribe: Subscribe } | null>(null);

function useStoreContext() {
  const context = use(StoreContext);
  if (!context) throw new Error('Tasks can only be read inside a StoreProvider.');
  return context;
}

interface StoreProviderProps {
  store: TaskStore;
  /** For a screen that another covers: it catches up once changes pause, and slows none of them. */
  covered?: boolean;
  children: ReactNode;
}

export function StoreProvider({ store, covered = false, children }: StoreProviderProps) {
  const [listeners] = useState(() => new Set<() => void>());
  const [context] = useState(() => {
    const subscribe: Subscribe = (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    };
    return { store, subscribe };
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const notify = () => listeners.forEach((listener) => listener());
    const notifyLater = () => {
      clearTimeout(timer);
      timer = setTimeout(notify, CATCH_UP_MS);
    };
    notify();
    const unsubscribe = store.subscribe(covered ? notifyLater : notify);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, covered, listeners]);

  return <StoreContext value={context}>{children}</StoreContext>;
}

export const useTaskStore = (): TaskStore => useStoreContext().store;

/** Renders again only when the selection changes, compared one level deep. Nodes never look changed. */
export function useTaskState<T>(select: (state: TaskState) => T): T {
  const { store, subscribe } = useStoreContext();
  return useSubscription(subscribe, () => select(store.getState()));
}

/** The whole tree, as a new object after every change or fold. */
export const useTree = (): Tree => useTaskState(({ tree }) => ({ tree })).tree;

export const useTask = (id: Id | null): Task | undefined =>
  useTaskState(({ tree }) => (id === null ? undefined : tree.tasks.get(id)?.task));

export const useList = (id: Id | null): TaskList | undefined =>
  useTaskState(({ tree }) => (id === null ? undefined : tree.lists.get(id)?.list));

export function useRecord<T extends object>(record: SmallRecord<T>): [T, (fields: Partial<T>) => void] {
  const store = useTaskStore().record(record);
  return [useStoreState(store, (fields) => fields), store.setState];
}
