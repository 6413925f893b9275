import type { Day } from '@/calendar';
import {
  SectionLabel,
  TaskCard,
  VirtualList,
  type CardEnds,
  type TaskCardSlots,
  type Tinted,
  type VirtualListProps,
} from '@/components';
import { formatCount } from '@/i18n';
import { useTaskStore, useToday } from '@/state';
import { GUTTER } from '@/theme';
import type { Id, Task } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ComponentType, type ReactElement, type Ref } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { toggleTask } from '../actions';
import { useRevealTask } from '../useRevealTask';
import { useTaskSummary } from '../useTaskSummary';

type CardTask = { readonly task: Task };
export type CardItem = CardTask | { key: string; heading: ReactElement };

interface HeadingProps extends Tinted {
  title: string;
  count: number;
}

export const CountedHeading = ({ count, ...label }: HeadingProps) => (
  <SectionLabel note={formatCount(count)} style={styles.heading} {...label} />
);

/** A heading with its count, followed by its items; nothing if there are none. */
export function cardSection(
  { key, title, count }: { key: string; title: string; count?: number },
  items: readonly CardItem[],
): CardItem[] {
  const top: CardItem[] = [{ key, heading: <CountedHeading title={title} count={count ?? items.length} /> }];
  return items.length > 0 ? top.concat(items) : [];
}

interface RowOptions {
  slotsFor: (task: Task) => TaskCardSlots;
  /** Unless given, a tap shows the task in its list. */
  onOpen?: (task: Task) => void;
}

interface RowProps extends Required<RowOptions>, CardEnds {
  id: Id;
  today: Day;
  fontScale: number;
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

const isTask = (item: CardItem | undefined): item is CardTask => item !== undefined && 'task' in item;
const kindOf = (item: CardItem) => (isTask(item) ? 'task' : 'heading');
const keyOf = (item: CardItem) => `${kindOf(item)}/${isTask(item) ? item.task.id : item.key}`;

export interface CardFrameProps extends CardEnds {
  id: Id;
  children: ReactElement;
}

type ListProps = Pick<
  VirtualListProps<CardItem>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'onOffset' | 'drawDistance'
>;

interface Props extends RowOptions, ListProps {
  ref?: Ref<FlashListRef<CardItem>>;
  items: readonly CardItem[];
  /** Goes around each task's row. */
  Frame?: ComponentType<CardFrameProps>;
}

/** Tasks from any lists, as one card under each heading. */
export function TaskCards({ items, slotsFor, onOpen, Frame, ...list }: Props) {
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const reveal = useRevealTask();
  const shared = { today, fontScale, slotsFor, onOpen: onOpen ?? reveal };

  const renderItem = ({ item, index }: { item: CardItem; index: number }) => {
    if (!isTask(item)) return item.heading;
    const row = { id: item.task.id, first: !isTask(items[index - 1]), last: !isTask(items[index + 1]) };
    const card = <LiveCard {...row} {...shared} />;
    return Frame ? <Frame {...row}>{card}</Frame> : card;
  };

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
