import { VirtualList, type TreeSetting } from '@/components';
import { useTaskStore } from '@/state';
import type { Place, Row } from '@/tree';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useScrollOffset, useSharedValue } from 'react-native-reanimated';
import { createHand } from '../reshape/hand';
import { HandOverlay } from '../reshape/HandOverlay';
import { useReshapeGesture } from '../reshape/useReshapeGesture';
import { useTouchLock } from '../reshape/useTouchLock';
import { useReveal, type Sought } from '../useReveal';
import { OutlineCell } from './OutlineCell';
import { OutlineContext } from './outlineContext';
import { OutlineRow } from './OutlineRow';

interface Props extends Pick<FlashListProps<Row>, 'ListHeaderComponent' | 'onScroll'> {
  rows: readonly Row[];
  /** The list's top level, or the focused task. */
  top: Place;
  setting: TreeSetting;
  sought: Sought | null;
  found: () => void;
}

const keyOf = (row: Row) => row.node.task.id;
const renderRow = ({ item }: { item: Row }) => <OutlineRow row={item} />;

/** The tree itself: virtualised rows, under one detector for swipes and drags. */
export function OutlineList({ rows, top, setting, sought, found, ...listProps }: Props) {
  const store = useTaskStore();
  const frame = useRef<View>(null);
  const list = useRef<FlashListRef<Row>>(null);
  const [hand] = useState(() => createHand(store));
  const [loaded, setLoaded] = useState(false);
  const markLoaded = useCallback(() => setLoaded(true), []);

  const scroller = useAnimatedRef<Animated.ScrollView>();
  useLayoutEffect(() => void scroller(list.current?.getNativeScrollRef() as Animated.ScrollView), [scroller]);
  const scrollY = useScrollOffset(scroller);
  const height = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const measureContent = useCallback(
    (_width: number, measured: number) => contentHeight.set(measured),
    [contentHeight],
  );

  const { gesture, finger } = useReshapeGesture(hand, scrollY);
  useTouchLock(frame, hand);
  useLayoutEffect(() => {
    if (list.current) hand.setScene({ list: list.current, rows, top });
  }, [hand, rows, top]);
  useReveal(list, { sought, found, rows, topId: top.parentId, loaded });

  const spotlitId = sought?.id ?? null;
  const outline = useMemo(() => ({ rows, setting, hand, spotlitId }), [rows, setting, hand, spotlitId]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={frame}
        collapsable={false}
        onLayout={(event) => height.set(event.nativeEvent.layout.height)}
        style={styles.frame}
      >
        <OutlineContext value={outline}>
          <VirtualList
            ref={list}
            testID="outline"
            data={rows}
            keyExtractor={keyOf}
            renderItem={renderRow}
            CellRendererComponent={OutlineCell}
            onLoad={markLoaded}
            onContentSizeChange={measureContent}
            onScrollBeginDrag={Keyboard.dismiss}
            {...listProps}
          />
        </OutlineContext>
        <HandOverlay
          hand={hand}
          finger={finger}
          viewport={{ scroller, scrollY, height, contentHeight }}
          setting={setting}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
