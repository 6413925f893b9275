import { sheet } from '@/components';
import { useTaskStore } from '@/state';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useReminders } from './RemindersProvider';

/** Shows the task behind a tapped notification. Mount it once the tasks and the navigator are ready. */
export function ReminderTaps() {
  const store = useTaskStore();
  const navigation = useNavigation();
  const { notifier } = useReminders();

  useEffect(
    () =>
      notifier.onTap((id) => {
        sheet.close();
        const listId = store.getState().tree.tasks.get(id)?.task.listId;
        const list =
          listId === undefined ? [] : [{ name: 'List' as const, params: { listId, reveal: { id } } }];
        navigation.reset({ index: list.length, routes: [{ name: 'Home' }, ...list] });
      }),
    [notifier, store, navigation],
  );

  return null;
}
