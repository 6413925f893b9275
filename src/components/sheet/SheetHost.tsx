import { t } from '@/i18n';
import { COLUMN_WIDTH, makeStyles, motion, radius, TOUCH_TARGET, useTheme } from '@/theme';
import { Fragment, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform, Pressable, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { ignoreSecondTap } from '../DoubleTapGuard';
import { sheet, useSheet } from './sheet';
import { useSheetFocus } from './useSheetFocus';

const SLIDE = { duration: motion.reflow, easing: Easing.out(Easing.cubic) };
const CLOSING_PULL = 90;
const CLOSING_SPEED = 800;
const MESSAGE_ROOM = 44;

// The panel slides itself, on the UI thread, so that a pull on its handle can take over at any point.
const IN_PLACE = { from: { opacity: 1 }, to: { opacity: 1 } };

function Panel({ open, pageKey, children }: { open: boolean; pageKey: number; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: offScreen } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const handle = useSheetFocus(open, pageKey);
  const drop = useSharedValue(useTheme().reducedMotion ? 0 : offScreen);
  useEffect(() => drop.set(withTiming(open ? 0 : offScreen, SLIDE)), [drop, open, offScreen]);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  const pull = useMemo(() => {
    const { close } = sheet;
    return Gesture.Pan()
      .activeOffsetY(8)
      .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
      .onEnd(({ translationY, velocityY }, released) => {
        if (released && (translationY > CLOSING_PULL || velocityY > CLOSING_SPEED)) scheduleOnRN(close);
        else drop.set(withTiming(0));
      });
  }, [drop]);

  return (
    <Animated.View
      onAccessibilityEscape={sheet.back}
      style={[styles.slider, !open && styles.leaving, sliding]}
    >
      <GestureDetector gesture={pull}>
        <Pressable
          ref={handle}
          role="button"
          aria-label={t('common.close')}
          onPress={sheet.close}
          style={styles.handle}
        >
          <View style={styles.grip} />
        </Pressable>
      </GestureDetector>
      <View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        // It keeps its height on the way out, even if its task has just been deleted.
        style={[styles.panel, { paddingBottom: insets.bottom, minHeight: open ? 0 : height }]}
      >
        <Fragment key={pageKey}>{children}</Fragment>
      </View>
    </Animated.View>
  );
}

/** Draws the sheet over its children, and puts them out of reach while it is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { reducedMotion } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { pages, open } = useSheet();
  const page = pages.at(-1);
  // The library reads a duration of 0 as one second.
  const duration = reducedMotion ? 1 : SLIDE.duration;

  useEffect(() => {
    if (open) return;
    const timer = setTimeout(() => useSheet.setState({ pages: [] }), duration);
    return () => clearTimeout(timer);
  }, [open, duration]);
  useEffect(() => sheet.onPageChange(ignoreSecondTap), []);
  useEffect(() => () => useSheet.setState(useSheet.getInitialState()), []);

  return (
    <>
      <View
        aria-hidden={open}
        collapsable={false}
        style={styles.fill}
        {...Platform.select({ web: { inert: open } })}
      >
        {children}
      </View>
      {page && (
        // Mounted only while in use, which makes its back-button handler the newest and so the first asked.
        <Modal
          isVisible={open}
          coverScreen={false}
          deviceWidth={width}
          deviceHeight={2 * height}
          backdropOpacity={0.6}
          backdropTransitionInTiming={duration}
          backdropTransitionOutTiming={duration}
          animationIn={IN_PLACE}
          animationInTiming={1}
          animationOut={IN_PLACE}
          animationOutTiming={2 * SLIDE.duration}
          useNativeDriver={Platform.OS !== 'web'}
          customBackdrop={
            <Pressable aria-hidden tabIndex={-1} onPress={sheet.close} style={styles.backdrop} />
          }
          onBackButtonPress={sheet.back}
          style={[styles.modal, { paddingTop: top + MESSAGE_ROOM }]}
        >
          <Panel open={open} pageKey={page.key}>
            {page.content}
          </Panel>
        </Modal>
      )}
    </>
  );
}

const HANDLE_OVERLAP = 24;

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  modal: { margin: 0, justifyContent: 'flex-end', alignItems: 'center' },
  slider: { width: '100%', maxWidth: COLUMN_WIDTH, flexShrink: 1 },
  // A second tap on the way out must not act again.
  leaving: { pointerEvents: 'none' },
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
  grip: { width: 38, height: 4, borderRadius: 2, backgroundColor: colors.rail },
  panel: {
    flexShrink: 1,
    paddingTop: HANDLE_OVERLAP,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.panel,
    boxShadow: `0 -1px 0 ${colors.edge}`,
  },
}));
