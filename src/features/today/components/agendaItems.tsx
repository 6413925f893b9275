import { addDays, type Day } from '@/calendar';
import { Box, ignoreSecondTap, RowButton, SectionLabel, Txt } from '@/components';
import { cardSection, type CardItem } from '@/features/task';
import { formatCount, formatDay, t } from '@/i18n';
import { useTaskStore } from '@/state';
import { GUTTER, space, TOUCH_TARGET } from '@/theme';
import type { Task, Tree } from '@/tree';
import { StyleSheet } from 'react-native';
import { listAgenda } from '../agenda';
import { commitReplan } from '../commitReplan';
import { moveOverdueTo } from '../replan';

function OverdueHeading({ count, today }: { count: number; today: Day }) {
  const store = useTaskStore();
  const moveAll = () => {
    ignoreSecondTap();
    commitReplan(store, moveOverdueTo(today), today);
  };
  return (
    <Box style={styles.overdue}>
      <SectionLabel title={t('today.sections.overdue')} note={formatCount(count)} tone="danger" />
      <RowButton testID="overdue-to-today" onPress={moveAll} style={styles.moveAll}>
        <Txt variant="captionStrong" tone="actionInk" style={styles.moveAllText}>
          {t('today.moveAll')}
        </Txt>
      </RowButton>
    </Box>
  );
}

const DayHeading = ({ day, today, first }: { day: Day; today: Day; first: boolean }) => (
  <Txt
    role="heading"
    aria-level={3}
    variant="captionStrong"
    tone="inkSoft"
    style={[styles.day, !first && styles.laterDay]}
  >
    {day === addDays(today, 1) ? t('common.tomorrow') : formatDay(day, day, 'long')}
  </Txt>
);

const cardsOf = (tasks: readonly Task[]): CardItem[] => tasks.map((task) => ({ task }));

const cardsByDay = (tasks: readonly Task[], today: Day): CardItem[] =>
  tasks.flatMap<CardItem>((task, index) => {
    const day = task.dueDate!;
    if (day === tasks[index - 1]?.dueDate) return { task };
    return [{ key: day, heading: <DayHeading day={day} today={today} first={index === 0} /> }, { task }];
  });

/** The tasks that Today lists, under their headings. */
export function agendaItems(tree: Tree, today: Day): CardItem[] {
  const { overdue, today: due, week } = listAgenda(tree, today);
  const heading = <OverdueHeading count={overdue.length} today={today} />;
  const top: CardItem[] = overdue.length > 0 ? [{ key: 'overdue', heading }] : [];
  return top.concat(
    cardsOf(overdue),
    cardSection({ key: 'today', title: t('today.sections.today') }, cardsOf(due)),
    cardSection(
      { key: 'week', title: t('today.sections.week'), count: week.length },
      cardsByDay(week, today),
    ),
  );
}

const styles = StyleSheet.create({
  overdue: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: GUTTER },
  moveAll: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'flex-end',
    paddingHorizontal: GUTTER,
    paddingBottom: space.sm - 1,
  },
  moveAllText: { textAlign: 'right' },
  day: { paddingHorizontal: GUTTER, paddingBottom: 6 },
  laterDay: { paddingTop: space.md },
});
