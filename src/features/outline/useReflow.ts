import { useTaskStore } from '@/state';
import { useTheme } from '@/theme';
import { isInBranch, type Row } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import { prepareGlide } from './components/glide';
import { boxNear } from './reshape/rowBoxes';
import type { OutlineView } from './view/outlineView';
import { successorOf } from './view/successor';

/** When rows come or go above the screen, the list keeps its place. When they do so on it, the rest glide. */
export function useReflow(
  list: RefObject<FlashListRef<Row> | null>,
  view: OutlineView,
  rows: readonly Row[],
): void {
  const store = useTaskStore();
  const { reducedMotion } = useTheme();
  const place = useRef<{ index: number; viewOffset: number }>(null);

  useEffect(
    () =>
      view.state.subscribe((state, previous) => {
        if (state.rows === previous.rows || !list.current) return;
        const offset = list.current.getAbsoluteLastScrollOffset();
        const box = boxNear(list.current, offset);
        const { index, viewOffset } = place.current ?? {
          index: box?.index ?? -1,
          viewOffset: offset - (box?.top ?? 0),
        };
        const topRow = previous.rows[index];
        if (!topRow) return;

        // A row that has itself been moved marks no place.
        const { change } = (state.tree !== previous.tree && store.getState().last) || {};
        const moved = change?.kind === 'move' && state.tree.tasks.get(change.subjectId ?? '');
        const marksPlace = viewOffset >= 0 && !(moved && isInBranch(topRow.node, moved));
        const kept = marksPlace ? successorOf(topRow, previous.rows, state.rows) : undefined;
        if (kept && (place.current || kept.index !== index)) {
          place.current = { index: kept.index, viewOffset: kept.node === topRow.node ? viewOffset : 0 };
        } else if (!reducedMotion) prepareGlide(list.current, previous.rows);
      }),
    [list, view, store, reducedMotion],
  );

  useLayoutEffect(() => {
    if (place.current) void list.current?.scrollToIndex({ ...place.current, animated: false });
    place.current = null;
  }, [list, rows]);
}
