import type { Task } from '@/tree';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

/** Opens a task's list, unfolded and scrolled to the task. */
export function useRevealTask(): (task: Task) => void {
  const navigation = useNavigation();
  return ({ id, listId }) => {
    Keyboard.dismiss();
    navigation.navigate('List', { listId, reveal: { id } });
  };
}
