import {
  ignoreSecondTap,
  keepsKeyboard,
  Snackbar,
  toast,
  useCurrentToast,
  useFooterHeight,
  useSheet,
} from '@/components';
import { t } from '@/i18n';
import { useTaskState, useTaskStore } from '@/state';
import { COLUMN_WIDTH, space } from '@/theme';
import { useDeferredValue, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const UNDO_MS = 5000;
const UNDO_WITH_SCREEN_READER_MS = 15_000;
const TOAST_MS = 3500;
const FAILURE_MS = 9000;

function useScreenReader(): boolean {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    // A browser cannot tell, and always answers yes.
    if (Platform.OS === 'web') return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
    return () => subscription.remove();
  }, []);
  return enabled;
}

/** The toast and the Undo offer: just above the screen's footer, or at the top while the sheet is up. */
export function Messages() {
  const store = useTaskStore();
  const insets = useSafeAreaInsets();
  const footerHeight = useFooterHeight();
  const sheetOpen = useSheet(({ open }) => open);
  const notice = useCurrentToast(({ current }) => current);
  const latest = useTaskState((state) => (state.offerHeld ? null : state.offer));
  // It fades in, so the change itself is painted first. It goes at once.
  const offer = useDeferredValue(latest) === latest ? latest : null;
  const undoMs = useScreenReader() ? UNDO_WITH_SCREEN_READER_MS : UNDO_MS;
  // A refusal or a remark is out of date once something has changed. A failure stays its time.
  useEffect(
    () => store.onChange(() => useCurrentToast.getState().current?.failure === false && toast.clear()),
    [store],
  );

  return (
    <View
      style={[styles.stack, sheetOpen ? { top: insets.top } : { bottom: insets.bottom + footerHeight }]}
      {...keepsKeyboard}
    >
      {notice && (
        <Snackbar
          key={`toast/${notice.id}`}
          message={notice.message}
          failure={notice.failure}
          duration={notice.failure ? FAILURE_MS : TOAST_MS}
          onExpire={toast.clear}
        />
      )}
      {offer && (
        <Snackbar
          key={offer.id}
          message={offer.message}
          announcement={t(`common.${offer.direction}Available`, { message: offer.message })}
          action={{
            testID: offer.direction,
            label: t(`common.${offer.direction}`),
            onPress: () => {
              ignoreSecondTap();
              store.travel(offer.direction, { steps: offer.steps });
            },
          }}
          duration={undoMs}
          onExpire={() => store.endOffer(offer)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    zIndex: 10,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    pointerEvents: 'box-none',
  },
});
