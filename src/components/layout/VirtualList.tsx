import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentType,
  type Ref,
} from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { useOpened } from '../useOpened';
import { createScrollSteps, type ScrollSteps } from './scrollSteps';

/** Lets the last row scroll clear of a snackbar. */
export const LIST_END_SPACE = 76;

/** How far off screen rows are mounted, after the first frame. A browser's default is twice this. */
export const DRAW_DISTANCE = 250;

const CONTENT = { paddingBottom: LIST_END_SPACE };
// Left on, the list would chase its top row whenever that task moves.
const FREE = { disabled: true };
// By default the first screen is drawn two rows at a time, and measured after each pair.
const WHOLE_SCREEN = { initialDrawBatchSize: 20 };

export interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onScroll'> {
  ref?: Ref<FlashListRef<Item>>;
  /** Hears of every movement. */
  onOffset?: (offset: number) => void;
}

type ScrollerProps = ScrollViewProps & Pick<VirtualListProps<unknown>, 'onOffset'> & { steps: ScrollSteps };

const SteppedScrollView = ({ steps, onScroll, onOffset, ...props }: ScrollerProps) => (
  <ScrollView
    scrollEventThrottle={1}
    onScroll={(event) => {
      steps.follow(event, onScroll);
      onOffset?.(event.nativeEvent.contentOffset.y);
    }}
    {...props}
  />
);

/** Whoever asks where the list is gets the truth, even between two steps of a scroll. */
const withTrueOffset = <Item,>(list: FlashListRef<Item>, steps: ScrollSteps): FlashListRef<Item> =>
  Object.assign(Object.create(list), {
    getAbsoluteLastScrollOffset() {
      steps.catchUp();
      return list.getAbsoluteLastScrollOffset();
    },
  });

export function VirtualList<Item>({ ref, ...props }: VirtualListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const [steps] = useState(createScrollSteps);
  useEffect(() => steps.stop, [steps]);
  useImperativeHandle(ref, () => withTrueOffset(list.current!, steps), [steps]);

  // A scroll that ends just as a browser covers the screen is reported as one to the top. This runs
  // again when the screen comes back, and has the list look where it really is.
  const shownBefore = useRef(false);
  useLayoutEffect(() => {
    if (shownBefore.current && Platform.OS === 'web') {
      (list.current?.getScrollableNode() as HTMLElement | undefined)?.dispatchEvent(new Event('scroll'));
    }
    shownBefore.current = true;
  }, []);

  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      drawDistance={useOpened() ? DRAW_DISTANCE : 0}
      maintainVisibleContentPosition={FREE}
      contentContainerStyle={CONTENT}
      overrideProps={{ ...WHOLE_SCREEN, steps }}
      renderScrollComponent={SteppedScrollView as ComponentType<ScrollViewProps>}
      {...props}
    />
  );
}
