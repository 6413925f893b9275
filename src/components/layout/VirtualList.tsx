import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useOpened } from '../useOpened';

/** Lets the last row scroll clear of a snackbar. */
export const LIST_END_SPACE = 76;

/** How far off screen rows are mounted, after the first frame. A browser's default is twice this. */
export const DRAW_DISTANCE = 250;

const CONTENT = { paddingBottom: LIST_END_SPACE };
// Left on, the list would chase its top row whenever that task moves.
const FREE = { disabled: true };
// By default the first screen is drawn two rows at a time, and measured after each pair.
const WHOLE_SCREEN = { initialDrawBatchSize: 20 };

export const VirtualList = <Item,>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) => (
  <FlashList
    keyboardShouldPersistTaps="handled"
    drawDistance={useOpened() ? DRAW_DISTANCE : 0}
    maintainVisibleContentPosition={FREE}
    contentContainerStyle={CONTENT}
    overrideProps={WHOLE_SCREEN}
    {...props}
  />
);
