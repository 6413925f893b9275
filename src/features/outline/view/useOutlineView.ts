import { useRecord, useStoreState, useTaskStore } from '@/state';
import type { Id } from '@/tree';
import { useLayoutEffect, useState } from 'react';
import { HIDE_DONE } from './hideDone';
import { createOutlineView, type OutlineView, type ViewState } from './outlineView';

export function useOutlineView(listId: Id, focusId: Id | null): OutlineView {
  const store = useTaskStore();
  const [{ listIds }] = useRecord(HIDE_DONE);
  const hideDone = listIds.includes(listId);
  const [view] = useState(() => createOutlineView(store, listId, { focusId, hideDone }));
  useLayoutEffect(() => view.start(), [view]);
  useLayoutEffect(() => view.configure({ focusId, hideDone }), [view, focusId, hideDone]);
  return view;
}

/** Renders again only when the selection changes, compared one level deep. */
export function useViewState<T>(view: OutlineView, select: (state: ViewState) => T): T {
  return useStoreState(view.state, select);
}
