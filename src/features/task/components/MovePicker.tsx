import { Box, Field, Hint, ROW_HEIGHT, sheet, SheetPage, VirtualList } from '@/components';
import { excerpt, t } from '@/i18n';
import { useList, useTask, useTaskStore, useTree } from '@/state';
import { GUTTER, space, useTheme } from '@/theme';
import { slotIn, type Id, type Task } from '@/tree';
import { useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import type { FlashListRef } from '@shopify/flash-list';
import { Keyboard, StyleSheet } from 'react-native';
import { moveBranch } from '../actions';
import {
  idOf,
  isSamePlace,
  listDestinations,
  placeOf,
  startingFolds,
  type Destination,
} from '../destinations';
import { ListDestination, TaskDestination } from './DestinationRows';

const kindOf = (item: Destination) => ('list' in item ? 'list' : 'task');
const keyOf = (item: Destination) => `${kindOf(item)}/${idOf(item)}`;

const ROWS_ABOVE_PARENT = 1.5;
const BELOW_SOME_ROWS = { viewOffset: -ROWS_ABOVE_PARENT * ROW_HEIGHT };

function Destinations({ task, filter }: { task: Task; filter: string }) {
  const store = useTaskStore();
  const tree = useTree();
  // Looking around in here leaves the lists' own folds alone.
  const [folded, setFolded] = useState<ReadonlySet<Id>>(() => startingFolds(tree, task.id));
  const items = listDestinations(tree, task.listId, folded, filter);
  const here = filter === '' ? items.findIndex((item) => isSamePlace(placeOf(item), task)) : 0;
  const list = useRef<FlashListRef<Destination>>(null);
  useLayoutEffect(() => {
    if (filter !== '') list.current?.scrollToTop({ animated: false });
  }, [filter]);

  const renderItem = ({ item }: { item: Destination }) => {
    const current = isSamePlace(placeOf(item), task);
    const props = {
      current,
      filtered: filter !== '',
      expanded: !folded.has(idOf(item)),
      onFold: () => {
        const next = new Set(folded);
        if (!next.delete(idOf(item))) next.add(idOf(item));
        setFolded(next);
      },
      onChoose: () => {
        sheet.close();
        if (!current) moveBranch(store, task, slotIn(placeOf(item)));
      },
    };
    if ('list' in item)
      return <ListDestination list={item.list} childCount={item.children.length} {...props} />;
    return <TaskDestination row={item} movingId={task.id} {...props} />;
  };

  if (items.length === 0)
    return (
      <Hint quiet style={styles.filter}>
        {t('task.picker.noMatch')}
      </Hint>
    );
  return (
    <VirtualList
      ref={list}
      // With the filter cleared, it opens at the present parent again.
      key={filter === '' ? 'tree' : 'matches'}
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderItem}
      initialScrollIndex={here > ROWS_ABOVE_PARENT ? here : undefined}
      initialScrollIndexParams={BELOW_SOME_ROWS}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

export function MovePicker({ id }: { id: Id }) {
  const { shade } = useTheme();
  const task = useTask(id);
  const list = useList(task?.listId ?? null);
  const [typed, setTyped] = useState('');
  const filter = useDeferredValue(typed.trim());
  if (!task || !list) return null;

  return (
    <SheetPage title={t('task.picker.title', { title: excerpt(task.title) })} tall>
      <Box style={styles.filter}>
        <Field
          testID="move-filter"
          onPanel
          label={t('task.picker.filter')}
          placeholder={t('task.picker.filter')}
          value={typed}
          onChangeText={setTyped}
          onSubmit={Keyboard.dismiss}
          enterKeyHint="search"
          color={shade(list.color)}
          maxHeight={70}
        />
      </Box>
      {/* An Undo can move the task while this is open, and then it starts again from the new parent. */}
      <Destinations key={`${task.listId}/${task.parentId}`} task={task} filter={filter} />
    </SheetPage>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: GUTTER, paddingBottom: space.md } });
