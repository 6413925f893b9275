import type { Id, Task } from '@/tree';
import { useIsFocused, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Goes into and out of the branch that the screen shows as if it were the list. */
export function useFocus(focusId: Id | null) {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'List'>>();
  const inFront = useIsFocused();

  const focusParentOf = ({ id, parentId }: Task) =>
    navigation.setParams({ focusId: parentId ?? undefined, reveal: { id, briefly: true } });

  /** Steps back out, to the task that was focused. */
  const widenTo = (id: Id | null) =>
    navigation.setParams({
      focusId: id ?? undefined,
      reveal: focusId === null ? undefined : { id: focusId, briefly: true },
    });

  const leave = useEffectEvent(() => widenTo(null));
  const takesBack = inFront && focusId !== null && Platform.OS === 'android';
  useEffect(() => {
    if (!takesBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      leave();
      return true;
    });
    return () => subscription.remove();
  }, [takesBack]);

  return { focusParentOf, widenTo };
}
