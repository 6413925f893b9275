import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, type TextStyle } from 'react-native';
import { Run } from './plain/elements';
import { useTones, type Tinted } from './Txt';

export type IconName = keyof typeof Ionicons.glyphMap;

const SIZES = [12, 13, 14, 15, 16, 17, 18, 20, 22, 26, 34] as const;

interface Props extends Tinted {
  name: IconName;
  size?: (typeof SIZES)[number];
}

/**
 * Always decorative: whatever holds it carries the label. The font is loaded before the first screen,
 * so a glyph is plain text, without the library's component that waits for it.
 */
export function Icon({ name, size = 20, tone = 'inkSoft', color }: Props) {
  const tones = useTones();
  return (
    <Run aria-hidden allowFontScaling={false} style={[glyphs[size], color ? { color } : tones[tone]]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Run>
  );
}

const GLYPH: TextStyle = { fontFamily: Ionicons.getFontFamily(), flexShrink: 0, userSelect: 'none' };

const glyphs = StyleSheet.create(
  Object.fromEntries(SIZES.map((fontSize) => [fontSize, { ...GLYPH, fontSize }])),
);
