import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ignoreSecondTap } from '../DoubleTapGuard';
import { CloseWhenEmpty } from './CloseWhenEmpty';
import { sheet, useSheet, type ShownPage } from './sheet';
import { SheetPanel } from './SheetPanel';
import { SlideUp } from './SlideUp';

const MESSAGE_ROOM = 44;

const resetSheet = (): void => useSheet.setState(useSheet.getInitialState());

function dropPages(): void {
  if (!sheet.isOpen()) resetSheet();
}

export function Sheet({ open, page }: { open: boolean; page: ShownPage }) {
  const { top } = useSafeAreaInsets();
  return (
    <SlideUp
      open={open}
      onBackdropPress={sheet.close}
      onBack={sheet.back}
      onHidden={dropPages}
      style={[styles.bottom, { paddingTop: top + MESSAGE_ROOM }]}
    >
      <SheetPanel open={open} pageKey={page.key}>
        <CloseWhenEmpty key={page.key}>{page.content}</CloseWhenEmpty>
      </SheetPanel>
    </SlideUp>
  );
}

/** Draws the sheet over its children, and hides them from screen readers while it is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const { pages, open } = useSheet();
  const page = pages.at(-1);
  useEffect(() => sheet.onPageChange(ignoreSecondTap), []);
  useEffect(() => resetSheet, []);

  return (
    <>
      <View aria-hidden={open} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {/* Each opening starts afresh, even if the last is still sliding away. */}
      {page && <Sheet key={pages[0]?.key} open={open} page={page} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { justifyContent: 'flex-end', alignItems: 'center' },
});
