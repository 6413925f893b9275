import { useHoldAndDrag, useRowSwipe, useTouchLock, useViewport } from '@/components';
import { useTaskStore } from '@/state';
import type { Row, Task } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MoveOverlay } from '../reshape/MoveOverlay';
import { createRowMover } from '../reshape/rowMover';
import { useKeepInView } from '../useKeepInView';
import { useTreeSetting } from '../useTreeSetting';
import type { OutlineView } from '../view/outlineView';
import type { ScrollPlace } from './ListTop';
import { OutlineContext } from './outlineContext';
import { OutlineRows } from './OutlineRows';

interface Props {
  view: OutlineView;
  color: string;
  header: ReactElement | null;
  onFocusParent: (task: Task) => void;
  onScroll: (place: Partial<ScrollPlace>) => void;
}

/** The tree itself: virtualised rows, under one detector for swipes and drags. */
export function OutlineList({ view, color, header, onFocusParent, onScroll }: Props) {
  const store = useTaskStore();
  const frame = useRef<View>(null);
  const list = useRef<FlashListRef<Row>>(null);
  const [mover] = useState(() => createRowMover(store, view));
  const [loaded, setLoaded] = useState(false);
  const setting = useTreeSetting(view, mover, color, onFocusParent);

  const { viewport, measureFrame } = useViewport(list);
  useLayoutEffect(() => mover.attach(list.current), [mover]);
  const { gesture: drag, finger } = useHoldAndDrag(
    { lift: mover.startDrag, move: mover.aim, end: mover.endDrag },
    { testId: 'drag', scrollY: viewport.scrollY },
  );
  const swipe = useRowSwipe({ start: mover.startSwipe, end: mover.endSwipe }, finger.dx, 'swipe');
  useTouchLock(frame, mover.ownsTouch);
  const showSlot = useKeepInView(list, view, loaded);

  // Whatever is held was measured against the old rows.
  useEffect(
    () => view.state.subscribe((state, previous) => state.rows !== previous.rows && mover.putDown()),
    [view, mover],
  );

  const subscribe = (listener: () => void) => {
    const stops = [view.state.subscribe(listener), mover.state.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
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
          <OutlineRows list={list} header={header} onLoad={() => setLoaded(true)} onScroll={onScroll} />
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
