import { DRAW_DISTANCE, LIST_END_SPACE } from '@/components';
import { useTaskState, useTaskStore } from '@/state';
import { useTheme } from '@/theme';
import { ancestorsOf, type Id, type Row } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { boxOf } from './reshape/rowBoxes';

export const SPOTLIGHT_MS = 1400;

/** A request to show a task. A new object asks again. */
export interface Sought {
  readonly id: Id;
}

/** The task to show: the latest to be asked for or added, until `found` is called. */
export function useSought(asked: Sought | undefined): { sought: Sought | null; found: () => void } {
  const added = useTaskState(({ last }) =>
    last?.change.kind === 'add' && last.by !== 'undo' ? last.change.subjectId : null,
  );
  const [seen, setSeen] = useState({ asked, added });
  const [sought, setSought] = useState(asked ?? null);
  if (seen.asked !== asked || seen.added !== added) {
    setSeen({ asked, added });
    if (asked && asked !== seen.asked) setSought(asked);
    else if (added !== null) setSought({ id: added });
  }
  return { sought, found: useCallback(() => setSought(null), []) };
}

/** The least scrolling that shows a row clear of the snackbar. */
function distanceTo(list: FlashListRef<Row>, index: number): number {
  const box = boxOf(list, index);
  if (!box) return 0;
  const top = list.getAbsoluteLastScrollOffset();
  const bottom = top + list.getWindowSize().height - LIST_END_SPACE;
  return Math.min(box.top - top, Math.max(box.bottom - bottom, 0));
}

async function scrollIntoView(list: FlashListRef<Row>, index: number, animated: boolean): Promise<void> {
  // Only this measures the rows on a long way, but it stops short of the space after the last one.
  if (Math.abs(distanceTo(list, index)) > DRAW_DISTANCE)
    await list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  const distance = distanceTo(list, index);
  if (distance === 0 || Math.abs(distance) > DRAW_DISTANCE) return;
  list.scrollToOffset({
    offset: list.getAbsoluteLastScrollOffset() + distance,
    skipFirstItemOffset: true,
    animated,
  });
}

interface RevealOptions {
  sought: Sought | null;
  found: () => void;
  rows: readonly Row[];
  /** The focused task, above which nothing needs to open. */
  topId: Id | null;
  /** The list has laid out its first rows. */
  loaded: boolean;
}

/** Opens the branch down to the sought task, and scrolls to it. */
export function useReveal(
  list: RefObject<FlashListRef<Row> | null>,
  { sought, found, rows, topId, loaded }: RevealOptions,
): void {
  const store = useTaskStore();
  const { reducedMotion } = useTheme();
  const scrolledTo = useRef<Sought | null>(null);
  const index = useMemo(
    () => (sought ? rows.findLastIndex((row) => row.node.task.id === sought.id) : -1),
    [rows, sought],
  );

  useEffect(() => {
    const node = sought && store.getState().tree.tasks.get(sought.id);
    if (!node) return;
    const above = ancestorsOf(node).map(({ task }) => task.id);
    store.setCollapsed(above.slice(topId === null ? 0 : above.indexOf(topId) + 1), false);
  }, [store, sought, topId]);

  useEffect(() => {
    if (!sought || !loaded) return;
    if (list.current && index >= 0 && scrolledTo.current !== sought) {
      scrolledTo.current = sought;
      void scrollIntoView(list.current, index, !reducedMotion);
    }
    const timer = setTimeout(found, SPOTLIGHT_MS);
    return () => clearTimeout(timer);
  }, [list, sought, found, index, loaded, reducedMotion]);
}
