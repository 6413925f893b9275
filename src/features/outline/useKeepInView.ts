import { DRAW_DISTANCE, LIST_END_SPACE, useCurrentToast } from '@/components';
import { useTaskStore, type TaskStore } from '@/state';
import { useTheme } from '@/theme';
import { ancestorsOf, type Id, type Row } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { boxOf } from './reshape/rowBoxes';
import { SLOT_NODE } from './view/layOutRows';
import type { OutlineView, ViewState } from './view/outlineView';

export const SPOTLIGHT_MS = 1400;
const MOST_JUMPS = 4;

type List = FlashListRef<Row>;

/** The task's row or, while it is folded away or hidden, that of the nearest task above it. */
function indexOfTask({ tree, rows }: ViewState, id: Id): number {
  if (id === SLOT_NODE.task.id) return rows.findLastIndex(({ node }) => node === SLOT_NODE);
  const task = tree.tasks.get(id);
  const own = rows.findIndex(({ node }) => node === task);
  if (own >= 0 || !task) return own;
  const above = new Set(ancestorsOf(task));
  return rows.findLastIndex(({ node }) => above.has(node));
}

/** The least scrolling that shows a row, clear of the snackbar. A short list spares that room only while it is taken. */
function distanceTo(list: List, index: number, messageShows: boolean): number {
  const box = boxOf(list, index);
  if (!box) return 0;
  const top = list.getAbsoluteLastScrollOffset();
  const { height } = list.getWindowSize();
  const bottom = top + height - (messageShows || height > 4 * LIST_END_SPACE ? LIST_END_SPACE : 0);
  return Math.min(box.top - top, Math.max(box.bottom - bottom, 0));
}

/** Scrolls to one task at a time. The latest that is asked for wins. */
function createScroller(view: OutlineView, store: TaskStore) {
  let wanted: Id = '';
  let jumping = false;
  return async (list: List, id: Id, animated: boolean): Promise<void> => {
    wanted = id;
    if (jumping) return;
    for (let jumps = 0; jumps <= MOST_JUMPS; jumps++) {
      const index = indexOfTask(view.state.getState(), wanted);
      const distance = distanceTo(
        list,
        index,
        Boolean(store.getState().offer ?? useCurrentToast.getState().current),
      );
      if (Math.abs(distance) < 1) return;
      if (Math.abs(distance) <= DRAW_DISTANCE) {
        const offset = list.getAbsoluteLastScrollOffset() + distance;
        return list.scrollToOffset({ offset, skipFirstItemOffset: true, animated: animated && jumps === 0 });
      }
      // Only this measures the rows on a long way, but it stops short of the space after the last one.
      jumping = true;
      void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
      // Its promise comes 200 ms after it has arrived, when a finger may already be on its way to the row.
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      jumping = false;
    }
  };
}

/**
 * Scrolls to each task that the view reveals, and keeps the slot in sight. `loaded` says that the list
 * has its first rows. Call the result when the list or the slot changes size.
 */
export function useKeepInView(list: RefObject<List | null>, view: OutlineView, loaded: boolean): () => void {
  const store = useTaskStore();
  const { reducedMotion } = useTheme();
  const [scroll] = useState(() => createScroller(view, store));

  // By the next frame the list has laid out the rows that the view has just given it.
  const scrollTo = (id: Id, animated: boolean) =>
    requestAnimationFrame(() => loaded && list.current && void scroll(list.current, id, animated));

  const showSlot = () => {
    const { typing, reveal } = view.state.getState();
    if (typing && !reveal) scrollTo(SLOT_NODE.task.id, false);
  };

  const bringIntoView = useEffectEvent(scrollTo);
  useEffect(() => {
    if (!loaded) return;
    let spotlight: ReturnType<typeof setTimeout> | undefined;
    const follow = (state: ViewState, previous?: ViewState) => {
      const { reveal, typing, choice, typedTitle } = state;
      if (reveal && reveal !== previous?.reveal) {
        bringIntoView(reveal.id, !reducedMotion);
        clearTimeout(spotlight);
        spotlight = setTimeout(view.endReveal, SPOTLIGHT_MS);
      } else if (
        typing &&
        (!previous?.typing || choice !== previous.choice || typedTitle !== previous.typedTitle)
      ) {
        bringIntoView(SLOT_NODE.task.id, false);
        if (reveal) view.endReveal();
      }
    };
    follow(view.state.getState());
    const stop = view.state.subscribe(follow);
    const stopWatchingToasts = useCurrentToast.subscribe(({ current }) => {
      if (current && view.state.getState().typing) bringIntoView(SLOT_NODE.task.id, false);
    });
    return () => {
      stop();
      stopWatchingToasts();
      clearTimeout(spotlight);
    };
  }, [view, loaded, reducedMotion]);

  return showSlot;
}
