import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

/** Lets the last row scroll clear of a snackbar. */
export const LIST_END_SPACE = 76;

const CONTENT = { paddingBottom: LIST_END_SPACE };
// Left on, the list would chase its top row whenever that task moves.
const FREE = { disabled: true };

export const VirtualList = <Item,>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) => (
  <FlashList
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={FREE}
    contentContainerStyle={CONTENT}
    {...props}
  />
);
