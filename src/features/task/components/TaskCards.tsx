import { SectionLabel, TaskCard, VirtualList, type TaskCardSlots, type Tinted } from '@/components';
import type { Day } from '@/calendar';
import { useTaskStore, useToday } from '@/state';
import { GUTTER } from '@/theme';
import type { Id, Task, TaskNode } from '@/tree';
import { useNavigation } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, type Ref } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { toggleTask } from '../actions';
import { useTaskSummary } from '../useTaskSummary';

export interface CardHeading extends Tinted {
  key: string;
  title: string;
  count: number;
}

export type CardItem = CardHeading | TaskNode;

/** A heading with its count, followed by its tasks; nothing if there are none. */
export const cardSection = (heading: Omit<CardHeading, 'count'>, nodes: readonly TaskNode[]): CardItem[] =>
  nodes.length > 0 ? [{ ...heading, count: nodes.length }, ...nodes] : [];

interface RowOptions {
  slotsFor: (task: Task) => TaskCardSlots;
  /** Unless given, a tap shows the task in its list. */
  onOpen?: (task: Task) => void;
}

interface RowProps extends Required<RowOptions> {
  id: Id;
  today: Day;
  first: boolean;
  last: boolean;
}

const LiveCard = memo(function LiveCard({ id, slotsFor, onOpen, ...props }: RowProps) {
  const store = useTaskStore();
  const summary = useTaskSummary(id);
  if (!summary) return null;
  return (
    <TaskCard
      {...summary}
      {...slotsFor(summary.task)}
      {...props}
      onToggle={() => toggleTask(store, id, { offerUndo: true })}
      onOpen={() => onOpen(summary.task)}
    />
  );
});

const isTask = (item: CardItem | undefined): item is TaskNode => item !== undefined && 'task' in item;
const kindOf = (item: CardItem) => (isTask(item) ? 'task' : 'heading');
const keyOf = (item: CardItem) => `${kindOf(item)}/${isTask(item) ? item.task.id : item.key}`;

interface Props extends RowOptions, Pick<FlashListProps<CardItem>, 'ListHeaderComponent' | 'onScroll'> {
  ref?: Ref<FlashListRef<CardItem>>;
  items: readonly CardItem[];
}

/** Tasks from any lists, as one card under each heading. */
export function TaskCards({ items, slotsFor, onOpen, ...list }: Props) {
  const today = useToday();
  const navigation = useNavigation();
  const reveal = useCallback(
    ({ id, listId }: Task) => {
      Keyboard.dismiss();
      navigation.navigate('List', { listId, reveal: { id } });
    },
    [navigation],
  );

  const renderItem = ({ item, index }: { item: CardItem; index: number }) =>
    isTask(item) ? (
      <LiveCard
        id={item.task.id}
        today={today}
        first={!isTask(items[index - 1])}
        last={!isTask(items[index + 1])}
        slotsFor={slotsFor}
        onOpen={onOpen ?? reveal}
      />
    ) : (
      <SectionLabel
        title={item.title}
        note={item.count.toLocaleString()}
        tone={item.tone}
        color={item.color}
        style={styles.heading}
      />
    );

  return (
    <VirtualList
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderItem}
      onScrollBeginDrag={Keyboard.dismiss}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: GUTTER } });
