import type { Day } from '@/calendar';
import type { Applied, TaskStore } from '@/state';
import {
  ancestorsOf,
  containerAt,
  isInBranch,
  isRefusal,
  parentAt,
  recordIn,
  slotIn,
  walk,
  type Id,
  type Place,
  type Refusal,
  type Slot,
  type TaskNode,
  type Tree,
} from '@/tree';
import { createStore } from 'zustand/vanilla';
import { countHiddenOverdue } from './hiddenOverdue';
import { layOutRows, type RowLayout } from './layOutRows';
import { choiceAfterAdd, nudgeChoice, slotChosen, type Sideways, type SlotChoice } from './slotChoice';

/** Ticked rows stay until ticking has paused for this long, so that nothing slides under the finger. */
export const LINGER_MS = 5000;

export interface ViewSettings {
  readonly focusId: Id | null;
  readonly hideDone: boolean;
}

/** A task to bring into view. A new object asks again. */
export interface Reveal {
  readonly id: Id;
  /** It is only scrolled to, and not lit up. */
  readonly quietly?: boolean;
}

export interface ViewState extends RowLayout {
  readonly tree: Tree;
  readonly top: Place;
  readonly hidesDone: boolean;
  readonly slot: Slot;
  /** Null while the slot is the usual one. */
  readonly choice: SlotChoice | null;
  /** The bar has the keyboard, and the slot is drawn. */
  readonly typing: boolean;
  readonly typedTitle: string;
  readonly reveal: Reveal | null;
}

export type OutlineView = ReturnType<typeof createOutlineView>;

/** One visit to a list: which rows it shows, where the slot is, and what must be brought into view. */
export function createOutlineView(store: TaskStore, listId: Id, initialSettings: ViewSettings) {
  let settings = initialSettings;
  let choice: SlotChoice | null = null;
  let typing = false;
  let doneRevealed = false;
  let rowHeld = false;
  let rows: RowLayout['rows'] = [];
  let lastSeen = store.getState().last;
  let overdue: { tree: Tree; today: Day; counts: Map<TaskNode, number> } | null = null;
  let lingerTimer: ReturnType<typeof setTimeout> | undefined;
  const lingering = new Set<Id>();

  function layOut() {
    const { tree } = store.getState();
    const focused = tree.tasks.get(settings.focusId ?? '')?.task.listId === listId;
    const top = { listId, parentId: focused ? settings.focusId : null };
    while (choice && !slotChosen(tree, top, choice)) choice = choice.earlier ?? null;
    const chosen = choice && slotChosen(tree, top, choice);
    if (!chosen || (chosen.parentId === top.parentId && chosen.beforeId === null)) choice = null;
    const slot = chosen ?? slotIn(top);
    const hidesDone = settings.hideDone && !doneRevealed;
    overdue = null;
    const layout = layOutRows(tree, {
      top,
      slot,
      drawsSlot: typing,
      doneShown: hidesDone ? lingering : null,
      earlier: rows,
    });
    rows = layout.rows;
    return { ...layout, tree, top, hidesDone, slot, choice, typing };
  }

  const state = createStore<ViewState>(() => ({ ...layOut(), typedTitle: '', reveal: null }));
  const refresh = () => state.setState(layOut());

  /** Starts the wait again, after a tick, a touch or a scroll. */
  function lingerOn(): void {
    clearTimeout(lingerTimer);
    if (lingering.size === 0 || rowHeld) return;
    lingerTimer = setTimeout(() => {
      lingering.clear();
      refresh();
    }, LINGER_MS);
  }

  /** Keeps what a change has just finished or brought in view. */
  function followTicks({ change, by }: Applied): void {
    for (const revision of change.tasks) {
      const [was, is] = by === 'undo' ? [revision.after, revision.before] : [revision.before, revision.after];
      if (is?.done && !was?.done) lingering.add(is.id);
    }
    lingerOn();
  }

  /** The ancestors between a task and the top of the view; null if the task is outside it. */
  function pathTo(id: Id): Id[] | null {
    const { tree, top } = state.getState();
    const node = tree.tasks.get(id);
    const focus = parentAt(tree, top);
    if (node?.task.listId !== listId || (focus && !isInBranch(node, focus))) return null;
    const above = node === focus ? [] : ancestorsOf(node);
    return above.slice(focus ? above.indexOf(focus) + 1 : 0).map(({ task }) => task.id);
  }

  /** Opens the way to a task, and if it is hidden shows done tasks for this visit, or just that one `briefly`. */
  function reveal(id: Id, briefly = false): void {
    const path = pathTo(id);
    if (!path) return;
    const { tree, scope } = state.getState();
    const hidden = path.concat(id).some((step) => scope.isShown?.(tree.tasks.get(step)!) === false);
    if (hidden && briefly) for (const step of path.concat(id)) lingering.add(step);
    else doneRevealed ||= hidden;
    lingerOn();
    store.setCollapsed(path, false);
    if (hidden) refresh();
    state.setState({ reveal: { id } });
  }

  function showWhatChanged({ change: { kind, subjectId, tasks }, by }: Applied): void {
    const id = subjectId ?? (kind === 'delete' && tasks[0] ? recordIn(tasks[0]).id : null);
    const path = id === null ? null : pathTo(id);
    if (id === null || !path) return;
    // While typing, the slot is what stays in view, and the new task is just above it.
    if (typing && kind === 'add' && by === 'commit') store.setCollapsed(path, false);
    else if (kind === 'add' || kind === 'move' || kind === 'delete') reveal(id, true);
    else if (by !== 'commit') state.setState({ reveal: { id, quietly: true } });
  }

  function followStore(): void {
    const { tree, last } = store.getState();
    const shown = state.getState();
    if (tree === shown.tree) return;
    const applied = last === lastSeen ? null : last;
    lastSeen = last;
    if (applied?.by === 'commit' && applied.change.kind === 'add') {
      choice = choiceAfterAdd(choice, shown.slot, applied.change);
    }
    // Several changes can arrive as one, and any of them may have reopened a hidden task.
    const mayUnhide = applied !== null && shown.hidesDone;
    if (mayUnhide) followTicks(applied);
    const reshaped = tree.shapeVersion !== shown.tree.shapeVersion || tree.tasks !== shown.tree.tasks;
    state.setState(reshaped || mayUnhide ? layOut() : { tree });
    if (!applied) return;
    const lostFocus = shown.top.parentId !== state.getState().top.parentId;
    const formerParentId = lostFocus ? applied.change.tasks[0]?.before?.parentId : null;
    if (formerParentId) reveal(formerParentId, true);
    else showWhatChanged(applied);
  }

  function setCollapsed(ids: readonly Id[], collapsed: boolean): void {
    // Folding the slot away ends the choice, or the next task would land out of sight.
    const { parentId } = state.getState().slot;
    const aboveSlot = new Set(
      collapsed && choice && parentId !== null ? pathTo(parentId)?.concat(parentId) : [],
    );
    if (ids.some((id) => aboveSlot.has(id))) choose(null);
    store.setCollapsed(ids, collapsed);
  }

  function choose(next: SlotChoice | null): void {
    choice = next;
    refresh();
  }

  return {
    state,
    reveal,
    choose,
    lingerOn,
    setCollapsed,

    /** Follows the store until the returned function is called. */
    start(): () => void {
      const stop = store.subscribe(followStore);
      followStore();
      lingerOn();
      return () => {
        stop();
        clearTimeout(lingerTimer);
      };
    },

    configure(next: ViewSettings): void {
      if (next.focusId === settings.focusId && next.hideDone === settings.hideDone) return;
      if (next.focusId !== settings.focusId) choice = null;
      settings = next;
      refresh();
    },

    /** Ends what a reveal or a recent tick was keeping in view. */
    hideDoneNow(): void {
      doneRevealed = false;
      lingering.clear();
      if (settings.hideDone) refresh();
    },

    /** No row goes while one is under the finger. */
    holdRows(held: boolean): void {
      rowHeld = held;
      lingerOn();
    },

    setAllCollapsed(collapsed: boolean): void {
      const { tree, top } = state.getState();
      const parents: Id[] = [];
      walk(containerAt(tree, top)?.children ?? [], ({ task, children }) => {
        if (children.length > 0) parents.push(task.id);
      });
      setCollapsed(parents, collapsed);
    },

    setTyping(next: boolean): void {
      if (typing === next) return;
      typing = next;
      refresh();
    },

    showTitle: (typedTitle: string): void => state.setState({ typedTitle }),

    nudgeSlot(nudge: Sideways): Refusal | null {
      const { tree, slot, scope } = state.getState();
      const next = nudgeChoice(tree, slot, nudge, scope);
      if (isRefusal(next)) return next;
      choose(next);
      return null;
    },

    endReveal: (): void => state.setState({ reveal: null }),

    overdueUnder(node: TaskNode, today: Day): number {
      const { tree, top, isFolded } = state.getState();
      if (overdue?.tree !== tree || overdue.today !== today) {
        overdue = { tree, today, counts: countHiddenOverdue(tree, today, top.parentId, isFolded) };
      }
      return overdue.counts.get(node) ?? 0;
    },
  };
}
