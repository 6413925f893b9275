// Imported weight by weight: a family's index would bundle all of its files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

export const loadFonts = (): Promise<void> =>
  loadAsync({
    Inter_400Regular,
    Inter_600SemiBold,
    JetBrainsMono_500Medium,
    SpaceGrotesk_700Bold,
    ...Ionicons.font,
  });
