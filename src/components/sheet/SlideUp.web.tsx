import { motion, useTheme } from '@/theme';
import { useEffect } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { Box } from '../plain/elements';
import { BACKDROP_OPACITY, type SlideUpProps } from './slideUpProps';

/** The browser's own animations. There, react-native-modal would render every frame through React. */
export function SlideUp({ open, onBackdropPress, onBack, onHidden, style, children }: SlideUpProps) {
  const moves = !useTheme().reducedMotion;

  useEffect(() => {
    if (!open) {
      const timer = setTimeout(onHidden, moves ? motion.reflow : 0);
      return () => clearTimeout(timer);
    }
    const backOnEscape = ({ key, isComposing }: KeyboardEvent) =>
      key === 'Escape' && !isComposing && onBack();
    // Text fields stop key events from bubbling.
    document.addEventListener('keydown', backOnEscape, { capture: true });
    return () => document.removeEventListener('keydown', backOnEscape, { capture: true });
  }, [open, moves, onBack, onHidden]);

  return (
    <>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onBackdropPress}
        style={[styles.backdrop, moves && (open ? styles.fadeIn : styles.fadeOut)]}
      />
      <Box style={[styles.content, moves && (open ? styles.slideIn : styles.slideOut), style]}>
        {children}
      </Box>
    </>
  );
}

const animation = (keyframes: object) =>
  ({
    animationKeyframes: keyframes,
    animationDuration: `${motion.reflow}ms`,
    animationTimingFunction: 'cubic-bezier(0.215, 0.61, 0.355, 1)',
    animationFillMode: 'to' in keyframes ? 'forwards' : 'none',
  }) as ViewStyle;

const CLEAR = { opacity: 0 };
const BELOW = { transform: 'translateY(100%)' };

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: 'black', opacity: BACKDROP_OPACITY },
  content: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  fadeIn: animation({ from: CLEAR }),
  fadeOut: animation({ to: CLEAR }),
  slideIn: animation({ from: BELOW }),
  slideOut: animation({ to: BELOW }),
});
