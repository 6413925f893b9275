import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ignoreSecondTap } from '../DoubleTapGuard';
import { CloseWhenEmpty } from './CloseWhenEmpty';
import { sheet, useSheet } from './sheet';
import { SheetPanel } from './SheetPanel';
import { SlideUp } from './SlideUp';

const MESSAGE_ROOM = 44;

const resetSheet = (): void => useSheet.setState(useSheet.getInitialState());

function dropPages(): void {
  if (!sheet.isOpen()) resetSheet();
}

/** Draws the sheet over its children, and hides them from screen readers while it is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const { pages, open } = useSheet();
  const page = pages.at(-1);
  useEffect(() => sheet.onPageChange(ignoreSecondTap), []);
  useEffect(() => resetSheet, []);

  return (
    <>
      <View aria-hidden={open} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {page && (
        <SlideUp
          // Each opening starts afresh, even if the last is still sliding away.
          key={pages[0]?.key}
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
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { justifyContent: 'flex-end', alignItems: 'center' },
});
