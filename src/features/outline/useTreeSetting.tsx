import { sheet, useTreeMetrics, type RowHandlers, type TreeSetting } from '@/components';
import { moveBranch, TaskSheet, toggleTask } from '@/features/task';
import { t } from '@/i18n';
import { useTaskStore, useToday } from '@/state';
import { NUDGES, nudgeSlot, slotOf, type Id } from '@/tree';
import { useMemo } from 'react';

/** What the rows of a list share, and what their controls do. */
export function useTreeSetting(
  color: string,
  focusId: Id | null,
  focusOn: (id: Id | null) => void,
): TreeSetting {
  const store = useTaskStore();
  const metrics = useTreeMetrics();
  const today = useToday();

  return useMemo(() => {
    const on: RowHandlers = {
      toggle: ({ id }) => toggleTask(store, id),
      open: ({ id }) => sheet.show(<TaskSheet id={id} />),
      fold: ({ id }, collapsed) => store.setCollapsed([id], collapsed),
      focusParent: ({ parentId }) => focusOn(parentId),
      actions: NUDGES.map((name) => ({ name, label: t(`outline.nudge.${name}`) })),
      act: (task, action) => {
        const { tree } = store.getState();
        const node = tree.tasks.get(task.id);
        const nudge = NUDGES.find((name) => name === action);
        if (node && nudge) moveBranch(store, task, nudgeSlot(tree, slotOf(node), nudge, { focusId }));
      },
    };
    return { ...metrics, color, today, on };
  }, [store, metrics, color, today, focusId, focusOn]);
}
