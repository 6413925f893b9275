import { useTaskStore } from './hooks';
import { useSubscription } from './useSubscription';

/**
 * State that is still there when the user leaves its screen and comes back; `blank` must be a constant.
 * The third item reads it as it is now, even before the last keystroke has rendered or after unmounting.
 */
export function useDraft<T>(key: string, blank: T): [T, (draft: T) => void, () => T] {
  const { drafts } = useTaskStore();
  const read = () => drafts.get<T>(key) ?? blank;
  return [useSubscription(drafts.subscribe, read), (next) => drafts.set(key, next), read];
}
