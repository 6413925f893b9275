import {
  isPastTitle,
  ROW_HEIGHT,
  useHoldAndDrag,
  useRowSwipe,
  useTouchLock,
  useViewport,
  VirtualList,
} from '@/components';
import { useTaskStore } from '@/state';
import type { Row, Task } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MoveOverlay } from '../reshape/MoveOverlay';
import { boxNear } from '../reshape/rowBoxes';
import { createRowMover } from '../reshape/rowMover';
import { useKeepInView } from '../useKeepInView';
import { useReflow } from '../useReflow';
import { useTreeSetting } from '../useTreeSetting';
import { SLOT_NODE } from '../view/layOutRows';
import type { OutlineView } from '../view/outlineView';
import { useViewState } from '../view/useOutlineView';
import { ListFoot } from './ListFoot';
import type { ScrollPlace } from './ListTop';
import { OutlineCell } from './OutlineCell';
import { OutlineContext } from './outlineContext';
import { OutlineRow } from './OutlineRow';
import { SlotRow } from './SlotRow';

interface Props {
  view: OutlineView;
  color: string;
  header: ReactElement | null;
  onFocusParent: (task: Task) => void;
  onScroll: (place: Partial<ScrollPlace>) => void;
}

/** The top bar names another parent no more often than it could be read. */
const READABLE_MS = 300;

const keyOf = (row: Row) => `row/${row.node.task.id}`;
const renderRow = ({ item }: { item: Row }) =>
  item.node === SLOT_NODE ? <SlotRow row={item} /> : <OutlineRow row={item} />;

/** The tree itself: virtualised rows, under one detector for swipes and drags. */
export function OutlineList({ view, color, header, onFocusParent, onScroll }: Props) {
  const store = useTaskStore();
  const rows = useViewState(view, (state) => state.rows);
  const frame = useRef<View>(null);
  const list = useRef<FlashListRef<Row>>(null);
  const [mover] = useState(() => createRowMover(store, view));
  const [loaded, setLoaded] = useState(false);
  const setting = useTreeSetting(view, mover, color, onFocusParent);

  const { viewport, measureFrame, measureContent } = useViewport(list);
  useLayoutEffect(() => mover.attach(list.current), [mover]);
  const { gesture: drag, finger } = useHoldAndDrag(
    { lift: mover.startDrag, move: mover.aim, end: mover.endDrag },
    { testId: 'drag', scrollY: viewport.scrollY },
  );
  const swipe = useRowSwipe({ start: mover.startSwipe, end: mover.endSwipe }, finger.dx, 'swipe');
  useTouchLock(frame, mover.ownsTouch);
  const showSlot = useKeepInView(list, view, loaded);

  useReflow(list, view, rows);
  // Whatever is held was measured against the old rows.
  useEffect(
    () => view.state.subscribe((state, previous) => state.rows !== previous.rows && mover.putDown()),
    [view, mover],
  );

  const subscribe = (listener: () => void) => {
    const stops = [view.state.subscribe(listener), mover.state.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  };

  const naming = useRef<ReturnType<typeof setTimeout>>(undefined);
  const reportParent = () => {
    naming.current = undefined;
    if (!list.current) return;
    const box = boxNear(list.current, list.current.getAbsoluteLastScrollOffset() + ROW_HEIGHT / 2);
    onScroll({ parentId: view.state.getState().rows[box?.index ?? 0]?.parent?.node.task.id ?? null });
  };
  const reportScroll = () => {
    if (!list.current || !loaded) return;
    view.lingerOn();
    onScroll({ pastTitle: isPastTitle(list.current.getAbsoluteLastScrollOffset()) });
    if (naming.current === undefined) naming.current = setTimeout(reportParent, READABLE_MS);
  };

  return (
    <GestureDetector gesture={Gesture.Race(drag, swipe)} touchAction="pan-y">
      <View
        ref={frame}
        collapsable={false}
        onStartShouldSetResponderCapture={() => {
          mover.startTouch();
          return false;
        }}
        onLayout={(event) => {
          measureFrame(event);
          showSlot();
        }}
        style={styles.frame}
      >
        <OutlineContext value={{ view, mover, setting, subscribe, showSlot }}>
          <VirtualList
            ref={list}
            testID="outline"
            data={rows}
            keyExtractor={keyOf}
            renderItem={renderRow}
            CellRendererComponent={OutlineCell}
            ListHeaderComponent={header}
            ListFooterComponent={<ListFoot view={view} color={color} />}
            ListFooterComponentStyle={styles.foot}
            onLoad={() => setLoaded(true)}
            onScroll={reportScroll}
            onContentSizeChange={(width, height) => {
              measureContent(width, height);
              reportScroll();
            }}
            onScrollBeginDrag={Keyboard.dismiss}
          />
        </OutlineContext>
        <MoveOverlay mover={mover} finger={finger} viewport={viewport} setting={setting} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // Rows that part for a drop slide over it.
  foot: { zIndex: -1 },
});
