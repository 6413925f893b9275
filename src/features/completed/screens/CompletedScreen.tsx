import { dayOf } from '@/calendar';
import { Button, sheet, Txt } from '@/components';
import { cardSection, TaskCardsScreen } from '@/features/task';
import { formatDay, t } from '@/i18n';
import { useToday, useTree } from '@/state';
import { useTheme } from '@/theme';
import type { Task } from '@/tree';
import { useCallback, useMemo } from 'react';
import { ClearSheet } from '../components/ClearSheet';
import { listFinished } from '../finished';

export function CompletedScreen() {
  const { hue, shade } = useTheme();
  const tree = useTree();
  const today = useToday();
  const { groups, comingBack } = useMemo(() => listFinished(tree), [tree]);
  const total = groups.reduce((sum, { nodes }) => sum + nodes.length, 0);

  const items = useMemo(
    () =>
      groups.flatMap(({ list, nodes }) =>
        cardSection({ key: list.id, title: list.name, color: shade(list.color) }, nodes),
      ),
    [groups, shade],
  );

  const slotsFor = useCallback(
    (task: Task) => ({
      comesBack: comingBack.has(task),
      trailing: task.doneAt !== null && (
        <Txt variant="counter" tone="inkSoft">
          {formatDay(dayOf(new Date(task.doneAt)), today, 'short')}
        </Txt>
      ),
    }),
    [comingBack, today],
  );

  return (
    <TaskCardsScreen
      title={t('completed.title')}
      subtitle={t('completed.done', { total })}
      color={hue('green')}
      empty={{ title: t('completed.emptyTitle'), message: t('completed.emptyMessage') }}
      action={
        <Button
          testID="clear-completed"
          kind="bar"
          icon="trash-outline"
          label={t('completed.clear')}
          onPress={() => sheet.show(<ClearSheet />)}
        />
      }
      items={items}
      slotsFor={slotsFor}
    />
  );
}
