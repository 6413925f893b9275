import { sheet, SheetPage, VirtualList } from '@/components';
import { excerpt, t } from '@/i18n';
import { useTask, useTaskStore, useTree } from '@/state';
import { moveProblem, placeUnder, slotIn, type Id, type Place } from '@/tree';
import { useMemo, useState } from 'react';
import { moveBranch } from '../actions';
import { listDestinations, type Destination } from '../destinations';
import { ListDestination, TaskDestination } from './DestinationRows';

const kindOf = (item: Destination) => ('list' in item ? 'list' : 'task');
const idOf = (item: Destination) => ('list' in item ? item.list.id : item.node.task.id);
const keyOf = (item: Destination) => `${kindOf(item)}/${idOf(item)}`;
const placeOf = (item: Destination): Place =>
  'list' in item ? { listId: item.list.id, parentId: null } : placeUnder(item.node.task);

export function MovePicker({ id }: { id: Id }) {
  const store = useTaskStore();
  const tree = useTree();
  const task = useTask(id);
  const node = tree.tasks.get(id);
  // Looking around in here leaves the lists' own folds alone.
  const [folded, setFolded] = useState<ReadonlySet<Id>>(() => new Set(tree.collapsed));
  const items = useMemo(
    () => (task ? listDestinations(tree, task.listId, folded) : []),
    [tree, task, folded],
  );
  if (!task || !node) return null;

  const renderItem = ({ item, index }: { item: Destination; index: number }) => {
    const place = placeOf(item);
    const props = {
      current: place.listId === task.listId && place.parentId === task.parentId,
      expanded: !folded.has(idOf(item)),
      onFold: () => {
        const next = new Set(folded);
        if (!next.delete(idOf(item))) next.add(idOf(item));
        setFolded(next);
      },
      onChoose: () => {
        sheet.close();
        moveBranch(store, task, slotIn(place));
      },
    };
    if ('list' in item) return <ListDestination node={item} {...props} />;
    const next = items[index + 1];
    const disabled = moveProblem(tree, node, place) !== null;
    return (
      <TaskDestination
        row={item}
        next={next && 'node' in next ? next : undefined}
        disabled={disabled}
        {...props}
      />
    );
  };

  return (
    <SheetPage title={t('task.picker.title', { title: excerpt(task.title) })} tall>
      <VirtualList data={items} keyExtractor={keyOf} getItemType={kindOf} renderItem={renderItem} />
    </SheetPage>
  );
}
