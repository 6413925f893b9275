import { haptics, LIST_END_SPACE, Rise, SectionLabel } from '@/components';
import { t } from '@/i18n';
import { useTaskStore } from '@/state';
import { GUTTER, space } from '@/theme';
import type { Id } from '@/tree';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import { reorderList } from '../reorder';
import { ListCard } from './ListCard';

// The grid files its items in plain objects, where an imported id such as `__proto__` would be lost.
const keyOf = (id: Id) => `list/${id}`;

/** The lists' cards, which a long press lifts to reorder. `children` scroll with them, above. */
export function ListGrid({ ids, children }: { ids: Id[]; children: ReactNode }) {
  const store = useTaskStore();
  const navigation = useNavigation();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  // A mouse still clicks the card that it has just dropped.
  const dragging = useRef(false);

  const open = useCallback(
    (listId: Id) => {
      if (!dragging.current) navigation.navigate('List', { listId });
    },
    [navigation],
  );

  const renderItem = useCallback<SortableGridRenderItem<Id>>(
    ({ item, index }) => (
      <Rise order={index + 1}>
        <ListCard id={item} onOpen={open} />
      </Rise>
    ),
    [open],
  );

  const lift = () => {
    dragging.current = true;
    haptics.tap();
  };

  const drop = ({ data, toIndex }: SortableGridDragEndParams<Id>) => {
    setTimeout(() => (dragging.current = false));
    reorderList(store, data[toIndex]!, toIndex);
  };

  return (
    <Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
      {children}
      <SectionLabel title={t('lists.heading')} />
      <Sortable.Grid
        data={ids}
        keyExtractor={keyOf}
        renderItem={renderItem}
        columns={2}
        columnGap={space.md}
        rowGap={space.md}
        scrollableRef={scroller}
        dragActivationDelay={300}
        activeItemScale={1.05}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        onDragStart={lift}
        onDragEnd={drop}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingBottom: LIST_END_SPACE } });
