import { isPastTitle, ROW_HEIGHT, VirtualList } from '@/components';
import type { Row } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { boxNear } from '../reshape/rowBoxes';
import { useReflow } from '../useReflow';
import { SLOT_NODE } from '../view/layOutRows';
import { useViewState } from '../view/useOutlineView';
import { ListFoot } from './ListFoot';
import type { ScrollPlace } from './ListTop';
import { OutlineCell } from './OutlineCell';
import { useOutline } from './outlineContext';
import { OutlineRow } from './OutlineRow';
import { SlotRow } from './SlotRow';

interface Props {
  list: RefObject<FlashListRef<Row> | null>;
  header: ReactElement | null;
  onLoad: () => void;
  onScroll: (place: Partial<ScrollPlace>) => void;
}

/** The top bar names another parent no more often than it could be read. */
const READABLE_MS = 300;

const keyOf = (row: Row) => `row/${row.node.task.id}`;
const renderRow = ({ item }: { item: Row }) =>
  item.node === SLOT_NODE ? <SlotRow row={item} /> : <OutlineRow row={item} />;

/** The virtualised rows. Nothing above this is drawn again when they come or go. */
export function OutlineRows({ list, header, onLoad, onScroll }: Props) {
  const { view, setting } = useOutline();
  const rows = useViewState(view, (state) => state.rows);
  useReflow(list, view, rows);

  const naming = useRef<ReturnType<typeof setTimeout>>(undefined);
  const reportParent = () => {
    naming.current = undefined;
    if (!list.current) return;
    const box = boxNear(list.current, list.current.getAbsoluteLastScrollOffset() + ROW_HEIGHT / 2);
    onScroll({ parentId: view.state.getState().rows[box?.index ?? 0]?.parent?.node.task.id ?? null });
  };
  const reportParentSoon = () => {
    if (naming.current === undefined) naming.current = setTimeout(reportParent, READABLE_MS);
  };

  return (
    <VirtualList
      ref={list}
      testID="outline"
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      CellRendererComponent={OutlineCell}
      ListHeaderComponent={header}
      ListFooterComponent={<ListFoot view={view} color={setting.color} />}
      ListFooterComponentStyle={styles.foot}
      onLoad={onLoad}
      onCommitLayoutEffect={reportParentSoon}
      onOffset={(offset) => {
        view.lingerOn();
        onScroll({ pastTitle: isPastTitle(offset) });
        reportParentSoon();
      }}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

// Rows that part for a drop slide over it.
const styles = StyleSheet.create({ foot: { zIndex: -1 } });
