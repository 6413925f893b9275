import { haptics, type DragEnding, type SwipeSide } from '@/components';
import { moveBranch } from '@/features/task';
import type { TaskStore } from '@/state';
import { isRefusal, nudgeSlot, refuse, slotOf, type Refusal, type Row, type Slot } from '@/tree';
import { createStore } from 'zustand/vanilla';
import { SLOT_NODE } from '../view/layOutRows';
import type { OutlineView } from '../view/outlineView';
import type { Sideways } from '../view/slotChoice';
import { dropAt, lift, type Drop, type Lifted } from './drop';
import { boxNear, type RowBox, type RowList } from './rowBoxes';

/** A finger cannot be counted on to come nearer than this to the screen's side. */
const SIDE_MARGIN = 16;

export interface HeldBranch extends Lifted {
  readonly key: number;
  readonly mode: 'swipe' | 'drag';
  /** Where the finger took hold. */
  readonly startX: number;
  readonly startY: number;
  readonly box: RowBox;
  readonly list: RowList;
  readonly rows: readonly Row[];
}

export interface MoveState {
  readonly held: HeldBranch | null;
  readonly drop: Drop | Refusal | null;
  /** The finger has let go without moving anything, and the row is on its way back. */
  readonly returning: 'quietly' | 'refused' | null;
}

const NOTHING_HELD: MoveState = { held: null, drop: null, returning: null };

const signature = (drop: MoveState['drop']) =>
  drop && (isRefusal(drop) ? drop.refused : `${drop.gap}/${drop.depth}`);

export type RowMover = ReturnType<typeof createRowMover>;

/** What a swipe or a drag means for the tree. */
export function createRowMover(store: TaskStore, view: OutlineView) {
  const state = createStore(() => NOTHING_HELD);
  let list: RowList | null = null;
  let grabs = 0;
  let ownsTouch = false;
  let tap: (() => void) | null = null;

  const putDown = (): void => state.setState(NOTHING_HELD, true);

  const heldFor = (mode: HeldBranch['mode']): HeldBranch | null => {
    const { held, returning } = state.getState();
    return held?.mode === mode && !returning ? held : null;
  };

  function slotFor({ row }: HeldBranch, nudge: Sideways): Slot | Refusal {
    const { tree, scope } = view.state.getState();
    if (row.node.task.id === scope.focusId) return refuse('edgeOfFocus');
    return nudgeSlot(tree, slotOf(row.node), nudge, scope);
  }

  function letGo(held: HeldBranch, slot: Slot | Refusal | null): void {
    const { last } = store.getState();
    const aboveSlot = slot === view.state.getState().slot;
    const allowed = !slot || moveBranch(store, held.row.node.task, slot);
    if (allowed && aboveSlot) view.choose({ where: 'after', id: held.row.node.task.id });
    if (store.getState().last !== last) putDown();
    else state.setState({ drop: null, returning: allowed ? 'quietly' : 'refused' });
  }

  function aim(dx: number, dy: number): void {
    const held = heldFor('drag');
    const y = (held?.startY ?? 0) + dy;
    const box = held && boxNear(held.list, y);
    if (!held || !box) return;
    const { tree, top, slot } = view.state.getState();
    const toSide = dx < 0 ? held.startX : held.list.getWindowSize().width - held.startX;
    const drop = dropAt(tree, held.rows, top, held, {
      index: box.index,
      lowerHalf: y > (box.top + box.bottom) / 2,
      dx,
      room: Math.max(toSide - SIDE_MARGIN, SIDE_MARGIN),
    });
    if (signature(drop) === signature(state.getState().drop)) return;
    haptics.notch();
    // The slot's row is no task, so a drop just above it goes where the slot is.
    const atSlot = !isRefusal(drop) && drop.slot.beforeId === SLOT_NODE.task.id;
    state.setState({ drop: atSlot ? { ...drop, slot } : drop });
  }

  function grab(mode: HeldBranch['mode'], startX: number, y: number): void {
    const { rows, top } = view.state.getState();
    const box = list && boxNear(list, y);
    const row = box && y >= box.top && y < box.bottom ? rows[box.index] : undefined;
    if (!list || !box || !row || row.node === SLOT_NODE) return;
    ownsTouch = true;
    if (mode === 'drag' && row.node.task.id === top.parentId) return;
    view.holdRows(true);
    state.setState({
      ...NOTHING_HELD,
      held: { key: ++grabs, mode, startX, startY: y, box, list, rows, ...lift(rows, row) },
    });
    aim(0, 0);
  }

  return {
    state,
    aim,
    slotFor,
    putDown,
    attach: (rowList: RowList | null): void => void (list = rowList),
    /** A gesture has taken the touch from the control that it began on. */
    ownsTouch: (): boolean => ownsTouch,
    touch: (onTap: () => void): void => void (tap = onTap),

    startDrag: (x: number, y: number): void => grab('drag', x, y),
    startSwipe: (x: number, y: number): void =>
      grab('swipe', x, y + (list?.getAbsoluteLastScrollOffset() ?? 0)),

    endSwipe(side: SwipeSide | null): void {
      const held = heldFor('swipe');
      ownsTouch = false;
      view.holdRows(false);
      if (held) letGo(held, side && slotFor(held, side === 'right' ? 'indent' : 'outdent'));
    },

    endDrag(ending: DragEnding): void {
      const held = heldFor('drag');
      const { drop } = state.getState();
      ownsTouch = false;
      view.holdRows(false);
      if (ending === 'tapped') {
        putDown();
        tap?.();
      } else if (held && ending === 'dropped') letGo(held, drop && (isRefusal(drop) ? drop : drop.slot));
      else if (held) state.setState({ drop: null, returning: 'refused' });
    },

    startTouch(): void {
      tap = null;
      view.lingerOn();
    },
  };
}
