import { Button, Confirmation, Disc, SectionLabel, sheet, SheetPage } from '@/components';
import { t } from '@/i18n';
import { useTaskStore, useTree } from '@/state';
import {
  deleteList,
  editList,
  listsInOrder,
  moveList,
  nameProblem,
  oneLine,
  type Id,
  type TaskList,
} from '@/tree';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListFields } from './ListFields';

interface Props {
  list: TaskList;
  taskCount: number;
  index: number;
  listCount: number;
}

function ListEditor({ list, taskCount, index, listCount }: Props) {
  const store = useTaskStore();
  const { id, color } = list;
  const [typed, setTyped] = useState(list.name);
  const problem = nameProblem(oneLine(typed));
  const name = problem ? list.name : oneLine(typed);

  const save = useEffectEvent(() => store.commit(editList(id, { name, color })));
  useEffect(() => sheet.onLeavePage(() => save()), []);

  const askToDelete = () =>
    sheet.show(
      <Confirmation
        title={t('lists.deleteTitle', { name })}
        message={t('lists.deleteMessage', { count: taskCount })}
        action={t('lists.delete')}
        onConfirm={() => store.commit(deleteList(id), { undo: () => t('lists.deleted', { name }) })}
      />,
    );

  return (
    <SheetPage
      title={t('lists.edit')}
      footer={
        <Button
          testID="list-save"
          label={t('common.done')}
          disabled={problem !== null}
          onPress={sheet.close}
        />
      }
    >
      <ListFields
        name={typed}
        color={color}
        problem={problem}
        onName={setTyped}
        onColor={(picked) => store.commit(editList(id, { name, color: picked }))}
        onSubmit={() => problem ?? sheet.close()}
      />
      <SectionLabel title={t('lists.position', { position: index + 1, total: listCount })} />
      <View style={styles.discs}>
        <Disc
          icon="arrow-up"
          label={t('lists.earlier')}
          disabled={index === 0}
          onPress={() => store.commit(moveList(id, index - 1))}
        />
        <Disc
          icon="arrow-down"
          label={t('lists.later')}
          disabled={index === listCount - 1}
          onPress={() => store.commit(moveList(id, index + 1))}
        />
        <Disc
          testID="list-delete"
          icon="trash-outline"
          tone="danger"
          label={t('lists.delete')}
          onPress={askToDelete}
        />
      </View>
    </SheetPage>
  );
}

/** Renames, recolours, moves or deletes a list. However it is closed, the changes stay. */
export function ListSheet({ id }: { id: Id }) {
  const tree = useTree();
  const node = tree.lists.get(id);
  if (!node) return null;
  return (
    <ListEditor
      list={node.list}
      taskCount={node.openCount + node.doneCount}
      index={listsInOrder(tree).indexOf(node)}
      listCount={tree.lists.size}
    />
  );
}

const styles = StyleSheet.create({ discs: { flexDirection: 'row' } });
