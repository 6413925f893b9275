import type { Day } from '@/calendar';
import {
  Box,
  Icon,
  Path,
  ROW_HEIGHT,
  ROW_HOLDER,
  rowLook,
  trailOf,
  TreeRow,
  Txt,
  useTreeMetrics,
  VirtualList,
  type TreeSetting,
} from '@/components';
import { CountedHeading, toggleTask, useRevealTask, type TitledList } from '@/features/task';
import { formatDue, t } from '@/i18n';
import { useList, useTaskState, useTaskStore, useToday } from '@/state';
import { GUTTER, space, useTheme } from '@/theme';
import type { Row, Task } from '@/tree';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Completed, CompletedItem } from '../listCompleted';

const Caption = ({ day, today, trail }: { day: Day; today: Day; trail: string }) => (
  <View testID="completed-caption" accessible style={styles.caption}>
    <Txt variant="captionStrong" tone="inkSoft" style={styles.day}>
      {formatDue(day, null, today) + (trail && ' · ')}
    </Txt>
    {trail !== '' && <Path trail={trail} />}
  </View>
);

interface RowProps {
  row: Row;
  comesBack: boolean;
  setting: Omit<TreeSetting, 'color'>;
}

const FinishedRow = memo(function FinishedRow({ row, comesBack, setting }: RowProps) {
  const { shade } = useTheme();
  const look = useTaskState(() => rowLook(row, setting.lastColumn));
  const list = useList(look.task.listId);
  if (!list) return null;
  return (
    <Box style={comesBack && styles.besideIcon}>
      <Box role={ROW_HOLDER}>
        <TreeRow look={look} setting={{ ...setting, color: shade(list.color) }} />
      </Box>
      {comesBack && (
        <View
          testID="comes-back"
          accessible
          role="img"
          aria-label={t('completed.comesBack')}
          style={styles.icon}
        >
          <Icon name="repeat" size={ICON_SIZE} />
        </View>
      )}
    </Box>
  );
});

const kindOf = (item: CompletedItem) => ('node' in item ? 'task' : 'list' in item ? 'list' : 'caption');
const idOf = (item: CompletedItem) =>
  'list' in item ? item.list.id : ('node' in item ? item.node : item.first).task.id;
const keyOf = (item: CompletedItem) => `${kindOf(item)}/${idOf(item)}`;

/** Each list's finished branches, drawn with the line. */
export function CompletedList({ items, comingBack, ...list }: TitledList & Omit<Completed, 'total'>) {
  const { shade } = useTheme();
  const store = useTaskStore();
  const today = useToday();
  const metrics = useTreeMetrics();
  const open = useRevealTask();
  const toggle = ({ id }: Task) => toggleTask(store, id, { offerUndo: true });
  const setting = {
    ...metrics,
    today,
    on: { toggle, open },
  };

  const renderItem = ({ item }: { item: CompletedItem }) => {
    if ('list' in item)
      return <CountedHeading title={item.list.name} count={item.count} color={shade(item.list.color)} />;
    if ('first' in item) return <Caption day={item.day} today={today} trail={trailOf(item.first)} />;
    return <FinishedRow row={item} comesBack={comingBack.has(item.node)} setting={setting} />;
  };

  return (
    <VirtualList data={items} keyExtractor={keyOf} getItemType={kindOf} renderItem={renderItem} {...list} />
  );
}

const ICON_SIZE = 15;

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', paddingHorizontal: GUTTER, paddingTop: space.sm },
  day: { flexShrink: 0 },
  besideIcon: { paddingRight: GUTTER + space.xs },
  icon: { position: 'absolute', right: GUTTER, height: ROW_HEIGHT, justifyContent: 'center' },
});
