import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;
const REACH = 22;

type Spot = { left: number; top: number } | null;

let lastTouch: Spot = null;
const useGuardedSpot = create<{ spot: Spot }>(() => ({ spot: null }));

/** For when a tap puts something else under the finger. Touches anywhere else go through at once. */
export function ignoreSecondTap(): void {
  if (lastTouch) useGuardedSpot.setState({ spot: lastTouch });
  lastTouch = null;
}

function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  lastTouch = { left: pageX - REACH, top: pageY - REACH };
  return false;
}

function Shield() {
  const { spot } = useGuardedSpot();
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useGuardedSpot.setState({ spot: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return spot && <View collapsable={false} style={[styles.shield, spot]} />;
}

/** Wraps the whole window, to carry out `ignoreSecondTap`. */
export const DoubleTapGuard = ({ children }: { children: ReactNode }) => (
  <View onStartShouldSetResponderCapture={noteTouch} style={styles.window}>
    {children}
    <Shield />
  </View>
);

const styles = StyleSheet.create({
  window: { flex: 1 },
  shield: { position: 'absolute', zIndex: 20, width: 2 * REACH, height: 2 * REACH },
});
