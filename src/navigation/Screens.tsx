import { CompletedScreen } from '@/features/completed';
import { HomeScreen } from '@/features/lists';
import { ListScreen } from '@/features/outline';
import { PasteScreen } from '@/features/paste';
import { SearchScreen } from '@/features/search';
import { PrivacyScreen, SettingsScreen } from '@/features/settings';
import { TodayScreen } from '@/features/today';
import { useTheme } from '@/theme';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from './routes';
import { ScreenScope } from './ScreenScope';

const Stack = createNativeStackNavigator<Routes>();

// iOS 26 would take a swipe on a row for a swipe back. From the edge, it still goes back.
const SWIPES_ROWS = { fullScreenGestureEnabled: false };

export function Screens() {
  const { reducedMotion } = useTheme();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
      screenLayout={({ children }) => <ScreenScope>{children}</ScreenScope>}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      {/* Each of these is loaded when it is first opened. */}
      <Stack.Screen name="List" getComponent={() => ListScreen} options={SWIPES_ROWS} />
      <Stack.Screen name="Paste" getComponent={() => PasteScreen} />
      <Stack.Screen name="Today" getComponent={() => TodayScreen} options={SWIPES_ROWS} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="Completed" getComponent={() => CompletedScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    </Stack.Navigator>
  );
}
