import { StoreProvider, useTaskStore } from '@/state';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/** Keeps a covered screen from doing work while the user is busy on the one in front. */
export function ScreenScope({ children }: { children: ReactNode }) {
  const covered = !useIsFocused();
  return (
    <StoreProvider store={useTaskStore()} covered={covered}>
      {/* A browser gives a covered screen no size, and its list would take every row to fit in view. */}
      <Freeze freeze={covered && Platform.OS === 'web'}>{children}</Freeze>
    </StoreProvider>
  );
}
