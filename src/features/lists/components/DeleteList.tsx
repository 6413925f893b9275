import { Confirmation, useSteadyWhileClosing } from '@/components';
import { t } from '@/i18n';
import { useTaskState, useTaskStore } from '@/state';
import { deleteList, type Id } from '@/tree';

export function DeleteList({ id }: { id: Id }) {
  const store = useTaskStore();
  const list = useSteadyWhileClosing(
    useTaskState(({ tree }) => {
      const node = tree.lists.get(id);
      return node && { name: node.list.name, count: node.openCount + node.doneCount };
    }),
  );
  if (!list) return null;

  const { name, count } = list;
  return (
    <Confirmation
      title={t('lists.deleteTitle', { name })}
      message={t('lists.deleteMessage', { count })}
      action={t('lists.delete')}
      onConfirm={() => store.commit(deleteList(id), { announce: () => t('lists.deleted', { name }) })}
    />
  );
}
