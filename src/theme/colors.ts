import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';
import type { ColorValue } from 'react-native';

extend([a11y, mix]);

export type Scheme = 'light' | 'dark';

/** May be the system's own colours, which are opaque values: never animate or mix them. */
export interface Accent {
  action: ColorValue;
  actionInk: ColorValue;
  /** Laid over an `action` that is too bright for a white label. */
  actionShade?: string;
}

const dark = {
  canvas: '#070910',
  panel: '#131823',
  raised: '#1b2130',
  edge: '#283044',
  rail: '#7885a8',
  /** The open line. Opaque, so that strokes can overlap without darkening. */
  line: '#566180',
  ink: '#eef1f8',
  inkSoft: '#a3acc0',
  inkQuiet: '#848ea6',
  action: '#3866ea',
  actionInk: '#8aa8ff',
  onAction: '#ffffff',
  /** On a list's colour, or on `danger`. */
  onColor: '#070910',
  danger: '#ff7b7b',
  shadow: '#00000080',
};

const light: typeof dark = {
  canvas: '#f1f3f8',
  panel: '#ffffff',
  raised: '#e8ebf3',
  edge: '#d5dae6',
  rail: '#7a849e',
  line: '#a0a7bb',
  ink: '#12151f',
  inkSoft: '#4b546a',
  inkQuiet: '#5d677f',
  action: '#3866ea',
  actionInk: '#2952cc',
  onAction: '#ffffff',
  onColor: '#ffffff',
  danger: '#be2530',
  shadow: '#12151f29',
};

export const SCHEME_COLORS = { light, dark };

export type Colors = Omit<typeof dark, keyof Accent> & Accent;

/** A list stores its hue's dark value. */
export const HUES = {
  teal: { dark: '#2dd4bf', light: '#0b7468' },
  blue: { dark: '#60a5fa', light: '#1d5fd1' },
  violet: { dark: '#b794f9', light: '#7438d6' },
  amber: { dark: '#fbbf24', light: '#925800' },
  rose: { dark: '#fb7aa8', light: '#bb1f5e' },
  green: { dark: '#5ad77f', light: '#187437' },
  orange: { dark: '#fb9150', light: '#b0440a' },
  slate: { dark: '#a3b1c9', light: '#4f5d78' },
} satisfies Record<string, Record<Scheme, string>>;

export type Hue = keyof typeof HUES;

function readableShade(hex: string, scheme: Scheme): string {
  let shade = colord(hex).alpha(1);
  // `raised` is the surface with the least contrast.
  while (!colord(shade.toHex()).isReadable(SCHEME_COLORS[scheme].raised)) {
    shade = shade.lighten(scheme === 'dark' ? 0.02 : -0.02);
  }
  return shade.toHex();
}

const shades = new Map<string, Record<Scheme, string>>(
  Object.values(HUES).flatMap((hue) => [[hue.dark, hue] as const, [hue.light, hue] as const]),
);

/** What to draw for a stored list colour, which after an import can be any hex. */
export function shadeOf(stored: string, scheme: Scheme): string {
  let pair = shades.get(stored);
  if (!pair) {
    pair = { dark: readableShade(stored, 'dark'), light: readableShade(stored, 'light') };
    shades.set(stored, pair);
  }
  return pair[scheme];
}

export const SETTLED_OPACITY = { dark: 0.55, light: 0.8 };

/** What a list's colour is drawn with where it is not text. */
interface Tints {
  /** Fills and strokes. They need less contrast than text, so amber can be amber on a light page, and not brown. */
  readonly vivid: string;
  /** Text on `vivid`. */
  readonly onVivid: 'ink' | 'onColor';
  /** A done branch, which must not outshine what is still to do. */
  readonly settled: string;
  /** Light cast on the page. A dark shade would stain it. */
  readonly glow: string;
}

const VIVID_ON_LIGHT: Record<string, string> = {
  [HUES.amber.light]: '#d68c00',
  [HUES.orange.light]: '#e5640f',
};

const tints = { light: new Map<string, Tints>(), dark: new Map<string, Tints>() };

export function tintsOf(shade: string, scheme: Scheme): Tints {
  let found = tints[scheme].get(shade);
  if (!found) {
    const vivid = VIVID_ON_LIGHT[shade] ?? shade;
    const settled = colord(SCHEME_COLORS[scheme].canvas).mix(vivid, SETTLED_OPACITY[scheme]).toHex();
    tints[scheme].set(
      shade,
      (found = {
        vivid,
        onVivid: vivid === shade ? 'onColor' : 'ink',
        settled,
        glow: shadeOf(shade, 'dark'),
      }),
    );
  }
  return found;
}

/** A wash of a colour. */
export const withAlpha = (hex: string, alpha: number): string =>
  colord(VIVID_ON_LIGHT[hex] ?? hex)
    .alpha(alpha)
    .toHex();
