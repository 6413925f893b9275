import { haptics } from '@/components';
import { moveBranch } from '@/features/task';
import type { TaskStore } from '@/state';
import { isRefusal, nudgeSlot, slotOf, type Place, type Refusal, type Row, type Slot } from '@/tree';
import { createStore } from 'zustand/vanilla';
import { dropAt, lift, type Drop, type Lifted } from './drop';
import { boxNear, type RowBox, type RowList } from './rowBoxes';

export type SwipeNudge = 'indent' | 'outdent';

export interface Grip extends Lifted, Scene {
  readonly key: number;
  readonly mode: 'swipe' | 'drag';
  readonly box: RowBox;
}

export interface HandState {
  readonly grip: Grip | null;
  readonly drop: Drop | Refusal | null;
  /** The finger has let go without moving anything, and the row is on its way back. */
  readonly returning: 'quietly' | 'refused' | null;
}

export interface Scene {
  readonly list: RowList;
  readonly rows: readonly Row[];
  readonly top: Place;
}

const EMPTY: HandState = { grip: null, drop: null, returning: null };

const signature = (drop: HandState['drop']) =>
  drop && (isRefusal(drop) ? drop.refused : `${drop.gap}/${drop.depth}`);

export type Hand = ReturnType<typeof createHand>;

/** What a swipe or a drag means for the tree. The gestures report to it, in content coordinates. */
export function createHand(store: TaskStore) {
  const state = createStore(() => EMPTY);
  let scene: Scene | null = null;
  let grabs = 0;

  const held = (mode: Grip['mode']): Grip | null => {
    const { grip, returning } = state.getState();
    return grip?.mode === mode && !returning ? grip : null;
  };

  const slotFor = ({ row, top }: Grip, nudge: SwipeNudge): Slot | Refusal =>
    nudgeSlot(store.getState().tree, slotOf(row.node), nudge, { focusId: top.parentId });

  function letGo(grip: Grip, slot: Slot | Refusal | null): void {
    const { tree } = store.getState();
    const allowed = !slot || moveBranch(store, grip.row.node.task, slot);
    const moved = store.getState().tree !== tree;
    state.setState(moved ? EMPTY : { drop: null, returning: allowed ? 'quietly' : 'refused' });
  }

  function aim(y: number, steps: number): void {
    const grip = held('drag');
    const box = grip && boxNear(grip.list, y);
    if (!grip || !box) return;
    const lowerHalf = y > (box.top + box.bottom) / 2;
    const drop = dropAt(store.getState().tree, grip.rows, grip.top, grip, {
      index: box.index,
      lowerHalf,
      steps,
    });
    if (signature(drop) === signature(state.getState().drop)) return;
    haptics.notch();
    state.setState({ drop });
  }

  return {
    state,
    aim,
    slotFor,
    empty: (): void => state.setState(EMPTY, true),

    /** Whatever is in the hand was measured against the old rows, so it is put down. */
    setScene(next: Scene): void {
      scene = next;
      state.setState(EMPTY, true);
    },

    grab(mode: Grip['mode'], y: number): void {
      const box = scene && boxNear(scene.list, y);
      const row = box && y >= box.top && y < box.bottom ? scene?.rows[box.index] : undefined;
      if (!scene || !box || !row) return;
      state.setState({ ...EMPTY, grip: { key: ++grabs, mode, box, ...scene, ...lift(scene.rows, row) } });
      aim(y, 0);
    },

    /** Null when the swipe fell short or was cancelled. */
    endSwipe(nudge: SwipeNudge | null): void {
      const grip = held('swipe');
      if (grip) letGo(grip, nudge && slotFor(grip, nudge));
    },

    /** Not `released` when the system took the touch away. */
    endDrag(released: boolean): void {
      const grip = held('drag');
      const { drop } = state.getState();
      if (!grip) return;
      if (released) letGo(grip, drop && (isRefusal(drop) ? drop : drop.slot));
      else state.setState({ drop: null, returning: 'refused' });
    },
  };
}
