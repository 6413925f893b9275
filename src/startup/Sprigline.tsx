import { AdsProvider } from '@/features/ads';
import { FileExchangeContext } from '@/features/backup';
import { HomeNotice } from '@/features/lists';
import { RemindersProvider } from '@/features/reminders';
import { SETTINGS } from '@/features/settings';
import { Screens, Shell } from '@/navigation';
import { StoreProvider, useRecord, useTaskState } from '@/state';
import { ThemeProvider } from '@/theme';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './CrashGuard';
import { Halted } from './Halted';
import { Recovery } from './Recovery';
import { RecoveryNotice } from './RecoveryNotice';
import type { Services } from './services';
import { useStartup } from './useStartup';
import { WorkAhead } from './WorkAhead';

// The splash stays until the first frame can be drawn in the right theme, with the user's tasks.
void preventAutoHideAsync();

function Content() {
  const status = useTaskState((state) => state.status);
  if (status === 'ready')
    return (
      <HomeNotice value={<RecoveryNotice />}>
        <Screens />
        <WorkAhead />
      </HomeNotice>
    );
  return status === 'loading' ? <Halted reason="elsewhere" /> : <Recovery reason={status} />;
}

function Providers({ services }: { services: Services }) {
  const [{ theme }] = useRecord(SETTINGS);
  useEffect(() => hideSplash(), []);
  return (
    <ThemeProvider choice={theme} system={services.systemLook}>
      <RemindersProvider notifier={services.notifier}>
        <AdsProvider provider={services.ads}>
          <FileExchangeContext value={services.fileExchange}>
            <CrashGuard>
              <Shell>
                <Content />
              </Shell>
            </CrashGuard>
          </FileExchangeContext>
        </AdsProvider>
      </RemindersProvider>
    </ThemeProvider>
  );
}

export function Sprigline({ services }: { services: Services }) {
  const store = useStartup(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {store && (
          <StoreProvider store={store}>
            <Providers services={services} />
          </StoreProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
