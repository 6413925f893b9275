import { haptics, type DragEnding } from '@/components';
import { TOUCH_TARGET } from '@/theme';
import type { Id } from '@/tree';
import { createStore } from 'zustand/vanilla';
import { cardBox, indexNear, type CardBox, type Grid } from './cardBoxes';

export interface LiftedCard {
  readonly id: Id;
  readonly from: CardBox;
  readonly byOptionsButton: boolean;
  /** The place that the other cards have left for it. */
  readonly index: number;
  readonly previousIndex: number;
  /** Once the finger has let go, where it is settling. */
  readonly landing: CardBox | null;
}

export interface CardActions {
  open(id: Id): void;
  showOptions(id: Id): void;
  reorder(id: Id, index: number): void;
}

/** The order to draw while a card is lifted. */
export function orderAround(ids: readonly Id[], lifted: LiftedCard | null): readonly Id[] {
  if (!lifted || !ids.includes(lifted.id)) return ids;
  const order = ids.filter((id) => id !== lifted.id);
  order.splice(lifted.index, 0, lifted.id);
  return order;
}

/** Where the card at `place` was before it made way for the lifted card's latest move. */
export function cameFrom({ index, previousIndex }: LiftedCard, place: number): number {
  if (place >= previousIndex && place < index) return place + 1;
  return place > index && place <= previousIndex ? place - 1 : place;
}

const movedTo = (card: LiftedCard, index: number): LiftedCard => ({
  ...card,
  index,
  previousIndex: card.index,
});

/** What holding and dragging a card means. Nothing is saved until it is dropped. */
export function createCardDrag(actions: CardActions) {
  const state = createStore<LiftedCard | null>(() => null);
  const show = (lifted: LiftedCard | null) => state.setState(lifted, true);
  let grid: Grid | null = null;

  function held(): LiftedCard | null {
    const lifted = state.getState();
    return lifted && !lifted.landing ? lifted : null;
  }

  return {
    state,
    isHolding: (): boolean => held() !== null,
    putDown: (): void => show(null),

    /** A card that is being held was measured against the old order, so it is put down. */
    setGrid(next: Grid): void {
      grid = next;
      if (held()) show(null);
    },

    lift(x: number, y: number): void {
      if (!grid) return;
      const index = indexNear(grid, x, y);
      const [id, from] = [grid.ids[index], cardBox(grid, index)];
      if (id === undefined || !from) return;
      const [toRight, toBottom] = [from.left + from.width - x, from.top + from.height - y];
      if (x < from.left || y < from.top || toRight < 0 || toBottom < 0) return;
      haptics.tap();
      const byOptionsButton = Math.max(toRight, toBottom) <= TOUCH_TARGET;
      show({ id, from, byOptionsButton, index, previousIndex: index, landing: null });
    },

    move(dx: number, dy: number): void {
      const card = held();
      if (!card || !grid) return;
      const { left, top, width, height } = card.from;
      const index = indexNear(grid, left + width / 2 + dx, top + height / 2 + dy);
      if (index === card.index) return;
      haptics.notch();
      show(movedTo(card, index));
    },

    end(ending: DragEnding): void {
      const card = held();
      if (!card || !grid) return;
      if (ending === 'tapped') {
        show(null);
        actions[card.byOptionsButton ? 'showOptions' : 'open'](card.id);
      } else if (ending === 'cancelled') {
        show({ ...movedTo(card, grid.ids.indexOf(card.id)), landing: card.from });
      } else {
        show({ ...card, landing: cardBox(grid, card.index) ?? card.from });
        actions.reorder(card.id, card.index);
      }
    },
  };
}
