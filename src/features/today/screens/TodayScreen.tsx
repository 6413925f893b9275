import { isOverdue, sheet, Txt } from '@/components';
import { cardSection, TaskCardsScreen, TaskSheet } from '@/features/task';
import { formatDay, t } from '@/i18n';
import { useToday, useTree } from '@/state';
import { useTheme } from '@/theme';
import type { Task } from '@/tree';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { listAgenda, SECTIONS } from '../agenda';
import { describeWhen } from '../describeWhen';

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
    (task: Task) => {
      const when = describeWhen(task, today);
      const tone = isOverdue(task, today) ? 'danger' : 'inkSoft';
      return {
        trailing: when !== '' && (
          <Txt testID="task-when" variant="counter" tone={tone} style={styles.when}>
            {when}
          </Txt>
        ),
      };
    },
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
