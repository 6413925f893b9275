import { useTaskState } from '@/state';
import type { Id } from '@/tree';
import { useFocusEffect, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The task's id for as long as it is in this list, else null. */
export const useIdInList = (listId: Id, id: Id | undefined): Id | null =>
  useTaskState(({ tree }) => (id !== undefined && tree.tasks.get(id)?.task.listId === listId ? id : null));

/** The branch that the screen shows as if it were the list. Android's back button leaves it first. */
export function useFocus(listId: Id, wantedId: Id | undefined) {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'List'>>();
  const focusId = useIdInList(listId, wantedId);

  const focusOn = useCallback(
    (id: Id | null) => navigation.setParams({ focusId: id ?? undefined, addUnder: undefined }),
    [navigation],
  );

  /** Steps back out, to the task that was focused. */
  const widenTo = useCallback(
    (id: Id | null) => {
      focusOn(id);
      if (focusId !== null) navigation.setParams({ reveal: { id: focusId } });
    },
    [navigation, focusOn, focusId],
  );

  useFocusEffect(
    useCallback(() => {
      if (focusId === null || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        widenTo(null);
        return true;
      });
      return () => subscription.remove();
    }, [focusId, widenTo]),
  );

  return { focusId, focusOn, widenTo };
}
