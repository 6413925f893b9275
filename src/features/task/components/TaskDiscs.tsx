import { Confirmation, Disc, sheet } from '@/components';
import { excerpt, t } from '@/i18n';
import { useTaskStore } from '@/state';
import { space } from '@/theme';
import { countDescendants, type Task } from '@/tree';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { deleteBranch } from '../actions';
import { MovePicker } from './MovePicker';

export function TaskDiscs({ task }: { task: Task }) {
  const store = useTaskStore();
  const navigation = useNavigation();
  const { id, listId } = task;

  const showInList = (params: Partial<ReactNavigation.RootParamList['List']>) => {
    sheet.close();
    navigation.navigate('List', { listId, ...params }, { merge: true });
  };

  const askToDelete = () => {
    const node = store.getState().tree.tasks.get(id);
    const count = node ? countDescendants(node) : 0;
    if (count === 0) {
      sheet.close();
      return deleteBranch(store, id);
    }
    sheet.show(
      <Confirmation
        title={t('task.deleteTitle', { title: excerpt(task.title) })}
        message={t('task.deleteMessage', { count })}
        action={t('common.delete')}
        onConfirm={() => deleteBranch(store, id)}
      />,
    );
  };

  return (
    <View style={styles.discs}>
      <Disc
        testID="task-add-under"
        icon="return-down-forward"
        label={t('task.addSubTask')}
        onPress={() => showInList({ addUnder: { id }, reveal: { id } })}
      />
      <Disc
        testID="task-move"
        icon="git-branch-outline"
        label={t('task.moveTo')}
        onPress={() => sheet.show(<MovePicker id={id} />)}
      />
      <Disc
        testID="task-focus"
        icon="scan-outline"
        label={t('task.focus')}
        onPress={() => showInList({ focusId: id, addUnder: undefined })}
      />
      <Disc
        testID="task-delete"
        icon="trash-outline"
        tone="danger"
        label={t('common.delete')}
        onPress={askToDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  discs: { flexDirection: 'row', marginHorizontal: -space.sm, paddingTop: space.md, paddingBottom: 6 },
});
