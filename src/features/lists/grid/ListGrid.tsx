import {
  LIST_END_SPACE,
  SectionLabel,
  sheet,
  useHoldAndDrag,
  useIsCramped,
  useTouchLock,
  useViewport,
  VirtualList,
} from '@/components';
import { t } from '@/i18n';
import { useTaskStore } from '@/state';
import type { Id } from '@/tree';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { ListSheet } from '../components/ListSheet';
import { reorderList } from '../reorder';
import { CARD_GAP, GRID_INSET, inRows } from './cardBoxes';
import { createCardDrag, orderAround, type CardActions } from './cardDrag';
import { CardRow } from './CardRow';
import { FloatingCard } from './FloatingCard';

interface Props {
  ids: readonly Id[];
  onOffset: (offset: number) => void;
  children: ReactNode;
}

/** The lists' cards, which a hold lifts to reorder. `children` scroll with them, above. */
export function ListGrid({ ids, onOffset, children }: Props) {
  const store = useTaskStore();
  const navigation = useNavigation();
  const columns = useIsCramped() ? 1 : 2;
  const frame = useRef<View>(null);
  const rows = useRef<FlashListRef<Id[]>>(null);

  const actions: CardActions = {
    open: (listId) => navigation.navigate('List', { listId }),
    showOptions: (id) => sheet.show(<ListSheet id={id} />),
    reorder: (id, index) => reorderList(store, id, index),
  };
  const [drag] = useState(() => createCardDrag(actions));
  const lifted = useStore(drag.state);
  useLayoutEffect(() => {
    if (rows.current) drag.setGrid({ rows: rows.current, ids, columns });
  }, [drag, ids, columns]);

  const { viewport, measureFrame } = useViewport(rows);
  const headerHeight = useSharedValue(0);
  const { gesture, finger } = useHoldAndDrag(drag, {
    testId: 'drag-card',
    scrollY: viewport.scrollY,
    headerHeight,
  });
  useTouchLock(frame, drag.isHolding);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View ref={frame} collapsable={false} onLayout={measureFrame} style={styles.frame}>
        <VirtualList
          ref={rows}
          testID="list-grid"
          data={inRows(orderAround(ids, lifted), columns)}
          renderItem={({ item, index }) => (
            <CardRow ids={item} row={index} columns={columns} lifted={lifted} actions={actions} />
          )}
          ListHeaderComponent={
            <View
              onLayout={(event) => headerHeight.set(event.nativeEvent.layout.height)}
              style={styles.header}
            >
              {children}
              <SectionLabel title={t('lists.heading')} />
            </View>
          }
          contentContainerStyle={styles.content}
          onOffset={onOffset}
        />
        {lifted && <FloatingCard card={lifted} finger={finger} viewport={viewport} onLanded={drag.putDown} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: GRID_INSET, paddingBottom: LIST_END_SPACE - CARD_GAP },
  header: { paddingHorizontal: CARD_GAP / 2 },
});
