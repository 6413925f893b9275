import { LIST_END_SPACE, SectionLabel, sheet, VirtualList } from '@/components';
import { useCardColumns } from '@/components/controls/useCardColumns';
import { useHoldAndDrag } from '@/components/drag/useHoldAndDrag';
import { useTouchLock } from '@/components/drag/useTouchLock';
import { useViewport } from '@/components/drag/useViewport';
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
import { CARD_GAP, GRID_INSET } from './cardBoxes';
import { createCardDrag, orderAround, type CardActions } from './cardDrag';
import { FloatingCard } from './FloatingCard';
import { GridCell, GridLoaded } from './GridCell';
import { ListCard } from './ListCard';

const keyOf = (id: Id) => id;

/** The lists' cards, which a hold lifts to reorder. `children` scroll with them, above. */
export function ListGrid({ ids, children }: { ids: readonly Id[]; children: ReactNode }) {
  const store = useTaskStore();
  const navigation = useNavigation();
  const columns = useCardColumns();
  const frame = useRef<View>(null);
  const grid = useRef<FlashListRef<Id>>(null);
  const [loaded, setLoaded] = useState(false);

  const actions: CardActions = {
    open: (listId) => navigation.navigate('List', { listId }),
    showOptions: (id) => sheet.show(<ListSheet id={id} />),
    reorder: (id, index) => reorderList(store, id, index),
  };
  const [drag] = useState(() => createCardDrag(actions));
  const lifted = useStore(drag.state);
  const liftedId = lifted?.id;
  useLayoutEffect(() => {
    if (grid.current) drag.setGrid(grid.current, ids);
  }, [drag, ids]);

  const { viewport, measureFrame, measureContent } = useViewport(grid);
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
        <GridLoaded value={loaded}>
          <VirtualList
            ref={grid}
            testID="list-grid"
            data={orderAround(ids, lifted)}
            numColumns={columns}
            keyExtractor={keyOf}
            renderItem={({ item }) => <ListCard id={item} lifted={item === liftedId} actions={actions} />}
            CellRendererComponent={GridCell}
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
            onLoad={() => setLoaded(true)}
            onContentSizeChange={measureContent}
          />
        </GridLoaded>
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
