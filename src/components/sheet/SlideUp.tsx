import { motion, useTheme } from '@/theme';
import { Dimensions, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { BACKDROP_OPACITY, type SlideUpProps } from './slideUpProps';

const slide = (from: number, to: number) =>
  ({ from: { translateY: from }, to: { translateY: to }, easing: 'ease-out-cubic' }) as const;

/** Slides its children up over a backdrop. Mount it only while in use: Back asks the newest handler first. */
export function SlideUp({ open, onBackdropPress, onBack, onHidden, style, children }: SlideUpProps) {
  const { width, height } = useWindowDimensions();
  // The library reads a duration of 0 as one second.
  const duration = useTheme().reducedMotion ? 1 : motion.reflow;
  return (
    <Modal
      isVisible={open}
      // A native modal would cover the snackbar.
      coverScreen={false}
      deviceWidth={width}
      // On Android, the window's height can leave out the system bars.
      deviceHeight={Dimensions.get('screen').height}
      backdropOpacity={BACKDROP_OPACITY}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      animationIn={slide(height, 0)}
      animationInTiming={duration}
      animationOut={slide(0, height)}
      animationOutTiming={duration}
      useNativeDriver
      // A screen reader would stop at the library's own, which has no name.
      customBackdrop={
        <Pressable aria-hidden focusable={false} onPress={onBackdropPress} style={styles.backdrop} />
      }
      onBackButtonPress={onBack}
      onModalHide={onHidden}
      style={[styles.edgeToEdge, style]}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
});
