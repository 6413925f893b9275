import { Button, Confirmation, Disc, SectionLabel, sheet, SheetPage } from '@/components';
import { useSheetText } from '@/features/task';
import { t } from '@/i18n';
import { useTaskStore, useTree } from '@/state';
import { deleteList, editList, listsInOrder, nameProblem, oneLine, type Id, type TaskList } from '@/tree';
import { StyleSheet, View } from 'react-native';
import { reorderList } from '../reorder';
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
  const { text, hint, change, save } = useSheetText({
    key: `name/${id}`,
    saved: list.name,
    problemOf: (typed) => nameProblem(oneLine(typed)),
    edit: (typed) => editList(id, { name: typed, color }),
  });
  const name = hint === null ? oneLine(text) : list.name;

  const moveTo = (place: number) => {
    // Saved afterwards, the name would end this move's Undo.
    save();
    reorderList(store, id, place);
  };

  const askToDelete = () =>
    sheet.show(
      <Confirmation
        title={t('lists.deleteTitle', { name })}
        message={t('lists.deleteMessage', { count: taskCount })}
        action={t('lists.delete')}
        onConfirm={() => store.commit(deleteList(id), { announce: () => t('lists.deleted', { name }) })}
      />,
    );

  return (
    <SheetPage
      title={t('lists.edit')}
      footer={
        <Button testID="list-save" label={t('common.done')} disabled={hint !== null} onPress={sheet.close} />
      }
    >
      <ListFields
        name={text}
        color={color}
        hint={hint}
        onName={change}
        onColor={(picked) => store.commit(editList(id, { name, color: picked }))}
        onSubmit={() => hint ?? sheet.close()}
      />
      <SectionLabel title={t('lists.position', { position: index + 1, total: listCount })} />
      <View style={styles.discs}>
        <Disc
          icon="arrow-up"
          label={t('lists.earlier')}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <Disc
          icon="arrow-down"
          label={t('lists.later')}
          disabled={index === listCount - 1}
          onPress={() => moveTo(index + 1)}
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
