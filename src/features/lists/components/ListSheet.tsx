import { Box, Button, Disc, SectionLabel, sheet, SheetPage } from '@/components';
import { useSheetText } from '@/features/task';
import { t } from '@/i18n';
import { useTaskState, useTaskStore } from '@/state';
import { useTheme } from '@/theme';
import {
  editList,
  listsInOrder,
  nameProblem,
  oneLine,
  refuse,
  type Edit,
  type Id,
  type ListDraft,
  type TaskList,
} from '@/tree';
import { StyleSheet } from 'react-native';
import { reorderList } from '../reorder';
import { DeleteList } from './DeleteList';
import { ListFields } from './ListFields';

interface Props {
  list: TaskList;
  index: number;
  listCount: number;
}

/** Takes the other field from the list as it is when the edit runs, which can be after a pause in typing. */
const editField =
  (id: Id, field: Partial<ListDraft>): Edit =>
  (tree, context) => {
    const list = tree.lists.get(id)?.list;
    return list ? editList(id, { ...list, ...field })(tree, context) : refuse('gone');
  };

function ListEditor({ list, index, listCount }: Props) {
  const store = useTaskStore();
  const { shade } = useTheme();
  const { id, name, color } = list;
  const { text, hint, change, save } = useSheetText({
    key: `name/${id}`,
    saved: name,
    problemOf: (typed) => nameProblem(oneLine(typed)),
    edit: (typed) => editField(id, { name: typed }),
  });

  const recolor = (picked: string) => {
    save();
    store.commit(editField(id, { color: picked }));
  };

  const moveTo = (place: number) => {
    // Saved afterwards, the name would end this move's Undo.
    save();
    reorderList(store, id, place);
  };

  return (
    <SheetPage
      title={t('lists.edit')}
      footer={
        <Button
          testID="list-save"
          label={t('common.done')}
          color={shade(color)}
          disabled={hint !== null}
          onPress={sheet.close}
        />
      }
    >
      <ListFields
        name={text}
        color={color}
        hint={hint}
        onName={change}
        onColor={recolor}
        onSubmit={() => save() ?? sheet.close()}
      />
      <SectionLabel title={t('lists.position', { position: index + 1, total: listCount })} />
      <Box style={styles.discs}>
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
          onPress={() => sheet.show(<DeleteList id={id} />)}
        />
      </Box>
    </SheetPage>
  );
}

/** Renames, recolours, moves or deletes a list. However it is closed, the changes stay. */
export function ListSheet({ id }: { id: Id }) {
  const props = useTaskState(({ tree }) => {
    const node = tree.lists.get(id);
    return node && { list: node.list, index: listsInOrder(tree).indexOf(node), listCount: tree.lists.size };
  });
  return props && <ListEditor {...props} />;
}

const styles = StyleSheet.create({ discs: { flexDirection: 'row' } });
