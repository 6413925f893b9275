import { SCHEME_COLORS, type SystemLook } from '@/theme';

export const systemLook: SystemLook = {
  accent: () => null,

  // The page's background follows its colour scheme: see public/index.html.
  follow(_choice, scheme) {
    document.documentElement.style.colorScheme = scheme;
    document.querySelector('meta[name=theme-color]')?.setAttribute('content', SCHEME_COLORS[scheme].canvas);
  },
};
