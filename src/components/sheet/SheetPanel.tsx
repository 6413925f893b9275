import { t } from '@/i18n';
import { COLUMN_WIDTH, makeStyles, radius, TOUCH_TARGET } from '@/theme';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Box } from '../plain/elements';
import { sheet } from './sheet';
import { useSheetFocus } from './useSheetFocus';

const CLOSING_PULL = 90;
const CLOSING_SPEED = 800;

// A second tap or key press on the way out must not act again.
const LEAVING = Platform.OS === 'web' ? { inert: true } : ({ pointerEvents: 'none' } as const);

/** The modal's own swipe cannot follow the finger under its native driver, and takes touches from a list. */
function usePullToClose() {
  const pulled = useSharedValue(0);
  const { close } = sheet;
  const pull = Gesture.Pan()
    .withTestId('pull-sheet')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      'worklet';
      pulled.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, released) => {
      'worklet';
      if (released && (translationY > CLOSING_PULL || velocityY > CLOSING_SPEED)) scheduleOnRN(close);
      else pulled.set(withTiming(0));
    });
  const withFinger = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
  return { pull, withFinger };
}

interface Props {
  open: boolean;
  pageKey: number;
  children: ReactNode;
}

/** The sheet's surface, under a handle that closes it with a tap or a pull. */
export function SheetPanel({ open, pageKey, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const handle = useSheetFocus(open, pageKey);
  const { pull, withFinger } = usePullToClose();

  return (
    <Animated.View
      onAccessibilityEscape={sheet.back}
      style={[styles.column, withFinger]}
      {...(!open && LEAVING)}
    >
      <GestureDetector gesture={pull}>
        <Pressable
          ref={handle}
          role="button"
          aria-label={t('common.close')}
          onPress={sheet.close}
          style={styles.handle}
        >
          <Box style={styles.bar} />
        </Pressable>
      </GestureDetector>
      <View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        // It keeps its height on the way out, even if its task has just been deleted.
        style={[styles.panel, { paddingBottom: insets.bottom, minHeight: open ? 0 : height }]}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const HANDLE_OVERLAP = 24;

const useStyles = makeStyles((colors) => ({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, flexShrink: 1 },
  handle: {
    zIndex: 1,
    height: TOUCH_TARGET,
    marginBottom: -HANDLE_OVERLAP,
    paddingBottom: 10,
    alignItems: 'center',
    justifyContent: 'flex-end',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  bar: { width: 38, height: 4, borderRadius: 2, backgroundColor: colors.rail },
  panel: {
    flexShrink: 1,
    paddingTop: HANDLE_OVERLAP,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.panel,
    boxShadow: `0 -1px 0 ${colors.edge}`,
  },
}));
