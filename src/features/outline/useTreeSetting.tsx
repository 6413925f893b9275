import { sheet, useTreeMetrics, type RowHandlers, type TreeSetting } from '@/components';
import { moveBranch, TaskSheet, toggleTask } from '@/features/task';
import { t } from '@/i18n';
import { useTaskStore, useToday } from '@/state';
import { NUDGES, nudgeSlot, slotOf, type Task } from '@/tree';
import type { RowMover } from './reshape/rowMover';
import type { OutlineView } from './view/outlineView';

/** What the rows of a list share, and what their controls do. */
export function useTreeSetting(
  view: OutlineView,
  mover: RowMover,
  color: string,
  focusParent: (task: Task) => void,
): TreeSetting {
  const store = useTaskStore();
  const metrics = useTreeMetrics();
  const today = useToday();

  const on: RowHandlers = {
    toggle: ({ id, done }) => toggleTask(store, id, { hidesLater: !done && view.state.getState().hidesDone }),
    open: ({ id }) => sheet.show(<TaskSheet id={id} />),
    toggleFold: ({ id }) => view.setCollapsed([id], !view.state.getState().isFolded(id)),
    focusParent,
    touch: mover.touch,
    actions: NUDGES.map((name) => ({ name, label: t(`outline.nudge.${name}`) })),
    act: (task, action) => {
      const { tree, scope } = view.state.getState();
      const node = tree.tasks.get(task.id);
      const nudge = NUDGES.find((name) => name === action);
      if (node && nudge) moveBranch(store, task, nudgeSlot(tree, slotOf(node), nudge, scope));
    },
  };
  return { ...metrics, color, today, on };
}
