import { weekdayOf, type Day } from '@/calendar';
import { isOverdue, sheet, Txt } from '@/components';
import { cardSection, TaskCardsScreen, TaskSheet } from '@/features/task';
import { formatDay, formatTime, formatWeekday, t } from '@/i18n';
import { useToday, useTree } from '@/state';
import { useTheme } from '@/theme';
import type { Task } from '@/tree';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { listAgenda, SECTIONS } from '../agenda';

/** Only what the section's heading does not already say. */
function when({ dueDate, dueTime }: Task, today: Day): string {
  const other = dueDate !== null && dueDate !== today;
  const day =
    other && (dueDate < today ? formatDay(dueDate, today, 'short') : formatWeekday(weekdayOf(dueDate)));
  return [day, dueTime && formatTime(dueTime)].filter(Boolean).join('\n');
}

const openSheet = ({ id }: Task) => sheet.show(<TaskSheet id={id} />);

export function TodayScreen() {
  const { hue } = useTheme();
  const tree = useTree();
  const today = useToday();

  const items = useMemo(() => {
    const agenda = listAgenda(tree, today);
    return SECTIONS.flatMap((key) =>
      cardSection(
        { key, title: t(`today.sections.${key}`), tone: key === 'overdue' ? 'danger' : undefined },
        agenda[key],
      ),
    );
  }, [tree, today]);

  const slotsFor = useCallback(
    (task: Task) => ({
      trailing: when(task, today) !== '' && (
        <Txt variant="counter" tone={isOverdue(task, today) ? 'danger' : 'inkSoft'} style={styles.when}>
          {when(task, today)}
        </Txt>
      ),
    }),
    [today],
  );

  return (
    <TaskCardsScreen
      title={t('today.title')}
      subtitle={formatDay(today, today, 'long')}
      color={hue('amber')}
      empty={{ title: t('today.nothing'), message: t('today.nothingMessage') }}
      items={items}
      slotsFor={slotsFor}
      onOpen={openSheet}
    />
  );
}

const styles = StyleSheet.create({ when: { textAlign: 'right' } });
