import { Confirmation, Disc, DiscRow, sheet } from '@/components';
import { copyAsText } from '@/features/paste';
import { excerpt, t } from '@/i18n';
import { useTaskStore } from '@/state';
import { countDescendants, placeUnder, type Task } from '@/tree';
import { useNavigation } from '@react-navigation/native';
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
    <DiscRow>
      <Disc
        testID="task-add-under"
        icon="return-down-forward"
        label={t('task.addSubTask')}
        onPress={() => showInList({ addAt: { where: 'under', id } })}
      />
      <Disc
        testID="task-add-below"
        icon="add"
        label={t('task.addBelow')}
        onPress={() => showInList({ addAt: { where: 'after', id } })}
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
        onPress={() => showInList({ focusId: id })}
      />
      <Disc
        testID="task-copy"
        icon="copy-outline"
        label={t('task.copy')}
        onPress={() => copyAsText(store, placeUnder(task))}
      />
      <Disc
        testID="task-delete"
        icon="trash-outline"
        tone="danger"
        label={t('common.delete')}
        onPress={askToDelete}
      />
    </DiscRow>
  );
}
