import { sheet, Txt, type TaskCardSlots } from '@/components';
import { TaskCards, TaskCardsScreen, TaskSheet, useRevealTask } from '@/features/task';
import { formatDay, t } from '@/i18n';
import { useTaskStore, useToday, useTree } from '@/state';
import { GUTTER, useTheme } from '@/theme';
import type { Id, Task } from '@/tree';
import { StyleSheet } from 'react-native';
import { commitReplan } from '../commitReplan';
import { agendaItems } from '../components/agendaItems';
import { describeWhen } from '../describeWhen';
import { putOff } from '../replan';
import { SwipeableCard } from '../swipe/SwipeableCard';
import { SwipeArea } from '../swipe/SwipeArea';

const openSheet = ({ id }: Task) => sheet.show(<TaskSheet id={id} />);

const SwipeHint = () => (
  <Txt variant="caption" tone="inkQuiet" style={styles.hint}>
    {t('today.swipeHint')}
  </Txt>
);

export function TodayScreen() {
  const { hue } = useTheme();
  const store = useTaskStore();
  const tree = useTree();
  const today = useToday();
  const reveal = useRevealTask();
  const items = agendaItems(tree, today);
  const hint = t('today.showInList');
  const byADay = t('today.putOffByADay');
  const untilTomorrow = t('today.putOffUntilTomorrow');

  const putOffTask = (id: Id) => commitReplan(store, putOff(id, today), today);

  const slotsFor = (task: Task): TaskCardSlots => ({
    when: describeWhen(task, today),
    pathLink: { hint, onPress: () => reveal(task) },
    actions: {
      accessibilityActions: [{ name: 'putOff', label: task.dueDate! > today ? byADay : untilTomorrow }],
      onAccessibilityAction: () => putOffTask(task.id),
    },
  });

  return (
    <TaskCardsScreen
      title={t('today.title')}
      subtitle={formatDay(today, today, 'long')}
      color={hue('amber')}
      hasItems={items.length > 0}
      empty={{ title: t('today.nothing'), message: t('today.nothingMessage') }}
    >
      {(list) => (
        <SwipeArea onSwipe={putOffTask}>
          <TaskCards
            items={items}
            slotsFor={slotsFor}
            onOpen={openSheet}
            Frame={SwipeableCard}
            ListFooterComponent={SwipeHint}
            {...list}
          />
        </SwipeArea>
      )}
    </TaskCardsScreen>
  );
}

const styles = StyleSheet.create({ hint: { padding: GUTTER, paddingBottom: 0, textAlign: 'center' } });
