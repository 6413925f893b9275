import { Box, DoubleTapGuard, ignoreSecondTap, SheetHost } from '@/components';
import { ReminderTaps } from '@/features/reminders';
import { COLUMN_WIDTH, makeStyles, useTheme } from '@/theme';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Messages } from './Messages';

/** What surrounds every screen: the column, room for the keyboard, the sheet and the messages. */
export function Shell({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [navigable, setNavigable] = useState(false);
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.canvas } };

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={ignoreSecondTap}
      onReady={() => setNavigable(true)}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {/* Edge-to-edge Android does not resize for the keyboard. The offset gives back the home bar's space, which it covers. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.window}>
        <DoubleTapGuard>
          <SheetHost>
            <Box style={styles.column}>{children}</Box>
          </SheetHost>
          <Messages />
        </DoubleTapGuard>
      </KeyboardAvoidingView>
      {navigable && <ReminderTaps />}
    </NavigationContainer>
  );
}

// A browser would scroll a merely hidden overflow to reach a field in the sheet as it slides in.
const CLIPPED = (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden';

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.canvas, overflow: CLIPPED },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
}));
