import { makeStyles } from '@/theme';
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { keepsKeyboard } from '../keepsKeyboard';
import { Box } from '../plain/elements';

/** How much of the front screen's foot is taken, so that messages can float clear of it. */
export const useFooterHeight = create(() => 0);

function Footer({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  const focused = useIsFocused();
  useLayoutEffect(() => {
    if (focused) useFooterHeight.setState(height);
  }, [focused, height]);
  return <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>{children}</View>;
}

interface Props {
  /** Drawn behind everything, under the status bar too. */
  backdrop?: ReactNode;
  /** Pinned above the home bar or the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ backdrop, footer, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      {...keepsKeyboard}
    >
      {backdrop}
      <Box style={styles.content}>{children}</Box>
      <Footer>{footer}</Footer>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { flex: 1 },
}));
