import type { TaskStore } from '@/state';
import type { SmallRecord } from '@/storage';
import type { Id } from '@/tree';
import * as v from 'valibot';
import type { OutlineView } from './outlineView';

export const HIDE_DONE: SmallRecord<{ listIds: Id[] }> = {
  key: 'hideDone',
  schema: v.object({ listIds: v.array(v.string()) }),
  initial: { listIds: [] },
};

export function setHideDone(store: TaskStore, view: OutlineView, hide: boolean): void {
  const { listId } = view.state.getState().top;
  if (hide) view.hideDoneNow();
  store.record(HIDE_DONE).setState(({ listIds }) => ({
    listIds: listIds.filter((id) => id !== listId).concat(hide ? [listId] : []),
  }));
}
