import { SCHEME_COLORS, type SystemLook } from '@/theme';
import { setBackgroundColorAsync } from 'expo-system-ui';

export const systemLook: SystemLook = {
  accent: () => null,

  follow(_choice, scheme) {
    document.documentElement.style.colorScheme = scheme;
    void setBackgroundColorAsync(SCHEME_COLORS[scheme].canvas);
  },
};
