import { SCHEME_COLORS, type SystemLook } from '@/theme';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform, PlatformColor } from 'react-native';

// Before Android 12 these names do not resolve, and would draw as transparent or throw.
const FIRST_MATERIAL_YOU_API = 31;

const materialYou = (shade: number) => PlatformColor(`@android:color/system_accent1_${shade}`);

export const systemLook: SystemLook = {
  accent(scheme) {
    if (Platform.OS !== 'android')
      return {
        action: PlatformColor('systemBlue'),
        actionInk: PlatformColor('link'),
        actionShade: '#00000033',
      };
    if (Platform.Version < FIRST_MATERIAL_YOU_API) return null;
    return { action: materialYou(600), actionInk: materialYou(scheme === 'dark' ? 200 : 600) };
  },

  follow(choice, scheme) {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    void setBackgroundColorAsync(SCHEME_COLORS[scheme].canvas);
  },
};
