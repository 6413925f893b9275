import { createContext, use, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { HUES, SCHEME_COLORS, shadeOf, type Accent, type Colors, type Hue, type Scheme } from './colors';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface SystemLook {
  /** The user's system colour, where the platform has one. */
  accent(scheme: Scheme): Accent | null;
  /** Makes what the system draws (keyboard, scroll bars, window) follow the app. */
  follow(choice: ThemeChoice, scheme: Scheme): void;
}

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  /** The user has asked for less motion, so changes are instant. */
  reducedMotion: boolean;
  /** A readable shade of a stored list colour. */
  shade: (stored: string) => string;
  hue: (name: Hue) => string;
}

const ThemeContext = createContext<Theme | null>(null);

interface Props {
  choice: ThemeChoice;
  system: SystemLook;
  children: ReactNode;
}

export function ThemeProvider({ choice, system, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const reducedMotion = useReducedMotion();
  useLayoutEffect(() => system.follow(choice, scheme), [system, choice, scheme]);

  const theme: Theme = {
    scheme,
    reducedMotion,
    colors: { ...SCHEME_COLORS[scheme], ...system.accent(scheme) },
    shade: (stored) => shadeOf(stored, scheme),
    hue: (name) => HUES[name][scheme],
  };
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('The theme can only be read inside a ThemeProvider.');
  return theme;
}

/** A hook for styles that depend on the colours. They are built once a theme, not once a component. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = new WeakMap<Colors, T>();
  return function useStyles() {
    const { colors } = useTheme();
    let sheet = sheets.get(colors);
    if (!sheet) sheets.set(colors, (sheet = StyleSheet.create(build(colors))));
    return sheet;
  };
}
