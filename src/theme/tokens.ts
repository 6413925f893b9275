import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 14, lg: 20, xl: 26 } as const;
export const radius = { sm: 10, md: 14, lg: 16, xl: 22 } as const;
export const motion = { enter: 320, stagger: 40, reflow: 220, fade: 160, shake: 180 } as const;

export const GUTTER = space.lg;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 560;
export const INDENT_STEP = 26;

export const typeface = {
  display: 'SpaceGrotesk_700Bold',
  text: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export const textStyles = {
  title: { fontFamily: typeface.display, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: typeface.display, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: typeface.display, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: typeface.text, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: typeface.strong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: typeface.text, fontSize: 12.5, lineHeight: 18 },
  captionStrong: { fontFamily: typeface.strong, fontSize: 12.5, lineHeight: 18 },
  counter: { fontFamily: typeface.mono, fontSize: 12, lineHeight: 18 },
  label: {
    fontFamily: typeface.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
